import path from 'node:path';

import { z } from 'zod';

import {
  isSpeechModelDirectory,
  loadSpeechEngines,
  type SpeechSettings,
} from './engines/loadSpeechEngines';
import type { SpeechEngines } from './engines/types';
import { DEFAULT_CALL_LIMITS, type CallLimits } from './limits';
import { parseEnvironment, type Environment } from '../environment';
import { SERVER_DIRECTORY } from '../paths';

const DEFAULT_MODEL_DIRECTORY = path.join(SERVER_DIRECTORY, 'models/vosk-model-small-en-us-0.15');

const environmentSchema = z.object({
  SPEECH_MODEL_DIR: z
    .string()
    .refine(isSpeechModelDirectory, 'Expected an unpacked Vosk model, with am/final.mdl')
    .optional(),
  SPEECH_SYNTHESIS_URL: z.url({ protocol: /^https?$/ }).optional(),
  SPEECH_SYNTHESIS_MODEL: z.string().default('tts-1'),
  SPEECH_SYNTHESIS_VOICE: z.string().default('alloy'),
  SPEECH_SYNTHESIS_API_KEY: z.string().optional(),
  VOICE_MAX_CALLS: z.coerce.number().int().min(0).default(DEFAULT_CALL_LIMITS.maxCallCount),
});

export interface VoiceDependencies {
  speechSettings: SpeechSettings;
  loadSpeechEngines: (
    settings: SpeechSettings,
    onRemoteSynthesisError: (error: unknown) => void,
  ) => Promise<SpeechEngines>;
  callLimits: CallLimits;
}

export function createVoiceDependencies(environment: Environment): VoiceDependencies {
  const settings = parseEnvironment(environmentSchema, environment);
  const defaultDirectory = isSpeechModelDirectory(DEFAULT_MODEL_DIRECTORY)
    ? DEFAULT_MODEL_DIRECTORY
    : null;
  return {
    speechSettings: {
      modelDirectory: settings.SPEECH_MODEL_DIR ?? defaultDirectory,
      remoteSynthesis: settings.SPEECH_SYNTHESIS_URL
        ? {
            url: settings.SPEECH_SYNTHESIS_URL,
            model: settings.SPEECH_SYNTHESIS_MODEL,
            voice: settings.SPEECH_SYNTHESIS_VOICE,
            apiKey: settings.SPEECH_SYNTHESIS_API_KEY,
          }
        : null,
    },
    loadSpeechEngines,
    callLimits: { ...DEFAULT_CALL_LIMITS, maxCallCount: settings.VOICE_MAX_CALLS },
  };
}
