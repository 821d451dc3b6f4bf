import type { CoreServices } from '@/services';
import type { AudioCallbacks } from '@/services/audio';
import { CapturePipeline, type Gate } from '@/voice/CapturePipeline';
import type { Cue } from '@/voice/cues';
import { PlaybackPipeline } from '@/voice/PlaybackPipeline';

import type { CallEventBus } from './CallEventBus';
import type { VoiceMessage } from './protocol/frames';
import type { VoiceProfile } from './protocol/messages';
import type { Scheduler } from './Scheduler';
import type { ServerClock } from './ServerClock';
import { splitVoiceMessage, VoiceBatcher } from './VoiceBatcher';
import { VOICE_PROFILES } from './voiceProfiles';

/** Covers a cue that is already playing, the closing cue and the device's output queue. */
const CLOSING_CUE_TIMEOUT_MS = 1500;

export interface CallAudioOptions {
  services: Pick<CoreServices, 'audio' | 'codec' | 'logError'>;
  scheduler: Scheduler;
  serverClock: ServerClock;
  events: CallEventBus;
  onVoiceProduced(message: VoiceMessage): void;
  onTransmittingChange(isTransmitting: boolean): void;
  onTalkingChange(participantId: string, isTalking: boolean): void;
}

export interface AudioSettings {
  gate: Gate;
  profile: VoiceProfile;
  isReceiving: boolean;
}

/** One call's sound: joins the audio device to the capture and playback pipelines. */
export class CallAudio {
  private readonly capture: CapturePipeline;
  private readonly playback: PlaybackPipeline;
  private readonly batcher: VoiceBatcher;
  private profile: VoiceProfile = 'good';
  private isReceiving = true;
  private isClosed = false;

  /** The scheduler ticks first, since a timer can end the call and release the pipelines. */
  private readonly deviceCallbacks: AudioCallbacks = {
    onCapture: (samples, sampleRateHz) => {
      this.options.scheduler.tick();
      if (!this.isClosed) this.capture.pushSamples(samples, sampleRateHz, this.options.serverClock.getTimeMs());
    },
    renderPlayback: (output) => {
      this.options.scheduler.tick();
      if (!this.isClosed) this.playback.renderSamples(output, this.options.serverClock.getTimeMs());
    },
  };

  constructor(private readonly options: CallAudioOptions) {
    const { services, events } = options;
    const { bitrateBps, framesPerMessage } = VOICE_PROFILES[this.profile];
    this.batcher = new VoiceBatcher(framesPerMessage, options.onVoiceProduced);
    this.capture = new CapturePipeline({
      codec: services.codec,
      bitrateBps,
      onPacket: (packet) => this.batcher.addPacket(packet),
      onTransmittingChange: (isTransmitting) => {
        if (!isTransmitting) this.batcher.endTalkSpurt();
        options.onTransmittingChange(isTransmitting);
      },
    });
    this.playback = new PlaybackPipeline({
      codec: services.codec,
      onTalkingChange: options.onTalkingChange,
      onFramePlayed: (frame) => events.emit('framePlayed', frame),
    });
    this.capture.addTap((samples) => events.emit('microphoneSamples', samples));
    this.playback.addVoiceTap((samples) => events.emit('voiceSamples', samples));
  }

  /** Resolves to false when the system refuses the audio session. */
  startDevice(isCaptureEnabled: boolean): Promise<boolean> {
    return this.runDeviceCommand('starting audio', () =>
      this.options.services.audio.startAudio(this.deviceCallbacks, { isCaptureEnabled }),
    );
  }

  /** Resolves to false when the system refuses the audio session. */
  restartDevice(): Promise<boolean> {
    return this.runDeviceCommand('restarting audio', () => this.options.services.audio.restartAudio());
  }

  /** Closing the gate emits the partial last frame before this returns. */
  applySettings({ gate, profile, isReceiving }: AudioSettings): void {
    if (profile !== this.profile) this.setProfile(profile);
    const stopsReceiving = this.isReceiving && !isReceiving;
    this.isReceiving = isReceiving;
    this.capture.setGate(gate);
    if (stopsReceiving) this.playback.clearVoices();
  }

  receiveVoice(participantId: string, message: VoiceMessage): void {
    if (!this.isReceiving) return;
    const nowMs = this.options.serverClock.getTimeMs();
    for (const packet of splitVoiceMessage(message)) this.playback.receivePacket(participantId, packet, nowMs);
  }

  removeMember(participantId: string): void {
    this.playback.removeMember(participantId);
  }

  playCue(cue: Cue): void {
    this.playback.playCue(cue);
  }

  getMicrophoneLevel(): number {
    return this.capture.getLevel();
  }

  /** Stops voice in both directions at once, and closes the device when a cue enqueued now has played. */
  closeAfterCue(): void {
    this.applySettings({ gate: 'closed', profile: this.profile, isReceiving: false });
    this.options.scheduler.setTimeout(() => this.close(), CLOSING_CUE_TIMEOUT_MS);
  }

  /** Idempotent. */
  close(): void {
    if (this.isClosed) return;
    this.capture.setGate('closed');
    this.isClosed = true;
    this.capture.dispose();
    this.playback.dispose();
    void this.runDeviceCommand('stopping audio', () => this.options.services.audio.stopAudio());
  }

  private setProfile(profile: VoiceProfile): void {
    const { bitrateBps, framesPerMessage, maxAudioAgeMs } = VOICE_PROFILES[profile];
    this.profile = profile;
    this.batcher.framesPerMessage = framesPerMessage;
    this.capture.setBitrate(bitrateBps);
    this.playback.setMaxAgeMs(maxAudioAgeMs);
  }

  private async runDeviceCommand(context: string, command: () => Promise<void>): Promise<boolean> {
    try {
      await command();
      return true;
    } catch (error) {
      this.options.services.logError(context, error);
      return false;
    }
  }
}
