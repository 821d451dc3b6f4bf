import { AudioContext, AudioRecorder } from 'react-native-audio-api';

import { PLAYBACK_BLOCK_SAMPLES, VOICE_SAMPLE_RATE_HZ, type AudioCallbacks } from '@/services/audio';

import { logError } from '../logError';

/** 80 ms: the longest stall of the JavaScript thread that playback survives without a gap. */
const QUEUED_BLOCK_COUNT = 4;
const CAPTURE_FORMAT = { sampleRate: VOICE_SAMPLE_RATE_HZ, bufferLength: PLAYBACK_BLOCK_SAMPLES, channelCount: 1 };

export type CloseStream = () => Promise<void>;

export async function openCapture(callbacks: AudioCallbacks): Promise<CloseStream> {
  const recorder = new AudioRecorder();
  recorder.onError(({ message }) => logError('capturing audio', message));
  recorder.onAudioReady(CAPTURE_FORMAT, ({ buffer, numFrames }) =>
    callbacks.onCapture(buffer.getChannelData(0).subarray(0, numFrames), buffer.sampleRate),
  );

  function removeListeners() {
    recorder.clearOnAudioReady();
    recorder.clearOnError();
  }

  const result = await recorder.start();
  if (result.status === 'error') {
    removeListeners();
    throw new Error(`starting the recorder: ${result.message}`);
  }
  return async () => {
    // The result describes the recorded file; there is none.
    await recorder.stop();
    removeListeners();
  };
}

export async function openPlayback(callbacks: AudioCallbacks): Promise<CloseStream> {
  const context = new AudioContext({ sampleRate: VOICE_SAMPLE_RATE_HZ });
  const source = context.createBufferQueueSource();
  // `enqueueBuffer` copies, so one buffer serves every block.
  const buffer = context.createBuffer(1, PLAYBACK_BLOCK_SAMPLES, VOICE_SAMPLE_RATE_HZ);
  const samples = buffer.getChannelData(0);
  let lastBufferId = -1;
  let isClosed = false;

  // Buffer ids count up from 0, so the queue depth survives a dropped event.
  function fillQueue(playedBufferId: number) {
    while (!isClosed && lastBufferId - playedBufferId < QUEUED_BLOCK_COUNT) {
      samples.fill(0);
      callbacks.renderPlayback(samples);
      lastBufferId = Number(source.enqueueBuffer(buffer));
    }
  }

  async function closePlayback() {
    isClosed = true;
    source.onBufferEnded = null;
    await context.close();
  }

  source.onBufferEnded = ({ bufferId }) => fillQueue(Number(bufferId));
  source.connect(context.destination);
  fillQueue(-1);
  // The default offset of -1 fails the library's own range check.
  source.start(0, 0);
  try {
    await context.resume();
  } catch (error) {
    await closePlayback();
    throw error;
  }
  return closePlayback;
}
