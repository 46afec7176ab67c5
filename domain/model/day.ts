import { z } from 'zod';

import { MINUTES_PER_DAY } from './dates';
import { centsSchema, colorSchema, nameSchema } from './fields';
import { getShiftInterval, hasOverlap, shiftSchema } from './shift';
import { addIssue } from './validation';

export const ABSENCE_STATUSES = ['vacation', 'sick', 'paidLeave', 'unpaid'] as const;
export const DAY_STATUSES = [
  'work',
  'off',
  'vacation',
  'halfVacation',
  'sick',
  'timeOffInLieu',
  'paidLeave',
  'unpaid',
] as const;
export const HIGHLIGHTS = ['none', 'hatch', 'blink'] as const;
export const MAX_SHIFTS_PER_DAY = 2;

export type DayStatus = (typeof DAY_STATUSES)[number];

export function isDayOff(status: DayStatus | undefined): boolean {
  return status === 'off' || status === 'timeOffInLieu';
}

/** On the other statuses, a day's shifts are only the plan. */
export function isWorkedStatus(status: DayStatus | undefined): boolean {
  return status === 'work' || status === 'halfVacation';
}

export const appointmentSchema = z.strictObject({
  title: nameSchema,
  textColor: colorSchema,
  backgroundColor: colorSchema,
  highlight: z.enum(HIGHLIGHTS),
});
export type Appointment = z.infer<typeof appointmentSchema>;

export const expenseSchema = z.strictObject({
  category: nameSchema,
  amountCents: centsSchema,
  isTaxable: z.boolean(),
});
export type Expense = z.infer<typeof expenseSchema>;

export const dayEntrySchema = z
  .strictObject({
    /** Undefined on a day that holds only appointments or expenses. */
    status: z.enum(DAY_STATUSES).optional(),
    shifts: z.array(shiftSchema).max(MAX_SHIFTS_PER_DAY, 'tooManyShifts').optional(),
    appointments: z.array(appointmentSchema).optional(),
    expenses: z.array(expenseSchema).optional(),
  })
  .superRefine(({ status, shifts }, context) => {
    const firstShift = shifts?.[0];
    const secondShift = shifts?.[1];
    if (!firstShift) {
      if (status === 'work') addIssue(context, 'shiftRequired', ['status']);
    } else if (status === undefined || isDayOff(status)) {
      addIssue(context, 'shiftNotAllowed', ['status']);
    } else if (
      secondShift &&
      hasOverlap(getShiftInterval(firstShift), getShiftInterval(secondShift))
    ) {
      addIssue(context, 'shiftOverlap', ['shifts', 1, 'start']);
    }
  });
export type DayEntry = z.infer<typeof dayEntrySchema>;

/** A rostered day has shifts, worked or planned, or is a day off. */
export function isRostered(entry: DayEntry | undefined): boolean {
  return entry !== undefined && (!!entry.shifts?.length || isDayOff(entry.status));
}

/** Tells whether a shift of `entry` runs into a shift of the following day. */
export function overlapsNextDay(
  entry: DayEntry | undefined,
  nextEntry: DayEntry | undefined,
): boolean {
  const nextShifts = nextEntry?.shifts;
  if (!entry?.shifts || !nextShifts) return false;
  return entry.shifts.some((shift) => {
    const endOnNextDay = getShiftInterval(shift).end - MINUTES_PER_DAY;
    return nextShifts.some((nextShift) => nextShift.start < endOnNextDay);
  });
}

/** Drops empty fields to keep the stored row small. Returns undefined when nothing is left. */
export function compactDayEntry(entry: DayEntry): DayEntry | undefined {
  const compactEntry: DayEntry = {};
  if (entry.status) compactEntry.status = entry.status;
  if (entry.shifts?.length) {
    compactEntry.shifts = [...entry.shifts].sort((left, right) => left.start - right.start);
  }
  if (entry.appointments?.length) compactEntry.appointments = entry.appointments;
  if (entry.expenses?.length) compactEntry.expenses = entry.expenses;
  return Object.keys(compactEntry).length > 0 ? compactEntry : undefined;
}
