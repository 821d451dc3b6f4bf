import type { RuntimeWith } from './types';

export interface CallRuntime {}

export async function createCallRuntime(_runtime: RuntimeWith<never>): Promise<CallRuntime> {
  return {};
}
