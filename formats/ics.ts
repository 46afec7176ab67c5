import { createEvents, type EventAttributes } from 'ics';

import { toUnixMilliseconds } from '@/domain/calendar/clockChange';
import { attachShiftTypes } from '@/domain/calendar/monthGrid';
import { getFirstDate, getMonth, type IsoDate, LAST_DATE } from '@/domain/model/dates';
import { isWorkedStatus } from '@/domain/model/day';
import { listDayEntries, type Profile } from '@/domain/model/profile';
import { getShiftInterval } from '@/domain/model/shift';

/** Serializes the worked shifts from `today`'s month on. Their ids are stable, so a second import updates them. */
export function serializeIcs(profile: Profile, today: IsoDate): string {
  const events = listDayEntries(profile, {
    startDate: getFirstDate(getMonth(today)),
    endDate: LAST_DATE,
  })
    .filter(({ status }) => isWorkedStatus(status))
    .flatMap(({ date, shifts = [] }) =>
      attachShiftTypes(profile, shifts).map(({ shift, shiftType }, index): EventAttributes => {
        const { start, end } = getShiftInterval(shift);
        return {
          uid: `${profile.id}-${date}-${index}@schichtwert`,
          title: shiftType.name,
          start: toUnixMilliseconds(date, start),
          end: toUnixMilliseconds(date, end),
        };
      }),
    );
  const { error, value } = createEvents(events, { productId: 'Schichtwert' });
  if (!value) throw new Error(`Serializing ${events.length} events failed`, { cause: error });
  return value;
}
