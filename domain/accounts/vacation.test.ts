import { setDayStatus } from '@/domain/edits/dayEdits';
import { changeContractTerms } from '@/domain/edits/termEdits';
import { listDates } from '@/domain/model/dates';
import { createPayroll } from '@/domain/statement/payroll';
import { buildPayroll, buildProfile } from '@/test/buildProfile';

import { calculateVacationYear } from './vacation';

const VACATION = { status: 'vacation' };

function calculateVacation(scenario, year = 2027) {
  return calculateVacationYear(buildPayroll(scenario), year, '2027-02-10');
}

test('24 and 31 December as half days leave 29 of 30', () => {
  const days = {
    '2026-12-24': { status: 'halfVacation' },
    '2026-12-31': { status: 'halfVacation' },
  };

  expect(calculateVacation({ days }, 2026).remainingDayCount).toBe(29);
});

test('half a day left in 2026 makes 30.5 in 2027', () => {
  const scenario = {
    profile: { vacationYears: { 2026: { entitlementDayCount: 1 } } },
    days: { '2026-12-24': { status: 'halfVacation' } },
  };

  expect(calculateVacation(scenario).remainingDayCount).toBe(30.5);
});

test('two of five vacation days changed to sick leave 27', () => {
  const booked = setDayStatus(
    buildProfile(),
    listDates({ startDate: '2027-02-01', endDate: '2027-02-05' }),
    'vacation',
  );

  const corrected = setDayStatus(booked, ['2027-02-02', '2027-02-03'], 'sick');

  expect(
    calculateVacationYear(createPayroll(corrected), 2027, '2027-02-10').remainingDayCount,
  ).toBe(27);
});

test('days up to today are taken and later ones are planned', () => {
  const days = { '2027-02-09': VACATION, '2027-02-10': VACATION, '2027-02-11': VACATION };

  expect(calculateVacation({ days })).toMatchObject({ takenDayCount: 2, plannedDayCount: 1 });
});

test('a vacation day without a shift on a Sunday uses no entitlement', () => {
  expect(calculateVacation({ days: { '2027-02-07': VACATION } }).remainingDayCount).toBe(30);
});

test.each([
  [{ employmentStartDate: '2027-10-15' }, 5],
  [{ employmentStartDate: '2027-10-01' }, 8],
  [{ employmentStartDate: '2027-07-01' }, 15],
  [{ employmentStartDate: '2027-06-30' }, 30],
  [{ employmentEndDate: '2027-06-30' }, 15],
  [{ employmentEndDate: '2027-07-01' }, 30],
  [{ employmentStartDate: '2027-05-01', employmentEndDate: '2027-08-31' }, 10],
  [{ employmentStartDate: '2028-01-01' }, 0],
])('the employment %j is entitled to %d days', (profile, dayCount) => {
  expect(calculateVacation({ profile }).entitlementDayCount).toBe(dayCount);
});

test.each([
  [false, 33],
  [true, 29],
])(
  'with isCarryOverExpired %s, %d days remain after one day before and one after the expiry',
  (isCarryOverExpired, dayCount) => {
    const profile = { vacationYears: { 2027: { carriedOverDayCount: 5, isCarryOverExpired } } };

    expect(
      calculateVacation({ profile, days: { '2027-03-01': VACATION, '2027-04-01': VACATION } })
        .remainingDayCount,
    ).toBe(dayCount);
  },
);

test('one rostered month without vacation carries nothing over', () => {
  const rotation = { pattern: 'T', startDate: '2026-11-01', endDate: '2026-11-30' };

  expect(calculateVacation({ rotation }).carriedOverDayCount).toBe(0);
});

test('a year that is rostered from the start of the employment carries over', () => {
  const rotation = { pattern: 'T', startDate: '2026-11-01', endDate: '2026-11-30' };
  const profile = { employmentStartDate: '2026-11-01' };

  expect(calculateVacation({ profile, rotation }).carriedOverDayCount).toBe(5);
});

test('30 days until November and 18 from December make 29', () => {
  const profile = changeContractTerms(buildProfile(), '2027-12-01', { vacationDaysPerYear: 18 });

  expect(
    calculateVacationYear(createPayroll(profile), 2027, '2027-02-10').entitlementDayCount,
  ).toBe(29);
});
