import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  type Camera,
  Circle,
  type LatLng,
  type MapMarker,
  type MapMarkerProps,
  Marker,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';

import { MapLabelView } from '@/components/map/MapLabelView';
import { MapPinView, PIN_FRAME } from '@/components/map/MapPinView';
import type { Coordinate } from '@/lib/geometry';
import {
  getCameraOfBounds,
  getMetersPerPoint,
  getViewportBounds,
  type MapCamera,
  MAX_ZOOM,
  MIN_ZOOM,
  type Viewport,
} from '@/lib/map/projection';
import type { MapRendererProps, MapShapes } from '@/lib/map/scene';
import { applyOpacity } from '@/theme';
import { mapColors } from '@/theme/map';

const TRANSITION_DURATION_MS = 320;
const MARKER_SETTLE_MS = 500;
const PHOTO_SETTLE_MS = 1500;
/** Screen points of ground beyond each edge; it hides the light background of `mapType="none"`. */
const GROUND_MARGIN = 8000;
const PIN_ANCHOR = { x: 0.5, y: PIN_FRAME.anchorY / PIN_FRAME.height };
const LABEL_ANCHOR = { x: 0.5, y: 0.5 };
const Z_INDEXES = { terrain: 1, leaders: 1000, labels: 2000, pins: 3000 };

function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

function toNativeCamera({ center, zoom }: MapCamera): Camera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

function listGroundCorners(viewport: Viewport): LatLng[] {
  const { south, north, west, east } = getViewportBounds(viewport, GROUND_MARGIN);
  // Google joins vertices the short way round, so the ground must span less than 180 degrees.
  const halfSpan = Math.min(89, (east - west) / 2);
  const [left, right] = [viewport.center.lng - halfSpan, viewport.center.lng + halfSpan];
  const [bottom, top] = [Math.max(-85, south), Math.min(85, north)];
  return [
    { latitude: bottom, longitude: left },
    { latitude: top, longitude: left },
    { latitude: top, longitude: right },
    { latitude: bottom, longitude: right },
  ];
}

interface NativeShapesProps {
  shapes: MapShapes;
  viewport: Viewport;
  zIndex: number;
}

const NativeShapes = memo(function NativeShapes({
  shapes: { areas, lines, dots },
  viewport,
  zIndex,
}: NativeShapesProps) {
  return (
    <>
      {areas.map(({ id, outline, holes, color, opacity }, index) => (
        <Polygon
          key={id}
          coordinates={outline.map(toLatLng)}
          holes={holes?.map((hole) => hole.map(toLatLng))}
          fillColor={applyOpacity(color, opacity)}
          strokeColor="transparent"
          strokeWidth={0}
          zIndex={zIndex + index}
        />
      ))}
      {lines.map(({ id, path, color, opacity, width }, index) => (
        <Polyline
          key={id}
          coordinates={path.map(toLatLng)}
          strokeColor={applyOpacity(color, opacity)}
          strokeWidth={width}
          lineCap="round"
          lineJoin="round"
          zIndex={zIndex + areas.length + index}
        />
      ))}
      {dots.map(({ id, coordinate, color, radius }) => (
        <Circle
          key={id}
          center={toLatLng(coordinate)}
          radius={radius * getMetersPerPoint(viewport)}
          fillColor={color}
          strokeColor="transparent"
          zIndex={zIndex + areas.length + lines.length}
        />
      ))}
    </>
  );
});

interface BitmapMarkerProps extends MapMarkerProps {
  /** Changes whenever `children` look different. */
  appearance: string;
  settleMs: number;
  children: ReactNode;
}

/** A tracked marker is redrawn on every frame, so tracking lasts only until a new appearance has settled. */
function BitmapMarker({ appearance, settleMs, ...markerProps }: BitmapMarkerProps) {
  const markerRef = useRef<MapMarker>(null);
  const [settledAppearance, setSettledAppearance] = useState<string>();
  useEffect(() => {
    // Android's tracking follows the marker's own props and layout only, not a child's colour or image.
    markerRef.current?.redraw();
    const timeout = setTimeout(() => {
      markerRef.current?.redraw();
      setSettledAppearance(appearance);
    }, settleMs);
    return () => clearTimeout(timeout);
  }, [appearance, settleMs]);
  return <Marker ref={markerRef} {...markerProps} tracksViewChanges={settledAppearance !== appearance} />;
}

/** Google Maps as a view only: no base map, search or directions. */
export function GoogleMap({ scene, viewport, onCameraChange, onPress, onPinPress, onLoad }: MapRendererProps) {
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(() => toNativeCamera(viewport));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) mapRef.current?.animateCamera(toNativeCamera(viewport), { duration: TRANSITION_DURATION_MS });
  }, [isReady, viewport]);

  function reportRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region) {
    const bounds = {
      south: latitude - latitudeDelta / 2,
      north: latitude + latitudeDelta / 2,
      west: longitude - longitudeDelta / 2,
      east: longitude + longitudeDelta / 2,
    };
    onCameraChange(getCameraOfBounds(bounds, viewport));
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      mapType="none"
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => onLoad?.()}
      onRegionChangeComplete={(region, { isGesture }) => isGesture && reportRegion(region)}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press') onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
    >
      <Polygon coordinates={listGroundCorners(viewport)} fillColor={mapColors.ground} strokeColor="transparent" />
      <NativeShapes shapes={scene.terrain} viewport={viewport} zIndex={Z_INDEXES.terrain} />
      <NativeShapes shapes={scene.leaders} viewport={viewport} zIndex={Z_INDEXES.leaders} />
      {scene.labels.map(({ id, coordinate, text, rotationDegrees }) => (
        <BitmapMarker
          key={id}
          appearance={text}
          settleMs={MARKER_SETTLE_MS}
          coordinate={toLatLng(coordinate)}
          anchor={LABEL_ANCHOR}
          rotation={rotationDegrees}
          tappable={false}
          zIndex={Z_INDEXES.labels}
        >
          <MapLabelView text={text} />
        </BitmapMarker>
      ))}
      {scene.pins.map((pin) => (
        <BitmapMarker
          key={pin.id}
          appearance={JSON.stringify([
            pin.color,
            pin.ringColor,
            pin.title,
            pin.detail,
            pin.isCaptionHidden,
            pin.photo?.uri,
          ])}
          settleMs={pin.photo ? PHOTO_SETTLE_MS : MARKER_SETTLE_MS}
          coordinate={toLatLng(pin.coordinate)}
          anchor={PIN_ANCHOR}
          accessibilityLabel={pin.accessibilityLabel}
          zIndex={Z_INDEXES.pins}
          onPress={() => onPinPress?.(pin.id)}
        >
          <MapPinView pin={pin} />
        </BitmapMarker>
      ))}
    </MapView>
  );
}
