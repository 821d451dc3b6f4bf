import type { Locator } from '@playwright/test';

import { offsetCoordinate } from '@/lib/geometry';

import { submitRoomCode } from './support/call';
import { expect, getApiUrl, test } from './support/fixtures';
import { findPin, setPosition } from './support/location';
import { EARPHONES, type Phone } from './support/Phone';
import {
  exhaustAttempts,
  issueGuide,
  openStaffFeature,
  PASSCODE,
  previewMessage,
  setUpVenue,
  startGuideCall,
  submitSecret,
} from './support/staff';

const SLOPE = { lat: 42.8648, lng: 140.6905 };
const PERMISSIONS = { microphone: 'granted', camera: 'granted' } as const;
/** No other test selects this resort, so a broadcast cannot reach one. */
const AT_MOIWA = { resortSelection: { resortId: 'niseko-moiwa', mode: 'manual' } };

async function expectPhoto(container: Locator): Promise<void> {
  await expect(container.locator('img')).toHaveJSProperty('naturalHeight', 512);
}

function listSpokenTexts({ page }: Phone): Promise<string[]> {
  return page.evaluate(() => window.yamabiko.speech.utterances.map(({ text }) => text));
}

test('Guide Mode: a guide finds a customer by photo, mutes and removes them, and loses access when revoked', async ({
  openPhone,
}) => {
  const { signInToken, revokeGuide } = await issueGuide('Powder Tours');
  const guide = await openPhone('Guide');
  const customer = await openPhone('Customer', { route: EARPHONES, permissions: PERMISSIONS });
  await setPosition(guide, SLOPE);
  await setPosition(customer, offsetCoordinate(SLOPE, 0, 300));
  const customerRow = guide.findButton(/^Customer/).filter({ hasText: '300 m' });

  await test.step('the session survives a relaunch', async () => {
    await openStaffFeature(guide, 'Guide Mode');
    await submitSecret(guide, 'Sign-in code', signInToken.toLowerCase());
    await expect(guide.findText('Powder Tours')).toBeVisible();
    await guide.relaunchApp();
    await setPosition(guide, SLOPE);
    await openStaffFeature(guide, 'Guide Mode');
  });

  await test.step('the customer shares a photo with the named company', async () => {
    await submitRoomCode(customer, await startGuideCall(guide));
    await expect(customer.page.getByRole('dialog', { name: 'Guided by Powder Tours' })).toBeVisible();
    await customer.findButton('Add a photo').click();
    await customer.findButton('Take photo').click();
    await customer.findButton('Share with my guide').click();
    await expectPhoto(customerRow);
    await expectPhoto(findPin(guide, 'Customer'));
  });

  await test.step('the customer withdraws it', async () => {
    await customer.findButton(/Your guide has your photo/).click();
    await customer.findButton('Remove my photo').click();
    await expect(customerRow.locator('img')).toHaveCount(0);
  });

  await test.step('the guide mutes all and removes the customer', async () => {
    await guide.findButton('Mute all').click();
    await expect(customer.findText(/^Guide muted/)).toBeVisible();
    await customerRow.click();
    await guide.findButton(/^Remove/).click();
    await expect(guide.page.getByRole('alert').filter({ hasText: 'Customer' })).toBeVisible();
    await guide.findButton(/^Remove/).click();
    await expect(guide.findText('No customers yet')).toBeVisible();
  });

  await test.step('revocation ends the call and the session', async () => {
    await revokeGuide();
    await guide.findButton('OK').click();
    await openStaffFeature(guide, 'Guide Mode');
    await expect(guide.findText('You’ve been signed out')).toBeVisible();
  });
});

test('MC Broadcast: a message reaches Home by socket and by polling, is heard once, and is edited and stopped', async ({
  openPhone,
}) => {
  await setUpVenue('niseko-moiwa', 'Moiwa Lodge');
  const mc = await openPhone('MC', { storedValues: AT_MOIWA });
  const resortPreferences = { isLocationSendingOn: true, areAnnouncementsOn: true };
  const listener = await openPhone('Listener', { storedValues: { ...AT_MOIWA, resortPreferences } });

  await openStaffFeature(mc, 'MC Broadcast');
  await submitSecret(mc, 'Passcode', PASSCODE);
  await expect(mc.findText('Not an emergency channel')).toBeVisible();
  await previewMessage(mc, 'Night skiing opens\nat 16:00');
  await mc.findButton('Start broadcast').click();
  await expect(listener.findButton(/Moiwa Lodge.*Night skiing opens at 16:00/)).toBeVisible();

  await test.step('an edit changes the text and is not spoken', async () => {
    await mc.findButton('Edit message').click();
    await previewMessage(mc, 'Night skiing opens at 16:30');
    await mc.findButton('Update broadcast').click();
    await expect(listener.findText('Night skiing opens at 16:30')).toBeVisible();
    await expect
      .poll(() => listSpokenTexts(listener))
      .toEqual(['Announcement from Moiwa Lodge. Night skiing opens at 16:00']);
  });

  await test.step('Home polls when the socket is unreachable', async () => {
    await listener.page.routeWebSocket(/\/events$/, (socket) => socket.close());
    const poll = listener.page.waitForResponse(/\/broadcasts$/);
    await listener.relaunchApp();
    await poll;
    await listener.findButton(/Moiwa Lodge.*16:30/).click();
    await listener.findButton('Listen').click();
    await expect.poll(() => listSpokenTexts(listener)).toEqual(['Night skiing opens at 16:30']);
  });

  await mc.findButton('Stop broadcast').click();
  await expect(mc.findButton('Preview')).toBeVisible();
  await listener.setLocked(true);
  await listener.page.evaluate(() => window.yamabiko.runtime.resorts.setAnnouncements(false));
  await listener.setLocked(false);
  await expect(listener.findText('This broadcast has ended')).toBeVisible();
});

test('MC Broadcast: five wrong passcodes lock the screen, after a relaunch and for direct requests too', async ({
  openPhone,
}) => {
  const mc = await openPhone('MC');
  await openStaffFeature(mc, 'MC Broadcast');
  await exhaustAttempts(mc, 5);

  await mc.relaunchApp();
  await openStaffFeature(mc, 'MC Broadcast');

  const countdown = mc.page.getByRole('timer');
  await expect(countdown).toHaveText(/^0[345]:\d\d$/);
  await expect(countdown).not.toHaveText(await countdown.innerText());
  await expect(mc.findButton('Sign in')).toHaveCount(0);
  const { deviceToken } = await mc.page.evaluate(() => window.yamabiko.runtime.api.getCredentials());
  const headers = { Authorization: `Bearer ${deviceToken}` };
  const { venues } = await (await mc.page.request.get(`${getApiUrl()}/venues`, { headers })).json();
  const response = await mc.page.request.post(`${getApiUrl()}/venues/${venues[0].id}/session`, {
    headers,
    data: { passcode: PASSCODE },
  });
  expect(await response.json()).toMatchObject({ code: 'sign_in_locked' });
});
