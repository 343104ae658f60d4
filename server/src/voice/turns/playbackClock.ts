/** The server's estimate of the phone's playback position. The phone's own report overrides it. */
export class PlaybackClock {
  /** The duration of the audio sent so far. */
  durationMs = 0;
  isPaused = false;
  private positionMs = 0;
  private updatedAtMs = performance.now();

  getPositionMs(): number {
    const nowMs = performance.now();
    if (!this.isPaused)
      this.positionMs = Math.min(this.durationMs, this.positionMs + nowMs - this.updatedAtMs);
    this.updatedAtMs = nowMs;
    return this.positionMs;
  }

  getRemainingMs(): number {
    return this.durationMs - this.getPositionMs();
  }

  appendAudio(durationMs: number): void {
    this.getPositionMs();
    this.durationMs += durationMs;
  }

  setPaused(isPaused: boolean): void {
    this.getPositionMs();
    this.isPaused = isPaused;
  }
}
