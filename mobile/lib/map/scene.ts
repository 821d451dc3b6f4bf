import type { Coordinate } from '@/lib/geometry';
import type { MapCamera, Viewport } from '@/lib/map/projection';

/** Widths and radii are in screen points. Colours are `#RRGGBB`. */
export interface MapArea {
  id: string;
  outline: readonly Coordinate[];
  holes?: readonly (readonly Coordinate[])[];
  color: string;
  opacity: number;
}

export interface MapLine {
  id: string;
  path: readonly Coordinate[];
  color: string;
  opacity: number;
  width: number;
  /** Lift names keep clear of the line. */
  isProminent?: boolean;
}

export interface MapDot {
  id: string;
  coordinate: Coordinate;
  color: string;
  radius: number;
}

export interface MapLabel {
  id: string;
  coordinate: Coordinate;
  text: string;
  /** Clockwise, in [-90, 90]. */
  rotationDegrees: number;
}

export interface MapPin {
  id: string;
  coordinate: Coordinate;
  color: string;
  /** The pin shows this name's initial, or `photo`. Without it, the pin is a small spot marker. */
  avatarName?: string;
  photo?: { uri: string; headers?: Record<string, string> };
  /** Truncated when long, so that `detail` stays visible. */
  title: string;
  detail?: string;
  /** Leaves out `title` and `detail`, so that many pins fit. */
  isCaptionHidden?: boolean;
  ringColor?: string;
  accessibilityLabel: string;
}

/** What a screen draws in addition to the grid, the runs and the lifts. */
export interface MapOverlay {
  /** Drawn under the runs. */
  areas?: readonly MapArea[];
  /** Drawn over the lifts. */
  lines?: readonly MapLine[];
  /** An earlier pin keeps its position when pins overlap. */
  pins?: readonly MapPin[];
}

export interface MapShapes {
  areas: MapArea[];
  lines: MapLine[];
  dots: MapDot[];
}

/** The input of both renderers. Fields, and the items of each, are in drawing order. */
export interface MapScene {
  /** Keeps its identity while only pins change, so that renderers can skip it. */
  terrain: MapShapes;
  labels: MapLabel[];
  /** Connects each displaced pin to its true position. */
  leaders: MapShapes;
  pins: MapPin[];
}

/** Points of scene beyond each edge of the viewport, which a pan reveals before the scene is rebuilt. */
export const SCENE_MARGIN = 120;

export interface MapRendererProps {
  scene: MapScene;
  /** The viewport that `scene` was built for. A renderer that shows another camera moves to this one. */
  viewport: Viewport;
  /** Reports the camera that a gesture produced. */
  onCameraChange(camera: MapCamera): void;
  onPress?(coordinate: Coordinate): void;
  onPinPress?(pinId: string): void;
  /** Reports that the renderer has drawn its first frame. */
  onLoad?(): void;
}
