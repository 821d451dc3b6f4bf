import type { FakeCoreServices } from './core';

export function createFakeCameraServices(_core: FakeCoreServices) {
  return {};
}
