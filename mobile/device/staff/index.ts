import type { StaffServices } from '@/services/staff';

export function createDeviceStaffServices(): StaffServices {
  return {};
}
