import { screen } from '@testing-library/react-native';

import * as vacation from '@/domain/accounts/vacation';
import { parseBackup } from '@/formats/backup';
import { buildProfile, NIGHT_RULE } from '@/test/buildProfile';
import {
  launchWithProfile,
  longPressButton,
  openMenuEntry,
  pressControl,
  readStoredProfile,
  restartApp,
} from '@/test/screenActions';
import { openStore } from '@/test/storeActions';

afterEach(() => jest.restoreAllMocks());

async function failOneSave() {
  const services = await launchWithProfile();
  jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('No space left'));
  await longPressButton('Dienstag, 2. Februar');
  return services;
}

test('a failed save is shown, and the edit stays on the screen', async () => {
  await failOneSave();

  expect(screen.getByText(/^Speichern fehlgeschlagen/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Dienstag, 2\. Februar, Früh/)).toBeOnTheScreen();
});

test('a failed save can be retried', async () => {
  const services = await failOneSave();

  await pressControl('Erneut versuchen');

  expect((await readStoredProfile(services)).days).toHaveProperty('2027-02-02');
});

test('a failed load can be retried', async () => {
  const services = await launchWithProfile();
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Database locked'));
  await restartApp(services);

  await pressControl('Erneut versuchen');

  expect(screen.getByLabelText('Februar 2027, Monat wählen')).toBeOnTheScreen();
});

test('after a render error the data can be exported', async () => {
  const { files } = await launchWithProfile({ rules: [NIGHT_RULE] });
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(vacation, 'calculateVacationYear').mockImplementation(() => {
    throw new Error('Planted render error');
  });
  await openMenuEntry('Urlaub');

  await pressControl('Sicherung erstellen');

  expect(parseBackup(files.sharedFiles[0].text).profiles).toEqual([
    buildProfile({ rules: [NIGHT_RULE] }),
  ]);
});

test('the raw data of an unreadable profile can be shared', async () => {
  const services = await launchWithProfile();
  const [{ storageKey }] = (await openStore(services)).getState().appState.profiles;
  services.storage.rows.set(storageKey, 'truncated row');
  await restartApp(services);

  await pressControl('Rohdaten teilen');

  expect(screen.getByText('Profil „Test“ ist nicht lesbar')).toBeOnTheScreen();
  expect(services.files.sharedFiles[0].text).toContain('truncated row');
});
