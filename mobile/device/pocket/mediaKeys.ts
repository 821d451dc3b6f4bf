import { PlaybackNotificationManager } from 'react-native-audio-api';

import { createEmitter } from '@/lib/emitter';
import type { MediaKey, MediaKeys } from '@/services/pocket';

// A play/pause key arrives as either command, depending on the state that the remote believes in.
const CONTROLS = [
  { name: 'play', eventName: 'playbackNotificationPlay', key: 'MediaPlayPause' },
  { name: 'pause', eventName: 'playbackNotificationPause', key: 'MediaPlayPause' },
  { name: 'nextTrack', eventName: 'playbackNotificationNextTrack', key: 'MediaTrackNext' },
  { name: 'previousTrack', eventName: 'playbackNotificationPreviousTrack', key: 'MediaTrackPrevious' },
] as const;

export function createMediaKeys(): MediaKeys {
  const emitter = createEmitter<[MediaKey]>();
  for (const { eventName, key } of CONTROLS) {
    PlaybackNotificationManager.addEventListener(eventName, () => emitter.emit(key));
  }

  return {
    async startListening(title) {
      await PlaybackNotificationManager.show({ title, artist: 'Yamabiko', state: 'playing' });
      for (const { name } of CONTROLS) await PlaybackNotificationManager.enableControl(name, true);
    },
    stopListening: () => PlaybackNotificationManager.hide(),
    subscribeToKeys: emitter.subscribe,
  };
}
