import type { ExternalDose } from '@evenweek/domain';

import { readLocalValue, upsertLocalValue, useLocalValue, type LocalValue } from '@/db/localValues';
import type { Store, Topic } from '@/db/store';

/** A surface replays only its latest taps. */
const MAX_SETTLED_ID_COUNT = 50;

interface ExternalDoseState {
  /** The taps that wait for the member's confirmation, oldest first. */
  pendingDoses: ExternalDose[];
  /** The taps that were confirmed, discarded or merged, so that a replay does not bring one back. */
  settledIds: string[];
}

export const EXTERNAL_DOSE_STATE: LocalValue<ExternalDoseState> = {
  key: 'externalDoses',
  defaultValue: { pendingDoses: [], settledIds: [] },
};
export const EXTERNAL_DOSE_TOPIC: Topic = `value:${EXTERNAL_DOSE_STATE.key}`;

async function updateState(
  store: Store,
  update: (state: ExternalDoseState) => ExternalDoseState,
): Promise<void> {
  await store.runTransaction(async (transaction) =>
    upsertLocalValue(
      transaction,
      EXTERNAL_DOSE_STATE,
      update(await readLocalValue(transaction, EXTERNAL_DOSE_STATE)),
    ),
  );
  store.notify([EXTERNAL_DOSE_TOPIC]);
}

export function addPendingDose(store: Store, dose: ExternalDose): Promise<void> {
  return updateState(store, (state) => ({ ...state, pendingDoses: [...state.pendingDoses, dose] }));
}

export function settleExternalDose(store: Store, id: string): Promise<void> {
  return updateState(store, ({ pendingDoses, settledIds }) => ({
    pendingDoses: pendingDoses.filter((dose) => dose.id !== id),
    settledIds: [...settledIds, id].slice(-MAX_SETTLED_ID_COUNT),
  }));
}

/** Returns undefined while loading. */
export function usePendingDoses(): ExternalDose[] | undefined {
  return useLocalValue(EXTERNAL_DOSE_STATE)?.pendingDoses;
}
