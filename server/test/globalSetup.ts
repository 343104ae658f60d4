import type { TestProject } from 'vitest/node';

import { createMigratedDatabase } from './databases';

declare module 'vitest' {
  interface ProvidedContext {
    databaseUrl: string;
  }
}

/** One migrated database serves a whole run. Tests are isolated by using separate members. */
export default async function createRunDatabase(
  project: TestProject,
): Promise<() => Promise<void>> {
  const { databaseUrl, drop } = await createMigratedDatabase();
  project.provide('databaseUrl', databaseUrl);
  return drop;
}
