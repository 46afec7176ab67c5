import { useAppEnvironment } from '@/context/AppContext';
import { useProfile } from '@/context/selectors';
import { mergeOnlineHolidays } from '@/domain/calendar/holidays';
import type { State } from '@/domain/model/terms';
import { useLocale } from '@/locales/LocaleContext';
import { HolidaySourceError } from '@/services/holidaySource';
import { showErrorToast, showToast } from '@/ui/Toast';

export function useHolidayRefresh(): (state: State, year: number) => Promise<void> {
  const { t } = useLocale();
  const { services, dataStore } = useAppEnvironment();
  const profileId = useProfile().id;

  return async (state, year) => {
    try {
      const holidays = await services.holidaySource.fetch(state, year);
      // The user can edit, switch or delete the profile while the request runs.
      const { profiles, saveProfile } = dataStore.getState();
      const profile = profiles[profileId];
      if (profile) saveProfile(mergeOnlineHolidays(profile, state, holidays));
      showToast({ message: t('holidays.refreshed') });
    } catch (error) {
      const reason = error instanceof HolidaySourceError ? error.reason : 'refused';
      showErrorToast(`${t(`holidays.failures.${reason}`)} ${t('holidays.unchanged')}`);
    }
  };
}
