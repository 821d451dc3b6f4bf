import type { pocket as en } from '../en/pocket';

export const pocket: typeof en = {};
