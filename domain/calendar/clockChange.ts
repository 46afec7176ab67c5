/**
 * The clock changes of Europe/Berlin, from the rule: Hermes has no usable time zone database.
 * Minutes are counted from the midnight that begins a date and can run into the next day.
 */
import {
  getDayOfMonth,
  getMonthNumber,
  getWeekday,
  getYear,
  type IsoDate,
  MINUTES_PER_DAY,
  SUNDAY,
  toEpochDay,
} from '../model/dates';

export interface ClockChange {
  /** The elapsed minute at which the clocks are set. */
  elapsedMinute: number;
  /** 60 in March, −60 in October. */
  offsetMinutes: number;
}

/** The Saturday before a month's last Sunday is the 24th at the earliest. */
const EARLIEST_AFFECTED_DAY = 24;
const CHANGES_BY_MONTH_NUMBER: Record<number, ClockChange> = {
  3: { elapsedMinute: 120, offsetMinutes: 60 },
  10: { elapsedMinute: 180, offsetMinutes: -60 },
};

function getLastSunday(monthEndDate: IsoDate): number {
  const epochDay = toEpochDay(monthEndDate);
  return epochDay - (getWeekday(epochDay) % SUNDAY);
}

/** Returns the clock change on `date` or on the day after it. */
export function findClockChange(date: IsoDate): ClockChange | undefined {
  const change = CHANGES_BY_MONTH_NUMBER[getMonthNumber(date)];
  if (!change || getDayOfMonth(date) < EARLIEST_AFFECTED_DAY) return undefined;
  const dayOffset = getLastSunday(`${date.slice(0, 8)}31`) - toEpochDay(date);
  if (dayOffset !== 0 && dayOffset !== 1) return undefined;
  return { ...change, elapsedMinute: change.elapsedMinute + dayOffset * MINUTES_PER_DAY };
}

/** A nonexistent time moves one hour forward; an ambiguous time is its first occurrence. */
export function toElapsedMinute(wallMinute: number, change: ClockChange | undefined): number {
  if (!change) return wallMinute;
  const firstShiftedMinute = change.elapsedMinute + Math.max(change.offsetMinutes, 0);
  return wallMinute < firstShiftedMinute ? wallMinute : wallMinute - change.offsetMinutes;
}

/** Converts a wall-clock minute of `date` to Unix time. */
export function toUnixMilliseconds(date: IsoDate, wallMinute: number): number {
  const epochDay = toEpochDay(date);
  const year = getYear(date);
  const beginsInSummerTime =
    epochDay > getLastSunday(`${year}-03-31`) && epochDay <= getLastSunday(`${year}-10-31`);
  const midnightMinute = epochDay * MINUTES_PER_DAY - (beginsInSummerTime ? 120 : 60);
  return (midnightMinute + toElapsedMinute(wallMinute, findClockChange(date))) * 60_000;
}
