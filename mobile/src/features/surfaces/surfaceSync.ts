import { createSignedOutSnapshot, type ExternalDose } from '@evenweek/domain';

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
  let lastRun: Promise<unknown> = Promise.resolve();
  let hasEnded = false;

  /** Runs one operation at a time, so that an older snapshot never replaces a newer one. */
  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const run = Promise.allSettled([lastRun]).then(operation);
    lastRun = run;
    return run;
  }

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
    syncSurfaces: () => enqueue(drainAndPublish),
    endSession() {
      hasEnded = true;
      return enqueue(() => surfaces.publishSnapshot(createSignedOutSnapshot()));
    },
  };
}
