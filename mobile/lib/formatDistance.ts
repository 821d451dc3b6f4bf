/** Rounds to what a GPS fix supports: "320 m", "1.2 km", "35 km". */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) return `${roundedM} m`;
  const distanceKm = roundedM / 1000;
  return `${Number(distanceKm.toFixed(distanceKm < 10 ? 1 : 0))} km`;
}
