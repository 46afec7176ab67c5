/** The storage rows, and how they are read. Nothing here writes. */
import {
  type AppState,
  appStateSchema,
  INITIAL_APP_STATE,
  type ProfileReference,
} from '@/domain/model/appState';
import { DocumentError, parseDocument } from '@/domain/model/document';
import type { Profile } from '@/domain/model/profile';
import { parseProfile } from '@/domain/model/profileValidation';
import type { Services } from '@/services/services';
import type { KeyValueStorage } from '@/services/storage';

const PROFILE_KEY_PREFIX = 'schichtwert/profile/';
/** A number follows. An unreadable app state is left as it is, and the next number takes over. */
const APP_STATE_KEY_PREFIX = 'schichtwert/appState/';
const UNKNOWN_PROFILE_NAME = '?';

export interface UnreadableRow {
  storageKey: string;
  fault: 'newerVersion' | 'damaged';
}

export interface LoadedProfiles {
  /** By id. */
  profiles: Record<string, Profile>;
  unreadableRows: UnreadableRow[];
}

interface StoredData extends LoadedProfiles {
  appState: AppState;
  appStateKey: string;
  /** Profile rows that an interrupted restore or deletion left behind. */
  orphanedKeys: string[];
}

export function createProfileKey(createId: () => string): string {
  return PROFILE_KEY_PREFIX + createId();
}

export function listReferencedKeys({ profiles, replacedData }: AppState): string[] {
  return [...profiles, ...(replacedData?.profiles ?? [])].map(({ storageKey }) => storageKey);
}

function toUnreadableRow(storageKey: string, error: unknown): UnreadableRow {
  const isNewer = error instanceof DocumentError && error.fault === 'newerVersion';
  return { storageKey, fault: isNewer ? 'newerVersion' : 'damaged' };
}

/** A row that cannot be read does not keep the others from opening. */
export async function loadProfiles(
  storage: KeyValueStorage,
  references: readonly ProfileReference[],
): Promise<LoadedProfiles> {
  const loaded: LoadedProfiles = { profiles: {}, unreadableRows: [] };
  for (const { id, storageKey } of references) {
    try {
      const { profile } = parseDocument((await storage.getItem(storageKey)) ?? '');
      loaded.profiles[id] = { ...parseProfile(profile), id };
    } catch (error) {
      loaded.unreadableRows.push(toUnreadableRow(storageKey, error));
    }
  }
  return loaded;
}

/** Without an app state, every profile row is listed. Each gets a new id, as two can be copies of one profile. */
async function rebuildFromProfileRows(
  { storage, createId }: Services,
  profileKeys: readonly string[],
) {
  const references = profileKeys.map((storageKey) => ({
    id: createId(),
    name: UNKNOWN_PROFILE_NAME,
    storageKey,
  }));
  const loaded = await loadProfiles(storage, references);
  const profiles = references.map((reference) => ({
    ...reference,
    name: loaded.profiles[reference.id]?.name ?? reference.name,
  }));
  return { ...loaded, appState: { ...INITIAL_APP_STATE, profiles }, orphanedKeys: [] };
}

/** Rejects when the storage itself fails to list its keys or to return the app state. */
export async function loadStoredData(services: Services): Promise<StoredData> {
  const { storage } = services;
  const keys = await storage.getAllKeys();
  const profileKeys = keys.filter((key) => key.startsWith(PROFILE_KEY_PREFIX));
  const appStateKeys = keys.filter((key) => key.startsWith(APP_STATE_KEY_PREFIX));
  const generation = Math.max(
    1,
    ...appStateKeys.map((key) => Number(key.slice(APP_STATE_KEY_PREFIX.length))),
  );
  const appStateKey = `${APP_STATE_KEY_PREFIX}${generation}`;
  const text = await storage.getItem(appStateKey);
  if (text === null)
    return { ...(await rebuildFromProfileRows(services, profileKeys)), appStateKey };

  let appState: AppState;
  try {
    appState = appStateSchema.parse(parseDocument(text).appState);
  } catch (error) {
    const rebuilt = await rebuildFromProfileRows(services, profileKeys);
    const unreadableRows = [...rebuilt.unreadableRows, toUnreadableRow(appStateKey, error)];
    return { ...rebuilt, unreadableRows, appStateKey: `${APP_STATE_KEY_PREFIX}${generation + 1}` };
  }
  const orphanedKeys = profileKeys.filter((key) => !listReferencedKeys(appState).includes(key));
  return {
    ...(await loadProfiles(storage, appState.profiles)),
    appState,
    appStateKey,
    orphanedKeys,
  };
}

/** Returns every row exactly as it is stored, for rescue by hand. A row that fails to load is null. */
export async function serializeRawRows(storage: KeyValueStorage): Promise<string> {
  const rows: Record<string, string | null> = {};
  for (const key of await storage.getAllKeys())
    rows[key] = await storage.getItem(key).catch(() => null);
  return JSON.stringify(rows);
}
