import { describeBackupError } from '@/locales/descriptions/errors';
import { createLocale } from '@/locales/locale';
import { listFixtures, readFixture } from '@/test/fixtureFiles';

import { parseBackup } from './backup';

const BACKUP_TEXT = readFixture('backups/version-1.json');

function describeRefusal(text) {
  try {
    return parseBackup(text);
  } catch (error) {
    return describeBackupError(createLocale('en'), error);
  }
}

test.each(listFixtures('backups', '.json'))('%s opens whole', (path) => {
  const { profiles, settings } = JSON.parse(readFixture(path));

  expect(parseBackup(readFixture(path))).toMatchObject({ profiles, settings });
});

test('a byte order mark and Windows line ends change nothing', () => {
  expect(parseBackup(`\ufeff${BACKUP_TEXT.replaceAll('\n', '\r\n')}`)).toEqual(
    parseBackup(BACKUP_TEXT),
  );
});

test.each([
  [
    'a truncated file',
    BACKUP_TEXT.slice(0, 900),
    'The file is incomplete, or is not a JSON file in UTF-8.',
  ],
  ['another JSON file', '[1, 2]', 'The file is not a Schichtwert backup.'],
  [
    "another app's versioned file",
    '{ "formatVersion": 7 }',
    'The file is not a Schichtwert backup.',
  ],
  [
    'a newer format',
    BACKUP_TEXT.replace('"formatVersion": 1', '"formatVersion": 2'),
    'The backup is from a newer version. Update the app first.',
  ],
  ['a file above 25 MB', BACKUP_TEXT.padEnd(25_000_001), 'The file is larger than 25 MB.'],
  [
    'a day without a date',
    BACKUP_TEXT.replace('"2027-02-03":', '"":'),
    'profile 1, day without a valid date',
  ],
  [
    'a negative percent',
    BACKUP_TEXT.replace('"percent": 25', '"percent": -25'),
    '(profile 1, rule 1): The value cannot be negative.',
  ],
])('%s is refused with its cause', (_title, text, message) => {
  expect(describeRefusal(text)).toContain(message);
});
