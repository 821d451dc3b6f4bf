import type { ResortId } from '@/lib/resortCatalog';

export const POWDER_RESORT_IDS = ['niseko-united', 'rusutsu', 'kiroro'] as const satisfies ResortId[];

export type PowderResortId = (typeof POWDER_RESORT_IDS)[number];

/** Moiwa has no map of its own and shares a mountain with Niseko United. */
export function getPowderResortId(resortId: ResortId): PowderResortId {
  return resortId === 'niseko-moiwa' ? 'niseko-united' : resortId;
}
