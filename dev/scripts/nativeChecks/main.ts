import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { checkAndroidPermissions, checkAndroidSurfaces } from './checkAndroidProject';
import { checkIosCapabilities, checkIosTargets } from './checkIosProject';
import { checkSyntax } from './checkSyntax';
import { copyNativeInputs, REPOSITORY_DIRECTORY, runTool } from './prebuild';

interface ExpoModules {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

async function runAutolinking<Result>(
  project: string,
  command: string,
  platform: string,
): Promise<Result> {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(await runTool(path.join(REPOSITORY_DIRECTORY, project), commandArguments));
}

async function checkLocalModules(project: string): Promise<void> {
  const expectedNamesByPlatform = {
    apple: ['dose-queue', 'store-billing'],
    android: ['store-billing'],
  };
  for (const [platform, expectedNames] of Object.entries(expectedNamesByPlatform)) {
    const { modules } = await runAutolinking<ExpoModules>(project, 'resolve', platform);
    for (const name of expectedNames)
      assert.ok(
        modules.some(({ packageName }) => packageName === name),
        `${project} does not link ${name} on ${platform}`,
      );
  }
}

async function listAndroidLibraryDirectories(): Promise<string[]> {
  const { modules } = await runAutolinking<ExpoModules>('mobile', 'resolve', 'android');
  const { dependencies } = await runAutolinking<ReactNativeModules>(
    'mobile',
    'react-native-config',
    'android',
  );
  return [
    ...modules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ];
}

async function checkNativeProjects(): Promise<void> {
  const fileCount = checkSyntax(
    ['modules', 'targets'].map((name) => path.join(REPOSITORY_DIRECTORY, 'mobile', name)),
  );
  console.log(`${fileCount} Swift and Kotlin files parse`);

  const copyDirectory = await copyNativeInputs();
  try {
    for (const project of ['mobile', 'dev']) {
      const projectDirectory = path.join(copyDirectory, project);
      await runTool(projectDirectory, ['expo', 'prebuild', '--no-install']);
      checkIosTargets(projectDirectory);
      checkAndroidSurfaces(projectDirectory);
      await checkLocalModules(project);
      console.log(
        `${project}/ prebuilds with the widgets, watch app, assistants and local modules`,
      );
    }
    const releaseDirectory = path.join(copyDirectory, 'mobile');
    checkIosCapabilities(releaseDirectory);
    await checkAndroidPermissions(releaseDirectory, await listAndroidLibraryDirectories());
    console.log('mobile/ has exactly the expected entitlements and permissions');
  } finally {
    await rm(copyDirectory, { recursive: true });
  }
}

checkNativeProjects().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
