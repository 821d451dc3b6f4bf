import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useRef } from 'react';

import type { CameraPreviewProps, VideoCamera } from '@/services/camera';

/** 60 MB a minute. */
const VIDEO_BITRATE_BPS = 8_000_000;

function createVideoCamera(view: CameraView): VideoCamera {
  return {
    async recordVideo() {
      // iOS records HEVC unless the codec is named, and applies the bitrate only then. Android ignores the option.
      const video = await view.recordAsync({ codec: 'avc1' });
      if (!video) throw new Error('recordAsync returned no video: the camera view is unmounted');
      return video.uri;
    },
    stopRecording: () => view.stopRecording(),
  };
}

export function CameraPreview({ lens, onReady, onError, style }: CameraPreviewProps) {
  const viewRef = useRef<CameraView>(null);
  useKeepAwake();

  return (
    <CameraView
      ref={viewRef}
      style={style}
      facing={lens}
      mode="video"
      // Unless it is muted from the first render, the camera takes the microphone from the call.
      mute
      // The app is portrait-only; this makes iOS record a phone held sideways in landscape.
      responsiveOrientationWhenOrientationLocked
      videoQuality="1080p"
      videoBitrate={VIDEO_BITRATE_BPS}
      onCameraReady={() => {
        if (viewRef.current) onReady(createVideoCamera(viewRef.current));
      }}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
