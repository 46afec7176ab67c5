/** Rules that pay by the minute. */
import { z } from 'zod';

import { MINUTES_PER_DAY } from '../dates';
import {
  hourlyCentsSchema,
  minutesSchema,
  monthDaySchema,
  percentSchema,
  timeOfDaySchema,
  weekdaysSchema,
} from '../fields';
import { getClockDistanceMinutes, type ShiftType } from '../shift';
import { addIssue } from '../validation';
import { checkPercentOrAmount, ruleBaseSchema, shiftTypeIdsSchema } from './ruleBase';

export const SHIFT_RULE_KINDS = [
  'night',
  'sunday',
  'holiday',
  'shiftAllowance',
  'hourlyBonus',
] as const;
export const MOVABLE_FEASTS = ['easterSunday', 'whitSunday'] as const;
export const STACKING_MODES = ['highest', 'additive'] as const;
export const FOUR_AM = 4 * 60;
export const LAST_MINUTE_OF_DAY = MINUTES_PER_DAY - 1;

export type MovableFeast = (typeof MOVABLE_FEASTS)[number];

const windowSchema = z.strictObject({ from: timeOfDaySchema, to: timeOfDaySchema });
export type TimeWindow = z.infer<typeof windowSchema>;

export function isInWindow(timeOfDay: number, { from, to }: TimeWindow): boolean {
  return from < to ? timeOfDay >= from && timeOfDay < to : timeOfDay >= from || timeOfDay < to;
}

const shiftRuleFieldsSchema = ruleBaseSchema.safeExtend({
  kind: z.enum(SHIFT_RULE_KINDS),
  percent: percentSchema.optional(),
  /** Per hour. */
  amountCents: hourlyCentsSchema.optional(),
  shiftTypeIds: shiftTypeIdsSchema,
  window: windowSchema.optional(),
  weekdays: weekdaysSchema.optional(),
  onHoliday: z.boolean().optional(),
  dates: z.array(z.union([z.enum(MOVABLE_FEASTS), monthDaySchema])).optional(),
  dayStartTime: timeOfDaySchema.optional(),
  requiresStartBeforeMidnight: z.boolean().optional(),
  extendsUntil4Am: z.boolean().optional(),
  includesBreaks: z.boolean().optional(),
  minimumMinutes: minutesSchema.optional(),
  /** Undefined means `highest`. */
  stacking: z.enum(STACKING_MODES).optional(),
  taxExempt: z.boolean().optional(),
});
export type ShiftRule = z.infer<typeof shiftRuleFieldsSchema>;

export function hasDayCondition(rule: ShiftRule): boolean {
  return !!rule.onHoliday || !!rule.weekdays?.length || !!rule.dates?.length;
}

/** EStG § 3b covers only night, Sunday and holiday work. */
export function isExemptKind(kind: string): boolean {
  return kind === 'night' || kind === 'sunday' || kind === 'holiday';
}

function checkWindow(rule: ShiftRule, context: z.RefinementCtx): void {
  const { window, minimumMinutes = 0 } = rule;
  const windowMinutes = window ? getClockDistanceMinutes(window.from, window.to) : MINUTES_PER_DAY;
  const matchableMinutes = Math.min(
    windowMinutes + (rule.extendsUntil4Am ? FOUR_AM : 0),
    MINUTES_PER_DAY,
  );
  if (!window && rule.kind === 'night') {
    addIssue(context, 'required', ['window', 'from']);
  } else if (windowMinutes === 0) {
    addIssue(context, 'equalTimes', ['window', 'to']);
  } else if (window && rule.extendsUntil4Am && !isInWindow(LAST_MINUTE_OF_DAY, window)) {
    addIssue(context, 'windowEndsBeforeMidnight', ['extendsUntil4Am']);
  } else if (minimumMinutes > matchableMinutes) {
    addIssue(context, 'minimumExceedsWindow', ['minimumMinutes']);
  }
}

function checkDayCondition(rule: ShiftRule, context: z.RefinementCtx): void {
  if (hasDayCondition(rule)) return;
  if (rule.kind === 'sunday') addIssue(context, 'noDaySelected', ['weekdays']);
  if (rule.kind === 'holiday') addIssue(context, 'noDaySelected', ['onHoliday']);
}

export const shiftRuleSchema = shiftRuleFieldsSchema
  .superRefine(checkPercentOrAmount)
  .superRefine(checkWindow)
  .superRefine(checkDayCondition);

export const overtimeRuleSchema = ruleBaseSchema.safeExtend({
  kind: z.literal('overtime'),
  percent: percentSchema,
  thresholdMinutes: minutesSchema.optional(),
});
export type OvertimeRule = z.infer<typeof overtimeRuleSchema>;

/** Tells whether the rule is limited to shift types whose times all lie outside its window. */
export function missesOwnShiftTypes(
  { window, shiftTypeIds }: ShiftRule,
  shiftTypes: readonly ShiftType[],
): boolean {
  if (!window || !shiftTypeIds) return false;
  return !shiftTypes.some(
    ({ id, start, end }) =>
      shiftTypeIds.includes(id) &&
      (isInWindow(start, window) || isInWindow(window.from, { from: start, to: end })),
  );
}
