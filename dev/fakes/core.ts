import type { CoreServices } from '@/services';
import type { VoiceCodec } from '@/services/codec';

import { FakeAudioDevice } from './FakeAudioDevice';
import { FakeClock } from './FakeClock';
import { FakeNetwork, unreachableServer, type ServerEndpoint } from './FakeNetwork';
import { createFakeQrScanner } from './qrScanner';
import { FakeAppState, FakeHaptics, FakeLinks, FakePermissions, FakeSpeech, FakeStorage } from './system';

export interface FakeOptions {
  clock?: FakeClock;
  server?: ServerEndpoint;
  /** Pass the storages of an earlier instance to model a relaunch. */
  storage?: FakeStorage;
  secureStorage?: FakeStorage;
  platform?: CoreServices['platform'];
}

export function createFakeCoreServices(codec: VoiceCodec, options: FakeOptions) {
  const clock = options.clock ?? new FakeClock();
  const loggedErrors: { context: string; error: unknown }[] = [];
  const services = {
    platform: options.platform ?? 'ios',
    clock,
    codec,
    audio: new FakeAudioDevice(clock.startHardwareInterval),
    network: new FakeNetwork(options.server ?? unreachableServer),
    storage: options.storage ?? new FakeStorage(),
    secureStorage: options.secureStorage ?? new FakeStorage(),
    permissions: new FakePermissions(),
    appState: new FakeAppState(),
    haptics: new FakeHaptics(),
    speech: new FakeSpeech(clock),
    links: new FakeLinks(),
    ...createFakeQrScanner(),
    getPreferredLanguageTags: () => ['en-US'],
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    logError: (context, error) => void loggedErrors.push({ context, error }),
  } satisfies CoreServices;
  return { ...services, loggedErrors };
}

export type FakeCoreServices = ReturnType<typeof createFakeCoreServices>;
