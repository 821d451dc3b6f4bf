import { FRAME_DURATION_MS, getSequenceDistance, type VoicePacket } from './format';
import { PlayoutDelayEstimator } from './PlayoutDelayEstimator';
import type { PlayoutStatistics } from './statistics';

export const MAX_QUEUED_PACKET_COUNT = 64;
/** A packet captured this much later than the newest, with an earlier sequence, starts a new stream. */
const STREAM_RESTART_GAP_MS = 1000;
/** Keeps the target under the maximum age, so that a packet does not expire while it waits for its playout time. */
const MAX_AGE_HEADROOM_MS = 2 * FRAME_DURATION_MS;

export interface JitterBufferOptions {
  getMaxAgeMs: () => number;
  statistics: PlayoutStatistics;
}

interface QueueEntry {
  packet: VoicePacket;
  arrivalTimeMs: number;
}

/**
 * Orders one member's packets and decides when each is played. A late packet is played late, because on TCP the
 * packets behind it are late too; only the maximum age discards it.
 */
export class JitterBuffer {
  /** Ascending by sequence. */
  private readonly queue: QueueEntry[] = [];
  private readonly delayEstimator = new PlayoutDelayEstimator();
  private newestPacket: VoicePacket | null = null;
  private talkspurtIndex = 0;
  private lastTakenPacket: VoicePacket | null = null;
  private isPlaying = false;

  constructor(private readonly options: JitterBufferOptions) {}

  get queuedPacketCount(): number {
    return this.queue.length;
  }

  insertPacket(packet: VoicePacket, nowMs: number): void {
    const { statistics } = this.options;
    statistics.receivedFrameCount++;
    const entry = { packet, arrivalTimeMs: nowMs };
    if (this.isStale(entry, nowMs)) {
      statistics.staleFrameCount++;
      return;
    }
    if (this.isStreamRestart(packet)) {
      this.discardPackets();
      this.newestPacket = null;
      this.lastTakenPacket = null;
    }

    const index = this.findInsertionIndex(packet);
    if (index === null) {
      statistics.duplicateFrameCount++;
      return;
    }
    this.queue.splice(index, 0, entry);
    this.recordArrival(packet, nowMs);
    if (this.queue.length > MAX_QUEUED_PACKET_COUNT) {
      this.queue.shift();
      statistics.staleFrameCount++;
    }
  }

  /** Returns the packet to play at `nowMs`, or null when none is due. Call it whenever the previous frame has ended. */
  takePacket(nowMs: number): VoicePacket | null {
    while (this.queue.length > 0 && this.isStale(this.queue[0], nowMs)) {
      this.queue.shift();
      this.options.statistics.staleFrameCount++;
    }
    this.isPlaying = this.hasContinuation() || this.hasDuePacket(nowMs);
    if (!this.isPlaying) return null;
    this.lastTakenPacket = this.queue[0].packet;
    this.queue.shift();
    return this.lastTakenPacket;
  }

  /** Whether the next queued packet directly follows the one being played. */
  hasContinuation(): boolean {
    return this.isPlaying && this.queue.length > 0 && isContiguous(this.lastTakenPacket, this.queue[0].packet);
  }

  /** Returns how much later than the target delay `packet` is, when played at `nowMs`. */
  getExcessDelayMs(packet: VoicePacket, nowMs: number): number {
    return nowMs - packet.captureTimeMs - this.getTargetDelayMs();
  }

  discardPackets(): void {
    this.queue.length = 0;
    this.isPlaying = false;
  }

  private getTargetDelayMs(): number {
    return Math.min(this.delayEstimator.getTargetDelayMs(), this.getMaxWaitMs());
  }

  private getMaxWaitMs(): number {
    return this.options.getMaxAgeMs() - MAX_AGE_HEADROOM_MS;
  }

  private hasDuePacket(nowMs: number): boolean {
    if (this.queue.length === 0) return false;
    const { packet, arrivalTimeMs } = this.queue[0];
    // The second condition bounds the wait of a packet whose capture time is wrongly in the future.
    return this.getExcessDelayMs(packet, nowMs) >= 0 || nowMs - arrivalTimeMs >= this.getMaxWaitMs();
  }

  private isStale({ packet, arrivalTimeMs }: QueueEntry, nowMs: number): boolean {
    return nowMs - Math.min(packet.captureTimeMs, arrivalTimeMs) > this.options.getMaxAgeMs();
  }

  /** Detects a relaunched sender, and an outage longer than half of the sequence range. */
  private isStreamRestart(packet: VoicePacket): boolean {
    const newest = this.newestPacket;
    return (
      newest !== null &&
      getSequenceDistance(newest.sequence, packet.sequence) <= 0 &&
      packet.captureTimeMs - newest.captureTimeMs > STREAM_RESTART_GAP_MS
    );
  }

  /** Returns null when `packet` is already queued or its turn has passed. */
  private findInsertionIndex({ sequence }: VoicePacket): number | null {
    if (this.lastTakenPacket && getSequenceDistance(this.lastTakenPacket.sequence, sequence) <= 0) return null;
    for (let index = this.queue.length; index > 0; index--) {
      const distance = getSequenceDistance(this.queue[index - 1].packet.sequence, sequence);
      if (distance === 0) return null;
      if (distance > 0) return index;
    }
    return 0;
  }

  private recordArrival(packet: VoicePacket, nowMs: number): void {
    const newest = this.newestPacket;
    if (newest === null || getSequenceDistance(newest.sequence, packet.sequence) > 0) {
      this.talkspurtIndex = isContiguous(newest, packet) ? this.talkspurtIndex + 1 : 0;
      this.newestPacket = packet;
    }
    this.delayEstimator.recordArrival(packet.captureTimeMs, nowMs, this.talkspurtIndex);
  }
}

function isContiguous(previous: VoicePacket | null, next: VoicePacket): boolean {
  return (
    previous !== null &&
    getSequenceDistance(previous.sequence, next.sequence) === 1 &&
    next.captureTimeMs - previous.captureTimeMs < 1.5 * FRAME_DURATION_MS
  );
}
