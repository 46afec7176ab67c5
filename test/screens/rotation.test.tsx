import { screen } from '@testing-library/react-native';

import {
  fillFields,
  launchWithProfile,
  openMenuEntry,
  pressControl,
  readStoredProfile,
  selectOption,
} from '@/test/screenActions';

async function applyCommonRotation(endText = '31.1.2028') {
  await pressControl('Schichtfolge');
  await selectOption('F F S S N N – –');
  await fillFields({ Bis: endText });
  await pressControl('In den Kalender eintragen');
}

test('a common rotation fills a year', async () => {
  const services = await launchWithProfile();

  await applyCommonRotation();

  expect(Object.keys((await readStoredProfile(services)).days)).toHaveLength(365);
});

test('undo takes back a rotation', async () => {
  const services = await launchWithProfile();
  await applyCommonRotation();

  await pressControl('Rückgängig');

  expect((await readStoredProfile(services)).days).toEqual({});
});

test('a pattern can be built day by day', async () => {
  await launchWithProfile();
  await pressControl('Schichtfolge');
  await pressControl('Nacht anhängen');
  await pressControl('Frei anhängen');

  await pressControl('In den Kalender eintragen');

  expect(screen.getAllByLabelText(/Februar, Nacht/)).toHaveLength(14);
});

test('the last rotation continues where its pattern stopped', async () => {
  await launchWithProfile();
  await applyCommonRotation('3.2.2027');

  await pressControl('Schichtfolge');
  await pressControl(/^Letzte Folge fortsetzen/);
  await pressControl('In den Kalender eintragen');

  expect(screen.getByLabelText(/^Donnerstag, 4\. Februar, Spät/)).toBeOnTheScreen();
});

test('the last rotation fills an incomplete month', async () => {
  const services = await launchWithProfile();
  await applyCommonRotation('3.2.2027');
  await openMenuEntry('Abrechnung');

  await pressControl('Aus Schichtfolge füllen');

  expect(Object.keys((await readStoredProfile(services)).days)).toHaveLength(28);
});
