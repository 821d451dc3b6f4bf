import type { FakeCoreServices } from './core';

export function createFakePlansServices(_core: FakeCoreServices) {
  return {};
}
