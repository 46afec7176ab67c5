/** The tax-free limit for night, Sunday and holiday work (EStG § 3b), as a percent of the base wage. */
import { MINUTES_PER_DAY, SUNDAY } from '../model/dates';
import { FOUR_AM, isInWindow, LAST_MINUTE_OF_DAY } from '../model/rules/shiftRules';
import type { TaxTable } from '../tax/taxTables';
import type { CalendarDay } from './calendarDays';

type Exemptions = TaxTable['exemptions'];

export const STATUTORY_NIGHT = { from: 20 * 60, to: 6 * 60 };
export const SPECIAL_HOLIDAYS = ['05-01', '12-25', '12-26'];
const TWO_PM = 14 * 60;

/** The times of day at which the limit can change. */
export const STATUTORY_BOUNDARIES = [0, FOUR_AM, STATUTORY_NIGHT.to, TWO_PM, STATUTORY_NIGHT.from];

/** Tells whether `minute` lies from 00:00 to 04:00 after the shift's start date. */
export function isCoreNight(minute: number): boolean {
  return minute >= MINUTES_PER_DAY && minute < MINUTES_PER_DAY + FOUR_AM;
}

function getDayPercent(exemptions: Exemptions, day: CalendarDay, timeOfDay: number): number {
  const isAfterTwoPm = timeOfDay >= TWO_PM;
  if (SPECIAL_HOLIDAYS.includes(day.monthDay) || (isAfterTwoPm && day.monthDay === '12-24')) {
    return exemptions.specialHolidayPercent;
  }
  if (day.isStatutoryHoliday || day.feast || (isAfterTwoPm && day.monthDay === '12-31')) {
    return exemptions.holidayPercent;
  }
  return day.weekday === SUNDAY ? exemptions.sundayPercent : 0;
}

/** Returns the night part plus the highest day part for `minute` of a shift on `dayOfMonth`. */
export function getLimitPercent(
  exemptions: Exemptions,
  calendarDays: readonly CalendarDay[],
  dayOfMonth: number,
  minute: number,
): number {
  const startDay = calendarDays[dayOfMonth];
  const day = minute < MINUTES_PER_DAY ? startDay : calendarDays[dayOfMonth + 1];
  if (!startDay || !day)
    throw new RangeError(`dayOfMonth must be a day of the month, received ${dayOfMonth}`);
  const timeOfDay = minute % MINUTES_PER_DAY;
  const dayPercent = getDayPercent(exemptions, day, timeOfDay);
  if (isCoreNight(minute)) {
    return (
      exemptions.coreNightPercent +
      Math.max(dayPercent, getDayPercent(exemptions, startDay, LAST_MINUTE_OF_DAY))
    );
  }
  return (isInWindow(timeOfDay, STATUTORY_NIGHT) ? exemptions.nightPercent : 0) + dayPercent;
}
