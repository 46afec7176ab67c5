/** Each function returns the data after one kind of change. `dataStore.ts` commits the result. */
import { type ProfileReference, type Settings, settingsSchema } from '@/domain/model/appState';
import { findById, omitKey, removeById, upsertById } from '@/domain/model/collections';
import type { Profile } from '@/domain/model/profile';
import { parseProfile, validateProfileChange } from '@/domain/model/profileValidation';
import { parseOrThrow } from '@/domain/model/validation';
import type { Backup } from '@/formats/backup';

import type { Data } from './dataState';
import { createProfileKey, type LoadedProfiles } from './storedData';

function createReference({ id, name }: Profile, createId: () => string): ProfileReference {
  return { id, name, storageKey: createProfileKey(createId) };
}

function includesRow(rows: readonly { storageKey: string }[], storageKey: string): boolean {
  return rows.some((row) => row.storageKey === storageKey);
}

export function changeSettings(data: Data, changes: Partial<Settings>): Data {
  const settings = { ...data.appState.settings, ...changes };
  parseOrThrow(settingsSchema, settings);
  return { ...data, appState: { ...data.appState, settings } };
}

/** A new profile also joins the replaced data, so that reverting a restore keeps it. */
export function addProfile(data: Data, profile: Profile, createId: () => string): Data {
  const { profiles, replacedData } = data.appState;
  const reference = createReference(profile, createId);
  const added = {
    ...data,
    profiles: { ...data.profiles, [profile.id]: parseProfile(profile) },
    appState: {
      ...data.appState,
      profiles: [...profiles, reference],
      replacedData: replacedData && {
        ...replacedData,
        profiles: [...replacedData.profiles, reference],
      },
    },
  };
  return changeSettings(added, { activeProfileId: profile.id });
}

export function replaceProfile(data: Data, profile: Profile): Data {
  const { appState } = data;
  const previous = data.profiles[profile.id];
  const reference = findById(appState.profiles, profile.id);
  if (!previous || !reference) throw new RangeError(`No loaded profile has the id ${profile.id}`);
  validateProfileChange(previous, profile);
  const editsRestoredRow =
    appState.isUneditedRestore &&
    !includesRow(appState.replacedData?.profiles ?? [], reference.storageKey);
  const changesAppState = profile.name !== reference.name || editsRestoredRow;
  return {
    ...data,
    profiles: { ...data.profiles, [profile.id]: profile },
    appState: changesAppState
      ? {
          ...appState,
          profiles: upsertById(appState.profiles, { ...reference, name: profile.name }),
          ...(editsRestoredRow && { isUneditedRestore: undefined }),
        }
      : appState,
  };
}

/** A widget that showed the profile follows the active one from now on. */
function unlistProfile(references: ProfileReference[], settings: Settings, profileId: string) {
  const clearIfDeleted = (id: string | undefined) => (id === profileId ? undefined : id);
  const { today, month } = settings.widgets;
  return {
    profiles: removeById(references, profileId),
    settings: {
      ...settings,
      activeProfileId: clearIfDeleted(settings.activeProfileId),
      widgets: {
        today: { ...today, profileId: clearIfDeleted(today.profileId) },
        month: { ...month, profileId: clearIfDeleted(month.profileId) },
      },
    },
  };
}

/** Also removes the copy that the last restore kept for its revert. */
export function deleteProfile(
  { appState, profiles, unreadableRows }: Data,
  profileId: string,
): Data {
  const { replacedData } = appState;
  const keptData =
    replacedData && unlistProfile(replacedData.profiles, replacedData.settings, profileId);
  const deletedKey = findById(appState.profiles, profileId)?.storageKey;
  return {
    profiles: omitKey(profiles, profileId),
    unreadableRows: unreadableRows.filter(({ storageKey }) => storageKey !== deletedKey),
    appState: {
      ...appState,
      ...unlistProfile(appState.profiles, appState.settings, profileId),
      replacedData: keptData?.profiles.length ? keptData : undefined,
    },
  };
}

/** Switches to other profiles and settings, and keeps the current ones for a revert. */
function switchDataSet(
  data: Data,
  references: ProfileReference[],
  settings: Settings,
  loaded: LoadedProfiles,
  createId: () => string,
): Data {
  const { appState } = data;
  const readableReferences = appState.profiles.filter(({ id }) => data.profiles[id]);
  // An unreadable row stays listed until the user deletes it. A new id keeps it apart from its restored copy.
  const unreadableReferences = appState.profiles
    .filter(({ id, storageKey }) => !data.profiles[id] && !includesRow(references, storageKey))
    .map((reference) => ({ ...reference, id: createId() }));
  return {
    profiles: loaded.profiles,
    unreadableRows: [
      ...data.unreadableRows.filter(({ storageKey }) => !includesRow(references, storageKey)),
      ...loaded.unreadableRows,
    ],
    appState: {
      ...appState,
      profiles: [...references, ...unreadableReferences],
      settings,
      isUneditedRestore: undefined,
      replacedData:
        readableReferences.length > 0
          ? { profiles: readableReferences, settings: appState.settings }
          : undefined,
    },
  };
}

/**
 * The restored profiles get new rows, so one write of the app state switches to all of them.
 * A profile that the backup does not hold stays.
 */
export function restoreBackup(data: Data, backup: Backup, createId: () => string): Data {
  const references = [
    ...data.appState.profiles.filter(
      ({ id }) => data.profiles[id] && !findById(backup.profiles, id),
    ),
    ...backup.profiles.map((profile) => createReference(profile, createId)),
  ];
  const profiles = {
    ...data.profiles,
    ...Object.fromEntries(backup.profiles.map((profile) => [profile.id, profile])),
  };
  const restored = switchDataSet(
    data,
    references,
    backup.settings,
    { profiles, unreadableRows: [] },
    createId,
  );
  // After one wrong file and the next, a revert must still return to the user's own data.
  const { replacedData } = (data.appState.isUneditedRestore ? data : restored).appState;
  return { ...restored, appState: { ...restored.appState, replacedData, isUneditedRestore: true } };
}

/** `loaded` holds the profiles of `replacedData`. The revert can itself be reverted. */
export function revertRestore(data: Data, loaded: LoadedProfiles, createId: () => string): Data {
  const { replacedData } = data.appState;
  return replacedData
    ? switchDataSet(data, replacedData.profiles, replacedData.settings, loaded, createId)
    : data;
}
