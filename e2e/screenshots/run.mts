import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- <directory> [test file filters]');
  process.exit(2);
}

const { status } = spawnSync(
  'npx',
  [
    'playwright',
    'test',
    '--config=e2e/playwright.config.ts',
    '--project=screenshots',
    ...playwrightArguments,
  ],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
  },
);
process.exit(status ?? 1);
