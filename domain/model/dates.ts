/**
 * Calendar arithmetic on integers. It is independent of the device's time zone and fast enough for
 * per-day loops, where dayjs is not.
 */

/** A calendar date as `YYYY-MM-DD`. Dates compare correctly as strings. */
export type IsoDate = string;
/** A calendar month as `YYYY-MM`. */
export type IsoMonth = string;
/** Days since 1970-01-01. */
type EpochDay = number;

export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export const MINUTES_PER_DAY = 1440;
export const FIRST_YEAR = 2000;
export const LAST_YEAR = 2099;
export const FIRST_DATE: IsoDate = `${FIRST_YEAR}-01-01`;
export const LAST_DATE: IsoDate = `${LAST_YEAR}-12-31`;
export const SUNDAY = 7;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const MONTH_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export const MILLISECONDS_PER_DAY = 86_400_000;

const THIRTY_DAY_MONTH_NUMBERS = [4, 6, 9, 11];

export function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

export function createMonth(year: number, monthNumber: number): IsoMonth {
  return `${year}-${padTwoDigits(monthNumber)}`;
}

export function createDate(year: number, monthNumber: number, dayOfMonth: number): IsoDate {
  return `${createMonth(year, monthNumber)}-${padTwoDigits(dayOfMonth)}`;
}

export function getYear(dateOrMonth: IsoDate): number {
  return Number(dateOrMonth.slice(0, 4));
}

/** Returns 1 (January) to 12. */
export function getMonthNumber(dateOrMonth: IsoDate): number {
  return Number(dateOrMonth.slice(5, 7));
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function isSupportedYear(year: number): boolean {
  return year >= FIRST_YEAR && year <= LAST_YEAR;
}

export function toEpochDay(date: IsoDate): EpochDay {
  const milliseconds = Date.UTC(getYear(date), getMonthNumber(date) - 1, getDayOfMonth(date));
  return milliseconds / MILLISECONDS_PER_DAY;
}

function fromEpochDay(epochDay: EpochDay): IsoDate {
  return new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  const monthIndex = getYear(month) * 12 + getMonthNumber(month) - 1 + monthCount;
  return createMonth(Math.floor(monthIndex / 12), (monthIndex % 12) + 1);
}

/** Returns 1 (Monday) to 7. */
export function getWeekday(epochDay: EpochDay): number {
  return ((epochDay + 3) % 7) + 1;
}

export function getMonday(date: IsoDate): IsoDate {
  return addDays(date, 1 - getWeekday(toEpochDay(date)));
}

export function countDaysInMonth(month: IsoMonth): number {
  const monthNumber = getMonthNumber(month);
  if (monthNumber === 2) return new Date(Date.UTC(getYear(month), 2, 0)).getUTCDate();
  return THIRTY_DAY_MONTH_NUMBERS.includes(monthNumber) ? 30 : 31;
}

export function getFirstDate(month: IsoMonth): IsoDate {
  return `${month}-01`;
}

export function getLastDate(month: IsoMonth): IsoDate {
  return `${month}-${countDaysInMonth(month)}`;
}

export function listDatesInMonth(month: IsoMonth): IsoDate[] {
  const dayCount = countDaysInMonth(month);
  const dates: IsoDate[] = [];
  for (let day = 1; day <= dayCount; day++) dates.push(`${month}-${padTwoDigits(day)}`);
  return dates;
}

/** Lists the months from `firstMonth` to `lastMonth`, both included. */
export function listMonths(firstMonth: IsoMonth, lastMonth: IsoMonth): IsoMonth[] {
  const months: IsoMonth[] = [];
  for (let month = firstMonth; month <= lastMonth; month = addMonths(month, 1)) months.push(month);
  return months;
}

export function listMonthsInYear(year: number): IsoMonth[] {
  return MONTH_NUMBERS.map((monthNumber) => createMonth(year, monthNumber));
}

export function isInRange(date: IsoDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function listMonthsInRange(range: DateRange): IsoMonth[] {
  return listMonths(getMonth(range.startDate), getMonth(range.endDate));
}

export function listDates(range: DateRange): IsoDate[] {
  return listMonthsInRange(range)
    .flatMap(listDatesInMonth)
    .filter((date) => isInRange(date, range));
}

export function getMonthRange(month: IsoMonth): DateRange {
  return { startDate: getFirstDate(month), endDate: getLastDate(month) };
}

export function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** Lists the months of `month`'s year that come before it. */
export function listEarlierMonthsInYear(month: IsoMonth): IsoMonth[] {
  return listMonthsInYear(getYear(month)).slice(0, getMonthNumber(month) - 1);
}
