import type { ServerDependencies } from '../../server/src/dependencies';

export function describeSpeechModel(_dependencies: ServerDependencies): string {
  return '';
}
