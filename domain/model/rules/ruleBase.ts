import { z } from 'zod';

import { getMonth, getMonthNumber, type IsoDate, listMonths } from '../dates';
import { dateSchema, idSchema, monthNumbersSchema, nameSchema } from '../fields';
import { addIssue } from '../validation';

interface Validity {
  validFrom?: IsoDate;
  validTo?: IsoDate;
  months?: number[];
}

export function isEverActive({ validFrom, validTo, months }: Validity): boolean {
  if (!validFrom || !validTo) return true;
  return (
    validFrom <= validTo &&
    listMonths(getMonth(validFrom), getMonth(validTo)).some(
      (month) => !months || months.includes(getMonthNumber(month)),
    )
  );
}

export const ruleBaseSchema = z
  .strictObject({
    id: idSchema,
    name: nameSchema,
    validFrom: dateSchema.optional(),
    validTo: dateSchema.optional(),
    /** Undefined means all months. */
    months: monthNumbersSchema.optional(),
  })
  .superRefine((rule, context) => {
    if (context.issues.length > 0 || !rule.validFrom || !rule.validTo) return;
    if (rule.validTo < rule.validFrom) addIssue(context, 'endBeforeStart', ['validTo']);
    else if (!isEverActive(rule)) addIssue(context, 'monthsOutsideValidity', ['months']);
  });

/** Undefined means all shift types. */
export const shiftTypeIdsSchema = z.array(idSchema).min(1, 'ruleNeedsShiftType').optional();

export function checkPercentOrAmount(
  rule: { percent?: number; amountCents?: number },
  context: z.RefinementCtx,
): void {
  if ((rule.percent === undefined) === (rule.amountCents === undefined)) {
    addIssue(context, 'percentOrAmount', ['percent']);
    addIssue(context, 'percentOrAmount', ['amountCents']);
  }
}

export function isRuleActive(rule: Validity, date: IsoDate): boolean {
  return (
    (rule.validFrom === undefined || rule.validFrom <= date) &&
    (rule.validTo === undefined || date <= rule.validTo) &&
    (rule.months === undefined || rule.months.includes(getMonthNumber(date)))
  );
}

export function appliesToShiftType(
  rule: { shiftTypeIds?: string[] },
  shiftTypeId: string,
): boolean {
  return rule.shiftTypeIds === undefined || rule.shiftTypeIds.includes(shiftTypeId);
}

export function hasRuleEnded({ validTo }: Validity, date: IsoDate): boolean {
  return validTo !== undefined && validTo < date;
}
