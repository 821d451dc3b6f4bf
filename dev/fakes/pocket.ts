import { useEffect } from 'react';

import { createEmitter } from '@/lib/emitter';
import type {
  KeyboardListenerProps,
  KeyEvent,
  LiveStatus,
  LiveStatusAction,
  LiveStatusContent,
  MediaKey,
  MediaKeys,
  PocketServices,
  ReopenNotice,
  ReopenNoticeContent,
} from '@/services/pocket';
import type { AppState } from '@/services/system';

import type { FakeAudioDevice } from './FakeAudioDevice';
import { FakeBluetooth } from './FakeBluetooth';

class FakeLiveStatus implements LiveStatus {
  content: LiveStatusContent | null = null;
  updateCount = 0;
  private readonly emitter = createEmitter<[LiveStatusAction]>();

  constructor(private readonly appState: AppState) {}

  subscribeToActions = this.emitter.subscribe;
  pressAction = this.emitter.emit;

  async showStatus(content: LiveStatusContent): Promise<void> {
    if (!this.content && !this.appState.isForeground()) return;
    this.content = content;
    this.updateCount += 1;
  }

  async hideStatus(): Promise<void> {
    this.content = null;
  }
}

class FakeReopenNotice implements ReopenNotice {
  notice: (ReopenNoticeContent & { delayMs: number }) | null = null;
  permissionRequestCount = 0;

  async requestPermission(): Promise<void> {
    this.permissionRequestCount += 1;
  }

  async showNotice(content: ReopenNoticeContent, delayMs: number): Promise<void> {
    this.notice = { ...content, delayMs };
  }

  async hideNotice(): Promise<void> {
    this.notice = null;
  }
}

class FakeMediaKeys implements MediaKeys {
  isListening = false;
  private readonly emitter = createEmitter<[MediaKey]>();

  constructor(private readonly audio: FakeAudioDevice) {}

  subscribeToKeys = this.emitter.subscribe;

  async startListening(): Promise<void> {
    this.isListening = true;
  }

  async stopListening(): Promise<void> {
    this.isListening = false;
  }

  /** The system sends a media key to the app that plays audio. */
  pressKey(key: MediaKey): void {
    if (this.isListening && this.audio.isRunning) this.emitter.emit(key);
  }
}

export function createFakePocketServices({ appState, audio }: { appState: AppState; audio: FakeAudioDevice }) {
  const keyEmitter = createEmitter<[KeyEvent]>();

  function KeyboardListener({ onKeyEvent }: KeyboardListenerProps) {
    useEffect(() => keyEmitter.subscribe(onKeyEvent), [onKeyEvent]);
    return null;
  }

  const services = {
    liveStatus: new FakeLiveStatus(appState),
    reopenNotice: new FakeReopenNotice(),
    bluetooth: new FakeBluetooth(),
    mediaKeys: new FakeMediaKeys(audio),
    KeyboardListener,
  } satisfies PocketServices;

  return {
    ...services,
    sendKeyEvent(event: KeyEvent) {
      if (appState.isForeground()) keyEmitter.emit(event);
    },
  };
}
