import * as fc from 'fast-check';

import { type Coordinate, getBounds, getBoundsAround, offsetCoordinate } from '@/lib/geometry';
import { mapColors } from '@/theme/map';

import { countSceneShapes } from '../../../dev/fakes/mapScene';
import { doBoxesOverlap, isBoxInside } from './boxes';
import { composeScene } from './composeScene';
import { getPinBox, layOutPins } from './pinLayout';
import { createProjection, fitCamera, getCameraOfBounds, getViewportBounds, type Viewport } from './projection';
import { buildRouteLines } from './routeLines';
import type { MapOverlay, MapPin } from './scene';
import { createSkiMap } from './skiMap';
import { buildTerrain } from './terrain';
import { encodeTile, listTileKeys, type SkiFeature, type TileIndex } from './tiles';

const SIZE = { width: 390, height: 600 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const HAKUBA = { lat: 36.7, lng: 137.83 };
const HIRAFU = { lat: 42.8646, lng: 140.689 };
const KIRORO = { lat: 43.0631, lng: 141.0079 };
const TOKYO = { lat: 35.68, lng: 139.77 };

function createFeature(id: string, origin: Coordinate, overrides: Partial<SkiFeature> = {}): SkiFeature {
  return { id, kind: 'run', path: [origin, offsetCoordinate(origin, 900, 300)], ...overrides };
}

function createTiles(features: SkiFeature[]): TileIndex {
  const tile = encodeTile(features);
  const keys = listTileKeys(getBounds(features.flatMap(({ path }) => path)));
  return Object.fromEntries(keys.map((key) => [key, tile]));
}

function createPin(id: string, coordinate: Coordinate): MapPin {
  return { id, coordinate, color: '#FFFFFF', avatarName: id, title: id, detail: 'now', accessibilityLabel: id };
}

function buildScene(tiles: TileIndex, center: Coordinate, overlay: MapOverlay = {}, language = 'en') {
  const viewport: Viewport = { ...SIZE, center, zoom: 14 };
  const terrain = buildTerrain(createSkiMap(tiles), viewport, overlay, 'difficulty');
  const visibleBox = { left: 0, top: 0, right: SIZE.width, bottom: SIZE.height };
  return { viewport, ...composeScene(terrain, overlay.pins ?? [], viewport, visibleBox, language) };
}

describe('terrain', () => {
  test('outside the ski areas there is only the grid', () => {
    const { terrain } = buildScene(createTiles([createFeature('run', HAKUBA)]), TOKYO);
    expect(terrain.lines.map(({ id }) => id)).toEqual(['gridColumns', 'gridRows']);
  });

  test('a run has the colour of its difficulty', () => {
    const { terrain } = buildScene(createTiles([createFeature('run', HAKUBA, { difficulty: 'intermediate' })]), HAKUBA);
    expect(terrain.lines.find(({ id }) => id === 'run')?.color).toBe(mapColors.runs.intermediate);
  });

  test('a tile outside the viewport is not parsed', () => {
    const [distantKey] = listTileKeys(getBounds([HIRAFU]));
    const tiles = { ...createTiles([createFeature('run', HAKUBA)]), [distantKey]: 'not JSON' };
    expect(buildScene(tiles, HAKUBA).terrain.lines.map(({ id }) => id)).toContain('run');
  });

  test.each([
    ['en', 'Ace Gondola'],
    ['ja', 'エースゴンドラ'],
  ])('without tiles, the lifts of the catalog are drawn and named in "%s"', (language, expected) => {
    expect(buildScene({}, HIRAFU, {}, language).labels.map(({ text }) => text)).toContain(expected);
  });

  test('the catalog fills in only for resorts that the tiles do not cover', () => {
    const skiMap = createSkiMap(createTiles([createFeature('mappedLift', HIRAFU, { kind: 'lift' })]));
    expect(skiMap.findFeatures(getBoundsAround(HIRAFU, 2000)).map(({ id }) => id)).toEqual(['mappedLift']);
    expect(skiMap.findFeatures(getBoundsAround(KIRORO, 3000))).toHaveLength(7);
  });

  test('a dense area stays within 400 shapes and keeps every lift', () => {
    const features = Array.from({ length: 1000 }, (_, index) =>
      createFeature(`feature${index}`, offsetCoordinate(HAKUBA, -450, index * 3 - 1500), {
        kind: index % 10 === 0 ? 'lift' : 'run',
        name: { en: 'Lift', ja: 'リフト' },
      }),
    );
    const pins = Array.from({ length: 12 }, (_, index) => createPin(`Member ${index}`, HAKUBA));

    const scene = buildScene(createTiles(features), HAKUBA, { pins });

    expect(countSceneShapes(scene)).toBeLessThanOrEqual(400);
    expect(scene.terrain.lines.filter(({ color }) => color === mapColors.lift)).toHaveLength(100);
  });
});

test('a lift name moves to the other side of its lift when the route runs over it', () => {
  const path = [offsetCoordinate(HAKUBA, -500, 0), offsetCoordinate(HAKUBA, 500, 0)];
  const tiles = createTiles([{ id: 'lift', kind: 'lift', path, name: { en: 'Gondola', ja: 'ゴンドラ' } }]);
  const route = path.map((vertex, index) => ({ ...offsetCoordinate(vertex, 0, 70), accuracyM: 5, atMs: index }));

  expect(buildScene(tiles, HAKUBA).labels[0].coordinate.lat).toBeGreaterThan(HAKUBA.lat);
  expect(buildScene(tiles, HAKUBA, { lines: buildRouteLines(route) }).labels[0].coordinate.lat).toBeLessThan(
    HAKUBA.lat,
  );
});

describe('nearest lift', () => {
  test('is the one whose line passes closest', () => {
    expect(createSkiMap({}).findNearestLiftName(HIRAFU)?.en).toBe('Ace Gondola');
  });

  test('is absent far from every lift', () => {
    expect(createSkiMap({}).findNearestLiftName(offsetCoordinate(HIRAFU, 2500, 0))).toBeNull();
  });
});

describe('pins', () => {
  test('up to 12 pins never overlap, wherever they are', () => {
    const offsetM = fc.integer({ min: -300, max: 300 });
    fc.assert(
      fc.property(fc.array(fc.tuple(offsetM, offsetM), { minLength: 2, maxLength: 12, size: 'max' }), (offsets) => {
        const pins = offsets.map(([eastM, northM], index) =>
          createPin(`Member ${index}`, offsetCoordinate(TOKYO, eastM, northM)),
        );
        const scene = buildScene({}, TOKYO, { pins });
        const { toPoint } = createProjection(scene.viewport);
        const boxes = scene.pins.map((pin) => getPinBox(pin, toPoint(pin.coordinate)));
        expect(boxes.filter((box, index) => boxes.slice(0, index).some((other) => doBoxesOverlap(box, other)))).toEqual(
          [],
        );
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  test('12 pins stay clear of the header and the attribution of a 320-point phone', () => {
    const visibleBox = { left: 0, top: 80, right: 320, bottom: 270 };
    const projection = createProjection({ width: 320, height: 294, center: TOKYO, zoom: 14 });
    const offset = fc.tuple(fc.integer({ min: -500, max: 500 }), fc.integer({ min: -400, max: 200 }));
    fc.assert(
      fc.property(fc.array(offset, { minLength: 12, maxLength: 12 }), (offsets) => {
        const pins = offsets.map(([eastM, northM], index) =>
          createPin(`Member ${index}`, offsetCoordinate(TOKYO, eastM, northM)),
        );
        const { boxes } = layOutPins(pins, projection, visibleBox);
        expect(boxes.filter((box) => !isBoxInside(box, visibleBox))).toEqual([]);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  test('the last pin loses its caption first where the captions do not fit', () => {
    const projection = createProjection({ width: 200, height: 120, center: TOKYO, zoom: 14 });
    const pins = [createPin('A', TOKYO), createPin('B', TOKYO)];

    const layout = layOutPins(pins, projection, { left: 0, top: 0, right: 200, bottom: 120 });

    expect(layout.pins.filter((pin) => pin.isCaptionHidden).map(({ id }) => id)).toEqual(['B']);
  });

  test('a displaced pin is tied to its true position', () => {
    const { pins, leaders } = buildScene({}, TOKYO, { pins: [createPin('Host', TOKYO), createPin('Guest', TOKYO)] });
    expect(pins[0].coordinate).toEqual(TOKYO);
    expect(leaders.lines).toMatchObject([{ id: 'Guest', path: [TOKYO, pins[1].coordinate] }]);
  });
});

describe('route', () => {
  const createRoute = (timesS: number[]) =>
    timesS.map((timeS) => ({ ...offsetCoordinate(TOKYO, timeS, 0), accuracyM: 5, atMs: timeS * 1000 }));
  const getPath = (route: ReturnType<typeof createRoute>, lineId: string) =>
    buildRouteLines(route).find(({ id }) => id === lineId)?.path;

  test('the last ten minutes are drawn boldly and the rest faintly', () => {
    const route = createRoute(Array.from({ length: 91 }, (_, index) => index * 10));
    expect(getPath(route, 'earlierRoute')).toEqual(route.slice(0, 31));
    expect(getPath(route, 'recentRoute')).toEqual(route.slice(30));
  });

  test('the jump over a pause in sharing is not drawn boldly', () => {
    const route = createRoute([0, 10, 300, 310]);
    expect(getPath(route, 'recentRoute')).toEqual(route.slice(2));
  });
});

describe('camera', () => {
  test('fitted bounds touch the insets', () => {
    const bounds = getBounds([HAKUBA, offsetCoordinate(HAKUBA, 100, 3000)]);
    const camera = fitCamera(bounds, SIZE, { ...NO_INSETS, top: 100, bottom: 40 });
    const { toPoint } = createProjection({ ...SIZE, ...camera });
    expect(toPoint({ lat: bounds.north, lng: bounds.west }).y).toBeCloseTo(100);
    expect(toPoint({ lat: bounds.south, lng: bounds.west }).y).toBeCloseTo(560);
  });

  test('a single point is fitted at a zoom that shows its surroundings', () => {
    expect(fitCamera(getBounds([HAKUBA]), SIZE, NO_INSETS).zoom).toBe(15);
  });

  test('the camera is recovered from the bounds of its viewport', () => {
    const { center, zoom } = getCameraOfBounds(getViewportBounds({ ...SIZE, center: HAKUBA, zoom: 13.4 }), SIZE);
    expect([center.lat, center.lng, zoom]).toEqual(
      [HAKUBA.lat, HAKUBA.lng, 13.4].map((value) => expect.closeTo(value, 6)),
    );
  });
});
