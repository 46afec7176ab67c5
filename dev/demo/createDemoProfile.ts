import { createStarterShiftTypes } from '@/components/shifts/starterShiftTypes';
import { createTimesheet } from '@/domain/accounts/timesheet';
import {
  addAppointment,
  listAbsenceDates,
  setDayStatus,
  updateDays,
} from '@/domain/edits/dayEdits';
import { applyRotation } from '@/domain/edits/rotationEdits';
import {
  addDays,
  addMonths,
  getFirstDate,
  getLastDate,
  getMonday,
  getMonth,
  type IsoDate,
} from '@/domain/model/dates';
import type { Appointment, Expense } from '@/domain/model/day';
import { createProfile, type Profile } from '@/domain/model/profile';
import type { ShiftType } from '@/domain/model/shift';
import { DEFAULT_CONTRACT_TERMS, DEFAULT_TAX_TERMS } from '@/domain/model/terms';
import { buildPreset } from '@/domain/presets/buildPreset';
import { applyPreset } from '@/domain/presets/preset';
import type { Locale } from '@/locales/locale';
import { COLOR_PAIRS } from '@/ui/theme/swatches';

import type { DemoWorker } from './demoWorkers';

const TWELVE_HOUR_SHIFTS: ShiftType[] = [
  {
    id: 'day',
    name: 'Tag',
    code: 'T',
    ...COLOR_PAIRS.orange,
    start: 360,
    end: 1080,
    breaks: [{ start: 720, end: 780 }],
  },
  {
    id: 'night',
    name: 'Nacht',
    code: 'N',
    ...COLOR_PAIRS.purple,
    start: 1080,
    end: 360,
    breaks: [{ start: 0, end: 60 }],
  },
];
const SPORT: Appointment = { title: 'Sport', highlight: 'none', ...COLOR_PAIRS.green };
const DOCTOR: Appointment = { title: 'Arzt', highlight: 'hatch', ...COLOR_PAIRS.pink };
const DAYCARE: Appointment = { title: 'Kita', highlight: 'blink', ...COLOR_PAIRS.sky };
const TAXI: Expense = { category: 'Taxi', amountCents: 2350, isTaxable: false };

/** Offsets are days from the first of the current month. */
const ABSENCES = [
  { offset: -150, dayCount: 21, status: 'vacation' },
  { offset: -75, dayCount: 12, status: 'vacation' },
  { offset: -50, dayCount: 4, status: 'sick' },
  { offset: 24, dayCount: 3, status: 'vacation' },
] as const;
const APPOINTMENTS = [
  { offset: 4, appointment: SPORT },
  { offset: 11, appointment: SPORT },
  { offset: 13, appointment: DOCTOR },
  { offset: 18, appointment: SPORT },
  { offset: 21, appointment: DAYCARE },
];

function addEvents(rostered: Profile, firstDate: IsoDate): Profile {
  let profile = updateDays(rostered, [addDays(firstDate, 8)], (entry) => ({
    ...entry,
    expenses: [TAXI],
  }));
  for (const { offset, dayCount, status } of ABSENCES) {
    const range = {
      startDate: addDays(firstDate, offset),
      endDate: addDays(firstDate, offset + dayCount - 1),
    };
    profile = setDayStatus(profile, listAbsenceDates(createTimesheet(profile), range), status);
  }
  for (const { offset, appointment } of APPOINTMENTS)
    profile = addAppointment(profile, addDays(firstDate, offset), appointment);
  return profile;
}

/** Creates a profile with the twelve months before today's, and three planned months after it. */
export function createDemoProfile(
  worker: DemoWorker,
  locale: Locale,
  today: IsoDate,
  createId: () => string,
): Profile {
  const month = getMonth(today);
  const shiftTypes = worker.has12HourShifts
    ? TWELVE_HOUR_SHIFTS
    : createStarterShiftTypes(locale, createId);
  const emptyProfile = createProfile({
    id: createId(),
    name: worker.name,
    createdAt: `${today}T00:00:00.000Z`,
    contractTerms: [{ ...DEFAULT_CONTRACT_TERMS, ...worker.terms }],
    taxTerms: [{ ...DEFAULT_TAX_TERMS, ...worker.tax }],
    payRates: worker.payRate ? [worker.payRate] : [],
    shiftTypes,
    rules: worker.rules,
    isOpeningBalanceConfirmed: true,
    appointmentTemplates: [{ ...SPORT, id: createId() }],
    expenseTemplates: [{ ...TAXI, id: createId() }],
  });
  const withPreset = worker.preset
    ? applyPreset(emptyProfile, buildPreset(worker.preset), {
        startDate: undefined,
        today,
        createId,
        getRuleName: (key) => locale.t(`presets.ruleNames.${key}`),
      })
    : emptyProfile;
  const rostered = applyRotation(createTimesheet(withPreset), {
    pattern: worker.pattern.split('').map((symbol) => shiftTypes[Number(symbol)]?.id ?? null),
    startDate: getMonday(addDays(getFirstDate(addMonths(month, -12)), 6)),
    endDate: getLastDate(addMonths(month, 3)),
    worksOnHolidays: true,
  });
  return addEvents(rostered, getFirstDate(month));
}
