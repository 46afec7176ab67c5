import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildProfile } from '@/test/buildProfile';
import { createFakeServices } from '@/test/fakeServices';
import {
  fillFields,
  launchApp,
  launchWithProfile,
  openMenuEntry,
  pressControl,
  selectOption,
} from '@/test/screenActions';
import { storeProfiles } from '@/test/storeActions';

test('acceptance 1: a new Bavarian profile shows 6 January shaded as a holiday', async () => {
  await launchApp();
  await pressControl('Neues Profil');
  await fillFields({ Name: 'Test' });
  await pressControl('Bundesland wählen');
  await selectOption('Bayern');
  for (let stepIndex = 0; stepIndex < 4; stepIndex++) await pressControl('Weiter');
  await pressControl('Später einrichten');

  await pressControl(/Monat wählen/);
  await selectOption('Januar');

  expect(screen.getByLabelText('Mittwoch, 6. Januar, Feiertag: Heilige Drei Könige')).toHaveStyle({
    backgroundColor: '#dadcff',
  });
  expect(screen.getByLabelText('Donnerstag, 7. Januar')).toHaveStyle({
    backgroundColor: '#f0f1fe',
  });
});

test('acceptance 2: a shift from 22:00 to 06:00 with a 30-minute break shows 7.5 h', async () => {
  await launchWithProfile({ shiftTypes: {} });
  await pressControl('Eigene Schicht anlegen');
  await pressControl('Pause hinzufügen');
  await fillFields({
    Name: 'Nacht',
    Kürzel: 'N',
    Beginn: '22',
    Ende: '6',
    'Pause von': '200',
    'Pause bis': '2.30',
  });
  await pressControl('Speichern');

  await pressControl('Dienstag, 2. Februar');
  await selectOption('Nacht');
  await pressControl('Speichern');

  expect(
    within(screen.getByLabelText(/^Dienstag, 2\. Februar/)).getByText('7,5 h'),
  ).toBeOnTheScreen();
});

test('acceptance 8: two appointments show on their day, one of them hatched', async () => {
  await launchWithProfile();
  await pressControl('Dienstag, 2. Februar');
  await pressControl('Neuer Termin');
  await fillFields({ Titel: 'Arzt' });
  await selectOption('Schraffur');
  await pressControl('Neuer Termin');
  fireEvent.changeText(screen.getAllByLabelText('Titel')[1], 'Sport');
  await pressControl('Speichern');

  const day = within(screen.getByLabelText('Dienstag, 2. Februar, Arzt, Sport'));
  expect(day.getByText('Arzt')).toBeOnTheScreen();
  expect(day.getByText('Sport')).toBeOnTheScreen();
  expect(day.getAllByTestId('hatch')).toHaveLength(1);
});

test('acceptance 9: refreshing holidays offline shows an error and keeps the presets', async () => {
  const services = await launchWithProfile({ profile: { state: 'BY' } });
  services.holidaySource.failure = 'offline';
  await openMenuEntry('Feiertage');

  await pressControl('Online abgleichen');

  expect(
    screen.getByText('Du bist offline. Deine Feiertage bleiben, wie sie sind.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Heilige Drei Könige' })).toBeChecked();
});

test("acceptance 11: after a switch the calendar shows only that profile's entries", async () => {
  const services = createFakeServices();
  await storeProfiles(
    services,
    buildProfile({
      profile: { id: 'first', name: 'Erstes' },
      days: { '2027-02-02': { shifts: ['F'] } },
    }),
    buildProfile({
      profile: { id: 'second', name: 'Zweites' },
      days: { '2027-02-03': { shifts: ['N'] } },
    }),
  );
  await launchApp(services);

  await openMenuEntry(/Profil wechseln/);
  await selectOption('Erstes');

  expect(screen.getByLabelText('Dienstag, 2. Februar, Früh 06:00–14:00, 7,5 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mittwoch, 3. Februar')).toBeOnTheScreen();
});
