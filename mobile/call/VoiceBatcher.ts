import { FRAME_DURATION_MS, SEQUENCE_MODULUS, type VoicePacket } from '@/voice/format';

import { MAX_PACKET_BYTES, type VoiceMessage } from './protocol/frames';

/** Groups consecutive packets into messages. */
export class VoiceBatcher {
  private packets: VoicePacket[] = [];

  constructor(
    public framesPerMessage: number,
    private readonly onMessage: (message: VoiceMessage) => void,
  ) {}

  addPacket(packet: VoicePacket): void {
    // The receiver conceals a packet that the wire cannot carry, as it does a lost one.
    if (packet.payload.length === 0 || packet.payload.length > MAX_PACKET_BYTES) return this.flushPackets(false);
    this.packets.push(packet);
    if (this.packets.length >= this.framesPerMessage) this.flushPackets(false);
  }

  endTalkSpurt(): void {
    this.flushPackets(true);
  }

  private flushPackets(endsTalkSpurt: boolean): void {
    if (this.packets.length === 0) return;
    const [{ sequence, captureTimeMs }] = this.packets;
    const packets = this.packets.map(({ payload }) => payload);
    this.packets = [];
    this.onMessage({ sequence, captureTimeMs, endsTalkSpurt, packets });
  }
}

export function splitVoiceMessage({ sequence, captureTimeMs, packets }: VoiceMessage): VoicePacket[] {
  return packets.map((payload, index) => ({
    sequence: (sequence + index) % SEQUENCE_MODULUS,
    captureTimeMs: captureTimeMs + index * FRAME_DURATION_MS,
    payload,
  }));
}
