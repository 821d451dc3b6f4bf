import { useEffect } from 'react';

import type { ResortId } from '@/lib/resortCatalog';
import type { BroadcastAlert, FaceCameraProps, Notifier, TopicListener } from '@/services/staff';

import type { FakeCoreServices } from './core';

/** The start and end markers of a JPEG. */
export const FAKE_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

/** Records what the app sends, and lets a test fire alerts and outages. */
class FakeNotifier implements Notifier {
  readonly sentNotifications: { topic: ResortId; alert: BroadcastAlert }[] = [];
  private readonly topicsByListener = new Map<TopicListener, ResortId>();

  registerTopic(topic: ResortId, listener: TopicListener) {
    this.topicsByListener.set(listener, topic);
    return () => void this.topicsByListener.delete(listener);
  }

  sendNotification(topic: ResortId, alert: BroadcastAlert): void {
    this.sentNotifications.push({ topic, alert });
    this.fireNotification(topic, alert);
  }

  fireNotification(topic: ResortId, alert: BroadcastAlert): void {
    for (const [listener, registeredTopic] of this.topicsByListener) {
      if (registeredTopic === topic) listener.onNotification(alert);
    }
  }

  fireOutage(): void {
    for (const listener of this.topicsByListener.keys()) listener.onUnreachable();
  }

  listTopics(): ResortId[] {
    return [...this.topicsByListener.values()];
  }
}

function FaceCamera({ onReady }: FaceCameraProps) {
  useEffect(() => onReady({ takePhoto: async () => FAKE_JPEG }), [onReady]);
  return null;
}

export function createFakeStaffServices(_core: FakeCoreServices) {
  return { notifier: new FakeNotifier(), FaceCamera };
}
