import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildInviteLink } from '@/lib/roomCode';
import type { Settings } from '@/stores/settings';

import { createUsageStorage } from '../../dev/fakes/plans';
import { TestWorld, type TestPhone } from '../../dev/fakes/testCall';
import { advanceApp, pressButton, renderRuntime } from '../../dev/jest/renderApp';

const ROUND_TRIP_MS = 200;

let world: TestWorld;
let host: TestPhone;
let phone: TestPhone;
let code: string;

beforeEach(async () => {
  world = new TestWorld();
  host = await world.addPhone({ name: 'Host' });
  phone = await world.addPhone({ name: 'Guest' });
  code = await world.createRoom(host);
});

function launchApp(settings: Partial<Settings> = {}): Promise<void> {
  return renderRuntime(phone.runtime, { displayName: 'Guest', ...settings });
}

async function pressAndWait(name: string | RegExp): Promise<void> {
  await pressButton(name);
  await advanceApp(world.clock, ROUND_TRIP_MS);
}

async function submitCode(input: string): Promise<void> {
  await pressButton('Join room');
  await fireEvent.changeText(screen.getByLabelText('Room code'), input);
  await pressAndWait('Join');
}

async function openScanner(): Promise<void> {
  await pressButton('Join room');
  await fireEvent.press(screen.getByRole('radio', { name: 'Scan QR' }));
  await advanceApp(world.clock);
}

function getInviteLink(): string {
  return buildInviteLink(world.server.apiUrl, code);
}

describe('Onboarding', () => {
  it('asks for the microphone when the user allows it', async () => {
    await launchApp({ hasCompletedOnboarding: false });

    await pressAndWait('Allow microphone');

    expect(phone.services.permissions.statuses.microphone).toBe('granted');
    expect(screen.getByLabelText('Step 2 of 2')).toBeOnTheScreen();
  });

  it('goes on without a prompt when the user skips', async () => {
    await launchApp({ hasCompletedOnboarding: false });

    await pressAndWait('Not now');

    expect(phone.services.permissions.statuses.microphone).toBe('undetermined');
    expect(screen.getByLabelText('Step 2 of 2')).toBeOnTheScreen();
  });
});

