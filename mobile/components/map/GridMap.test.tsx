import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createProjection } from '@/lib/map/projection';
import type { MapScene } from '@/lib/map/scene';

import { GridMap } from './GridMap';

const CENTER = { lat: 42.8646, lng: 140.689 };
const VIEWPORT = { width: 400, height: 600, center: CENTER, zoom: 14 };
const NO_SHAPES = { areas: [], lines: [], dots: [] };
const SCENE: MapScene = {
  terrain: NO_SHAPES,
  leaders: NO_SHAPES,
  labels: [],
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
  const handlers = { onCameraChange: jest.fn(), onPress: jest.fn(), onPinPress: jest.fn() };
  await render(
    <GestureHandlerRootView>
      <GridMap scene={SCENE} viewport={VIEWPORT} {...handlers} />
    </GestureHandlerRootView>,
  );
  return handlers;
}

async function performGesture(testId: string, events: object[]): Promise<void> {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

function performTap(point: { x: number; y: number }): Promise<void> {
  return performGesture(
    'mapTap',
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...point })),
  );
}

test('a pinch zooms around the point between the fingers', async () => {
  const { onCameraChange } = await renderMap();
  const focus = { focalX: 300, focalY: 100 };

  await performGesture('mapPinch', [
    { state: State.BEGAN, scale: 1, ...focus },
    { state: State.ACTIVE, scale: 1, ...focus },
    { state: State.ACTIVE, scale: 4, ...focus },
    { state: State.END, scale: 4, ...focus },
  ]);

  const [camera] = onCameraChange.mock.lastCall;
  const focusedCoordinate = createProjection(VIEWPORT).toCoordinate({ x: 300, y: 100 });
  expect(camera.zoom).toBeCloseTo(16);
  expect(createProjection({ ...VIEWPORT, ...camera }).toPoint(focusedCoordinate)).toEqual({
    x: expect.closeTo(300),
    y: expect.closeTo(100),
  });
});

test('a tap on the ground reports its coordinate', async () => {
  const { onPress } = await renderMap();

  await performTap({ x: 50, y: 80 });

  expect(onPress.mock.calls).toEqual([[createProjection(VIEWPORT).toCoordinate({ x: 50, y: 80 })]]);
});

test('a tap on a pin reports the pin', async () => {
  const { onPinPress } = await renderMap();

  await performTap({ x: 205, y: 310 });

  expect(onPinPress.mock.calls).toEqual([['guest']]);
});
