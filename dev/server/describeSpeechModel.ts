import type { ServerDependencies } from '../../server/src/dependencies';
import { findVoskLibrary } from '../../server/src/voice/engines/voskLibrary';

export function describeSpeechModel({ speechSettings }: ServerDependencies): string {
  if (!findVoskLibrary())
    return `Speech model: Vosk has no library for ${process.platform} ${process.arch}, so calls take typed questions only.`;
  return speechSettings.modelDirectory
    ? `Speech model: ${speechSettings.modelDirectory}`
    : 'Speech model: not found, so calls take typed questions only. See docs/voice.md.';
}
