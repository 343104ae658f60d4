import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('../mobile/src/', import.meta.url)) } },
  plugins: [
    {
      // The app imports its migrations as strings.
      name: 'sql-as-text',
      load: async (id) =>
        id.endsWith('.sql')
          ? `export default ${JSON.stringify(await readFile(id, 'utf8'))};`
          : null,
    },
  ],
  test: { globalSetup: '../server/test/globalSetup.ts', testTimeout: 180_000, maxWorkers: 2 },
});
