import { sumBy } from '../model/arithmetic';
import { addMonths, getMonth, type IsoMonth, LAST_DATE } from '../model/dates';
import { findFirstStatusDate, getMonthEndTerms, type Profile } from '../model/profile';
import type { TimeCorrection, TimePayout } from '../model/records';
import type { TimeTotals } from './dayTime';

/** closing = opening + overtime + corrections − paid out. */
export interface LedgerMonth {
  month: IsoMonth;
  openingMinutes: number;
  totals: TimeTotals;
  correctionMinutes: number;
  /** Manual payouts, plus what then exceeds the cap. */
  paidOutMinutes: number;
  closingMinutes: number;
}

export function sumMinutesInMonth(records: readonly TimePayout[], month: IsoMonth): number {
  return sumBy(records, ({ date, minutes }) => (date.startsWith(month) ? minutes : 0));
}

/** An opening balance replaces what earlier months carried over. */
export function sumCorrectionMinutes(
  corrections: readonly TimeCorrection[],
  month: IsoMonth,
  openingMinutes: number,
): number {
  const hasOpeningBalance = corrections.some(
    ({ date, isOpeningBalance }) => isOpeningBalance && date.startsWith(month),
  );
  return sumMinutesInMonth(corrections, month) - (hasOpeningBalance ? openingMinutes : 0);
}

function calculateLedgerMonth(
  profile: Profile,
  month: IsoMonth,
  openingMinutes: number,
  totals: TimeTotals,
): LedgerMonth {
  const correctionMinutes = sumCorrectionMinutes(profile.timeCorrections, month, openingMinutes);
  const accruedMinutes = openingMinutes + totals.overtimeMinutes + correctionMinutes;
  const closingMinutes = Math.min(
    accruedMinutes - sumMinutesInMonth(profile.timePayouts, month),
    getMonthEndTerms(profile, month).timeAccountCapMinutes ?? Infinity,
  );
  const paidOutMinutes = accruedMinutes - closingMinutes;
  return { month, openingMinutes, totals, correctionMinutes, paidOutMinutes, closingMinutes };
}

/** Returns the month of the first status, correction or payout; without any, the last supported one. */
export function getFirstLedgerMonth(profile: Profile): IsoMonth {
  let firstDate = findFirstStatusDate(profile) ?? LAST_DATE;
  for (const { date } of [...profile.timeCorrections, ...profile.timePayouts]) {
    if (date < firstDate) firstDate = date;
  }
  return getMonth(firstDate);
}

/** Returns a lookup that extends the ledger up to the requested month and keeps its rows. */
export function createLedger(
  profile: Profile,
  getTotals: (month: IsoMonth) => TimeTotals,
): (month: IsoMonth) => LedgerMonth {
  const rows = new Map<IsoMonth, LedgerMonth>();
  let nextMonth: IsoMonth | undefined;
  let balanceMinutes = 0;

  return (month) => {
    nextMonth ??= getFirstLedgerMonth(profile);
    for (; nextMonth <= month; nextMonth = addMonths(nextMonth, 1)) {
      const row = calculateLedgerMonth(profile, nextMonth, balanceMinutes, getTotals(nextMonth));
      rows.set(nextMonth, row);
      balanceMinutes = row.closingMinutes;
    }
    return rows.get(month) ?? calculateLedgerMonth(profile, month, 0, getTotals(month));
  };
}
