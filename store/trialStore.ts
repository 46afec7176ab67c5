import { createStore, type StoreApi } from 'zustand/vanilla';

import type { IsoDate } from '@/domain/model/dates';
import { getTrialStatus, type License, type TrialStatus } from '@/domain/model/trial';
import type { Billing, BillingResult } from '@/services/billing';
import { getToday } from '@/services/clock';
import type { Services } from '@/services/services';

const FIRST_LAUNCH_KEY = 'schichtwert.firstLaunch';
const UNLOCKED_KEY = 'schichtwert.unlocked';

/** The state that depends on the clock: the date and the trial. */
export interface TrialState {
  today: IsoDate;
  /** Undefined until `loadLicense` has finished. */
  status: TrialStatus | undefined;
  loadLicense: () => Promise<void>;
  checkClock: () => void;
  /** Rejects with the `BillingError` and leaves the state unchanged when the request fails. */
  requestUnlock: (request: keyof Billing) => Promise<BillingResult>;
}

/** The license lives only in secure storage, so a backup can neither unlock the app nor extend the trial. */
async function readLicense({ secureStorage, clock }: Services): Promise<License> {
  const isUnlocked = (await secureStorage.getItem(UNLOCKED_KEY)) === 'true';
  let firstLaunch = await secureStorage.getItem(FIRST_LAUNCH_KEY);
  if (firstLaunch === null) {
    firstLaunch = new Date(clock.getMilliseconds()).toISOString();
    await secureStorage.setItem(FIRST_LAUNCH_KEY, firstLaunch);
  }
  return { firstLaunchMilliseconds: Date.parse(firstLaunch), isUnlocked };
}

export function createTrialStore(services: Services): StoreApi<TrialState> {
  const { clock, billing, secureStorage } = services;
  // Applies to this launch alone if secure storage fails, so that a buyer is not locked out.
  let license: License = { firstLaunchMilliseconds: clock.getMilliseconds(), isUnlocked: false };

  return createStore<TrialState>((set, get) => ({
    today: getToday(clock),
    status: undefined,

    async loadLicense() {
      license = await readLicense(services).catch(() => license);
      get().checkClock();
      // A purchase on another installation unlocks this one. Without an answer the stored state holds.
      if (!license.isUnlocked)
        await get()
          .requestUnlock('getStatus')
          .catch(() => undefined);
    },

    checkClock: () =>
      set({ today: getToday(clock), status: getTrialStatus(license, clock.getMilliseconds()) }),

    async requestUnlock(request) {
      const result = await billing[request]();
      if (result === 'unlocked') {
        await secureStorage.setItem(UNLOCKED_KEY, 'true');
        license = { ...license, isUnlocked: true };
        get().checkClock();
      }
      return result;
    },
  }));
}
