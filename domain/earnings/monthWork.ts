/** The pay that a month's own days and rules produce, whatever happens in other months. */
import type { MonthTime } from '../accounts/monthTime';
import type { Timesheet } from '../accounts/timesheet';
import { sumBy } from '../model/arithmetic';
import type { IsoMonth } from '../model/dates';
import { memoize } from '../model/memoize';
import type { Profile } from '../model/profile';
import { isShiftRule } from '../model/rules/rule';
import { selectTaxTable } from '../tax/taxTables';
import { calculateHourlyPay, listPayableDays, type PayableDay } from './basePay';
import { listCalendarDays } from './calendarDays';
import { calculateDailyPay } from './dailyPay';
import { hasAmount, type Line, type LineKind, sumAmounts } from './line';
import { calculateMonthlyPay, getEmployerPensionCents, listActiveMonthlyRules } from './monthlyPay';
import { calculateShiftAllowances } from './shiftAllowances';
import { type SegmentedShift, segmentShifts } from './shiftSegments';

/** The daily and monthly pay that raises the base wage (R 3b(2) LStR). */
const SUPPLEMENT_KINDS: LineKind[] = ['monthlyAllowance', 'attendanceBonus', 'assetBuilding'];
/** What `calculateMonthWork` reads from a profile, beyond the inputs of the month's `MonthTime`. */
const PAY_INPUTS = [
  'contractTerms',
  'payRates',
  'rules',
  'months',
  'taxYear',
] satisfies (keyof Profile)[];

interface ShiftPay {
  /** Worked and planned. */
  shifts: SegmentedShift[];
  shiftLines: Line[];
}

interface MonthWork extends ShiftPay {
  payableDays: PayableDay[];
  hourlyLines: Line[];
  /** Daily and monthly rules, expenses and adjustments. */
  otherPayLines: Line[];
  afterNetLines: Line[];
}

export interface WorkSource extends Timesheet {
  workByMonthTime: WeakMap<MonthTime, MonthWork>;
  getMonthWork: (month: IsoMonth) => MonthWork;
}

function calculateShiftPay(
  timesheet: Timesheet,
  month: IsoMonth,
  payableDays: readonly PayableDay[],
  supplementCents: number,
): ShiftPay {
  if (!timesheet.getMonthTime(month).hasStatus) return { shifts: [], shiftLines: [] };
  const rules = timesheet.profile.rules.filter(isShiftRule);
  const { exemptions } = selectTaxTable(month, timesheet.profile.taxYear);
  const calendarDays = listCalendarDays(timesheet, month);
  const shifts = segmentShifts(rules, calendarDays, payableDays);
  const workedShifts = shifts.filter(
    ({ day, hasPayments }) => hasPayments && day.workedMinutes > 0,
  );
  return {
    shifts,
    shiftLines: calculateShiftAllowances(rules, workedShifts, {
      exemptions,
      calendarDays,
      supplementCents,
    }),
  };
}

function calculateMonthWork(timesheet: Timesheet, month: IsoMonth): MonthWork {
  const { profile } = timesheet;
  const payableDays = listPayableDays(timesheet, month);
  const monthlyRules = listActiveMonthlyRules(profile, month);
  const daily = calculateDailyPay(
    profile,
    month,
    payableDays.map(({ day }) => day),
  );
  const monthly = calculateMonthlyPay(profile, month, monthlyRules);
  const otherPayLines = [...daily.payLines, ...monthly.payLines].filter(hasAmount);
  const pensionRules = monthlyRules.filter((rule) => rule.kind === 'companyPension');
  const supplementCents =
    sumAmounts(otherPayLines.filter(({ kind }) => SUPPLEMENT_KINDS.includes(kind))) +
    sumBy(pensionRules, getEmployerPensionCents);
  return {
    payableDays,
    hourlyLines: timesheet.getMonthTime(month).hasStatus ? calculateHourlyPay(payableDays) : [],
    ...calculateShiftPay(timesheet, month, payableDays, supplementCents),
    otherPayLines,
    afterNetLines: [...daily.afterNetLines, ...monthly.afterNetLines].filter(hasAmount),
  };
}

/** While the pay inputs are those of `previous`, a month whose time was taken over keeps its pay too. */
export function createWorkSource(timesheet: Timesheet, previous?: WorkSource): WorkSource {
  const hasSamePayInputs =
    previous && PAY_INPUTS.every((field) => previous.profile[field] === timesheet.profile[field]);
  const workByMonthTime = hasSamePayInputs
    ? previous.workByMonthTime
    : new WeakMap<MonthTime, MonthWork>();
  const getWork = memoize(
    ({ month }: MonthTime) => calculateMonthWork(timesheet, month),
    workByMonthTime,
  );
  return {
    ...timesheet,
    workByMonthTime,
    getMonthWork: (month) => getWork(timesheet.getMonthTime(month)),
  };
}
