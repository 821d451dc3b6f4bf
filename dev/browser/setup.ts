import type { AudioRoute } from '@/services/audio';
import type { PermissionKind, PermissionStatus } from '@/services/system';

/** `silence`, the computer's own microphone, or a test voice with this marker frequency in Hz. */
export type MicrophoneSource = 'silence' | 'computer' | number;

/** The phone's state at launch. Playwright sets `window.yamabikoSetup` before the page loads. */
export interface BrowserSetup {
  apiUrl: string;
  platform: 'ios' | 'android';
  microphone: MicrophoneSource;
  route: AudioRoute;
  permissions: Partial<Record<PermissionKind, PermissionStatus>>;
  /** False models the production build, which has no store and no ads. */
  isStoreConnected: boolean;
  /** The link that launched the app. */
  initialUrl: string | null;
  /** Audible text-to-speech. Tests turn it off. */
  hasSound: boolean;
}

declare global {
  interface Window {
    yamabikoSetup?: Partial<BrowserSetup>;
  }
}

export function readSetup(): BrowserSetup {
  return {
    apiUrl: `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
    platform: 'ios',
    microphone: 'computer',
    route: { kind: 'speaker' },
    permissions: {},
    isStoreConnected: true,
    initialUrl: null,
    hasSound: true,
    ...window.yamabikoSetup,
  };
}
