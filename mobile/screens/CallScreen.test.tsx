import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/App';

import { EARPHONES, SPEAKER, startTestCall, type TestPhoneOptions } from '../../dev/fakes/testCall';
import { advanceApp, pressButton, renderRuntime } from '../../dev/jest/renderApp';

const ROUND_TRIP_MS = 200;

/** Shows the Call screen of `shownName`'s phone, in a room of Host and Guest. */
async function showCall(shownName: 'Host' | 'Guest', options: Omit<TestPhoneOptions, 'name'> = {}) {
  const { world, clock, phones } = await startTestCall([
    { name: 'Host', ...options },
    { name: 'Guest', ...options },
  ]);
  const [host, guest] = phones;
  await renderRuntime((shownName === 'Host' ? host : guest).runtime);
  await pressButton(/^Return to call/);

  async function runAndWait(action: () => unknown, durationMs = ROUND_TRIP_MS): Promise<void> {
    await act(async () => void action());
    await advanceApp(clock, durationMs);
  }
  return { world, clock, host, guest, runAndWait };
}

function findButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

describe('talk control', () => {
  it('switches from push-to-talk to muted when earphones connect', async () => {
    const { host, runAndWait } = await showCall('Host');

    await runAndWait(() => host.services.audio.setRoute(EARPHONES));

    expect(findButton('Hold to talk')).toBeNull();
    expect(findButton('Unmute')).toBeOnTheScreen();
  });

  it('mutes only the user with "Mute me"', async () => {
    const { clock } = await showCall('Host', { route: EARPHONES });

    await pressButton('Mute me');
    await advanceApp(clock, ROUND_TRIP_MS);

    expect(findButton('You, Muted')).toBeOnTheScreen();
    expect(findButton('Guest, Open')).toBeOnTheScreen();
  });

  it('releases a hold when the screen is dismissed', async () => {
    const { host } = await showCall('Host', { route: SPEAKER });
    await fireEvent(screen.getByRole('button', { name: 'Hold to talk' }), 'pressIn');
    expect(host.call.pttHeld).toBe(true);

    await pressButton('Hide call');

    expect(host.call.pttHeld).toBe(false);
  });

  it('talks on the next press after a hold was cut short by locking the phone', async () => {
    const { host, runAndWait } = await showCall('Host');
    await fireEvent(screen.getByRole('button', { name: 'Hold to talk' }), 'pressIn');
    await runAndWait(() => host.services.appState.setForeground(false));
    await runAndWait(() => host.services.appState.setForeground(true));

    await fireEvent(screen.getByRole('button', { name: 'Hold to talk' }), 'pressIn');

    expect(host.call.pttHeld).toBe(true);
  });

  it('starts and stops talking with a screen reader’s double-tap', async () => {
    const { host } = await showCall('Host');

    await fireEvent(screen.getByRole('button', { name: 'Hold to talk' }), 'accessibilityTap');
    expect(host.call.pttHeld).toBe(true);

    await fireEvent(screen.getByRole('button', { name: 'Talking' }), 'accessibilityTap');
    expect(host.call.pttHeld).toBe(false);
  });

  it('leads to the system settings when the microphone is refused', async () => {
    const { host } = await showCall('Host', {
      prepareServices: (services) => (services.permissions.promptAnswer = 'blocked'),
    });

    await pressButton('Open Settings');

    expect(host.services.permissions.settingsOpenCount).toBe(1);
  });
});

describe('notices', () => {
  it('names the member who muted everyone', async () => {
    const { guest, runAndWait } = await showCall('Host', { route: EARPHONES });

    await runAndWait(() => guest.call.muteAll());

    expect(screen.getByText('Guest muted everyone')).toBeOnTheScreen();
  });

  it('shows "Reconnecting…" without signal', async () => {
    const { host, runAndWait } = await showCall('Host');

    await runAndWait(() => host.services.network.setSignal(false), 8000);

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  });
});

