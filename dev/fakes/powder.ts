import type { FakeCoreServices } from './core';

export function createFakePowderServices(_core: FakeCoreServices) {
  return {};
}
