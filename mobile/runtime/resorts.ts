import type { RuntimeWith } from './types';

export interface ResortsRuntime {}

export async function createResortsRuntime(
  _runtime: RuntimeWith<'call' | 'plans' | 'location' | 'pocket' | 'camera'>,
): Promise<ResortsRuntime> {
  return {};
}
