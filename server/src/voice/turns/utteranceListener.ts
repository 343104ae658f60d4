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

interface Frame {
  samples: Int16Array;
  isPlaybackAudible: boolean;
}

interface Pause {
  /** Null until the speech before the pause has been transcribed. */
  endSilenceMs: number | null;
}

interface Utterance {
  transcript: Transcript;
  durationMs: number;
  speechMs: number;
  silenceMs: number;
  /** Null while the member is speaking. */
  pause: Pause | null;
}

/**
 * Divides one call's microphone stream into utterances. Time is counted in audio frames.
 * Speech detection never waits for recognition, so a slow decoder cannot delay an interruption.
 */
export class UtteranceListener {
  readonly echoGate = new EchoGate();
  private unframedSamples: Int16Array = new Int16Array();
  /** Frames that the speech detector has not received. */
  private readonly undetectedFrames: Frame[] = [];
  /** Frames that the recogniser has not received. */
  private pendingFrames: Int16Array[] = [];
  private isDetecting = false;
  private isDecoding = false;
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
    const isPlaybackAudible = this.handlers.isPlaybackAudible();
    let samples = concatenatePcm([this.unframedSamples, chunk]);
    for (; samples.length >= FRAME_SAMPLE_COUNT; samples = samples.subarray(FRAME_SAMPLE_COUNT))
      this.undetectedFrames.push({
        samples: samples.slice(0, FRAME_SAMPLE_COUNT),
        isPlaybackAudible,
      });
    this.unframedSamples = samples;
    if (!this.isDetecting) this.detectFrames().catch(this.handlers.onError);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.stallTimer);
    await this.recognizer?.release();
  }

  /** Frames that arrive during a detection go into the next one together, which clears a backlog. */
  private async detectFrames(): Promise<void> {
    this.isDetecting = true;
    clearTimeout(this.stallTimer);
    while (this.undetectedFrames.length > 0) {
      const frames = this.undetectedFrames.splice(0);
      const probabilities = await this.detectSpeech(frames.map((frame) => frame.samples));
      for (const [index, frame] of frames.entries()) {
        if (this.isClosed) return;
        this.processFrame(frame, probabilities[index] ?? 0);
      }
    }
    this.isDetecting = false;
    this.stallTimer = setTimeout(() => this.handleAudioStall(), AUDIO_STALL_TIMEOUT_MS);
  }

  private processFrame(frame: Frame, probability: number): void {
    this.pendingFrames.push(frame.samples);
    const { utterance } = this;
    if (!utterance) return this.detectOnset(frame, probability);
    utterance.durationMs += FRAME_MS;
    if (utterance.durationMs > this.maxUtteranceMs) this.handlers.onTooLong();
    else if (utterance.pause) this.continuePause(utterance, probability);
    else this.continueSpeech(utterance, probability);
  }

  private detectOnset({ samples, isPlaybackAudible }: Frame, probability: number): void {
    const preRollFrameCount = isPlaybackAudible
      ? PLAYBACK_PRE_ROLL_FRAME_COUNT
      : PRE_ROLL_FRAME_COUNT;
    this.pendingFrames = this.pendingFrames.slice(-preRollFrameCount);
    const isAboveEcho = !isPlaybackAudible || this.echoGate.acceptLevel(getPcmLevel(samples));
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
      pause: null,
    };
    this.handlers.onSpeechStart();
  }

  private continueSpeech(utterance: Utterance, probability: number): void {
    if (probability < SPEECH_END_PROBABILITY) {
      utterance.silenceMs += FRAME_MS;
      if (utterance.silenceMs >= PAUSE_SILENCE_MS)
        this.transcribePause(utterance).catch(this.handlers.onError);
      return;
    }
    utterance.silenceMs = 0;
    utterance.speechMs += FRAME_MS;
    if (!this.isDecoding && this.pendingFrames.length >= RECOGNITION_BATCH_FRAME_COUNT)
      this.decodeFrames(utterance).catch(this.handlers.onError);
  }

  private continuePause(utterance: Utterance, probability: number): void {
    this.pendingFrames = this.pendingFrames.slice(-PRE_ROLL_FRAME_COUNT);
    if (probability < SPEECH_START_PROBABILITY) {
      utterance.silenceMs += FRAME_MS;
      return this.endUtteranceIfSilent(utterance);
    }
    utterance.silenceMs = 0;
    utterance.pause = null;
    this.handlers.onResume();
  }

  private handleAudioStall(): void {
    const { utterance } = this;
    if (!utterance) return;
    utterance.silenceMs = Infinity;
    if (utterance.pause) this.endUtteranceIfSilent(utterance);
    else this.transcribePause(utterance).catch(this.handlers.onError);
  }

  private async decodeFrames(utterance: Utterance): Promise<void> {
    this.isDecoding = true;
    const samples = concatenatePcm(this.pendingFrames.splice(0));
    const partialText = (await this.recognizer?.acceptAudio(samples)) ?? '';
    this.isDecoding = false;
    if (this.isClosed || this.utterance !== utterance) return;
    const earlierText = formatWords(utterance.transcript.words);
    this.handlers.onProgress(`${earlierText} ${partialText}`.trim(), utterance.speechMs);
  }

  private async transcribePause(utterance: Utterance): Promise<void> {
    const pause: Pause = { endSilenceMs: null };
    utterance.pause = pause;
    const samples = concatenatePcm(this.pendingFrames.splice(0));
    const recognition = await this.recognizer?.finishSegment(samples);
    if (this.isClosed) return;
    if (recognition)
      utterance.transcript = joinTranscripts(utterance.transcript, createTranscript(recognition));
    // The member resumed while the segment was being decoded.
    if (utterance.pause !== pause) return;
    pause.endSilenceMs = this.handlers.onPause(utterance.transcript, utterance.speechMs);
    this.endUtteranceIfSilent(utterance);
  }

  private endUtteranceIfSilent({ pause, silenceMs, transcript }: Utterance): void {
    const endSilenceMs = pause?.endSilenceMs ?? null;
    if (endSilenceMs === null || silenceMs < endSilenceMs) return;
    this.utterance = null;
    this.handlers.onEnd(transcript);
    this.recognizer?.limitMemory().catch(this.handlers.onError);
  }
}
