import type { Timesheet } from '../accounts/timesheet';
import { getEasterSunday, WHIT_SUNDAY_OFFSET_DAYS } from '../calendar/presetHolidays';
import {
  addDays,
  getMonthRange,
  getWeekday,
  getYear,
  type IsoMonth,
  toEpochDay,
} from '../model/dates';
import type { MovableFeast } from '../model/rules/shiftRules';

/** What rules and the statute ask about a calendar day. */
export interface CalendarDay {
  weekday: number;
  /** `MM-DD`. */
  monthDay: string;
  feast: MovableFeast | undefined;
  isHoliday: boolean;
  isStatutoryHoliday: boolean;
}

const FEASTS_BY_EASTER_OFFSET = new Map<number, MovableFeast>([
  [0, 'easterSunday'],
  [WHIT_SUNDAY_OFFSET_DAYS, 'whitSunday'],
]);

/**
 * Lists the days of `month` and one on either side, which is as far as its shifts and rules reach.
 * A day of the month is therefore its own index.
 */
export function listCalendarDays(timesheet: Timesheet, month: IsoMonth): CalendarDay[] {
  const { startDate, endDate } = getMonthRange(month);
  const firstEpochDay = toEpochDay(startDate) - 1;
  const easterEpochDay = toEpochDay(getEasterSunday(getYear(month)));
  const dates = [
    addDays(startDate, -1),
    ...timesheet.getMonthTime(month).days.map(({ date }) => date),
    addDays(endDate, 1),
  ];
  return dates.map((date, index) => {
    const holiday = timesheet.findHoliday(date);
    return {
      weekday: getWeekday(firstEpochDay + index),
      monthDay: date.slice(5),
      feast: FEASTS_BY_EASTER_OFFSET.get(firstEpochDay + index - easterEpochDay),
      isHoliday: holiday !== undefined,
      isStatutoryHoliday: holiday !== undefined && holiday.source !== 'custom',
    };
  });
}
