import { MINUTES_PER_DAY } from '@/domain/model/dates';
import type { ShiftType } from '@/domain/model/shift';
import type { Locale } from '@/locales/locale';
import { COLOR_PAIRS } from '@/ui/theme/swatches';

const STARTERS = [
  { key: 'early', startHour: 6, colors: COLOR_PAIRS.yellow },
  { key: 'late', startHour: 14, colors: COLOR_PAIRS.teal },
  { key: 'night', startHour: 22, colors: COLOR_PAIRS.blue },
] as const;

/** Creates an early, a late and a night shift of eight hours, each with a 30-minute break after four. */
export function createStarterShiftTypes({ t }: Locale, createId: () => string): ShiftType[] {
  return STARTERS.map(({ key, startHour, colors }) => {
    const getTimeAfter = (hours: number) => ((startHour + hours) * 60) % MINUTES_PER_DAY;
    const name = t(`shifts.starters.${key}`);
    return {
      id: createId(),
      name,
      code: name.charAt(0),
      ...colors,
      start: getTimeAfter(0),
      end: getTimeAfter(8),
      breaks: [{ start: getTimeAfter(4), end: getTimeAfter(4.5) }],
    };
  });
}
