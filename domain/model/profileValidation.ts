/** Validates whole profiles. Every function throws a `ValidationError` for the first fault. */
import type { z } from 'zod';

import { addDays, FIRST_DATE, getDayOfMonth, type IsoDate } from './dates';
import { dayEntrySchema, overlapsNextDay } from './day';
import { dateSchema } from './fields';
import { findInForce, getInForce } from './history';
import { listChangedDates, type Profile, profileSchema } from './profile';
import { supportsShiftTypes } from './rules/rule';
import { parseOrThrow, ValidationError } from './validation';

function checkEmployment({ employmentStartDate, employmentEndDate }: Profile): void {
  if (employmentStartDate && employmentEndDate && employmentEndDate < employmentStartDate) {
    throw new ValidationError('endBeforeStart', ['employmentEndDate']);
  }
}

function checkPayRates({ payRates, contractTerms }: Profile): void {
  payRates.forEach(({ type, validFrom = FIRST_DATE }, index) => {
    const previous = payRates[index - 1];
    if (previous && previous.type !== type && getDayOfMonth(validFrom) !== 1) {
      throw new ValidationError('payTypeChangeInMonth', ['payRates', index, 'validFrom']);
    }
  });
  for (const { validFrom = FIRST_DATE } of [...payRates, ...contractTerms]) {
    const hasSalary = findInForce(payRates, validFrom)?.type === 'monthly';
    if (hasSalary && getInForce(contractTerms, validFrom).weeklyTargetHours === 0) {
      throw new ValidationError('salaryNeedsWeeklyHours', ['payRates']);
    }
  }
}

function checkShiftTypeReferences(profile: Profile, dates: readonly IsoDate[]): void {
  const knownIds = new Set(profile.shiftTypes.map(({ id }) => id));
  const isUnknown = (id: string | null) => id !== null && !knownIds.has(id);
  for (const date of dates) {
    if (profile.days[date]?.shifts?.some((shift) => isUnknown(shift.shiftTypeId))) {
      throw new ValidationError('unknownShiftType', ['days', date]);
    }
  }
  profile.rules.forEach((rule, index) => {
    if (supportsShiftTypes(rule) && rule.shiftTypeIds?.some(isUnknown)) {
      throw new ValidationError('unknownShiftType', ['rules', index]);
    }
  });
  if (profile.rotation?.pattern.some(isUnknown))
    throw new ValidationError('unknownShiftType', ['rotation']);
}

function checkOverlapsWithNextDay({ days }: Profile, dates: readonly IsoDate[]): void {
  for (const date of dates) {
    const endsOnNextDay = days[date]?.shifts?.some(({ start, end }) => end <= start);
    if (endsOnNextDay && overlapsNextDay(days[date], days[addDays(date, 1)])) {
      throw new ValidationError('shiftOverlap', ['days', addDays(date, 1)]);
    }
  }
}

/** Validates data from storage or from a backup. */
export function parseProfile(value: unknown): Profile {
  const profile = parseOrThrow(profileSchema, value);
  const dates = Object.keys(profile.days);
  checkEmployment(profile);
  checkPayRates(profile);
  checkShiftTypeReferences(profile, dates);
  checkOverlapsWithNextDay(profile, dates);
  return profile;
}

/**
 * Validates only what an edit changed. Given a valid `before`, it accepts exactly the profiles that
 * `parseProfile` accepts, so nothing is stored that could not be read again.
 */
export function validateProfileChange(before: Profile, after: Profile): void {
  for (const field of profileSchema.keyof().options) {
    const fieldSchema: z.ZodType = profileSchema.shape[field];
    if (field !== 'days' && after[field] !== before[field])
      parseOrThrow(fieldSchema, after[field], [field]);
  }
  const changedDates = listChangedDates(before.days, after.days).filter((date) => after.days[date]);
  for (const date of changedDates) {
    parseOrThrow(dateSchema, date, ['days', date]);
    parseOrThrow(dayEntrySchema, after.days[date], ['days', date]);
  }
  checkEmployment(after);
  checkPayRates(after);
  checkShiftTypeReferences(
    after,
    after.shiftTypes === before.shiftTypes ? changedDates : Object.keys(after.days),
  );
  checkOverlapsWithNextDay(
    after,
    changedDates.flatMap((date) => [addDays(date, -1), date]),
  );
}
