import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppEnvironment } from '@/context/AppContext';
import { useToday } from '@/context/selectors';
import { useLocale } from '@/locales/LocaleContext';
import { showErrorToast } from '@/ui/Toast';

import { selectWidgetData } from './widgetData';

/** A series of edits causes one update, after the last of them. */
const DEBOUNCE_MILLISECONDS = 1000;

/** Writes a new snapshot at launch, on a new day, after edits, and at once when the app is left. */
export function useWidgetUpdates(): void {
  const locale = useLocale();
  const { services, dataStore } = useAppEnvironment();
  const today = useToday();

  useEffect(() => {
    const { widgetUpdater } = services;
    if (!widgetUpdater) return undefined;
    let pendingUpdate: ReturnType<typeof setTimeout> | undefined;

    const runPendingUpdate = () => {
      if (pendingUpdate === undefined) return;
      clearTimeout(pendingUpdate);
      pendingUpdate = undefined;
      const data = dataStore.getState();
      widgetUpdater
        .update({
          today: selectWidgetData(locale, data, 'today', today),
          month: selectWidgetData(locale, data, 'month', today),
        })
        .catch(() => showErrorToast(locale.t('widgets.updateFailed')));
    };
    const scheduleUpdate = () => {
      clearTimeout(pendingUpdate);
      pendingUpdate = setTimeout(runPendingUpdate, DEBOUNCE_MILLISECONDS);
    };

    scheduleUpdate();
    const unsubscribeFromData = dataStore.subscribe(scheduleUpdate);
    const appStateSubscription = AppState.addEventListener('change', runPendingUpdate);
    return () => {
      clearTimeout(pendingUpdate);
      unsubscribeFromData();
      appStateSubscription.remove();
    };
  }, [locale, services, dataStore, today]);
}
