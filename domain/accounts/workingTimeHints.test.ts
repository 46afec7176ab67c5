import { buildProfile } from '@/test/buildProfile';

import { listWorkingTimeHints } from './workingTimeHints';

const DATE = '2027-02-02';

function listHintsForShift(times) {
  return listWorkingTimeHints(
    buildProfile({ shiftTypes: { X: times }, days: { [DATE]: { shifts: ['X'] } } }),
    DATE,
  );
}

test('more than 10 h of work is a long day', () => {
  expect(
    listHintsForShift({ start: '06:00', end: '18:00', breaks: [{ start: '12:00', end: '13:00' }] }),
  ).toEqual([{ type: 'longDay', minutes: 660 }]);
});

test('more than 9 h of work needs 45 minutes of break', () => {
  expect(
    listHintsForShift({ start: '06:00', end: '16:00', breaks: [{ start: '12:00', end: '12:30' }] }),
  ).toEqual([{ type: 'shortBreak', minutes: 30, requiredMinutes: 45 }]);
});

test('a paid break counts as a break', () => {
  expect(
    listHintsForShift({
      start: '06:00',
      end: '14:00',
      breaks: [{ start: '10:00', end: '10:30', isPaid: true }],
    }),
  ).toEqual([]);
});

test('an early shift after a late one leaves 8 h of rest', () => {
  const profile = buildProfile({
    days: { '2027-02-01': { shifts: ['S'] }, [DATE]: { shifts: ['F'] } },
  });

  expect(listWorkingTimeHints(profile, DATE)).toEqual([{ type: 'shortRest', minutes: 480 }]);
});

test("a rate below the year's minimum wage is pointed out", () => {
  const profile = buildProfile({
    payRates: [{ type: 'hourly', amountCents: 1390 }],
    days: { [DATE]: { shifts: ['F'] } },
  });

  expect(listWorkingTimeHints(profile, DATE)).toEqual([
    { type: 'belowMinimumWage', minimumCents: 1460 },
  ]);
});
