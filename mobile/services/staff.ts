import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { components } from '@/lib/api/schema.gen';
import type { Unsubscribe } from '@/lib/emitter';
import type { ResortId } from '@/lib/resortCatalog';

/** Every live broadcast of one resort. It replaces the previous alert, so a lost one needs no replay. */
export type BroadcastAlert = components['schemas']['LiveBroadcasts'];

export interface TopicListener {
  onNotification(alert: BroadcastAlert): void;
  /** The channel failed or went silent. It keeps trying, and `onNotification` follows once it is back. */
  onUnreachable(): void;
}

/** Carries broadcast alerts. A topic is a resort. */
export interface Notifier {
  registerTopic(topic: ResortId, listener: TopicListener): Unsubscribe;
  /** Reaches this phone's listeners. Only the server alerts other phones, after it has checked the MC's session. */
  sendNotification(topic: ResortId, alert: BroadcastAlert): void;
}

export interface PhotoCamera {
  /** Resolves with a downsized JPEG, and leaves no file behind. */
  takePhoto(): Promise<Uint8Array>;
}

export interface FaceCameraProps {
  onReady(camera: PhotoCamera): void;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export interface StaffServices {
  notifier: Notifier;
  /** The front camera's preview. It does not use the microphone. */
  FaceCamera: ComponentType<FaceCameraProps>;
}
