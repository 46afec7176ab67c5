import { calculateShiftMinutes } from '../calendar/shiftIntervals';
import { roundMinutes, sumBy } from '../model/arithmetic';
import type { IsoDate } from '../model/dates';
import { type DayEntry, type DayStatus, isWorkedStatus } from '../model/day';
import type { Shift } from '../model/shift';
import type { ContractTerms } from '../model/terms';

interface DayInput {
  date: IsoDate;
  weekday: number;
  entry: DayEntry | undefined;
  terms: ContractTerms;
  isEmployed: boolean;
  isHoliday: boolean;
  isAccounted: boolean;
}

/** A day's time. Minutes that derive from the daily target are exact and can be fractions. */
export interface DayTime {
  date: IsoDate;
  weekday: number;
  /** Undefined outside the employment, whatever the calendar holds. */
  status: DayStatus | undefined;
  shifts: readonly Shift[];
  terms: ContractTerms;
  isEmployed: boolean;
  isTargetDay: boolean;
  isHolidayOnWorkday: boolean;
  isAccounted: boolean;
  dailyTargetMinutes: number;
  workedMinutes: number;
  /** The minutes of a sick day or of paid or unpaid leave. */
  creditedMinutes: number;
  /** The entitlement that the day uses up: 0, 0.5 or 1. */
  vacationDayCount: number;
  vacationMinutes: number;
}

export interface TimeTotals {
  workedMinutes: number;
  creditedMinutes: number;
  targetMinutes: number;
  overtimeMinutes: number;
}

const NO_SHIFTS: readonly Shift[] = [];

export function getDailyTargetMinutes(terms: ContractTerms): number {
  return (terms.weeklyTargetHours * 60) / terms.workdays.length;
}

export function calculateDayTime(input: DayInput): DayTime {
  const { date, weekday, terms, isEmployed, isHoliday, isAccounted } = input;
  const entry = isEmployed ? input.entry : undefined;
  const status = entry?.status;
  const shifts = entry?.shifts ?? NO_SHIFTS;
  const hasFixedHours = terms.weeklyTargetHours > 0;
  const isWorkday = isEmployed && hasFixedHours && terms.workdays.includes(weekday);
  const dailyTargetMinutes = getDailyTargetMinutes(terms);
  const day: DayTime = {
    date,
    weekday,
    status,
    shifts,
    terms,
    isEmployed,
    isTargetDay: isWorkday && !isHoliday,
    isHolidayOnWorkday: isWorkday && isHoliday,
    isAccounted,
    dailyTargetMinutes,
    workedMinutes: 0,
    creditedMinutes: 0,
    vacationDayCount: 0,
    vacationMinutes: 0,
  };

  const hasShifts = shifts.length > 0;
  if (!hasShifts && !day.isTargetDay) return day;

  const shiftMinutes = sumBy(shifts, (shift) => calculateShiftMinutes(date, shift));
  if (isWorkedStatus(status)) day.workedMinutes = shiftMinutes;
  if (status === 'halfVacation') {
    day.vacationDayCount = 0.5;
    day.vacationMinutes = dailyTargetMinutes / 2;
  } else if (status === 'vacation') {
    const creditsPlan = hasShifts && (terms.vacationCreditMethod === 'planned' || !hasFixedHours);
    day.vacationDayCount = 1;
    day.vacationMinutes = creditsPlan ? shiftMinutes : dailyTargetMinutes;
  } else if (status === 'sick' || status === 'paidLeave' || status === 'unpaid') {
    day.creditedMinutes = hasShifts ? shiftMinutes : dailyTargetMinutes;
  }
  return day;
}

/** Sums `days` exactly and rounds the target and the credits once. */
export function sumDayTimes(days: readonly DayTime[]): TimeTotals {
  let workedMinutes = 0;
  let exactCreditedMinutes = 0;
  let exactTargetMinutes = 0;
  let minutesWithoutFixedHours = 0;
  for (const day of days) {
    if (!day.isAccounted) continue;
    workedMinutes += day.workedMinutes;
    exactCreditedMinutes += day.creditedMinutes;
    if (day.dailyTargetMinutes === 0)
      minutesWithoutFixedHours += day.workedMinutes + day.creditedMinutes;
    else exactTargetMinutes += (day.isTargetDay ? day.dailyTargetMinutes : 0) - day.vacationMinutes;
  }
  const creditedMinutes = roundMinutes(exactCreditedMinutes);
  const targetMinutes = roundMinutes(exactTargetMinutes);
  const overtimeMinutes =
    workedMinutes + creditedMinutes - targetMinutes - minutesWithoutFixedHours;
  return { workedMinutes, creditedMinutes, targetMinutes, overtimeMinutes };
}
