import { createStore, type StoreApi } from 'zustand/vanilla';

import { INITIAL_APP_STATE, type Settings } from '@/domain/model/appState';
import type { IsoDate } from '@/domain/model/dates';
import type { Profile } from '@/domain/model/profile';
import type { Payroll } from '@/domain/statement/payroll';
import type { Backup } from '@/formats/backup';
import type { Services } from '@/services/services';

import {
  addProfile,
  changeSettings,
  deleteProfile,
  replaceProfile,
  restoreBackup,
  revertRestore,
} from './dataChanges';
import { type Data, derivePayroll, listWrites } from './dataState';
import { loadProfiles, loadStoredData } from './storedData';
import { createWriteQueue } from './writeQueue';

/** An action that throws a `ValidationError` has changed nothing. */
export interface DataState extends Data {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** The calculation of the active profile. */
  payroll: Payroll | undefined;
  /** True while an edit exists only in memory because its write failed. */
  hasFailedWrite: boolean;
  loadData: () => Promise<void>;
  /** Resolves true once every edit is stored. It also retries a failed write. */
  flushWrites: () => Promise<boolean>;
  addProfile: (profile: Profile) => void;
  saveProfile: (profile: Profile) => void;
  deleteProfile: (profileId: string) => void;
  changeSettings: (changes: Partial<Settings>) => void;
  recordBackup: (date: IsoDate) => void;
  restoreBackup: (backup: Backup) => void;
  revertRestore: () => Promise<void>;
}

export function createDataStore(services: Services): StoreApi<DataState> {
  const { storage, createId } = services;

  return createStore<DataState>((set, get) => {
    const queue = createWriteQueue(storage, (isSaved) => {
      if (get().hasFailedWrite === isSaved) set({ hasFailedWrite: !isSaved });
    });
    let appStateKey: string | undefined;

    function commitData(data: Data): void {
      if (!appStateKey) throw new Error('Data cannot be changed before loadData has succeeded');
      const { appState, profiles, unreadableRows } = data;
      queue.enqueue(listWrites(get(), data, appStateKey));
      set({ appState, profiles, unreadableRows, payroll: derivePayroll(data, get().payroll) });
    }

    return {
      loadStatus: 'loading',
      appState: INITIAL_APP_STATE,
      profiles: {},
      unreadableRows: [],
      payroll: undefined,
      hasFailedWrite: false,

      async loadData() {
        try {
          const { orphanedKeys, appStateKey: loadedKey, ...data } = await loadStoredData(services);
          appStateKey = loadedKey;
          queue.enqueue(orphanedKeys.map((key) => ({ phase: 'removal', key })));
          set({ ...data, payroll: derivePayroll(data, undefined), loadStatus: 'ready' });
        } catch {
          set({ loadStatus: 'failed' });
        }
      },

      flushWrites: queue.flush,
      addProfile: (profile) => commitData(addProfile(get(), profile, createId)),
      saveProfile: (profile) => commitData(replaceProfile(get(), profile)),
      deleteProfile: (profileId) => commitData(deleteProfile(get(), profileId)),
      changeSettings: (changes) => commitData(changeSettings(get(), changes)),
      recordBackup: (lastBackupDate) =>
        commitData({ ...get(), appState: { ...get().appState, lastBackupDate } }),
      restoreBackup: (backup) => commitData(restoreBackup(get(), backup, createId)),

      async revertRestore() {
        const { replacedData } = get().appState;
        if (!(await queue.flush()))
          throw new Error('A restore cannot be reverted while a write is failing');
        const loaded = await loadProfiles(storage, replacedData?.profiles ?? []);
        if (get().appState.replacedData === replacedData)
          commitData(revertRestore(get(), loaded, createId));
      },
    };
  });
}
