import { act, fireEvent, screen } from '@testing-library/react-native';

import { SCAN_DURATION_MS } from '@/pocket/ButtonPairing';

import { createButtonDriver } from '../../dev/fakes/testButton';
import { TestWorld } from '../../dev/fakes/testCall';
import { advanceApp, pressButton, renderRuntime } from '../../dev/jest/renderApp';

async function openScreen() {
  const world = new TestWorld();
  const phone = await world.addPhone({ name: 'Host' });
  await renderRuntime(phone.runtime);
  await fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  await pressButton(/^External button/);
  return { clock: world.clock, services: phone.services, ...createButtonDriver(phone, world.clock) };
}

test('a smart button is paired by its press and counts test presses', async () => {
  const { clickButton } = await openScreen();
  await pressButton(/^Pair a smart button/);
  await pressButton(/^PTT-Z/);
  expect(await screen.findByText('Press your button')).toBeOnTheScreen();

  await act(() => clickButton('pryme'));
  await act(() => clickButton('pryme'));

  for (const text of ['PTT-Z', 'Connected', '2 presses received', 'Hold to talk', 'Works while locked']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a taught keyboard key is said not to work while locked', async () => {
  const { services } = await openScreen();
  await pressButton(/^Teach a remote key/);

  await act(async () => services.sendKeyEvent({ code: 'PageDown', type: 'press' }));

  expect(screen.getByText('Page Down key')).toBeOnTheScreen();
  expect(screen.getByText('Doesn’t work while locked')).toBeOnTheScreen();
});

test('denied Bluetooth leads to the system settings', async () => {
  const { bluetooth, services } = await openScreen();
  bluetooth.setState('denied');
  await pressButton(/^Pair a smart button/);

  await pressButton('Open Settings');

  expect(services.permissions.settingsOpenCount).toBe(1);
});

test('an empty scan can be repeated', async () => {
  const { bluetooth, clock } = await openScreen();
  bluetooth.setInRange(false);
  await pressButton(/^Pair a smart button/);
  await advanceApp(clock, SCAN_DURATION_MS);
  expect(screen.getByText('No buttons found')).toBeOnTheScreen();

  bluetooth.setInRange(true);
  await pressButton('Search again');

  expect(await screen.findByText('iTAG')).toBeOnTheScreen();
});

test('forgetting asks first and returns to the choice of kinds', async () => {
  const { getState, pairButton } = await openScreen();
  await act(() => pairButton('itag'));

  await pressButton('Forget this button');
  expect(getState().button).not.toBeNull();
  await pressButton('Forget');

  expect(screen.getByText('Pair a smart button')).toBeOnTheScreen();
});
