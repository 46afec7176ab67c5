/** Monthly rules that do not depend on other pay, and a month's adjustments. */
import { calculatePercentCents } from '../model/arithmetic';
import { getMonthRange, type IsoMonth } from '../model/dates';
import { findInForce } from '../model/history';
import { findEmployedRange, getMonthEndTerms, type Profile } from '../model/profile';
import type { Adjustment } from '../model/records';
import {
  type CompanyPensionRule,
  DEFAULT_EMPLOYER_PERCENT,
  type MonthlyRule,
} from '../model/rules/monthlyRules';
import { isMonthlyRule } from '../model/rules/rule';
import { isRuleActive } from '../model/rules/ruleBase';
import { createLine, createRuleLine, type LineGroups } from './line';

/** Lists the rules in force on the month's last employed day. Without a pay rate there are none. */
export function listActiveMonthlyRules(profile: Profile, month: IsoMonth): MonthlyRule[] {
  const range = findEmployedRange(profile, getMonthRange(month));
  if (!range || !findInForce(profile.payRates, range.endDate)) return [];
  return profile.rules.filter(isMonthlyRule).filter((rule) => isRuleActive(rule, range.endDate));
}

export function getEmployerPensionCents(rule: CompanyPensionRule): number {
  return calculatePercentCents(rule.amountCents, rule.employerPercent ?? DEFAULT_EMPLOYER_PERCENT);
}

function getPartTimeCents(fullTimeCents: number, weeklyHours: number, fullTimeHours = 0): number {
  const isPartTime = weeklyHours > 0 && weeklyHours < fullTimeHours;
  return isPartTime ? Math.round((fullTimeCents * weeklyHours) / fullTimeHours) : fullTimeCents;
}

function calculateRuleLines(
  rule: MonthlyRule,
  revenueCents: number,
  weeklyHours: number,
): Partial<LineGroups> {
  const createLines = (amountCents: number) => [createRuleLine(rule, { amountCents })];
  switch (rule.kind) {
    case 'monthlyAllowance': {
      const lines = createLines(
        getPartTimeCents(rule.amountCents, weeklyHours, rule.fullTimeHours),
      );
      return rule.taxExempt ? { afterNetLines: lines } : { payLines: lines };
    }
    case 'commission':
      return {
        payLines: [
          createRuleLine(rule, {
            amountCents: calculatePercentCents(revenueCents, rule.percent),
            formula: {
              type: 'percent',
              shares: [{ baseCents: revenueCents, percent: rule.percent }],
            },
            isOneTime: !!rule.isOneTime,
          }),
        ],
      };
    case 'assetBuilding':
      return {
        payLines: createLines(rule.employerCents ?? 0),
        afterNetLines: createLines(-rule.amountCents),
      };
    case 'parking':
    case 'companyPension':
      return { afterNetLines: createLines(-rule.amountCents) };
    // These depend on other pay: see `bonuses.ts` and `statement/pensionEffects.ts`.
    case 'holidayBonus':
    case 'christmasBonus':
    case 'oneTimeBonus':
    case 'publicSectorPension':
      return {};
  }
}

function calculateAdjustmentLines({
  name,
  amountCents,
  treatment,
}: Adjustment): Partial<LineGroups> {
  const freeCents = treatment === 'taxFree' ? amountCents : 0;
  const lines = [
    createLine('adjustment', {
      name,
      amountCents,
      taxFreeCents: freeCents,
      contributionFreeCents: freeCents,
    }),
  ];
  return treatment === 'afterNet' ? { afterNetLines: lines } : { payLines: lines };
}

export function calculateMonthlyPay(
  profile: Profile,
  month: IsoMonth,
  rules: readonly MonthlyRule[],
): LineGroups {
  const { revenueCents = 0, adjustments = [] } = profile.months[month] ?? {};
  const { weeklyTargetHours } = getMonthEndTerms(profile, month);
  const groups = [
    ...rules.map((rule) => calculateRuleLines(rule, revenueCents, weeklyTargetHours)),
    ...adjustments.map(calculateAdjustmentLines),
  ];
  return {
    payLines: groups.flatMap(({ payLines = [] }) => payLines),
    afterNetLines: groups.flatMap(({ afterNetLines = [] }) => afterNetLines),
  };
}
