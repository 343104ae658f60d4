import { copyFile, mkdir, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { RecognizedWord, Recognizer } from './types';
import { UNKNOWN_WORD, VoskDecoder } from './voskDecoder';
import { loadVoskLibrary, type Pointer, type VoskLibrary } from './voskLibrary';
import { VoskRecognizer } from './voskRecognizer';
import { DOMAIN_PHRASES } from '../../../content/voice/domainPhrases';

export interface VoskModel {
  /** A decoder builds its search graph as it runs, so a new one first decodes `warmUpSpeech`. */
  acquireRecognizer: (warmUpSpeech: Int16Array) => Promise<Recognizer>;
  /** Returns the times of the words of `transcript` in `samples`, which are known to contain it. */
  alignWords: (samples: Int16Array, transcript: string) => Promise<RecognizedWord[]>;
  /** Every recognizer must have been released. */
  close: () => Promise<void>;
}

/** A narrower search than the model's own (3000 states, beam 10), for about half the memory and CPU. */
const DECODER_OPTIONS = ['--min-active=100', '--max-active=600', '--beam=9'];

/** Vosk reads decoder options only from the model's directory, so it loads a linked copy that has ours. */
async function loadModelWithOptions(library: VoskLibrary, directory: string): Promise<Pointer> {
  const linkedDirectory = await mkdtemp(path.join(tmpdir(), 'evenweek-speech-model-'));
  const getSource = (name: string): string => path.resolve(directory, name);
  const getTarget = (name: string): string => path.join(linkedDirectory, name);
  try {
    for (const name of ['am', 'graph', 'ivector'])
      await symlink(getSource(name), getTarget(name), 'junction');
    await mkdir(getTarget('conf'));
    await copyFile(getSource('conf/mfcc.conf'), getTarget('conf/mfcc.conf'));
    const modelOptions = await readFile(getSource('conf/model.conf'), 'utf8');
    await writeFile(getTarget('conf/model.conf'), [modelOptions, ...DECODER_OPTIONS].join('\n'));
    return await library.loadModel(linkedDirectory);
  } finally {
    await rm(linkedDirectory, { recursive: true });
  }
}

export async function loadVoskModel(libraryPath: string, directory: string): Promise<VoskModel> {
  const library = await loadVoskLibrary(libraryPath);
  const model = await loadModelWithOptions(library, directory);
  if (!model) throw new Error(`SPEECH_MODEL_DIR ${directory} does not hold a valid Vosk model`);
  const idleRecognizers: VoskRecognizer[] = [];

  async function createWarmDecoder(warmUpSpeech: Int16Array): Promise<VoskDecoder> {
    const decoder = await VoskDecoder.create(library, model);
    await decoder.finishSegment(warmUpSpeech);
    await library.trimHeap(0);
    return decoder;
  }

  async function acquireRecognizer(warmUpSpeech: Int16Array): Promise<Recognizer> {
    const idleRecognizer = idleRecognizers.pop();
    if (idleRecognizer) return idleRecognizer;
    const [general, domain] = await Promise.all([
      createWarmDecoder(warmUpSpeech),
      VoskDecoder.create(library, model, [...DOMAIN_PHRASES, UNKNOWN_WORD]),
    ]);
    return new VoskRecognizer(
      general,
      domain,
      () => createWarmDecoder(warmUpSpeech),
      (recognizer) => idleRecognizers.push(recognizer),
    );
  }

  return {
    acquireRecognizer,
    async alignWords(samples, transcript) {
      const decoder = await VoskDecoder.create(library, model, [transcript, UNKNOWN_WORD]);
      try {
        return await decoder.finishSegment(samples);
      } finally {
        await decoder.free();
      }
    },
    async close() {
      await Promise.all(idleRecognizers.splice(0).map((recognizer) => recognizer.free()));
      await library.freeModel(model);
    },
  };
}
