import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';
import type { Widget } from 'react-native-android-widget';

const APP_ID = 'de.schichtwert.app';
/** Android redraws a widget at most every 30 minutes, and never unless a period is set. */
const WIDGET_UPDATE_MILLISECONDS = 30 * 60_000;
/** AsyncStorage's default of 6 MB is too small for a few large profiles and their revert copies. */
const STORAGE_SIZE_MEGABYTES = 128;

const WIDGET_DEFAULTS = {
  minWidth: '250dp',
  targetCellWidth: 4,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: WIDGET_UPDATE_MILLISECONDS,
} as const;
const WIDGETS: Widget[] = [
  {
    ...WIDGET_DEFAULTS,
    name: 'TodayWidget',
    label: 'Heute und nächste Schicht',
    minHeight: '110dp',
    targetCellHeight: 2,
  },
  {
    ...WIDGET_DEFAULTS,
    name: 'MonthWidget',
    label: 'Monatskalender',
    minHeight: '250dp',
    targetCellHeight: 4,
  },
];

const config: ExpoConfig = {
  name: 'Schichtwert',
  slug: 'schichtwert',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // Nothing may leave the phone, and a cloud backup would upload the stored data.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#272962',
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#fdfdff',
        dark: { backgroundColor: '#13131e' },
      },
    ],
    ['expo-localization', { supportedLocales: ['de', 'en'] }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    ['react-native-android-widget', { widgets: WIDGETS }],
  ],
};

export default withGradleProperties(config, (gradleConfig) => {
  AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    gradleConfig.modResults,
    'AsyncStorage_db_size_in_MB',
    String(STORAGE_SIZE_MEGABYTES),
  );
  return gradleConfig;
});
