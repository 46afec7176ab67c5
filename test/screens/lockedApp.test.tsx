import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { MILLISECONDS_PER_DAY } from '@/domain/model/dates';
import { NIGHT_RULE, SALARY } from '@/test/buildProfile';
import { createFakeServices, createPickedFile } from '@/test/fakeServices';
import {
  launchAfterTrial,
  launchWithProfile,
  longPressButton,
  openMenuEntry,
  pressControl,
  selectOption,
  waitUntilIdle,
} from '@/test/screenActions';

/** After 31 days it is 13 March. */
const EARNING_PROFILE = {
  payRates: [SALARY],
  rules: [NIGHT_RULE],
  rotation: { pattern: 'NNNNNN-', startDate: '2027-02-01', endDate: '2027-03-31' },
  timePayouts: [{ date: '2027-02-28', minutes: 60 }],
};

async function openPayReport() {
  await openMenuEntry('Berichte');
  await pressControl('Lohn', 'tab');
}

async function openRuleEditor() {
  await openMenuEntry('Regeln');
  await pressControl(/^Night,/);
}

test.each([
  ['the calendar', waitUntilIdle],
  ['a day', () => pressControl(/^Dienstag, 2\. März/)],
  ['the calculation', () => openMenuEntry('Abrechnung')],
  ['the rules', () => openMenuEntry('Regeln')],
  ['the rule editor', openRuleEditor],
  ['the overtime account', () => openMenuEntry('Überstundenkonto')],
  ['the pay report', openPayReport],
])('%s shows no pay after the trial', async (_name, openScreen) => {
  await launchAfterTrial(EARNING_PROFILE);

  await openScreen();

  expect(screen.queryAllByText(/\d\s€/)).toEqual([]);
});

test('a long press offers only manual entry after the trial', async () => {
  await launchAfterTrial();
  await longPressButton('Dienstag, 2. März');

  await pressControl('Ohne Vorlage eintragen');

  expect(screen.getByRole('radio', { name: 'Keine' })).toBeChecked();
});

test('days stay editable after the trial', async () => {
  await launchAfterTrial();
  await pressControl('Dienstag, 2. März');

  await selectOption('Früh');
  await pressControl('Speichern');

  expect(screen.getByLabelText('KW 9, 7,5 h')).toBeOnTheScreen();
});

test('a backup can be made after the trial', async () => {
  const { files } = await launchAfterTrial();
  await openMenuEntry('Import und Export');

  await pressControl('Sicherung erstellen');

  expect(files.sharedFiles).toMatchObject([{ name: 'Schichtwert-Sicherung-2027-03-13.json' }]);
});

test('the trial is checked again when the app returns to the foreground', async () => {
  AppState.addEventListener.mockClear();
  const { clock } = await launchWithProfile();
  clock.milliseconds += 31 * MILLISECONDS_PER_DAY;

  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  });

  expect(screen.getByLabelText('Testphase abgelaufen')).toBeOnTheScreen();
});

test('a reinstall that keeps the secure storage does not restart the trial', async () => {
  const services = await launchAfterTrial();
  services.storage.rows.clear();
  screen.unmount();

  await launchWithProfile({}, services);

  expect(screen.getByLabelText('Testphase abgelaufen')).toBeOnTheScreen();
});

test('a backup of an unlocked app does not unlock another one', async () => {
  const unlockedServices = createFakeServices();
  unlockedServices.billing.isPurchased = true;
  await launchWithProfile({}, unlockedServices);
  await openMenuEntry('Import und Export');
  await pressControl('Sicherung erstellen');
  screen.unmount();
  const { files } = await launchAfterTrial();
  files.pickedFile = createPickedFile(unlockedServices.files.sharedFiles[0].text);

  await openMenuEntry('Import und Export');
  await pressControl('Aus Datei wiederherstellen');
  await pressControl('Wiederherstellen');
  await pressControl('Zurück');

  expect(screen.getByLabelText('Testphase abgelaufen')).toBeOnTheScreen();
});
