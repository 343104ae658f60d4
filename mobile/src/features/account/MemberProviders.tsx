import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { ApiContext, createApiClient, type ApiClient } from '@/api/client';
import { createQueryClient } from '@/api/queryClient';
import { openAccountStore } from '@/db/accountStores';
import { StoreContext, type Store } from '@/db/store';
import { refreshQueriesOnChange } from '@/db/useLocalQuery';
import { showUnexpectedError } from '@/design';
import { useClock } from '@/services/clock';
import { useServices } from '@/services/services';
import { createSyncEngine, SyncContext } from '@/sync/syncEngine';
import { createSyncTransport } from '@/sync/transport';

import { AccountContext, useSessionManager } from './sessionManager';
import type { Session } from './sessionStorage';

interface MemberProvidersProps {
  session: Session;
  children: ReactNode;
}

function useMemberApi(token: string): ApiClient {
  const { http } = useServices();
  const { endSession } = useSessionManager();
  const [api] = useState(() =>
    createApiClient(http, {
      token,
      onSessionEnd: (code) =>
        void endSession(code === 'account_deleted' ? 'deleted' : 'expired').catch(
          showUnexpectedError,
        ),
    }),
  );
  return api;
}

function StoreProviders({
  session,
  store,
  children,
}: MemberProvidersProps & { store: Store }): ReactNode {
  const { network } = useServices();
  const { updateAccount } = useSessionManager();
  const clock = useClock();
  const api = useMemberApi(session.token);
  const [queryClient] = useState(createQueryClient);
  const [sync] = useState(() => createSyncEngine(store, createSyncTransport(api)));

  useEffect(() => refreshQueriesOnChange(store, queryClient), [store, queryClient]);
  // A dose that was just logged must not lie in the future of the rendered time.
  useEffect(
    () => store.subscribe(({ topics }) => topics.has('doseLog') && clock.refresh()),
    [store, clock],
  );
  useEffect(() => sync.start(), [sync]);

  useEffect(() => {
    function refreshFromServer(): void {
      sync.requestSync();
      // After a failure the cached account stays in use until the next refresh.
      api
        .get('/account')
        .then(updateAccount, () => undefined)
        .catch(showUnexpectedError);
    }
    const unsubscribeNetwork = network.subscribe((isOnline) => isOnline && refreshFromServer());
    const appStateSubscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refreshFromServer(),
    );
    return () => {
      unsubscribeNetwork();
      appStateSubscription.remove();
    };
  }, [api, network, sync, updateAccount]);

  return (
    <AccountContext value={session.account}>
      <ApiContext value={api}>
        <StoreContext value={store}>
          <SyncContext value={sync}>
            <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
          </SyncContext>
        </StoreContext>
      </ApiContext>
    </AccountContext>
  );
}

/** Opens the account's store, keeps it in sync, and provides it with the authenticated API client. */
export function MemberProviders({ session, children }: MemberProvidersProps): ReactNode {
  const { sqlite } = useServices();
  const { data: store } = useQuery({
    queryKey: ['store', session.token],
    queryFn: () => openAccountStore(sqlite, session.account.id),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    throwOnError: true,
  });
  if (!store) return null;
  return (
    <StoreProviders key={session.token} session={session} store={store}>
      {children}
    </StoreProviders>
  );
}
