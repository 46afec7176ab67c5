import { getFirstLedgerMonth } from '../accounts/ledger';
import { findById, removeById, upsertById } from '../model/collections';
import {
  addDays,
  addMonths,
  getMonth,
  type IsoDate,
  type IsoMonth,
  listMonths,
} from '../model/dates';
import type { Profile } from '../model/profile';
import type { Rule } from '../model/rules/rule';
import { hasRuleEnded, isEverActive } from '../model/rules/ruleBase';
import { createPayroll, type Payroll } from '../statement/payroll';

/** Returns the part of `rule` before `startDate`, or nothing if it is never active until then. */
function endRuleBefore(rule: Rule, startDate: IsoDate): Rule[] {
  if (hasRuleEnded(rule, startDate)) return [rule];
  const endedRule = { ...rule, validTo: addDays(startDate, -1) };
  return isEverActive(endedRule) ? [endedRule] : [];
}

export function startRuleFrom(rule: Rule, startDate: IsoDate | undefined): Rule {
  return !startDate || (rule.validFrom && rule.validFrom > startDate)
    ? rule
    : { ...rule, validFrom: startDate };
}

/** With `startDate`, `rule` starts on that date, and a stored version stays in force before it. */
export function saveRule(
  profile: Profile,
  rule: Rule,
  startDate: IsoDate | undefined,
  createId: () => string,
): Profile {
  const previous = findById(profile.rules, rule.id);
  if (!previous || !startDate)
    return { ...profile, rules: upsertById(profile.rules, startRuleFrom(rule, startDate)) };
  const endedVersions = endRuleBefore(previous, startDate);
  const id = endedVersions.length > 0 ? createId() : rule.id;
  const versions = [...endedVersions, startRuleFrom({ ...rule, id }, startDate)];
  return {
    ...profile,
    rules: profile.rules.flatMap((other) => (other === previous ? versions : other)),
  };
}

/** With `startDate`, the rule stays in force before it. */
export function deleteRule(profile: Profile, ruleId: string, startDate?: IsoDate): Profile {
  if (!startDate) return { ...profile, rules: removeById(profile.rules, ruleId) };
  return {
    ...profile,
    rules: profile.rules.flatMap((rule) =>
      rule.id === ruleId ? endRuleBefore(rule, startDate) : rule,
    ),
  };
}

/** Returns the earliest month that the user has entered or can have looked at. */
export function getFirstUsedMonth(profile: Profile): IsoMonth {
  const months = [getMonth(profile.createdAt), ...Object.keys(profile.slips)];
  return months.reduce(
    (first, month) => (month < first ? month : first),
    getFirstLedgerMonth(profile),
  );
}

/** Tells whether the rule paid or deducted anything between the profile's beginning and `month`. */
function hasRulePaidBefore(payroll: Payroll, rule: Rule, month: IsoMonth): boolean {
  return listMonths(getFirstUsedMonth(payroll.profile), addMonths(month, -1))
    .reverse()
    .some((earlierMonth) => {
      const { payLines, afterNetLines } = payroll.getGross(earlierMonth);
      const lines = [
        ...payLines,
        ...afterNetLines,
        ...payroll.getEarnings(earlierMonth).allowanceLines,
      ];
      // An allowance that continues during an absence carries the rule's name but not its id.
      return lines.some((line) =>
        line.ruleId ? line.ruleId === rule.id : line.name === rule.name,
      );
    });
}

/**
 * Tells whether saving or deleting `rules` can change a statement before `month`. In the month of its
 * creation a profile is being set up, and a new rule is meant for everything that it holds.
 */
export function affectsPastMonths(
  payroll: Payroll,
  rules: readonly Rule[],
  month: IsoMonth,
): boolean {
  const { profile } = payroll;
  const storedRules = profile.rules.filter(({ id }) => findById(rules, id));
  if (storedRules.some((rule) => hasRulePaidBefore(payroll, rule, month))) return true;
  if (getMonth(profile.createdAt) >= month) return false;
  const edited = createPayroll(
    { ...profile, rules: rules.reduce(upsertById, profile.rules) },
    payroll,
  );
  return rules.some((rule) => hasRulePaidBefore(edited, rule, month));
}
