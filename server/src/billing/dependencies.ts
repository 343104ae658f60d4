import type { Environment } from '../environment';

export interface BillingDependencies {}

export function createBillingDependencies(_environment: Environment): BillingDependencies {
  return {};
}
