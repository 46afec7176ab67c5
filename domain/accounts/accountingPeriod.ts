/**
 * Target, credits and overtime accrue only inside an accounting period. Days with a status form
 * groups, split wherever two are more than `MAX_GAP_DAY_COUNT` days apart. A group's period runs
 * from its first to its last rostered day, so an unplanned future creates no minus hours.
 */
import { addDays, type DateRange, type IsoDate } from '../model/dates';
import { type DayEntry, isRostered } from '../model/day';
import type { Profile } from '../model/profile';

export const MAX_GAP_DAY_COUNT = 14;

type OptionalEntry = DayEntry | undefined;

/** Walks away from `edgeDate` until a rostered day or a gap decides whether a period continues. */
function listNeighborEntries(
  days: Profile['days'],
  edgeDate: IsoDate,
  direction: 1 | -1,
): OptionalEntry[] {
  const entries: OptionalEntry[] = [];
  let emptyDayCount = 0;
  while (emptyDayCount < MAX_GAP_DAY_COUNT) {
    const entry = days[addDays(edgeDate, direction * (entries.length + 1))];
    entries.push(entry);
    if (isRostered(entry)) break;
    emptyDayCount = entry?.status ? 0 : emptyDayCount + 1;
  }
  return entries;
}

function flagAccountedEntries(entries: readonly OptionalEntry[]): boolean[] {
  const flags = entries.map(isRostered);
  let lastStatusIndex = 0;
  let lastRosteredIndex: number | undefined;
  entries.forEach((entry, index) => {
    if (!entry?.status) return;
    if (index - lastStatusIndex > MAX_GAP_DAY_COUNT) lastRosteredIndex = undefined;
    lastStatusIndex = index;
    if (!flags[index]) return;
    if (lastRosteredIndex !== undefined && lastRosteredIndex < index - 1) {
      flags.fill(true, lastRosteredIndex, index);
    }
    lastRosteredIndex = index;
  });
  return flags;
}

interface AccountedDays {
  /** For each date of the range, whether it lies in an accounting period. */
  flags: boolean[];
  /** The days that were read. An edit outside them cannot change the flags. */
  sourceRange: DateRange;
}

/** `entries` holds the entry of each date of `range`, in order. */
export function findAccountedDays(
  days: Profile['days'],
  range: DateRange,
  entries: readonly OptionalEntry[],
): AccountedDays {
  const before = listNeighborEntries(days, range.startDate, -1).reverse();
  const after = listNeighborEntries(days, range.endDate, 1);
  return {
    flags: flagAccountedEntries(before.concat(entries, after)).slice(before.length, -after.length),
    sourceRange: {
      startDate: addDays(range.startDate, -before.length),
      endDate: addDays(range.endDate, after.length),
    },
  };
}
