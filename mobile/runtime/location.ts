import { createSkiMap, type SkiMap } from '@/lib/map/skiMap';
import { createLocationHub, type LocationHub } from '@/location/locationHub';

import type { RuntimeWith } from './types';

export interface LocationRuntime {
  hub: LocationHub;
  skiMap: SkiMap;
}

export async function createLocationRuntime({
  services,
  i18n,
}: RuntimeWith<'call' | 'plans'>): Promise<LocationRuntime> {
  const hub = await createLocationHub(services, (name) => ({
    title: i18n.t(`location:notification.${name}.title`),
    body: i18n.t(`location:notification.${name}.body`),
  }));
  return { hub, skiMap: createSkiMap(services.mapTiles) };
}
