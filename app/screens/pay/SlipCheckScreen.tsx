import { SlipForm } from '@/components/slip/SlipForm';
import type { ScreenProps } from '@/context/navigation';

export function SlipCheckScreen({ route }: ScreenProps<'SlipCheck'>) {
  return <SlipForm {...route.params} />;
}
