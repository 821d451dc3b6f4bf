import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { getBoundsAround } from '@/lib/geometry';
import { createSkiMap } from '@/lib/map/skiMap';

import { assertTilesExist, buildMap, ensureTileIndex } from './buildMap';
import { downloadJapanElements, readSavedElements } from './sources';

const CENTER = { lat: 36.7, lng: 137.83 };
/** Corners of a square of about 1 km. */
const [A, B, C, D] = [
  { lat: 36.7, lon: 137.83 },
  { lat: 36.71, lon: 137.83 },
  { lat: 36.71, lon: 137.84 },
  { lat: 36.7, lon: 137.84 },
];

function createWay(tags: object, geometry: unknown[] = [A, B], id = 1) {
  return { type: 'way', id, tags, geometry };
}

const LIFT = createWay({ aerialway: 'gondola', name: '第１ゴンドラ', 'name:en': 'Gondola 1' }, [A, C], 99);

let sourceDirectory: string;
let indexPath: string;

beforeEach(async () => {
  sourceDirectory = await mkdtemp(path.join(tmpdir(), 'build-map-'));
  indexPath = path.join(sourceDirectory, 'output', 'index.json');
});

afterEach(() => rm(sourceDirectory, { recursive: true }));

async function buildFromText(content: string, fileName = 'region.json') {
  await writeFile(path.join(sourceDirectory, fileName), content);
  await buildMap(indexPath, await readSavedElements(sourceDirectory));
  return createSkiMap(JSON.parse(await readFile(indexPath, 'utf8'))).findFeatures(getBoundsAround(CENTER, 30_000));
}

/** Returns the features that the app reads for `elements`. A lift is added so that the build is never empty. */
async function buildFeatures(...elements: object[]) {
  const features = await buildFromText(JSON.stringify({ elements: [LIFT, ...elements] }));
  return features.filter(({ id }) => id !== 'w99');
}

describe('features', () => {
  test('a lift keeps its names and its ends', async () => {
    expect(await buildFromText(JSON.stringify({ elements: [LIFT] }))).toMatchObject([
      { kind: 'lift', name: { en: 'Gondola 1', ja: '第1ゴンドラ' }, path: [CENTER, { lat: 36.71, lng: 137.84 }] },
    ]);
  });

  test.each([
    ['novice', 'easy'],
    ['easy', 'easy'],
    ['intermediate', 'intermediate'],
    ['advanced', 'advanced'],
    ['expert', 'advanced'],
    [' Ｅａｓｙ ', 'easy'],
    ['constructor', 'unknown'],
    [undefined, 'unknown'],
  ])('piste:difficulty=%s becomes %s', async (tag, expected) => {
    const run = createWay({ 'piste:type': 'downhill', 'piste:difficulty': tag });
    expect(await buildFeatures(run)).toMatchObject([{ kind: 'run', difficulty: expected }]);
  });

  test('a closed run is an area', async () => {
    expect(await buildFeatures(createWay({ 'piste:type': 'downhill' }, [A, B, C, A]))).toMatchObject([
      { kind: 'runArea' },
    ]);
  });

  test.each([
    { aerialway: 'station' },
    { aerialway: 'zip_line' },
    { aerialway: 'chair_lift', disused: 'yes' },
    { 'piste:type': 'nordic' },
  ])('a way tagged %j is left out', async (tags) => {
    expect(await buildFeatures(createWay(tags))).toEqual([]);
  });

  test('the outer ways of a multipolygon are joined whatever their direction', async () => {
    const members = [
      { role: 'outer', geometry: [A, B, C] },
      { role: 'outer', geometry: [A, D, C] },
    ];
    const [area] = await buildFeatures({
      type: 'relation',
      id: 1,
      tags: { type: 'multipolygon', landuse: 'winter_sports' },
      members,
    });
    expect(area).toMatchObject({ kind: 'skiArea', path: [A, B, C, D, A].map(({ lat, lon }) => ({ lat, lng: lon })) });
  });

  test('a way is split where the query clipped it', async () => {
    expect(await buildFeatures(createWay({ 'piste:type': 'downhill' }, [A, B, null, C, D]))).toHaveLength(2);
  });

  test('vertices on a straight line are removed', async () => {
    const [run] = await buildFeatures(createWay({ 'piste:type': 'downhill' }, [A, { lat: 36.705, lon: 137.83 }, B]));
    expect(run.path).toHaveLength(2);
  });

  test('a way in two overlapping responses is drawn once', async () => {
    await buildFromText(JSON.stringify({ elements: [LIFT] }), 'north.json');
    expect(await buildFromText(JSON.stringify({ elements: [LIFT] }), 'south.json')).toHaveLength(1);
  });
});

describe('sources', () => {
  test('a response saved with a byte order mark is read', async () => {
    expect(await buildFromText(`\uFEFF${JSON.stringify({ elements: [LIFT] })}`)).toHaveLength(1);
  });

  test.each([
    ['an HTML error page', '<html>Too many requests</html>', 'region.json is not UTF-8 JSON'],
    ['GeoJSON', '{"type":"FeatureCollection","features":[]}', 'region.json is not an Overpass JSON response'],
    ['a timed-out query', '{"remark":"runtime error: Query timed out","elements":[]}', 'region.json is incomplete'],
    ['ways without geometry', '{"elements":[{"type":"way","id":1,"nodes":[1,2]}]}', 'out geom'],
    ['an unknown element type', '{"elements":[{"type":"Way","id":1}]}', 'elements[0].type'],
    ['no ski features', '{"elements":[]}', 'no lift or downhill run'],
  ])('%s fails the build and keeps the previous tiles', async (_description, content, expectedMessage) => {
    await buildFeatures();
    const previousIndex = await readFile(indexPath, 'utf8');

    await expect(buildFromText(content)).rejects.toThrow(expectedMessage);

    expect(await readFile(indexPath, 'utf8')).toBe(previousIndex);
  });

  test('a directory without responses is refused', async () => {
    await expect(readSavedElements(sourceDirectory)).rejects.toThrow('contains no .json file');
  });

  test('the download posts the query for Japan in the form field "data"', async () => {
    let query: string | null = null;
    const server = createServer(async (request, response) => {
      query = new URLSearchParams(await text(request)).get('data');
      response.setHeader('Connection', 'close').end(JSON.stringify({ elements: [LIFT] }));
    });
    await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

    const elements = await downloadJapanElements(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
    server.close();

    expect(query).toContain('area["ISO3166-1"="JP"]');
    expect(elements).toMatchObject([LIFT]);
  });
});

describe('install', () => {
  test('leaves an empty index when none exists', async () => {
    await ensureTileIndex(indexPath);
    expect(await readFile(indexPath, 'utf8')).toBe('{}');
  });

  test('keeps built tiles, which pass the store check', async () => {
    await buildFeatures();
    await ensureTileIndex(indexPath);
    await expect(assertTilesExist(indexPath)).resolves.toBeUndefined();
  });

  test('an empty index fails the store check', async () => {
    await expect(assertTilesExist(indexPath)).rejects.toThrow('npm run build:map');
  });
});
