import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';

import {
  addDays,
  getFirstDate,
  getLastDate,
  getMonday,
  type IsoDate,
  type IsoMonth,
  WEEKDAYS,
} from '../model/dates';

dayjs.extend(isoWeek);

export interface Week {
  weekNumber: number;
  /** Monday to Sunday. */
  dates: IsoDate[];
}

/** Lists the ISO weeks that touch `month`. The first and the last can reach into its neighbors. */
export function listWeeks(month: IsoMonth): Week[] {
  const weeks: Week[] = [];
  const lastDate = getLastDate(month);
  for (
    let monday = getMonday(getFirstDate(month));
    monday <= lastDate;
    monday = addDays(monday, 7)
  ) {
    weeks.push({
      weekNumber: dayjs(monday).isoWeek(),
      dates: WEEKDAYS.map((weekday) => addDays(monday, weekday - 1)),
    });
  }
  return weeks;
}
