import type { AudioRoute } from '@/services/audio';

import { createButtonDriver } from '../../dev/fakes/testButton';
import { EARPHONES, SPEAKER, startTestCall } from '../../dev/fakes/testCall';

const SETTLE_MS = 500;

async function startCall(route: AudioRoute) {
  const { world, clock, phones } = await startTestCall([{ name: 'Host', route }, { name: 'Guest' }]);
  const [host, guest] = phones;
  const driver = createButtonDriver(host, clock);

  /** A Pryme contact that closes, opens and closes again within 20 ms. */
  async function pressWithBounce() {
    for (const send of ['pressButton', 'releaseButton', 'pressButton'] as const) {
      driver.bluetooth[send]('pryme');
      await clock.advanceTime(10);
    }
    await clock.advanceTime(SETTLE_MS);
  }
  return { world, clock, host, guest, pressWithBounce, ...driver };
}

describe('with earphones', () => {
  test('the press that confirms a pairing leaves the microphone as it is', async () => {
    const { host, pairButton } = await startCall(EARPHONES);
    host.call.toggleMute();

    await pairButton('pryme');

    expect(host.call.muteState).toBe('muted');
  });

  test.each(['pryme', 'aina', 'itag'] as const)('%s mutes a locked phone whose timers are frozen', async (deviceId) => {
    const { world, clock, host, guest, pairButton, clickButton } = await startCall(EARPHONES);
    await pairButton(deviceId);
    host.services.appState.setForeground(false);
    clock.areTimersFrozen = true;

    await clickButton(deviceId);

    expect(await world.measureSpeechMs(host, guest)).toBe(0);
    expect(host.services.liveStatus.content?.title).toBe('Muted');
  });

  test('a second press unmutes', async () => {
    const { host, pairButton, clickButton } = await startCall(EARPHONES);
    await pairButton('pryme');

    await clickButton('pryme');
    await clickButton('pryme');

    expect(host.call.muteState).toBe('open');
  });

  test('contact bounce toggles once', async () => {
    const { host, pairButton, pressWithBounce } = await startCall(EARPHONES);
    await pairButton('pryme');

    await pressWithBounce();

    expect(host.call.muteState).toBe('muted');
  });

  test('a click that a click-only button sends twice toggles once', async () => {
    const { clock, host, bluetooth, pairButton } = await startCall(EARPHONES);
    await pairButton('itag');

    bluetooth.pressButton('itag');
    await clock.advanceTime(100);
    bluetooth.pressButton('itag');

    expect(host.call.muteState).toBe('muted');
  });

  test('key repeat toggles once', async () => {
    const { clock, host, controller, teachKey } = await startCall(EARPHONES);
    await teachKey('Enter', 10);

    controller.handleKeyEvent({ code: 'Enter', type: 'press' });
    await clock.advanceTime(SETTLE_MS);
    controller.handleKeyEvent({ code: 'Enter', type: 'repeat' });

    expect(host.call.muteState).toBe('muted');
  });

  test('another key does nothing', async () => {
    const { host, teachKey, clickKey } = await startCall(EARPHONES);
    await teachKey('Enter');

    await clickKey('Space');

    expect(host.call.muteState).toBe('open');
  });

  test('a media key mutes a locked phone, and returns to the music player after the call', async () => {
    const { clock, host, controller } = await startCall(EARPHONES);
    const { appState, mediaKeys } = host.services;
    controller.startTeaching();
    await clock.advanceTime(0);
    mediaKeys.pressKey('MediaPlayPause');
    appState.setForeground(false);
    await clock.advanceTime(SETTLE_MS);

    mediaKeys.pressKey('MediaPlayPause');
    expect(host.call.muteState).toBe('muted');

    host.call.leaveCall();
    await clock.advanceTime(0);
    expect(mediaKeys.isListening).toBe(false);
  });
});

describe('without earphones', () => {
  test('the member is heard only while the button is held, through contact bounce', async () => {
    const { world, clock, host, guest, bluetooth, pairButton, pressWithBounce } = await startCall(SPEAKER);
    await pairButton('pryme');

    await pressWithBounce();
    expect(await world.measureSpeechMs(host, guest)).toBeGreaterThan(300);

    bluetooth.releaseButton('pryme');
    await clock.advanceTime(2 * SETTLE_MS);
    expect(await world.measureSpeechMs(host, guest)).toBe(0);
  });

  test('a click-only button talks until the next click', async () => {
    const { host, pairButton, clickButton } = await startCall(SPEAKER);
    await pairButton('itag');

    await clickButton('itag');
    expect(host.call.pttHeld).toBe(true);

    await clickButton('itag');
    expect(host.call.pttHeld).toBe(false);
  });

  test.each(['pryme', 'itag'] as const)('losing %s while it talks releases push-to-talk', async (deviceId) => {
    const { host, bluetooth, pairButton } = await startCall(SPEAKER);
    await pairButton(deviceId);
    bluetooth.pressButton(deviceId);
    expect(host.call.pttHeld).toBe(true);

    bluetooth.setInRange(false);

    expect(host.call.pttHeld).toBe(false);
  });

  test('locking the phone releases a held keyboard key', async () => {
    const { host, controller, teachKey } = await startCall(SPEAKER);
    await teachKey('Enter');
    controller.handleKeyEvent({ code: 'Enter', type: 'press' });
    expect(host.call.pttHeld).toBe(true);

    host.services.appState.setForeground(false);

    expect(host.call.pttHeld).toBe(false);
  });

  test('locking the phone keeps a held smart button talking', async () => {
    const { host, bluetooth, pairButton } = await startCall(SPEAKER);
    await pairButton('pryme');
    bluetooth.pressButton('pryme');

    host.services.appState.setForeground(false);

    expect(host.call.pttHeld).toBe(true);
  });
});
