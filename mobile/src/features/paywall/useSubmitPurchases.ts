import { useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/api/client';
import { useAccount, useSessionManager } from '@/features/account/sessionManager';
import type { StorePurchase } from '@/services/billing/types';
import { useServices } from '@/services/services';

import { submitPurchases, type SubmissionResult } from './submitPurchases';

export const SUBSCRIPTION_QUERY_KEY = ['subscription'];

/** Returns a function that has the server verify purchases, and caches its answer. */
export function useSubmitPurchases(): (
  purchases: readonly StorePurchase[],
) => Promise<SubmissionResult['outcome']> {
  const { billing } = useServices();
  const api = useApi();
  const account = useAccount();
  const { updateAccount } = useSessionManager();
  const queryClient = useQueryClient();

  return async (purchases) => {
    const { outcome, status } = await submitPurchases(api, billing, purchases);
    if (status) {
      queryClient.setQueryData(SUBSCRIPTION_QUERY_KEY, status);
      await updateAccount({ ...account, premiumExpiresAtMs: status.premiumExpiresAtMs });
    }
    return outcome;
  };
}
