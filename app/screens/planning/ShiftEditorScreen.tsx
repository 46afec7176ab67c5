import { ShiftTypeForm } from '@/components/shifts/ShiftTypeForm';
import type { ScreenProps } from '@/context/navigation';

export function ShiftEditorScreen({ route }: ScreenProps<'ShiftEditor'>) {
  return <ShiftTypeForm {...route.params} />;
}
