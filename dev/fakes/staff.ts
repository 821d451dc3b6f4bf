import type { FakeCoreServices } from './core';

export function createFakeStaffServices(_core: FakeCoreServices) {
  return {};
}
