/** A salary, or an hourly wage for fixed monthly hours, and the hours paid out on top of it. */
import { getPaidOutMinutes, type Timesheet } from '../accounts/timesheet';
import { groupBy } from '../model/collections';
import type { IsoMonth } from '../model/dates';
import { createLine, type Line, priceMinutes } from './line';
import type { WorkSource } from './monthWork';
import { listPaidCalendarDays, priceMonthParts } from './proration';
import {
  findMonthEndPayTerms,
  getContractualPayCents,
  getHourlyRateCents,
  isPaidByWorkedHours,
  toHourlyAmount,
} from './rates';

function calculateSalaryLine(source: WorkSource, month: IsoMonth): Line {
  const daysByTerms = groupBy(
    listPaidCalendarDays(source, month).filter(({ payTerms }) => !isPaidByWorkedHours(payTerms)),
    ({ payTerms }) => payTerms,
  );
  const parts = [...daysByTerms].map(([payTerms, days]) => ({
    monthlyCents: getContractualPayCents(payTerms),
    dayCount: days.length,
  }));
  return createLine('salary', priceMonthParts(month, parts));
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

export function calculateFixedPay(source: WorkSource, month: IsoMonth): Line[] {
  return [calculateSalaryLine(source, month), ...calculateTimePayoutLines(source, month)];
}
