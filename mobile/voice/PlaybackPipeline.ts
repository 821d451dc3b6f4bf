import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import type { VoiceCodec, VoiceDecoder } from '@/services/codec';

import { CuePlayer, type Cue } from './cues';
import type { VoicePacket } from './format';
import { JitterBuffer } from './JitterBuffer';
import { Limiter } from './Limiter';
import { MemberPlayer } from './MemberPlayer';
import type { SampleListener } from './samples';
import { createPlayoutStatistics, type PlayoutStatistics } from './statistics';

/** Leaves 100 ms of a one-second limit to the output queue of the device. */
export const DEFAULT_MAX_AGE_MS = 900;
/** Keeps the talking indicator steady across a short underrun. */
const TALKING_HOLD_MS = 300;

export interface PlayedFrame {
  participantId: string;
  sequence: number;
  captureTimeMs: number;
  /** When the frame was handed to the device, whose output queue adds to it. */
  playoutTimeMs: number;
}

export interface PlaybackPipelineOptions {
  codec: VoiceCodec;
  onTalkingChange?(participantId: string, isTalking: boolean): void;
  onFramePlayed?(frame: PlayedFrame): void;
}

interface MemberStream {
  participantId: string;
  jitterBuffer: JitterBuffer;
  decoder: VoiceDecoder;
  player: MemberPlayer;
  lastPlayoutTimeMs: number;
  isTalking: boolean;
}

/** Turns the members' packets, and cues, into one output signal. Every time is on the clock that members share. */
export class PlaybackPipeline {
  private readonly streamsByParticipantId = new Map<string, MemberStream>();
  private readonly statistics = createPlayoutStatistics();
  private readonly cuePlayer = new CuePlayer();
  private readonly limiter = new Limiter();
  private readonly tapEmitter = createEmitter<[Float32Array]>();
  private maxAgeMs = DEFAULT_MAX_AGE_MS;

  constructor(private readonly options: PlaybackPipelineOptions) {}

  /** Accepts packets from any transport, in any order and any number of times. */
  receivePacket(participantId: string, packet: VoicePacket, nowMs: number): void {
    const stream = this.streamsByParticipantId.get(participantId) ?? this.addStream(participantId);
    stream.jitterBuffer.insertPacket(packet, nowMs);
  }

  /** Overwrites `output` with the next samples. */
  renderSamples(output: Float32Array, nowMs: number): void {
    output.fill(0);
    let hasVoice = false;
    for (const stream of this.streamsByParticipantId.values()) {
      if (stream.player.mixInto(output, nowMs)) hasVoice = true;
      this.setTalking(stream, nowMs - stream.lastPlayoutTimeMs < TALKING_HOLD_MS);
    }
    this.tapEmitter.emit(output);
    const hasCue = this.cuePlayer.mixInto(output);
    if (hasVoice || hasCue) this.limiter.limitSamples(output);
  }

  playCue(cue: Cue): void {
    this.cuePlayer.enqueueCue(cue);
  }

  /** Audio captured more than `maxAgeMs` ago is never played. */
  setMaxAgeMs(maxAgeMs: number): void {
    this.maxAgeMs = maxAgeMs;
  }

  /** `listener` receives the sum of the members' voices, silence included, without cues and before the limiter. */
  addVoiceTap(listener: SampleListener): Unsubscribe {
    return this.tapEmitter.subscribe(listener);
  }

  /** Drops all speech that has not been played yet. */
  clearVoices(): void {
    for (const stream of this.streamsByParticipantId.values()) {
      stream.player.discardAudio();
      stream.lastPlayoutTimeMs = -Infinity;
      this.setTalking(stream, false);
    }
  }

  removeMember(participantId: string): void {
    const stream = this.streamsByParticipantId.get(participantId);
    if (!stream) return;
    this.streamsByParticipantId.delete(participantId);
    stream.decoder.release();
    this.setTalking(stream, false);
  }

  getStatistics(): PlayoutStatistics {
    return { ...this.statistics };
  }

  dispose(): void {
    for (const participantId of this.streamsByParticipantId.keys()) this.removeMember(participantId);
  }

  private addStream(participantId: string): MemberStream {
    const { statistics } = this;
    const jitterBuffer = new JitterBuffer({ getMaxAgeMs: () => this.maxAgeMs, statistics });
    const decoder = this.options.codec.createDecoder();
    const onPacketPlayed = (packet: VoicePacket, nowMs: number) => this.recordPlayout(stream, packet, nowMs);
    const player = new MemberPlayer({ jitterBuffer, decoder, statistics, onPacketPlayed });
    const stream: MemberStream = {
      participantId,
      jitterBuffer,
      decoder,
      player,
      lastPlayoutTimeMs: -Infinity,
      isTalking: false,
    };
    this.streamsByParticipantId.set(participantId, stream);
    return stream;
  }

  private recordPlayout(stream: MemberStream, { sequence, captureTimeMs }: VoicePacket, nowMs: number): void {
    stream.lastPlayoutTimeMs = nowMs;
    this.statistics.playedFrameCount++;
    this.statistics.maxPlayedAgeMs = Math.max(this.statistics.maxPlayedAgeMs, nowMs - captureTimeMs);
    this.options.onFramePlayed?.({
      participantId: stream.participantId,
      sequence,
      captureTimeMs,
      playoutTimeMs: nowMs,
    });
  }

  private setTalking(stream: MemberStream, isTalking: boolean): void {
    if (isTalking === stream.isTalking) return;
    stream.isTalking = isTalking;
    this.options.onTalkingChange?.(stream.participantId, isTalking);
  }
}
