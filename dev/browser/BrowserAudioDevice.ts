import { createEmitter } from '@/lib/emitter';
import { PLAYBACK_BLOCK_SAMPLES, VOICE_SAMPLE_RATE_HZ, type AudioCallbacks } from '@/services/audio';

import { FakeAudioDevice } from '../fakes/FakeAudioDevice';
import { createTestVoice } from '../fakes/testVoice';
import type { MicrophoneSource } from './setup';

const MAX_QUEUED_BLOCK_COUNT = 8;

/** Posts each captured block to the page, and plays the blocks that the page posts back. */
const WORKLET_SOURCE = `
registerProcessor('block-exchange', class extends AudioWorkletProcessor {
  captured = new Float32Array(${PLAYBACK_BLOCK_SAMPLES});
  playing = undefined;
  queue = [];
  index = 0;

  constructor() {
    super();
    this.port.onmessage = ({ data }) => {
      if (this.queue.push(data) > ${MAX_QUEUED_BLOCK_COUNT}) this.queue.shift();
    };
  }

  process([[input]], [[output]]) {
    for (let frame = 0; frame < output.length; frame++) {
      this.captured[this.index] = input?.[frame] ?? 0;
      output[frame] = this.playing?.[this.index] ?? 0;
      if (++this.index < this.captured.length) continue;
      this.index = 0;
      this.port.postMessage(this.captured);
      this.playing = this.queue.shift();
    }
    return true;
  }
});`;

/** Resolves to undefined when the computer has no microphone or refuses it, so that the call runs with silent capture. */
async function openComputerMicrophone(): Promise<MediaStream | undefined> {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: true });
  } catch (error) {
    console.warn('getUserMedia failed, so capture is silent. Select "Test voice as microphone" in the panel.', error);
    return undefined;
  }
}

/** `FakeAudioDevice` paced by Web Audio, and connected to the computer's microphone and speakers. */
export class BrowserAudioDevice extends FakeAudioDevice {
  private source: MicrophoneSource = 'silence';
  private capturedBlock = new Float32Array(PLAYBACK_BLOCK_SAMPLES);
  private closeGraph?: () => Promise<void>;

  constructor(private readonly blockEmitter = createEmitter()) {
    super(blockEmitter.subscribe);
  }

  setMicrophoneSource(source: MicrophoneSource): void {
    this.source = source;
    if (source === 'silence') this.microphoneSignal = null;
    else if (source === 'computer') this.microphoneSignal = (output) => output.set(this.capturedBlock);
    else this.microphoneSignal = createTestVoice(source);
  }

  override async startAudio(callbacks: AudioCallbacks, options: { isCaptureEnabled: boolean }): Promise<void> {
    await this.stopAudio();
    const context = new AudioContext({ sampleRate: VOICE_SAMPLE_RATE_HZ });
    await context.audioWorklet.addModule(URL.createObjectURL(new Blob([WORKLET_SOURCE], { type: 'text/javascript' })));
    const worklet = new AudioWorkletNode(context, 'block-exchange', { outputChannelCount: [1] });
    worklet.connect(context.destination);
    worklet.port.onmessage = ({ data }: MessageEvent<Float32Array<ArrayBuffer>>) => {
      this.capturedBlock = data;
      this.blockEmitter.emit();
    };
    const unsubscribe = this.subscribeToPlayback((block) => worklet.port.postMessage(block));

    const usesComputerMicrophone = options.isCaptureEnabled && this.source === 'computer';
    const stream = usesComputerMicrophone ? await openComputerMicrophone() : undefined;
    if (stream) context.createMediaStreamSource(stream).connect(worklet);

    this.closeGraph = () => {
      unsubscribe();
      stream?.getTracks().forEach((track) => track.stop());
      return context.close();
    };
    await super.startAudio(callbacks, options);
  }

  override async stopAudio(): Promise<void> {
    const { closeGraph } = this;
    this.closeGraph = undefined;
    await super.stopAudio();
    await closeGraph?.();
  }
}
