import { VOICE_LEVEL_INTERVAL_MS } from '@evenweek/domain';

import type { ServerEventOf } from './events';
import type { AudioClip, CallAudio } from '../../../services/call/types';

interface QueuedClip extends Pick<ServerEventOf<'audio_out'>, 'startMs' | 'durationMs' | 'levels'> {
  clip: AudioClip;
}

/** Plays the clips of one reply in order, and reports the position in the whole reply. */
export class TurnPlayer {
  /** The first clip is the current one. */
  private readonly queue: QueuedClip[] = [];
  private finishedMs = 0;
  private isComplete = false;

  constructor(
    readonly turnId: string,
    private readonly audio: CallAudio,
    private isPaused: boolean,
    private readonly onFinish: () => void,
  ) {}

  addClip({ wav, startMs, durationMs, levels }: ServerEventOf<'audio_out'>): void {
    const clip: AudioClip = this.audio.createClip(wav, () => this.finishClip(clip));
    this.queue.push({ clip, startMs, durationMs, levels });
    if (this.queue.length === 1) this.advance();
  }

  /** No more clips follow. */
  markComplete(): void {
    this.isComplete = true;
    if (this.queue.length === 0) this.onFinish();
  }

  setPaused(isPaused: boolean): void {
    if (isPaused === this.isPaused) return;
    this.isPaused = isPaused;
    if (isPaused) this.queue[0]?.clip.pause();
    else this.queue[0]?.clip.play();
  }

  getPositionMs(): number {
    const [current] = this.queue;
    if (!current) return this.finishedMs;
    return (
      current.startMs + Math.min(current.durationMs, Math.max(0, current.clip.getPositionMs()))
    );
  }

  /** Returns the level of the audio at the playback position, from 0 to 1. */
  getLevel(): number {
    const [current] = this.queue;
    if (!current || this.isPaused) return 0;
    return current.levels[Math.floor(current.clip.getPositionMs() / VOICE_LEVEL_INTERVAL_MS)] ?? 0;
  }

  release(): void {
    for (const { clip } of this.queue.splice(0)) clip.release();
  }

  private finishClip(clip: AudioClip): void {
    const [current] = this.queue;
    if (current?.clip !== clip) return;
    this.queue.shift();
    this.finishedMs = current.startMs + current.durationMs;
    this.advance();
    clip.release();
  }

  private advance(): void {
    const [current] = this.queue;
    if (current && !this.isPaused) current.clip.play();
    if (!current && this.isComplete) this.onFinish();
  }
}