describe('without signal but with a direct link to one of two friends', () => {
  it('says that only nearby friends hear the user', async () => {
    const { clock, phones } = await startTestCall([{ name: 'Host' }, { name: 'Near' }, { name: 'Far' }]);
    const [host, near] = phones;
    host.services.network.setSignal(false);
    await clock.advanceTime(8000);
    host.runtime.call.peers.setReachable([near.call.ownParticipantId ?? '']);
    await renderRuntime(host.runtime);

    await pressButton(/^Return to call/);

    expect(screen.getByText('Only nearby friends can hear you')).toBeOnTheScreen();
  });
});

describe('members', () => {
  it('shows a member who takes a phone call as on hold', async () => {
    const { guest, runAndWait } = await showCall('Host');

    await runAndWait(() => guest.call.suspendAudio('interruption'));

    expect(findButton('Guest, On hold')).toBeOnTheScreen();
  });

  it('shows who is recording', async () => {
    const { guest, runAndWait } = await showCall('Host');

    await runAndWait(() => guest.call.setRecording(true));

    expect(screen.getByText('Guest is recording')).toBeOnTheScreen();
  });

  it('lets the host remove a member after confirming', async () => {
    const { clock, guest } = await showCall('Host');

    await pressButton(/^Guest/);
    await pressButton('Remove from room');
    await pressButton('Remove');
    await advanceApp(clock, ROUND_TRIP_MS);

    expect(guest.call.error?.reason).toBe('removed_from_room');
  });

  it('offers a guest no way to remove the host', async () => {
    await showCall('Guest');

    await pressButton(/^Host/);

    expect(await screen.findByText('Hears the call, and holds the button to talk.')).toBeOnTheScreen();
    expect(findButton('Remove from room')).toBeNull();
  });

  it('tells a removed member why the call ended', async () => {
    const { host, guest, runAndWait } = await showCall('Guest');

    await runAndWait(() => host.call.removeMember(host.findMember(guest)?.id ?? ''));

    expect(await screen.findByText('The host removed you from this room')).toBeOnTheScreen();
  });
});

describe('leaving the screen', () => {
  it('keeps the call going behind the return-to-call bar', async () => {
    const { host } = await showCall('Host');

    await pressButton('Hide call');

    expect(host.call.phase).toBe('active');
    expect(findButton('Return to call, Standby')).toBeOnTheScreen();
  });

  it('returns to Home after Leave', async () => {
    await showCall('Host');

    await pressButton('Leave');

    expect(findButton('Create room')).toBeOnTheScreen();
  });
});

describe('error boundary', () => {
  it('keeps the call and its talk button after a screen throws', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const { world, host, guest } = await showCall('Host', {
      prepareServices: (services) => {
        services.QrScanner = () => {
          throw new Error('camera view failed');
        };
      },
    });
    await pressButton('Hide call');
    await pressButton('Join room');
    await fireEvent.press(screen.getByRole('radio', { name: 'Scan QR' }));
    await screen.findByText('Your call is still on, and you can keep talking.');

    await fireEvent(screen.getByRole('button', { name: 'Hold to talk' }), 'pressIn');

    expect(await act(() => world.measureSpeechMs(host, guest))).toBeGreaterThan(300);
    consoleError.mockRestore();
  });
});

it('renders for the timer but not for audio frames while both members talk', async () => {
  const { clock, phones } = await startTestCall([
    { name: 'Host', route: EARPHONES },
    { name: 'Guest', route: EARPHONES },
  ]);
  const [host] = phones;
  const onRender = jest.fn();
  host.runtime.settings.setState({ hasCompletedOnboarding: true });
  await render(
    <Profiler id="app" onRender={onRender}>
      <App runtimePromise={Promise.resolve(host.runtime)} />
    </Profiler>,
  );
  await pressButton(/^Return to call/);
  phones.forEach((phone) => phone.setSpeaking(true));
  await advanceApp(clock, 1000);
  expect(findButton('Guest, Talking')).toBeOnTheScreen();
  onRender.mockClear();

  // One step per frame, because React would merge the renders of a longer step.
  for (let frameIndex = 0; frameIndex < 100; frameIndex += 1) await advanceApp(clock, 20);

  // Two seconds: the call timer and the minutes meter each tick twice.
  expect(onRender.mock.calls.length).toBeLessThanOrEqual(4);
});
