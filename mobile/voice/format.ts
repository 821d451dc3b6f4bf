import { VOICE_SAMPLE_RATE_HZ } from '@/services/audio';

export const SAMPLES_PER_MS = VOICE_SAMPLE_RATE_HZ / 1000;
export const FRAME_DURATION_MS = 60;
export const FRAME_SAMPLE_COUNT = FRAME_DURATION_MS * SAMPLES_PER_MS;

/** Frames sent from before the detector opened. The newest of them is the detector's look-ahead. */
export const PRE_ROLL_FRAME_COUNT = 3;

export const SEQUENCE_MODULUS = 0x1_0000;

/** One encoded frame. */
export interface VoicePacket {
  /** Increases by one per transmitted frame, modulo `SEQUENCE_MODULUS`. */
  sequence: number;
  /** Time of the first sample, on the clock that all members share. */
  captureTimeMs: number;
  payload: Uint8Array;
}

/** Returns the signed distance from `from` to `to`, across wrap-around. */
export function getSequenceDistance(from: number, to: number): number {
  return ((to - from) << 16) >> 16;
}
