import type { RuntimeWith } from './types';

export interface LocationRuntime {}

export async function createLocationRuntime(_runtime: RuntimeWith<'call' | 'plans'>): Promise<LocationRuntime> {
  return {};
}
