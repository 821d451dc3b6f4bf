import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/services';
import { pressButton, renderApp } from '../../dev/jest/renderApp';

async function openSettings() {
  const services = await createFakeServices();
  const runtime = await renderApp(services, { displayName: 'Skier' });
  await fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  return { services, runtime };
}

async function typeName(name: string): Promise<void> {
  await pressButton(/Skier/);
  await fireEvent.changeText(screen.getByLabelText('Your name'), name);
}

it('shows a new name after it is saved', async () => {
  await openSettings();

  await typeName('Rider');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /Rider/ })).toBeOnTheScreen();
});

it('refuses a name of 21 characters', async () => {
  const { runtime } = await openSettings();

  await typeName('a'.repeat(21));
  await pressButton('Save');

  expect(screen.getByText('Use 20 characters or fewer')).toBeOnTheScreen();
  expect(runtime.settings.getState().displayName).toBe('Skier');
});

it('asks before discarding a typed name', async () => {
  await openSettings();

  await typeName('Rider');
  await pressButton('Back');

  expect(await screen.findByText('Discard the new name?')).toBeOnTheScreen();
});

it('switches to Japanese at once', async () => {
  await openSettings();

  await pressButton(/Language/);
  await fireEvent.press(await screen.findByRole('radio', { name: '日本語' }));

  expect(screen.getByRole('tab', { name: '設定' })).toBeOnTheScreen();
});

it('links the map credit to its licence', async () => {
  const { services } = await openSettings();

  await pressButton('About');
  await fireEvent.press(screen.getByRole('link', { name: /OpenStreetMap/ }));

  expect(services.links.openedUrls).toEqual(['https://www.openstreetmap.org/copyright']);
});
