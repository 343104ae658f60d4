import { copyFile, mkdir, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listGrammarPhrases } from './domainGrammar';
import type { RecognizedWord, Recognizer } from './types';
import { UNKNOWN_WORD, VoskDecoder } from './voskDecoder';
import { loadVoskLibrary, type Pointer, type VoskLibrary } from './voskLibrary';
import { VoskRecognizer, type DecoderPair } from './voskRecognizer';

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

/** Decoding and WebAssembly compilation free hundreds of MB, which the allocator would keep. */
const HEAP_TRIM_INTERVAL_MS = 2000;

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
  const grammarPhrases = [...listGrammarPhrases(), UNKNOWN_WORD];
  const idleRecognizers: VoskRecognizer[] = [];
  const trimTimer = setInterval(() => void library.trimHeap(0), HEAP_TRIM_INTERVAL_MS).unref();

  async function createDecoders(): Promise<DecoderPair> {
    const [general, domain] = await Promise.all([
      VoskDecoder.create(library, model),
      VoskDecoder.create(library, model, grammarPhrases),
    ]);
    return { general, domain };
  }

  async function createWarmDecoders(warmUpSpeech: Int16Array): Promise<DecoderPair> {
    const decoders = await createDecoders();
    await decoders.general.finishSegment(warmUpSpeech);
    return decoders;
  }

  async function acquireRecognizer(warmUpSpeech: Int16Array): Promise<Recognizer> {
    const idleRecognizer = idleRecognizers.pop();
    if (idleRecognizer) return idleRecognizer;
    const decoders = await createDecoders();
    // The warm-up runs during the greeting. If the decoder fails, the call's own audio reports it.
    decoders.general.finishSegment(warmUpSpeech).catch(() => undefined);
    return new VoskRecognizer(
      decoders,
      () => createWarmDecoders(warmUpSpeech),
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
      clearInterval(trimTimer);
      await Promise.all(idleRecognizers.splice(0).map((recognizer) => recognizer.free()));
      await library.freeModel(model);
    },
  };
}
