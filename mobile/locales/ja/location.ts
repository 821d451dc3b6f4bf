import type { location as en } from '../en/location';

export const location: typeof en = {};
