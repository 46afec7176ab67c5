/** The two questions that recording an absence can raise. */
import { calculateShiftMinutes } from '../calendar/shiftIntervals';
import { sumBy } from '../model/arithmetic';
import { addDays, type IsoDate } from '../model/dates';
import { isDayOff } from '../model/day';
import { getInForce } from '../model/history';
import type { Profile } from '../model/profile';
import { getDailyTargetMinutes } from './dayTime';

const CREDIT_TOLERANCE_MINUTES = 60;
/** EFZG § 3. */
const CONTINUED_PAY_DAY_COUNT = 42;
/** A sickness continues over at most this many days off. */
const MAX_DAYS_OFF_IN_SICKNESS = 7;

/** Finds a vacation day whose plan differs from the daily target while no credit method is chosen. */
export function findUndecidedVacationCredit(profile: Profile, dates: readonly IsoDate[]) {
  for (const date of dates) {
    const { status, shifts = [] } = profile.days[date] ?? {};
    const terms = getInForce(profile.contractTerms, date);
    if (
      status !== 'vacation' ||
      shifts.length === 0 ||
      terms.vacationCreditMethod ||
      terms.weeklyTargetHours === 0
    )
      continue;
    const plannedMinutes = sumBy(shifts, (shift) => calculateShiftMinutes(date, shift));
    const dailyTargetMinutes = getDailyTargetMinutes(terms);
    if (Math.abs(plannedMinutes - dailyTargetMinutes) > CREDIT_TOLERANCE_MINUTES)
      return { date, plannedMinutes, dailyTargetMinutes };
  }
  return undefined;
}

/** Sick days after the sixth week are stored as `unpaid`, so the search continues across those. */
function listAdjacentSickDates({ days }: Profile, sickDate: IsoDate, direction: 1 | -1): IsoDate[] {
  const dates: IsoDate[] = [];
  let dayOffCount = 0;
  for (
    let date = addDays(sickDate, direction);
    dayOffCount <= MAX_DAYS_OFF_IN_SICKNESS;
    date = addDays(date, direction)
  ) {
    const status = days[date]?.status;
    const isAbsent = status === 'sick' || status === 'unpaid';
    if (status && !isAbsent && !isDayOff(status)) break;
    if (status === 'sick') dates.push(date);
    dayOffCount = isAbsent ? 0 : dayOffCount + 1;
  }
  return dates;
}

/** Lists the sick days beyond the sixth week of the sickness that one of `dates` belongs to. */
export function listSickDatesAfterSixWeeks(profile: Profile, dates: readonly IsoDate[]): IsoDate[] {
  const sickDate = dates.find((date) => profile.days[date]?.status === 'sick');
  if (!sickDate) return [];
  const earlierDates = listAdjacentSickDates(profile, sickDate, -1).reverse();
  const firstUnpaidDate = addDays(earlierDates[0] ?? sickDate, CONTINUED_PAY_DAY_COUNT);
  return [...earlierDates, sickDate, ...listAdjacentSickDates(profile, sickDate, 1)].filter(
    (date) => date >= firstUnpaidDate,
  );
}
