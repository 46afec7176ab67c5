import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppEnvironment, useDataStore, useTrialStore } from '@/context/AppContext';
import { FONT_ASSETS } from '@/ui/theme/fonts';

/** Night workers keep the app open past midnight. */
const CLOCK_CHECK_MILLISECONDS = 60_000;

/** Loads the data, the license and the fonts behind the splash screen, and keeps the clock current. */
export function useStartup(): boolean {
  const { dataStore, trialStore } = useAppEnvironment();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isDataSettled = useDataStore((state) => state.loadStatus !== 'loading');
  const isLicenseLoaded = useTrialStore((state) => state.status !== undefined);
  const isStarted = (areFontsLoaded || !!fontError) && isDataSettled && isLicenseLoaded;

  useEffect(() => {
    const { loadLicense, checkClock } = trialStore.getState();
    void dataStore.getState().loadData();
    void loadLicense();
    const interval = setInterval(checkClock, CLOCK_CHECK_MILLISECONDS);
    const appStateSubscription = AppState.addEventListener('change', checkClock);
    return () => {
      clearInterval(interval);
      appStateSubscription.remove();
    };
  }, [dataStore, trialStore]);

  useEffect(() => {
    if (isStarted) SplashScreen.hide();
  }, [isStarted]);

  return isStarted;
}
