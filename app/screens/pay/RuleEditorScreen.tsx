import { RuleForm } from '@/components/rules/RuleForm';
import type { ScreenProps } from '@/context/navigation';

export function RuleEditorScreen({ route }: ScreenProps<'RuleEditor'>) {
  return <RuleForm {...route.params} />;
}
