import type { Environment } from '../environment';

export interface CatalogueDependencies {}

export function createCatalogueDependencies(_environment: Environment): CatalogueDependencies {
  return {};
}
