import { getBounds } from '@/lib/geometry';
import { simplifyPath } from '@/lib/map/simplifyPath';
import { encodeTile, listTileKeys, type SkiFeature, type TileIndex } from '@/lib/map/tiles';

/** Below the accuracy of a phone's GPS fix. */
const SIMPLIFY_TOLERANCE_M = 2;
/** About 60 km square; a larger feature has a misplaced vertex. */
const MAX_TILES_PER_FEATURE = 64;

export function buildTileIndex(features: readonly SkiFeature[]): TileIndex {
  const featuresByTile = new Map<string, SkiFeature[]>();
  for (const feature of features) {
    const path = simplifyPath(feature.path, SIMPLIFY_TOLERANCE_M);
    const tileKeys = listTileKeys(getBounds(path));
    if (tileKeys.length > MAX_TILES_PER_FEATURE) {
      throw new Error(
        `OpenStreetMap element ${feature.id} spans ${tileKeys.length} tiles; the limit is ${MAX_TILES_PER_FEATURE}`,
      );
    }
    for (const key of tileKeys) {
      const tileFeatures = featuresByTile.get(key) ?? [];
      tileFeatures.push({ ...feature, path });
      featuresByTile.set(key, tileFeatures);
    }
  }
  return Object.fromEntries([...featuresByTile].map(([key, tileFeatures]) => [key, encodeTile(tileFeatures)]));
}
