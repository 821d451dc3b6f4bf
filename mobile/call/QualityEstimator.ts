import type { RoundTrip } from './Channel';
import type { VoiceProfile } from './protocol/messages';
import { findLowestProfile } from './voiceProfiles';

const FAIR_ROUND_TRIP_MS = 400;
const POOR_ROUND_TRIP_MS = 800;
/** An upgrade needs round trips this far inside the better range, so that a link on a boundary stays put. */
const UPGRADE_MARGIN_FACTOR = 0.75;
const INITIAL_UPGRADE_DELAY_MS = 15_000;
const MAX_UPGRADE_DELAY_MS = 120_000;
/** A downgrade this soon after an upgrade shows that the link could not carry the higher rate. */
const FAILED_UPGRADE_WINDOW_MS = 120_000;

function classifyRoundTrip(durationMs: number): VoiceProfile {
  if (durationMs > POOR_ROUND_TRIP_MS) return 'poor';
  return durationMs > FAIR_ROUND_TRIP_MS ? 'fair' : 'good';
}

function isLowerProfile(profile: VoiceProfile, other: VoiceProfile): boolean {
  return findLowestProfile([profile, other]) !== other;
}

/**
 * Rates this phone's link by its round trips, which grow with a queue in either direction. It goes down after two slow
 * samples, and up one step at a time after a period without any.
 */
export class QualityEstimator {
  quality: VoiceProfile = 'good';

  private slowSampleAtMs: number | null = null;
  private fastSinceMs: number | null = null;
  private upgradeDelayMs = INITIAL_UPGRADE_DELAY_MS;
  private lastUpgradeAtMs: number | null = null;

  /** Returns true when the caller should take another sample at once, to confirm a slow one. */
  recordRoundTrip({ sentAtMs, durationMs }: RoundTrip): boolean {
    const nowMs = sentAtMs + durationMs;
    const measuredQuality = classifyRoundTrip(durationMs);
    if (!isLowerProfile(measuredQuality, this.quality)) {
      this.slowSampleAtMs = null;
      this.trackRecovery(durationMs, nowMs);
      return false;
    }

    this.fastSinceMs = null;
    if (this.slowSampleAtMs === null) {
      this.slowSampleAtMs = nowMs;
      return true;
    }
    // Exchanges that were in flight together share one latency spike, so only a later one confirms.
    if (sentAtMs >= this.slowSampleAtMs) this.downgradeQuality(measuredQuality, nowMs);
    return false;
  }

  private downgradeQuality(quality: VoiceProfile, nowMs: number): void {
    if (this.lastUpgradeAtMs !== null) {
      const hasUpgradeFailed = nowMs - this.lastUpgradeAtMs < FAILED_UPGRADE_WINDOW_MS;
      this.upgradeDelayMs = hasUpgradeFailed
        ? Math.min(2 * this.upgradeDelayMs, MAX_UPGRADE_DELAY_MS)
        : INITIAL_UPGRADE_DELAY_MS;
    }
    this.lastUpgradeAtMs = null;
    this.slowSampleAtMs = null;
    this.quality = quality;
  }

  private trackRecovery(durationMs: number, nowMs: number): void {
    if (!isLowerProfile(this.quality, classifyRoundTrip(durationMs / UPGRADE_MARGIN_FACTOR))) {
      this.fastSinceMs = null;
      return;
    }
    this.fastSinceMs ??= nowMs;
    if (nowMs - this.fastSinceMs < this.upgradeDelayMs) return;
    this.quality = this.quality === 'poor' ? 'fair' : 'good';
    this.fastSinceMs = null;
    this.lastUpgradeAtMs = nowMs;
  }
}
