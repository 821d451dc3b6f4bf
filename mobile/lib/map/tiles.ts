import { decode, encode } from '@googlemaps/polyline-codec';

import type { Bounds, Coordinate } from '@/lib/geometry';
import { projectToWorld } from '@/lib/map/projection';
import type { LocalizedName } from '@/lib/resortCatalog';

export type RunDifficulty = 'easy' | 'intermediate' | 'advanced' | 'unknown';

export interface SkiFeature {
  id: string;
  /** The `path` of a `runArea` or a `skiArea` is a closed ring. */
  kind: 'lift' | 'run' | 'runArea' | 'skiArea';
  path: Coordinate[];
  difficulty?: RunDifficulty;
  name?: LocalizedName;
}

/**
 * Serialized tiles by `x/y` key. They stay strings until a viewport needs them, so the
 * whole country costs no parsing at launch. A feature is in every tile that its bounds touch.
 */
export type TileIndex = Readonly<Record<string, string>>;

type EncodedFeature = Omit<SkiFeature, 'path'> & { path: string };

/** A tile is about 7.5 km wide in Japan. */
const TILE_ZOOM = 12;

export function listTileKeys(bounds: Bounds): string[] {
  const tileCount = 2 ** TILE_ZOOM;
  const northWest = projectToWorld({ lat: bounds.north, lng: bounds.west });
  const southEast = projectToWorld({ lat: bounds.south, lng: bounds.east });
  const keys: string[] = [];
  for (let x = Math.floor(northWest.x * tileCount); x <= southEast.x * tileCount; x++) {
    for (let y = Math.floor(northWest.y * tileCount); y <= southEast.y * tileCount; y++) {
      keys.push(`${x}/${y}`);
    }
  }
  return keys;
}

export function encodeTile(features: readonly SkiFeature[]): string {
  return JSON.stringify(features.map((feature): EncodedFeature => ({ ...feature, path: encode(feature.path) })));
}

export function decodeTile(tile: string): SkiFeature[] {
  return (JSON.parse(tile) as EncodedFeature[]).map((feature) => ({
    ...feature,
    path: decode(feature.path).map(([lat, lng]) => ({ lat, lng })),
  }));
}
