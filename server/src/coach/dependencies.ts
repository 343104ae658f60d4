import type { Environment } from '../environment';
import { readModelServerSettings, type ModelServerSettings } from '../modelServer/modelServer';

export interface CoachDependencies {
  /** Null when the built-in answers are used as written. */
  coachModelServer: ModelServerSettings | null;
}

export function createCoachDependencies(environment: Environment): CoachDependencies {
  return { coachModelServer: readModelServerSettings(environment) };
}
