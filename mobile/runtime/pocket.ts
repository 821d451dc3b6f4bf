import type { RuntimeWith } from './types';

export interface PocketRuntime {}

export async function createPocketRuntime(
  _runtime: RuntimeWith<'call' | 'plans' | 'location'>,
): Promise<PocketRuntime> {
  return {};
}
