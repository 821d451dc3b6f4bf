import { contours } from 'd3-contour';
import { polygonContains } from 'd3-polygon';
import simplify from 'simplify-js';

import type { MapArea } from '@/lib/map/scene';
import { powderBandColors } from '@/theme';

import { getSurfaceCoordinate, type PowderSurface } from './surface';

/** A band includes its lower bound and ends where the next begins. */
export const POWDER_BANDS = [
  { minCm: 0, color: powderBandColors[0] },
  { minCm: 5, color: powderBandColors[1] },
  { minCm: 15, color: powderBandColors[2] },
  { minCm: 30, color: powderBandColors[3] },
] as const;

const BAND_OPACITY = 0.8;
/** Converts coverage to the scale of centimetres, so that one contour follows both the snow and the area's outline. */
const COVERAGE_SCALE_CM = 20;
/** The coverage at which each band's contour ends. They differ because a native polygon's hole must not touch its outline. */
const OUTLINE_COVERAGES = [-0.01, 0, 0.01, 0.02];
const SIMPLIFY_TOLERANCE_SAMPLES = 0.03;

type Ring = [number, number][];

export function getBandColor(snowCm: number): string {
  return (POWDER_BANDS.findLast((band) => snowCm >= band.minCm) ?? POWDER_BANDS[0]).color;
}

/** Returns disjoint polygons, because Android's map does not keep their drawing order. */
export function traceBands(surface: PowderSurface): MapArea[] {
  const ringsByBand = POWDER_BANDS.map((_, bandIndex) => traceContour(surface, bandIndex));
  const convertRing = (ring: Ring) => {
    const points = ring.map(([x, y]) => ({ x, y }));
    return simplify(points, SIMPLIFY_TOLERANCE_SAMPLES, true).map(({ x, y }) => getSurfaceCoordinate(surface, x, y));
  };

  return POWDER_BANDS.flatMap(({ minCm, color }, bandIndex) =>
    nestRings(ringsByBand.slice(bandIndex, bandIndex + 2).flat()).map(({ outline, holes }, polygonIndex) => ({
      id: `powder-${minCm}-${polygonIndex}`,
      outline: convertRing(outline),
      holes: holes.map(convertRing),
      color,
      opacity: BAND_OPACITY,
    })),
  );
}

/** Returns the rings around everything at least as deep as the band's lower bound. */
function traceContour({ width, height, snowCm, coverage }: PowderSurface, bandIndex: number): Ring[] {
  const marginsCm = Array.from(coverage, (sampleCoverage, index) => {
    const outlineMarginCm = (sampleCoverage - OUTLINE_COVERAGES[bandIndex]) * COVERAGE_SCALE_CM;
    return bandIndex === 0 ? outlineMarginCm : Math.min(outlineMarginCm, snowCm[index] - POWDER_BANDS[bandIndex].minCm);
  });
  return contours().size([width, height]).contour(marginsCm, 0).coordinates.flat() as Ring[];
}

/** Groups rings that do not cross into polygons by the even-odd rule. */
function nestRings(rings: Ring[]): { outline: Ring; holes: Ring[] }[] {
  const nodes = rings.map((ring) => ({
    ring,
    ancestors: rings.filter((other) => other !== ring && polygonContains(other, ring[0])),
  }));
  return nodes
    .filter(({ ancestors }) => ancestors.length % 2 === 0)
    .map(({ ring, ancestors }) => ({
      outline: ring,
      holes: nodes
        .filter((node) => node.ancestors.length === ancestors.length + 1 && node.ancestors.includes(ring))
        .map((node) => node.ring),
    }));
}
