/** The vacation account (BUrlG). */
import dayjs from 'dayjs';

import { sumBy, toHundredths } from '../model/arithmetic';
import {
  type DateRange,
  getYear,
  getYearRange,
  type IsoDate,
  LAST_DATE,
  listMonthsInYear,
} from '../model/dates';
import { getInForce } from '../model/history';
import { findEmployedRange, findFirstStatusDate, type Profile } from '../model/profile';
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

/** BUrlG § 5. */
function calculateEntitlementDayCount(profile: Profile, year: number): number {
  const range = findEmployedRange(profile, getYearRange(year));
  if (!range) return 0;
  const { vacationDaysPerYear } = getInForce(profile.contractTerms, range.endDate);
  const { employmentStartDate: startDate, employmentEndDate: endDate } = profile;
  const isShort =
    !!startDate && !!endDate && countFullMonths({ startDate, endDate }) < WAITING_MONTH_COUNT;
  if (!isShort && range.startDate < `${year}-07-01` && range.endDate > `${year}-06-30`)
    return vacationDaysPerYear;

  const dayCount = (vacationDaysPerYear * countFullMonths(range)) / 12;
  return dayCount % 1 >= 0.5 ? Math.ceil(dayCount) : toHundredths(dayCount) / 100;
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
  const days = listMonthsInYear(year).flatMap((month) =>
    timesheet.getMonthTime(month).days.filter((day) => day.vacationDayCount > 0),
  );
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

/** Unused days carry over from the first year that has a status or an override. */
export function calculateVacationYear(
  timesheet: Timesheet,
  year: number,
  today: IsoDate,
): VacationYear {
  const { profile } = timesheet;
  const firstYear = Math.min(
    getYear(findFirstStatusDate(profile) ?? LAST_DATE),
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
