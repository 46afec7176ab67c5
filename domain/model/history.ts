/** A history is a list of entries, each in force from its `validFrom` until the next one starts. */
import { z } from 'zod';

import type { IsoDate } from './dates';
import { addIssue } from './validation';

export interface Dated {
  /** Without a date, the entry covers all days before the next entry. */
  validFrom?: IsoDate;
}

function getSortKey(entry: Dated): string {
  return entry.validFrom ?? '';
}

export function createHistorySchema<Entry extends Dated>(entrySchema: z.ZodType<Entry>) {
  return z.array(entrySchema).superRefine((entries, context) => {
    entries.forEach((entry, index) => {
      const previous = entries[index - 1];
      if (previous && getSortKey(previous) >= getSortKey(entry)) {
        addIssue(context, 'duplicateDate', [index, 'validFrom']);
      }
    });
  });
}

export function findInForce<Entry extends Dated>(
  history: readonly Entry[],
  date: IsoDate,
): Entry | undefined {
  for (let index = history.length - 1; index >= 0; index--) {
    const entry = history[index];
    if (entry && (entry.validFrom === undefined || entry.validFrom <= date)) return entry;
  }
  return undefined;
}

/** Like `findInForce`, for the histories whose first entry has no `validFrom`. */
export function getInForce<Entry extends Dated>(history: readonly Entry[], date: IsoDate): Entry {
  const entry = findInForce(history, date);
  if (!entry) throw new RangeError(`history has no entry in force on date ${date}`);
  return entry;
}

/** Inserts `entry` at its date. With `replacedIndex`, it corrects the entry at that index. */
export function saveHistoryEntry<Entry extends Dated>(
  history: readonly Entry[],
  entry: Entry,
  replacedIndex?: number,
): Entry[] {
  return [...history.filter((_, index) => index !== replacedIndex), entry].sort((left, right) =>
    getSortKey(left) < getSortKey(right) ? -1 : 1,
  );
}

/** Applies `change` to every day from `startDate` on, or to all days when it is undefined. */
export function changeHistoryFrom<Entry extends Dated>(
  history: readonly Entry[],
  startDate: IsoDate | undefined,
  change: (entry: Entry) => Entry,
): Entry[] {
  if (startDate === undefined) return history.map(change);
  const inForce = findInForce(history, startDate);
  const needsSplit = inForce !== undefined && inForce.validFrom !== startDate;
  const entries = needsSplit
    ? saveHistoryEntry(history, { ...inForce, validFrom: startDate })
    : history;
  return entries.map((entry) => (getSortKey(entry) >= startDate ? change(entry) : entry));
}
