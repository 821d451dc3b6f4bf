import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeResortServer, KIRORO_BASE } from '../../dev/fakes/resortServer';
import { createFakeServices, type FakeServices } from '../../dev/fakes/services';
import { EARPHONES, startTestCall } from '../../dev/fakes/testCall';
import { advanceApp, pressButton, renderApp, renderRuntime } from '../../dev/jest/renderApp';

const NOW_MS = Date.parse('2027-01-15T10:00:00+09:00');

async function openResorts(prepare?: (server: FakeResortServer, services: FakeServices) => void) {
  const services = await createFakeServices({ clock: new FakeClock(NOW_MS) });
  const server = new FakeResortServer();
  server.connectPhone(services);
  prepare?.(server, services);
  const runtime = await renderApp(services);
  await fireEvent.press(screen.getByRole('tab', { name: 'Resorts' }));
  await advanceApp(services.clock);
  return { services, runtime };
}

function getAnnouncementsSwitch() {
  return screen.getByRole('switch', { name: /^Voice announcements/ });
}

it('shows each lift with its status, wait and hours', async () => {
  await openResorts((server) => server.updateLift('hirafu-ace-gondola', { waitMin: 8, hours: '08:30–19:00' }));

  expect(await screen.findByLabelText('Ace Gondola, Open, 8 min wait, 08:30–19:00')).toBeOnTheScreen();
  expect(screen.getByText('Updated 09:42')).toBeOnTheScreen();
});

it('shows missing data as missing, not as zero', async () => {
  await openResorts((server) => {
    const status = server.statuses['niseko-united'];
    status.lifts.forEach(({ id }) => server.updateLift(id, { status: 'unknown' }));
    status.report.snowCm = null;
  });

  expect(await screen.findByText('No lift status')).toBeOnTheScreen();
  expect(screen.queryByText(/^0\b/)).toBeNull();
});

it('does not count a lift of unknown status as closed', async () => {
  await openResorts((server) => server.updateLift('hanazono-2', { status: 'unknown' }));

  expect(await screen.findByText('3 of 3 open')).toBeOnTheScreen();
  expect(screen.getByText(/\/26/)).toBeOnTheScreen();
});

it('loads after "Try again" when the first request failed', async () => {
  const { services } = await openResorts((_server, { network }) =>
    network.handleRoute('GET /resorts/niseko-united', () => Response.json({ code: 'unavailable' }, { status: 503 })),
  );
  await screen.findByText('That didn’t work');

  new FakeResortServer().connectPhone(services);
  await pressButton('Try again');

  expect(await screen.findByLabelText('Ace Gondola, Open')).toBeOnTheScreen();
});

it('marks an old cache as out of date and drops its waits while offline', async () => {
  const { services } = await openResorts((server) => server.updateLift('hirafu-ace-gondola', { waitMin: 8 }));
  await screen.findByLabelText('Ace Gondola, Open, 8 min wait');

  await act(() => services.network.setSignal(false));
  services.clock.setWallTime(NOW_MS + 31 * 60_000);
  await fireEvent.press(screen.getByRole('tab', { name: 'Home' }));
  await fireEvent.press(screen.getByRole('tab', { name: 'Resorts' }));

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ace Gondola, Open')).toBeOnTheScreen();
  expect(screen.getByText('Updated 09:42 · may be out of date')).toBeOnTheScreen();
});

it('selects the nearest resort once location is allowed in the picker', async () => {
  await openResorts((_server, { locationProvider }) => (locationProvider.position = KIRORO_BASE));

  await pressButton(/change resort$/);
  await fireEvent.press(await screen.findByRole('radio', { name: /^Nearest to me/ }));

  expect(await screen.findByLabelText('Kiroro Gondola, Open')).toBeOnTheScreen();
  expect(screen.getByText('Nearest resort')).toBeOnTheScreen();
});

it('reads the summary aloud without spending free minutes', async () => {
  const { services, runtime } = await openResorts((server) => {
    server.updateLift('hirafu-ace-pair-4', { status: 'hold' });
    server.updateLift('hanazono-1', { waitMin: 1 });
  });

  await pressButton('Listen to the summary');
  await advanceApp(services.clock, 6000);

  expect(services.speech.utterances.map(({ text }) => text)).toEqual([
    'Niseko United. 28 centimetres of new snow. Minus 9 degrees. 26 of 27 lifts open. On hold: Ace Pair 4. Hanazono 1 has a wait of about a minute.',
  ]);
  expect(runtime.plans.allowance.getState().remainingS).toBe(30 * 60);
});

it('turns announcements on only after the user agrees to location sending', async () => {
  const { services } = await openResorts();
  await screen.findByLabelText('Ace Gondola, Open');

  await fireEvent.press(getAnnouncementsSwitch());
  await screen.findByText(/^Sends your position, the time and a number that changes daily/);
  expect(services.locationProvider.permissions.foreground).toBe('undetermined');

  await pressButton('Send my location');
  expect(await screen.findByRole('switch', { name: /^Voice announcements/, checked: true })).toBeOnTheScreen();
});

it('offers the system settings when the location permission is refused', async () => {
  const { services, runtime } = await openResorts((_server, { locationProvider }) => {
    locationProvider.promptAnswer = 'blocked';
  });
  await screen.findByLabelText('Ace Gondola, Open');

  await fireEvent.press(getAnnouncementsSwitch());
  await pressButton('Send my location');
  await pressButton('Open Settings');

  expect(services.permissions.settingsOpenCount).toBe(1);
  expect(runtime.resorts.preferences.getState().isLocationSendingOn).toBe(false);
});

it('sends nothing into a call from Listen in the Info sheet, even with an open microphone', async () => {
  const server = new FakeResortServer();
  server.setNotices('niseko-united', ['Upper lifts are on hold.']);
  const { clock, phones } = await startTestCall([
    { name: 'Host', route: EARPHONES, prepareServices: (services) => server.connectPhone(services) },
    { name: 'Guest' },
  ]);
  const [host, guest] = phones;
  await renderRuntime(host.runtime);
  await pressButton(/^Return to call/);
  await pressButton('Info');
  await advanceApp(clock, 1000);
  guest.services.audio.clearPlayback();

  await pressButton('Listen');
  await advanceApp(clock, 1000);

  expect(host.services.speech.utterances).toEqual([{ text: 'Upper lifts are on hold.', language: 'en' }]);
  expect(guest.services.audio.getPlayback().some((sample) => sample !== 0)).toBe(false);
});
