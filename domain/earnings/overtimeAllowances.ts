import { sumDayTimes } from '../accounts/dayTime';
import { getPaidOutMinutes, type Timesheet } from '../accounts/timesheet';
import { clamp, sumBy } from '../model/arithmetic';
import {
  addDays,
  getLastDate,
  type IsoDate,
  type IsoMonth,
  SUNDAY,
  WEEKDAYS,
} from '../model/dates';
import { getMonthEndTerms } from '../model/profile';
import { isRuleActive } from '../model/rules/ruleBase';
import type { OvertimeRule } from '../model/rules/shiftRules';
import { createRuleLine, type Line, priceMinutes } from './line';
import { findMonthEndPayTerms, getPercentHourlyAmount } from './rates';

interface OvertimePeriod {
  /** The last day of a daily or weekly period. */
  date?: IsoDate;
  minutes: number;
}

function listOvertimePeriods(timesheet: Timesheet, month: IsoMonth): OvertimePeriod[] {
  const { days, totals } = timesheet.getMonthTime(month);
  switch (getMonthEndTerms(timesheet.profile, month).overtimePeriod) {
    case 'month':
      return [{ minutes: totals.overtimeMinutes }];
    case 'payout':
      return [{ minutes: getPaidOutMinutes(timesheet, month) }];
    case 'day':
      return days
        .filter((day) => day.dailyTargetMinutes > 0)
        .map((day) => ({ date: day.date, minutes: day.workedMinutes - day.dailyTargetMinutes }));
    case 'week':
      // The employment's last day ends its last week.
      return days
        .filter(
          (day) =>
            day.isEmployed &&
            (day.weekday === SUNDAY || day.date === timesheet.profile.employmentEndDate),
        )
        .map(({ date, weekday: lastWeekday }) => {
          const weekDays = WEEKDAYS.map((weekday) =>
            timesheet.getDayTime(addDays(date, weekday - lastWeekday)),
          );
          return { date, minutes: sumDayTimes(weekDays).overtimeMinutes };
        });
  }
}

/** A rule's tier ends at the lowest threshold of a rule that pays more, or as much but is listed earlier. */
function getTierEndMinutes(rules: readonly OvertimeRule[], rule: OvertimeRule): number {
  const ruleIndex = rules.indexOf(rule);
  const higherPriorityRules = rules.filter(
    ({ percent }, index) =>
      percent > rule.percent || (percent === rule.percent && index < ruleIndex),
  );
  return Math.min(...higherPriorityRules.map(({ thresholdMinutes = 0 }) => thresholdMinutes));
}

export function calculateOvertimeAllowances(timesheet: Timesheet, month: IsoMonth): Line[] {
  const rules = timesheet.profile.rules
    .filter((rule) => rule.kind === 'overtime')
    .filter((rule) => isRuleActive(rule, getLastDate(month)));
  const payTerms = findMonthEndPayTerms(timesheet.profile, month);
  if (rules.length === 0 || !payTerms) return [];

  const periods = listOvertimePeriods(timesheet, month);
  return rules.map((rule) => {
    const { thresholdMinutes = 0 } = rule;
    const tierMinutes = Math.max(getTierEndMinutes(rules, rule) - thresholdMinutes, 0);
    const getMinutesInTier = ({ minutes }: OvertimePeriod) =>
      clamp(minutes - thresholdMinutes, 0, tierMinutes);
    const days = periods.flatMap((period) =>
      period.date && getMinutesInTier(period) > 0
        ? [{ date: period.date, quantity: getMinutesInTier(period) }]
        : [],
    );
    const hourlyAmount = getPercentHourlyAmount(payTerms, rule.percent);
    return createRuleLine(rule, priceMinutes(sumBy(periods, getMinutesInTier), hourlyAmount, days));
  });
}
