import type { StoreApi } from 'zustand';

import { unwrapResponse } from '@/lib/api/errors';
import { createSkiMap, type SkiMap } from '@/lib/map/skiMap';
import { type AlwaysSetting, createAlwaysSetting } from '@/location/alwaysSetting';
import { type CallLocationState, createCallLocation } from '@/location/callLocation';
import { createLocationHub, type LocationHub } from '@/location/locationHub';
import { createRouteOutbox } from '@/location/routeOutbox';

import type { RuntimeWith } from './types';

export interface LocationRuntime {
  hub: LocationHub;
  skiMap: SkiMap;
  callLocation: StoreApi<CallLocationState>;
  always: AlwaysSetting;
  /** Leaves the call, which would store new points at once, and deletes this device's data on the server and in the outbox. */
  deleteMyData(): Promise<void>;
}

export async function createLocationRuntime(runtime: RuntimeWith<'call'>): Promise<LocationRuntime> {
  const { services, i18n, api, call } = runtime;
  const hub = await createLocationHub(services, (name) => ({
    title: i18n.t(`location:notification.${name}.title`),
    body: i18n.t(`location:notification.${name}.body`),
  }));
  const always = await createAlwaysSetting(services, hub);
  const outbox = await createRouteOutbox(services, call);

  return {
    hub,
    always,
    skiMap: createSkiMap(services.mapTiles),
    callLocation: createCallLocation(runtime, hub, outbox, always.store),
    async deleteMyData() {
      // First, because the leave would upload the outbox and race the deletion.
      outbox.clearPoints();
      call.store.getState().leaveCall();
      await unwrapResponse(api.deviceClient.DELETE('/devices/me/data'));
    },
  };
}
