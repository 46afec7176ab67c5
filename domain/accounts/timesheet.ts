import { type Holiday, indexActiveHolidays } from '../calendar/holidays';
import { getDayOfMonth, getMonth, getYear, type IsoDate, type IsoMonth } from '../model/dates';
import { getInForce } from '../model/history';
import { memoize } from '../model/memoize';
import { getMonthEndTerms, listChangedDates, type Profile } from '../model/profile';
import type { DayTime } from './dayTime';
import { createLedger, type LedgerMonth, sumMinutesInMonth } from './ledger';
import { calculateMonthTime, type MonthTime } from './monthTime';

/** The hours and balances of one version of a profile, calculated on demand and kept. */
export interface Timesheet {
  profile: Profile;
  calculatedMonths: ReadonlyMap<IsoMonth, MonthTime>;
  /** Returns the active holiday on `date`. */
  findHoliday: (date: IsoDate) => Holiday | undefined;
  getDayTime: (date: IsoDate) => DayTime;
  getMonthTime: (month: IsoMonth) => MonthTime;
  getLedgerMonth: (month: IsoMonth) => LedgerMonth;
}

function listUnaffectedMonths(previous: Timesheet, profile: Profile): MonthTime[] {
  const before = previous.profile;
  if (
    before.holidays !== profile.holidays ||
    before.employmentStartDate !== profile.employmentStartDate ||
    before.employmentEndDate !== profile.employmentEndDate
  ) {
    return [];
  }
  const changedDates = listChangedDates(before.days, profile.days).sort();
  const [firstChangedDate] = changedDates;
  const lastChangedDate = changedDates.at(-1);

  const hasSameDays = ({ sourceRange }: MonthTime) =>
    !firstChangedDate ||
    !lastChangedDate ||
    sourceRange.endDate < firstChangedDate ||
    sourceRange.startDate > lastChangedDate;
  const hasSameTerms = ({ days }: MonthTime) =>
    before.contractTerms === profile.contractTerms ||
    days.every(({ date, terms }) => terms === getInForce(profile.contractTerms, date));
  return [...previous.calculatedMonths.values()].filter(
    (time) => hasSameDays(time) && hasSameTerms(time),
  );
}

/** With `previous`, the months that the edit since then cannot have changed are taken over. */
export function createTimesheet(profile: Profile, previous?: Timesheet): Timesheet {
  const unaffectedMonths = previous ? listUnaffectedMonths(previous, profile) : [];
  const calculatedMonths = new Map(unaffectedMonths.map((time) => [time.month, time]));
  const getHolidays = memoize((year: number) => indexActiveHolidays(profile, year));
  const getMonthTime = memoize(
    (month: IsoMonth) => calculateMonthTime(profile, month, getHolidays(getYear(month))),
    calculatedMonths,
  );

  return {
    profile,
    calculatedMonths,
    findHoliday: (date) => getHolidays(getYear(date)).get(date),
    getDayTime: (date) => {
      const day = getMonthTime(getMonth(date)).days[getDayOfMonth(date) - 1];
      if (!day) throw new RangeError(`date must be a calendar date, received ${date}`);
      return day;
    },
    getMonthTime,
    getLedgerMonth: createLedger(profile, (month) => getMonthTime(month).totals),
  };
}

/** Without a cap the result does not depend on the balance, so earlier months are not calculated. */
export function getPaidOutMinutes({ profile, getLedgerMonth }: Timesheet, month: IsoMonth): number {
  return getMonthEndTerms(profile, month).timeAccountCapMinutes === undefined
    ? sumMinutesInMonth(profile.timePayouts, month)
    : getLedgerMonth(month).paidOutMinutes;
}
