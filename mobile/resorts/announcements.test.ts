import { createRuntime } from '@/runtime/createRuntime';
import { BASE_ALLOWANCE_S } from '@/stores/usage';

import type { FakeOptions } from '../../dev/fakes/core';
import { createUsageStorage } from '../../dev/fakes/plans';
import { FakeResortServer, HIRAFU_BASE, OUTSIDE_EVERY_RESORT } from '../../dev/fakes/resortServer';
import { createFakeServices, type FakeServices } from '../../dev/fakes/services';
import { EARPHONES, startTestCall } from '../../dev/fakes/testCall';

const FIX_INTERVAL_MS = 2 * 60_000;

function listSpokenTexts({ speech }: FakeServices): string[] {
  return speech.utterances.map(({ text }) => text);
}

/** Returns a phone at Grand Hirafu that has announcements on and has fetched the resort once. */
async function launchListener(server = new FakeResortServer(), options: FakeOptions = {}) {
  const services = await createFakeServices(options);
  server.connectPhone(services);
  services.locationProvider.position = HIRAFU_BASE;
  const runtime = await createRuntime(services);
  await runtime.resorts.enableLocationSending({ withAnnouncements: true });
  await services.clock.advanceTime(10_000);
  const waitForRefresh = () => services.clock.advanceTime(FIX_INTERVAL_MS);
  return { services, server, runtime, waitForRefresh };
}

describe('resort changes', () => {
  it('are grouped by status and spoken once', async () => {
    const { services, server, waitForRefresh } = await launchListener();
    server.updateLift('hirafu-ace-gondola', { status: 'hold' });
    server.updateLift('hanazono-1', { status: 'hold' });
    server.updateLift('annupuri-gondola', { status: 'closed' });

    await waitForRefresh();
    await waitForRefresh();

    expect(listSpokenTexts(services)).toEqual(['On hold: Ace Gondola, Hanazono 1. Now closed: Annupuri Gondola.']);
  });

  it('are counted when many lifts change at once', async () => {
    const { services, server, waitForRefresh } = await launchListener();
    server.statuses['niseko-united'].lifts.forEach(({ id }) => server.updateLift(id, { status: 'closed' }));

    await waitForRefresh();

    expect(listSpokenTexts(services)).toEqual(['Now closed: 27 lifts.']);
  });

  it('do not include the state on arrival', async () => {
    const server = new FakeResortServer();
    server.updateLift('hirafu-ace-gondola', { waitMin: 20 });
    server.setNotices('niseko-united', ['Welcome']);

    const { services, waitForRefresh } = await launchListener(server);
    await waitForRefresh();

    expect(listSpokenTexts(services)).toEqual([]);
  });

  it('do not include a status that was unknown for a while and then unchanged', async () => {
    const { services, server, waitForRefresh } = await launchListener();

    for (const status of ['unknown', 'open'] as const) {
      server.updateLift('hirafu-ace-gondola', { status });
      await waitForRefresh();
    }

    expect(listSpokenTexts(services)).toEqual([]);
  });

  it('include a long wait again only after it has been short', async () => {
    const { services, server, waitForRefresh } = await launchListener();

    for (const waitMin of [10, 9, null, 12, 5, 15]) {
      server.updateLift('hirafu-ace-gondola', { waitMin });
      await waitForRefresh();
    }

    expect(listSpokenTexts(services)).toEqual([
      'Ace Gondola has a wait of about 10 minutes.',
      'Ace Gondola has a wait of about 15 minutes.',
    ]);
  });

  it('include a new notice in its own language', async () => {
    const { services, server, waitForRefresh } = await launchListener();
    server.setNotices('niseko-united', ['強風のため待機中です。']);

    await waitForRefresh();

    expect(services.speech.utterances).toEqual([
      { text: 'New notice.', language: 'en' },
      { text: '強風のため待機中です。', language: 'ja' },
    ]);
  });

  it('use Japanese lift names when the app is in Japanese', async () => {
    const { services, server, runtime, waitForRefresh } = await launchListener();
    runtime.settings.setState({ language: 'ja' });
    server.updateLift('hirafu-ace-gondola', { status: 'hold' });

    await waitForRefresh();

    expect(services.speech.utterances).toEqual([{ text: 'エースゴンドラは待機中です。', language: 'ja' }]);
  });

  it('are found with the screen off and timers frozen', async () => {
    const { services, server, waitForRefresh } = await launchListener();
    services.appState.setForeground(false);
    services.clock.areTimersFrozen = true;
    server.updateLift('hanazono-2', { status: 'closed' });

    await waitForRefresh();

    expect(listSpokenTexts(services)).toEqual(['Now closed: Hanazono 2.']);
  });

  it('are neither lost nor repeated across a relaunch', async () => {
    const first = await launchListener();
    first.server.updateLift('hanazono-2', { status: 'closed' });
    await first.waitForRefresh();
    first.server.updateLift('hanazono-3', { status: 'hold' });

    const second = await launchListener(first.server, { storage: first.services.storage });

    expect(listSpokenTexts(second.services)).toEqual(['On hold: Hanazono 3.']);
  });

  it('are not spoken outside the resort', async () => {
    const { services, server, waitForRefresh } = await launchListener();
    services.locationProvider.position = OUTSIDE_EVERY_RESORT;
    server.updateLift('hanazono-2', { status: 'closed' });

    await waitForRefresh();

    expect(listSpokenTexts(services)).toEqual([]);
  });

  it('are not spoken after location sending is turned off', async () => {
    const { services, runtime } = await launchListener();

    runtime.resorts.disableLocationSending();
    await runtime.resorts.announceText('Test');

    expect(listSpokenTexts(services)).toEqual([]);
  });
});

