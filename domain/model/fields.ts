/** The value types that records are built from, with their input limits. */
import { z } from 'zod';

import { type DateRange, FIRST_YEAR, LAST_YEAR, MINUTES_PER_DAY, toEpochDay } from './dates';
import { addIssue } from './validation';

const MAX_AMOUNT_CENTS = 100_000_000;
export const MAX_HOURLY_CENTS = 100_000;
const MAX_PERCENT = 1000;
const MAX_RATE_PERCENT = 20;
const MAX_ACCOUNT_MINUTES = 10_000 * 60;
const MAX_TEXT_LENGTH = 80;
const MAX_RANGE_DAY_COUNT = 20 * 366;

export function hasAtMostDecimals(value: number, decimalCount: number): boolean {
  return Number(value.toFixed(decimalCount)) === value;
}

export const idSchema = z.string().min(1, 'required').max(64);
export const noteSchema = z.string().trim().max(MAX_TEXT_LENGTH, 'textTooLong');
export const nameSchema = noteSchema.min(1, 'required');
export const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

export const calendarDateSchema = z.iso.date();
export const dateSchema = calendarDateSchema.startsWith('20', 'dateOutOfRange');
export const monthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'notDate');
export const yearSchema = z
  .int()
  .min(FIRST_YEAR, 'dateOutOfRange')
  .max(LAST_YEAR, 'dateOutOfRange');
/** A day of every year, as `MM-DD`. */
export const monthDaySchema = z
  .string()
  .refine((monthDay) => dateSchema.safeParse(`2001-${monthDay}`).success, 'notDate');
export const weekdaysSchema = z.array(z.int().min(1).max(7)).refine(hasUniqueItems);
export const monthNumbersSchema = z
  .array(z.int().min(1).max(12))
  .min(1, 'emptySelection')
  .refine(hasUniqueItems);

/** A wall-clock time, in minutes after midnight. */
export const timeOfDaySchema = z
  .int()
  .min(0, 'notTime')
  .max(MINUTES_PER_DAY - 1, 'notTime');
export const signedMinutesSchema = z
  .int()
  .min(-MAX_ACCOUNT_MINUTES, 'durationTooLong')
  .max(MAX_ACCOUNT_MINUTES, 'durationTooLong');
export const minutesSchema = z.int().min(0, 'negative').max(MAX_ACCOUNT_MINUTES, 'durationTooLong');

export const signedCentsSchema = z
  .int()
  .min(-MAX_AMOUNT_CENTS, 'amountTooLarge')
  .max(MAX_AMOUNT_CENTS, 'amountTooLarge');
export const centsSchema = z.int().min(0, 'negative').max(MAX_AMOUNT_CENTS, 'amountTooLarge');
export const hourlyCentsSchema = z
  .int()
  .min(0, 'negative')
  .max(MAX_HOURLY_CENTS, 'hourlyRateTooLarge');

const unlimitedPercentSchema = z
  .number()
  .min(0, 'negative')
  .refine((percent) => hasAtMostDecimals(percent, 2), 'tooManyDecimals');
export const percentSchema = unlimitedPercentSchema.max(MAX_PERCENT, 'percentTooLarge');
/** The rate of an insurer or a pension fund. */
export const ratePercentSchema = unlimitedPercentSchema.max(
  MAX_RATE_PERCENT,
  'ratePercentTooLarge',
);

/** A count in steps of 0.5: vacation days, child allowances. */
export function createHalfStepSchema(maximum: number) {
  return z.number().min(0, 'negative').max(maximum, 'countTooLarge').multipleOf(0.5, 'notHalfStep');
}
export const vacationDayCountSchema = createHalfStepSchema(366);

export function hasUniqueItems(items: readonly unknown[]): boolean {
  return new Set(items).size === items.length;
}

function checkDateRange(range: DateRange, context: z.RefinementCtx): void {
  const dayCount = toEpochDay(range.endDate) - toEpochDay(range.startDate);
  if (dayCount < 0) addIssue(context, 'endBeforeStart', ['endDate']);
  if (dayCount > MAX_RANGE_DAY_COUNT) addIssue(context, 'rangeTooLong', ['endDate']);
}

export const dateRangeSchema = z
  .strictObject({ startDate: dateSchema, endDate: dateSchema })
  .superRefine(checkDateRange);
