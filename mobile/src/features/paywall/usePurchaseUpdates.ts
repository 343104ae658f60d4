import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/services';

import { useSubmitPurchases } from './useSubmitPurchases';

/**
 * Sends the store's purchases to the server when the store reports a change, and whenever the app comes
 * online or to the foreground. This completes a pending or interrupted purchase. Mount it once.
 */
export function usePurchaseUpdates(): void {
  const { billing, network } = useServices();
  const submitPurchases = useSubmitPurchases();
  // The member started nothing here, so a failure is not shown; the next trigger tries again.
  const { mutate: submitStorePurchases } = useMutation({
    mutationFn: async () => submitPurchases(await billing.getStatus()),
    scope: { id: 'purchaseUpdates' },
  });

  useEffect(() => {
    const unsubscribeBilling = billing.subscribe(() => submitStorePurchases());
    const unsubscribeNetwork = network.subscribe((isOnline) => isOnline && submitStorePurchases());
    const appStateSubscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && submitStorePurchases(),
    );
    return () => {
      unsubscribeBilling();
      unsubscribeNetwork();
      appStateSubscription.remove();
    };
  }, [billing, network, submitStorePurchases]);
}
