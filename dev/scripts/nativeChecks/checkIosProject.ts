import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

const APP_GROUP = { 'com.apple.security.application-groups': ['group.app.evenweek'] };

function readPlist(filePath: string): Record<string, unknown> {
  return JSON.parse(JSON.stringify(plist.parse(readFileSync(filePath, 'utf8'))));
}

export function checkIosTargets(projectDirectory: string): void {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  const targetNames = IOSConfig.Target.getNativeTargets(project).map(([, target]) => target.name);
  const appName = IOSConfig.XcodeUtils.getProjectName(projectDirectory);
  assert.deepEqual(targetNames.sort(), [appName, 'EvenweekWatch', 'ExpoWidgetsTarget']);

  const projectText = readFileSync(project.filepath, 'utf8');
  for (const expectedText of [
    'ExpoWidgetsTarget.appex in Embed Foundation Extensions',
    'EvenweekWatch.app in Embed Watch Content',
    'LogDoseIntent.swift in Sources',
    '_shared/SurfaceSnapshot.swift',
    'PRODUCT_BUNDLE_IDENTIFIER = app.evenweek.widget;',
    'PRODUCT_BUNDLE_IDENTIFIER = app.evenweek.watch;',
  ])
    assert.ok(projectText.includes(expectedText), `project.pbxproj lacks "${expectedText}"`);
}

export function checkIosCapabilities(projectDirectory: string): void {
  const readIosPlist = (relativePath: string): Record<string, unknown> =>
    readPlist(path.join(projectDirectory, 'ios', relativePath));
  assert.deepEqual(readIosPlist('Evenweek/Evenweek.entitlements'), {
    'com.apple.developer.applesignin': ['Default'],
    ...APP_GROUP,
  });
  assert.deepEqual(readIosPlist('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'), APP_GROUP);

  const info = readIosPlist('Evenweek/Info.plist');
  const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), [
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of usageKeys)
    assert.match(String(info[key]), /^Evenweek uses /, `${key} has a library's default text`);
  for (const key of ['UIBackgroundModes', 'NSSupportsLiveActivities', 'NSBonjourServices'])
    assert.equal(info[key], undefined, `Info.plist has the unused key ${key}`);
  assert.match(
    JSON.stringify(info.CFBundleURLTypes),
    /"evenweek".*"com\.googleusercontent\.apps\./,
  );
}
