import { getDistanceM } from '@/lib/geometry';
import { buildGridLines } from '@/lib/map/grid';
import { getMetersPerPoint, getViewportBounds, type Viewport } from '@/lib/map/projection';
import {
  type MapArea,
  type MapDot,
  type MapLine,
  type MapOverlay,
  type MapShapes,
  SCENE_MARGIN,
} from '@/lib/map/scene';
import { simplifyPath } from '@/lib/map/simplifyPath';
import type { BoundedFeature, SkiMap } from '@/lib/map/skiMap';
import { mapColors } from '@/theme/map';

/** Each shape is a native view on Google Maps. Labels, leaders and 12 pins bring the total to 400 at most. */
const MAX_SHAPE_COUNT = 340;
/** Farther out, a resort is a speck and a viewport would parse a large part of the country. */
const MIN_FEATURE_ZOOM = 9;
const MIN_STATION_ZOOM = 12;
const OVERLAY_TOLERANCE_POINTS = 0.75;
const FEATURE_PRIORITIES = { lift: 0, skiArea: 1, run: 2, runArea: 3 };

/** `muted` draws runs in translucent white, for a screen whose areas carry the colour. */
export type RunStyle = 'difficulty' | 'muted';

export interface Terrain {
  shapes: MapShapes;
  lifts: BoundedFeature[];
}

/** Over `maxCount`, keeps lifts first and drops the smallest runs. */
function selectFeatures(skiMap: SkiMap, viewport: Viewport, maxCount: number): BoundedFeature[] {
  if (viewport.zoom < MIN_FEATURE_ZOOM) return [];
  return skiMap
    .findFeatures(getViewportBounds(viewport, SCENE_MARGIN))
    .map((feature) => {
      const { south, west, north, east } = feature.bounds;
      const extentM = getDistanceM({ lat: south, lng: west }, { lat: north, lng: east });
      return { feature, extentM, priority: FEATURE_PRIORITIES[feature.kind] };
    })
    .sort((first, second) => first.priority - second.priority || second.extentM - first.extentM)
    .slice(0, Math.max(0, maxCount))
    .map(({ feature }) => feature);
}

function buildStations(lifts: BoundedFeature[], radius: number): MapDot[] {
  return lifts.flatMap(({ id, path }) =>
    [path[0], path[path.length - 1]].map((coordinate, index) => ({
      id: `${id}-station${index}`,
      coordinate,
      color: mapColors.lift,
      radius,
    })),
  );
}

/** Everything in a scene that does not depend on the pins. */
export function buildTerrain(
  skiMap: SkiMap,
  viewport: Viewport,
  { areas: overlayAreas = [], lines: overlayLines = [] }: MapOverlay,
  runStyle: RunStyle,
): Terrain {
  const gridLines = buildGridLines(viewport, SCENE_MARGIN);
  const maxFeatureCount = MAX_SHAPE_COUNT - gridLines.length - overlayAreas.length - overlayLines.length;
  const features = selectFeatures(skiMap, viewport, maxFeatureCount);
  const listFeatures = (kind: BoundedFeature['kind']) => features.filter((feature) => feature.kind === kind);
  const lifts = listFeatures('lift');

  const isMuted = runStyle === 'muted';
  const lineScale = Math.min(1.5, Math.max(0.45, 1 + (viewport.zoom - 14) * 0.22));
  const getRunColor = ({ difficulty = 'unknown' }: BoundedFeature) =>
    isMuted ? mapColors.mutedRun : mapColors.runs[difficulty];
  const toArea = ({ id, path }: BoundedFeature, color: string, opacity: number): MapArea => ({
    id,
    outline: path,
    color,
    opacity,
  });
  const toLine = ({ id, path }: BoundedFeature, color: string, opacity: number, width: number): MapLine => ({
    id,
    path,
    color,
    opacity,
    width: width * lineScale,
  });

  const toleranceM = OVERLAY_TOLERANCE_POINTS * getMetersPerPoint(viewport);
  const stationLiftCount = viewport.zoom < MIN_STATION_ZOOM ? 0 : Math.floor((maxFeatureCount - features.length) / 2);
  return {
    lifts,
    shapes: {
      areas: [
        ...listFeatures('skiArea').map((area) => toArea(area, mapColors.skiArea, 0.07)),
        ...overlayAreas,
        ...listFeatures('runArea').map((area) => toArea(area, getRunColor(area), 0.13)),
      ],
      lines: [
        ...gridLines,
        ...listFeatures('run').map((run) => toLine(run, getRunColor(run), isMuted ? 0.4 : 0.72, 2.1)),
        ...lifts.map((lift) => toLine(lift, mapColors.lift, 0.85, 1.4)),
        ...overlayLines.map((line) => ({ ...line, path: simplifyPath(line.path, toleranceM) })),
      ],
      dots: buildStations(lifts.slice(0, Math.max(0, stationLiftCount)), 3 * lineScale),
    },
  };
}
