import type { Coordinate } from '@/lib/geometry';
import { createRuntime } from '@/runtime/createRuntime';

import type { FakeOptions } from '../../dev/fakes/core';
import { FakeResortServer, HIRAFU_BASE, KIRORO_BASE, OUTSIDE_EVERY_RESORT } from '../../dev/fakes/resortServer';
import { createFakeServices } from '../../dev/fakes/services';

const MINUTE_MS = 60_000;

async function launchApp(position: Coordinate, options: FakeOptions = {}) {
  const services = await createFakeServices(options);
  const server = new FakeResortServer();
  server.connectPhone(services);
  services.locationProvider.permissions.foreground = 'granted';
  services.locationProvider.position = position;
  const { resorts } = await createRuntime(services);
  return { services, server, resorts, clock: services.clock, provider: services.locationProvider };
}

async function launchOptedIn(position: Coordinate) {
  const app = await launchApp(position);
  await app.resorts.enableLocationSending({ withAnnouncements: false });
  return app;
}

describe('wait pings', () => {
  it('are not sent without the opt-in', async () => {
    const { server, clock, provider } = await launchApp(HIRAFU_BASE);

    await clock.advanceTime(5 * MINUTE_MS);

    expect(server.pings).toEqual([]);
    expect(provider.updateOptions).toBeNull();
  });

  it('are sent every two minutes with the screen off and timers frozen', async () => {
    const { services, server, clock } = await launchOptedIn(HIRAFU_BASE);
    services.appState.setForeground(false);
    clock.areTimersFrozen = true;

    await clock.advanceTime(7 * MINUTE_MS);

    expect(server.pings).toHaveLength(4);
  });

  it('hold only a token and a rounded position and time, without a credential', async () => {
    const { services, server, clock } = await launchOptedIn({ lat: 42.861472, lng: 140.697771 });
    const startTime = new Date(clock.getWallTimeMs()).toISOString();

    await clock.advanceTime(2000);

    expect(server.pings).toEqual([
      { dailyToken: expect.stringMatching(/^[0-9a-f]{32}$/), lat: 42.8615, lng: 140.6978, at: startTime },
    ]);
    const request = services.network.requests.find(({ url }) => url.endsWith('/wait'));
    expect([...(request?.headers.keys() ?? [])]).toEqual(['content-type']);
  });

  it('start only once the phone is inside a resort', async () => {
    const { server, clock, provider } = await launchOptedIn(OUTSIDE_EVERY_RESORT);
    await clock.advanceTime(5 * MINUTE_MS);
    expect(server.pings).toEqual([]);

    provider.position = HIRAFU_BASE;
    await clock.advanceTime(2 * MINUTE_MS);

    expect(server.pings).toHaveLength(1);
  });

  it('are not sent just outside the radius', async () => {
    const { server, clock } = await launchOptedIn({ lat: 43.0631 + 3.02 / 111.2, lng: 141.0079 });

    await clock.advanceTime(3 * MINUTE_MS);

    expect(server.pings).toEqual([]);
  });

  it('skip an inaccurate fix', async () => {
    const { server, clock, provider } = await launchOptedIn(HIRAFU_BASE);
    provider.accuracyM = 80;

    await clock.advanceTime(3 * MINUTE_MS);

    expect(server.pings).toEqual([]);
  });

  it('are neither queued nor logged without signal', async () => {
    const { services, server, clock } = await launchOptedIn(HIRAFU_BASE);
    services.network.setSignal(false);
    await clock.advanceTime(5 * MINUTE_MS);

    services.network.setSignal(true);
    await clock.advanceTime(MINUTE_MS);

    expect(server.pings).toHaveLength(1);
    expect(services.loggedErrors).toEqual([]);
  });

  it('stay off after opting out and relaunching', async () => {
    const first = await launchOptedIn(HIRAFU_BASE);
    first.resorts.disableLocationSending();

    const second = await launchApp(HIRAFU_BASE, { storage: first.services.storage });
    await Promise.all([first.clock.advanceTime(3 * MINUTE_MS), second.clock.advanceTime(3 * MINUTE_MS)]);

    expect([...first.server.pings, ...second.server.pings]).toEqual([]);
  });

  it('use coarse positions only while far from every resort', async () => {
    const { clock, provider } = await launchOptedIn(OUTSIDE_EVERY_RESORT);
    await clock.advanceTime(2000);
    expect(provider.updateOptions?.accuracy).toBe('low');

    provider.position = HIRAFU_BASE;
    await clock.advanceTime(2 * MINUTE_MS);

    expect(provider.updateOptions?.accuracy).toBe('high');
  });
});

describe('daily token', () => {
  it('survives a relaunch on the same day', async () => {
    const first = await launchOptedIn(HIRAFU_BASE);
    await first.clock.advanceTime(2000);

    const second = await launchApp(HIRAFU_BASE, { storage: first.services.storage });
    await second.clock.advanceTime(2000);

    expect(second.server.pings[0].dailyToken).toBe(first.server.pings[0].dailyToken);
  });

  it('is replaced at local midnight', async () => {
    const { server, clock } = await launchOptedIn(HIRAFU_BASE);
    clock.setWallTime(new Date(2027, 0, 15, 23, 57).getTime());

    await clock.advanceTime(5 * MINUTE_MS);

    const [first, second, third] = server.pings.map(({ dailyToken }) => dailyToken);
    expect(second).toBe(first);
    expect(third).not.toBe(first);
  });

  it('is not reused after opting out and in again', async () => {
    const { server, clock, resorts } = await launchOptedIn(HIRAFU_BASE);
    await clock.advanceTime(2000);

    resorts.disableLocationSending();
    await resorts.enableLocationSending({ withAnnouncements: false });
    await clock.advanceTime(2 * MINUTE_MS);

    expect(new Set(server.pings.map(({ dailyToken }) => dailyToken)).size).toBe(2);
  });
});

describe('resort selection', () => {
  it('follows the position without sending it', async () => {
    const { services, resorts, clock } = await launchApp(KIRORO_BASE);

    await clock.advanceTime(0);

    expect(resorts.selection.getState()).toEqual({ resortId: 'kiroro', mode: 'nearest' });
    expect(services.network.requests.filter(({ method, url }) => method !== 'GET' || /43\.0/.test(url))).toEqual([]);
  });

  it('follows the position as soon as another feature obtains the permission', async () => {
    const services = await createFakeServices();
    services.locationProvider.position = KIRORO_BASE;
    const { resorts, location } = await createRuntime(services);

    await location.hub.requestPermission('foreground');
    await services.clock.advanceTime(0);

    expect(resorts.selection.getState().resortId).toBe('kiroro');
  });

  it('keeps a resort picked by hand when positions arrive', async () => {
    const { resorts, clock } = await launchOptedIn(KIRORO_BASE);

    resorts.selectResort('rusutsu');
    await clock.advanceTime(2000);

    expect(resorts.selection.getState()).toEqual({ resortId: 'rusutsu', mode: 'manual' });
  });
});
