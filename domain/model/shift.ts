import { z } from 'zod';

import { sumBy } from './arithmetic';
import { MINUTES_PER_DAY } from './dates';
import { colorSchema, idSchema, nameSchema, timeOfDaySchema } from './fields';
import { addIssue } from './validation';

const MAX_CODE_LENGTH = 4;
export const MAX_BREAK_COUNT = 8;

/** A span in minutes after the midnight that begins a shift's date. `end` is exclusive. */
export interface Interval {
  start: number;
  end: number;
}

const breakSchema = z.strictObject({
  start: timeOfDaySchema,
  end: timeOfDaySchema,
  isPaid: z.boolean().optional(),
});
type Break = z.infer<typeof breakSchema>;

const shiftTimesSchema = z.strictObject({
  start: timeOfDaySchema,
  end: timeOfDaySchema,
  breaks: z.array(breakSchema).max(MAX_BREAK_COUNT),
  is24Hours: z.boolean().optional(),
});
export type ShiftTimes = z.infer<typeof shiftTimesSchema>;

/** Returns the wall-clock minutes from `start` forward to `end`: 0 to 1439. */
export function getClockDistanceMinutes(start: number, end: number): number {
  return (end - start + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** An end at or before the start lies on the next day. */
export function getShiftInterval({ start, end }: ShiftTimes): Interval {
  return { start, end: end <= start ? end + MINUTES_PER_DAY : end };
}

export function getBreakInterval(shift: ShiftTimes, shiftBreak: Break): Interval {
  const start = shift.start + getClockDistanceMinutes(shift.start, shiftBreak.start);
  return { start, end: start + getClockDistanceMinutes(shiftBreak.start, shiftBreak.end) };
}

export function hasOverlap(left: Interval, right: Interval): boolean {
  return left.start < right.end && right.start < left.end;
}

function checkBreaks(shift: ShiftTimes, context: z.RefinementCtx): void {
  const shiftInterval = getShiftInterval(shift);
  const intervals = shift.breaks.map((shiftBreak) => getBreakInterval(shift, shiftBreak));
  const breakMinutes = sumBy(intervals, ({ start, end }) => end - start);
  intervals.forEach((interval, index) => {
    if (interval.start === interval.end) {
      addIssue(context, 'equalTimes', ['breaks', index, 'end']);
    } else if (interval.end > shiftInterval.end) {
      const field = interval.start >= shiftInterval.end ? 'start' : 'end';
      addIssue(context, 'breakOutsideShift', ['breaks', index, field]);
    } else if (intervals.slice(0, index).some((earlier) => hasOverlap(earlier, interval))) {
      addIssue(context, 'breakOverlap', ['breaks', index, 'start']);
    } else if (breakMinutes === shiftInterval.end - shiftInterval.start) {
      addIssue(context, 'breakFillsShift', ['breaks', index, 'end']);
    }
  });
}

function checkShiftTimes(shift: ShiftTimes, context: z.RefinementCtx): void {
  if (shift.start === shift.end && !shift.is24Hours) addIssue(context, 'equalTimes', ['end']);
  else if (shift.start !== shift.end && shift.is24Hours) addIssue(context, 'not24Hours', ['end']);
  else checkBreaks(shift, context);
}

export const shiftTypeSchema = shiftTimesSchema
  .extend({
    id: idSchema,
    name: nameSchema,
    code: z.string().trim().min(1, 'required').max(MAX_CODE_LENGTH, 'codeTooLong'),
    textColor: colorSchema,
    backgroundColor: colorSchema,
  })
  .superRefine(checkShiftTimes);
export type ShiftType = z.infer<typeof shiftTypeSchema>;

/** A shift on a day. It stores its times, so that editing its type leaves past months unchanged. */
export const shiftSchema = shiftTimesSchema
  .extend({ shiftTypeId: idSchema, hasOwnTimes: z.boolean().optional() })
  .superRefine(checkShiftTimes);
export type Shift = z.infer<typeof shiftSchema>;

export function createShift({ id, start, end, breaks, is24Hours }: ShiftType): Shift {
  return { shiftTypeId: id, start, end, breaks, ...(is24Hours && { is24Hours }) };
}

function serializeTimes({ start, end, breaks }: ShiftTimes): string {
  return [start, end, ...breaks.map((item) => [item.start, item.end, !!item.isPaid])].join();
}

export function hasSameTimes(left: ShiftTimes, right: ShiftTimes): boolean {
  return serializeTimes(left) === serializeTimes(right);
}
