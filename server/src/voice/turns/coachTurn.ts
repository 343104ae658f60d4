import { randomUUID } from 'node:crypto';

import {
  countPlayedWords,
  getPcmDurationMs,
  getPcmLevel,
  getSampleCount,
  VOICE_LEVEL_INTERVAL_MS,
  type TimedWord,
  type VoiceServerEvent,
} from '@evenweek/domain';

import type { FinishedTurn, SpokenReply } from './callCoach';
import type { PlaybackContext } from './interruption';
import { PlaybackClock } from './playbackClock';
import { generateClipTexts } from './speechClips';
import type { SynthesizedSpeech, SynthesizeSpeech } from '../engines/types';
import { encodeWav } from '../engines/wav';

/** The span around the estimated position whose words may reach the microphone as echo. */
const ECHO_LOOKBEHIND_MS = 1500;
const ECHO_LOOKAHEAD_MS = 500;
/** "Yes" this close to the end of Nora's own question is an answer, not a backchannel. */
const ANSWER_WINDOW_MS = 1200;

export interface TurnPlan {
  questionText: string | null;
  isStored: boolean;
  composeReply: (signal: AbortSignal) => Promise<SpokenReply>;
}

interface PreparedReply {
  reply: SpokenReply;
  clips: AsyncGenerator<SynthesizedSpeech>;
  firstClip: IteratorResult<SynthesizedSpeech>;
}

function getLevels(samples: Int16Array): number[] {
  const step = getSampleCount(VOICE_LEVEL_INTERVAL_MS);
  return Array.from({ length: Math.ceil(samples.length / step) }, (_, index) =>
    Number(getPcmLevel(samples.subarray(index * step, (index + 1) * step)).toFixed(2)),
  );
}

/**
 * One reply of Nora's. Construction composes it and synthesises its first clip, without any side
 * effect, so a turn can be prepared while the member may still continue. `speak` sends it.
 */
export class CoachTurn {
  readonly id = randomUUID();
  readonly clock = new PlaybackClock();
  private readonly abortController = new AbortController();
  private readonly words: TimedWord[] = [];
  private readonly preparation: Promise<PreparedReply>;
  private reply: SpokenReply | null = null;
  private isFullySent = false;

  constructor(
    private readonly plan: TurnPlan,
    private readonly synthesizeSpeech: SynthesizeSpeech,
  ) {
    this.preparation = this.prepareReply();
    // `speak` rethrows a failure. A turn that is cancelled before then has none to report.
    this.preparation.catch(() => undefined);
  }

  /** Resolves when the last clip has been sent or the turn is cancelled. */
  async speak(sendEvent: (event: VoiceServerEvent) => void): Promise<void> {
    const { signal } = this.abortController;
    try {
      const { reply, clips, firstClip } = await this.preparation;
      signal.throwIfAborted();
      sendEvent({
        type: 'turn_start',
        turnId: this.id,
        replyType: reply.replyType,
        topicId: reply.topicId,
        helpLines: reply.actions.flatMap((action) =>
          action.type === 'call' ? { label: action.label, phoneNumber: action.phoneNumber } : [],
        ),
        suggestedQuestions: reply.actions.flatMap((action) =>
          action.type === 'ask' ? action.question : [],
        ),
      });
      for (let clip = firstClip; !clip.done; clip = await clips.next()) {
        signal.throwIfAborted();
        this.sendClip(clip.value, sendEvent);
      }
      signal.throwIfAborted();
      this.isFullySent = true;
      sendEvent({ type: 'turn_end', turnId: this.id });
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }

  cancel(): void {
    this.abortController.abort();
    this.clock.setPaused(true);
  }

  getPlaybackContext(): PlaybackContext {
    const positionMs = this.clock.getPositionMs();
    const recentWords = this.words.filter(
      ({ startMs }) =>
        startMs > positionMs - ECHO_LOOKBEHIND_MS && startMs < positionMs + ECHO_LOOKAHEAD_MS,
    );
    const endsWithQuestion = this.isFullySent && this.words.at(-1)?.text.endsWith('?') === true;
    return {
      recentText: recentWords.map((word) => word.text).join(' '),
      isAwaitingAnswer: endsWithQuestion && this.clock.getRemainingMs() < ANSWER_WINDOW_MS,
    };
  }

  /** Returns what the member heard up to `playedMs`, or null if there is nothing to store. */
  getFinishedTurn(playedMs: number): FinishedTurn | null {
    const { questionText, isStored } = this.plan;
    const playedWords = this.words.slice(0, countPlayedWords(this.words, playedMs));
    if (!isStored || !this.reply || (questionText === null && playedWords.length === 0))
      return null;
    return {
      questionText,
      reply: this.reply,
      playedText: playedWords.map((word) => word.text).join(' '),
      isInterrupted: !this.isFullySent || playedWords.length < this.words.length,
    };
  }

  private async prepareReply(): Promise<PreparedReply> {
    const reply = await this.plan.composeReply(this.abortController.signal);
    this.reply = reply;
    const clips = this.synthesizeClips(reply);
    return { reply, clips, firstClip: await clips.next() };
  }

  private async *synthesizeClips(reply: SpokenReply): AsyncGenerator<SynthesizedSpeech> {
    for await (const text of generateClipTexts(reply.sentences)) {
      const deadlineMs = performance.now() + this.clock.getRemainingMs();
      yield await this.synthesizeSpeech({ text, deadlineMs, signal: this.abortController.signal });
    }
  }

  private sendClip(
    { samples, words }: SynthesizedSpeech,
    sendEvent: (event: VoiceServerEvent) => void,
  ): void {
    const clipStartMs = this.clock.durationMs;
    const durationMs = Math.round(getPcmDurationMs(samples));
    for (const { text, startMs } of words) {
      const word = { text, startMs: clipStartMs + startMs };
      this.words.push(word);
      sendEvent({ type: 'transcript_word', turnId: this.id, ...word });
    }
    this.clock.appendAudio(durationMs);
    sendEvent({
      type: 'audio_out',
      turnId: this.id,
      wav: encodeWav(samples).toString('base64'),
      startMs: clipStartMs,
      durationMs,
      levels: getLevels(samples),
    });
  }
}
