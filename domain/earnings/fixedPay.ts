/** A salary, or an hourly wage for fixed monthly hours, and the hours paid out on top of it. */
import { MAX_GAP_DAY_COUNT } from '../accounts/accountingPeriod';
import { getPaidOutMinutes, type Timesheet } from '../accounts/timesheet';
import { divideAndRound, sumBy } from '../model/arithmetic';
import { groupBy } from '../model/collections';
import { addMonths, countDaysInMonth, type IsoDate, type IsoMonth } from '../model/dates';
import { isDayOff } from '../model/day';
import type { PaidDay } from './basePay';
import { createLine, type Line, priceMinutes } from './line';
import {
  findMonthEndPayTerms,
  getContractualPayCents,
  getHourlyRateCents,
  isPaidByWorkedHours,
  toHourlyAmount,
} from './rates';

/**
 * Lists the `unpaid` days, and the days off or without a status between two of them. Two that are
 * further apart than an accounting period allows are separate absences.
 */
function listUnpaidDates(timesheet: Timesheet, month: IsoMonth): Set<IsoDate> {
  const unpaidDates = new Set<IsoDate>();
  if (!timesheet.getMonthTime(month).days.some(({ status }) => status === 'unpaid'))
    return unpaidDates;

  const monthTimes = [addMonths(month, -1), month, addMonths(month, 1)].map(timesheet.getMonthTime);
  let gapDates: IsoDate[] | undefined;
  for (const { date, status } of monthTimes.flatMap(({ days }) => days)) {
    if (status === 'unpaid') {
      if (gapDates && gapDates.length < MAX_GAP_DAY_COUNT) {
        for (const gapDate of gapDates) unpaidDates.add(gapDate);
      }
      unpaidDates.add(date);
      gapDates = [];
    } else if (status === undefined || isDayOff(status)) {
      gapDates?.push(date);
    } else {
      gapDates = undefined;
    }
  }
  return unpaidDates;
}

function calculateSalaryLine(
  timesheet: Timesheet,
  month: IsoMonth,
  salariedDays: readonly PaidDay[],
): Line {
  const unpaidDates = listUnpaidDates(timesheet, month);
  const daysByTerms = groupBy(
    salariedDays.filter(({ day }) => !unpaidDates.has(day.date)),
    ({ payTerms }) => payTerms,
  );
  const parts = [...daysByTerms].map(([payTerms, days]) => ({
    monthlyCents: getContractualPayCents(payTerms),
    dayCount: days.length,
  }));
  const monthDayCount = countDaysInMonth(month);
  const amountCents = divideAndRound(
    sumBy(parts, (part) => part.monthlyCents * part.dayCount),
    monthDayCount,
  );
  return createLine('salary', { amountCents, formula: { type: 'salary', parts, monthDayCount } });
}

/** Someone paid by worked hours gets nothing here: those hours were paid when they were worked. */
function calculateTimePayoutLines(timesheet: Timesheet, month: IsoMonth): Line[] {
  const payTerms = findMonthEndPayTerms(timesheet.profile, month);
  if (!payTerms || isPaidByWorkedHours(payTerms)) return [];
  const hourlyAmount = toHourlyAmount(getHourlyRateCents(payTerms));
  return [
    createLine('timePayout', priceMinutes(getPaidOutMinutes(timesheet, month), hourlyAmount)),
  ];
}

export function calculateFixedPay(
  timesheet: Timesheet,
  month: IsoMonth,
  paidDays: readonly PaidDay[],
): Line[] {
  const salariedDays = paidDays.filter(({ payTerms }) => !isPaidByWorkedHours(payTerms));
  const salaryLines =
    salariedDays.length > 0 ? [calculateSalaryLine(timesheet, month, salariedDays)] : [];
  return [...salaryLines, ...calculateTimePayoutLines(timesheet, month)];
}
