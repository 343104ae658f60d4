const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withStringsXml,
} = require('expo/config-plugins');

const METADATA_NAME = 'android.app.shortcuts';
const CAPABILITY_NAME = 'actions.intent.OPEN_APP_FEATURE';
const STRINGS = { log_dose_label: 'Log dose', log_dose_feature: 'log my dose' };

/**
 * `shortcut-fulfillment` makes the assistant run the shortcut's own intent, which has the link. The
 * capability's intent is the fallback for a request that names no feature.
 */
function createShortcutsXml({ android, scheme }) {
  const target = `android:action="android.intent.action.VIEW" android:targetPackage="${android.package}" android:targetClass="${android.package}.MainActivity"`;
  return `<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="${CAPABILITY_NAME}">
    <shortcut-fulfillment>
      <parameter android:name="feature" />
    </shortcut-fulfillment>
    <intent ${target} />
  </capability>
  <shortcut android:shortcutId="log_dose" android:icon="@mipmap/ic_launcher" android:shortcutShortLabel="@string/log_dose_label">
    <intent ${target} android:data="${scheme}://assistant" />
    <capability-binding android:key="${CAPABILITY_NAME}">
      <parameter-binding android:key="feature" android:value="@string/log_dose_feature" />
    </capability-binding>
  </shortcut>
</shortcuts>
`;
}

function withShortcutsFile(config) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const outputDirectory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(path.join(outputDirectory, 'shortcuts.xml'), createShortcutsXml(mod));
      return mod;
    },
  ]);
}

function withShortcutStrings(config) {
  return withStringsXml(config, (mod) => {
    const items = Object.entries(STRINGS).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });
}

function withShortcutsMetadata(config) {
  return withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const otherItems = (activity['meta-data'] ?? []).filter(
      (item) => item.$['android:name'] !== METADATA_NAME,
    );
    activity['meta-data'] = [
      ...otherItems,
      { $: { 'android:name': METADATA_NAME, 'android:resource': '@xml/shortcuts' } },
    ];
    return mod;
  });
}

/** Declares "Log dose" to the Android assistant and to the launcher's long-press menu. */
module.exports = function withAssistantShortcut(config) {
  return withPlugins(config, [withShortcutsFile, withShortcutStrings, withShortcutsMetadata]);
};
