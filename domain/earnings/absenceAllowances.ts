/** Allowances continue during vacation (BUrlG § 11) and sickness (EFZG § 4), fully taxable. */
import type { Timesheet } from '../accounts/timesheet';
import { divideAndRound, sumBy } from '../model/arithmetic';
import { addMonths, type IsoMonth, listMonths } from '../model/dates';
import { isPaidSickOrLeave, type PaidDay } from './basePay';
import { calculateDaysCents, createLine, type Line, sumAmounts, sumQuantities } from './line';
import { calculatePlannedAllowances } from './shiftAllowances';

const AVERAGE_MONTH_COUNT = 3;

export interface AllowanceSource extends Timesheet {
  /** Returns the shift-rule lines earned by work in `month`. */
  getShiftAllowances: (month: IsoMonth) => Line[];
}

type AbsenceKind = 'vacationAllowance' | 'sickAllowance';

/** Returns undefined when no day was worked in the previous months. */
function createAverageLine(
  source: AllowanceSource,
  month: IsoMonth,
  kind: AbsenceKind,
  absentDays: readonly PaidDay[],
): Line | undefined {
  const months = listMonths(addMonths(month, -AVERAGE_MONTH_COUNT), addMonths(month, -1));
  const workedDayCount = sumBy(
    months,
    (earlierMonth) =>
      source.getMonthTime(earlierMonth).days.filter((day) => day.workedMinutes > 0).length,
  );
  if (workedDayCount === 0) return undefined;
  const totalCents = sumAmounts(months.flatMap(source.getShiftAllowances));
  const dailyCents = divideAndRound(totalCents, workedDayCount);
  const days = absentDays.map(({ day }) => ({
    date: day.date,
    quantity: day.status === 'halfVacation' ? 0.5 : 1,
  }));
  const dayCount = sumQuantities(days);
  return createLine(kind, {
    amountCents: calculateDaysCents(dayCount, dailyCents),
    formula: { type: 'days', dayCount, dailyCents, average: { totalCents, workedDayCount } },
    days,
  });
}

function calculateLines(
  source: AllowanceSource,
  month: IsoMonth,
  kind: AbsenceKind,
  absentDays: readonly PaidDay[],
): Line[] {
  const getMethod = ({ day }: PaidDay) => day.terms[`${kind}Method`];
  const averageDays = absentDays.filter((absentDay) => getMethod(absentDay) === 'average');
  const averageLine =
    averageDays.length > 0 ? createAverageLine(source, month, kind, averageDays) : undefined;
  const plannedDays = absentDays
    .filter(
      (absentDay) =>
        getMethod(absentDay) === 'planned' || (getMethod(absentDay) === 'average' && !averageLine),
    )
    .filter(({ day }) => day.status !== 'halfVacation');
  const plannedLines =
    plannedDays.length > 0 ? calculatePlannedAllowances(source, month, plannedDays) : [];
  return [
    ...(averageLine ? [averageLine] : []),
    ...plannedLines.map(({ name, amountCents, formula, days }) =>
      createLine(kind, { name, amountCents, formula, days }),
    ),
  ];
}

export function calculateAbsenceAllowances(
  source: AllowanceSource,
  month: IsoMonth,
  paidDays: readonly PaidDay[],
): Line[] {
  const vacationDays = paidDays.filter(({ day }) => day.vacationDayCount > 0);
  const sickDays = paidDays.filter(({ day }) => day.creditedMinutes > 0 && isPaidSickOrLeave(day));
  return [
    ...calculateLines(source, month, 'vacationAllowance', vacationDays),
    ...calculateLines(source, month, 'sickAllowance', sickDays),
  ];
}
