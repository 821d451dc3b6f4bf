import { listResortLifts, RESORTS } from '@/lib/resortCatalog';

import { OUTSIDE_EVERY_RESORT } from '../../dev/fakes/resortServer';
import { findNearestResort } from './nearestResort';

it.each(RESORTS)('finds $id at each of its lift stations', (resort) => {
  const stations = listResortLifts(resort).flatMap(({ bottom, top }) => (top ? [bottom, top] : [bottom]));

  const actualIds = new Set(stations.map((station) => findNearestResort(station).resort.id));

  expect(actualIds).toEqual(new Set([resort.id]));
});

it('measures the distance from the edge of the radius', () => {
  const { resort, distanceOutsideM } = findNearestResort(OUTSIDE_EVERY_RESORT);

  expect([resort.id, Math.round(distanceOutsideM / 1000)]).toEqual(['rusutsu', 20]);
});
