import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { App } from '@/app/App';
import { selectLanguage } from '@/locales/language';
import { deviceServices } from '@/services/deviceServices';
import { createWidgetTaskHandler, createWidgetUpdater } from '@/widgets/androidWidgets';

const hasWidgets = Platform.OS === 'android';
const services = {
  ...deviceServices,
  widgetUpdater: hasWidgets ? createWidgetUpdater(deviceServices) : undefined,
};
const language = selectLanguage(getLocales().map(({ languageCode }) => languageCode));

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services, language }));
if (hasWidgets) registerWidgetTaskHandler(createWidgetTaskHandler(deviceServices));
