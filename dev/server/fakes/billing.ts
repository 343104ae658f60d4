import type { ServerDependencies } from '../../../server/src/dependencies';

export function createBillingFakes(_dependencies: ServerDependencies): Partial<ServerDependencies> {
  return {};
}
