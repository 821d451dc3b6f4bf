import type { powder as en } from '../en/powder';

export const powder: typeof en = {};
