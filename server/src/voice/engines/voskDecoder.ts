import { getPcmDurationMs, VOICE_SAMPLE_RATE } from '@evenweek/domain';

import type { RecognizedWord } from './types';
import type { Pointer, VoskLibrary } from './voskLibrary';

export const UNKNOWN_WORD = '[unk]';

interface VoskResult {
  result?: { word: string; conf: number; start: number; end: number }[];
}

function parseWords(json: string): RecognizedWord[] {
  const { result = [] }: VoskResult = JSON.parse(json);
  return result.map(({ word, conf, start, end }) => ({
    text: word,
    confidence: conf,
    startMs: Math.round(start * 1000),
    endMs: Math.round(end * 1000),
  }));
}

/** One native recognizer. It is not thread-safe, so its operations are serialised. */
export class VoskDecoder {
  decodedMs = 0;
  private lastOperation: Promise<unknown> = Promise.resolve();
  /** Words that Vosk finalised at its own endpoints within the current segment. */
  private finalWords: RecognizedWord[] = [];

  private constructor(
    private readonly library: VoskLibrary,
    private readonly recognizer: Pointer,
  ) {}

  /** With `phrases`, the decoder knows only their words; without, the model's whole vocabulary. */
  static async create(
    library: VoskLibrary,
    model: Pointer,
    phrases?: readonly string[],
  ): Promise<VoskDecoder> {
    const recognizer = phrases
      ? await library.createGrammarRecognizer(model, VOICE_SAMPLE_RATE, JSON.stringify(phrases))
      : await library.createRecognizer(model, VOICE_SAMPLE_RATE);
    if (!recognizer) throw new Error('Vosk could not create a recognizer');
    await library.setWordTimes(recognizer, 1);
    return new VoskDecoder(library, recognizer);
  }

  acceptAudio(samples: Int16Array): Promise<void> {
    return this.enqueue(() => this.decodeSamples(samples));
  }

  getPartialText(): Promise<string> {
    return this.enqueue(async () => {
      const { partial } = JSON.parse(await this.library.getPartialResult(this.recognizer));
      return [...this.finalWords.map((word) => word.text), partial].join(' ').trim();
    });
  }

  finishSegment(samples: Int16Array): Promise<RecognizedWord[]> {
    return this.enqueue(async () => {
      await this.decodeSamples(samples);
      const lastWords = parseWords(await this.library.getFinalResult(this.recognizer));
      return [...this.finalWords.splice(0), ...lastWords];
    });
  }

  free(): Promise<void> {
    return this.enqueue(() => this.library.freeRecognizer(this.recognizer));
  }

  private async decodeSamples(samples: Int16Array): Promise<void> {
    if (samples.length === 0) return;
    this.decodedMs += getPcmDurationMs(samples);
    const status = await this.library.acceptWaveform(this.recognizer, samples, samples.length);
    if (status === -1) throw new Error(`Vosk failed to decode ${samples.length} samples`);
    if (status === 1)
      this.finalWords.push(...parseWords(await this.library.getResult(this.recognizer)));
  }

  private enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}