describe('metering', () => {
  it('counts only the time spent speaking', async () => {
    const { services, server, runtime, waitForRefresh } = await launchListener();
    server.updateLift('hanazono-2', { status: 'closed' });

    await waitForRefresh();

    expect(runtime.plans.allowance.getState().remainingS).toBe(
      BASE_ALLOWANCE_S - services.speech.utteranceDurationMs / 1000,
    );
  });

  it('stops the speech when the allowance runs out, and speaks no more', async () => {
    const { services, runtime } = await launchListener();
    services.speech.utteranceDurationMs = 2 * BASE_ALLOWANCE_S * 1000;
    services.locationProvider.position = null;
    void runtime.resorts.announceText('First');
    void runtime.resorts.announceText('Second');

    await services.clock.advanceTime(BASE_ALLOWANCE_S * 1000 + 1000);

    expect(listSpokenTexts(services)).toEqual(['First']);
    expect(runtime.speaker.store.getState().utteranceId).toBeNull();
  });
});

describe('in a call', () => {
  async function startCallWithAnnouncements() {
    const { clock, phones } = await startTestCall([{ name: 'Host' }, { name: 'Guest', route: EARPHONES }]);
    const [host, guest] = phones;
    await host.runtime.resorts.enableLocationSending({ withAnnouncements: true });
    return { clock, host, guest };
  }

  it('waits until nobody is talking', async () => {
    const { clock, host, guest } = await startCallWithAnnouncements();
    guest.setSpeaking(true);
    await clock.advanceTime(1000);

    void host.runtime.resorts.announceText('Test');
    await clock.advanceTime(2500);
    expect(listSpokenTexts(host.services)).toEqual([]);

    guest.setSpeaking(false);
    await clock.advanceTime(3500);
    expect(listSpokenTexts(host.services)).toEqual(['Test']);
  });

  it('does not cancel the warning that the minutes are used up', async () => {
    const { clock, phones } = await startTestCall([{ name: 'Host', storage: await createUsageStorage(3) }], 'free');
    const [host] = phones;
    await host.runtime.resorts.enableLocationSending({ withAnnouncements: true });
    void host.runtime.resorts.announceText('Test');

    await clock.advanceTime(4000);

    expect(listSpokenTexts(host.services)).toEqual(['Test', expect.stringContaining('minutes are used up')]);
  });

  it('yields to push-to-talk and starts again afterwards', async () => {
    const { clock, host } = await startCallWithAnnouncements();
    void host.runtime.resorts.announceText('Test');
    await clock.advanceTime(2000);

    host.call.pressTalk();
    await clock.advanceTime(200);
    expect(host.runtime.speaker.store.getState().utteranceId).toBeNull();

    host.call.releaseTalk();
    await clock.advanceTime(2500);
    expect(listSpokenTexts(host.services)).toEqual(['Test', 'Test']);
  });
});
