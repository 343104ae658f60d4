import type { Environment } from '../environment';

export interface VoiceDependencies {}

export function createVoiceDependencies(_environment: Environment): VoiceDependencies {
  return {};
}
