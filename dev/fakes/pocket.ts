import type { FakeCoreServices } from './core';

export function createFakePocketServices(_core: FakeCoreServices) {
  return {};
}
