import { screen } from '@testing-library/react-native';

import { INITIAL_APP_STATE } from '@/domain/model/appState';
import { serializeBackup } from '@/formats/backup';
import { buildProfile, NIGHT_RULE } from '@/test/buildProfile';
import { createPickedFile } from '@/test/fakeServices';
import {
  launchWithProfile,
  openMenuEntry,
  pressControl,
  readStoredProfile,
} from '@/test/screenActions';

const STORED = { days: { '2027-02-02': { shifts: ['F'] } } };
const BACKUP_TEXT = serializeBackup({
  exportDate: '2027-01-15',
  settings: { ...INITIAL_APP_STATE.settings, activeProfileId: 'profile' },
  profiles: [buildProfile({ profile: { name: 'Gesichert' }, rules: [NIGHT_RULE] })],
});

async function pickFile(file) {
  const services = await launchWithProfile(STORED);
  services.files.pickedFile = file;
  await openMenuEntry('Import und Export');
  await pressControl('Aus Datei wiederherstellen');
  return services;
}

test('a restore says what the file holds and what it replaces', async () => {
  await pickFile(createPickedFile(BACKUP_TEXT));

  expect(
    screen.getByText(
      'Die Sicherung vom 15.01.2027 enthält: Gesichert: 0 Tage, 1 Regel Sie ersetzt auf diesem Gerät: Test: 1 Tag, 0 Regeln',
    ),
  ).toBeOnTheScreen();
});

test('a cancelled restore changes nothing', async () => {
  const services = await pickFile(createPickedFile(BACKUP_TEXT));

  await pressControl('Abbrechen');

  expect(await readStoredProfile(services)).toEqual(buildProfile(STORED));
});

test('a restore can be reverted', async () => {
  const services = await pickFile(createPickedFile(BACKUP_TEXT));
  await pressControl('Wiederherstellen');

  await pressControl('Zum ersetzten Stand wechseln');
  await pressControl('Wechseln');

  expect(await readStoredProfile(services)).toEqual(buildProfile(STORED));
});

test.each([
  ['cut off', createPickedFile(BACKUP_TEXT.slice(0, 200)), /^Die Datei ist unvollständig/],
  ['foreign', createPickedFile('{"events":[]}'), /keine Sicherung von Schichtwert/],
  ['newer', createPickedFile('{"app":"schichtwert","formatVersion":2}'), /neueren Version/],
  ['too large', createPickedFile(BACKUP_TEXT, 26_300_000), /größer als 25 MB/],
])('a file that is %s is refused with its cause', async (_fault, file, expectedMessage) => {
  const services = await pickFile(file);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await readStoredProfile(services)).toEqual(buildProfile(STORED));
});
