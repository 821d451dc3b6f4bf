import type { RuntimeWith } from './types';

export interface StaffRuntime {}

export async function createStaffRuntime(
  _runtime: RuntimeWith<'call' | 'plans' | 'location' | 'pocket' | 'camera' | 'resorts' | 'powder'>,
): Promise<StaffRuntime> {
  return {};
}
