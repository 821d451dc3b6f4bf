import type { FakeCoreServices } from './core';

export function createFakeResortsServices(_core: FakeCoreServices) {
  return {};
}
