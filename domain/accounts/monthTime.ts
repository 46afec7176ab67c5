import type { Holiday } from '../calendar/holidays';
import {
  type DateRange,
  getMonthRange,
  getWeekday,
  type IsoDate,
  type IsoMonth,
  listDatesInMonth,
  toEpochDay,
} from '../model/dates';
import { getInForce } from '../model/history';
import { isEmployedOn, type Profile } from '../model/profile';
import { findAccountedDays } from './accountingPeriod';
import { calculateDayTime, type DayTime, sumDayTimes, type TimeTotals } from './dayTime';

export interface MonthTime {
  month: IsoMonth;
  days: DayTime[];
  totals: TimeTotals;
  /** Target days without a status that lie outside every accounting period. */
  missingDates: IsoDate[];
  hasStatus: boolean;
  isComplete: boolean;
  /** The days that this result depends on. */
  sourceRange: DateRange;
}

export function calculateMonthTime(
  profile: Profile,
  month: IsoMonth,
  holidays: ReadonlyMap<IsoDate, Holiday>,
): MonthTime {
  const range = getMonthRange(month);
  const dates = listDatesInMonth(month);
  const entries = dates.map((date) => profile.days[date]);
  const { flags, sourceRange } = findAccountedDays(profile.days, range, entries);
  const firstEpochDay = toEpochDay(range.startDate);
  const days = dates.map((date, index) =>
    calculateDayTime({
      date,
      weekday: getWeekday(firstEpochDay + index),
      entry: entries[index],
      terms: getInForce(profile.contractTerms, date),
      isEmployed: isEmployedOn(profile, date),
      isHoliday: holidays.has(date),
      isAccounted: flags[index] === true,
    }),
  );
  const missingDates = days
    .filter((day) => day.isTargetDay && !day.status && !day.isAccounted)
    .map(({ date }) => date);
  const hasStatus = days.some(({ status }) => status);
  return {
    month,
    days,
    totals: sumDayTimes(days),
    missingDates,
    hasStatus,
    isComplete: hasStatus && missingDates.length === 0,
    sourceRange,
  };
}
