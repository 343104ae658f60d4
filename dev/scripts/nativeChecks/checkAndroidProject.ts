import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

/** Every permission that the app may request, with its use. */
const PERMISSION_USES = {
  'android.permission.ACCESS_NETWORK_STATE': 'the offline state',
  'android.permission.CAMERA': 'plate photos',
  'android.permission.INTERNET': 'the server',
  'android.permission.MODIFY_AUDIO_SETTINGS': 'audio routing during a call',
  'android.permission.POST_NOTIFICATIONS': 'reminders',
  'android.permission.RECEIVE_BOOT_COMPLETED': 'reminders after a restart',
  'android.permission.RECORD_AUDIO': 'calls',
  'android.permission.VIBRATE': 'haptics',
  'android.permission.WRITE_EXTERNAL_STORAGE': 'the camera on Android 9 and earlier',
  'com.android.vending.BILLING': 'the subscription',
};

export function checkAndroidSurfaces(projectDirectory: string): void {
  const readMainFile = (relativePath: string): string =>
    readFileSync(path.join(projectDirectory, 'android/app/src/main', relativePath), 'utf8');
  const manifest = readMainFile('AndroidManifest.xml');
  assert.match(manifest, /<receiver android:name="\.widget\.DoseWidget" android:exported="false"/);
  assert.match(
    manifest,
    /android:name="android\.app\.shortcuts" android:resource="@xml\/shortcuts"/,
  );
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(
    readMainFile('res/xml/shortcuts.xml'),
    /OPEN_APP_FEATURE.*<shortcut-fulfillment>.*evenweek:\/\/assistant/s,
  );
  assert.match(readMainFile('res/values/strings.xml'), /name="log_dose_feature"/);
}

/** Applies Gradle's manifest merge to the permissions of the app and of the libraries in `libraryDirectories`. */
export async function checkAndroidPermissions(
  projectDirectory: string,
  libraryDirectories: string[],
): Promise<void> {
  const manifestPaths = [path.join(projectDirectory, 'android/app'), ...libraryDirectories]
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  const documents = await Promise.all(
    manifestPaths.map((manifestPath) =>
      AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath),
    ),
  );
  const permissions = documents
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => $);
  const names = new Set(permissions.map((permission) => permission['android:name']));
  for (const permission of permissions) {
    if (permission['tools:node'] === 'remove') names.delete(permission['android:name']);
  }
  assert.deepEqual([...names].sort(), Object.keys(PERMISSION_USES));
}
