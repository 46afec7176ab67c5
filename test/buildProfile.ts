/** Builds a stored profile from the scenario format that `test/fixtures/README.md` describes. */
import { listDates } from '@/domain/model/dates';
import { createProfile } from '@/domain/model/profile';
import { createShift } from '@/domain/model/shift';
import {
  contractTermsSchema,
  DEFAULT_CONTRACT_TERMS,
  DEFAULT_TAX_TERMS,
  taxTermsSchema,
} from '@/domain/model/terms';
import { createPayroll } from '@/domain/statement/payroll';

export const HOURLY_WAGE = { type: 'hourly', amountCents: 2000 };
export const SALARY = { type: 'monthly', amountCents: 348000 };
export const NIGHT_RULE = {
  name: 'Night',
  kind: 'night',
  window: { from: '22:00', to: '06:00' },
  percent: 25,
  taxExempt: true,
};
export const SUNDAY_RULE = {
  name: 'Sunday',
  kind: 'sunday',
  weekdays: [7],
  percent: 50,
  taxExempt: true,
};
export const HOLIDAY_RULE = {
  name: 'Holiday',
  kind: 'holiday',
  onHoliday: true,
  percent: 125,
  taxExempt: true,
};
export const FEBRUARY = { startDate: '2027-02-01', endDate: '2027-02-28' };

/** F, S and N have 7.5 worked hours, T has 8 and L has 10. A type's id is its code. */
const DEFAULT_SHIFT_TYPES = {
  F: { name: 'Früh', start: '06:00', end: '14:00', breaks: [{ start: '10:00', end: '10:30' }] },
  S: { name: 'Spät', start: '14:00', end: '22:00', breaks: [{ start: '18:00', end: '18:30' }] },
  N: { name: 'Nacht', start: '22:00', end: '06:00', breaks: [{ start: '02:00', end: '02:30' }] },
  T: { name: 'Tag', start: '08:00', end: '16:30', breaks: [{ start: '12:00', end: '12:30' }] },
  L: { name: 'Lang', start: '07:00', end: '17:45', breaks: [{ start: '12:00', end: '12:45' }] },
};

function toMinutes(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function buildTimes({ start, end, breaks = [] }) {
  return {
    start: toMinutes(start),
    end: toMinutes(end),
    breaks: breaks.map((item) => ({
      ...item,
      start: toMinutes(item.start),
      end: toMinutes(item.end),
    })),
  };
}

function buildShiftType(code, { name = code, ...times }) {
  return {
    id: code,
    name,
    code,
    textColor: '#ffffff',
    backgroundColor: '#3a5bc7',
    ...buildTimes(times),
    ...(times.start === times.end && { is24Hours: true }),
  };
}

export function buildAppointment(title, highlight = 'none') {
  return { title, highlight, textColor: '#000000', backgroundColor: '#ffffff' };
}

function buildRule({ shiftCodes, window, dayStartTime, ...rule }) {
  return {
    id: rule.name,
    ...rule,
    ...(shiftCodes && { shiftTypeIds: shiftCodes }),
    ...(window && { window: { from: toMinutes(window.from), to: toMinutes(window.to) } }),
    ...(dayStartTime && { dayStartTime: toMinutes(dayStartTime) }),
  };
}

function buildDays({ rotation, days = {}, expenses = [] }, shiftTypes) {
  const rotationDays = (rotation ? listDates(rotation) : []).map((date, index) => {
    const code = rotation.pattern[index % rotation.pattern.length];
    return [date, code === '-' ? { status: 'off' } : { shifts: [code] }];
  });
  const entries = {};
  for (const [date, day] of Object.entries({ ...Object.fromEntries(rotationDays), ...days })) {
    if (!day) continue;
    const shifts = day.shifts?.map((code) => createShift(shiftTypes.find(({ id }) => id === code)));
    entries[date] = shifts ? { status: 'work', ...day, shifts } : day;
  }
  for (const { date, amountCents, taxable, category = 'Expense' } of expenses) {
    const expense = { category, amountCents, isTaxable: taxable };
    entries[date] = { ...entries[date], expenses: [...(entries[date]?.expenses ?? []), expense] };
  }
  return entries;
}

function buildMonths({ revenueCents = {}, adjustments = [] }) {
  const months = {};
  for (const [month, cents] of Object.entries(revenueCents))
    months[month] = { revenueCents: cents };
  for (const { month, ...adjustment } of adjustments) {
    months[month] = {
      ...months[month],
      adjustments: [...(months[month]?.adjustments ?? []), adjustment],
    };
  }
  return months;
}

function filterKeys(record, isIncluded) {
  return Object.fromEntries(Object.entries(record).filter(([key]) => isIncluded(key)));
}

export function buildProfile(scenario = {}) {
  const {
    profile: settings = {},
    payRates = [HOURLY_WAGE],
    rules = [],
    timeCorrections = [],
    timePayouts = [],
  } = scenario;
  const shiftTypes = Object.entries(scenario.shiftTypes ?? DEFAULT_SHIFT_TYPES).map(
    ([code, type]) => buildShiftType(code, type),
  );
  const isContractKey = (key) => key in contractTermsSchema.shape;
  const isTaxKey = (key) => key in taxTermsSchema.shape;
  return createProfile({
    id: 'profile',
    name: 'Test',
    createdAt: '2027-01-01T08:00:00.000Z',
    contractTerms: [{ ...DEFAULT_CONTRACT_TERMS, ...filterKeys(settings, isContractKey) }],
    taxTerms: [{ ...DEFAULT_TAX_TERMS, ...filterKeys(settings, isTaxKey) }],
    payRates,
    shiftTypes,
    rules: rules.map(buildRule),
    days: buildDays(scenario, shiftTypes),
    months: buildMonths(scenario),
    timeCorrections: timeCorrections.map((item, index) => ({
      id: `correction-${index}`,
      note: '',
      ...item,
    })),
    timePayouts: timePayouts.map((item, index) => ({ id: `payout-${index}`, ...item })),
    ...filterKeys(settings, (key) => !isContractKey(key) && !isTaxKey(key)),
  });
}

export function buildPayroll(scenario) {
  return createPayroll(buildProfile(scenario));
}
