export interface CallLimits {
  /** Simultaneous calls on this server process. */
  maxCallCount: number;
  /** Sockets from one IP address that have not yet authenticated. */
  maxPendingSocketsPerAddress: number;
  startTimeoutMs: number;
  maxCallMs: number;
  maxUtteranceMs: number;
  /** The silence before the check-in, and again before the call ends. */
  silenceTimeoutMs: number;
  /** How often the session and the call's row are checked, and a heartbeat is sent. */
  heartbeatIntervalMs: number;
}

export const DEFAULT_CALL_LIMITS: CallLimits = {
  maxCallCount: 8,
  maxPendingSocketsPerAddress: 32,
  startTimeoutMs: 5000,
  maxCallMs: 30 * 60_000,
  maxUtteranceMs: 30_000,
  silenceTimeoutMs: 25_000,
  heartbeatIntervalMs: 2000,
};
