/** What the calendar, the printed month and the widgets show for each day. */
import type { Timesheet } from '../accounts/timesheet';
import { listWorkingTimeHints, type WorkingTimeHint } from '../accounts/workingTimeHints';
import { sumBy } from '../model/arithmetic';
import { findById } from '../model/collections';
import { type IsoDate, type IsoMonth, listDatesInMonth } from '../model/dates';
import type { Appointment, DayStatus } from '../model/day';
import type { Profile } from '../model/profile';
import type { Shift, ShiftType } from '../model/shift';
import type { Holiday } from './holidays';
import { listWeeks } from './weeks';

export interface DaySummary {
  date: IsoDate;
  status: DayStatus | undefined;
  shifts: { shift: Shift; shiftType: ShiftType }[];
  workedMinutes: number;
  holiday: Holiday | undefined;
  appointments: Appointment[];
  hasExpenses: boolean;
  hintTypes: WorkingTimeHint['type'][];
}

export interface GridWeek {
  weekNumber: number;
  workedMinutes: number;
  days: DaySummary[];
}

export function attachShiftTypes(profile: Profile, shifts: readonly Shift[]): DaySummary['shifts'] {
  return shifts.flatMap((shift) => {
    const shiftType = findById(profile.shiftTypes, shift.shiftTypeId);
    return shiftType ? [{ shift, shiftType }] : [];
  });
}

export function summarizeDay(timesheet: Timesheet, date: IsoDate): DaySummary {
  const { profile } = timesheet;
  const { status, shifts = [], appointments = [], expenses = [] } = profile.days[date] ?? {};
  return {
    date,
    status,
    shifts: attachShiftTypes(profile, shifts),
    workedMinutes: timesheet.getDayTime(date).workedMinutes,
    holiday: timesheet.findHoliday(date),
    appointments,
    hasExpenses: expenses.length > 0,
    hintTypes: listWorkingTimeHints(profile, date).map(({ type }) => type),
  };
}

export function buildMonthGrid(timesheet: Timesheet, month: IsoMonth): GridWeek[] {
  return listWeeks(month).map(({ weekNumber, dates }) => {
    const days = dates.map((date) => summarizeDay(timesheet, date));
    return { weekNumber, workedMinutes: sumBy(days, (day) => day.workedMinutes), days };
  });
}

export function listUsedShiftTypes({ days, shiftTypes }: Profile, month: IsoMonth): ShiftType[] {
  const shifts = listDatesInMonth(month).flatMap((date) => days[date]?.shifts ?? []);
  return shiftTypes.filter(({ id }) => shifts.some(({ shiftTypeId }) => shiftTypeId === id));
}
