import { createSignedOutSnapshot, type ExternalDose } from '@evenweek/domain';

import { createSerialQueue } from '@/createSerialQueue';
import type { Store } from '@/db/store';
import type { Services } from '@/services/services';

import { readSurfaceSnapshot } from './readSurfaceSnapshot';
import { submitExternalDose } from './submitExternalDose';

export interface SurfaceSync {
  /** Handles the queued taps, then publishes the snapshot. Returns the taps that were logged. */
  syncSurfaces: () => Promise<ExternalDose[]>;
  /** Publishes the signed-out state, after which `syncSurfaces` does nothing. */
  endSession: () => Promise<void>;
}

export function createSurfaceSync(
  { surfaces, locale }: Pick<Services, 'surfaces' | 'locale'>,
  store: Store,
  accountId: string,
): SurfaceSync {
  // One operation runs at a time, so that an older snapshot never replaces a newer one.
  const enqueueTask = createSerialQueue();
  let hasEnded = false;

  async function drainAndPublish(): Promise<ExternalDose[]> {
    if (hasEnded) return [];
    const member = { store, accountId, timeZone: locale.getTimeZone() };
    const queuedDoses = (await surfaces.readQueuedDoses()).sort(
      (first, second) => first.takenAtMs - second.takenAtMs,
    );
    const loggedDoses: ExternalDose[] = [];
    for (const dose of queuedDoses) {
      if ((await submitExternalDose(member, dose)) === 'logged') loggedDoses.push(dose);
    }
    await surfaces.publishSnapshot(await readSurfaceSnapshot(member));
    // Taps leave the queue last. If the app is killed first, they are replayed without effect.
    if (queuedDoses.length > 0) await surfaces.removeQueuedDoses(queuedDoses.map(({ id }) => id));
    return loggedDoses;
  }

  return {
    syncSurfaces: () => enqueueTask(drainAndPublish),
    endSession() {
      hasEnded = true;
      return enqueueTask(() => surfaces.publishSnapshot(createSignedOutSnapshot()));
    },
  };
}
