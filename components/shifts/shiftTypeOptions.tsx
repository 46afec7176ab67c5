import { findById } from '@/domain/model/collections';
import type { ShiftType } from '@/domain/model/shift';

import { ShiftBadge } from '../calendar/ShiftBadge';

/** Returns the props that make a choice field offer `shiftTypes`. */
export function createShiftTypeOptions(shiftTypes: readonly ShiftType[]) {
  return {
    values: shiftTypes.map(({ id }) => id),
    getLabel: (id: string) => findById(shiftTypes, id)?.name ?? '',
    renderLeading: (id: string) => {
      const shiftType = findById(shiftTypes, id);
      return shiftType && <ShiftBadge shiftType={shiftType} />;
    },
  };
}
