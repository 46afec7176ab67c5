/** Hints from the Working Hours Act (ArbZG) and the minimum wage. They never block an edit. */
import { toUnixMilliseconds } from '../calendar/clockChange';
import { calculateShiftMinutes } from '../calendar/shiftIntervals';
import { findPayTerms, getHourlyRateCents } from '../earnings/rates';
import { sumBy, toHundredths } from '../model/arithmetic';
import { addDays, getMonth, type IsoDate } from '../model/dates';
import { isWorkedStatus } from '../model/day';
import { getInForce } from '../model/history';
import type { Profile } from '../model/profile';
import { getShiftInterval, type Interval, type Shift } from '../model/shift';
import { findTaxTable } from '../tax/taxTables';

const MAX_DAILY_MINUTES = 10 * 60;
const MIN_REST_MINUTES = 11 * 60;

export type WorkingTimeHint =
  | { type: 'longDay'; minutes: number }
  | { type: 'shortBreak'; minutes: number; requiredMinutes: number }
  | { type: 'shortRest'; minutes: number }
  | { type: 'belowMinimumWage'; minimumCents: number };

function listWorkedShifts(profile: Profile, date: IsoDate): Shift[] {
  const entry = profile.days[date];
  return isWorkedStatus(entry?.status) ? (entry?.shifts ?? []) : [];
}

/** Returns the span from the first start to the last end, in Unix minutes. */
function getDutySpan(date: IsoDate, shifts: readonly Shift[]): Interval {
  const intervals = shifts.map(getShiftInterval);
  return {
    start: toUnixMilliseconds(date, Math.min(...intervals.map(({ start }) => start))) / 60_000,
    end: toUnixMilliseconds(date, Math.max(...intervals.map(({ end }) => end))) / 60_000,
  };
}

/** ArbZG § 4. */
function getRequiredBreakMinutes(workMinutes: number): number {
  if (workMinutes > 9 * 60) return 45;
  return workMinutes > 6 * 60 ? 30 : 0;
}

/** The minimum wage does not cover trainees and civil servants (MiLoG § 22). */
function listWageHints(profile: Profile, date: IsoDate): WorkingTimeHint[] {
  const { employmentKind } = getInForce(profile.taxTerms, date);
  const payTerms = findPayTerms(profile, date);
  const table = findTaxTable(getMonth(date));
  if (!payTerms || !table || employmentKind === 'trainee' || employmentKind === 'civilServant')
    return [];
  const minimumCents = toHundredths(table.minimumHourlyWage);
  return getHourlyRateCents(payTerms) < minimumCents
    ? [{ type: 'belowMinimumWage', minimumCents }]
    : [];
}

export function listWorkingTimeHints(profile: Profile, date: IsoDate): WorkingTimeHint[] {
  const shifts = listWorkedShifts(profile, date);
  if (shifts.length === 0) return [];

  // For the law a break is a break, whether or not it is paid.
  const workMinutes = sumBy(shifts, (shift) =>
    calculateShiftMinutes(date, {
      ...shift,
      breaks: shift.breaks.map(({ start, end }) => ({ start, end })),
    }),
  );
  const span = getDutySpan(date, shifts);
  const breakMinutes = span.end - span.start - workMinutes;
  const requiredMinutes = getRequiredBreakMinutes(workMinutes);
  const previousDate = addDays(date, -1);
  const previousShifts = listWorkedShifts(profile, previousDate);
  const restMinutes =
    previousShifts.length > 0
      ? span.start - getDutySpan(previousDate, previousShifts).end
      : Infinity;

  const hints: WorkingTimeHint[] = [];
  if (workMinutes > MAX_DAILY_MINUTES) hints.push({ type: 'longDay', minutes: workMinutes });
  if (breakMinutes < requiredMinutes)
    hints.push({ type: 'shortBreak', minutes: breakMinutes, requiredMinutes });
  if (restMinutes < MIN_REST_MINUTES) hints.push({ type: 'shortRest', minutes: restMinutes });
  return [...hints, ...listWageHints(profile, date)];
}
