import { DEFAULT_MAX_AGE_MS } from '@/voice/PlaybackPipeline';

import type { VoiceProfile } from './protocol/messages';

export interface VoiceProfileSettings {
  bitrateBps: number;
  /** Headers cost more than the audio of one frame, so batching saves more than a lower bitrate does. */
  framesPerMessage: number;
  /** Older audio is discarded. A slow link needs the room; elsewhere it would let an outage's backlog play. */
  maxAudioAgeMs: number;
}

export const VOICE_PROFILES: Record<VoiceProfile, VoiceProfileSettings> = {
  good: { bitrateBps: 12_000, framesPerMessage: 2, maxAudioAgeMs: DEFAULT_MAX_AGE_MS },
  fair: { bitrateBps: 8000, framesPerMessage: 2, maxAudioAgeMs: 1600 },
  poor: { bitrateBps: 6000, framesPerMessage: 3, maxAudioAgeMs: 2400 },
};

export function findLowestProfile(profiles: VoiceProfile[]): VoiceProfile {
  if (profiles.includes('poor')) return 'poor';
  return profiles.includes('fair') ? 'fair' : 'good';
}
