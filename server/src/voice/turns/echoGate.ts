/** About 8 s of Nora's speech. */
const HISTORY_FRAME_COUNT = 250;
/** The newest frames may be the start of the member's speech, so they are not counted as echo. */
const UNCOUNTED_FRAME_COUNT = 10;
const CALIBRATION_FRAME_COUNT = 40;
/** The threshold until the echo is measured: above uncancelled echo at -15 dB, below normal speech. */
const UNCALIBRATED_THRESHOLD = 0.07;
const ECHO_PERCENTILE = 0.93;
const ECHO_MARGIN = 1.8;

/** Measures the microphone level while Nora speaks, and tells the member's voice from her echo. */
export class EchoGate {
  private readonly levels: number[] = [];

  /** Records one frame that was captured during playback, and returns whether it is louder than echo. */
  acceptLevel(level: number): boolean {
    const isAboveEcho = level > this.getThreshold();
    this.levels.push(level);
    if (this.levels.length > HISTORY_FRAME_COUNT) this.levels.shift();
    return isAboveEcho;
  }

  /** Removes the newest frames, once they are known to have held the member's voice. */
  discardRecentLevels(): void {
    this.levels.splice(-UNCOUNTED_FRAME_COUNT);
  }

  private getThreshold(): number {
    const echoLevels = this.levels.slice(0, -UNCOUNTED_FRAME_COUNT);
    if (echoLevels.length < CALIBRATION_FRAME_COUNT) return UNCALIBRATED_THRESHOLD;
    echoLevels.sort((first, second) => first - second);
    return ECHO_MARGIN * (echoLevels[Math.floor(echoLevels.length * ECHO_PERCENTILE)] ?? 0);
  }
}
