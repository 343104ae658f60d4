import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createStoreBilling, type StoreBillingModule } from './storeBilling';
import type { BillingServices } from './types';

export function createDeviceBillingServices(): BillingServices {
  return {
    billing: createStoreBilling(
      Platform.OS === 'ios' ? 'apple' : 'google',
      requireNativeModule<StoreBillingModule>('StoreBilling'),
    ),
    legalUrls: {
      terms: process.env.EXPO_PUBLIC_TERMS_URL ?? null,
      privacy: process.env.EXPO_PUBLIC_PRIVACY_URL ?? null,
    },
  };
}
