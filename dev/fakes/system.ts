import { createEmitter } from '@/lib/emitter';
import type {
  AppState,
  Clock,
  HapticKind,
  Haptics,
  KeyValueStorage,
  Language,
  Links,
  PermissionKind,
  Permissions,
  PermissionStatus,
  Speech,
} from '@/services/system';

export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();

  getItem = async (key: string) => this.items.get(key) ?? null;
  setItem = async (key: string, value: string) => void this.items.set(key, value);
  removeItem = async (key: string) => void this.items.delete(key);
}

export class FakePermissions implements Permissions {
  readonly statuses: Record<PermissionKind, PermissionStatus> = { microphone: 'undetermined', camera: 'undetermined' };
  /** What the user answers at the next system prompt. */
  promptAnswer: PermissionStatus = 'granted';
  settingsOpenCount = 0;

  getPermission = async (kind: PermissionKind) => this.statuses[kind];

  requestPermission = async (kind: PermissionKind) => {
    if (this.statuses[kind] === 'undetermined' || this.statuses[kind] === 'denied') {
      this.statuses[kind] = this.promptAnswer;
    }
    return this.statuses[kind];
  };

  openSystemSettings = async () => {
    this.settingsOpenCount += 1;
  };
}

export class FakeAppState implements AppState {
  private isInForeground = true;
  private readonly emitter = createEmitter<[boolean]>();

  subscribeToForeground = this.emitter.subscribe;
  isForeground = () => this.isInForeground;

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.emitter.emit(isForeground);
  }
}

export class FakeHaptics implements Haptics {
  readonly playedKinds: HapticKind[] = [];

  playHaptic = (kind: HapticKind) => void this.playedKinds.push(kind);
}

export class FakeSpeech implements Speech {
  readonly utterances: { text: string; language: Language }[] = [];
  utteranceDurationMs = 2000;
  private finishUtterance?: () => void;

  constructor(private readonly clock: Clock) {}

  speakText = (text: string, language: Language) => {
    this.utterances.push({ text, language });
    return new Promise<void>((resolve) => {
      const stopInterval = this.clock.startInterval(() => this.stopSpeech(), this.utteranceDurationMs);
      this.finishUtterance = () => {
        stopInterval();
        resolve();
      };
    });
  };

  stopSpeech = () => this.finishUtterance?.();
}

export class FakeLinks implements Links {
  initialUrl: string | null = null;
  readonly openedUrls: string[] = [];
  readonly sharedTexts: string[] = [];
  private readonly emitter = createEmitter<[string]>();

  subscribeToUrls = this.emitter.subscribe;
  receiveUrl = this.emitter.emit;
  getInitialUrl = async () => this.initialUrl;
  openUrl = async (url: string) => void this.openedUrls.push(url);
  shareText = async (text: string) => void this.sharedTexts.push(text);
}
