import type { Pairing } from '@/pocket/externalButtonState';

import { expect, test } from '../support/fixtures';
import { openExternalButtonScreen, pairSmartButton, setButtonPressed } from '../support/pocket';
import { captureScreen } from '../support/screenshots';

const BUTTON = { id: 'pryme', name: 'PTT-Z', advertisedServiceUuids: ['FFE0'] };
const DEVICES = [BUTTON, { id: 'watch', name: 'Multisport Watch 965 with a long name', advertisedServiceUuids: [] }];

// These steps time out, so they are set directly and hold still for every variant.
const PAIRING_STEPS: Record<string, Pairing> = {
  'scanning-empty': { step: 'scanning', devices: [] },
  scanning: { step: 'scanning', devices: DEVICES },
  scanned: { step: 'scanned', devices: DEVICES },
  'nothing-found': { step: 'scanned', devices: [] },
  'bluetooth-off': { step: 'unavailable', problem: 'off' },
  'bluetooth-denied': { step: 'unavailable', problem: 'denied' },
  'bluetooth-unsupported': { step: 'unavailable', problem: 'unsupported' },
  connecting: { step: 'connecting', device: BUTTON },
  confirming: { step: 'confirming', device: BUTTON },
  teaching: { step: 'teaching' },
  'scan-failed': { step: 'failed', failure: 'scanFailed' },
  'connection-failed': { step: 'failed', failure: 'connectionFailed' },
  'not-a-button': { step: 'failed', failure: 'notAButton' },
  'no-press': { step: 'failed', failure: 'noPress' },
  'no-key': { step: 'failed', failure: 'noKey' },
};

test('pairing steps', async ({ openPhone }) => {
  const phone = await openPhone('Host');
  await openExternalButtonScreen(phone);
  await captureScreen(phone, 'button-choice');
  for (const [name, pairing] of Object.entries(PAIRING_STEPS)) {
    await phone.page.evaluate(
      (value) => window.yamabiko.runtime.pocket.externalButton.store.setState({ pairing: value }),
      pairing,
    );
    await captureScreen(phone, `button-${name}`);
  }
});

test('paired smart button', async ({ openPhone }) => {
  const phone = await openPhone('Host');
  await openExternalButtonScreen(phone);
  await pairSmartButton(phone);
  await captureScreen(phone, 'button-works');
  await setButtonPressed(phone, true);
  await captureScreen(phone, 'button-held');
  await phone.page.evaluate(() => window.yamabiko.pocket.bluetooth.setInRange(false));
  await captureScreen(phone, 'button-out-of-range');
  await phone.page.evaluate(() => window.yamabiko.pocket.bluetooth.setState('denied'));
  await captureScreen(phone, 'button-paired-denied');
  await phone.findButton('Forget this button').click();
  await expect(phone.findButton('Forget')).toBeVisible();
  await captureScreen(phone, 'button-forget');
});

test('taught keyboard key', async ({ openPhone }) => {
  const phone = await openPhone('Host');
  await openExternalButtonScreen(phone);
  await phone.findButton(/^Teach a remote key/).click();
  await expect(phone.findText('Press the key')).toBeVisible();
  await phone.page.keyboard.press('F2');
  await phone.findButton('Back').click();
  await captureScreen(phone, 'button-settings-row');
  await phone.findButton(/^External button/).click();
  await captureScreen(phone, 'button-key');
});
