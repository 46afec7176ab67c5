import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fakeServices';
import { fillFields, launchApp, press, readStoredProfile, select } from '@/test/screenActions';

async function startSetup(employmentKind = 'Angestellt') {
  const services = await launchApp();
  await press('Neues Profil');
  await fillFields({ Name: 'Test' });
  await press('Bundesland wählen');
  await select('Hessen');
  await select(employmentKind);
  return services;
}

async function skipSteps(stepCount) {
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) await press('Weiter');
}

test('a preset and a rotation lead from the first launch to a payout in 14 taps', async () => {
  await startSetup();
  await skipSteps(3);
  await fillFields({ 'Brutto je Stunde': '20' });
  await press('Weiter');
  await press(/^Ohne Tarifvertrag/);
  await press('Regeln anlegen');
  await press('Früh, Spät und Nacht anlegen');
  await press('Schichtfolge');
  await select('F F S S N N – –');
  await press('In den Kalender eintragen');

  expect(screen.getByLabelText('2.410,44 € Auszahlung')).toBeOnTheScreen();
});

test('the first step needs a name and a state', async () => {
  await launchApp();
  await press('Neues Profil');

  await press('Weiter');

  expect(screen.getAllByText('Diese Angabe fehlt noch.')).toHaveLength(2);
});

test('going back a step keeps what was typed', async () => {
  await startSetup();
  await press('Weiter');

  await press('Zurück');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Test');
});

test('a civil servant pays into no statutory insurance', async () => {
  const services = await startSetup('Verbeamtet');
  await skipSteps(4);

  await press('Später einrichten');

  expect((await readStoredProfile(services)).taxTerms).toMatchObject([
    { hasHealthInsurance: false, hasPensionInsurance: false, hasUnemploymentInsurance: false },
  ]);
});

test('a Minijob starts with no fixed hours', async () => {
  const services = await startSetup('Minijob');
  await skipSteps(4);

  await press('Später einrichten');

  expect((await readStoredProfile(services)).contractTerms).toMatchObject([
    { weeklyTargetHours: 0 },
  ]);
});

test('an English device starts in English', async () => {
  await launchApp(createFakeServices(), 'en');

  expect(screen.getByLabelText('New profile')).toBeOnTheScreen();
});
