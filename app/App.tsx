import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContext } from '@/context/AppContext';
import type { Language } from '@/locales/language';
import { createLocale } from '@/locales/locale';
import { LocaleContext } from '@/locales/LocaleContext';
import type { Services } from '@/services/services';
import { createDataStore } from '@/store/dataStore';
import { createTrialStore } from '@/store/trialStore';

import { Root } from './Root';

interface Props {
  services: Services;
  language: Language;
}

export function App({ services, language }: Props) {
  const [locale] = useState(() => createLocale(language));
  const [environment] = useState(() => ({
    services,
    dataStore: createDataStore(services),
    trialStore: createTrialStore(services),
  }));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <LocaleContext value={locale}>
            <AppContext value={environment}>
              <Root />
            </AppContext>
          </LocaleContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
