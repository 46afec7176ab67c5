import { calculateDayEarnings } from '@/domain/earnings/dayEarnings';
import { rotationSchema } from '@/domain/model/records';
import { createPayroll } from '@/domain/statement/payroll';
import { buildPayroll, buildProfile } from '@/test/buildProfile';

import { setDayEntry } from './dayEdits';
import { applyRotation, continueRotation, fillMonthFromRotation } from './rotationEdits';

const ROTATION = {
  pattern: ['F', 'F', 'S', 'S', 'N', 'N', null, null],
  startDate: '2027-01-04',
  endDate: '2027-12-31',
  worksOnHolidays: true,
};

function listCodes({ days }, dates) {
  return dates.map((date) => days[date].shifts?.[0].shiftTypeId ?? days[date].status);
}

test('FFSSNN-- from 4 January keeps its rhythm through both clock changes', () => {
  const profile = applyRotation(buildPayroll(), ROTATION);

  expect(
    listCodes(profile, ['2027-01-10', '2027-03-28', '2027-03-29', '2027-10-31', '2027-12-31']),
  ).toEqual(['off', 'S', 'N', 'N', 'F']);
});

test.each([
  [140, true],
  [141, false],
])('a pattern of %i days is valid: %s', (dayCount, isValid) => {
  expect(
    rotationSchema.safeParse({ ...ROTATION, pattern: Array(dayCount).fill('F') }).success,
  ).toBe(isValid);
});

test('a rotation keeps an absence', () => {
  const profile = applyRotation(
    buildPayroll({ days: { '2027-01-05': { status: 'vacation' } } }),
    ROTATION,
  );

  expect(profile.days['2027-01-05'].status).toBe('vacation');
});

test('a rotation keeps a shift with its own times', () => {
  const edited = setDayEntry(buildProfile(), '2027-01-05', {
    status: 'work',
    shifts: [{ shiftTypeId: 'T', start: 540, end: 900, breaks: [] }],
  });

  expect(applyRotation(createPayroll(edited), ROTATION).days['2027-01-05'].shifts).toMatchObject([
    { start: 540, end: 900 },
  ]);
});

test('a rotation keeps the expenses of a day whose shift it replaces', () => {
  const payroll = buildPayroll({
    days: { '2027-01-05': { shifts: ['T'] } },
    expenses: [{ date: '2027-01-05', amountCents: 900, taxable: false }],
  });

  expect(applyRotation(payroll, ROTATION).days['2027-01-05']).toMatchObject({
    shifts: [{ shiftTypeId: 'F' }],
    expenses: [{ amountCents: 900 }],
  });
});

test('a holiday that is not worked has no status and is paid', () => {
  const rotation = {
    pattern: ['T'],
    startDate: '2027-05-03',
    endDate: '2027-05-07',
    worksOnHolidays: false,
  };

  const { lines } = calculateDayEarnings(
    createPayroll(applyRotation(buildPayroll(), rotation)),
    '2027-05-06',
  );

  expect(lines).toMatchObject([{ kind: 'holidayPay', amountCents: 16000 }]);
});

test('a continued rotation starts where the last one stopped', () => {
  expect(continueRotation(ROTATION, '2028-12-31')).toMatchObject({
    startDate: '2028-01-01',
    pattern: ['S', 'S', 'N', 'N', null, null, 'F', 'F'],
  });
});

test('a month before the rotation is filled backwards in the same rhythm', () => {
  const profile = fillMonthFromRotation(
    buildPayroll({ days: { '2026-12-29': { shifts: ['T'] } } }),
    ROTATION,
    '2026-12',
  );

  expect(listCodes(profile, ['2026-12-26', '2026-12-27', '2026-12-29', '2026-12-31'])).toEqual([
    'off',
    'F',
    'T',
    'N',
  ]);
});

test('a rotation puts no shift on the weekend inside a vacation that was booked earlier', () => {
  const days = { '2027-01-15': { status: 'vacation' }, '2027-01-18': { status: 'vacation' } };

  const profile = applyRotation(buildPayroll({ days }), ROTATION);

  expect([profile.days['2027-01-16'], profile.days['2027-01-17']]).toEqual([undefined, undefined]);
});

test('a weekly pattern from a Friday keeps its weekend free', () => {
  const pattern = ['F', 'F', 'F', 'F', 'F', null, null];
  const rotation = { ...ROTATION, pattern, startDate: '2027-01-08', startsOnMonday: true };

  const profile = applyRotation(buildPayroll(), rotation);

  expect(listCodes(profile, ['2027-01-08', '2027-01-09', '2027-01-11'])).toEqual(['F', 'off', 'F']);
});
