import { screen } from '@testing-library/react-native';

import { SUNDAY_RULE } from '@/test/buildProfile';
import {
  fillFields,
  launchWithProfile,
  openMenuEntry,
  pressControl,
  readStoredProfile,
} from '@/test/screenActions';

const TWO_EARLY_SHIFTS = { '2027-01-29': { shifts: ['F'] }, '2027-02-02': { shifts: ['F'] } };

async function openEarlyShift(scenario) {
  const services = await launchWithProfile(scenario);
  await openMenuEntry('Schichten');
  await pressControl(/^Früh,/);
  return services;
}

test('new times reach only the days from the entered date', async () => {
  const services = await openEarlyShift({ days: TWO_EARLY_SHIFTS });

  await fillFields({ Ende: '14:30', 'Neue Zeiten gelten ab': '1.2.2027' });
  await pressControl('Speichern');

  expect((await readStoredProfile(services)).days).toMatchObject({
    '2027-01-29': { shifts: [{ end: 840 }] },
    '2027-02-02': { shifts: [{ end: 870 }] },
  });
});

test('a shift that is in use cannot simply be deleted', async () => {
  await openEarlyShift({ days: TWO_EARLY_SHIFTS });

  await pressControl('Löschen');

  expect(screen.getByText(/^2 Tage verwenden diese Schicht/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Löschen' })).toBeNull();
});

test('reassigning its days deletes a shift', async () => {
  const services = await openEarlyShift({ days: TWO_EARLY_SHIFTS });
  await pressControl('Löschen');

  await pressControl('Durch Tag ersetzen');

  expect(screen.queryByLabelText(/^Früh,/)).toBeNull();
  expect((await readStoredProfile(services)).days['2027-02-02'].shifts[0].shiftTypeId).toBe('T');
});

test('a rule can be switched off from the shift', async () => {
  const services = await openEarlyShift({ rules: [SUNDAY_RULE] });

  await pressControl('Sunday', 'checkbox');
  await pressControl('Speichern');

  expect((await readStoredProfile(services)).rules[0].shiftTypeIds).toEqual(['S', 'N', 'T', 'L']);
});

test('a code of five characters is refused', async () => {
  await openEarlyShift();

  await fillFields({ Kürzel: 'FRUEH' });
  await pressControl('Speichern');

  expect(screen.getByText('Höchstens 4 Zeichen.')).toBeOnTheScreen();
});
