import { z } from 'zod';

import { type DateRange, getLastDate, isInRange, type IsoDate, type IsoMonth } from './dates';
import { type DayEntry, dayEntrySchema } from './day';
import {
  dateSchema,
  hasUniqueItems,
  idSchema,
  monthDaySchema,
  monthSchema,
  nameSchema,
  yearSchema,
} from './fields';
import { createHistorySchema, type Dated, getInForce } from './history';
import { memoize } from './memoize';
import {
  appointmentTemplateSchema,
  expenseTemplateSchema,
  holidayRecordSchema,
  monthEntrySchema,
  rotationSchema,
  slipSchema,
  timeCorrectionSchema,
  timePayoutSchema,
  vacationYearSchema,
} from './records';
import { ruleSchema } from './rules/rule';
import { shiftTypeSchema } from './shift';
import {
  type ContractTerms,
  contractTermsSchema,
  DEFAULT_CONTRACT_TERMS,
  DEFAULT_TAX_TERMS,
  payRateSchema,
  taxTermsSchema,
} from './terms';

function createTermsSchema<Terms extends Dated>(termsSchema: z.ZodType<Terms>) {
  return createHistorySchema(termsSchema).refine(([first]) => first && !first.validFrom);
}

function createListSchema<Item extends { id: string }>(itemSchema: z.ZodType<Item>) {
  return z
    .array(itemSchema)
    .refine((items) => hasUniqueItems(items.map(({ id }) => id)), 'duplicateId');
}

/** Everything that one person entered. `profileValidation.ts` checks the links between its parts. */
export const profileSchema = z.strictObject({
  id: idSchema,
  name: nameSchema,
  createdAt: z.iso.datetime({ offset: true }),
  birthDate: z.iso
    .date()
    .regex(/^(19|20)/, 'birthDateOutOfRange')
    .optional(),
  employmentStartDate: dateSchema.optional(),
  employmentEndDate: dateSchema.optional(),
  /** Undefined means each month's own year. */
  taxYear: yearSchema.optional(),
  contractTerms: createTermsSchema(contractTermsSchema),
  taxTerms: createTermsSchema(taxTermsSchema),
  payRates: createHistorySchema(payRateSchema),
  shiftTypes: createListSchema(shiftTypeSchema),
  rules: createListSchema(ruleSchema),
  days: z.record(dateSchema, dayEntrySchema),
  months: z.record(monthSchema, monthEntrySchema),
  slips: z.record(monthSchema, slipSchema),
  holidays: z.array(holidayRecordSchema),
  timeCorrections: createListSchema(timeCorrectionSchema),
  timePayouts: createListSchema(timePayoutSchema),
  isOpeningBalanceConfirmed: z.boolean(),
  vacationYears: z.record(z.string().regex(/^20\d\d$/), vacationYearSchema),
  vacationExpiryDay: monthDaySchema,
  appointmentTemplates: createListSchema(appointmentTemplateSchema),
  expenseTemplates: createListSchema(expenseTemplateSchema),
  /** The rotation that was applied last. */
  rotation: rotationSchema.optional(),
});
export type Profile = z.infer<typeof profileSchema>;

export function createProfile(
  fields: Pick<Profile, 'id' | 'name' | 'createdAt'> & Partial<Profile>,
): Profile {
  return {
    contractTerms: [DEFAULT_CONTRACT_TERMS],
    taxTerms: [DEFAULT_TAX_TERMS],
    payRates: [],
    shiftTypes: [],
    rules: [],
    days: {},
    months: {},
    slips: {},
    holidays: [],
    timeCorrections: [],
    timePayouts: [],
    isOpeningBalanceConfirmed: false,
    vacationYears: {},
    vacationExpiryDay: '03-31',
    appointmentTemplates: [],
    expenseTemplates: [],
    ...fields,
  };
}

export function isEmployedOn(
  { employmentStartDate, employmentEndDate }: Profile,
  date: IsoDate,
): boolean {
  return (
    (employmentStartDate === undefined || employmentStartDate <= date) &&
    (employmentEndDate === undefined || date <= employmentEndDate)
  );
}

/** Returns the part of `range` that lies within the employment. */
export function findEmployedRange(profile: Profile, range: DateRange): DateRange | undefined {
  const { employmentStartDate = range.startDate, employmentEndDate = range.endDate } = profile;
  const startDate = employmentStartDate > range.startDate ? employmentStartDate : range.startDate;
  const endDate = employmentEndDate < range.endDate ? employmentEndDate : range.endDate;
  return startDate <= endDate ? { startDate, endDate } : undefined;
}

export function getMonthEndTerms(profile: Profile, month: IsoMonth): ContractTerms {
  return getInForce(profile.contractTerms, getLastDate(month));
}

/** Lists the dates of `days`, in no particular order. Each version of `days` is listed only once. */
export const listStoredDates = memoize(
  (days: Profile['days']): readonly IsoDate[] => Object.keys(days),
  new WeakMap(),
);

/** Returns the earliest date that has a status. */
export function findFirstStatusDate({ days }: Profile): IsoDate | undefined {
  let firstDate: IsoDate | undefined;
  for (const date of listStoredDates(days)) {
    if ((firstDate === undefined || date < firstDate) && days[date]?.status) firstDate = date;
  }
  return firstDate;
}

/** Entries are immutable, so comparing references finds every edited day. */
export function listChangedDates(before: Profile['days'], after: Profile['days']): IsoDate[] {
  if (before === after) return [];
  const writtenDates = listStoredDates(after).filter((date) => after[date] !== before[date]);
  const addedCount = writtenDates.filter((date) => !before[date]).length;
  const hasRemovals = listStoredDates(before).length + addedCount > listStoredDates(after).length;
  return hasRemovals
    ? [...writtenDates, ...listStoredDates(before).filter((date) => !after[date])]
    : writtenDates;
}

/** Lists the stored days in date order: all of them, or those in `range`. */
export function listDayEntries(
  { days }: Profile,
  range?: DateRange,
): (DayEntry & { date: IsoDate })[] {
  return listStoredDates(days)
    .filter((date) => !range || isInRange(date, range))
    .sort()
    .map((date) => ({ date, ...days[date] }));
}
