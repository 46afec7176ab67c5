import fc from 'fast-check';

import { INITIAL_APP_STATE } from '@/domain/model/appState';
import { DocumentError } from '@/domain/model/document';
import { ValidationError } from '@/domain/model/validation';
import { createPayroll } from '@/domain/statement/payroll';
import { parseBackup, serializeBackup } from '@/formats/backup';
import { buildProfile } from '@/test/buildProfile';
import { readFixture } from '@/test/fixtureFiles';

import { checkProperty, scenarioArbitrary } from './arbitraries';

const BACKUP_TEXT = readFixture('backups/version-1.json');
const ODD_VALUES = [
  undefined,
  null,
  '',
  'x',
  '2027-02-30',
  '1999-12-31',
  -1,
  0,
  0.5,
  1439,
  1e8,
  1e21,
  true,
  [],
  {},
];

function listPaths(value, path = []) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...path, key],
    ...listPaths(child, [...path, key]),
  ]);
}

function replaceValue(path, value) {
  const document = JSON.parse(BACKUP_TEXT);
  path.slice(0, -1).reduce((parent, key) => parent[key], document)[path.at(-1)] = value;
  return JSON.stringify(document);
}

/** Tells whether the text is refused with a known error, or gives profiles that calculate. */
function isHandled(text) {
  let backup;
  try {
    backup = parseBackup(text);
  } catch (error) {
    return error instanceof ValidationError || error instanceof DocumentError;
  }
  return backup.profiles.every((profile) =>
    Number.isSafeInteger(createPayroll(profile).getStatement('2027-02').payoutCents),
  );
}

test('backup then restore returns equal data', () => {
  checkProperty([scenarioArbitrary], (scenario) => {
    const backup = {
      exportDate: '2027-02-10',
      settings: INITIAL_APP_STATE.settings,
      profiles: [buildProfile(scenario)],
    };

    expect(parseBackup(serializeBackup(backup))).toEqual(backup);
  });
});

test('a backup with any one value replaced is refused or calculates', () => {
  checkProperty(
    [fc.constantFrom(...listPaths(JSON.parse(BACKUP_TEXT))), fc.constantFrom(...ODD_VALUES)],
    (path, value) => {
      expect(isHandled(replaceValue(path, value))).toBe(true);
    },
    2500,
  );
});

test('a backup with characters cut out is refused or calculates', () => {
  checkProperty(
    [fc.nat(BACKUP_TEXT.length), fc.integer({ min: 1, max: 40 })],
    (index, length) => {
      expect(isHandled(BACKUP_TEXT.slice(0, index) + BACKUP_TEXT.slice(index + length))).toBe(true);
    },
    1000,
  );
});
