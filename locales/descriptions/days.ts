import type { WorkingTimeHint } from '@/domain/accounts/workingTimeHints';
import type { Holiday } from '@/domain/calendar/holidays';
import type { DaySummary } from '@/domain/calendar/monthGrid';

import { formatDuration, formatTimeRange } from '../formatting';
import type { Locale } from '../locale';

export function getHolidayName({ t }: Locale, holiday: Holiday): string {
  return holiday.source === 'preset' ? t(`holidays.names.${holiday.presetId}`) : holiday.name;
}

export function describeShifts({ shifts }: Pick<DaySummary, 'shifts'>): string {
  return shifts
    .map(({ shift, shiftType }) => `${shiftType.name} ${formatTimeRange(shift)}`)
    .join(', ');
}

/** Describes a calendar day in one sentence, for screen readers. */
export function describeDay(locale: Locale, day: DaySummary): string {
  const { t } = locale;
  return [
    locale.formatLongDay(day.date),
    day.holiday && t('calendar.holidayLabel', { name: getHolidayName(locale, day.holiday) }),
    day.status && day.status !== 'work' && t(`day.statuses.${day.status}`),
    describeShifts(day),
    day.workedMinutes > 0 && locale.formatDecimalHours(day.workedMinutes),
    ...day.appointments.map(({ title }) => title),
    day.hasExpenses && t('day.expenses'),
    day.hintTypes.length > 0 && t('calendar.hasHints'),
  ]
    .filter(Boolean)
    .join(', ');
}

export function describeHint({ t, formatCents }: Locale, hint: WorkingTimeHint): string {
  switch (hint.type) {
    case 'longDay':
    case 'shortRest':
      return t(`day.hints.${hint.type}`, { duration: formatDuration(hint.minutes) });
    case 'shortBreak':
      return t('day.hints.shortBreak', {
        minutes: hint.minutes,
        requiredMinutes: hint.requiredMinutes,
      });
    case 'belowMinimumWage':
      return t('day.hints.belowMinimumWage', { amount: formatCents(hint.minimumCents) });
  }
}
