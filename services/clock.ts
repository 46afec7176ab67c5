import dayjs from 'dayjs';

import type { IsoDate } from '@/domain/model/dates';

export interface Clock {
  /** Returns Unix time. */
  getMilliseconds: () => number;
}

export const deviceClock: Clock = { getMilliseconds: () => Date.now() };

/** Returns the date that the phone itself shows. */
export function getToday(clock: Clock): IsoDate {
  return dayjs(clock.getMilliseconds()).format('YYYY-MM-DD');
}
