import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useApi } from '@/api/client';
import { useServices } from '@/services/services';
import { useIsOnline } from '@/services/useIsOnline';
import { useSync } from '@/sync/syncEngine';

import { CallSession } from './session/callSession';
import type { CallState } from './session/callState';

/** Starts a call on mount, and ends it on unmount. */
export function useCallSession(): { session: CallSession; state: CallState } {
  const services = useServices();
  const api = useApi();
  const sync = useSync();
  const isOnline = useIsOnline();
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

  const startCall = useEffectEvent(() => (isOnline ? session.start() : session.end('offline')));
  useEffect(() => {
    void startCall();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') session.handleBackground();
    });
    return () => {
      subscription.remove();
      session.end('hung_up');
    };
  }, [session]);

  useEffect(() => (hasEnded ? undefined : services.keepScreenAwake()), [hasEnded, services]);

  return { session, state };
}
