import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';

import type { VideoPlayerProps } from '@/services/camera';

export function VideoPlayer({ uri, onError, style }: VideoPlayerProps) {
  const player = useVideoPlayer(uri, (createdPlayer) => createdPlayer.play());
  useEventListener(player, 'statusChange', ({ status, error }) => {
    if (status === 'error') onError(new Error(error?.message ?? `playback of ${uri} failed`));
  });

  return <VideoView player={player} contentFit="contain" nativeControls style={style} />;
}
