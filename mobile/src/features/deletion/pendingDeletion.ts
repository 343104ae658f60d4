import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/api/client';
import type { LocalValue } from '@/db/localValues';
import { showToast, showUnexpectedError } from '@/design';
import { useSessionManager } from '@/features/account/sessionManager';
import { useServices } from '@/services/services';

/** True from the member's confirmation until the server confirms, or the member withdraws the request. */
export const IS_DELETION_PENDING: LocalValue<boolean> = {
  key: 'isDeletionPending',
  defaultValue: false,
};

const RETRY_INTERVAL_MS = 30_000;
const APPLE_REVOCATION_MESSAGE =
  'Account deleted. To finish, remove Evenweek in your iPhone’s Settings, under Apple Account, Sign in with Apple.';

interface DeletionAttempts {
  hasFailed: boolean;
  isAttempting: boolean;
  retryNow: () => Promise<unknown>;
}

/**
 * Asks the server to delete the account, for as long as the caller is mounted. The request is
 * idempotent, so it runs as a query, and the screens that show it share one attempt. If a response is
 * lost, the next attempt gets `account_deleted`, on which the API client ends the session.
 */
export function useDeletionAttempts(): DeletionAttempts {
  const api = useApi();
  const { network } = useServices();
  const { endSession } = useSessionManager();

  async function deleteAccount(): Promise<true> {
    const { isAppleRevocationFailed } = await api.delete('/account');
    await endSession('deleted').catch(showUnexpectedError);
    if (isAppleRevocationFailed) showToast({ message: APPLE_REVOCATION_MESSAGE });
    return true;
  }

  const { errorUpdateCount, isFetching, refetch } = useQuery({
    queryKey: ['accountDeletion'],
    queryFn: deleteAccount,
    retry: false,
    refetchInterval: RETRY_INTERVAL_MS,
    gcTime: 0,
  });
  useEffect(
    () => network.subscribe((isOnline) => isOnline && void refetch({ cancelRefetch: false })),
    [network, refetch],
  );
  return {
    hasFailed: errorUpdateCount > 0,
    isAttempting: isFetching,
    retryNow: () => refetch({ cancelRefetch: false }),
  };
}
