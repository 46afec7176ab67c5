import { MAX_GAP_DAY_COUNT } from '../accounts/accountingPeriod';
import type { DayTime } from '../accounts/dayTime';
import { getPaidOutMinutes, type Timesheet } from '../accounts/timesheet';
import { divideAndRound, sumBy } from '../model/arithmetic';
import { groupBy } from '../model/collections';
import { addDays, countDaysInMonth, type IsoDate, type IsoMonth, listDates } from '../model/dates';
import { isDayOff } from '../model/day';
import type { Profile } from '../model/profile';
import {
  createLine,
  hasAmount,
  type Line,
  type LineKind,
  priceMinutes,
  sumQuantities,
} from './line';
import {
  findMonthEndPayTerms,
  findPayTerms,
  getContractualPayCents,
  getHourlyRateCents,
  isPaidByWorkedHours,
  type PayTerms,
  toHourlyAmount,
} from './rates';

export interface PaidDay {
  day: DayTime;
  payTerms: PayTerms;
}

/** Lists the month's days that lie within the employment and have a pay rate. */
export function listPaidDays(timesheet: Timesheet, month: IsoMonth): PaidDay[] {
  const paidDays: PaidDay[] = [];
  for (const day of timesheet.getMonthTime(month).days) {
    const payTerms = findPayTerms(timesheet.profile, day.date);
    if (payTerms && day.isEmployed) paidDays.push({ day, payTerms });
  }
  return paidDays;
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

function calculateHourlyLines(paidDays: readonly PaidDay[]): Line[] {
  const daysByRate = groupBy(paidDays, ({ payTerms }) => getHourlyRateCents(payTerms));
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

/** Lists the `unpaid` days, and the days off or without a status between two of them. */
function listUnpaidDates(profile: Profile, firstDate: IsoDate, lastDate: IsoDate): Set<IsoDate> {
  const unpaidDates = new Set<IsoDate>();
  const range = {
    startDate: addDays(firstDate, -MAX_GAP_DAY_COUNT),
    endDate: addDays(lastDate, MAX_GAP_DAY_COUNT),
  };
  let gapDates: IsoDate[] | undefined;
  for (const date of listDates(range)) {
    const status = profile.days[date]?.status;
    if (status === 'unpaid') {
      if (gapDates && gapDates.length < MAX_GAP_DAY_COUNT)
        gapDates.forEach((gapDate) => unpaidDates.add(gapDate));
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

function calculateSalaryLines(
  profile: Profile,
  month: IsoMonth,
  paidDays: readonly PaidDay[],
): Line[] {
  const firstDay = paidDays[0]?.day;
  const lastDay = paidDays.at(-1)?.day;
  if (!firstDay || !lastDay) return [];
  const unpaidDates = listUnpaidDates(profile, firstDay.date, lastDay.date);
  const daysByPay = groupBy(
    paidDays.filter(({ day }) => !unpaidDates.has(day.date)),
    ({ payTerms }) => getContractualPayCents(payTerms),
  );
  const parts = [...daysByPay].map(([monthlyCents, days]) => ({
    monthlyCents,
    dayCount: days.length,
  }));
  const monthDayCount = countDaysInMonth(month);
  const amountCents = divideAndRound(
    sumBy(parts, (part) => part.monthlyCents * part.dayCount),
    monthDayCount,
  );
  return [createLine('salary', { amountCents, formula: { type: 'salary', parts, monthDayCount } })];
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

export function calculateBasePay(
  timesheet: Timesheet,
  month: IsoMonth,
  paidDays: readonly PaidDay[],
): Line[] {
  const hourlyDays = paidDays.filter(({ payTerms }) => isPaidByWorkedHours(payTerms));
  const salariedDays = paidDays.filter(({ payTerms }) => !isPaidByWorkedHours(payTerms));
  return [
    ...(timesheet.getMonthTime(month).hasStatus ? calculateHourlyLines(hourlyDays) : []),
    ...calculateSalaryLines(timesheet.profile, month, salariedDays),
    ...calculateTimePayoutLines(timesheet, month),
  ].filter(hasAmount);
}
