import { findMember, startCall } from './support/call';
import { expect, test } from './support/fixtures';
import { EARPHONES, type Phone } from './support/Phone';
import { openExternalButtonScreen, pairSmartButton, setButtonPressed } from './support/pocket';

function pollLiveStatus(phone: Phone) {
  return expect.poll(() => phone.page.evaluate(() => window.yamabiko.pocket.liveStatus.content));
}

test('Acceptance 8: the external button mutes a locked phone, and the live status shows it', async ({ openPhone }) => {
  const host = await openPhone('Host', { route: EARPHONES });
  const guest = await openPhone('Guest');
  await openExternalButtonScreen(host);
  await pairSmartButton(host);
  await host.relaunchApp();
  await startCall(host, guest);
  await host.setLocked(true);
  await host.setSpeaking(true);
  await guest.expectToHear(host);
  await pollLiveStatus(host).toMatchObject({ title: 'Mic on', detail: '2 people · Connected' });

  await setButtonPressed(host, true);
  await setButtonPressed(host, false);

  await pollLiveStatus(host).toMatchObject({ title: 'Muted', microphone: 'muted' });
  await expect(findMember(guest, 'Host', 'Muted')).toBeVisible();
  await guest.expectNotToHear(host);

  await setButtonPressed(host, true);
  await setButtonPressed(host, false);

  await pollLiveStatus(host).toMatchObject({ title: 'Mic on' });
  await guest.expectToHear(host);
});

test('a phone call puts a locked member on hold for the room until it ends', async ({ openPhone }) => {
  const host = await openPhone('Host', { route: EARPHONES });
  const guest = await openPhone('Guest');
  await startCall(host, guest);
  await host.setLocked(true);
  await host.setSpeaking(true);

  await host.page.evaluate(() => window.yamabiko.audio.setInterrupted(true));
  await expect(findMember(guest, 'Host', 'On hold')).toBeVisible();

  await host.page.evaluate(() => window.yamabiko.audio.setInterrupted(false));
  await guest.expectToHear(host);
});
