import type { FakeCoreServices } from './core';

export function createFakeDirectServices(_core: FakeCoreServices) {
  return {};
}
