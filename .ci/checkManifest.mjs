/** Checks the generated Android manifest for its widgets, its permissions and its backup setting. */
import assert from 'node:assert/strict';

import configPlugins from 'expo/config-plugins.js';

const { Manifest } = configPlugins.AndroidConfig;
const document = await Manifest.readAndroidManifestAsync(process.argv[2]);
const application = Manifest.getMainApplicationOrThrow(document);
const listNames = (elements) =>
  elements.filter(({ $ }) => $['tools:node'] !== 'remove').map(({ $ }) => $['android:name']);

assert.equal(application.$['android:allowBackup'], 'false');
assert.deepEqual(listNames(application.receiver), ['.widget.TodayWidget', '.widget.MonthWidget']);
// The holiday refresh uses the network, and a long press vibrates.
assert.deepEqual(listNames(document.manifest['uses-permission']), [
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
]);
