import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fakeServices';
import {
  fillFields,
  launchApp,
  pressControl,
  readStoredProfile,
  selectOption,
} from '@/test/screenActions';

async function startSetup(employmentKind = 'Angestellt') {
  const services = await launchApp();
  await pressControl('Neues Profil');
  await fillFields({ Name: 'Test' });
  await pressControl('Bundesland wählen');
  await selectOption('Hessen');
  await selectOption(employmentKind);
  return services;
}

async function skipSteps(stepCount) {
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) await pressControl('Weiter');
}

test('a preset and a rotation lead from the first launch to a payout in 14 taps', async () => {
  await startSetup();
  await skipSteps(3);
  await fillFields({ 'Brutto je Stunde': '20' });
  await pressControl('Weiter');
  await pressControl(/^Ohne Tarifvertrag/);
  await pressControl('Regeln anlegen');
  await pressControl('Früh, Spät und Nacht anlegen');
  await pressControl('Schichtfolge');
  await selectOption('F F S S N N – –');
  await pressControl('In den Kalender eintragen');

  expect(screen.getByLabelText('2.410,44 € Auszahlung')).toBeOnTheScreen();
});

test('the first step needs a name and a state', async () => {
  await launchApp();
  await pressControl('Neues Profil');

  await pressControl('Weiter');

  expect(screen.getAllByText('Diese Angabe fehlt noch.')).toHaveLength(2);
});

test('going back a step keeps what was typed', async () => {
  await startSetup();
  await pressControl('Weiter');

  await pressControl('Zurück');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Test');
});

test('a civil servant pays into no statutory insurance', async () => {
  const services = await startSetup('Verbeamtet');
  await skipSteps(4);

  await pressControl('Später einrichten');

  expect((await readStoredProfile(services)).taxTerms).toMatchObject([
    { hasHealthInsurance: false, hasPensionInsurance: false, hasUnemploymentInsurance: false },
  ]);
});

test('a Minijob starts with no fixed hours', async () => {
  const services = await startSetup('Minijob');
  await skipSteps(4);

  await pressControl('Später einrichten');

  expect((await readStoredProfile(services)).contractTerms).toMatchObject([
    { weeklyTargetHours: 0 },
  ]);
});

test('an English device starts in English', async () => {
  await launchApp(createFakeServices(), 'en');

  expect(screen.getByLabelText('New profile')).toBeOnTheScreen();
});
