import { setTimeout as sleep } from 'node:timers/promises';

import type { VoiceServerEvent } from '@evenweek/domain';

import { createCallLineReply, type CallCoach, type Question } from './callCoach';
import { CoachTurn } from './coachTurn';
import type { CallLineId } from '../../../content/voice/callLines';
import type { SynthesizeSpeech } from '../engines/types';

/** How long to wait for the phone's `interrupt` before using the estimated playback position. */
const POSITION_REPORT_TIMEOUT_MS = 600;
/** Echo and buffered microphone audio continue for this long after playback stops. */
const ECHO_TAIL_MS = 200;

export interface SpeakerOptions {
  coach: CallCoach;
  synthesizeSpeech: SynthesizeSpeech;
  sendEvent: (event: VoiceServerEvent) => void;
  onError: (error: unknown) => void;
}

/** Nora's side of a call: prepares turns, plays one at a time, and stores what was heard of each. */
export class Speaker {
  /** The turn that has been started and has not yet finished or been interrupted. */
  activeTurn: CoachTurn | null = null;
  private storage: Promise<void> = Promise.resolve();
  private readonly positionResolvers = new Map<string, (playedMs: number) => void>();
  private playbackEndedAtMs = -Infinity;

  constructor(private readonly options: SpeakerOptions) {}

  prepareOpening(): CoachTurn {
    const { coach, synthesizeSpeech } = this.options;
    return new CoachTurn(
      { questionText: null, isStored: true, composeReply: coach.composeOpening },
      synthesizeSpeech,
    );
  }

  prepareReply(question: Question): CoachTurn {
    const { coach, synthesizeSpeech } = this.options;
    return new CoachTurn(
      {
        questionText: question.text,
        isStored: true,
        composeReply: async (signal) => {
          // A follow-up is answered from the stored thread.
          await this.storage;
          return coach.composeReply(question, signal);
        },
      },
      synthesizeSpeech,
    );
  }

  prepareCallLine(lineId: CallLineId): CoachTurn {
    return new CoachTurn(
      {
        questionText: null,
        isStored: false,
        composeReply: async () => createCallLineReply(lineId),
      },
      this.options.synthesizeSpeech,
    );
  }

  /** Resolves when all of the turn's audio has been sent. */
  async startTurn(turn: CoachTurn): Promise<void> {
    this.stopActiveTurn();
    this.activeTurn = turn;
    await turn.speak(this.options.sendEvent).catch(this.options.onError);
  }

  isPlaybackAudible(): boolean {
    const clock = this.activeTurn?.clock;
    if (clock && clock.durationMs > 0 && !clock.isPaused) return true;
    return performance.now() - this.playbackEndedAtMs < ECHO_TAIL_MS;
  }

  /** Handles `interrupt` and, with an infinite `playedMs`, `playback_done`. */
  reportPlaybackEnd(turnId: string, playedMs: number): void {
    this.positionResolvers.get(turnId)?.(playedMs);
    if (this.activeTurn?.id !== turnId) return;
    this.playbackEndedAtMs = performance.now();
    this.finishActiveTurn(() => playedMs);
  }

  /** Stops the active turn, and stores it once the phone has reported how much was played. */
  interruptActiveTurn(): void {
    this.finishActiveTurn(async (turn) => {
      const estimatedMs = turn.clock.getPositionMs();
      if (turn.clock.durationMs === 0) return estimatedMs;
      const playedMs = await Promise.race([
        new Promise<number>((resolve) => this.positionResolvers.set(turn.id, resolve)),
        sleep(POSITION_REPORT_TIMEOUT_MS, estimatedMs),
      ]);
      this.positionResolvers.delete(turn.id);
      return playedMs;
    });
  }

  /** Stops the active turn, and stores it up to the estimated playback position. */
  stopActiveTurn(): void {
    this.finishActiveTurn((turn) => turn.clock.getPositionMs());
  }

  /** Stops the active turn without storing it, because its question is being continued. */
  discardActiveTurn(): void {
    this.activeTurn?.cancel();
    this.activeTurn = null;
  }

  async close(): Promise<void> {
    this.stopActiveTurn();
    await this.storage;
  }

  private finishActiveTurn(getPlayedMs: (turn: CoachTurn) => number | Promise<number>): void {
    const turn = this.activeTurn;
    if (!turn) return;
    this.discardActiveTurn();
    this.storage = Promise.all([getPlayedMs(turn), this.storage])
      .then(async ([playedMs]) => {
        const finishedTurn = turn.getFinishedTurn(playedMs);
        if (finishedTurn) await this.options.coach.storeTurn(finishedTurn);
      })
      .catch(this.options.onError);
  }
}
