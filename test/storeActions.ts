import type { Profile } from '@/domain/model/profile';
import type { Services } from '@/services/services';
import { createDataStore } from '@/store/dataStore';

/** Opens the stored data as a launch of the app does. */
export async function openStore(services: Services) {
  const store = createDataStore(services);
  await store.getState().loadData();
  await store.getState().flushWrites();
  return store;
}

/** The last profile becomes the active one. */
export async function storeProfiles(services: Services, ...profiles: Profile[]) {
  const store = await openStore(services);
  for (const profile of profiles) store.getState().addProfile(profile);
  await store.getState().flushWrites();
  return store;
}
