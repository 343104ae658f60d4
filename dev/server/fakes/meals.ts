import type { ServerDependencies } from '../../../server/src/dependencies';

export function createMealFakes(_dependencies: ServerDependencies): Partial<ServerDependencies> {
  return {};
}
