import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeRealtimeServer } from '../../dev/fakes/FakeRealtimeServer';
import { createFakeServices } from '../../dev/fakes/services';
import { buildAlert, TEST_VENUE } from '../../dev/fakes/testBroadcast';
import { advanceApp, pressButton, renderApp } from '../../dev/jest/renderApp';

const START_ROUTE = `POST /venues/${TEST_VENUE.id}/broadcast`;

async function openMcBroadcast({ retryAfterS = 0 } = {}) {
  const clock = new FakeClock();
  const services = await createFakeServices({ clock, server: new FakeRealtimeServer(clock) });
  const { network } = services;
  network.handleRoute('GET /venues', () => Response.json({ venues: [TEST_VENUE] }));
  network.handleRoute('GET /sign-in-lockout', () => Response.json({ remainingAttempts: 0, retryAfterS }));
  network.handleRoute(`POST /venues/${TEST_VENUE.id}/session`, () => Response.json({ token: 'token' }));
  await renderApp(services);
  await fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  await pressButton(/^Staff features/);
  await pressButton(/^MC Broadcast/);
  await advanceApp(clock, 100);
  return { clock, services };
}

async function signIn({ services }: Awaited<ReturnType<typeof openMcBroadcast>>): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText('Passcode'), 'passcode');
  await pressButton('Sign in');
  await screen.findByText('Not an emergency channel');
  await act(() => services.notifier.fireNotification(TEST_VENUE.resortId, buildAlert(null)));
}

async function previewMessage(text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Preview');
}

it('shows the passcode field again when the lockout ends', async () => {
  const { clock } = await openMcBroadcast({ retryAfterS: 3 });
  await screen.findByText('00:03');

  await advanceApp(clock, 4000);

  expect(screen.getByLabelText('Passcode')).toBeOnTheScreen();
});

it('sends the started broadcast through the notifier', async () => {
  const phone = await openMcBroadcast();
  phone.services.network.handleRoute(START_ROUTE, () => Response.json(buildAlert('Hello')));
  await signIn(phone);

  await previewMessage('Hello');
  await pressButton('Start broadcast');

  await screen.findByRole('button', { name: 'Stop broadcast' });
  expect(phone.services.notifier.sentNotifications).toEqual([{ topic: 'niseko-united', alert: buildAlert('Hello') }]);
});

it('refuses a message of more than 500 characters', async () => {
  await signIn(await openMcBroadcast());

  await previewMessage('雪'.repeat(501));

  expect(screen.getByText('Too long: 501 of 500 characters.')).toBeOnTheScreen();
});

it('keeps the typed message when the session has expired', async () => {
  const phone = await openMcBroadcast();
  phone.services.network.handleRoute(START_ROUTE, () => Response.json({ code: 'invalid_session' }, { status: 401 }));
  await signIn(phone);
  await previewMessage('Hello');

  await pressButton('Start broadcast');
  await screen.findByText('You’ve been signed out');
  await signIn(phone);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});
