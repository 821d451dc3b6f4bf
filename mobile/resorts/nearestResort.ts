import { type Coordinate, getDistanceM } from '@/lib/geometry';
import { type Resort, RESORTS } from '@/lib/resortCatalog';

export interface NearestResort {
  resort: Resort;
  /** Distance beyond the resort's radius. Zero or negative inside it. */
  distanceOutsideM: number;
}

/** Compares distance relative to radius, because Moiwa lies inside the radius of Niseko United. */
export function findNearestResort(position: Coordinate): NearestResort {
  const { resort, distanceM, radiusM } = RESORTS.map((candidate) => ({
    resort: candidate,
    distanceM: getDistanceM(position, { lat: candidate.centerLat, lng: candidate.centerLng }),
    radiusM: candidate.radiusKm * 1000,
  })).reduce((best, next) => (next.distanceM / next.radiusM < best.distanceM / best.radiusM ? next : best));
  return { resort, distanceOutsideM: distanceM - radiusM };
}
