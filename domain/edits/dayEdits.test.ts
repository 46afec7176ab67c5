import { buildMonthGrid } from '@/domain/calendar/monthGrid';
import { createShift } from '@/domain/model/shift';
import { createPayroll } from '@/domain/statement/payroll';
import { describeDay } from '@/locales/descriptions/days';
import { createLocale } from '@/locales/locale';
import { buildPayroll, buildProfile } from '@/test/buildProfile';

import { listAbsenceDates, setDayStatus, setWorkedShifts } from './dayEdits';

const WEEK = { startDate: '2027-02-01', endDate: '2027-02-07' };

test('an absence in a rostered range marks only the days with shifts', () => {
  const payroll = buildPayroll({ rotation: { pattern: '--F--SS', ...WEEK } });

  expect(listAbsenceDates(payroll, WEEK)).toEqual(['2027-02-03', '2027-02-06', '2027-02-07']);
});

test('an absence in a range without shifts marks the target days that are not off', () => {
  const payroll = buildPayroll({ days: { '2027-02-03': { status: 'off' } } });

  expect(listAbsenceDates(payroll, WEEK)).toEqual([
    '2027-02-01',
    '2027-02-02',
    '2027-02-04',
    '2027-02-05',
  ]);
});

test('a cleared day without appointments or expenses is not stored', () => {
  expect(
    setDayStatus(
      buildProfile({ days: { '2027-02-01': { shifts: ['F'] } } }),
      ['2027-02-01'],
      undefined,
    ).days,
  ).toEqual({});
});

test('a shift is stored and shown on its date in any time zone of the device', () => {
  const empty = buildProfile();

  const profile = setWorkedShifts(empty, '2027-02-01', [createShift(empty.shiftTypes[0])]);

  const [monday] = buildMonthGrid(createPayroll(profile), '2027-02')[0].days;
  expect(describeDay(createLocale('de'), monday)).toMatch(/^Montag, 1\. Februar, Früh 06:00–14:00/);
});
