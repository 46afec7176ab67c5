import { sumBy } from '../model/arithmetic';
import type { IsoMonth } from '../model/dates';
import type { Profile } from '../model/profile';
import { createPayroll, type Payroll } from '../statement/payroll';
import type { Statement } from '../statement/statement';

export type PayTotals = Pick<Statement, 'totalGrossCents' | 'netCents' | 'payoutCents'>;

export function sumPayTotals(totals: readonly PayTotals[]): PayTotals {
  return {
    totalGrossCents: sumBy(totals, (item) => item.totalGrossCents),
    netCents: sumBy(totals, (item) => item.netCents),
    payoutCents: sumBy(totals, (item) => item.payoutCents),
  };
}

export function subtractPayTotals(after: PayTotals, before: PayTotals): PayTotals {
  return {
    totalGrossCents: after.totalGrossCents - before.totalGrossCents,
    netCents: after.netCents - before.netCents,
    payoutCents: after.payoutCents - before.payoutCents,
  };
}

/** Returns how `month` would change if the profile were `changedProfile`. */
export function calculateMonthDifference(
  payroll: Payroll,
  changedProfile: Profile,
  month: IsoMonth,
): PayTotals {
  const before = payroll.getStatement(month);
  return subtractPayTotals(createPayroll(changedProfile, payroll).getStatement(month), before);
}
