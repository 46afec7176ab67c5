import type { Timesheet } from '../accounts/timesheet';
import { findById } from '../model/collections';
import {
  addDays,
  getWeekday,
  type IsoDate,
  type IsoMonth,
  listDates,
  toEpochDay,
  WEEKDAYS,
} from '../model/dates';
import { type DayEntry, isRostered } from '../model/day';
import { isEmployedOn, listStoredDates, type Profile } from '../model/profile';
import type { Rotation } from '../model/records';
import { createShift, type ShiftType } from '../model/shift';
import { updateDays } from './dayEdits';

/** E is an early or day shift, L a late shift, N a night shift, and `-` a day off. */
const COMMON_PATTERNS = {
  continuous8: 'EELLNN--',
  continuous10: 'EELLNN----',
  dayNight: 'EN--',
  threeWeekly: 'EEEEE--LLLLL--NNNNN--',
  twoWeekly: 'EEEEE--LLLLL--',
  weekdays: 'EEEEE--',
};
type CommonPatternId = keyof typeof COMMON_PATTERNS;

const LATE_START = 11 * 60;
const NIGHT_START = 17 * 60;

function getPatternSymbol({ start, end }: ShiftType): string {
  if (start >= NIGHT_START && end < start) return 'N';
  return start >= LATE_START ? 'L' : 'E';
}

/** Lists the common patterns that can be built from `shiftTypes`. */
export function listCommonPatterns(
  shiftTypes: readonly ShiftType[],
): { id: CommonPatternId; pattern: Rotation['pattern'] }[] {
  const findTypeId = (symbol: string) =>
    symbol === '-' ? null : shiftTypes.find((type) => getPatternSymbol(type) === symbol)?.id;
  return (Object.keys(COMMON_PATTERNS) as CommonPatternId[]).flatMap((id) => {
    const pattern = COMMON_PATTERNS[id].split('').map(findTypeId);
    return pattern.every((typeId) => typeId !== undefined) ? [{ id, pattern }] : [];
  });
}

export function hasWholeWeeks(pattern: Rotation['pattern']): boolean {
  return pattern.length > 0 && pattern.length % WEEKDAYS.length === 0;
}

/** Returns the date of the pattern's first day. */
export function getPatternStartDate({
  startDate,
  pattern,
  startsOnMonday,
}: Pick<Rotation, 'startDate' | 'pattern' | 'startsOnMonday'>): IsoDate {
  return startsOnMonday && hasWholeWeeks(pattern)
    ? addDays(startDate, 1 - getWeekday(toEpochDay(startDate)))
    : startDate;
}

/** The pattern repeats in both directions from its first day. */
function getPatternIndex(rotation: Rotation, date: IsoDate): number {
  const { pattern } = rotation;
  const dayOffset = toEpochDay(date) - toEpochDay(getPatternStartDate(rotation));
  return ((dayOffset % pattern.length) + pattern.length) % pattern.length;
}

/** Absences, time off in lieu and shifts with their own times are the user's records, not the plan. */
function isReplaceable({ status, shifts = [] }: DayEntry): boolean {
  return (
    (!status || status === 'work' || status === 'off') && !shifts.some((shift) => shift.hasOwnTimes)
  );
}

/** Lists the weekends and holidays inside an absence that was entered before its days were rostered. */
function listDatesInsideAbsences(timesheet: Timesheet): Set<IsoDate> {
  const { days } = timesheet.profile;
  const absenceDates = listStoredDates(days)
    .filter(
      (date) =>
        !isRostered(days[date]) && days[date]?.status && timesheet.getDayTime(date).isTargetDay,
    )
    .sort();
  const gaps = absenceDates.map((startDate, index) => {
    const endDate = absenceDates[index + 1] ?? startDate;
    const isOneAbsence =
      days[endDate]?.status === days[startDate]?.status &&
      endDate <= addDays(startDate, WEEKDAYS.length);
    return isOneAbsence ? listDates({ startDate, endDate }).slice(1, -1) : [];
  });
  return new Set(
    gaps.filter((gap) => !gap.some((date) => timesheet.getDayTime(date).isTargetDay)).flat(),
  );
}

function writeRotationDays(
  timesheet: Timesheet,
  rotation: Rotation,
  dates: readonly IsoDate[],
): Profile {
  const { profile } = timesheet;
  const replacedDates = dates.filter(
    (date) => isEmployedOn(profile, date) && isReplaceable(profile.days[date] ?? {}),
  );
  const datesInsideAbsences = listDatesInsideAbsences(timesheet);
  return updateDays(profile, replacedDates, ({ status, appointments, expenses }, date) => {
    if (!status && datesInsideAbsences.has(date)) return { appointments, expenses };
    const shiftType = findById(
      profile.shiftTypes,
      rotation.pattern[getPatternIndex(rotation, date)] ?? undefined,
    );
    if (!shiftType) return { status: 'off', appointments, expenses };
    // Without a status, a holiday that cancels a shift is paid.
    if (!rotation.worksOnHolidays && timesheet.findHoliday(date)) return { appointments, expenses };
    return { status: 'work', shifts: [createShift(shiftType)], appointments, expenses };
  });
}

export function applyRotation(timesheet: Timesheet, rotation: Rotation): Profile {
  return { ...writeRotationDays(timesheet, rotation, listDates(rotation)), rotation };
}

/** Writes the rotation to the month's days that have no status. */
export function fillMonthFromRotation(
  timesheet: Timesheet,
  rotation: Rotation,
  month: IsoMonth,
): Profile {
  const emptyDays = timesheet.getMonthTime(month).days.filter(({ status }) => !status);
  return writeRotationDays(
    timesheet,
    rotation,
    emptyDays.map(({ date }) => date),
  );
}

/** Returns the rotation that continues `rotation` without a gap, until `endDate`. */
export function continueRotation(rotation: Rotation, endDate: IsoDate): Rotation {
  const startDate = addDays(rotation.endDate, 1);
  const index = getPatternIndex(rotation, startDate);
  return {
    ...rotation,
    startDate,
    endDate,
    startsOnMonday: false,
    pattern: [...rotation.pattern.slice(index), ...rotation.pattern.slice(0, index)],
  };
}
