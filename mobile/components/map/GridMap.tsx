import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { doBoxesOverlap, createSquareBox } from '@/lib/map/boxes';
import { getPinBox } from '@/lib/map/pinLayout';
import { createProjection, getWorldSize, type Point, projectToWorld, type Viewport } from '@/lib/map/projection';
import { type MapPin, type MapRendererProps, type MapScene, SCENE_MARGIN } from '@/lib/map/scene';
import { mapColors } from '@/theme/map';

import { GridShapes } from './GridShapes';
import { LABEL_FRAME, MapLabelView } from './MapLabelView';
import { MapPinView, PIN_FRAME } from './MapPinView';
import { useGridCamera, type WorldCamera } from './useGridCamera';

/** Offset of the world position `point` from the centre of the screen. */
function getScreenOffset(point: Point, camera: WorldCamera): Point {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return { x: (point.x - camera.x) * worldSize, y: (point.y - camera.y) * worldSize };
}

interface LayerProps {
  viewport: Viewport;
  liveCamera: SharedValue<WorldCamera>;
}

/** Drawn once for `viewport`, then translated and scaled to follow the live camera. */
function SceneLayer({ scene, viewport, liveCamera }: LayerProps & { scene: MapScene }) {
  const { zoom } = viewport;
  const center = projectToWorld(viewport.center);
  const { toPoint } = createProjection(viewport);
  const width = viewport.width + 2 * SCENE_MARGIN;
  const height = viewport.height + 2 * SCENE_MARGIN;
  const animatedStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const { x, y } = getScreenOffset(center, camera);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: 2 ** (camera.zoom - zoom) }] };
  });

  return (
    <Animated.View aria-hidden style={[styles.scene, { width, height }, animatedStyle]}>
      <Svg width={width} height={height} viewBox={`${-SCENE_MARGIN} ${-SCENE_MARGIN} ${width} ${height}`}>
        <GridShapes shapes={scene.terrain} viewport={viewport} />
        <GridShapes shapes={scene.leaders} viewport={viewport} />
      </Svg>
      {scene.labels.map(({ id, coordinate, text, rotationDegrees }) => {
        const { x, y } = toPoint(coordinate);
        const position = {
          left: SCENE_MARGIN + x - LABEL_FRAME.width / 2,
          top: SCENE_MARGIN + y - LABEL_FRAME.height / 2,
          transform: [{ rotate: `${rotationDegrees}deg` }],
        };
        return (
          <View key={id} style={[styles.item, position]}>
            <MapLabelView text={text} />
          </View>
        );
      })}
    </Animated.View>
  );
}

/** Follows the live camera without scaling. */
function GridPin({ pin, viewport, liveCamera }: LayerProps & { pin: MapPin }) {
  const point = projectToWorld(pin.coordinate);
  const position = { left: (viewport.width - PIN_FRAME.width) / 2, top: viewport.height / 2 - PIN_FRAME.anchorY };
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = getScreenOffset(point, liveCamera.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View style={[styles.item, position, animatedStyle]}>
      <MapPinView pin={pin} />
    </Animated.View>
  );
}

/** The renderer that needs no API key and no network. */
export function GridMap({ scene, viewport, onCameraChange, onPress, onPinPress }: MapRendererProps) {
  function handleTap(point: Point) {
    const { toPoint, toCoordinate } = createProjection(viewport);
    const tapBox = createSquareBox(point, 1);
    const pin = scene.pins.find((candidate) =>
      doBoxesOverlap(getPinBox(candidate, toPoint(candidate.coordinate)), tapBox),
    );
    if (pin && onPinPress) onPinPress(pin.id);
    else onPress?.(toCoordinate(point));
  }
  const { liveCamera, gesture } = useGridCamera(viewport, onCameraChange, handleTap);

  // A new key mounts the new drawing and its transform in the same frame; an update would apply the transform a frame late.
  const layerKey = `${viewport.center.lat} ${viewport.center.lng} ${viewport.zoom}`;
  return (
    <GestureDetector gesture={gesture}>
      <View testID="gridMap" collapsable={false} style={styles.map}>
        <SceneLayer key={layerKey} scene={scene} viewport={viewport} liveCamera={liveCamera} />
        {scene.pins.map((pin) => (
          <GridPin key={pin.id} pin={pin} viewport={viewport} liveCamera={liveCamera} />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: mapColors.ground },
  scene: { position: 'absolute', left: -SCENE_MARGIN, top: -SCENE_MARGIN, pointerEvents: 'none' },
  item: { position: 'absolute', pointerEvents: 'none' },
});
