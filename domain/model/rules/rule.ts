import { z } from 'zod';

import { DAILY_RULE_KINDS, type DailyRule, dailyRuleSchema } from './dailyRules';
import {
  BONUS_KINDS,
  type BonusRule,
  MONTHLY_RULE_KINDS,
  type MonthlyRule,
  monthlyRuleSchema,
} from './monthlyRules';
import {
  overtimeRuleSchema,
  SHIFT_RULE_KINDS,
  type ShiftRule,
  shiftRuleSchema,
} from './shiftRules';

export const ruleSchema = z.discriminatedUnion('kind', [
  shiftRuleSchema,
  overtimeRuleSchema,
  dailyRuleSchema,
  monthlyRuleSchema,
]);
export type Rule = z.infer<typeof ruleSchema>;
export type RuleKind = Rule['kind'];

export const RULE_SCOPES = ['shift', 'day', 'month'] as const;
export type RuleScope = (typeof RULE_SCOPES)[number];

export const RULE_KINDS_BY_SCOPE: Record<RuleScope, readonly RuleKind[]> = {
  shift: [...SHIFT_RULE_KINDS, 'overtime'],
  day: DAILY_RULE_KINDS,
  month: MONTHLY_RULE_KINDS,
};

export function hasKind(rule: Rule, kinds: readonly RuleKind[]): boolean {
  return kinds.includes(rule.kind);
}

export function isShiftRule(rule: Rule): rule is ShiftRule {
  return hasKind(rule, SHIFT_RULE_KINDS);
}

export function isDailyRule(rule: Rule): rule is DailyRule {
  return hasKind(rule, DAILY_RULE_KINDS);
}

export function isMonthlyRule(rule: Rule): rule is MonthlyRule {
  return hasKind(rule, MONTHLY_RULE_KINDS);
}

export function isBonusRule(rule: Rule): rule is BonusRule {
  return hasKind(rule, BONUS_KINDS);
}

export function supportsShiftTypes(rule: Rule): rule is ShiftRule | DailyRule {
  return isShiftRule(rule) || isDailyRule(rule);
}
