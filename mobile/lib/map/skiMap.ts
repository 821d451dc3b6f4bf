import {
  type Bounds,
  type Coordinate,
  doBoundsIntersect,
  getBounds,
  getBoundsAround,
  getDistanceToPathM,
} from '@/lib/geometry';
import { decodeTile, listTileKeys, type SkiFeature, type TileIndex } from '@/lib/map/tiles';
import { listResortLifts, type LocalizedName, RESORTS } from '@/lib/resortCatalog';

/** A lift farther away than this does not help to find someone. */
const NEAR_LIFT_DISTANCE_M = 250;

export interface BoundedFeature extends SkiFeature {
  bounds: Bounds;
}

export interface SkiMap {
  findFeatures(bounds: Bounds): BoundedFeature[];
  findNearestLiftName(coordinate: Coordinate): LocalizedName | null;
}

function addBounds(feature: SkiFeature): BoundedFeature {
  return { ...feature, bounds: getBounds(feature.path) };
}

/** The catalog's lifts for each resort that `tileIndex` does not cover. */
function listFallbackLifts(tileIndex: TileIndex): BoundedFeature[] {
  return RESORTS.map(listResortLifts)
    .filter((lifts) => {
      const tileKeys = listTileKeys(getBounds(lifts.map((lift) => lift.bottom)));
      return !tileKeys.some((key) => key in tileIndex);
    })
    .flat()
    .flatMap(({ id, name, bottom, top }) => (top ? [addBounds({ id, kind: 'lift', name, path: [bottom, top] })] : []));
}

export function createSkiMap(tileIndex: TileIndex): SkiMap {
  const fallbackLifts = listFallbackLifts(tileIndex);
  const parsedTiles = new Map<string, BoundedFeature[]>();

  function loadTile(key: string): BoundedFeature[] {
    const tile = tileIndex[key];
    if (tile === undefined) return [];
    const features = parsedTiles.get(key) ?? decodeTile(tile).map(addBounds);
    parsedTiles.set(key, features);
    return features;
  }

  function findFeatures(bounds: Bounds): BoundedFeature[] {
    const featuresById = new Map<string, BoundedFeature>();
    for (const feature of [...listTileKeys(bounds).flatMap(loadTile), ...fallbackLifts]) {
      if (doBoundsIntersect(feature.bounds, bounds)) featuresById.set(feature.id, feature);
    }
    return [...featuresById.values()];
  }

  function findNearestLiftName(coordinate: Coordinate): LocalizedName | null {
    let nearestName: LocalizedName | null = null;
    let nearestDistanceM = NEAR_LIFT_DISTANCE_M;
    for (const { kind, name, path } of findFeatures(getBoundsAround(coordinate, NEAR_LIFT_DISTANCE_M))) {
      if (kind !== 'lift' || !name) continue;
      const distanceM = getDistanceToPathM(coordinate, path);
      if (distanceM < nearestDistanceM) {
        nearestName = name;
        nearestDistanceM = distanceM;
      }
    }
    return nearestName;
  }

  return { findFeatures, findNearestLiftName };
}
