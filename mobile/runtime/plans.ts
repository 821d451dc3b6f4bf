import type { RuntimeWith } from './types';

export interface PlansRuntime {}

export async function createPlansRuntime(_runtime: RuntimeWith<'call'>): Promise<PlansRuntime> {
  return {};
}
