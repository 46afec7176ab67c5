/** The vacation account (BUrlG). */
import dayjs from 'dayjs';

import { sumBy, toHundredths } from '../model/arithmetic';
import {
  type DateRange,
  getMonth,
  getYear,
  getYearRange,
  type IsoDate,
  LAST_DATE,
  listMonths,
  listMonthsInYear,
} from '../model/dates';
import {
  findEmployedRange,
  findFirstStatusDate,
  getMonthEndTerms,
  type Profile,
} from '../model/profile';
import type { DayTime } from './dayTime';
import type { Timesheet } from './timesheet';

/** BUrlG § 4. */
const WAITING_MONTH_COUNT = 6;

export interface VacationYear {
  entitlementDayCount: number;
  carriedOverDayCount: number;
  takenDayCount: number;
  plannedDayCount: number;
  remainingDayCount: number;
  expiryDate: IsoDate;
  /** Carried-over days that are neither taken nor planned by `expiryDate`. */
  expiringDayCount: number;
  /** True once the user has confirmed that the expiring days lapsed. */
  isCarryOverExpired: boolean;
  days: DayTime[];
}

function countFullMonths({ startDate, endDate }: DateRange): number {
  return dayjs(endDate).add(1, 'day').diff(startDate, 'month');
}

/** Terms that change during the year count for the months at whose end they are in force. */
function averageVacationDaysPerYear(profile: Profile, { startDate, endDate }: DateRange): number {
  const months = listMonths(getMonth(startDate), getMonth(endDate));
  return (
    sumBy(months, (month) => getMonthEndTerms(profile, month).vacationDaysPerYear) / months.length
  );
}

/** BUrlG § 5. */
function calculateEntitlementDayCount(profile: Profile, year: number): number {
  const range = findEmployedRange(profile, getYearRange(year));
  if (!range) return 0;
  const vacationDaysPerYear = averageVacationDaysPerYear(profile, range);
  const { employmentStartDate: startDate, employmentEndDate: endDate } = profile;
  const isShort =
    !!startDate && !!endDate && countFullMonths({ startDate, endDate }) < WAITING_MONTH_COUNT;
  if (!isShort && range.startDate < `${year}-07-01` && range.endDate > `${year}-06-30`)
    return toHundredths(vacationDaysPerYear) / 100;

  const dayCount = (vacationDaysPerYear * countFullMonths(range)) / 12;
  return dayCount % 1 >= 0.5 ? Math.ceil(dayCount) : toHundredths(dayCount) / 100;
}

function listVacationDays(timesheet: Timesheet, year: number): DayTime[] {
  return listMonthsInYear(year).flatMap((month) =>
    timesheet.getMonthTime(month).days.filter((day) => day.vacationDayCount > 0),
  );
}

function calculateYear(
  timesheet: Timesheet,
  year: number,
  today: IsoDate,
  previousRemainingDayCount: number,
): VacationYear {
  const { profile } = timesheet;
  const {
    entitlementDayCount = calculateEntitlementDayCount(profile, year),
    carriedOverDayCount = Math.max(previousRemainingDayCount, 0),
    isCarryOverExpired = false,
  } = profile.vacationYears[year] ?? {};
  const days = listVacationDays(timesheet, year);
  const countDaysUntil = (lastDate: IsoDate) =>
    sumBy(days, (day) => (day.date <= lastDate ? day.vacationDayCount : 0));

  const expiryDate = `${year}-${profile.vacationExpiryDay}`;
  const expiringDayCount = Math.max(carriedOverDayCount - countDaysUntil(expiryDate), 0);
  const usedDayCount = countDaysUntil(LAST_DATE);
  return {
    entitlementDayCount,
    carriedOverDayCount,
    takenDayCount: countDaysUntil(today),
    plannedDayCount: usedDayCount - countDaysUntil(today),
    remainingDayCount:
      entitlementDayCount +
      carriedOverDayCount -
      usedDayCount -
      (isCarryOverExpired ? expiringDayCount : 0),
    expiryDate,
    expiringDayCount,
    isCarryOverExpired,
    days,
  };
}

/** A year that is rostered only in part and has no vacation says nothing about what was left of it. */
function getFirstRecordedYear(timesheet: Timesheet): number {
  const firstDate = findFirstStatusDate(timesheet.profile) ?? LAST_DATE;
  const year = getYear(firstDate);
  const { startDate = firstDate } = findEmployedRange(timesheet.profile, getYearRange(year)) ?? {};
  const isRecorded =
    getMonth(firstDate) <= getMonth(startDate) || listVacationDays(timesheet, year).length > 0;
  return isRecorded ? year : year + 1;
}

/** Unused days carry over from the first year that is recorded or has an override. */
export function calculateVacationYear(
  timesheet: Timesheet,
  year: number,
  today: IsoDate,
): VacationYear {
  const { profile } = timesheet;
  const firstYear = Math.min(
    getFirstRecordedYear(timesheet),
    ...Object.keys(profile.vacationYears).map(Number),
  );
  let remainingDayCount = 0;
  for (let earlierYear = firstYear; earlierYear < year; earlierYear++) {
    remainingDayCount = calculateYear(
      timesheet,
      earlierYear,
      today,
      remainingDayCount,
    ).remainingDayCount;
  }
  return calculateYear(timesheet, year, today, remainingDayCount);
}
