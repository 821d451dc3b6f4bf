import { once } from 'node:events';

import WebSocket from 'ws';

import { offsetCoordinate } from '@/lib/geometry';
import { buildSocketUrl } from '@/lib/webSocket';

import { createRoom, expectCallScreen, submitRoomCode } from '../support/call';
import { expect, getApiUrl, test } from '../support/fixtures';
import { findPin, setPosition } from '../support/location';
import type { Phone } from '../support/Phone';
import { openTab } from '../support/resorts';
import { captureScreen } from '../support/screenshots';
import {
  exhaustAttempts,
  issueGuide,
  openStaffFeature,
  PASSCODE,
  previewMessage,
  setUpVenue,
  startGuideCall,
  submitSecret,
} from '../support/staff';

const SLOPE = { lat: 42.8648, lng: 140.6905 };
const PING_FRAME = Uint8Array.of(1, 0, 0, 0, 0);
const CUSTOMER_NAMES = ['Wwwwwwwwwwwwwwwwwwww', 'おきゃくさま', ...[...'ABCDEFGH'].map((letter) => `Skier ${letter}`)];
const VENUES_URL_PATTERN = /\/venues$/;
const LONG_MESSAGE =
  'The slopestyle final starts at 15:00 below the terrace. Please keep the landing area clear, and use the left side of the run to get down. ';

/** Joins over a bare socket, with a position and, for most, a photo. Ten app instances would be too slow. */
async function joinCustomer({ page }: Phone, index: number): Promise<WebSocket> {
  const room = await page.evaluate(() => window.yamabiko.runtime.call.store.getState().room);
  const roomPath = `/rooms/${room?.code}`;
  const device = await (await page.request.post(`${getApiUrl()}/devices`)).json();
  const socket = new WebSocket(buildSocketUrl(getApiUrl(), `${roomPath}/socket`));
  const sendMessage = (type: string, payload: object) => socket.send(JSON.stringify({ type, payload }));
  await once(socket, 'open');
  sendMessage('join', { ...device, code: room?.code, displayName: CUSTOMER_NAMES[index], joinSequence: 1 });
  await once(socket, 'message');
  const position = offsetCoordinate(SLOPE, Math.cos(index * 2.4) * (index + 2) * 60, Math.sin(index * 2.4) * 260);
  const heartbeat = setInterval(sendHeartbeat, 3000);
  socket.on('close', () => clearInterval(heartbeat));

  function sendHeartbeat(): void {
    socket.send(PING_FRAME);
    sendMessage('loc', { ...position, accuracyM: 8, at: new Date().toISOString() });
  }

  sendHeartbeat();
  if (index % 4 === 3) return socket;
  const portraitUri = await page.evaluate((hue) => window.yamabiko.staff.drawPortrait(hue), index * 47);
  await page.request.put(`${getApiUrl()}${roomPath}/photo?companyId=${room?.guideCompany?.id}`, {
    headers: { Authorization: `Bearer ${device.deviceToken}` },
    data: Buffer.from(portraitUri.split(',')[1], 'base64'),
  });
  return socket;
}

/** As in the system settings, which the app reads again on its return. */
async function setCameraPermission(phone: Phone, status: 'granted' | 'blocked'): Promise<void> {
  await phone.setLocked(true);
  await phone.page.evaluate((value) => (window.yamabiko.permissions.statuses.camera = value), status);
  await phone.setLocked(false);
}

async function captureCustomerScreens(customer: Phone, code: string): Promise<void> {
  await submitRoomCode(customer, code);
  await expect(customer.findButton('Add a photo')).toBeVisible();
  await captureScreen(customer, 'staff-photo-prompt');
  await customer.findButton('Add a photo').click();
  await setCameraPermission(customer, 'blocked');
  await expect(customer.findText('Camera is off')).toBeVisible();
  await captureScreen(customer, 'staff-photo-denied');
  await setCameraPermission(customer, 'granted');
  await expect(customer.findButton('Take photo')).toBeEnabled();
  await captureScreen(customer, 'staff-photo-camera');
  await customer.page.evaluate(() => (window.yamabiko.staff.faults.isCaptureFailing = true));
  await customer.findButton('Take photo').click();
  await captureScreen(customer, 'staff-photo-camera-failed');
  await customer.page.evaluate(() => (window.yamabiko.staff.faults.isCaptureFailing = false));
  await customer.findButton('Try again').click();
  await customer.findButton('Take photo').click();
  await customer.page.route(/\/photo\?/, (route) => route.abort(), { times: 1 });
  await customer.findButton('Share with my guide').click();
  await captureScreen(customer, 'staff-photo-review-offline');
  await customer.findButton('Share with my guide').click();
  await expect(customer.findText('Your guide has your photo')).toBeVisible();
  await expect(customer.findText('Photo shared')).toBeHidden();
  await captureScreen(customer, 'staff-call-customer');
  await customer.findButton(/^Your guide has your photo/).click();
  await expect(customer.findButton('Remove my photo')).toBeVisible();
  await captureScreen(customer, 'staff-photo-shared');
}

