import { setDayStatus } from '@/domain/edits/dayEdits';
import { INITIAL_APP_STATE } from '@/domain/model/appState';
import { buildProfile } from '@/test/buildProfile';
import { createFakeServices, createMemoryStorage } from '@/test/fakeServices';
import { openStore, storeProfiles } from '@/test/storeActions';

const ANNA = buildProfile({
  profile: { id: 'anna', name: 'Anna' },
  days: { '2027-02-01': { shifts: ['F'] } },
});
const BERT = buildProfile({ profile: { id: 'bert', name: 'Bert' } });
const CARL = buildProfile({ profile: { id: 'carl', name: 'Carl' } });
const EDITED_ANNA = { ...setDayStatus(ANNA, ['2027-02-02'], 'sick'), name: 'Anne' };
const BACKUP = {
  exportDate: '2027-02-10',
  settings: INITIAL_APP_STATE.settings,
  profiles: [EDITED_ANNA, CARL],
};

/** Each action with its number of writes, the index of the write that commits it, and its result. */
const ACTIONS = [
  ['a restore', (state) => state.restoreBackup(BACKUP), 3, 2, [BERT, EDITED_ANNA, CARL]],
  ['a deletion', (state) => state.deleteProfile('anna'), 2, 0, [BERT]],
  ['a new profile', (state) => state.addProfile(CARL), 2, 1, [ANNA, BERT, CARL]],
  ['an edit with a new name', (state) => state.saveProfile(EDITED_ANNA), 2, 0, [EDITED_ANNA, BERT]],
];

/** Makes the call with `failingIndex`, counted over all of `methodNames`, reject once. */
function failCall(storage, methodNames, failingIndex) {
  let callIndex = 0;
  for (const name of methodNames) {
    const method = storage[name];
    storage[name] = (...parameters) =>
      callIndex++ === failingIndex
        ? Promise.reject(new Error(`${name} failed`))
        : method(...parameters);
  }
}

/** Reads a copy of the rows, as a launch after the app was stopped would. */
async function readProfilesAfterRestart({ storage }) {
  const store = await openStore(createFakeServices(createMemoryStorage(new Map(storage.rows))));
  return Object.values(store.getState().profiles);
}

describe.each(ACTIONS)('%s', (_title, runAction, writeCount, commitIndex, expectedProfiles) => {
  async function runWithFailingWrite(writeIndex) {
    const services = createFakeServices();
    const store = await storeProfiles(services, ANNA, BERT);
    failCall(services.storage, ['setItem', 'removeItem'], writeIndex);
    runAction(store.getState());
    await new Promise((resolve) => store.subscribe((state) => state.hasFailedWrite && resolve()));
    return { services, store };
  }
  const writeIndexes = [...Array(writeCount).keys()];

  test.each(writeIndexes)(
    'stopped before write %i leaves every profile whole',
    async (writeIndex) => {
      const { services } = await runWithFailingWrite(writeIndex);

      expect(await readProfilesAfterRestart(services)).toEqual(
        writeIndex > commitIndex ? expectedProfiles : [ANNA, BERT],
      );
    },
  );

  test.each(writeIndexes)('is completed by a retry after write %i failed', async (writeIndex) => {
    const { services, store } = await runWithFailingWrite(writeIndex);

    await store.getState().flushWrites();

    expect(await readProfilesAfterRestart(services)).toEqual(expectedProfiles);
  });
});

test.each([
  [0, 'failed', 0],
  [1, 'failed', 0],
  [2, 'ready', 1],
  [3, 'ready', 1],
])(
  'a launch whose read %i fails is %s with %i unreadable rows, and loses nothing',
  async (readIndex, loadStatus, unreadableCount) => {
    const services = createFakeServices();
    await storeProfiles(services, ANNA, BERT);
    failCall(services.storage, ['getAllKeys', 'getItem'], readIndex);

    const state = (await openStore(services)).getState();

    expect([state.loadStatus, state.unreadableRows.length]).toEqual([loadStatus, unreadableCount]);
    expect(await readProfilesAfterRestart(services)).toEqual([ANNA, BERT]);
  },
);
