import {
  AudioBufferSource,
  BlobSource,
  BufferTarget,
  CanvasSink,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  type InputVideoTrack,
} from 'mediabunny';

import type { VideoEditor } from '@/services/camera';

import type { BrowserRecordingFiles } from './BrowserRecordingFiles';

const AUDIO_SAMPLE_RATE_HZ = 48_000;

async function openVideoTrack(videoUri: string): Promise<InputVideoTrack> {
  const source = new BlobSource(await (await fetch(videoUri)).blob());
  const track = await new Input({ source, formats: [MP4] }).getPrimaryVideoTrack();
  if (!track) throw new Error(`${videoUri} has no video track`);
  return track;
}

/** Decodes the audio of a WAV or MP4 file. */
export async function decodeAudio(uri: string, sampleRateHz: number): Promise<Float32Array<ArrayBuffer>> {
  const context = new OfflineAudioContext(1, 1, sampleRateHz);
  return (await context.decodeAudioData(await (await fetch(uri)).arrayBuffer())).getChannelData(0);
}

/** Writes real MP4 files. Their audio is Opus, because Chromium has no AAC encoder on Linux. */
export class BrowserVideoEditor implements VideoEditor {
  isMixFailing = false;

  constructor(private readonly files: BrowserRecordingFiles) {}

  async readDurationMs(videoUri: string): Promise<number | null> {
    const track = await openVideoTrack(videoUri).catch(() => null);
    return track && 1000 * (await track.computeDuration());
  }

  async addAudioTrack(videoUri: string, wavUri: string): Promise<string> {
    if (this.isMixFailing) throw new Error('isMixFailing is set');
    const track = await openVideoTrack(videoUri);
    const videoSource = new EncodedVideoPacketSource(track.codec ?? 'avc');
    const audioSource = new AudioBufferSource({ codec: 'opus', bitrate: 64_000 });
    const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
    output.addVideoTrack(videoSource);
    output.addAudioTrack(audioSource);
    await output.start();

    const decoderConfig = (await track.getDecoderConfig()) ?? undefined;
    for await (const packet of new EncodedPacketSink(track).packets()) await videoSource.add(packet, { decoderConfig });
    const length = Math.ceil((await track.computeDuration()) * AUDIO_SAMPLE_RATE_HZ);
    const audio = new AudioBuffer({ length, sampleRate: AUDIO_SAMPLE_RATE_HZ });
    audio.copyToChannel(await decodeAudio(wavUri, AUDIO_SAMPLE_RATE_HZ), 0);
    await audioSource.add(audio);

    await output.finalize();
    return this.files.writeTemporaryFile(new Uint8Array(output.target.buffer as ArrayBuffer), 'editor');
  }

  async createThumbnail(videoUri: string): Promise<string> {
    const track = await openVideoTrack(videoUri);
    const frame = await new CanvasSink(track).getCanvas(await track.getFirstTimestamp());
    if (!frame) throw new Error(`${videoUri} has no frame`);
    const canvas = new OffscreenCanvas(frame.canvas.width, frame.canvas.height);
    canvas.getContext('2d')?.drawImage(frame.canvas, 0, 0);
    return this.files.writeTemporaryBlob(await canvas.convertToBlob({ type: 'image/jpeg' }), 'editor');
  }
}
