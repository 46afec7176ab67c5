/** Collects what each month earns, apart from bonuses, and decides when it is paid. */
import { addMonths, getMonth, type IsoMonth } from '../model/dates';
import { memoize } from '../model/memoize';
import { getMonthEndTerms, type Profile } from '../model/profile';
import { ALLOWANCE_DELAYS } from '../model/terms';
import { calculateAbsenceAllowances } from './absenceAllowances';
import { calculateFixedPay } from './fixedPay';
import { hasAmount, type Line } from './line';
import type { WorkSource } from './monthWork';
import { calculateOvertimeAllowances } from './overtimeAllowances';
import { prorateAllowance } from './proration';

interface MonthEarnings {
  baseLines: Line[];
  /** Shift, overtime and absence allowances. `getPaymentMonth` says when they are paid. */
  allowanceLines: Line[];
  otherPayLines: Line[];
  afterNetLines: Line[];
}

export interface EarningsSource extends WorkSource {
  getEarnings: (month: IsoMonth) => MonthEarnings;
}

function calculateEarnings(source: WorkSource, month: IsoMonth): MonthEarnings {
  const { hourlyLines, shiftLines, otherPayLines, afterNetLines } = source.getMonthWork(month);
  const prorateLines = (lines: Line[]) =>
    lines.map((line) => prorateAllowance(source, month, line)).filter(hasAmount);
  return {
    baseLines: [...hourlyLines, ...calculateFixedPay(source, month)].filter(hasAmount),
    allowanceLines: [
      ...shiftLines,
      ...calculateOvertimeAllowances(source, month),
      ...calculateAbsenceAllowances(source, month),
    ].filter(hasAmount),
    otherPayLines: prorateLines(otherPayLines),
    afterNetLines: prorateLines(afterNetLines),
  };
}

export function createEarningsSource(source: WorkSource): EarningsSource {
  return { ...source, getEarnings: memoize((month) => calculateEarnings(source, month)) };
}

/** Returns the month that pays the allowances of `earnedMonth`. The employment's last month settles all. */
function getPaymentMonth(profile: Profile, earnedMonth: IsoMonth): IsoMonth {
  const dueMonth = addMonths(
    earnedMonth,
    getMonthEndTerms(profile, earnedMonth).allowanceDelayMonths,
  );
  const lastMonth = profile.employmentEndDate && getMonth(profile.employmentEndDate);
  if (!lastMonth || dueMonth <= lastMonth) return dueMonth;
  return earnedMonth > lastMonth ? earnedMonth : lastMonth;
}

/** Lists the months whose allowances are paid in `month`, oldest first. */
export function listEarnedMonths(profile: Profile, month: IsoMonth): IsoMonth[] {
  return ALLOWANCE_DELAYS.map((delay) => addMonths(month, -delay))
    .filter((earnedMonth) => getPaymentMonth(profile, earnedMonth) === month)
    .reverse();
}

/** Lists the pay that is due in `month`, apart from bonuses. */
export function listDueLines(source: EarningsSource, month: IsoMonth): Line[] {
  const { baseLines, otherPayLines } = source.getEarnings(month);
  const allowanceLines = listEarnedMonths(source.profile, month).flatMap((earnedMonth) => {
    const lines = source.getEarnings(earnedMonth).allowanceLines;
    return earnedMonth === month ? lines : lines.map((line) => ({ ...line, earnedMonth }));
  });
  return [...baseLines, ...allowanceLines, ...otherPayLines];
}
