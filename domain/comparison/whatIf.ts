import { findMonthEndPayTerms, isPaidByWorkedHours } from '../earnings/rates';
import { divideAndRound } from '../model/arithmetic';
import { addMonths, getMonth, type IsoMonth, listMonths } from '../model/dates';
import { validateProfileChange } from '../model/profileValidation';
import { createPayroll, type Payroll } from '../statement/payroll';
import { type PayTotals, subtractPayTotals, sumPayTotals } from './payDifference';
import { addTimePayout, applyWhatIfChange, type WhatIfChange } from './whatIfChange';

/**
 * A change reaches later months through delayed allowances, absence averages, the cap and bonuses,
 * so a whole year is compared.
 */
const COMPARED_MONTH_COUNT = 12;

export interface WhatIfOutcome {
  /** The months whose pay changes. */
  months: { month: IsoMonth; difference: PayTotals }[];
  /** Sums over `months`, or the month of the change when no pay changes. */
  before: PayTotals;
  after: PayTotals;
  difference: PayTotals;
  /** The change of the worked time and of the time balance in the month of the change. */
  extraMinutes: number;
  bankedMinutes: number;
  /** Undefined without extra time. */
  netPerExtraHourCents: number | undefined;
}

export interface WhatIfResult {
  outcome: WhatIfOutcome;
  /** Where the extra time is banked: the outcome if it were paid out instead. */
  paidOutOutcome?: WhatIfOutcome;
  /** The payroll with the change made. */
  changed: Payroll;
}

function listComparedMonths(firstMonth: IsoMonth): IsoMonth[] {
  return listMonths(firstMonth, addMonths(firstMonth, COMPARED_MONTH_COUNT - 1));
}

/** Calculates the unchanged statements in advance. Every what-if from `month` then shares them. */
export function prepareWhatIf(payroll: Payroll, month: IsoMonth): void {
  listComparedMonths(month).forEach(payroll.getStatement);
}

function compareYear(payroll: Payroll, changed: Payroll, firstMonth: IsoMonth): WhatIfOutcome {
  const months = listComparedMonths(firstMonth)
    .map((month) => ({
      month,
      difference: subtractPayTotals(changed.getStatement(month), payroll.getStatement(month)),
    }))
    .filter(({ difference }) => Object.values(difference).some((cents) => cents !== 0));
  const summedMonths = months.length > 0 ? months.map(({ month }) => month) : [firstMonth];
  const before = sumPayTotals(summedMonths.map(payroll.getStatement));
  const after = sumPayTotals(summedMonths.map(changed.getStatement));
  const difference = subtractPayTotals(after, before);

  const ledgerBefore = payroll.getLedgerMonth(firstMonth);
  const ledgerAfter = changed.getLedgerMonth(firstMonth);
  const extraMinutes = ledgerAfter.totals.workedMinutes - ledgerBefore.totals.workedMinutes;
  return {
    months,
    before,
    after,
    difference,
    extraMinutes,
    bankedMinutes: ledgerAfter.closingMinutes - ledgerBefore.closingMinutes,
    netPerExtraHourCents:
      extraMinutes > 0 ? divideAndRound(difference.netCents * 60, extraMinutes) : undefined,
  };
}

/** Stores nothing. It throws the `ValidationError` that really making the change would raise. */
export function calculateWhatIf(payroll: Payroll, change: WhatIfChange): WhatIfResult {
  const month = getMonth(change.date);
  const changedProfile = applyWhatIfChange(payroll, change);
  validateProfileChange(payroll.profile, changedProfile);
  const changed = createPayroll(changedProfile, payroll);
  const outcome = compareYear(payroll, changed, month);

  const payTerms = findMonthEndPayTerms(changedProfile, month);
  const bankedMinutes = Math.min(outcome.bankedMinutes, outcome.extraMinutes);
  if (!payTerms || isPaidByWorkedHours(payTerms) || bankedMinutes <= 0) return { outcome, changed };
  const paidOut = createPayroll(addTimePayout(changedProfile, month, bankedMinutes), changed);
  return { outcome, changed, paidOutOutcome: compareYear(payroll, paidOut, month) };
}
