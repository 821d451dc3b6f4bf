import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampZoom,
  getWorldSize,
  type MapCamera,
  type Point,
  projectToWorld,
  unprojectFromWorld,
  type Viewport,
} from '@/lib/map/projection';
import { SCENE_MARGIN } from '@/lib/map/scene';

const TRANSITION = { duration: 320, easing: Easing.out(Easing.cubic) };
/** A fling continues for the distance that its velocity covers in this time. */
const FLING_DURATION_S = 0.11;
const DOUBLE_TAP_DELAY_MS = 220;
const TAP_SLOP = 12;
/** Over a longer distance, in screen points, the camera jumps. */
const MAX_ANIMATED_DISTANCE = 2000;

/** A camera whose centre is in world coordinates, so that worklets need no trigonometry. */
export type WorldCamera = { x: number; y: number; zoom: number };

function getScreenDistance(first: WorldCamera, second: WorldCamera): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y) * getWorldSize(Math.min(first.zoom, second.zoom));
}

function panCamera({ x, y, zoom }: WorldCamera, deltaX: number, deltaY: number): WorldCamera {
  'worklet';
  const worldSize = getWorldSize(zoom);
  const clamp = (value: number) => Math.max(0, Math.min(1, value));
  return { x: clamp(x - deltaX / worldSize), y: clamp(y - deltaY / worldSize), zoom };
}

/** Keeps the ground under the focal point still. The offsets are from the centre of the viewport. */
function zoomCamera(camera: WorldCamera, zoomDelta: number, offsetX: number, offsetY: number): WorldCamera {
  'worklet';
  const zoom = clampZoom(camera.zoom + zoomDelta);
  const factor = 1 / getWorldSize(camera.zoom) - 1 / getWorldSize(zoom);
  return { x: camera.x + offsetX * factor, y: camera.y + offsetY * factor, zoom };
}

/**
 * Gestures move `liveCamera` on the UI thread. `onCameraChange` fires when they end,
 * and during them whenever the edge of the built scene comes into view.
 */
export function useGridCamera(
  viewport: Viewport,
  onCameraChange: (camera: MapCamera) => void,
  onTap: (point: Point) => void,
) {
  const { width, height, zoom } = viewport;
  const { x, y } = projectToWorld(viewport.center);
  const liveCamera = useSharedValue<WorldCamera>({ x, y, zoom });
  const reportedCamera = useSharedValue<WorldCamera>({ x, y, zoom });
  const activeGestureCount = useSharedValue(0);

  useEffect(() => {
    if (activeGestureCount.get() > 0) return;
    const target = { x, y, zoom };
    const isFar = getScreenDistance(liveCamera.get(), target) > MAX_ANIMATED_DISTANCE;
    liveCamera.set(isFar ? target : withTiming(target, TRANSITION));
  }, [x, y, zoom, liveCamera, activeGestureCount]);

  function publishCamera(camera: WorldCamera) {
    onCameraChange({ center: unprojectFromWorld(camera), zoom: camera.zoom });
  }

  function reportCamera(camera: WorldCamera) {
    'worklet';
    reportedCamera.set(camera);
    scheduleOnRN(publishCamera, camera);
  }

  function startGesture() {
    'worklet';
    cancelAnimation(liveCamera);
    reportedCamera.set(liveCamera.get());
    activeGestureCount.set(activeGestureCount.get() + 1);
  }

  function moveCamera(camera: WorldCamera) {
    'worklet';
    liveCamera.set(camera);
    const reported = reportedCamera.get();
    if (getScreenDistance(camera, reported) > SCENE_MARGIN || Math.abs(camera.zoom - reported.zoom) > 0.5) {
      reportCamera(camera);
    }
  }

  function endGesture(velocityX: number, velocityY: number) {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    reportCamera(panCamera(liveCamera.get(), velocityX * FLING_DURATION_S, velocityY * FLING_DURATION_S));
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(startGesture)
    .onChange((event) => moveCamera(panCamera(liveCamera.get(), event.changeX, event.changeY)))
    .onEnd((event) => endGesture(event.velocityX, event.velocityY));
  const pinch = Gesture.Pinch()
    .withTestId('mapPinch')
    .onStart(startGesture)
    .onChange(({ scaleChange, focalX, focalY }) =>
      moveCamera(zoomCamera(liveCamera.get(), Math.log2(scaleChange), focalX - width / 2, focalY - height / 2)),
    )
    .onEnd(() => endGesture(0, 0));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(2 * TAP_SLOP)
    .onStart((event) => reportCamera(zoomCamera(liveCamera.get(), 1, event.x - width / 2, event.y - height / 2)));
  const tap = Gesture.Tap()
    .withTestId('mapTap')
    .maxDistance(TAP_SLOP)
    .onStart((event) => scheduleOnRN(onTap, { x: event.x, y: event.y }));

  return { liveCamera, gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap)) };
}
