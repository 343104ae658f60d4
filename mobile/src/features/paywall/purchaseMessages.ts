import type { TextTone } from '@/design';

export interface PurchaseMessage {
  tone: TextTone;
  title: string;
  message: string;
}

export const PURCHASE_MESSAGES = {
  pending: {
    tone: 'primary',
    title: 'Waiting for approval',
    message: 'Premium will unlock by itself once the store completes your payment.',
  },
  failed: {
    tone: 'danger',
    title: 'The purchase didn’t go through',
    message: 'Check your payment method in the store, then try again.',
  },
  unavailable: {
    tone: 'full',
    title: 'The store isn’t available',
    message: 'Check your connection and that purchases are allowed on this phone, then try again.',
  },
  unverified: {
    tone: 'full',
    title: 'We couldn’t confirm your purchase yet',
    message:
      'There’s no need to buy again. We’ll check next time you open Evenweek, or you can tap Restore.',
  },
  nothingActive: {
    tone: 'primary',
    title: 'Nothing to restore',
    message: 'The store account on this phone has no active Evenweek subscription.',
  },
  otherAccount: {
    tone: 'full',
    title: 'This subscription is on another account',
    message: 'Sign in to Evenweek with the account that bought it to use Premium.',
  },
} satisfies Record<string, PurchaseMessage>;
