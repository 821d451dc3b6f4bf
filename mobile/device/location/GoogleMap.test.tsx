import '../../../dev/jest/libraryMocks/location';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Marker } from 'react-native-maps';

import { offsetCoordinate } from '@/lib/geometry';
import { getViewportBounds } from '@/lib/map/projection';
import type { MapRendererProps, MapScene } from '@/lib/map/scene';

import { countSceneShapes } from '../../../dev/fakes/mapScene';
import { GoogleMap } from './GoogleMap';

const CENTER = { lat: 42.8646, lng: 140.689 };
const VIEWPORT = { width: 390, height: 600, center: CENTER, zoom: 14 };
const RING = [CENTER, offsetCoordinate(CENTER, 100, 0), offsetCoordinate(CENTER, 0, 100)];
const SCENE: MapScene = {
  terrain: {
    areas: [{ id: 'band', outline: RING, holes: [RING], color: '#38BDF8', opacity: 0.5 }],
    lines: [{ id: 'lift', path: RING, color: '#FFFFFF', opacity: 1, width: 2 }],
    dots: [{ id: 'station', coordinate: CENTER, color: '#FFFFFF', radius: 3 }],
  },
  labels: [{ id: 'lift', coordinate: CENTER, text: 'Ace Gondola', rotationDegrees: 30 }],
  leaders: { areas: [], lines: [], dots: [] },
  pins: [
    {
      id: 'guest',
      coordinate: CENTER,
      color: '#FBC94D',
      avatarName: 'Guest',
      title: 'Guest',
      accessibilityLabel: 'Guest',
    },
  ],
};

async function renderMap() {
  const props = { scene: SCENE, viewport: VIEWPORT, onCameraChange: jest.fn(), onPress: jest.fn() };
  const { rerender } = await render(<GoogleMap {...props} />);
  const map = screen.getByTestId('googleMap');
  return {
    ...props,
    map,
    findShapes: (type: string) => map.queryAll((element) => element.type === type),
    updateProps: (changes: Partial<MapRendererProps>) => rerender(<GoogleMap {...props} {...changes} />),
  };
}

/** Both platforms report the arithmetic centre and the spans of the visible bounds. */
function createRegion(zoom: number) {
  const { south, north, west, east } = getViewportBounds({ ...VIEWPORT, zoom });
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

afterEach(() => jest.useRealTimers());

test('the map is Google without a base layer, with one child per shape', async () => {
  const { map } = await renderMap();

  expect(map.props).toMatchObject({ provider: 'google', mapType: 'none' });
  expect(map.children).toHaveLength(countSceneShapes(SCENE));
});

test('an area keeps its holes and its opacity', async () => {
  const { findShapes } = await renderMap();

  const nativeRing = RING.map(({ lat, lng }) => ({ latitude: lat, longitude: lng }));
  expect(findShapes('Polygon')[1].props).toMatchObject({ holes: [nativeRing], fillColor: '#38BDF880' });
});

test('a gesture reports the camera that produces its region', async () => {
  const { map, onCameraChange } = await renderMap();

  await fireEvent(map, 'regionChangeComplete', createRegion(12.5), { isGesture: true });

  expect(onCameraChange).toHaveBeenCalledWith({
    center: { lat: expect.closeTo(CENTER.lat, 6), lng: expect.closeTo(CENTER.lng, 6) },
    zoom: expect.closeTo(12.5, 6),
  });
});

test('the end of an animation is not reported as a move by the user', async () => {
  const { map, onCameraChange } = await renderMap();

  await fireEvent(map, 'regionChangeComplete', createRegion(14), { isGesture: false });

  expect(onCameraChange).not.toHaveBeenCalled();
});

test('the camera animates to a new viewport', async () => {
  const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera');
  const { map, updateProps } = await renderMap();
  await fireEvent(map, 'mapReady');

  await updateProps({ viewport: { ...VIEWPORT, zoom: 16 } });

  expect(animateCamera.mock.lastCall?.[0]).toMatchObject({ center: { latitude: CENTER.lat }, zoom: 16 });
});

test('a tap on the ground reports its coordinate, and a tap on a marker does not', async () => {
  const { map, onPress } = await renderMap();
  const coordinate = { latitude: CENTER.lat, longitude: CENTER.lng };

  await fireEvent(map, 'press', { nativeEvent: { action: 'marker-press', coordinate } });
  await fireEvent(map, 'press', { nativeEvent: { action: 'press', coordinate } });

  expect(onPress.mock.calls).toEqual([[CENTER]]);
});

test('a pin is redrawn only for a moment after its appearance changes', async () => {
  jest.useFakeTimers();
  const { findShapes, updateProps } = await renderMap();
  const isTracked = () => findShapes('Marker')[1].props.tracksViewChanges;
  await act(() => jest.advanceTimersByTime(1000));
  expect(isTracked()).toBe(false);

  await updateProps({ scene: { ...SCENE, pins: [{ ...SCENE.pins[0], ringColor: '#4ADE9B' }] } });
  expect(isTracked()).toBe(true);

  await act(() => jest.advanceTimersByTime(1000));
  expect(isTracked()).toBe(false);
});

test("a pin's bitmap is redrawn when its appearance changes, and again once its photo has loaded", async () => {
  jest.useFakeTimers();
  const { updateProps } = await renderMap();
  await act(() => jest.advanceTimersByTime(1000));
  const redraw = jest.spyOn(Marker.prototype, 'redraw');

  const photo = { uri: 'data:image/jpeg;base64,/9j/' };
  await updateProps({ scene: { ...SCENE, pins: [{ ...SCENE.pins[0], photo }] } });
  expect(redraw).toHaveBeenCalledTimes(1);

  await act(() => jest.advanceTimersByTime(1500));
  expect(redraw).toHaveBeenCalledTimes(2);
});
