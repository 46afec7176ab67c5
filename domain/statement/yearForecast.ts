/** One-time pay is taxed and made contributory against the whole year, which is only partly known. */
import {
  findMonthEndPayTerms,
  getContractualPayCents,
  isPaidByWorkedHours,
} from '../earnings/rates';
import {
  type BranchAmounts,
  findPartialDayCount,
  getCeilings,
  limitToCeilings,
} from '../insurance/ceilings';
import { sumBy } from '../model/arithmetic';
import {
  createMonth,
  getMonthNumber,
  getYear,
  getYearRange,
  type IsoMonth,
  listEarlierMonthsInYear,
} from '../model/dates';
import { findEmployedRange } from '../model/profile';
import { getTaxpayer } from '../tax/taxpayer';
import { findTaxTable, selectTaxTable } from '../tax/taxTables';
import type { Gross, GrossSource } from './gross';

const LAST_MARCH_CLAUSE_MONTH_NUMBER = 3;

type RegularPay = Pick<Gross, 'taxableRegularCents' | 'contributoryRegularCents'>;
type RegularPayLookup = (month: IsoMonth) => RegularPay;

interface OneTimeBases {
  bases: BranchAmounts;
  /** The month whose rates apply: the previous December under the March clause. */
  rateMonth: IsoMonth;
}

/** The payment month's regular pay, raised to the contractual pay if it is not a whole month's. */
function estimateRegularPay(source: GrossSource, month: IsoMonth): RegularPay {
  const gross = source.getGross(month);
  const payTerms = findMonthEndPayTerms(source.profile, month);
  if (!payTerms) return gross;
  const monthTime = source.getMonthTime(month);
  const lacksHours = isPaidByWorkedHours(payTerms) && !monthTime.isComplete;
  if (!lacksHours && findPartialDayCount(monthTime) === undefined) return gross;
  const contractualCents = getContractualPayCents(payTerms);
  return {
    taxableRegularCents: Math.max(gross.taxableRegularCents, contractualCents),
    contributoryRegularCents: Math.max(gross.contributoryRegularCents, contractualCents),
  };
}

/** Returns a lookup of each month's regular pay. An incomplete earlier month gets the estimate. */
function createRegularPayLookup(source: GrossSource, paymentMonth: IsoMonth): RegularPayLookup {
  const estimate = estimateRegularPay(source, paymentMonth);
  return (month) =>
    month === paymentMonth || source.getMonthTime(month).isComplete
      ? source.getGross(month)
      : estimate;
}

/** Forecasts the year's taxable pay without this month's one-time pay (EStG § 39b(3)). */
export function forecastAnnualPayCents(source: GrossSource, month: IsoMonth): number {
  const getRegularPay = createRegularPayLookup(source, month);
  const earlierMonths = listEarlierMonthsInYear(month);
  const earlierCents = sumBy(
    earlierMonths,
    (earlierMonth) =>
      getRegularPay(earlierMonth).taxableRegularCents + source.getGross(earlierMonth).oneTimeCents,
  );
  return (
    earlierCents +
    estimateRegularPay(source, month).taxableRegularCents * (12 - earlierMonths.length)
  );
}

/** Takes `payCents` from the unused ceilings and returns the part that fitted. */
function consumeCeilings(unused: BranchAmounts, payCents: number): BranchAmounts {
  const bases = limitToCeilings(payCents, unused);
  unused.healthCents -= bases.healthCents;
  unused.pensionCents -= bases.pensionCents;
  return bases;
}

/** SGB IV § 23a(4). */
function isMarchClauseDue(source: GrossSource, month: IsoMonth, unused: BranchAmounts): boolean {
  const { profile } = source;
  const previousYear = getYear(month) - 1;
  if (getMonthNumber(month) > LAST_MARCH_CLAUSE_MONTH_NUMBER) return false;
  if (
    !findTaxTable(createMonth(previousYear, 12)) ||
    !findEmployedRange(profile, getYearRange(previousYear))
  )
    return false;
  const unusedCents = getTaxpayer(profile, month).hasHealthInsurance
    ? unused.healthCents
    : unused.pensionCents;
  return source.getGross(month).oneTimeCents > unusedCents;
}

/** Applies the pay of each month from January to `lastMonth` to the year's ceilings (SGB IV § 23a(3)). */
function applyYearToCeilings(
  source: GrossSource,
  lastMonth: IsoMonth,
  getRegularPay: RegularPayLookup,
) {
  const previousDecember = createMonth(getYear(lastMonth) - 1, 12);
  const unused: BranchAmounts = { healthCents: 0, pensionCents: 0 };
  let previousYearUnused: BranchAmounts | undefined;

  function applyMonth(month: IsoMonth): OneTimeBases {
    const table = selectTaxTable(month, source.profile.taxYear);
    const monthUnused = getCeilings(table, findPartialDayCount(source.getMonthTime(month)));
    consumeCeilings(monthUnused, getRegularPay(month).contributoryRegularCents);
    unused.healthCents += monthUnused.healthCents;
    unused.pensionCents += monthUnused.pensionCents;

    const { oneTimeCents } = source.getGross(month);
    if (!isMarchClauseDue(source, month, unused))
      return { bases: consumeCeilings(unused, oneTimeCents), rateMonth: month };
    previousYearUnused ??= applyYearToCeilings(source, previousDecember, getRegularPay).unused;
    return {
      bases: consumeCeilings(previousYearUnused, oneTimeCents),
      rateMonth: previousDecember,
    };
  }

  listEarlierMonthsInYear(lastMonth).forEach(applyMonth);
  return { lastMonthBases: applyMonth(lastMonth), unused };
}

/** Returns the contributory part of the month's one-time pay. */
export function calculateOneTimeBases(source: GrossSource, month: IsoMonth): OneTimeBases {
  return applyYearToCeilings(source, month, createRegularPayLookup(source, month)).lastMonthBases;
}
