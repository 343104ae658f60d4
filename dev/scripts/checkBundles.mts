import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

// Exports the production iOS and Android bundles, and checks that they contain no dev or test file.
const MOBILE_DIRECTORY = fileURLToPath(new URL('../../mobile', import.meta.url));
const PLATFORMS = ['android', 'ios'];
const DEV_OR_TEST_PATH = /(^|\/)(dev|test|e2e|bench)\/|\.(test|spec)\.tsx?$/;

execFileSync(
  'npx',
  ['expo', 'export', '--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])],
  {
    cwd: MOBILE_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

for (const platform of PLATFORMS) {
  const directory = path.join(MOBILE_DIRECTORY, 'dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((fileName) => fileName.endsWith('.hbc'));
  if (!bundleName) throw new Error(`The ${platform} export has no bytecode file in ${directory}`);
  const bundlePath = path.join(directory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const projectSources = sources.filter((source) => !source.includes('node_modules/'));
  if (!projectSources.some((source) => source.endsWith('TodayScreen.tsx')))
    throw new Error(`The ${platform} source map does not list the app's screens`);
  const forbiddenSources = projectSources.filter((source) => DEV_OR_TEST_PATH.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(
      `The ${platform} bundle contains dev or test files: ${forbiddenSources.join(', ')}`,
    );
  console.log(
    `${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB of bytecode, ${projectSources.length} project files, none from dev or test`,
  );
}
