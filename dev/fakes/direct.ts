import type { FakeCoreServices } from './core';
import { FakePeerTransport } from './FakePeerTransport';

/** The radio reaches nobody until it is added to a `FakeRadioMedium`. */
export function createFakeDirectServices(core: FakeCoreServices) {
  return { peerTransport: new FakePeerTransport(core) };
}
