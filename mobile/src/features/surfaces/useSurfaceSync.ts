import type { ExternalDose } from '@evenweek/domain';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStore } from '@/db/store';
import { useAccount, useSessionManager } from '@/features/account/sessionManager';
import { useServices } from '@/services/services';

import { SNAPSHOT_TOPICS } from './readSurfaceSnapshot';
import { showLoggedDoseToast } from './showLoggedDoseToast';
import { createSurfaceSync } from './surfaceSync';

function announceLoggedDoses(doses: readonly ExternalDose[]): void {
  const dose = doses.at(-1);
  if (dose) showLoggedDoseToast(dose);
}

/** Logs the taps that the surfaces have queued, and refreshes the surfaces after every change. Mount it once. */
export function useSurfaceSync(): void {
  const { surfaces, locale } = useServices();
  const store = useStore();
  const accountId = useAccount().id;
  const sessionManager = useSessionManager();

  useEffect(() => {
    const { syncSurfaces, endSession } = createSurfaceSync({ surfaces, locale }, store, accountId);
    // After a failure the taps are still queued, and the next trigger tries again.
    const startSync = (): void => void syncSurfaces().then(announceLoggedDoses, console.warn);
    const appStateSubscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && startSync(),
    );
    const unsubscribeFunctions = [
      () => appStateSubscription.remove(),
      surfaces.subscribe(startSync),
      store.subscribe(
        ({ topics }) => SNAPSHOT_TOPICS.some((topic) => topics.has(topic)) && startSync(),
      ),
      sessionManager.subscribe(
        () => sessionManager.getState().status === 'signedOut' && endSession().catch(console.warn),
      ),
    ];
    startSync();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [surfaces, locale, store, accountId, sessionManager]);
}
