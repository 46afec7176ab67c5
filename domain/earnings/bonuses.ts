/** Holiday, Christmas and other one-time bonuses. */
import { divideAndRound, sumBy, toHundredths } from '../model/arithmetic';
import { addMonths, getMonthNumber, type IsoMonth } from '../model/dates';
import type { BonusRule } from '../model/rules/monthlyRules';
import { isBonusRule } from '../model/rules/rule';
import { type EarningsSource, listDueLines } from './earnings';
import { createRuleLine, hasAmount, type Line, priceDays, sumAmounts } from './line';
import { listActiveMonthlyRules } from './monthlyPay';
import { findMonthEndPayTerms, getContractualPayCents } from './rates';

function getLatestMonthWithNumber(month: IsoMonth, monthNumber: number): IsoMonth {
  return addMonths(month, -((getMonthNumber(month) - monthNumber + 12) % 12));
}

function isReferencePay({ kind, isOneTime }: Line): boolean {
  return !isOneTime && kind !== 'overtime' && kind !== 'timePayout';
}

/** Lists the monthly amounts whose average a percent bonus is based on. */
function listBaseCents(source: EarningsSource, month: IsoMonth, rule: BonusRule): number[] {
  const payTerms = findMonthEndPayTerms(source.profile, month);
  const contractualCents = payTerms ? getContractualPayCents(payTerms) : 0;
  if (!rule.referenceMonths) return [contractualCents];
  return rule.referenceMonths
    .map((monthNumber) => getLatestMonthWithNumber(month, monthNumber))
    .map((referenceMonth) =>
      source.getMonthTime(referenceMonth).isComplete
        ? sumAmounts(listDueLines(source, referenceMonth).filter(isReferencePay))
        : contractualCents,
    );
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

export function calculateBonuses(source: EarningsSource, month: IsoMonth): Line[] {
  return listActiveMonthlyRules(source.profile, month)
    .filter(isBonusRule)
    .map((rule) => ({ ...calculateBonusLine(source, month, rule), isOneTime: true }))
    .filter(hasAmount);
}
