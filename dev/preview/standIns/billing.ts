import type { BillingServices } from '@/services/billing/types';

import { createFakeBillingServices } from '../../../mobile/test/fakes/billing';

/** The fake's controls are global, for the debugger's console and for screenshots. */
export function createStandInBillingServices(): BillingServices {
  const services = createFakeBillingServices();
  Object.assign(globalThis, { fakeBilling: services.billing });
  return services;
}
