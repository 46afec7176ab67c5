import { validateProfileChange } from '@/domain/model/profileValidation';
import { createShift } from '@/domain/model/shift';
import { buildProfile, NIGHT_RULE, SUNDAY_RULE } from '@/test/buildProfile';

import { setDayEntry } from './dayEdits';
import { deleteShiftType, saveShiftType } from './shiftTypeEdits';

const EARLY = { shifts: ['F'] };

test('a new end from February leaves January and days with their own times', () => {
  const assigned = buildProfile({ days: { '2027-01-29': EARLY, '2027-02-01': EARLY } });
  const [early] = assigned.shiftTypes;
  const profile = setDayEntry(assigned, '2027-02-02', {
    status: 'work',
    shifts: [{ ...createShift(early), end: 900 }],
  });

  const { days } = saveShiftType(profile, { ...early, end: 870 }, '2027-02-01');

  expect(Object.values(days).map(({ shifts }) => shifts[0].end)).toEqual([840, 870, 900]);
});

test('a reassigned day keeps its times', () => {
  const profile = buildProfile({ days: { '2027-02-01': EARLY } });

  const { days } = deleteShiftType(profile, 'F', profile.shiftTypes[1]);

  expect(days['2027-02-01'].shifts).toMatchObject([{ shiftTypeId: 'S', start: 360, end: 840 }]);
});

test('deleting a shift type that a day uses is refused', () => {
  const profile = buildProfile({ days: { '2027-02-01': EARLY } });

  expect(() => validateProfileChange(profile, deleteShiftType(profile, 'F'))).toThrow(
    'unknownShiftType',
  );
});

test('a deleted shift type leaves the rules that it shared, and takes its own with it', () => {
  const profile = buildProfile({
    rules: [
      { ...NIGHT_RULE, shiftCodes: ['N'] },
      { ...SUNDAY_RULE, shiftCodes: ['S', 'N'] },
    ],
  });

  expect(deleteShiftType(profile, 'N').rules).toMatchObject([
    { name: 'Sunday', shiftTypeIds: ['S'] },
  ]);
});
