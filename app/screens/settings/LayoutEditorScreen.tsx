import { LayoutForm } from '@/components/layouts/LayoutForm';
import type { ScreenProps } from '@/context/navigation';

export function LayoutEditorScreen({ route }: ScreenProps<'LayoutEditor'>) {
  return <LayoutForm {...route.params} />;
}
