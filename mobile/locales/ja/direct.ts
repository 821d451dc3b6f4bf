import type { direct as en } from '../en/direct';

export const direct: typeof en = {};
