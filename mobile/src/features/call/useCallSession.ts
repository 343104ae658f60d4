import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useApi } from '@/api/client';
import { useServices } from '@/services/services';
import { useSync } from '@/sync/syncEngine';

import { CallSession } from './session/callSession';
import type { CallState } from './session/callState';

/** Starts a call once the network state is known, and ends it on unmount. */
export function useCallSession(): { session: CallSession; state: CallState } {
  const services = useServices();
  const api = useApi();
  const sync = useSync();

  const [session] = useState(
    () =>
      new CallSession({
        services,
        apiUrl: api.baseUrl,
        token: api.token ?? '',
        syncRecords: () => sync.syncNow(),
        onClosed: () => sync.requestSync(),
      }),
  );
  const state = useSyncExternalStore(session.subscribe, session.getState);
  const hasEnded = state.ending !== null;

  useEffect(() => {
    const unsubscribe = services.network.subscribe((isOnline) => session.handleNetwork(isOnline));
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') session.handleBackground();
    });
    return () => {
      unsubscribe();
      subscription.remove();
      session.end('hung_up');
    };
  }, [services, session]);

  useEffect(() => (hasEnded ? undefined : services.keepScreenAwake()), [hasEnded, services]);

  return { session, state };
}