test('Guide Mode', async ({ openPhone }) => {
  const { signInToken } = await issueGuide('Niseko Powder Tours');
  const guide = await openPhone('Guide');
  await setPosition(guide, SLOPE);
  await openStaffFeature(guide, 'Guide Mode');
  await submitSecret(guide, 'Sign-in code', 'ABCD-EFGH');
  await expect(guide.findText(/4 tries left/)).toBeVisible();
  await captureScreen(guide, 'staff-guide-sign-in');
  await submitSecret(guide, 'Sign-in code', signInToken);
  await expect(guide.findButton('Start guide call')).toBeVisible();
  await captureScreen(guide, 'staff-guide-home');
  const code = await startGuideCall(guide);
  await expect(findPin(guide, 'You')).toBeVisible();
  await captureScreen(guide, 'staff-console-empty');

  const sockets: WebSocket[] = [];
  for (const index of CUSTOMER_NAMES.keys()) sockets.push(await joinCustomer(guide, index));
  sockets[4].terminate();
  const customer = await openPhone('Customer', { permissions: { microphone: 'granted', camera: 'granted' } });
  await captureCustomerScreens(customer, code);

  await captureScreen(guide, 'staff-console-twelve');
  await guide.findButton(/^Skier C.*Last contact/).click();
  await expect(guide.findButton('Show on map')).toBeVisible();
  await captureScreen(guide, 'staff-console-customer');
  await guide.findButton('Close').click();
  await guide
    .findButton(/^Skier B/)
    .last()
    .click();
  await expect(guide.findText('No photo shared')).toBeVisible();
  await captureScreen(guide, 'staff-console-customer-no-photo');
  await guide.findButton('Show on map').click();
  await guide.findButton('Back').click();
  await captureScreen(guide, 'staff-call-guide');
  await guide.findButton(/^Guide console/).click();
  await guide.setSignal(false);
  await expect(guide.findText('Showing last known places')).toBeVisible();
  await captureScreen(guide, 'staff-console-offline');
  for (const socket of sockets) socket.terminate();
});

test('Guide Mode after signing out and after a revocation', async ({ openPhone }) => {
  const { signInToken, revokeGuide } = await issueGuide('Rusutsu Backcountry');
  const guide = await openPhone('Guide');
  await setPosition(guide, SLOPE);
  await createRoom(guide);
  await guide.findButton('Hide call').click();
  await openStaffFeature(guide, 'Guide Mode');
  await submitSecret(guide, 'Sign-in code', signInToken);
  await expect(guide.findButton('Start guide call')).toBeVisible();
  await captureScreen(guide, 'staff-guide-home-in-call');
  await guide.findButton('Sign out').click();
  await captureScreen(guide, 'staff-guide-sign-out');
  await guide.findButton('Cancel').click();

  await startGuideCall(guide);
  const socket = await joinCustomer(guide, 2);
  await guide.page.evaluate(() => window.yamabiko.runtime.staff.guide.signOut());
  await expect(guide.findText('Photos are hidden')).toBeVisible();
  await expect(findPin(guide, 'You')).toBeVisible();
  await captureScreen(guide, 'staff-console-signed-out');

  await guide.findButton(/^Photos are hidden/).click();
  await submitSecret(guide, 'Sign-in code', signInToken);
  await expect(guide.findButton('Open Guide console')).toBeVisible();
  await captureScreen(guide, 'staff-guide-home-guiding');
  await guide.findButton('Open Guide console').click();
  await guide.page.evaluate(() => window.yamabiko.runtime.call.store.getState().leaveCall());
  await openStaffFeature(guide, 'Guide Mode');
  await expect(guide.findButton(/^Rejoin/)).toBeVisible();
  await captureScreen(guide, 'staff-guide-home-rejoin');
  await guide.findButton(/^Rejoin/).click();
  await expectCallScreen(guide);
  await revokeGuide();
  await guide.findButton('OK').click();
  await guide.findButton('Start guide call').click();
  await expect(guide.findText('You’ve been signed out')).toBeVisible();
  await captureScreen(guide, 'staff-guide-refused');
  socket.terminate();
});

