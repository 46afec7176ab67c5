/** Allowances continue during vacation (BUrlG § 11) and sickness (EFZG § 4), fully taxable. */
import { divideAndRound, sumBy } from '../model/arithmetic';
import { addMonths, type IsoMonth, listMonths } from '../model/dates';
import { isPaidSickOrLeave, type PayableDay } from './basePay';
import { calculateDaysCents, createLine, type Line, sumAmounts, sumQuantities } from './line';
import type { WorkSource } from './monthWork';
import { calculatePlannedAllowances } from './shiftAllowances';

const AVERAGE_MONTH_COUNT = 3;

type AbsenceKind = 'vacationAllowance' | 'sickAllowance';

/** Returns undefined when no day was worked in the previous months. */
function createAverageLine(
  source: WorkSource,
  month: IsoMonth,
  kind: AbsenceKind,
  absentDays: readonly PayableDay[],
): Line | undefined {
  const months = listMonths(addMonths(month, -AVERAGE_MONTH_COUNT), addMonths(month, -1));
  const workedDayCount = sumBy(
    months,
    (earlierMonth) =>
      source.getMonthWork(earlierMonth).payableDays.filter(({ day }) => day.workedMinutes > 0)
        .length,
  );
  if (workedDayCount === 0) return undefined;
  const totalCents = sumBy(months, (earlierMonth) =>
    sumAmounts(source.getMonthWork(earlierMonth).shiftLines),
  );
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
  source: WorkSource,
  month: IsoMonth,
  kind: AbsenceKind,
  absentDays: readonly PayableDay[],
): Line[] {
  if (absentDays.length === 0) return [];
  const getMethod = ({ day }: PayableDay) => day.terms[`${kind}Method`];
  const averageDays = absentDays.filter((absentDay) => getMethod(absentDay) === 'average');
  const averageLine =
    averageDays.length > 0 ? createAverageLine(source, month, kind, averageDays) : undefined;
  const plannedDays = absentDays
    .filter(
      (absentDay) =>
        getMethod(absentDay) === 'planned' || (getMethod(absentDay) === 'average' && !averageLine),
    )
    .filter(({ day }) => day.status !== 'halfVacation');
  const { shifts } = source.getMonthWork(month);
  const plannedLines = calculatePlannedAllowances(
    plannedDays.flatMap(({ day }) => shifts.filter((shift) => shift.day === day)),
  );
  return [
    ...(averageLine ? [averageLine] : []),
    ...plannedLines.map(({ name, amountCents, formula, days }) =>
      createLine(kind, { name, amountCents, formula, days }),
    ),
  ];
}

export function calculateAbsenceAllowances(source: WorkSource, month: IsoMonth): Line[] {
  const { payableDays } = source.getMonthWork(month);
  const vacationDays = payableDays.filter(({ day }) => day.vacationDayCount > 0);
  const sickDays = payableDays.filter(
    ({ day }) => day.creditedMinutes > 0 && isPaidSickOrLeave(day),
  );
  return [
    ...calculateLines(source, month, 'vacationAllowance', vacationDays),
    ...calculateLines(source, month, 'sickAllowance', sickDays),
  ];
}
