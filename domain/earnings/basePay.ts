import type { DayTime } from '../accounts/dayTime';
import type { Timesheet } from '../accounts/timesheet';
import { groupBy } from '../model/collections';
import type { IsoMonth } from '../model/dates';
import { findInForce } from '../model/history';
import { createLine, type Line, type LineKind, priceMinutes, sumQuantities } from './line';
import { getHourlyRateCents, isPaidByWorkedHours, type PayTerms, toHourlyAmount } from './rates';

export interface PayableDay {
  day: DayTime;
  /** Days under the same pay rate and terms share one object. */
  payTerms: PayTerms;
}

/** Lists the month's days that lie within the employment and have a pay rate. */
export function listPayableDays(timesheet: Timesheet, month: IsoMonth): PayableDay[] {
  const payableDays: PayableDay[] = [];
  let payTerms: PayTerms | undefined;
  for (const day of timesheet.getMonthTime(month).days) {
    const payRate = findInForce(timesheet.profile.payRates, day.date);
    if (!payRate || !day.isEmployed) continue;
    if (payTerms?.payRate !== payRate || payTerms.terms !== day.terms)
      payTerms = { payRate, terms: day.terms };
    payableDays.push({ day, payTerms });
  }
  return payableDays;
}

export function isPaidSickOrLeave({ status }: DayTime): boolean {
  return status === 'sick' || status === 'paidLeave';
}

/** A holiday is paid when it is the reason for not working. A rostered day off is not (EFZG § 2). */
function getHolidayMinutes(day: DayTime): number {
  const isPaidStatus =
    day.status === undefined || day.status === 'vacation' || isPaidSickOrLeave(day);
  return day.isHolidayOnWorkday && isPaidStatus && day.shifts.length === 0
    ? day.dailyTargetMinutes
    : 0;
}

/** Pays the days that are paid by worked hours: one line for each kind of time and each rate. */
export function calculateHourlyPay(payableDays: readonly PayableDay[]): Line[] {
  const hourlyDays = payableDays.filter(({ payTerms }) => isPaidByWorkedHours(payTerms));
  const daysByRate = groupBy(hourlyDays, ({ payTerms }) => getHourlyRateCents(payTerms));
  const createLines = (kind: LineKind, getMinutes: (day: DayTime) => number) =>
    [...daysByRate].map(([rateCents, group]) => {
      const days = group
        .filter(({ day }) => getMinutes(day) > 0)
        .map(({ day }) => ({ date: day.date, quantity: getMinutes(day) }));
      return createLine(kind, priceMinutes(sumQuantities(days), toHourlyAmount(rateCents), days));
    });
  return [
    ...createLines('workedTime', (day) => day.workedMinutes),
    ...createLines('vacationPay', (day) => day.vacationMinutes),
    ...createLines('sickPay', (day) => (isPaidSickOrLeave(day) ? day.creditedMinutes : 0)),
    ...createLines('holidayPay', getHolidayMinutes),
  ];
}
