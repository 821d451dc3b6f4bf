import type { RuntimeWith } from './types';

export interface PowderRuntime {}

export async function createPowderRuntime(
  _runtime: RuntimeWith<'call' | 'plans' | 'location' | 'pocket' | 'camera' | 'resorts'>,
): Promise<PowderRuntime> {
  return {};
}
