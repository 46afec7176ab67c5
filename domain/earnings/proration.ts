/** Monthly pay is reduced by calendar day for days that are unpaid or outside the employment. */
import { MAX_GAP_DAY_COUNT } from '../accounts/accountingPeriod';
import type { Timesheet } from '../accounts/timesheet';
import { divideAndRound, sumBy } from '../model/arithmetic';
import { findById } from '../model/collections';
import { addMonths, countDaysInMonth, type IsoDate, type IsoMonth } from '../model/dates';
import { isDayOff } from '../model/day';
import type { PayableDay } from './basePay';
import type { Line, MonthPart } from './line';
import type { WorkSource } from './monthWork';

/**
 * Lists the `unpaid` days, and the days off or without a status between two of them. Two that are
 * further apart than an accounting period allows are separate absences.
 */
function listUnpaidDates(timesheet: Timesheet, month: IsoMonth): Set<IsoDate> {
  const unpaidDates = new Set<IsoDate>();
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

export function listPaidCalendarDays(source: WorkSource, month: IsoMonth): PayableDay[] {
  const { payableDays } = source.getMonthWork(month);
  if (!payableDays.some(({ day }) => day.status === 'unpaid')) return payableDays;
  const unpaidDates = listUnpaidDates(source, month);
  return payableDays.filter(({ day }) => !unpaidDates.has(day.date));
}

export function priceMonthParts(
  month: IsoMonth,
  parts: MonthPart[],
): Pick<Line, 'amountCents' | 'formula'> {
  const monthDayCount = countDaysInMonth(month);
  return {
    amountCents: divideAndRound(
      sumBy(parts, ({ monthlyCents, dayCount }) => monthlyCents * dayCount),
      monthDayCount,
    ),
    formula: { type: 'salary', parts, monthDayCount },
  };
}

/** Reduces the line of a monthly allowance that has `isProrated`, and returns any other unchanged. */
export function prorateAllowance(source: WorkSource, month: IsoMonth, line: Line): Line {
  const rule = findById(source.profile.rules, line.ruleId);
  if (rule?.kind !== 'monthlyAllowance' || !rule.isProrated) return line;
  const dayCount = listPaidCalendarDays(source, month).length;
  return { ...line, ...priceMonthParts(month, [{ monthlyCents: line.amountCents, dayCount }]) };
}
