import type { Cue } from '@/voice/cues';

import { countCues } from '../dev/fakes/countCues';
import { findMember, startCall } from './support/call';
import { openCamera, recordClip } from './support/camera';
import { expect, test, type OpenPhone } from './support/fixtures';
import { EARPHONES, type Phone } from './support/Phone';
import { grantPlan } from './support/plans';

/** Returns three phones in one call with open microphones. The first is on Camera. */
async function startFilmedCall(openPhone: OpenPhone): Promise<Phone[]> {
  const host = await openPhone('Host', { route: EARPHONES });
  const guests = [await openPhone('Guest', { route: EARPHONES }), await openPhone('Third', { route: EARPHONES })];
  await grantPlan(host, 'month5');
  await startCall(host, ...guests);
  await openCamera(host);
  return [host, ...guests];
}

async function expectCuePlayedOnce(phone: Phone, cue: Cue): Promise<void> {
  const readPlayback = () => phone.page.evaluate(() => window.yamabiko.audio.getPlayback());
  await expect
    .poll(async () => countCues(await readPlayback(), cue), { message: `${phone.name} plays ${cue}` })
    .toBe(1);
}

/** Decodes the newest file in the photo library, and returns how long it holds each talker's signal. */
function measureSavedVoicesMs(recorder: Phone, talkers: Phone[]): Promise<number[]> {
  return recorder.page.evaluate(
    (markersHz) => {
      const { photoLibrary, measureRecordedToneMs } = window.yamabiko.camera;
      return Promise.all(markersHz.map((markerHz) => measureRecordedToneMs(photoLibrary.savedUris.at(-1)!, markerHz)));
    },
    talkers.map(({ markerHz }) => markerHz),
  );
}

test('Acceptance 4: all three phones play the cue when a recording starts, and again when it stops', async ({
  openPhone,
}) => {
  const phones = await startFilmedCall(openPhone);
  const [host, guest] = phones;

  await host.findButton('Start recording').click();
  for (const phone of phones) await expectCuePlayedOnce(phone, 'recordingStart');
  await expect(findMember(guest, 'Host', '.*Recording')).toBeVisible();

  await host.findButton('Stop recording').click();
  for (const phone of phones) await expectCuePlayedOnce(phone, 'recordingStop');
  await expect(findMember(guest, 'Host', '.*Recording')).toBeHidden();
});

test('Acceptance 5: a clip holds only the local microphone with voices off, and everyone with voices on', async ({
  openPhone,
}) => {
  const phones = await startFilmedCall(openPhone);
  const [host, ...guests] = phones;
  const voicesSwitch = host.page.getByRole('switch', { name: 'Friends’ voices in the video' });
  for (const phone of phones) await phone.setSpeaking(true);
  for (const guest of guests) await host.expectToHear(guest);

  await voicesSwitch.click();
  await expect(voicesSwitch).not.toBeChecked();
  await recordClip(host);
  await expect(host.findText('Video saved to your photo library.')).toBeVisible();
  const [ownMs, ...guestsMs] = await measureSavedVoicesMs(host, phones);
  expect(ownMs).toBeGreaterThan(500);
  expect(guestsMs).toEqual([0, 0]);

  await voicesSwitch.click();
  await recordClip(host);
  expect(Math.min(...(await measureSavedVoicesMs(host, phones)))).toBeGreaterThan(500);
});
