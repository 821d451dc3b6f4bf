/** How hard a connection tries to get a new socket. */
export interface RacePace {
  attemptIntervalMs: number;
  /** For a socket to open, and again for its join to be answered. */
  attemptTimeoutMs: number;
  /** How long a join waits for its answer before another socket may overtake it. */
  joinPriorityMs: number;
}

/** Has a handshake under way within a second of the signal's return. */
export const FAST_PACE: RacePace = { attemptIntervalMs: 2000, attemptTimeoutMs: 10_000, joinPriorityMs: 3000 };

/** A TLS handshake takes 2 s of a 20 kbit/s link, so at the fast pace they pile up and none finishes. */
export const SLOW_PACE: RacePace = { attemptIntervalMs: 8000, attemptTimeoutMs: 20_000, joinPriorityMs: 8000 };

/** From here on a race takes the slow pace, which also saves the battery. */
export const BACKOFF_AFTER_MS = 60_000;
