import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import Papa from 'papaparse';

const FIXTURE_DIRECTORY = join(__dirname, 'fixtures');

export function listFixtures(directory, extension) {
  return readdirSync(join(FIXTURE_DIRECTORY, directory))
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => join(directory, fileName));
}

export function readFixture(path) {
  return readFileSync(join(FIXTURE_DIRECTORY, path), 'utf8');
}

export function readCsvFixture(path) {
  return Papa.parse(readFixture(path), { header: true, dynamicTyping: true, skipEmptyLines: true })
    .data;
}
