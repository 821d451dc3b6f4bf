import {
  enterCreatedRoom,
  expectCallScreen,
  findMember,
  holdTalk,
  releaseTalk,
  startCall,
  submitRoomCode,
} from './support/call';
import { expect, test } from './support/fixtures';
import { EARPHONES, type Phone } from './support/Phone';

async function completeOnboarding(phone: Phone): Promise<void> {
  await phone.findButton('Allow microphone').click();
  await expect(phone.findButton('Allow microphone')).toBeHidden();
  await phone.findButton('Not now').click();
}

async function enterName(phone: Phone): Promise<void> {
  await phone.page.getByRole('textbox', { name: 'Your name' }).fill(phone.name);
}

test('Acceptance 1: two fresh installs meet by room code and hear each other', async ({ openPhone }) => {
  const host = await openPhone('Host', { isFreshInstall: true, route: EARPHONES });
  await completeOnboarding(host);
  await host.findButton('Create room').click();
  await enterName(host);
  await host.findButton('Continue').click();
  const code = await enterCreatedRoom(host);

  const guest = await openPhone('Guest', { isFreshInstall: true, route: EARPHONES });
  await completeOnboarding(guest);
  await guest.findButton('Join room').click();
  await guest.page.getByRole('textbox', { name: 'Room code' }).pressSequentially(code.toLowerCase());
  await enterName(guest);
  await guest.findButton('Join').click();
  await expectCallScreen(guest);

  await expect(findMember(host, 'Guest')).toBeVisible();
  await expect(findMember(guest, 'Host')).toBeVisible();
  await host.setSpeaking(true);
  await guest.setSpeaking(true);
  await guest.expectToHear(host);
  await host.expectToHear(guest);
});

test('Acceptance 2: without earphones, only speech while the button is held is heard', async ({ openPhone }) => {
  const host = await openPhone('Host');
  const guest = await openPhone('Guest');
  await startCall(host, guest);

  await host.setSpeaking(true);
  await guest.expectNotToHear(host);

  await holdTalk(host);
  await expect(findMember(guest, 'Host', 'Talking')).toBeVisible();
  await guest.expectToHear(host);

  await releaseTalk(host);
  await expect(findMember(guest, 'Host', 'Standby')).toBeVisible();
  await guest.expectNotToHear(host);
});

test('a finger that slides off the talk button keeps holding it', async ({ openPhone }) => {
  const host = await openPhone('Host');
  const guest = await openPhone('Guest');
  await startCall(host, guest);

  await holdTalk(host);
  await expect(findMember(host, 'You', 'Talking')).toBeVisible();
  await host.page.mouse.move(2, 2, { steps: 5 });
  await host.setSpeaking(true);

  await guest.expectToHear(host);
});

test('earphones connected during a hold leave the microphone muted after the release', async ({ openPhone }) => {
  const host = await openPhone('Host');
  await startCall(host);
  await holdTalk(host);
  await expect(findMember(host, 'You', 'Talking')).toBeVisible();

  await host.setRoute(EARPHONES);
  await expect(host.findButton('Unmute')).toBeVisible();
  await releaseTalk(host);

  await expect(findMember(host, 'You', 'Muted')).toBeVisible();
});

test('Acceptance 6: a third phone sees "Room full" in a free room', async ({ openPhone }) => {
  const host = await openPhone('Host');
  const code = await startCall(host, await openPhone('Guest'));
  const third = await openPhone('Third');

  await submitRoomCode(third, code);

  await expect(third.findText('Room full')).toBeVisible();
  await expect(third.findText(/Ask the host to get a plan/)).toBeVisible();
  await expect(findMember(host, 'Third')).toBeHidden();
});
