/** Totals over all members since the pipeline was created. */
export interface PlayoutStatistics {
  receivedFrameCount: number;
  playedFrameCount: number;
  /** Synthesised in place of a missing frame, and after the last frame of each talkspurt. */
  concealedFrameCount: number;
  /** Decoded but left out to reduce the delay. */
  skippedFrameCount: number;
  /** Older than the maximum age, or evicted from a full buffer. */
  staleFrameCount: number;
  /** Already queued, or not after the last frame played. */
  duplicateFrameCount: number;
  /** Rejected by the decoder. */
  invalidFrameCount: number;
  maxPlayedAgeMs: number;
}

export function createPlayoutStatistics(): PlayoutStatistics {
  return {
    receivedFrameCount: 0,
    playedFrameCount: 0,
    concealedFrameCount: 0,
    skippedFrameCount: 0,
    staleFrameCount: 0,
    duplicateFrameCount: 0,
    invalidFrameCount: 0,
    maxPlayedAgeMs: 0,
  };
}
