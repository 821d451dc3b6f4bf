import { startCall } from './support/call';
import { bringIntoRange, closeSheet, expectEveryoneLinked, pairWith, switchDirectModeOn } from './support/direct';
import { expect, test } from './support/fixtures';
import { EARPHONES } from './support/Phone';
import { grantPlan } from './support/plans';

test('three paired phones hear each other with the server cut off, and resume from Home', async ({ openPhone }) => {
  test.slow();
  const phones = [];
  for (const name of ['Host', 'Second', 'Third']) phones.push(await openPhone(name, { route: EARPHONES }));
  const [host, second, third] = phones;
  await bringIntoRange(phones);
  await grantPlan(host, 'month5');
  await startCall(host, second, third);

  await test.step('each pair pairs once', async () => {
    for (const phone of phones) await switchDirectModeOn(phone);
    for (const phone of phones) {
      for (const peer of phones.filter((other) => other !== phone)) await pairWith(phone, peer);
      await closeSheet(phone);
    }
    for (const phone of phones) await expectEveryoneLinked(phone);
  });

  await test.step('the call goes on without signal', async () => {
    for (const phone of phones) await phone.setSignal(false);
    for (const talker of phones) {
      await talker.setSpeaking(true);
      await Promise.all(phones.filter((phone) => phone !== talker).map((listener) => listener.expectToHear(talker)));
      await talker.setSpeaking(false);
    }
    await expect(host.findText('Direct')).toBeVisible();
    await expect(host.findText('Reconnecting…')).toBeHidden();
  });

  await test.step('a relaunched phone resumes with no new pairing', async () => {
    await third.relaunchApp();
    await third.setSignal(false);
    await third.findButton(/Resume with Direct Mode/).click();
    await expectEveryoneLinked(third);
    await host.setSpeaking(true);
    await third.expectToHear(host);
  });
});
