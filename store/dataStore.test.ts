import { createSeededProfile } from '@/bench/seededProfile';
import { setDayEntry, setDayStatus } from '@/domain/edits/dayEdits';
import { createPayroll } from '@/domain/statement/payroll';
import { parseBackup } from '@/formats/backup';
import { buildProfile } from '@/test/buildProfile';
import { createFakeServices } from '@/test/fakeServices';
import { readFixture } from '@/test/fixtureFiles';
import { openStore, storeProfiles } from '@/test/storeActions';

const ANNA = buildProfile({
  profile: { id: 'anna', name: 'Anna' },
  days: { '2027-02-01': { shifts: ['F'] } },
});
const BERT = buildProfile({ profile: { id: 'bert', name: 'Bert' } });
const BACKUP = parseBackup(readFixture('backups/version-1.json'));
let services;

function findKey(text) {
  return [...services.storage.rows].find(
    ([key, row]) => key.includes('/profile/') && row.includes(text),
  )[0];
}

async function readState() {
  return (await openStore(services)).getState();
}

async function runAndFlush(store, action) {
  await action(store.getState());
  await store.getState().flushWrites();
}

beforeEach(() => {
  services = createFakeServices();
});

test('an edit is there after a restart', async () => {
  const store = await storeProfiles(services, ANNA);

  await runAndFlush(store, (state) => state.saveProfile(setDayStatus(ANNA, ['2027-02-02'], 'off')));

  expect((await readState()).profiles.anna.days['2027-02-02']).toEqual({ status: 'off' });
});

test('twenty fully rostered years fit one storage row', async () => {
  await storeProfiles(services, createSeededProfile(20, 1));

  expect(Buffer.byteLength(services.storage.rows.get(findKey('Seeded')))).toBeLessThan(1_900_000);
});

test('an edit that takes a profile past 1.9 MB of UTF-8 is refused and changes nothing', async () => {
  const store = await storeProfiles(services, ANNA);
  const expenses = Array(7000).fill({ category: '€'.repeat(80), amountCents: 1, isTaxable: false });

  expect(() => store.getState().saveProfile(setDayEntry(ANNA, '2027-02-02', { expenses }))).toThrow(
    'profileTooLarge',
  );
  expect(store.getState().profiles.anna).toEqual(ANNA);
});

test('deleting a profile removes every record of it, the copy kept for a revert included', async () => {
  const store = await storeProfiles(services, BERT, ANNA);
  await runAndFlush(store, (state) => state.restoreBackup({ ...BACKUP, profiles: [ANNA, BERT] }));

  await runAndFlush(store, (state) => state.deleteProfile('anna'));

  expect([...services.storage.rows.values()].join()).not.toMatch(/anna/i);
});

test('a backup restored into an empty installation gives identical data and month totals', async () => {
  await runAndFlush(await openStore(services), (state) => state.restoreBackup(BACKUP));

  const { payroll } = await readState();

  expect(payroll.profile).toEqual(BACKUP.profiles[0]);
  expect(payroll.getStatement('2027-02')).toEqual(
    createPayroll(BACKUP.profiles[0]).getStatement('2027-02'),
  );
});

test('a restore can be reverted after a restart', async () => {
  await runAndFlush(await storeProfiles(services, ANNA), (state) => state.restoreBackup(BACKUP));

  await runAndFlush(await openStore(services), (state) => state.revertRestore());

  expect((await readState()).profiles).toEqual({ anna: ANNA });
});

describe.each([
  ['{"app":"schichtwert","formatVersion":1,"profile":{"id"', 'damaged'],
  ['{"app":"schichtwert","formatVersion":2,"profile":{}}', 'newerVersion'],
])('with the unreadable row %s', (row, fault) => {
  let storageKey;

  beforeEach(async () => {
    await storeProfiles(services, ANNA, BERT);
    storageKey = findKey('Anna');
    services.storage.rows.set(storageKey, row);
  });

  test('the fault is named and the other profile opens', async () => {
    expect(await readState()).toMatchObject({
      unreadableRows: [{ storageKey, fault }],
      payroll: { profile: BERT },
    });
  });

  test('two restores leave the row as it is', async () => {
    const store = await openStore(services);

    await runAndFlush(store, (state) => state.restoreBackup({ ...BACKUP, profiles: [ANNA] }));
    await runAndFlush(store, (state) => state.restoreBackup(BACKUP));

    expect((await readState()).unreadableRows).toHaveLength(1);
    expect(services.storage.rows.get(storageKey)).toBe(row);
  });
});

test('with an unreadable app state the profiles open, and it is never overwritten', async () => {
  await storeProfiles(services, ANNA);
  services.storage.rows.set('schichtwert/appState/1', 'damaged');

  await storeProfiles(services, BERT);

  expect(Object.values((await readState()).profiles).map(({ name }) => name)).toEqual([
    'Anna',
    'Bert',
  ]);
  expect(services.storage.rows.get('schichtwert/appState/1')).toBe('damaged');
});

test('after two restores in a row, a revert returns the data from before the first', async () => {
  const store = await storeProfiles(services, ANNA);
  await runAndFlush(store, (state) => state.restoreBackup({ ...BACKUP, profiles: [BERT] }));
  await runAndFlush(store, (state) => state.restoreBackup(BACKUP));

  await runAndFlush(store, (state) => state.revertRestore());

  expect((await readState()).profiles).toEqual({ anna: ANNA });
});

test('restored data that was edited is what the next restore keeps for its revert', async () => {
  const editedBert = setDayStatus(BERT, ['2027-02-02'], 'sick');
  const store = await storeProfiles(services, ANNA);
  await runAndFlush(store, (state) => state.restoreBackup({ ...BACKUP, profiles: [BERT] }));
  await runAndFlush(store, (state) => state.saveProfile(editedBert));
  await runAndFlush(store, (state) => state.restoreBackup(BACKUP));

  await runAndFlush(store, (state) => state.revertRestore());

  expect((await readState()).profiles).toEqual({ anna: ANNA, bert: editedBert });
});

test('a restore keeps a profile that the backup does not hold', async () => {
  const store = await storeProfiles(services, ANNA);

  await runAndFlush(store, (state) => state.restoreBackup({ ...BACKUP, profiles: [BERT] }));

  expect((await readState()).profiles).toEqual({ anna: ANNA, bert: BERT });
});

test('a revert keeps a profile that was added after the restore', async () => {
  const store = await storeProfiles(services, ANNA);
  await runAndFlush(store, (state) => state.restoreBackup(BACKUP));
  await runAndFlush(store, (state) => state.addProfile(BERT));

  await runAndFlush(store, (state) => state.revertRestore());

  expect((await readState()).profiles).toEqual({ anna: ANNA, bert: BERT });
});

test('a revert lists a row only once after it failed to load', async () => {
  await runAndFlush(await storeProfiles(services, ANNA), (state) => state.restoreBackup(BACKUP));
  const { rows } = services.storage;
  const storageKey = findKey('Anna');
  const row = rows.get(storageKey);
  rows.delete(storageKey);
  const store = await openStore(services);
  rows.set(storageKey, row);

  await runAndFlush(store, (state) => state.revertRestore());

  expect((await readState()).profiles).toEqual({ anna: ANNA });
});
