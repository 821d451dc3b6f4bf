import type { RuntimeWith } from './types';

export interface DirectRuntime {}

export async function createDirectRuntime(
  _runtime: RuntimeWith<'call' | 'plans' | 'location' | 'pocket' | 'camera' | 'resorts' | 'powder' | 'staff'>,
): Promise<DirectRuntime> {
  return {};
}
