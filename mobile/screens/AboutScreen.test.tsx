import { fireEvent, screen } from '@testing-library/react-native';

import { LICENSE_NOTICES } from '@/lib/licenses';

import { createFakeServices } from '../../dev/fakes/services';
import { pressButton, renderApp } from '../../dev/jest/renderApp';

async function openAbout(platform: 'ios' | 'android' = 'ios') {
  const services = { ...(await createFakeServices()), platform };
  await renderApp(services, { displayName: 'Skier' });
  await fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton('About');
  return services;
}

async function openFfmpegLicense() {
  const services = await openAbout();
  await pressButton(/Open-source licences/);
  await pressButton(/^FFmpeg/);
  return services;
}

it('links Google Maps to its terms', async () => {
  const services = await openAbout();

  await fireEvent.press(screen.getByRole('link', { name: /Google Maps/ }));

  expect(services.links.openedUrls).toEqual(['https://maps.google.com/help/terms_maps/']);
});

it('credits Google Play services on Android', async () => {
  await openAbout('android');

  expect(screen.getByRole('link', { name: /Google Play services/ })).toBeOnTheScreen();
});

it('does not mention Google Play services on iOS', async () => {
  await openAbout('ios');

  expect(screen.queryByText(/Google Play/)).not.toBeOnTheScreen();
});

it('lists a component with its licence', async () => {
  await openAbout();

  await pressButton(/Open-source licences/);

  expect(screen.getByRole('button', { name: /^FFmpeg/ })).toHaveTextContent(/LGPL-3.0-or-later/);
});

it('mounts only the first rows of the list', async () => {
  await openAbout();

  await pressButton(/Open-source licences/);

  expect(screen.getAllByRole('button').length).toBeLessThan(LICENSE_NOTICES.packages.length / 2);
});

it('shows the text of a licence', async () => {
  await openFfmpegLicense();

  expect(screen.getByText(/^GNU LESSER GENERAL PUBLIC LICENSE/)).toBeOnTheScreen();
});

it('links a licence to the source code', async () => {
  const services = await openFfmpegLicense();

  await fireEvent.press(screen.getByRole('link', { name: /Source code/ }));

  expect(services.links.openedUrls).toEqual(['https://github.com/maitrungduc1410/ffmpeg-kit/tree/android-6.0.6']);
});
