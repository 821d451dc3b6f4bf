import type { resorts as en } from '../en/resorts';

export const resorts: typeof en = {};
