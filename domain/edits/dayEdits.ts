import type { Timesheet } from '../accounts/timesheet';
import { findById } from '../model/collections';
import { type DateRange, type IsoDate, listDates } from '../model/dates';
import {
  type Appointment,
  compactDayEntry,
  type DayEntry,
  type DayStatus,
  isDayOff,
} from '../model/day';
import type { Profile } from '../model/profile';
import { createShift, hasSameTimes, type Shift } from '../model/shift';

/** Replaces the entry of each date with the result of `update`. An entry left empty is removed. */
export function updateDays(
  profile: Profile,
  dates: readonly IsoDate[],
  update: (entry: DayEntry, date: IsoDate) => DayEntry,
): Profile {
  const days = { ...profile.days };
  for (const date of dates) {
    const entry = compactDayEntry(update(days[date] ?? {}, date));
    if (entry) days[date] = entry;
    else delete days[date];
  }
  return { ...profile, days };
}

/** Marks a shift whose times the user changed. A shift that the edit left alone stays as it is stored. */
function flagOwnTimes(profile: Profile, date: IsoDate, shift: Shift): Shift {
  const shiftType = findById(profile.shiftTypes, shift.shiftTypeId);
  if (shiftType && hasSameTimes(shift, shiftType)) return createShift(shiftType);
  const stored = profile.days[date]?.shifts?.find(
    (other) => other.shiftTypeId === shift.shiftTypeId && hasSameTimes(other, shift),
  );
  return stored ?? { ...shift, hasOwnTimes: true };
}

export function setDayEntry(profile: Profile, date: IsoDate, entry: DayEntry): Profile {
  const shifts = entry.shifts?.map((shift) => flagOwnTimes(profile, date, shift));
  return updateDays(profile, [date], () => ({ ...entry, shifts }));
}

/** Makes `shifts` the day's work. Without shifts it becomes a rostered day off. */
export function setWorkedShifts(profile: Profile, date: IsoDate, shifts: Shift[]): Profile {
  return updateDays(profile, [date], (entry) => {
    if (entry.status === 'halfVacation') return { ...entry, shifts };
    return { ...entry, status: shifts.length > 0 ? 'work' : 'off', shifts };
  });
}

/** An absence keeps the day's shifts as its plan. A day off or a cleared day drops them. */
export function setDayStatus(
  profile: Profile,
  dates: readonly IsoDate[],
  status: Exclude<DayStatus, 'work'> | undefined,
): Profile {
  const keepsShifts = status !== undefined && !isDayOff(status);
  return updateDays(profile, dates, (entry) => ({
    ...entry,
    status,
    shifts: keepsShifts ? entry.shifts : undefined,
  }));
}

export function addAppointment(profile: Profile, date: IsoDate, appointment: Appointment): Profile {
  return updateDays(profile, [date], (entry) => ({
    ...entry,
    appointments: [...(entry.appointments ?? []), appointment],
  }));
}

/** Lists the days that an absence marks: those with shifts or, if there are none, the target days. */
export function listAbsenceDates(timesheet: Timesheet, range: DateRange): IsoDate[] {
  const days = listDates(range).map(timesheet.getDayTime);
  const shiftDays = days.filter(({ shifts }) => shifts.length > 0);
  const markedDays =
    shiftDays.length > 0
      ? shiftDays
      : days.filter((day) => day.isTargetDay && !isDayOff(day.status));
  return markedDays.map(({ date }) => date);
}
