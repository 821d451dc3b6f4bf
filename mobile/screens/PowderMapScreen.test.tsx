import { act, fireEvent, screen } from '@testing-library/react-native';

import type { components } from '@/lib/api/schema.gen';

import { createPowderMap } from '../../dev/fakes/powderMap';
import { createFakeServices, type FakeServices } from '../../dev/fakes/services';
import { pressButton, renderApp } from '../../dev/jest/renderApp';

const HOUR_MS = 3_600_000;

/** Serves a small Niseko map that holds as many centimetres as its window has hours. */
function serveNiseko(services: FakeServices, fields: Partial<components['schemas']['PowderMap']> = {}): void {
  const observedAt = new Date(services.clock.getWallTimeMs()).toISOString();
  services.network.handleRoute('GET /powder/niseko-united', (request) => {
    const hours = Number(new URL(request.url).searchParams.get('window'));
    const getSnowCm = (column: number, row: number) => (column < 8 && row < 8 ? hours : null);
    return Response.json(createPowderMap(getSnowCm, { observedAt, ...fields }));
  });
}

async function showPowderMap(prepareServices: (services: FakeServices) => void) {
  const services = await createFakeServices();
  prepareServices(services);
  await renderApp(services);
  await pressButton(/Powder Map/);
  return services;
}

it('previews the deepest 24 h figure on Home', async () => {
  const services = await createFakeServices();
  serveNiseko(services);
  await renderApp(services);
  expect(await screen.findByRole('button', { name: /24 cm Niseko, deepest in 24 h/ })).toBeOnTheScreen();
});

it('previews Niseko when Moiwa is selected', async () => {
  const services = await createFakeServices();
  serveNiseko(services);
  const runtime = await renderApp(services);
  await act(async () => runtime.resorts.selectResort('niseko-moiwa'));
  expect(await screen.findByText('Niseko, deepest in 24 h')).toBeOnTheScreen();
});

it('requests nothing while Home is covered by another screen', async () => {
  const services = await createFakeServices();
  serveNiseko(services);
  await renderApp(services);
  await screen.findByText('Niseko, deepest in 24 h');
  await pressButton(/Join room/);
  services.network.requests.length = 0;

  await act(async () => services.network.setSignal(true));

  expect(services.network.requests.filter(({ url }) => url.includes('/powder/'))).toEqual([]);
});

it('marks Rusutsu and Kiroro as trials', async () => {
  await showPowderMap(serveNiseko);
  expect(screen.getAllByRole('radio', { name: /Trial/ })).toEqual([
    screen.getByRole('radio', { name: /Rusutsu/ }),
    screen.getByRole('radio', { name: /Kiroro/ }),
  ]);
});

it('says that there is no estimate instead of showing 0 cm', async () => {
  await showPowderMap((services) => serveNiseko(services, { features: [] }));
  expect(await screen.findByRole('heading', { name: 'No estimate' })).toBeOnTheScreen();
});

it('says how many hours of readings are missing', async () => {
  await showPowderMap((services) => serveNiseko(services, { missingHourCount: 2 }));
  expect(await screen.findByText(/2 hours of readings are missing/)).toBeOnTheScreen();
});

it('warns when the data is hours old', async () => {
  await showPowderMap((services) =>
    serveNiseko(services, { observedAt: new Date(services.clock.getWallTimeMs() - 5 * HOUR_MS).toISOString() }),
  );
  expect(await screen.findByText('Readings are late')).toBeOnTheScreen();
});

it('loads the map on a retry after a failure', async () => {
  const services = await showPowderMap(() => undefined);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  serveNiseko(services);
  await fireEvent.press(retryButton);

  expect(await screen.findByLabelText('Snow at Niseko in the last 24 hours')).toBeOnTheScreen();
});
