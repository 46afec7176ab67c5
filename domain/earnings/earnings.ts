/** Collects what each month earns, apart from bonuses, and decides when it is paid. */
import type { Timesheet } from '../accounts/timesheet';
import { sumBy } from '../model/arithmetic';
import { addMonths, getMonth, type IsoMonth } from '../model/dates';
import { memoize } from '../model/memoize';
import { getMonthEndTerms, type Profile } from '../model/profile';
import type { MonthlyRule } from '../model/rules/monthlyRules';
import { ALLOWANCE_DELAYS } from '../model/terms';
import { type AllowanceSource, calculateAbsenceAllowances } from './absenceAllowances';
import { calculateBasePay, listPaidDays, type PaidDay } from './basePay';
import { calculateDailyPay } from './dailyPay';
import { hasAmount, type Line, type LineGroups, type LineKind, sumAmounts } from './line';
import { calculateMonthlyPay, getEmployerPensionCents, listActiveMonthlyRules } from './monthlyPay';
import { calculateOvertimeAllowances } from './overtimeAllowances';
import { findMonthEndPayTerms } from './rates';
import { calculateShiftAllowances } from './shiftAllowances';

/** The daily and monthly pay that raises the base wage (R 3b(2) LStR). */
const SUPPLEMENT_KINDS: LineKind[] = ['monthlyAllowance', 'attendanceBonus', 'assetBuilding'];

interface FixedPay extends LineGroups {
  paidDays: PaidDay[];
  monthlyRules: MonthlyRule[];
}

interface MonthEarnings {
  baseLines: Line[];
  /** Shift, overtime and absence allowances. `getPaymentMonth` says when they are paid. */
  allowanceLines: Line[];
  otherPayLines: Line[];
  afterNetLines: Line[];
}

export interface EarningsSource extends AllowanceSource {
  getEarnings: (month: IsoMonth) => MonthEarnings;
}

function calculateFixedPay(timesheet: Timesheet, month: IsoMonth): FixedPay {
  const { profile } = timesheet;
  const paidDays = listPaidDays(timesheet, month);
  const monthlyRules = listActiveMonthlyRules(profile, month);
  const daily = calculateDailyPay(
    profile,
    month,
    paidDays.map(({ day }) => day),
  );
  const monthly = calculateMonthlyPay(profile, month, monthlyRules);
  return {
    paidDays,
    monthlyRules,
    payLines: [...daily.payLines, ...monthly.payLines].filter(hasAmount),
    afterNetLines: [...daily.afterNetLines, ...monthly.afterNetLines].filter(hasAmount),
  };
}

function sumSupplementCents({ payLines, monthlyRules }: FixedPay): number {
  const pensionRules = monthlyRules.filter((rule) => rule.kind === 'companyPension');
  return (
    sumAmounts(payLines.filter(({ kind }) => SUPPLEMENT_KINDS.includes(kind))) +
    sumBy(pensionRules, getEmployerPensionCents)
  );
}

function calculateEarnings(
  source: AllowanceSource,
  month: IsoMonth,
  fixedPay: FixedPay,
): MonthEarnings {
  const { paidDays, payLines, afterNetLines } = fixedPay;
  const payTerms = findMonthEndPayTerms(source.profile, month);
  return {
    baseLines: calculateBasePay(source, month, paidDays),
    allowanceLines: [
      ...source.getShiftAllowances(month),
      ...(payTerms ? calculateOvertimeAllowances(source, month, payTerms) : []),
      ...calculateAbsenceAllowances(source, month, paidDays),
    ].filter(hasAmount),
    otherPayLines: payLines,
    afterNetLines,
  };
}

export function createEarningsSource(timesheet: Timesheet): EarningsSource {
  const getFixedPay = memoize((month: IsoMonth) => calculateFixedPay(timesheet, month));
  const getShiftAllowances = memoize((month: IsoMonth) => {
    const fixedPay = getFixedPay(month);
    const workedDays = fixedPay.paidDays.filter(({ day }) => day.workedMinutes > 0);
    return calculateShiftAllowances(timesheet, month, workedDays, sumSupplementCents(fixedPay));
  });
  const source = { ...timesheet, getShiftAllowances };
  return {
    ...source,
    getEarnings: memoize((month) => calculateEarnings(source, month, getFixedPay(month))),
  };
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
