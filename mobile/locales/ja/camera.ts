import type { camera as en } from '../en/camera';

export const camera: typeof en = {};
