import { clamp, sumBy } from '../model/arithmetic';
import type { IsoDate } from '../model/dates';
import {
  getBreakInterval,
  getClockDistanceMinutes,
  getShiftInterval,
  type Interval,
  type ShiftTimes,
} from '../model/shift';
import { type ClockChange, findClockChange, toElapsedMinute } from './clockChange';

export interface ShiftInterval extends Interval {
  /** True for an unpaid break. A paid break is worked time. */
  isBreak: boolean;
}

function listElapsedIntervals(shift: ShiftTimes, change: ClockChange | undefined): ShiftInterval[] {
  const shiftEnd = toElapsedMinute(getShiftInterval(shift).end, change);
  const unpaidBreaks = shift.breaks
    .filter((shiftBreak) => !shiftBreak.isPaid)
    .map((shiftBreak) => getBreakInterval(shift, shiftBreak))
    .sort((left, right) => left.start - right.start);

  const intervals: ShiftInterval[] = [];
  let workStart = toElapsedMinute(shift.start, change);
  for (const { start, end } of unpaidBreaks) {
    const breakStart = clamp(toElapsedMinute(start, change), workStart, shiftEnd);
    const breakEnd = Math.min(breakStart + end - start, shiftEnd);
    intervals.push({ start: workStart, end: breakStart, isBreak: false });
    intervals.push({ start: breakStart, end: breakEnd, isBreak: true });
    workStart = breakEnd;
  }
  intervals.push({ start: workStart, end: shiftEnd, isBreak: false });
  return intervals;
}

function toWallIntervals(
  { start, end, isBreak }: ShiftInterval,
  change: ClockChange,
): ShiftInterval[] {
  const splitMinute = clamp(change.elapsedMinute, start, end);
  return [
    { start, end: splitMinute, isBreak },
    { start: splitMinute + change.offsetMinutes, end: end + change.offsetMinutes, isBreak },
  ];
}

/**
 * Lists the wall-clock intervals that a shift on `date` passes through, in order. The hour skipped
 * in March is missing and the hour repeated in October appears twice.
 */
export function listShiftIntervals(date: IsoDate, shift: ShiftTimes): ShiftInterval[] {
  const change = findClockChange(date);
  const elapsedIntervals = listElapsedIntervals(shift, change);
  const intervals = change
    ? elapsedIntervals.flatMap((interval) => toWallIntervals(interval, change))
    : elapsedIntervals;
  return intervals.filter(({ start, end }) => start < end);
}

/** Returns a shift's worked minutes on a day without a clock change. */
export function calculateNominalMinutes(shift: ShiftTimes): number {
  const { start, end } = getShiftInterval(shift);
  let minutes = end - start;
  for (const shiftBreak of shift.breaks) {
    if (!shiftBreak.isPaid) minutes -= getClockDistanceMinutes(shiftBreak.start, shiftBreak.end);
  }
  return minutes;
}

export function calculateShiftMinutes(date: IsoDate, shift: ShiftTimes): number {
  if (!findClockChange(date)) return calculateNominalMinutes(shift);
  return sumBy(listShiftIntervals(date, shift), ({ start, end, isBreak }) =>
    isBreak ? 0 : end - start,
  );
}
