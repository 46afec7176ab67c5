import { ContractForm } from '@/components/settings/ContractForm';
import type { ScreenProps } from '@/context/navigation';

export function ContractEditorScreen({ route }: ScreenProps<'ContractEditor'>) {
  return <ContractForm {...route.params} />;
}
