import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { CameraPreviewProps, VideoCamera, VideoPlayerProps } from '@/services/camera';

import type { BrowserRecordingFiles } from './BrowserRecordingFiles';
import { drawScene, SCENE_HEIGHT, SCENE_WIDTH } from './drawScene';

const FRAME_INTERVAL_MS = 100;
const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;
/** A Chromium build without H.264 falls back to its default codec for MP4. */
const MIME_TYPE = ['video/mp4;codecs=avc1', 'video/mp4'].find((type) => MediaRecorder.isTypeSupported(type));

function createCanvasCamera(canvas: HTMLCanvasElement, files: BrowserRecordingFiles): VideoCamera {
  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: MIME_TYPE });
  return {
    recordVideo: () =>
      new Promise((resolve, reject) => {
        recorder.ondataavailable = ({ data }) => resolve(files.writeTemporaryBlob(data, 'camera'));
        recorder.onerror = ({ error }) => reject(error);
        recorder.start();
      }),
    stopRecording: () => recorder.stop(),
  };
}

export function createCameraPreview(files: BrowserRecordingFiles, faults: { isCameraUnavailable: boolean }) {
  return function CameraPreview({ lens, onReady, onError, style }: CameraPreviewProps) {
    const canvasRef = useRef<HTMLCanvasElement>(null);

    useEffect(() => {
      const context = canvasRef.current?.getContext('2d');
      if (!context || faults.isCameraUnavailable) {
        onError(new Error('the stand-in camera is unavailable'));
        return;
      }
      const drawFrame = () => drawScene(context, lens, performance.now());
      drawFrame();
      const timer = setInterval(drawFrame, FRAME_INTERVAL_MS);
      onReady(createCanvasCamera(context.canvas, files));
      return () => clearInterval(timer);
    }, [lens, onReady, onError]);

    return (
      <View style={style}>
        <canvas
          ref={canvasRef}
          width={SCENE_WIDTH}
          height={SCENE_HEIGHT}
          style={{ ...FILL_STYLE, objectFit: 'cover' }}
        />
      </View>
    );
  };
}

export function VideoPlayer({ uri, onError, style }: VideoPlayerProps) {
  return (
    <View style={style}>
      <video src={uri} autoPlay controls style={FILL_STYLE} onError={() => onError(new Error(`cannot play ${uri}`))} />
    </View>
  );
}
