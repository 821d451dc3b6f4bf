import type { RuntimeWith } from './types';

export interface CameraRuntime {}

export async function createCameraRuntime(
  _runtime: RuntimeWith<'call' | 'plans' | 'location' | 'pocket'>,
): Promise<CameraRuntime> {
  return {};
}
