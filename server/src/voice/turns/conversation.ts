import { randomUUID } from 'node:crypto';

import type { VoiceEndReason } from '@evenweek/domain';

import type { CoachTurn } from './coachTurn';
import { END_OF_TURN_SILENCE_MS, getEndOfTurnSilenceMs } from './endOfTurn';
import { interpretTranscript } from './interpretTranscript';
import { hasRealWords, isInterruption } from './interruption';
import { Speaker, type SpeakerOptions } from './speaker';
import {
  capitalizeTranscript,
  EMPTY_TRANSCRIPT,
  formatWords,
  joinTranscripts,
  type Transcript,
} from './transcript';
import { UtteranceListener } from './utteranceListener';
import type { DetectSpeech, Recognizer } from '../engines/types';
import type { CallLimits } from '../limits';

/** Speech before this much of a reply has played continues the question that it answers. */
const CONTINUATION_WINDOW_MS = 800;
/** Speech of this length takes the turn even if no word of it is recognised. */
const UNRECOGNIZED_SPEECH_MS = 1200;
const UNRECOGNIZED_SPEECH_WITHOUT_MODEL_MS = 600;
/** The silence after a cough or a backchannel before playback resumes. */
const RESUME_SILENCE_MS = 320;

export interface ConversationOptions extends SpeakerOptions {
  detectSpeech: DetectSpeech;
  recognizer: Recognizer | null;
  limits: CallLimits;
  endCall: (reason: VoiceEndReason) => void;
}

interface SpokenQuestion {
  utteranceId: string;
  transcript: Transcript;
}

/** The member's speech in progress. */
interface Speech {
  /** The earlier part of the same question, if the member carried on after a pause. */
  continuedQuestion: SpokenQuestion | null;
  utteranceId: string;
  /** False while the sound may still be a cough, a backchannel or echo. */
  isConfirmed: boolean;
  captionText: string | null;
  /** The reply to the transcript at the current pause. */
  preparedTurn: CoachTurn | null;
}

/** Decides who holds the turn in one call. */
export class Conversation {
  private readonly speaker: Speaker;
  private readonly listener: UtteranceListener;
  private speech: Speech | null = null;
  /** The spoken question that the active turn answers. */
  private answeredQuestion: SpokenQuestion | null = null;
  private silenceTimer: NodeJS.Timeout | undefined;
  private hasCheckedIn = false;
  private isClosed = false;

  constructor(private readonly options: ConversationOptions) {
    const { detectSpeech, recognizer, limits, endCall, onError } = options;
    this.speaker = new Speaker(options);
    this.listener = new UtteranceListener(detectSpeech, recognizer, limits.maxUtteranceMs, {
      isPlaybackAudible: () => this.speaker.isPlaybackAudible(),
      onSpeechStart: () => this.startSpeech(),
      onProgress: (partialText, speechMs) => this.updateSpeech(partialText, speechMs),
      onPause: (transcript, speechMs) => this.pauseSpeech(transcript, speechMs),
      onResume: () => this.cancelPreparedTurn(),
      onEnd: (transcript) => this.endSpeech(transcript),
      onTooLong: () => endCall('utterance_too_long'),
      onError,
    });
  }

  start(): void {
    this.startTurn(this.speaker.prepareOpening());
  }

  acceptAudio(samples: Int16Array): void {
    this.listener.acceptAudio(samples);
  }

  /** A typed question takes precedence over speech in progress. */
  acceptText(text: string): void {
    this.cancelPreparedTurn();
    this.speech = null;
    this.hasCheckedIn = false;
    this.speaker.stopActiveTurn();
    this.options.sendEvent({
      type: 'user_transcript',
      utteranceId: randomUUID(),
      text,
      isFinal: true,
    });
    this.startTurn(this.speaker.prepareReply({ text }));
  }

  reportPlaybackEnd(turnId: string, playedMs: number): void {
    this.speaker.reportPlaybackEnd(turnId, playedMs);
    this.restartSilenceTimer();
  }