test('MC Broadcast', async ({ openPhone }) => {
  await setUpVenue('kiroro', 'Mountain Center');
  const mc = await openPhone('MC', { storedValues: { resortSelection: { resortId: 'kiroro', mode: 'manual' } } });
  await openStaffFeature(mc, 'MC Broadcast');
  await expect(mc.findButton('Sign in')).toBeVisible();
  await captureScreen(mc, 'staff-mc-sign-in');
  await mc.findButton(/^Venue/).click();
  await captureScreen(mc, 'staff-mc-venues');
  await mc.page.getByRole('radio', { name: 'Mountain Center' }).click();
  await submitSecret(mc, 'Passcode', PASSCODE);
  await expect(mc.findButton('Preview')).toBeVisible();
  await captureScreen(mc, 'staff-mc-compose');
  await previewMessage(mc, 'Night skiing opens at 16:30');
  await captureScreen(mc, 'staff-mc-preview');
  await mc.findButton('Start broadcast').click();
  await expect(mc.findButton('Stop broadcast')).toBeVisible();
  await captureScreen(mc, 'staff-mc-live');
  await mc.findButton('Edit message').click();
  await captureScreen(mc, 'staff-mc-edit');
  await mc.page.getByRole('textbox', { name: 'Message' }).fill(LONG_MESSAGE.repeat(4));
  await captureScreen(mc, 'staff-mc-too-long');
  await mc.findButton('Discard changes').click();
  await mc.findButton('Back').click();
  await captureScreen(mc, 'staff-features');
  await mc.findButton('Back').click();
  await openTab(mc, 'Home');
  await captureScreen(mc, 'staff-home-banner');
  await mc.findButton(/Night skiing/).click();
  await captureScreen(mc, 'staff-broadcast');
  await mc.page.evaluate(() => window.yamabiko.runtime.staff.mc.stopBroadcast());
  await captureScreen(mc, 'staff-broadcast-ended');
});

test('Several live broadcasts', async ({ openPhone }) => {
  const storedValues = { resortSelection: { resortId: 'rusutsu', mode: 'manual' } };
  const mc = await openPhone('MC', { storedValues });
  const messagesByVenue = { 'Isola Steamboat Terrace Stage': LONG_MESSAGE, 'West Mountain': '花火は19:30からです' };
  for (const venueName of Object.keys(messagesByVenue)) await setUpVenue('rusutsu', venueName);
  await openStaffFeature(mc, 'MC Broadcast');
  for (const [venueName, message] of Object.entries(messagesByVenue)) {
    await mc.page.evaluate(() => window.yamabiko.runtime.staff.mc.signOut());
    await mc.findButton(/^Venue/).click();
    await mc.page.getByRole('radio', { name: venueName }).click();
    await submitSecret(mc, 'Passcode', PASSCODE);
    await previewMessage(mc, message);
    await mc.findButton('Start broadcast').click();
    await expect(mc.findButton('Stop broadcast')).toBeVisible();
  }
  await mc.setSignal(false);
  await mc.findButton('Stop broadcast').click();
  await expect(mc.findText(/^No connection\. Try again/)).toBeVisible();
  await captureScreen(mc, 'staff-mc-live-offline');

  const visitor = await openPhone('Visitor', { storedValues });
  await expect(visitor.findButton(/花火/)).toBeVisible();
  await captureScreen(visitor, 'staff-home-banner-several');
  await visitor.findButton(/花火/).click();
  await captureScreen(visitor, 'staff-broadcasts');
  await visitor.setSignal(false);
  await expect(visitor.findText('No connection')).toBeVisible();
  await captureScreen(visitor, 'staff-broadcasts-offline');
  await visitor.setLocked(true);
  await visitor.setLocked(false);
  await expect(visitor.findText(/^Live broadcasts appear here/)).toBeVisible();
  await captureScreen(visitor, 'staff-broadcasts-offline-empty');
});

test('MC Broadcast without venues', async ({ openPhone }) => {
  const mc = await openPhone('MC');
  await mc.page.route(VENUES_URL_PATTERN, () => undefined);
  await openStaffFeature(mc, 'MC Broadcast');
  await captureScreen(mc, 'staff-mc-loading');

  await mc.page.route(VENUES_URL_PATTERN, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { venues: [] } }),
  );
  await mc.relaunchApp();
  await openStaffFeature(mc, 'MC Broadcast');
  await expect(mc.findText('No venues yet')).toBeVisible();
  await captureScreen(mc, 'staff-mc-no-venues');
});

test('MC lockout', async ({ openPhone }) => {
  const mc = await openPhone('MC');
  await mc.setSignal(false);
  await openStaffFeature(mc, 'MC Broadcast');
  await expect(mc.findText('No connection')).toBeVisible();
  await captureScreen(mc, 'staff-mc-offline');
  await mc.setSignal(true);
  await exhaustAttempts(mc, 5);
  await captureScreen(mc, 'staff-mc-locked');
});
