import { removeById } from '../model/collections';
import { getMonth, type IsoDate, type IsoMonth } from '../model/dates';
import { isRostered } from '../model/day';
import type { TimePayout } from '../model/records';
import { sumDayTimes } from './dayTime';
import { type LedgerMonth, sumCorrectionMinutes, sumMinutesInMonth } from './ledger';
import { createTimesheet, type Timesheet } from './timesheet';

/** Returns the ledger row of `date`'s month up to the end of that day. The cap applies only when a month closes. */
export function getLedgerMonthUntil(timesheet: Timesheet, date: IsoDate): LedgerMonth {
  const { timeCorrections, timePayouts } = timesheet.profile;
  const month = getMonth(date);
  const isPast = (record: { date: IsoDate }) => record.date <= date;
  const { openingMinutes } = timesheet.getLedgerMonth(month);
  const totals = sumDayTimes(timesheet.getMonthTime(month).days.filter(isPast));
  const correctionMinutes = sumCorrectionMinutes(
    timeCorrections.filter(isPast),
    month,
    openingMinutes,
  );
  const paidOutMinutes = sumMinutesInMonth(timePayouts.filter(isPast), month);
  const closingMinutes =
    openingMinutes + totals.overtimeMinutes + correctionMinutes - paidOutMinutes;
  return { month, openingMinutes, totals, correctionMinutes, paidOutMinutes, closingMinutes };
}

/** Returns the month of the last rostered day, correction or payout, and at least today's. */
export function getLastPlannedMonth({ profile }: Timesheet, today: IsoDate): IsoMonth {
  const rosteredDates = Object.keys(profile.days).filter(
    (date) => date > today && isRostered(profile.days[date]),
  );
  const recordDates = [...profile.timeCorrections, ...profile.timePayouts].map(({ date }) => date);
  return getMonth(
    [...rosteredDates, ...recordDates].reduce(
      (latest, date) => (date > latest ? date : latest),
      today,
    ),
  );
}

/** Returns the most that `payout` may take: its month's positive balance without it and without the cap. */
export function getPayableMinutes(
  timesheet: Timesheet,
  payout: Pick<TimePayout, 'id' | 'date'>,
): number {
  const month = getMonth(payout.date);
  const timePayouts = removeById(timesheet.profile.timePayouts, payout.id);
  const { closingMinutes, paidOutMinutes } = createTimesheet(
    { ...timesheet.profile, timePayouts },
    timesheet,
  ).getLedgerMonth(month);
  return Math.max(closingMinutes + paidOutMinutes - sumMinutesInMonth(timePayouts, month), 0);
}