  reportTyping(): void {
    this.hasCheckedIn = false;
    this.restartSilenceTimer();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.silenceTimer);
    this.cancelPreparedTurn();
    await Promise.all([this.listener.close(), this.speaker.close()]);
  }

  private startTurn(turn: CoachTurn, answeredQuestion: SpokenQuestion | null = null): void {
    this.answeredQuestion = answeredQuestion;
    clearTimeout(this.silenceTimer);
    void this.speaker.startTurn(turn).then(() => this.restartSilenceTimer());
  }

  private startSpeech(): void {
    const clock = this.speaker.activeTurn?.clock;
    clock?.setPaused(true);
    const isContinuation = clock !== undefined && clock.getPositionMs() < CONTINUATION_WINDOW_MS;
    const continuedQuestion = isContinuation ? this.answeredQuestion : null;
    this.speech = {
      continuedQuestion,
      utteranceId: continuedQuestion?.utteranceId ?? randomUUID(),
      isConfirmed: false,
      captionText: null,
      preparedTurn: null,
    };
    this.options.sendEvent({ type: 'speech_started' });
  }

  private isTakingTurn(speech: Speech, text: string, speechMs: number): boolean {
    if (!this.options.recognizer) return speechMs >= UNRECOGNIZED_SPEECH_WITHOUT_MODEL_MS;
    if (speechMs >= UNRECOGNIZED_SPEECH_MS) return true;
    const context = this.speaker.activeTurn?.getPlaybackContext();
    if (!context) return hasRealWords(text);
    const isAwaitingAnswer = context.isAwaitingAnswer || speech.continuedQuestion !== null;
    return isInterruption(text, { ...context, isAwaitingAnswer });
  }

  private updateSpeech(text: string, speechMs: number): void {
    const { speech } = this;
    if (!speech) return;
    if (!speech.isConfirmed) {
      if (!this.isTakingTurn(speech, text, speechMs)) return;
      speech.isConfirmed = true;
      this.hasCheckedIn = false;
      if (this.speaker.activeTurn) this.listener.echoGate.discardRecentLevels();
      if (speech.continuedQuestion) this.speaker.discardActiveTurn();
      else this.speaker.interruptActiveTurn();
    }
    const earlierText = formatWords(speech.continuedQuestion?.transcript.words ?? []);
    const captionText = capitalizeTranscript(`${earlierText} ${text}`.trim());
    if (captionText === speech.captionText) return;
    speech.captionText = captionText;
    this.sendTranscript(speech, captionText, false);
  }

  private pauseSpeech(partTranscript: Transcript, speechMs: number): number {
    this.updateSpeech(formatWords(partTranscript.words), speechMs);
    const { speech } = this;
    if (!speech?.isConfirmed) return RESUME_SILENCE_MS;
    if (!this.options.recognizer) {
      speech.preparedTurn = this.speaker.prepareCallLine('noRecognition');
      return END_OF_TURN_SILENCE_MS.fragment;
    }
    const interpretation = interpretTranscript(getWholeTranscript(speech, partTranscript));
    if (interpretation.type === 'question') {
      speech.preparedTurn = this.speaker.prepareReply(interpretation.question);
      return getEndOfTurnSilenceMs(interpretation.question.text);
    }
    if (interpretation.type === 'garbled')
      speech.preparedTurn = this.speaker.prepareCallLine('repeatRequest');
    return END_OF_TURN_SILENCE_MS.statement;
  }

  private endSpeech(partTranscript: Transcript): void {
    const { speech } = this;
    if (!speech) return;
    this.speech = null;
    const transcript = getWholeTranscript(speech, partTranscript);
    if (speech.isConfirmed) {
      const interpretation = interpretTranscript(transcript);
      const text = interpretation.type === 'question' ? interpretation.question.text : '';
      this.sendTranscript(speech, text, true);
    }
    if (speech.preparedTurn) {
      this.startTurn(speech.preparedTurn, { utteranceId: speech.utteranceId, transcript });
      return;
    }
    this.speaker.activeTurn?.clock.setPaused(false);
    this.options.sendEvent({ type: 'speech_discarded' });
    if (speech.isConfirmed) this.restartSilenceTimer();
  }

  private cancelPreparedTurn(): void {
    if (!this.speech) return;
    this.speech.preparedTurn?.cancel();
    this.speech.preparedTurn = null;
  }

  private sendTranscript({ utteranceId }: Speech, text: string, isFinal: boolean): void {
    this.options.sendEvent({ type: 'user_transcript', utteranceId, text, isFinal });
  }

  private restartSilenceTimer(): void {
    if (this.isClosed) return;
    clearTimeout(this.silenceTimer);
    const remainingPlaybackMs = this.speaker.activeTurn?.clock.getRemainingMs() ?? 0;
    this.silenceTimer = setTimeout(
      () => this.handleSilence(),
      remainingPlaybackMs + this.options.limits.silenceTimeoutMs,
    );
  }

  private handleSilence(): void {
    if (this.speech) return this.restartSilenceTimer();
    if (this.hasCheckedIn) return this.options.endCall('silence_timeout');
    this.hasCheckedIn = true;
    this.startTurn(this.speaker.prepareCallLine('checkIn'));
  }
}

function getWholeTranscript({ continuedQuestion }: Speech, partTranscript: Transcript): Transcript {
  return joinTranscripts(continuedQuestion?.transcript ?? EMPTY_TRANSCRIPT, partTranscript);
}
