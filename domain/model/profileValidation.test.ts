import { setWorkedShifts } from '@/domain/edits/dayEdits';
import { buildProfile, HOURLY_WAGE, NIGHT_RULE, SALARY } from '@/test/buildProfile';

import { parseProfile, validateProfileChange } from './profileValidation';
import { createShift } from './shift';

function findErrorCode(scenario) {
  try {
    parseProfile(buildProfile(scenario));
    return undefined;
  } catch (error) {
    return error.code;
  }
}

test.each([
  ['a break outside the shift', [{ start: '15:00', end: '15:30' }], 'breakOutsideShift'],
  ['a break that runs past the end', [{ start: '13:45', end: '14:15' }], 'breakOutsideShift'],
  [
    'overlapping breaks',
    [
      { start: '10:00', end: '10:30' },
      { start: '10:15', end: '11:00' },
    ],
    'breakOverlap',
  ],
  ['a break as long as the shift', [{ start: '06:00', end: '14:00' }], 'breakFillsShift'],
])('%s is refused', (_title, breaks, code) => {
  expect(findErrorCode({ shiftTypes: { F: { start: '06:00', end: '14:00', breaks } } })).toBe(code);
});

test.each([
  ['both a percent and an amount', { amountCents: 100 }, 'percentOrAmount'],
  ['a percent above 1,000', { percent: 1000.01 }, 'percentTooLarge'],
  ['a negative percent', { percent: -1 }, 'negative'],
  ['an empty window', { window: { from: '22:00', to: '22:00' } }, 'equalTimes'],
  ['a minimum longer than its window', { minimumMinutes: 481 }, 'minimumExceedsWindow'],
  [
    'an extension that its window never reaches',
    { window: { from: '18:00', to: '22:00' }, extendsUntil4Am: true },
    'windowEndsBeforeMidnight',
  ],
  ['an end before its start', { validFrom: '2027-02-01', validTo: '2027-01-31' }, 'endBeforeStart'],
  [
    'months outside its dates',
    { validFrom: '2027-02-01', validTo: '2027-03-31', months: [11] },
    'monthsOutsideValidity',
  ],
  ['no shift type', { shiftCodes: [] }, 'ruleNeedsShiftType'],
  ['an unknown shift type', { shiftCodes: ['X'] }, 'unknownShiftType'],
  ['the kind holiday and no day', { kind: 'holiday' }, 'noDaySelected'],
])('a rule with %s is refused', (_title, fields, code) => {
  expect(findErrorCode({ rules: [{ ...NIGHT_RULE, ...fields }] })).toBe(code);
});

test.each([
  [
    'two overlapping shifts on a day',
    { days: { '2027-02-01': { shifts: ['F', 'T'] } } },
    'shiftOverlap',
  ],
  [
    'three shifts on a day',
    { days: { '2027-02-01': { shifts: ['F', 'S', 'N'] } } },
    'tooManyShifts',
  ],
  ['a day in 2100', { days: { '2100-01-01': { shifts: ['F'] } } }, 'dateOutOfRange'],
  [
    'an hourly wage above 1,000 €',
    { payRates: [{ type: 'hourly', amountCents: 100001 }] },
    'hourlyRateTooLarge',
  ],
  [
    'a change of pay type in mid-month',
    { payRates: [HOURLY_WAGE, { ...SALARY, validFrom: '2027-02-15' }] },
    'payTypeChangeInMonth',
  ],
  [
    'a salary without fixed hours',
    { profile: { weeklyTargetHours: 0 }, payRates: [SALARY] },
    'salaryNeedsWeeklyHours',
  ],
  [
    'an employment that ends before it starts',
    { profile: { employmentStartDate: '2027-02-01', employmentEndDate: '2027-01-01' } },
    'endBeforeStart',
  ],
])('%s is refused', (_title, scenario, code) => {
  expect(findErrorCode(scenario)).toBe(code);
});

test("an edit is refused when its shift begins before the previous night's has ended", () => {
  const before = buildProfile({
    shiftTypes: { N: { start: '22:00', end: '06:15' }, F: { start: '06:00', end: '14:00' } },
    days: { '2027-02-01': { shifts: ['N'] } },
  });
  const after = setWorkedShifts(before, '2027-02-02', [createShift(before.shiftTypes[1])]);

  expect(() => validateProfileChange(before, after)).toThrow(
    '"shiftOverlap" at path "days.2027-02-02"',
  );
});

test('shifts that only touch are accepted', () => {
  expect(
    findErrorCode({
      days: { '2027-02-01': { shifts: ['S', 'N'] }, '2027-02-02': { shifts: ['F'] } },
    }),
  ).toBeUndefined();
});
