import type { Environment } from '../environment';

export interface CoachDependencies {}

export function createCoachDependencies(_environment: Environment): CoachDependencies {
  return {};
}
