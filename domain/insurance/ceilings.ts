import type { MonthTime } from '../accounts/monthTime';
import { divideAndRound, toHundredths } from '../model/arithmetic';
import type { TaxTable } from '../tax/taxTables';

/** Tax and social insurance count every whole month as 30 days. */
export const DAYS_PER_PAYROLL_MONTH = 30;

/** Health and care share one ceiling; pension and unemployment share the other. */
export interface BranchAmounts {
  healthCents: number;
  pensionCents: number;
}

/** Returns the employed days of a month that the employment does not cover in full, possibly 0. */
export function findPartialDayCount({ days }: MonthTime): number | undefined {
  const employedDayCount = days.filter(({ isEmployed }) => isEmployed).length;
  return employedDayCount < days.length ? employedDayCount : undefined;
}

export function prorateCents(monthlyCents: number, dayCount: number): number {
  return divideAndRound(monthlyCents * dayCount, DAYS_PER_PAYROLL_MONTH);
}

export function getCeilings(
  { insurance }: TaxTable,
  dayCount = DAYS_PER_PAYROLL_MONTH,
): BranchAmounts {
  return {
    healthCents: prorateCents(toHundredths(insurance.healthMonthlyCeiling), dayCount),
    pensionCents: prorateCents(toHundredths(insurance.pensionMonthlyCeiling), dayCount),
  };
}

export function limitToCeilings(payCents: number, ceilings: BranchAmounts): BranchAmounts {
  return {
    healthCents: Math.min(payCents, ceilings.healthCents),
    pensionCents: Math.min(payCents, ceilings.pensionCents),
  };
}
