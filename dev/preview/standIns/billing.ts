import type { BillingServices } from '@/services/billing/types';

import { createFakeBillingServices } from '../../../mobile/test/fakes/billing';

export function createStandInBillingServices(): BillingServices {
  return createFakeBillingServices();
}
