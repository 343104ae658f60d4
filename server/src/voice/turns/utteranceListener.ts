import { concatenatePcm, getPcmLevel } from '@evenweek/domain';

import { EchoGate } from './echoGate';
import {
  createTranscript,
  EMPTY_TRANSCRIPT,
  formatWords,
  joinTranscripts,
  type Transcript,
} from './transcript';
import { FRAME_MS, FRAME_SAMPLE_COUNT, type DetectSpeech, type Recognizer } from '../engines/types';

const SPEECH_START_PROBABILITY = 0.5;
const SPEECH_END_PROBABILITY = 0.35;
const ONSET_FRAME_COUNT = 2;
/** Audio from before the onset that the recogniser receives; less during playback, as it holds echo. */
const PRE_ROLL_FRAME_COUNT = 12;
const PLAYBACK_PRE_ROLL_FRAME_COUNT = 8;
const RECOGNITION_BATCH_FRAME_COUNT = 3;
/** Partial results lag by up to 400 ms, so the decoder is flushed after this much silence. */
const PAUSE_SILENCE_MS = 64;
/** Muting stops the audio, and with it the count of silent frames. */
const AUDIO_STALL_TIMEOUT_MS = 700;

export interface UtteranceHandlers {
  isPlaybackAudible: () => boolean;
  onSpeechStart: () => void;
  onProgress: (partialText: string, speechMs: number) => void;
  /** The member paused. Returns the silence in ms after which the utterance ends. */
  onPause: (transcript: Transcript, speechMs: number) => number;
  onResume: () => void;
  onEnd: (transcript: Transcript) => void;
  onTooLong: () => void;
  onError: (error: unknown) => void;
}

interface Utterance {
  transcript: Transcript;
  durationMs: number;
  speechMs: number;
  silenceMs: number;
  /** Null while the member is speaking; set once a pause has been transcribed. */
  endSilenceMs: number | null;
}

/** Divides one call's microphone stream into utterances. Time is counted in audio frames. */
export class UtteranceListener {
  readonly echoGate = new EchoGate();
  private processing: Promise<void> = Promise.resolve();
  private unframedSamples: Int16Array = new Int16Array();
  /** Frames that the recogniser has not received. */
  private pendingFrames: Int16Array[] = [];
  private onsetFrameCount = 0;
  private utterance: Utterance | null = null;
  private stallTimer: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(
    private readonly detectSpeech: DetectSpeech,
    private readonly recognizer: Recognizer | null,
    private readonly maxUtteranceMs: number,
    private readonly handlers: UtteranceHandlers,
  ) {}

