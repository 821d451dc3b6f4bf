import { joinRoom, startCall } from '../support/call';
import {
  bringIntoRange,
  closeSheet,
  expectEveryoneLinked,
  expectPairButton,
  pairWith,
  switchDirectModeOn,
} from '../support/direct';
import { expect, test } from '../support/fixtures';
import { grantPlan } from '../support/plans';
import { captureScreen } from '../support/screenshots';

test('Direct Mode from off to linked, and resuming', async ({ openPhone }) => {
  const host = await openPhone('Host');
  const guest = await openPhone('Guest with long name');
  await bringIntoRange([host, guest]);
  await startCall(host, guest);

  await host.findButton(/Direct Mode/).click();
  await captureScreen(host, 'direct-sheet-off');
  await host.page.getByRole('dialog').getByRole('switch').click();
  await switchDirectModeOn(guest);
  await expectPairButton(host, guest);
  await captureScreen(host, 'direct-sheet-pairing');
  await closeSheet(guest);
  await captureScreen(guest, 'direct-card-pairing');
  await pairWith(host, guest);
  await captureScreen(host, 'direct-sheet-waiting');

  await guest.findButton(/Direct Mode/).click();
  await pairWith(guest, host);
  await captureScreen(host, 'direct-sheet-linked');
  await closeSheet(host);
  await host.setSignal(false);
  await expectEveryoneLinked(host);
  await captureScreen(host, 'direct-card-linked');

  await host.page.evaluate(() => window.yamabiko.direct.setInRange(false));
  await host.findButton(/Direct Mode/).click();
  await expect(host.findText('Searching')).toBeVisible();
  await captureScreen(host, 'direct-sheet-searching');

  await host.page.getByRole('dialog').getByRole('switch').click();
  await expect(host.findButton('Forget paired phones')).toBeVisible();
  await captureScreen(host, 'direct-sheet-forget');

  await host.relaunchApp();
  await host.setSignal(false);
  await captureScreen(host, 'direct-resume');
});

test('Direct Mode alone, then with the radio off', async ({ openPhone }) => {
  const host = await openPhone('Host');
  const code = await startCall(host);
  await host.page.evaluate(() => (window.yamabiko.direct.peerTransport.isRadioOff = true));

  await switchDirectModeOn(host);
  await captureScreen(host, 'direct-sheet-alone');

  await joinRoom(await openPhone('Guest'), code);
  await expect(host.findText('Can’t look for phones')).toBeVisible();
  await captureScreen(host, 'direct-sheet-radio-off');
  await closeSheet(host);
  await captureScreen(host, 'direct-card-radio-off');

  await host.page.evaluate(() => window.yamabiko.runtime.direct.pairings.setState({ identity: null }));
  await host.findButton(/Direct Mode/).click();
  await captureScreen(host, 'direct-sheet-unsupported');
});

test('Direct Mode where it cannot work', async ({ openPhone }) => {
  const host = await openPhone('Host');
  await grantPlan(host, 'month5');
  const code = await startCall(host, await openPhone('Second'), await openPhone('Android', { platform: 'android' }));

  await host.page.evaluate(() => (window.yamabiko.direct.peerTransport.permission = 'denied'));
  await switchDirectModeOn(host);
  await captureScreen(host, 'direct-sheet-permission');
  await host.page.evaluate(() => (window.yamabiko.direct.peerTransport.permission = 'granted'));
  await host.page.getByRole('dialog').getByRole('switch').click();
  await captureScreen(host, 'direct-sheet-members');
  await closeSheet(host);

  await joinRoom(await openPhone('Fourth'), code);
  await captureScreen(host, 'direct-card-too-many');
});
