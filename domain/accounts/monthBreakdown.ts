import { listWeeks } from '../calendar/weeks';
import { sumBy } from '../model/arithmetic';
import type { IsoMonth } from '../model/dates';
import { type DayTime, sumDayTimes, type TimeTotals } from './dayTime';
import type { Timesheet } from './timesheet';

interface WeekHours {
  weekNumber: number;
  /** The whole week, including its days in neighboring months. */
  workedMinutes: number;
  workedInMonthMinutes: number;
}

export interface WeekBreakdown {
  weekNumber: number;
  totals: TimeTotals;
  days: { day: DayTime; totals: TimeTotals }[];
}

export function listWeekHours(timesheet: Timesheet, month: IsoMonth): WeekHours[] {
  return listWeeks(month).map(({ weekNumber, dates }) => {
    const days = dates.map(timesheet.getDayTime);
    return {
      weekNumber,
      workedMinutes: sumBy(days, (day) => day.workedMinutes),
      workedInMonthMinutes: sumBy(days, (day) =>
        day.date.startsWith(month) ? day.workedMinutes : 0,
      ),
    };
  });
}

export function sumTotals(totals: readonly TimeTotals[]): TimeTotals {
  return {
    workedMinutes: sumBy(totals, (item) => item.workedMinutes),
    creditedMinutes: sumBy(totals, (item) => item.creditedMinutes),
    targetMinutes: sumBy(totals, (item) => item.targetMinutes),
    overtimeMinutes: sumBy(totals, (item) => item.overtimeMinutes),
  };
}

/** A day's totals are the growth of the rounded running sum, so that the days add up to the month. */
export function listDayTotals(days: readonly DayTime[]): WeekBreakdown['days'] {
  let before = sumDayTimes([]);
  return days.map((day, index) => {
    const after = sumDayTimes(days.slice(0, index + 1));
    const totals = {
      workedMinutes: after.workedMinutes - before.workedMinutes,
      creditedMinutes: after.creditedMinutes - before.creditedMinutes,
      targetMinutes: after.targetMinutes - before.targetMinutes,
      overtimeMinutes: after.overtimeMinutes - before.overtimeMinutes,
    };
    before = after;
    return { day, totals };
  });
}

export function listWeekBreakdowns(timesheet: Timesheet, month: IsoMonth): WeekBreakdown[] {
  const dayTotals = listDayTotals(timesheet.getMonthTime(month).days);
  return listWeeks(month).map(({ weekNumber, dates }) => {
    const days = dayTotals.filter(({ day }) => dates.includes(day.date));
    return { weekNumber, days, totals: sumTotals(days.map(({ totals }) => totals)) };
  });
}
