import { act, fireEvent, screen } from '@testing-library/react-native';

import { TestWorld } from '../../../dev/fakes/testCall';
import { advanceApp, pressButton, renderRuntime } from '../../../dev/jest/renderApp';

async function openSettings() {
  const world = new TestWorld();
  const { runtime, services } = await world.addPhone({ name: 'Host' });
  await renderRuntime(runtime);
  await fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  return services;
}

const getAlwaysSwitch = () => screen.getByRole('switch', { name: /Keep sharing with screen off/ });

test('"Always" explains itself before any system prompt, and turns on once allowed', async () => {
  const { locationProvider, clock } = await openSettings();

  await fireEvent.press(getAlwaysSwitch());
  expect(await screen.findByText(/Your phone will ask next/)).toBeOnTheScreen();
  expect(locationProvider.permissions).toEqual({ foreground: 'undetermined', background: 'undetermined' });

  await pressButton('Continue');
  await advanceApp(clock);
  expect(getAlwaysSwitch()).toBeChecked();
});

test('a refused "Always" stays off until it is allowed in the system settings', async () => {
  const { locationProvider, appState, clock } = await openSettings();
  locationProvider.promptAnswer = 'blocked';
  await fireEvent.press(getAlwaysSwitch());
  await pressButton('Continue');
  await pressButton('Open Settings');
  expect(getAlwaysSwitch()).not.toBeChecked();

  locationProvider.permissions = { foreground: 'granted', background: 'granted' };
  await act(() => appState.setForeground(true));
  await advanceApp(clock);

  expect(getAlwaysSwitch()).toBeChecked();
});

test('a deletion without signal says so and can be repeated', async () => {
  const { network } = await openSettings();
  await act(() => network.setSignal(false));
  await pressButton('Delete my data');
  await pressButton('Delete');
  expect(await screen.findByText(/Try again when you have signal/)).toBeOnTheScreen();

  await act(() => network.setSignal(true));
  await pressButton('Delete');

  expect(await screen.findByText('Your data was deleted')).toBeOnTheScreen();
});
