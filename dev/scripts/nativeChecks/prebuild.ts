import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');

const COPIED_PATHS = [
  'package.json',
  'dev/package.json',
  'dev/app.config.ts',
  ...['package.json', 'app.config.ts', 'assets', 'modules', 'plugins', 'targets'].map(
    (name) => `mobile/${name}`,
  ),
];
const LINKED_PATHS = ['node_modules', 'mobile/node_modules', 'dev/node_modules'];

export async function runTool(
  projectDirectory: string,
  commandArguments: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)('npx', ['--no', '--', ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return stdout;
}

/** Copies what prebuild reads to a temporary directory, so that the checkout stays unchanged. */
export async function copyNativeInputs(): Promise<string> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'evenweek-native-'));
  for (const relativePath of COPIED_PATHS)
    await cp(
      path.join(REPOSITORY_DIRECTORY, relativePath),
      path.join(outputDirectory, relativePath),
      { recursive: true },
    );
  for (const relativePath of LINKED_PATHS) {
    const sourcePath = path.join(REPOSITORY_DIRECTORY, relativePath);
    if (existsSync(sourcePath))
      await symlink(sourcePath, path.join(outputDirectory, relativePath), 'junction');
  }
  return outputDirectory;
}
