import { createRoom, joinRoom, submitRoomCode } from '../support/call';
import { expect, test } from '../support/fixtures';
import { captureScreen, captureStartupScreen } from '../support/screenshots';

test('Stored settings that cannot be read', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await page.addInitScript(() => sessionStorage.setItem('storage.settings', '{'));
  await page.goto(process.env.E2E_APP_URL as string);
  await expect(page.getByRole('heading', { name: 'Yamabiko couldn’t start' })).toBeVisible();
  await captureStartupScreen(page, 'startup-error');
});

test('Onboarding and Home', async ({ openPhone }) => {
  const phone = await openPhone('Host', { isFreshInstall: true });
  await captureScreen(phone, 'onboarding-microphone');
  await phone.page.evaluate(() => window.yamabiko.runtime.settings.setState({ hasCompletedOnboarding: true }));
  await captureScreen(phone, 'home');
  await phone.findButton('Create room').click();
  await captureScreen(phone, 'create-name');
});

test('Create room', async ({ openPhone }) => {
  const phone = await openPhone('Host');
  await phone.setSignal(false);
  await phone.findButton('Create room').click();
  await expect(phone.findButton('Try again')).toBeVisible();
  await captureScreen(phone, 'create-offline');

  await phone.setSignal(true);
  await phone.page.route('**/rooms', () => undefined);
  await phone.findButton('Try again').click();
  await captureScreen(phone, 'create-loading');
  await phone.findButton('Back').click();
  await phone.page.unrouteAll();

  await phone.findButton('Create room').click();
  await expect(phone.findButton('Go to call')).toBeVisible();
  await captureScreen(phone, 'create');
  await phone.findButton('Go to call').click();
  await phone.findButton('Leave').click();
  await captureScreen(phone, 'home-rejoin');

  await phone.setSignal(false);
  await phone.findButton(/^Rejoin/).click();
  await expect(phone.findText(/^No connection/).first()).toBeVisible();
  await captureScreen(phone, 'home-rejoin-failed');
});

test('A guest joins the created room', async ({ openPhone }) => {
  const phone = await openPhone('Host');
  await phone.findButton('Create room').click();
  const code = await phone.page.getByTestId('room-code').innerText();
  await joinRoom(await openPhone('Twenty Character Nam'), code);
  await expect(phone.findText('Twenty Character Nam joined')).toBeVisible();
  await captureScreen(phone, 'create-guest-joined');

  await phone.findButton('Back').click();
  await captureScreen(phone, 'home-in-call');
  await phone.findButton('Join room').click();
  await captureScreen(phone, 'join-in-call');
});

test('Join room refusals', async ({ openPhone }) => {
  const code = await createRoom(await openPhone('Host'));
  await joinRoom(await openPhone('Guest'), code);
  const phone = await openPhone('Third');

  await submitRoomCode(phone, 'K7M4QZ');
  await expect(phone.findText('Room not found')).toBeVisible();
  await captureScreen(phone, 'join-not-found');

  await phone.findButton('Back').click();
  await submitRoomCode(phone, code);
  await expect(phone.findText('Room full')).toBeVisible();
  await captureScreen(phone, 'join-full');
});

test('Join room input', async ({ openPhone }) => {
  const phone = await openPhone('Guest');
  await phone.findButton('Join room').click();
  await captureScreen(phone, 'join');
  await phone.findButton('Join').click();
  await captureScreen(phone, 'join-incomplete');

  await phone.setSignal(false);
  await phone.page.getByRole('textbox', { name: 'Room code' }).fill('K7M4QZ');
  await phone.findButton('Join').click();
  await expect(phone.findText('No connection')).toBeVisible();
  await captureScreen(phone, 'join-offline');

  await phone.page.getByRole('radio', { name: 'Scan QR' }).click();
  await captureScreen(phone, 'join-scan');
  await phone.page.evaluate(() => window.yamabiko.showQrCode('Lift ticket'));
  await captureScreen(phone, 'join-scan-foreign-code');

  await phone.page.evaluate(() => (window.yamabiko.permissions.statuses.camera = 'blocked'));
  await phone.setLocked(false);
  await captureScreen(phone, 'join-scan-denied');
});

test('Settings', async ({ openPhone }) => {
  const phone = await openPhone('Twenty Character Nam');
  await phone.page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(phone, 'settings');

  await phone.findButton(/^Twenty Character Nam/).click();
  await phone.page.getByRole('textbox', { name: 'Your name' }).fill('Twenty-one characters');
  await captureScreen(phone, 'settings-name');
  await phone.findButton('Back').click();
  await captureScreen(phone, 'settings-name-discard');
  await phone.findButton('Discard').click();

  await phone.findButton(/^Language/).click();
  await captureScreen(phone, 'settings-language');
  await phone.findButton('Close').click();

  await phone.findButton('Privacy and data').click();
  await captureScreen(phone, 'privacy');
  await phone.findButton(/^Delete my data/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'privacy-end');
});

test('Settings without a name', async ({ openPhone }) => {
  const phone = await openPhone('');
  await phone.page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(phone, 'settings-no-name');
});

test('Error boundary outside a call', async ({ openPhone }) => {
  const phone = await openPhone('Host');
  await phone.page.getByRole('tab', { name: 'Settings' }).click();
  // React throws when it renders an object as text.
  await phone.page.evaluate(() => window.yamabiko.runtime.settings.setState({ displayName: {} as string }));
  await expect(phone.findText('This screen stopped working')).toBeVisible();
  await captureScreen(phone, 'crash-no-call');
});
