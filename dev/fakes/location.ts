import type { FakeCoreServices } from './core';

export function createFakeLocationServices(_core: FakeCoreServices) {
  return {};
}
