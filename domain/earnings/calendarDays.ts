import type { Timesheet } from '../accounts/timesheet';
import { getEasterSunday, WHIT_SUNDAY_OFFSET_DAYS } from '../calendar/presetHolidays';
import {
  addDays,
  type EpochDay,
  getMonthRange,
  getWeekday,
  getYear,
  type IsoMonth,
  listDatesInMonth,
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

export type CalendarDayLookup = (epochDay: EpochDay) => CalendarDay;

const FEASTS_BY_EASTER_OFFSET = new Map<number, MovableFeast>([
  [0, 'easterSunday'],
  [WHIT_SUNDAY_OFFSET_DAYS, 'whitSunday'],
]);

/** Covers `month` and one day on either side, which is as far as its shifts and rules reach. */
export function createCalendarDayLookup(timesheet: Timesheet, month: IsoMonth): CalendarDayLookup {
  const { startDate, endDate } = getMonthRange(month);
  const firstEpochDay = toEpochDay(startDate) - 1;
  const easterEpochDay = toEpochDay(getEasterSunday(getYear(month)));
  const dates = [addDays(startDate, -1), ...listDatesInMonth(month), addDays(endDate, 1)];
  const calendarDays = dates.map((date, index): CalendarDay => {
    const holiday = timesheet.findHoliday(date);
    return {
      weekday: getWeekday(firstEpochDay + index),
      monthDay: date.slice(5),
      feast: FEASTS_BY_EASTER_OFFSET.get(firstEpochDay + index - easterEpochDay),
      isHoliday: holiday !== undefined,
      isStatutoryHoliday: holiday !== undefined && holiday.source !== 'custom',
    };
  });
  return (epochDay) => {
    const calendarDay = calendarDays[epochDay - firstEpochDay];
    if (!calendarDay)
      throw new RangeError(`epochDay ${epochDay} is not in or next to month ${month}`);
    return calendarDay;
  };
}
