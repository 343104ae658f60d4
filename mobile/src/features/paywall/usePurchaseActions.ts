import { useMutation } from '@tanstack/react-query';

import { playHaptic } from '@/design';
import { useAccount } from '@/features/account/sessionManager';
import type { Offering } from '@/services/billing/types';
import { useServices } from '@/services/services';

import { PURCHASE_MESSAGES, type PurchaseMessage } from './purchaseMessages';
import { useSubmitPurchases } from './useSubmitPurchases';

type PurchaseAction = { type: 'subscribe'; offering: Offering } | { type: 'restore' };
type ActionOutcome = keyof typeof PURCHASE_MESSAGES | 'premium' | 'cancelled';

export interface PurchaseActions {
  startAction: (action: PurchaseAction) => void;
  runningActionType: PurchaseAction['type'] | null;
  /** Null after a success or a cancellation, which need no explanation. */
  message: PurchaseMessage | null;
}

export function usePurchaseActions(): PurchaseActions {
  const { billing } = useServices();
  const account = useAccount();
  const submitPurchases = useSubmitPurchases();

  async function subscribeTo(offering: Offering): Promise<ActionOutcome> {
    const storeOutcome = await billing.purchaseSubscription(offering, account.id);
    if (storeOutcome !== 'purchased') return storeOutcome;
    // The member has paid, so no later failure may read as a failed purchase.
    const outcome = await billing.getStatus().then(submitPurchases, () => 'unverified' as const);
    return outcome === 'nothingActive' ? 'unverified' : outcome;
  }

  async function restorePurchases(): Promise<ActionOutcome> {
    const purchases = await billing.restorePurchases();
    return purchases ? submitPurchases(purchases) : 'cancelled';
  }

  const {
    mutate,
    data: outcome,
    variables: action,
    isPending,
    isError,
  } = useMutation({
    mutationFn: (nextAction: PurchaseAction) =>
      nextAction.type === 'subscribe' ? subscribeTo(nextAction.offering) : restorePurchases(),
    onSuccess: (result) => result === 'premium' && playHaptic('logged'),
  });

  function getMessage(): PurchaseMessage | null {
    if (isError) return PURCHASE_MESSAGES[action.type === 'subscribe' ? 'failed' : 'unavailable'];
    return outcome === undefined || outcome === 'premium' || outcome === 'cancelled'
      ? null
      : PURCHASE_MESSAGES[outcome];
  }

  return {
    startAction: mutate,
    runningActionType: isPending ? action.type : null,
    message: getMessage(),
  };
}
