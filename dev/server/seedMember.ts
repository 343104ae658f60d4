import { MAX_PUSH_CHANGE_COUNT, splitIntoBatches, type RecordWrite } from '@evenweek/domain';

import type { CoreDependencies } from '../../server/src/dependencies';
import { readRevisions, writeRecords } from '../../server/src/sync/storeChanges';
import { createDemoHistory } from '../demo/createDemoHistory';

export async function seedRecords(
  dependencies: CoreDependencies,
  userId: string,
  writes: readonly RecordWrite[],
): Promise<void> {
  for (const batch of splitIntoBatches(writes, MAX_PUSH_CHANGE_COUNT))
    await writeRecords(dependencies, userId, batch);
}

/** Writes the demo history, unless the member already has a profile. */
export async function seedDemoMember(
  dependencies: CoreDependencies,
  userId: string,
): Promise<void> {
  const profileRevisions = await readRevisions(dependencies.database, userId, ['profile']);
  if (profileRevisions.size > 0) return;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  await seedRecords(
    dependencies,
    userId,
    createDemoHistory({ nowMs: dependencies.getNowMs(), timeZone, weekCount: 12 }),
  );
}
