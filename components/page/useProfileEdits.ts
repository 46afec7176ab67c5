import { useMemo } from 'react';
import type { StoreApi } from 'zustand';

import { useAppEnvironment } from '@/context/AppContext';
import { getActivePayroll } from '@/context/selectors';
import type { Profile } from '@/domain/model/profile';
import { ValidationError } from '@/domain/model/validation';
import type { Payroll } from '@/domain/statement/payroll';
import { describeValidationError } from '@/locales/descriptions/errors';
import type { Locale } from '@/locales/locale';
import { useLocale } from '@/locales/LocaleContext';
import type { DataState } from '@/store/dataStore';
import { dismissToast, showErrorToast, showToast } from '@/ui/Toast';

/** Returns the fields of the active profile that change. */
export type ProfileEdit = (profile: Profile, payroll: Payroll) => Partial<Profile>;

function createProfileEdits(dataStore: StoreApi<DataState>, locale: Locale) {
  /** An undo after a later edit would drop that edit, so it applies only to the latest one. */
  function undoEdit(before: Profile, after: Profile): void {
    dismissToast();
    const { profiles, saveProfile } = dataStore.getState();
    if (profiles[after.id] === after) saveProfile(before);
  }

  /** Saves an edit, or throws a `ValidationError`. With `undoMessage` it shows a toast with Undo. */
  function editProfile(edit: ProfileEdit, undoMessage?: string): void {
    const payroll = getActivePayroll(dataStore.getState());
    const before = payroll.profile;
    const after = { ...before, ...edit(before, payroll) };
    dataStore.getState().saveProfile(after);
    if (undoMessage)
      showToast({
        message: undoMessage,
        action: { label: locale.t('common.undo'), onPress: () => undoEdit(before, after) },
      });
    else dismissToast();
  }

  /** Like `editProfile`, for edits without a form: it shows a refusal as a toast. */
  function tryEditProfile(edit: ProfileEdit, undoMessage?: string): 'cancelled' | undefined {
    try {
      editProfile(edit, undoMessage);
      return undefined;
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
      showErrorToast(describeValidationError(locale, error));
      return 'cancelled';
    }
  }

  return { editProfile, tryEditProfile };
}

export function useProfileEdits() {
  const { dataStore } = useAppEnvironment();
  const locale = useLocale();
  return useMemo(() => createProfileEdits(dataStore, locale), [dataStore, locale]);
}
