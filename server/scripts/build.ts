import { build } from 'esbuild';

import packageJson from '../package.json';
import { SERVER_DIRECTORY } from '../src/paths';

// Bundles the server with @evenweek/domain. Packages under "dependencies" stay in node_modules.
await build({
  absWorkingDir: SERVER_DIRECTORY,
  entryPoints: ['src/main.ts', 'src/**/*.worker.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(packageJson.dependencies),
  sourcemap: true,
});
