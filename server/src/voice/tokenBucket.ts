export class TokenBucket {
  private tokenCount: number;
  private refilledAtMs = performance.now();

  constructor(
    private readonly capacity: number,
    private readonly tokensPerSecond: number,
  ) {
    this.tokenCount = capacity;
  }

  /** Returns false when the bucket holds fewer than `count` tokens. */
  takeTokens(count: number): boolean {
    const nowMs = performance.now();
    const refillCount = ((nowMs - this.refilledAtMs) / 1000) * this.tokensPerSecond;
    this.tokenCount = Math.min(this.capacity, this.tokenCount + refillCount);
    this.refilledAtMs = nowMs;
    if (count > this.tokenCount) return false;
    this.tokenCount -= count;
    return true;
  }
}
