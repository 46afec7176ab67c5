/** Rules that pay for each day worked. */
import { z } from 'zod';

import { MINUTES_PER_DAY } from '../dates';
import { centsSchema, minutesSchema } from '../fields';
import { ruleBaseSchema, shiftTypeIdsSchema } from './ruleBase';

export const DAILY_RULE_KINDS = ['mealAllowance', 'travel', 'attendanceBonus'] as const;
export const DAILY_RULE_UNITS = ['perDay', 'perMonth'] as const;

export const dailyRuleSchema = ruleBaseSchema.safeExtend({
  kind: z.enum(DAILY_RULE_KINDS),
  amountCents: centsSchema,
  /** Undefined means `perDay`. `perMonth` pays once in a month without a sick day. */
  unit: z.enum(DAILY_RULE_UNITS).optional(),
  shiftTypeIds: shiftTypeIdsSchema,
  minimumMinutes: minutesSchema.max(MINUTES_PER_DAY, 'minimumExceedsWindow').optional(),
  taxExempt: z.boolean().optional(),
});
export type DailyRule = z.infer<typeof dailyRuleSchema>;
