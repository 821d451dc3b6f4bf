import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { SkiFeature, TileIndex } from '@/lib/map/tiles';

import { buildTileIndex } from './buildTileIndex';
import { extractFeatures } from './features';
import type { OverpassElement } from './overpassResponse';

/** Replaces the file atomically, so an interrupted build leaves the previous index valid. */
async function writeTileIndex(indexPath: string, tileIndex: TileIndex): Promise<void> {
  await mkdir(path.dirname(indexPath), { recursive: true });
  await writeFile(`${indexPath}.tmp`, JSON.stringify(tileIndex));
  await rename(`${indexPath}.tmp`, indexPath);
}

export async function ensureTileIndex(indexPath: string): Promise<void> {
  if (!existsSync(indexPath)) await writeTileIndex(indexPath, {});
}

export async function assertTilesExist(indexPath: string): Promise<void> {
  await ensureTileIndex(indexPath);
  if (Object.keys(JSON.parse(await readFile(indexPath, 'utf8')) as TileIndex).length === 0) {
    throw new Error(`a store build needs map tiles, but ${indexPath} is empty; run "npm run build:map"`);
  }
}

export async function buildMap(indexPath: string, elements: readonly OverpassElement[]) {
  const features = extractFeatures(elements);
  const countFeatures = (...kinds: SkiFeature['kind'][]) => features.filter(({ kind }) => kinds.includes(kind)).length;
  if (countFeatures('lift', 'run', 'runArea') === 0) {
    throw new Error(`the ${elements.length} source elements contain no lift or downhill run`);
  }
  const tileIndex = buildTileIndex(features);
  await writeTileIndex(indexPath, tileIndex);
  return {
    liftCount: countFeatures('lift'),
    runCount: countFeatures('run', 'runArea'),
    skiAreaCount: countFeatures('skiArea'),
    tileCount: Object.keys(tileIndex).length,
    byteCount: Buffer.byteLength(JSON.stringify(tileIndex)),
  };
}
