/** Holiday, Christmas and other one-time bonuses. */
import { divideAndRound, sumBy, toHundredths } from '../model/arithmetic';
import {
  addMonths,
  countDaysInMonth,
  getMonthNumber,
  getMonthRange,
  getYear,
  type IsoMonth,
  listMonthsInYear,
} from '../model/dates';
import { findEmployedRange, type Profile } from '../model/profile';
import type { BonusRule } from '../model/rules/monthlyRules';
import { isBonusRule } from '../model/rules/rule';
import { type EarningsSource, listDueLines } from './earnings';
import { createRuleLine, hasAmount, type Line, priceDays, sumAmounts } from './line';
import { listActiveMonthlyRules } from './monthlyPay';
import { listPaidCalendarDays } from './proration';
import { findMonthEndPayTerms, getContractualPayCents } from './rates';

function getLatestMonthWithNumber(month: IsoMonth, monthNumber: number): IsoMonth {
  return addMonths(month, -((getMonthNumber(month) - monthNumber + 12) % 12));
}

function isReferencePay({ kind, isOneTime }: Line): boolean {
  return !isOneTime && kind !== 'overtime' && kind !== 'timePayout';
}

/** Returns undefined when the month's pay is not known. */
function findReferenceCents(
  source: EarningsSource,
  month: IsoMonth,
  rule: BonusRule,
): number | undefined {
  if (!source.getMonthTime(month).isComplete) return undefined;
  const cents = Math.max(sumAmounts(listDueLines(source, month).filter(isReferencePay)), 0);
  if (!rule.isProrated) return cents;
  // The twelfths already reduce the bonus, so a partly paid month counts as a whole one (TVöD § 20(2)).
  const paidDayCount = listPaidCalendarDays(source, month).length;
  return paidDayCount > 0
    ? divideAndRound(cents * countDaysInMonth(month), paidDayCount)
    : undefined;
}

/** Lists the monthly amounts whose average a percent bonus is based on. */
function listBaseCents(source: EarningsSource, month: IsoMonth, rule: BonusRule): number[] {
  const payTerms = findMonthEndPayTerms(source.profile, month);
  const contractualCents = payTerms ? getContractualPayCents(payTerms) : 0;
  if (!rule.referenceMonths) return [contractualCents];
  return rule.referenceMonths
    .map((monthNumber) => getLatestMonthWithNumber(month, monthNumber))
    .map((referenceMonth) => findReferenceCents(source, referenceMonth, rule) ?? contractualCents);
}

function calculateBonusLine(source: EarningsSource, month: IsoMonth, rule: BonusRule): Line {
  const { percent, amountCents = 0 } = rule;
  if (rule.unit === 'perDay') {
    const vacationDays = source.getMonthTime(month).days.filter((day) => day.vacationDayCount > 0);
    const days = vacationDays.map(({ date, vacationDayCount }) => ({
      date,
      quantity: vacationDayCount,
    }));
    return createRuleLine(rule, priceDays(days, amountCents));
  }
  if (percent === undefined) return createRuleLine(rule, { amountCents });

  const bases = listBaseCents(source, month, rule);
  const totalCents = sumBy(bases, (cents) => cents);
  return createRuleLine(rule, {
    amountCents: divideAndRound(totalCents * toHundredths(percent), bases.length * 10_000),
    formula: {
      type: 'percent',
      shares: [{ baseCents: divideAndRound(totalCents, bases.length), percent }],
    },
  });
}

function prorateBonus(profile: Profile, year: number, line: Line): Line {
  const employedMonthCount = listMonthsInYear(year).filter((month) =>
    findEmployedRange(profile, getMonthRange(month)),
  ).length;
  if (employedMonthCount === 12) return line;
  return {
    ...line,
    employedMonthCount,
    amountCents: divideAndRound(line.amountCents * employedMonthCount, 12),
  };
}

export function calculateBonuses(source: EarningsSource, month: IsoMonth): Line[] {
  return listActiveMonthlyRules(source.profile, month)
    .filter(isBonusRule)
    .map((rule) => {
      const line = { ...calculateBonusLine(source, month, rule), isOneTime: true };
      return rule.isProrated ? prorateBonus(source.profile, getYear(month), line) : line;
    })
    .filter(hasAmount);
}
