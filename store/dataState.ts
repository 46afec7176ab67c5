import type { AppState } from '@/domain/model/appState';
import { serializeRow } from '@/domain/model/document';
import { createPayroll, type Payroll } from '@/domain/statement/payroll';

import { listReferencedKeys, type LoadedProfiles } from './storedData';
import type { Write } from './writeQueue';

/** Everything that is stored, as it is held in memory. */
export interface Data extends LoadedProfiles {
  appState: AppState;
}

/** Returns the calculation of the active profile, or undefined while none is chosen or readable. */
export function derivePayroll(
  { appState, profiles }: Data,
  previous: Payroll | undefined,
): Payroll | undefined {
  const profile = profiles[appState.settings.activeProfileId ?? ''];
  if (!profile) return undefined;
  return profile === previous?.profile ? previous : createPayroll(profile, previous);
}

/** Lists the writes that turn stored `before` into `after`. Throws if a profile no longer fits its row. */
export function listWrites(before: Data, after: Data, appStateKey: string): Write[] {
  const storedKeys = listReferencedKeys(before.appState);
  const writes = after.appState.profiles.flatMap(({ id, storageKey }): Write[] => {
    const profile = after.profiles[id];
    const isStored = profile === before.profiles[id] && storedKeys.includes(storageKey);
    return profile && !isStored
      ? [{ phase: 'profile', key: storageKey, text: serializeRow({ profile }) }]
      : [];
  });
  if (after.appState === before.appState) return writes;

  const keptKeys = listReferencedKeys(after.appState);
  return [
    ...writes,
    { phase: 'appState', key: appStateKey, text: serializeRow({ appState: after.appState }) },
    ...storedKeys
      .filter((key) => !keptKeys.includes(key))
      .map((key): Write => ({ phase: 'removal', key })),
  ];
}
