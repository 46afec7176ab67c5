/** The smaller records of a profile. */
import { z } from 'zod';

import { appointmentSchema, expenseSchema } from './day';
import {
  centsSchema,
  dateRangeSchema,
  dateSchema,
  idSchema,
  minutesSchema,
  nameSchema,
  noteSchema,
  signedCentsSchema,
  signedMinutesSchema,
  vacationDayCountSchema,
} from './fields';
import { STATES } from './terms';

export const ADJUSTMENT_TREATMENTS = ['taxable', 'taxFree', 'afterNet'] as const;
const MAX_PATTERN_DAY_COUNT = 20 * 7;

export const appointmentTemplateSchema = appointmentSchema.extend({ id: idSchema });

export const expenseTemplateSchema = expenseSchema.extend({ id: idSchema });

export const timeCorrectionSchema = z.strictObject({
  id: idSchema,
  date: dateSchema,
  minutes: signedMinutesSchema,
  note: noteSchema,
  /** `minutes` is then the balance with which the month starts, whatever is entered before it. */
  isOpeningBalance: z.boolean().optional(),
});
export type TimeCorrection = z.infer<typeof timeCorrectionSchema>;

export const timePayoutSchema = z.strictObject({
  id: idSchema,
  date: dateSchema,
  minutes: minutesSchema.min(1, 'zero'),
});
export type TimePayout = z.infer<typeof timePayoutSchema>;

export const namedDateSchema = z.object({ date: dateSchema, name: nameSchema });
export type NamedDate = z.infer<typeof namedDateSchema>;

const holidayFields = { date: dateSchema, isActive: z.boolean() };

/** Presets are computed. A `preset` record stores only the user's toggle. */
export const holidayRecordSchema = z.discriminatedUnion('source', [
  z.strictObject({ source: z.literal('preset'), ...holidayFields, presetId: idSchema }),
  z.strictObject({
    source: z.literal('online'),
    ...holidayFields,
    name: nameSchema,
    state: z.enum(STATES),
  }),
  z.strictObject({ source: z.literal('custom'), ...holidayFields, name: nameSchema }),
]);
export type HolidayRecord = z.infer<typeof holidayRecordSchema>;

/** A slip line that no rule covers. */
const adjustmentSchema = z.strictObject({
  name: nameSchema,
  amountCents: signedCentsSchema,
  treatment: z.enum(ADJUSTMENT_TREATMENTS),
});
export type Adjustment = z.infer<typeof adjustmentSchema>;

export const monthEntrySchema = z.strictObject({
  revenueCents: centsSchema.optional(),
  expectedAnnualPayCents: centsSchema.optional(),
  adjustments: z.array(adjustmentSchema).optional(),
});

/** The figures of the employer's slip. */
export const slipSchema = z.strictObject({
  totalGrossCents: centsSchema,
  netCents: centsSchema,
  payoutCents: signedCentsSchema.optional(),
  workedMinutes: minutesSchema.optional(),
  /** By rule id. */
  allowanceCents: z.record(idSchema, centsSchema).optional(),
  taxableGrossCents: centsSchema.optional(),
  contributoryGrossCents: centsSchema.optional(),
  wageTaxCents: centsSchema.optional(),
  solidarityCents: centsSchema.optional(),
  churchTaxCents: centsSchema.optional(),
  healthCents: centsSchema.optional(),
  careCents: centsSchema.optional(),
  pensionCents: centsSchema.optional(),
  unemploymentCents: centsSchema.optional(),
});
export type Slip = z.infer<typeof slipSchema>;

/** The user's overrides for one year. */
export const vacationYearSchema = z.strictObject({
  entitlementDayCount: vacationDayCountSchema.optional(),
  carriedOverDayCount: vacationDayCountSchema.optional(),
  isCarryOverExpired: z.boolean().optional(),
});

export const rotationSchema = dateRangeSchema.safeExtend({
  /** One shift type id a day from `startDate`; null is a rostered day off. */
  pattern: z
    .array(idSchema.nullable())
    .min(1, 'emptySelection')
    .max(MAX_PATTERN_DAY_COUNT, 'patternTooLong'),
  worksOnHolidays: z.boolean(),
  /** A pattern of whole weeks then counts from the Monday of `startDate`'s week. */
  startsOnMonday: z.boolean().optional(),
});
export type Rotation = z.infer<typeof rotationSchema>;