  acceptAudio(chunk: Int16Array): void {
    const frames: Int16Array[] = [];
    let samples = concatenatePcm([this.unframedSamples, chunk]);
    for (; samples.length >= FRAME_SAMPLE_COUNT; samples = samples.subarray(FRAME_SAMPLE_COUNT))
      frames.push(samples.slice(0, FRAME_SAMPLE_COUNT));
    this.unframedSamples = samples;
    if (frames.length === 0) return;
    const isPlaybackAudible = this.handlers.isPlaybackAudible();
    this.enqueue(async () => {
      const probabilities = await this.detectSpeech(frames);
      for (const [index, frame] of frames.entries())
        await this.processFrame(frame, probabilities[index] ?? 0, isPlaybackAudible);
    });
    clearTimeout(this.stallTimer);
    this.stallTimer = setTimeout(
      () => this.enqueue(() => this.endUtterance()),
      AUDIO_STALL_TIMEOUT_MS,
    );
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.stallTimer);
    await this.processing;
    await this.recognizer?.release();
  }

  private enqueue(task: () => Promise<void>): void {
    this.processing = this.processing
      .then(() => (this.isClosed ? undefined : task()))
      .catch(this.handlers.onError);
  }

  private async processFrame(
    frame: Int16Array,
    probability: number,
    isPlaybackAudible: boolean,
  ): Promise<void> {
    if (this.isClosed) return;
    this.pendingFrames.push(frame);
    const { utterance } = this;
    if (!utterance) return this.detectOnset(frame, probability, isPlaybackAudible);
    utterance.durationMs += FRAME_MS;
    if (utterance.durationMs > this.maxUtteranceMs) return this.handlers.onTooLong();
    if (utterance.endSilenceMs === null) await this.continueSpeech(utterance, probability);
    else this.continuePause(utterance, probability);
    if (utterance.endSilenceMs !== null && utterance.silenceMs >= utterance.endSilenceMs)
      await this.endUtterance();
  }

  private detectOnset(frame: Int16Array, probability: number, isPlaybackAudible: boolean): void {
    const preRollFrameCount = isPlaybackAudible
      ? PLAYBACK_PRE_ROLL_FRAME_COUNT
      : PRE_ROLL_FRAME_COUNT;
    this.pendingFrames = this.pendingFrames.slice(-preRollFrameCount);
    const isAboveEcho = !isPlaybackAudible || this.echoGate.acceptLevel(getPcmLevel(frame));
    const isSpeech = isAboveEcho && probability >= SPEECH_START_PROBABILITY;
    this.onsetFrameCount = isSpeech ? this.onsetFrameCount + 1 : 0;
    if (this.onsetFrameCount < ONSET_FRAME_COUNT) return;
    const onsetMs = this.onsetFrameCount * FRAME_MS;
    this.onsetFrameCount = 0;
    this.utterance = {
      transcript: EMPTY_TRANSCRIPT,
      durationMs: onsetMs,
      speechMs: onsetMs,
      silenceMs: 0,
      endSilenceMs: null,
    };
    this.handlers.onSpeechStart();
  }

  private async continueSpeech(utterance: Utterance, probability: number): Promise<void> {
    if (probability < SPEECH_END_PROBABILITY) {
      utterance.silenceMs += FRAME_MS;
      if (utterance.silenceMs >= PAUSE_SILENCE_MS) await this.transcribePause(utterance);
      return;
    }
    utterance.silenceMs = 0;
    utterance.speechMs += FRAME_MS;
    if (this.pendingFrames.length >= RECOGNITION_BATCH_FRAME_COUNT) this.streamFrames(utterance);
  }

  private continuePause(utterance: Utterance, probability: number): void {
    this.pendingFrames = this.pendingFrames.slice(-PRE_ROLL_FRAME_COUNT);
    if (probability < SPEECH_START_PROBABILITY) {
      utterance.silenceMs += FRAME_MS;
      return;
    }
    utterance.silenceMs = 0;
    utterance.endSilenceMs = null;
    this.handlers.onResume();
  }

  /** Does not wait for the decoder, so that speech detection keeps pace with the audio. */
  private streamFrames(utterance: Utterance): void {
    const samples = concatenatePcm(this.pendingFrames.splice(0));
    const earlierText = formatWords(utterance.transcript.words);
    (this.recognizer?.acceptAudio(samples) ?? Promise.resolve(''))
      .then((partialText) => {
        if (this.isClosed || this.utterance !== utterance) return;
        this.handlers.onProgress(`${earlierText} ${partialText}`.trim(), utterance.speechMs);
      })
      .catch(this.handlers.onError);
  }

  private async transcribePause(utterance: Utterance): Promise<void> {
    const samples = concatenatePcm(this.pendingFrames.splice(0));
    const recognition = await this.recognizer?.finishSegment(samples);
    if (this.isClosed) return;
    if (recognition)
      utterance.transcript = joinTranscripts(utterance.transcript, createTranscript(recognition));
    utterance.endSilenceMs = this.handlers.onPause(utterance.transcript, utterance.speechMs);
  }

  private async endUtterance(): Promise<void> {
    const { utterance } = this;
    if (!utterance) return;
    if (utterance.endSilenceMs === null) await this.transcribePause(utterance);
    this.utterance = null;
    if (this.isClosed) return;
    this.handlers.onEnd(utterance.transcript);
    this.recognizer?.limitMemory().catch(this.handlers.onError);
  }
}
