import { act, fireEvent, screen } from '@testing-library/react-native';

import type { TestPhone, TestPhoneOptions } from '../../../dev/fakes/testCall';
import { getPeerState, linkPhones, startNearbyCall, waitUntil } from '../../../dev/fakes/testDirect';
import { advanceApp, pressButton, renderRuntime } from '../../../dev/jest/renderApp';

async function showCall(hostOptions: Partial<TestPhoneOptions>, ...guests: TestPhoneOptions[]) {
  const testCall = await startNearbyCall([{ name: 'Host', ...hostOptions }, ...guests]);
  await renderRuntime(testCall.phones[0].runtime);
  await pressButton(/^Return to call/);
  return testCall;
}

function getCardSwitch() {
  return screen.getAllByRole('switch', { name: 'Use Direct Mode' })[0];
}

function enableDirectMode(phone: TestPhone) {
  return act(() => phone.runtime.direct.controller.enableDirectMode());
}

it('is off at first', async () => {
  await showCall({}, { name: 'Guest' });
  expect(getCardSwitch()).not.toBeChecked();
});

it('is disabled, with the reason, on an unsupported phone', async () => {
  await showCall({ prepareServices: ({ peerTransport }) => (peerTransport.hasHardware = false) }, { name: 'Guest' });
  expect(getCardSwitch()).toBeDisabled();
  expect(screen.getByText('Not available on this phone')).toBeOnTheScreen();
});

it('turns off, with an explanation, when a fourth member joins', async () => {
  const { world, phones, code } = await showCall({}, { name: 'Second' }, { name: 'Third' });
  await enableDirectMode(phones[0]);

  await act(async () => world.joinRoom(await world.addPhone({ name: 'Fourth' }), code));

  expect(getCardSwitch()).not.toBeChecked();
  expect(screen.getByText('Off: up to 3 people only')).toBeOnTheScreen();
});

it('shows a member on the other platform as reachable only by network', async () => {
  await showCall({}, { name: 'Guest', platform: 'android' });
  await pressButton(/Direct Mode/);
  expect(await screen.findByText('Network only')).toBeOnTheScreen();
});

it('stays off and offers Settings when the permission is refused', async () => {
  await showCall({ prepareServices: ({ peerTransport }) => (peerTransport.permission = 'denied') }, { name: 'Guest' });
  await fireEvent.press(getCardSwitch());
  expect(await screen.findByRole('button', { name: /Open Settings/ })).toBeOnTheScreen();
  expect(getCardSwitch()).not.toBeChecked();
});

it('asks for Wi-Fi and Bluetooth when the radio refuses to start', async () => {
  const { phones } = await showCall(
    { prepareServices: ({ peerTransport }) => (peerTransport.isRadioOff = true) },
    { name: 'Guest' },
  );
  await enableDirectMode(phones[0]);
  expect(await screen.findByText('Turn on Wi-Fi and Bluetooth')).toBeOnTheScreen();
});

it('connects a nearby member after a tap on Pair', async () => {
  const { world, clock, phones } = await showCall({}, { name: 'Guest' });
  const [host, guest] = phones;
  guest.runtime.direct.controller.pairWithMember(host.call.ownParticipantId ?? '');
  await enableDirectMode(guest);
  await fireEvent.press(getCardSwitch());
  await act(() => waitUntil(world, () => getPeerState(host, guest) === 'unpaired'));

  await pressButton('Pair with Guest');
  await advanceApp(clock, 200);

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

it('offers to resume the last room on Home only without signal', async () => {
  const { world, phones } = await startNearbyCall([{ name: 'Host' }, { name: 'Guest' }]);
  await linkPhones(world, phones);
  phones[0].call.leaveCall();
  await renderRuntime(phones[0].runtime);
  expect(screen.queryByText('Resume with Direct Mode')).toBeNull();

  await act(async () => phones[0].services.network.setSignal(false));
  await pressButton(/Resume with Direct Mode/);

  expect(await screen.findByRole('button', { name: 'Hide call' })).toBeOnTheScreen();
});