describe('Create room', () => {
  it('tells a host with no minutes left before they invite anyone', async () => {
    phone = await world.addPhone({ name: 'Guest', storage: await createUsageStorage(0) });
    await launchApp();

    await pressAndWait('Create room');

    expect(screen.getByText('Your room')).toBeOnTheScreen();
    expect(screen.getByText('Out of free minutes')).toBeOnTheScreen();
  });

  it('opens the share sheet with the new room’s link', async () => {
    await launchApp();

    await pressAndWait('Create room');

    expect(phone.services.links.sharedTexts).toEqual([expect.stringContaining(`/r/${phone.call.room?.code}`)]);
  });

  it('gives the host a talk button once a guest has joined', async () => {
    await launchApp();
    await pressAndWait('Create room');

    await act(() => void host.call.joinRoom(phone.call.room?.code ?? '', 'Friend'));
    await advanceApp(world.clock, ROUND_TRIP_MS);

    expect(screen.getByText('Friend joined')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Hold to talk' })).toBeOnTheScreen();
  });

  it('asks for a name the first time and remembers it', async () => {
    await launchApp({ displayName: '' });
    await pressButton('Create room');

    await fireEvent.changeText(screen.getByLabelText('Your name'), ' Skier ');
    await pressAndWait('Continue');

    expect(screen.getByText('Your room')).toBeOnTheScreen();
    expect(phone.runtime.settings.getState().displayName).toBe('Skier');
  });

  it('succeeds on a retry once there is signal', async () => {
    await launchApp();
    await act(() => phone.services.network.setSignal(false));
    await pressAndWait('Create room');

    await act(() => phone.services.network.setSignal(true));
    await pressAndWait('Try again');

    expect(screen.getByText('Your room')).toBeOnTheScreen();
  });
});

describe('Join room', () => {
  it('joins with a code typed in lower case with a hyphen', async () => {
    await launchApp();

    await submitCode(`${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase());

    expect(screen.getByRole('button', { name: 'Host, Standby' })).toBeOnTheScreen();
  });

  it('shows "Room not found" and keeps what was typed', async () => {
    await launchApp();

    await submitCode('000000');

    expect(screen.getByText('Room not found')).toBeOnTheScreen();
    expect(screen.getByLabelText('Room code')).toHaveDisplayValue('000000');
  });

  it('replaces a wrong code with one pasted after it', async () => {
    await launchApp();
    await submitCode('000000');

    await fireEvent.changeText(screen.getByLabelText('Room code'), `000000${code}`);

    expect(screen.getByLabelText('Room code')).toHaveDisplayValue(code);
  });

  it('asks for the rest of a short code', async () => {
    await launchApp();

    await submitCode('K7M');

    expect(screen.getByText('Enter all 6 characters')).toBeOnTheScreen();
  });

  it('does not join without a name', async () => {
    await launchApp({ displayName: '' });

    await submitCode(code);

    expect(screen.getByText('Enter a name so friends know it’s you')).toBeOnTheScreen();
    expect(phone.call.phase).toBe('idle');
  });

  it('cancels a pending join when the user goes back', async () => {
    await launchApp();
    await act(() => phone.runtime.api.getCredentials());
    jest.spyOn(phone.services.network, 'openSocket').mockReturnValue({ send: jest.fn(), close: jest.fn() });
    await submitCode(code);
    expect(phone.call.phase).toBe('joining');

    await pressAndWait('Back');

    expect(phone.call.phase).toBe('idle');
  });

  it('keeps the current call when the code is wrong and the user goes back', async () => {
    await world.joinRoom(phone, code);
    await launchApp();
    await submitCode('000000');
    expect(screen.getByText('Room not found')).toBeOnTheScreen();

    await pressAndWait('Back');

    expect(screen.getByRole('button', { name: 'Open call' })).toBeOnTheScreen();
  });

  it('rejoins the last room from Home', async () => {
    await world.joinRoom(phone, code);
    phone.call.leaveCall();
    await launchApp();

    await pressAndWait(/^Rejoin/);

    expect(screen.getByRole('button', { name: 'Host, Standby' })).toBeOnTheScreen();
  });
});

describe('Scanner', () => {
  it('joins once however often it fires', async () => {
    await launchApp();
    await openScanner();
    const openSocket = jest.spyOn(phone.services.network, 'openSocket');

    await act(() => [1, 2, 3].forEach(() => phone.services.showQrCode(getInviteLink())));
    await advanceApp(world.clock, ROUND_TRIP_MS);

    expect(phone.call.phase).toBe('active');
    expect(openSocket.mock.calls.filter(([url]) => url.includes(code))).toHaveLength(1);
  });

  it('says so when a QR code is not an invite', async () => {
    await launchApp();
    await openScanner();

    await act(() => phone.services.showQrCode('https://lift-pass.test/r/ABC123'));

    expect(screen.getByText('That isn’t a Yamabiko invite')).toBeOnTheScreen();
  });

  it('leads to the system settings when the camera is refused', async () => {
    phone.services.permissions.promptAnswer = 'blocked';
    await launchApp();
    await openScanner();

    await pressButton('Open Settings');

    expect(phone.services.permissions.settingsOpenCount).toBe(1);
  });
});

describe('Invite link', () => {
  it('fills in the code and waits for a tap', async () => {
    await launchApp();

    await act(() => phone.services.links.receiveUrl(getInviteLink()));
    await advanceApp(world.clock, ROUND_TRIP_MS);

    expect(screen.getByLabelText('Room code')).toHaveDisplayValue(code);
    expect(phone.call.phase).toBe('idle');
  });

  it('waits for the end of onboarding', async () => {
    phone.services.links.initialUrl = getInviteLink();
    await launchApp({ hasCompletedOnboarding: false });

    await act(() => phone.runtime.settings.setState({ hasCompletedOnboarding: true }));

    expect(screen.getByLabelText('Room code')).toHaveDisplayValue(code);
  });

  it('opens the call when it names the current room', async () => {
    await world.joinRoom(phone, code);
    await launchApp();

    await act(() => phone.services.links.receiveUrl(getInviteLink()));

    expect(screen.getByRole('button', { name: 'Leave' })).toBeOnTheScreen();
  });
});
