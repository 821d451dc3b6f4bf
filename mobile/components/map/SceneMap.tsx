import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Bounds } from '@/lib/geometry';
import { composeScene } from '@/lib/map/composeScene';
import { fitCamera, type MapCamera, type Size } from '@/lib/map/projection';
import type { MapOverlay, MapRendererProps } from '@/lib/map/scene';
import { buildTerrain, type RunStyle } from '@/lib/map/terrain';
import { useRuntime } from '@/runtime/RuntimeContext';
import { mapColors } from '@/theme/map';

import { getFooterHeight, MapFooter } from './MapFooter';
import { MapRenderer } from './MapRenderer';

/** Open sea, where the scene is only the grid. */
const EMPTY_CAMERA: MapCamera = { center: { lat: 0, lng: 0 }, zoom: 14 };
/** Room around the focus for a pin at its edge. */
const PIN_PADDING = { top: 32, side: 88, bottom: 58 };
const AREA_PADDING = { top: 0, side: 8, bottom: 0 };

interface SceneMapProps extends Pick<MapRendererProps, 'onPress' | 'onPinPress'> {
  /** Keep `areas` and `lines` memoized: a change of either rebuilds every run and lift. */
  overlay: MapOverlay;
  /** The camera follows these bounds until the user moves it. Null shows an empty grid. */
  focus: Bounds | null;
  /** A new value returns the camera to `focus`. By default, new bounds do. */
  focusKey?: string | number;
  /** Height of the header that the screen draws over the map. */
  topInset?: number;
  runStyle?: RunStyle;
  /** Data sources to name after OpenStreetMap. */
  credits?: string;
  accessibilityLabel: string;
}

function SizedSceneMap({
  size,
  overlay: { areas, lines, pins },
  focus,
  focusKey = JSON.stringify(focus),
  topInset = 0,
  runStyle = 'difficulty',
  credits,
  onPress,
  onPinPress,
}: SceneMapProps & { size: Size }) {
  const { skiMap } = useRuntime().location;
  const { language } = useTranslation().i18n;
  const [isNativeLoaded, setIsNativeLoaded] = useState(false);
  const [userCamera, setUserCamera] = useState<{ camera: MapCamera; focusKey: string | number } | null>(null);
  if (userCamera && userCamera.focusKey !== focusKey) setUserCamera(null);

  const hasAvatars = pins?.some((pin) => pin.avatarName !== undefined);
  const padding = hasAvatars ? { ...PIN_PADDING, bottom: PIN_PADDING.bottom + getFooterHeight(size) } : AREA_PADDING;
  const fitInsets = {
    top: topInset + padding.top,
    bottom: padding.bottom,
    left: padding.side,
    right: padding.side,
  };
  const { center, zoom } = userCamera?.camera ?? (focus ? fitCamera(focus, size, fitInsets) : EMPTY_CAMERA);
  const { lat, lng } = center;

  const viewport = useMemo(() => ({ ...size, center: { lat, lng }, zoom }), [size, lat, lng, zoom]);
  const terrain = useMemo(
    () => buildTerrain(skiMap, viewport, { areas, lines }, runStyle),
    [skiMap, viewport, areas, lines, runStyle],
  );
  const scene = useMemo(() => {
    const visibleBox = {
      left: 0,
      top: topInset,
      right: viewport.width,
      bottom: viewport.height - getFooterHeight(viewport),
    };
    return composeScene(terrain, pins ?? [], viewport, visibleBox, language);
  }, [terrain, pins, viewport, topInset, language]);

  const changeCamera = (camera: MapCamera) => setUserCamera({ camera, focusKey });
  return (
    <>
      <MapRenderer
        scene={scene}
        viewport={viewport}
        isNativeLoaded={isNativeLoaded}
        onNativeLoadChange={setIsNativeLoaded}
        onCameraChange={changeCamera}
        onPress={onPress}
        onPinPress={onPinPress}
      />
      <MapFooter viewport={viewport} credits={credits} hasGoogleLogo={isNativeLoaded} onCameraChange={changeCamera} />
    </>
  );
}

/** A ski map with a screen's `overlay`. It fills its parent; keep the bottom edge, with the attribution, uncovered. */
export function SceneMap(props: SceneMapProps) {
  const [size, setSize] = useState<Size | null>(null);

  return (
    <View
      role="group"
      aria-label={props.accessibilityLabel}
      testID="sceneMap"
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <SizedSceneMap {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.ground },
});
