import { existsSync } from 'node:fs';
import path from 'node:path';

import type { FliteRequest, FliteResponse } from './flite.worker';
import { createFliteSynthesizer } from './fliteSynthesizer';
import { createRemoteSynthesizer, type RemoteSynthesisSettings } from './remoteSynthesizer';
import type { SileroRequest, SileroResponse, SileroState } from './silero.worker';
import {
  FRAME_SAMPLE_COUNT,
  type DetectSpeech,
  type SpeechEngines,
  type SynthesizeSpeech,
} from './types';
import { findVoskLibrary } from './voskLibrary';
import { loadVoskModel } from './voskModel';
import { WorkerPool } from './workerPool';

const SYNTHESIS_WORKER_COUNT = 2;
const WARM_UP_TEXT = 'What should I eat when I feel sick?';

export interface SpeechSettings {
  /** Null turns recognition off. */
  modelDirectory: string | null;
  remoteSynthesis: RemoteSynthesisSettings | null;
}

export function isSpeechModelDirectory(directory: string): boolean {
  return existsSync(path.join(directory, 'am', 'final.mdl'));
}

function createSileroDetector(pool: WorkerPool<SileroRequest, SileroResponse>): DetectSpeech {
  let state: SileroState | null = null;
  return async (frames) => {
    const response = await pool.run({ frames, state });
    state = response.state;
    return response.probabilities;
  };
}

function addFallback(
  synthesize: SynthesizeSpeech,
  synthesizeFallback: SynthesizeSpeech,
  onError: (error: unknown) => void,
): SynthesizeSpeech {
  return async (request) => {
    try {
      return await synthesize(request);
    } catch (error) {
      request.signal.throwIfAborted();
      onError(error);
      return synthesizeFallback(request);
    }
  };
}

/** Loads each engine and runs it once, so that the first turn is as fast as later ones. */
export async function loadSpeechEngines(
  { modelDirectory, remoteSynthesis }: SpeechSettings,
  onRemoteSynthesisError: (error: unknown) => void,
): Promise<SpeechEngines> {
  const libraryPath = findVoskLibrary();
  const voskModel =
    modelDirectory && libraryPath ? await loadVoskModel(libraryPath, modelDirectory) : null;
  const sileroPool = new WorkerPool<SileroRequest, SileroResponse>('silero', 1);
  const flitePool = new WorkerPool<FliteRequest, FliteResponse>('flite', SYNTHESIS_WORKER_COUNT);
  const synthesizeWithFlite = createFliteSynthesizer(flitePool);

  const request = { text: WARM_UP_TEXT, deadlineMs: 0, signal: new AbortController().signal };
  const [{ samples }] = await Promise.all([
    synthesizeWithFlite(request),
    synthesizeWithFlite(request),
    createSileroDetector(sileroPool)([new Int16Array(FRAME_SAMPLE_COUNT)]),
  ]);
  const recognizer = await voskModel?.acquireRecognizer(samples);
  await recognizer?.release();

  return {
    createSpeechDetector: () => createSileroDetector(sileroPool),
    acquireRecognizer: voskModel && (() => voskModel.acquireRecognizer(samples)),
    synthesizeSpeech: remoteSynthesis
      ? addFallback(
          createRemoteSynthesizer(remoteSynthesis, voskModel),
          synthesizeWithFlite,
          onRemoteSynthesisError,
        )
      : synthesizeWithFlite,
    async close() {
      await Promise.all([sileroPool.close(), flitePool.close(), voskModel?.close()]);
    },
  };
}
