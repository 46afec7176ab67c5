/** The time account by kind of movement, with what its open hours are worth. */
import { getLedgerMonthUntil } from '../accounts/balance';
import { sumAmountsOfKind } from '../earnings/line';
import { findMonthEndPayTerms, isPaidByWorkedHours } from '../earnings/rates';
import { changeContractTerms } from '../edits/termEdits';
import { sumBy } from '../model/arithmetic';
import {
  addMonths,
  createMonth,
  getFirstDate,
  getMonth,
  type IsoDate,
  type IsoMonth,
  listMonths,
  listMonthsInYear,
} from '../model/dates';
import { getMonthEndTerms, type Profile } from '../model/profile';
import { createPayroll, type Payroll } from '../statement/payroll';
import { type PayTotals, subtractPayTotals, sumPayTotals } from './payDifference';
import { addTimePayout } from './whatIfChange';

/** open = opening + earned − taken + corrected − paid out. */
interface OvertimeMovements {
  openingMinutes: number;
  earnedMinutes: number;
  takenMinutes: number;
  correctionMinutes: number;
  paidOutMinutes: number;
  paidOutCents: number;
  openMinutes: number;
}

interface OpenHours {
  minutes: number;
  /** Undefined without a cap. */
  minutesToCap: number | undefined;
  /** `alreadyPaid` for pay by worked hours; undefined without a pay rate or without open hours. */
  value: PayTotals | 'alreadyPaid' | undefined;
}

/** Sums the movements of `year` up to `today`. Time off is a month's negative overtime. */
export function sumOvertimeMovements(
  payroll: Payroll,
  year: number,
  today: IsoDate,
): OvertimeMovements {
  const currentMonth = getMonth(today);
  const rows = listMonthsInYear(year)
    .filter((month) => month <= currentMonth)
    .map((month) =>
      month === currentMonth ? getLedgerMonthUntil(payroll, today) : payroll.getLedgerMonth(month),
    );
  const { openingMinutes } = payroll.getLedgerMonth(createMonth(year, 1));
  const payoutRows = rows.filter((row) => row.paidOutMinutes > 0);
  return {
    openingMinutes,
    earnedMinutes: sumBy(rows, ({ totals }) => Math.max(totals.overtimeMinutes, 0)),
    takenMinutes: sumBy(rows, ({ totals }) => Math.max(-totals.overtimeMinutes, 0)),
    correctionMinutes: sumBy(rows, (row) => row.correctionMinutes),
    paidOutMinutes: sumBy(rows, (row) => row.paidOutMinutes),
    paidOutCents: sumBy(payoutRows, ({ month }) =>
      sumAmountsOfKind(payroll.getEarnings(month).baseLines, 'timePayout'),
    ),
    openMinutes: rows.at(-1)?.closingMinutes ?? openingMinutes,
  };
}

/**
 * Includes a delayed overtime allowance on the payout. Both sides are calculated without the cap,
 * whose automatic payout would otherwise hide a part of the value.
 */
function calculatePayoutValue(payroll: Payroll, month: IsoMonth, minutes: number): PayTotals {
  const months = listMonths(
    month,
    addMonths(month, getMonthEndTerms(payroll.profile, month).allowanceDelayMonths),
  );
  const sumPay = (profile: Profile) =>
    sumPayTotals(months.map(createPayroll(profile, payroll).getStatement));
  const uncapped = changeContractTerms(payroll.profile, getFirstDate(month), {
    timeAccountCapMinutes: undefined,
  });
  return subtractPayTotals(sumPay(addTimePayout(uncapped, month, minutes)), sumPay(uncapped));
}

export function calculateOpenHours(payroll: Payroll, today: IsoDate): OpenHours {
  const month = getMonth(today);
  const minutes = getLedgerMonthUntil(payroll, today).closingMinutes;
  const capMinutes = getMonthEndTerms(payroll.profile, month).timeAccountCapMinutes;
  const minutesToCap = capMinutes === undefined ? undefined : Math.max(capMinutes - minutes, 0);
  const payTerms = findMonthEndPayTerms(payroll.profile, month);
  if (!payTerms || minutes <= 0) return { minutes, minutesToCap, value: undefined };
  return {
    minutes,
    minutesToCap,
    value: isPaidByWorkedHours(payTerms)
      ? 'alreadyPaid'
      : calculatePayoutValue(payroll, month, minutes),
  };
}
