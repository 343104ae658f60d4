import type { Catalogue, LocalDate } from '@evenweek/domain';

import type { Store } from '@/db/store';
import { showUnexpectedError } from '@/design';
import type { SyncEngine } from '@/sync/syncEngine';

import { createPlanWrites, PLAN_INPUT_TOPICS, readPlan } from './queries';

/**
 * Stores the plan at the start and after each change to its inputs, so that the days ahead stay as
 * they are when the week moves on. Returns the stop function.
 *
 * It writes only after a successful sync, so that it cannot overwrite a swap that it has not yet
 * pulled. A pulled plan day never causes a write, so two devices that disagree do not loop.
 */
export function startPlanMaintenance(
  store: Store,
  sync: SyncEngine,
  catalogue: Catalogue,
  today: LocalDate,
): () => void {
  let hasChangedInputs = true;
  const unsubscribeStore = store.subscribe(({ topics }) => {
    if (PLAN_INPUT_TOPICS.some((topic) => topics.has(topic))) hasChangedInputs = true;
  });
  const unsubscribeSync = sync.subscribe(() => {
    if (!hasChangedInputs || sync.getHasFailed()) return;
    hasChangedInputs = false;
    store
      .writeRecords(async (transaction) => {
        const plan = await readPlan(transaction, catalogue, today);
        return plan ? createPlanWrites(plan) : [];
      })
      .catch(showUnexpectedError);
  });
  sync.requestSync();
  return () => {
    unsubscribeStore();
    unsubscribeSync();
  };
}
