import { createRoom, startCall } from '../support/call';
import { openCamera, recordClip } from '../support/camera';
import { expect, test } from '../support/fixtures';
import { EARPHONES } from '../support/Phone';
import { createUsage } from '../support/plans';
import { captureScreen } from '../support/screenshots';

const TOAST_PATTERN = /Video saved|Video kept|Your video is safe/;

test('Camera', async ({ openPhone }) => {
  const host = await openPhone('Host');
  const guest = await openPhone('Guest with long name', { route: EARPHONES });
  await startCall(host, guest);
  await openCamera(host);
  await captureScreen(host, 'camera-ready');

  await guest.setSpeaking(true);
  await host.findButton('Start recording').click();
  await expect(host.findText(/is talking/)).toBeVisible();
  await captureScreen(host, 'camera-recording');

  await host.setRoute(EARPHONES);
  await host.setSignal(false);
  await expect(host.findText('Reconnecting…').last()).toBeVisible();
  await captureScreen(host, 'camera-muted-reconnecting');
});

test('Camera when the minutes run out', async ({ openPhone }) => {
  const host = await openPhone('Host', { storedValues: createUsage(15) });
  await createRoom(host);
  await openCamera(host);
  await host.findButton('Start recording').click();
  await expect(host.findText(/^Recording stopped when your free minutes ran out/)).toBeVisible();
  await expect(host.findText(TOAST_PATTERN)).toBeHidden();
  await captureScreen(host, 'camera-out-of-minutes');
});

test('Camera without a picture', async ({ openPhone }) => {
  const host = await openPhone('Host', { permissions: { microphone: 'granted', camera: 'blocked' } });
  await createRoom(host);
  await host.findButton('Camera').click();
  await expect(host.findText('Camera is off')).toBeVisible();
  await captureScreen(host, 'camera-permission-denied');

  await host.page.evaluate(() => {
    window.yamabiko.camera.faults.isCameraUnavailable = true;
    window.yamabiko.permissions.statuses.camera = 'granted';
  });
  await host.setLocked(false);
  await expect(host.findText('The camera didn’t start')).toBeVisible();
  await captureScreen(host, 'camera-unavailable');
});

test('Recordings', async ({ openPhone }) => {
  const host = await openPhone('Host');
  await createRoom(host);
  await openCamera(host);
  await host.findButton('Recordings').click();
  await captureScreen(host, 'recordings-empty');
  await host.findButton('Back').click();

  await recordClip(host);
  await host.page.evaluate(() => void (window.yamabiko.camera.photoLibrary.permission = 'blocked'));
  await host.page.getByRole('switch').click();
  await host.findButton('Switch to front camera').click();
  await expect(host.findText(TOAST_PATTERN)).toBeHidden();
  await captureScreen(host, 'camera-voices-off');
  await recordClip(host);
  await host.page.evaluate(() => void (window.yamabiko.camera.videoEditor.isMixFailing = true));
  await recordClip(host);
  await host.findButton('Recordings').click();
  await host.findButton(/Sound not added/).click();
  await expect(host.findText(TOAST_PATTERN)).toBeHidden();
  await captureScreen(host, 'recording-mix-failed-in-call');

  await host.page.evaluate(() => window.yamabiko.runtime.call.store.getState().leaveCall());
  await host.page.getByRole('tab', { name: 'Settings' }).click();
  await host.findButton(/Recordings/).click();
  await captureScreen(host, 'recordings');

  await host.findButton(/Only in Yamabiko/).click();
  await captureScreen(host, 'recording-not-saved');
  await host.findButton('Back').click();
  await host.findButton(/In your photo library/).click();
  await captureScreen(host, 'recording-saved');
  await host.findButton('Delete video').click();
  await captureScreen(host, 'recording-delete');
});
