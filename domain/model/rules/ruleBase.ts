import { z } from 'zod';

import { getMonth, getMonthNumber, type IsoDate, listMonths } from '../dates';
import { dateSchema, idSchema, monthNumbersSchema, nameSchema } from '../fields';
import { addIssue } from '../validation';

export const ruleBaseSchema = z
  .strictObject({
    id: idSchema,
    name: nameSchema,
    validFrom: dateSchema.optional(),
    validTo: dateSchema.optional(),
    /** Undefined means all months. */
    months: monthNumbersSchema.optional(),
  })
  .superRefine(({ validFrom, validTo, months }, context) => {
    if (context.issues.length > 0 || !validFrom || !validTo) return;
    const validMonths = listMonths(getMonth(validFrom), getMonth(validTo));
    if (validTo < validFrom) {
      addIssue(context, 'endBeforeStart', ['validTo']);
    } else if (months && !validMonths.some((month) => months.includes(getMonthNumber(month)))) {
      addIssue(context, 'monthsOutsideValidity', ['months']);
    }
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

export function isRuleActive(rule: z.infer<typeof ruleBaseSchema>, date: IsoDate): boolean {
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

export function hasRuleEnded({ validTo }: { validTo?: IsoDate }, date: IsoDate): boolean {
  return validTo !== undefined && validTo < date;
}
