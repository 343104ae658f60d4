import { MINUTE_MS } from '@evenweek/domain';

import type { Store } from '@/db/store';

import { createEmitter } from '../createEmitter';
import { createRequiredContext } from '../createRequiredContext';
import { pullChanges } from './pullChanges';
import { pushOutbox } from './pushOutbox';
import type { SyncTransport } from './transport';

const WRITE_DEBOUNCE_MS = 500;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export interface SyncEngine {
  /** Pushes and pulls, including every write made before this call. Rejects on failure. */
  syncNow: () => Promise<void>;
  /** Syncs in the background. A failure is retried with backoff, and shows in `getHasFailed`. */
  requestSync: () => void;
  /** Syncs now and after each local write. Returns the stop function. */
  start: () => () => void;
  /** Whether the latest attempt failed. */
  getHasFailed: () => boolean;
  subscribe: (listener: () => void) => () => void;
}

/** Doubles with each failure. `jitter`, from 0 to 1, keeps devices from retrying together. */
function getRetryDelayMs(failureCount: number, jitter: number): number {
  return (
    Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1)) *
    (0.5 + jitter / 2)
  );
}

export function createSyncEngine(store: Store, transport: SyncTransport): SyncEngine {
  const { subscribe, emit } = createEmitter();
  let isStarted = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latestRun: Promise<void> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (isStarted) timer = setTimeout(requestSync, delayMs);
  }

  async function runSync(): Promise<void> {
    queuedRun = null;
    clearTimeout(timer);
    try {
      await pushOutbox(store, transport);
      await pullChanges(store, transport);
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      scheduleSync(getRetryDelayMs(failureCount, Math.random()));
      throw error;
    } finally {
      emit();
    }
  }

  function syncNow(): Promise<void> {
    // Runs never overlap. Callers that arrive during one share the next.
    queuedRun ??= latestRun.then(runSync, runSync);
    latestRun = queuedRun;
    return queuedRun;
  }

  function requestSync(): void {
    // runSync has already recorded a failure and scheduled its retry.
    if (isStarted) syncNow().catch(() => undefined);
  }

  return {
    syncNow,
    requestSync,
    start() {
      isStarted = true;
      const unsubscribe = store.subscribe(
        ({ isLocalWrite }) => isLocalWrite && scheduleSync(WRITE_DEBOUNCE_MS),
      );
      requestSync();
      return () => {
        isStarted = false;
        clearTimeout(timer);
        unsubscribe();
      };
    },
    getHasFailed: () => failureCount > 0,
    subscribe,
  };
}

export const [SyncContext, useSync] = createRequiredContext<SyncEngine>('SyncContext');
