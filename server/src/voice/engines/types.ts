import type { TimedWord } from '@evenweek/domain';

export const FRAME_SAMPLE_COUNT = 512;
export const FRAME_MS = 32;

/** Returns the speech probability of each consecutive frame of one stream. Calls must not overlap. */
export type DetectSpeech = (frames: Int16Array[]) => Promise<number[]>;

export interface RecognizedWord {
  text: string;
  confidence: number;
  startMs: number;
  endMs: number;
}

export interface Recognition {
  generalWords: RecognizedWord[];
  domainWords: RecognizedWord[];
}

/** One call's recognition stream. Operations run in the order in which they were requested. */
export interface Recognizer {
  /** Returns the partial transcript of the current segment. */
  acceptAudio: (samples: Int16Array) => Promise<string>;
  /** Decodes `samples` as the end of the current segment, and starts a new segment. */
  finishSegment: (samples: Int16Array) => Promise<Recognition>;
  /** Does slow maintenance. Call it between utterances, when no result is awaited. */
  limitMemory: () => Promise<void>;
  release: () => Promise<void>;
}

export interface SynthesizedSpeech {
  samples: Int16Array;
  words: TimedWord[];
}

export interface SynthesisRequest {
  text: string;
  /** The `performance.now()` time at which playback needs the audio. The earliest runs first. */
  deadlineMs: number;
  signal: AbortSignal;
}

export type SynthesizeSpeech = (request: SynthesisRequest) => Promise<SynthesizedSpeech>;

export interface SpeechEngines {
  createSpeechDetector: () => DetectSpeech;
  /** Null without a speech model. */
  acquireRecognizer: (() => Promise<Recognizer>) | null;
  synthesizeSpeech: SynthesizeSpeech;
  close: () => Promise<void>;
}
