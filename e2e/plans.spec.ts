import { expectCallScreen, findMember, holdTalk, startCall, submitRoomCode } from './support/call';
import { expect, test } from './support/fixtures';
import { EARPHONES } from './support/Phone';
import { createUsage, openPlans } from './support/plans';

test('Acceptance 3: All mutes the two earphone members and leaves the push-to-talk member alone', async ({
  openPhone,
}) => {
  const host = await openPhone('Host', { route: EARPHONES });
  const earphoneGuest = await openPhone('Earphones', { route: EARPHONES });
  const speakerGuest = await openPhone('Speaker');
  await openPlans(host);
  await host.findButton('Get the 24-hour pass').click();
  await expect(host.findText('Your plan is active.')).toBeVisible();
  await host.findButton('Back').click();
  await startCall(host, earphoneGuest, speakerGuest);
  await earphoneGuest.setSpeaking(true);
  await speakerGuest.expectToHear(earphoneGuest);

  await host.findButton('Mute all').click();

  await expect(findMember(speakerGuest, 'Host', 'Muted')).toBeVisible();
  await expect(findMember(speakerGuest, 'Earphones', 'Muted')).toBeVisible();
  await speakerGuest.expectNotToHear(earphoneGuest);
  await speakerGuest.setSpeaking(true);
  await holdTalk(speakerGuest);
  await host.expectToHear(speakerGuest);
});

test('Acceptance 7: three ads add 45 minutes and disable the watch-ad button', async ({ openPhone }) => {
  const phone = await openPhone('Visitor');
  await openPlans(phone);

  for (const remainingAdCount of [3, 2, 1]) {
    await phone.findButton(`Watch an ad for 15 min · ${remainingAdCount} left`).click();
  }

  await expect(phone.findButton('No ads left today')).toBeDisabled();
  await expect(phone.findText('of 75 min left')).toBeVisible();
  await phone.relaunchApp();
  await expect(phone.findButton('75 min left')).toBeVisible();
});

test('a purchase resumes a call that ran out of minutes and raises its room size', async ({ openPhone }) => {
  const host = await openPhone('Host', { route: EARPHONES, storedValues: createUsage(1) });
  const guest = await openPhone('Guest');
  const thirdPhone = await openPhone('Third');
  const code = await startCall(host, guest);
  await expect(findMember(guest, 'Host', 'Out of minutes')).toBeVisible();

  await host.findButton('Get more minutes').click();
  await host.findButton('Get the 24-hour pass').click();

  await host.setSpeaking(true);
  await guest.expectToHear(host);
  await submitRoomCode(thirdPhone, code);
  await expectCallScreen(thirdPhone);
});

test('restoring moves a plan to a new phone', async ({ openPhone }) => {
  const oldPhone = await openPhone('Old');
  const newPhone = await openPhone('New');
  await openPlans(oldPhone);
  await oldPhone.findButton('Get the 24-hour pass').click();
  await expect(oldPhone.findText('Your plan is active.')).toBeVisible();
  const receipts = await oldPhone.page.evaluate(() => window.yamabiko.plans.billing.receipts);
  await newPhone.page.evaluate((values) => window.yamabiko.plans.billing.receipts.push(...values), receipts);

  await openPlans(newPhone);
  await newPhone.findButton('Restore purchases').click();

  await expect(newPhone.findText('Plan restored')).toBeVisible();
  await oldPhone.relaunchApp();
  await expect(oldPhone.findButton('30 min left')).toBeVisible();
});

test('a build with no store offers no purchase or ad and says so', async ({ openPhone }) => {
  const phone = await openPhone('Visitor', { isStoreConnected: false });

  await openPlans(phone);

  await expect(phone.findText('Plans aren’t on sale yet')).toBeVisible();
  await expect(phone.findText(await phone.getDeviceId())).toBeVisible();
  await expect(phone.findButton(/Watch an ad|Get the|Restore/)).toHaveCount(0);
});
