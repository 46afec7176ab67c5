/** Daily rules and the expenses of single days. */
import type { DayTime } from '../accounts/dayTime';
import { calculateShiftMinutes } from '../calendar/shiftIntervals';
import { sumBy, toHundredths } from '../model/arithmetic';
import { getLastDate, type IsoMonth } from '../model/dates';
import type { Profile } from '../model/profile';
import type { DailyRule } from '../model/rules/dailyRules';
import { isDailyRule } from '../model/rules/rule';
import { appliesToShiftType, isRuleActive } from '../model/rules/ruleBase';
import type { TaxTable } from '../tax/taxTables';
import { createLine, createRuleLine, type Line, type LineGroups, priceDays } from './line';

const FIRST_COMMUTING_TIER_KILOMETERS = 20;

function isQualifyingDay(rule: DailyRule, day: DayTime): boolean {
  if (day.workedMinutes === 0) return false;
  const minutes = rule.shiftTypeIds
    ? sumBy(day.shifts, (shift) =>
        appliesToShiftType(rule, shift.shiftTypeId) ? calculateShiftMinutes(day.date, shift) : 0,
      )
    : day.workedMinutes;
  return minutes > 0 && minutes >= (rule.minimumMinutes ?? 0);
}

function calculateRuleLine(rule: DailyRule, month: IsoMonth, days: readonly DayTime[]): Line {
  const qualifyingDays = days.filter((day) => isQualifyingDay(rule, day));
  if (rule.unit === 'perMonth') {
    const isEarned =
      isRuleActive(rule, getLastDate(month)) &&
      qualifyingDays.length > 0 &&
      days.every(({ status }) => status !== 'sick');
    return createRuleLine(rule, { amountCents: isEarned ? rule.amountCents : 0 });
  }
  const lineDays = qualifyingDays
    .filter(({ date }) => isRuleActive(rule, date))
    .map(({ date }) => ({ date, quantity: 1 }));
  return createRuleLine(rule, priceDays(lineDays, rule.amountCents));
}

export function calculateDailyPay(
  profile: Profile,
  month: IsoMonth,
  days: readonly DayTime[],
): LineGroups {
  const payLines: Line[] = [];
  const afterNetLines: Line[] = [];
  for (const rule of profile.rules.filter(isDailyRule)) {
    (rule.taxExempt ? afterNetLines : payLines).push(calculateRuleLine(rule, month, days));
  }
  for (const { date } of days) {
    for (const { category, amountCents, isTaxable } of profile.days[date]?.expenses ?? []) {
      const line = createLine('expense', {
        name: category,
        amountCents,
        days: [{ date, quantity: 1 }],
      });
      (isTaxable ? payLines : afterNetLines).push(line);
    }
  }
  return { payLines, afterNetLines };
}

/** Returns a day's commuting allowance for a one-way distance. Only whole kilometers count (EStG § 9(1) no. 4). */
export function calculateCommutingCents(
  { exemptions }: TaxTable,
  distanceKilometers: number,
): number {
  const kilometers = Math.floor(distanceKilometers);
  const firstTierKilometers = Math.min(kilometers, FIRST_COMMUTING_TIER_KILOMETERS);
  return (
    firstTierKilometers * toHundredths(exemptions.commutingPerKmFirst20) +
    (kilometers - firstTierKilometers) * toHundredths(exemptions.commutingPerKmFrom21)
  );
}
