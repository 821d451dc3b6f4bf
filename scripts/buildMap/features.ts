import type { Coordinate } from '@/lib/geometry';
import type { RunDifficulty, SkiFeature } from '@/lib/map/tiles';
import type { LocalizedName } from '@/lib/resortCatalog';

import type { OverpassElement, OverpassGeometry } from './overpassResponse';

type Tags = OverpassElement['tags'];

/** Other `aerialway` values are stations, pylons, goods lines and zip lines. */
const PASSENGER_LIFT_TYPES = new Set([
  'cable_car',
  'chair_lift',
  'drag_lift',
  'gondola',
  'j-bar',
  'magic_carpet',
  'mixed_lift',
  'platter',
  'rope_tow',
  't-bar',
]);

/** Japanese resorts use three grades: green, red and black. */
const RUN_DIFFICULTIES = new Map<string, RunDifficulty>([
  ['novice', 'easy'],
  ['easy', 'easy'],
  ['intermediate', 'intermediate'],
  ['advanced', 'advanced'],
  ['expert', 'advanced'],
  ['freeride', 'advanced'],
  ['extreme', 'advanced'],
]);

function isSameCoordinate(first?: Coordinate, second?: Coordinate): boolean {
  return first?.lat === second?.lat && first?.lng === second?.lng;
}

function isRing(path: Coordinate[]): boolean {
  return path.length >= 4 && isSameCoordinate(path[0], path.at(-1));
}

/** Splits at clipped vertices, so that no segment is drawn where the way does not run. */
function convertGeometry(geometry: OverpassGeometry = []): Coordinate[][] {
  const paths: Coordinate[][] = [[]];
  for (const vertex of geometry) {
    if (vertex) paths.at(-1)?.push({ lat: vertex.lat, lng: vertex.lon });
    else paths.push([]);
  }
  return paths.filter((path) => path.length >= 2);
}

/** Joins a multipolygon's member ways, which come in any order and direction. */
function assembleRings(paths: Coordinate[][]): Coordinate[][] {
  const remainingPaths = [...paths];
  const rings: Coordinate[][] = [];
  let ring = remainingPaths.shift();
  while (ring) {
    const end = ring.at(-1);
    const nextIndex = remainingPaths.findIndex(
      (path) => isSameCoordinate(path[0], end) || isSameCoordinate(path.at(-1), end),
    );
    if (isRing(ring) || nextIndex < 0) {
      if (isRing(ring)) rings.push(ring);
      ring = remainingPaths.shift();
    } else {
      const [next = []] = remainingPaths.splice(nextIndex, 1);
      ring = [...ring, ...(isSameCoordinate(next[0], end) ? next : [...next].reverse()).slice(1)];
    }
  }
  return rings;
}

function getLiftName(tags: Tags): LocalizedName | undefined {
  const findName = (...keys: string[]) => keys.map((key) => tags[key]?.normalize('NFKC').trim()).find(Boolean);
  const en = findName('name:en', 'name', 'name:ja');
  const ja = findName('name:ja', 'name', 'name:en');
  return en && ja ? { en, ja } : undefined;
}

function classifyPath(tags: Tags, path: Coordinate[]): Omit<SkiFeature, 'id' | 'path'> | null {
  // Mappers type tag values freely, some with a full-width keyboard.
  const getValue = (key: string) => (tags[key] ?? '').normalize('NFKC').trim().toLowerCase();
  if (getValue('abandoned') === 'yes' || getValue('disused') === 'yes') return null;
  if (PASSENGER_LIFT_TYPES.has(getValue('aerialway'))) return { kind: 'lift', name: getLiftName(tags) };
  if (
    getValue('piste:type')
      .split(/\s*;\s*/)
      .includes('downhill')
  ) {
    return {
      kind: isRing(path) && getValue('area') !== 'no' ? 'runArea' : 'run',
      difficulty: RUN_DIFFICULTIES.get(getValue('piste:difficulty')) ?? 'unknown',
    };
  }
  return getValue('landuse') === 'winter_sports' && isRing(path) ? { kind: 'skiArea' } : null;
}

function listElementPaths({ type, tags, geometry, members }: OverpassElement): Coordinate[][] {
  if (type === 'way') return convertGeometry(geometry);
  // A `site` relation only groups ski areas that are also returned as ways.
  if (tags.type !== 'multipolygon') return [];
  const outerMembers = members.filter(({ role }) => role !== 'inner');
  return assembleRings(outerMembers.flatMap((member) => convertGeometry(member.geometry)));
}

/** An element that several responses contain yields its features once. */
export function extractFeatures(elements: readonly OverpassElement[]): SkiFeature[] {
  const featuresById = new Map<string, SkiFeature>();
  for (const element of elements) {
    listElementPaths(element).forEach((path, pathIndex) => {
      const properties = classifyPath(element.tags, path);
      const id = `${element.type[0]}${element.id}${pathIndex > 0 ? `-${pathIndex}` : ''}`;
      if (properties) featuresById.set(id, { id, ...properties, path });
    });
  }
  return [...featuresById.values()];
}
