import { offsetCoordinate } from '@/lib/geometry';

import { findMember, startCall } from './support/call';
import { CuttableProxy } from './support/CuttableProxy';
import { expect, getApiUrl, test } from './support/fixtures';
import { findPin, openMap, setPosition } from './support/location';
import type { Phone } from './support/Phone';

const OUTAGE_DURATION_MS = 30_000;
const ACE_GONDOLA_BOTTOM = { lat: 42.86145, lng: 140.69777 };

function getMemberId(phone: Phone, displayName: string): Promise<string | undefined> {
  return phone.page.evaluate(
    (name) => window.yamabiko.runtime.call.store.getState().members.find((member) => member.displayName === name)?.id,
    displayName,
  );
}

/** The times of the points that the phone has measured. */
function listMeasuredTimesMs(phone: Phone): Promise<number[]> {
  return phone.page.evaluate(() =>
    window.yamabiko.runtime.location.callLocation.getState().route.map(({ atMs }) => atMs),
  );
}

/** The times of the points in the server's database. */
async function listStoredTimesMs(phone: Phone, code: string): Promise<number[]> {
  const { deviceToken } = await phone.page.evaluate(() => window.yamabiko.runtime.api.getCredentials());
  const response = await fetch(`${getApiUrl()}/rooms/${code}/route`, {
    headers: { Authorization: `Bearer ${deviceToken}` },
  });
  const { points } = (await response.json()) as { points: { at: string }[] };
  return points.map(({ at }) => Date.parse(at));
}

test('Acceptance 12: after 30 s without a network the same member rejoins and the route is unbroken', async ({
  openPhone,
}) => {
  const proxy = new CuttableProxy(new URL(getApiUrl()));
  const host = await openPhone('Host');
  const guest = await openPhone('Guest', { apiUrl: await proxy.startListening() });
  try {
    const code = await startCall(host, guest);
    await expect.poll(() => listStoredTimesMs(guest, code)).not.toEqual([]);
    const memberId = await getMemberId(host, 'Guest');

    proxy.cutTraffic();
    const outage = new Promise((resolve) => setTimeout(resolve, OUTAGE_DURATION_MS));
    await expect(guest.findText('Reconnecting…')).toBeVisible();
    await expect(findMember(host, 'Guest', 'Reconnecting')).toBeVisible();
    await outage;
    const measuredTimesMs = await listMeasuredTimesMs(guest);
    const pendingPointCount = measuredTimesMs.length - (await listStoredTimesMs(guest, code)).length;
    proxy.restoreTraffic();

    await expect(guest.findText('Reconnecting…')).toBeHidden();
    await expect(findMember(host, 'Guest', 'Reconnecting')).toBeHidden();
    expect(await getMemberId(host, 'Guest')).toBe(memberId);
    expect(pendingPointCount).toBeGreaterThanOrEqual(2);
    await expect(async () => {
      expect(await listStoredTimesMs(guest, code)).toEqual(await listMeasuredTimesMs(guest));
    }).toPass({ timeout: 30_000 });
    const gapsMs = measuredTimesMs.slice(1).map((timeMs, index) => timeMs - measuredTimesMs[index]);
    expect(Math.max(...gapsMs)).toBeLessThan(19_000);
  } finally {
    proxy.stopListening();
  }
});

test('the map shows where a friend is, follows a drag, and returns to everyone', async ({ openPhone }) => {
  const [host, guest] = [await openPhone('Host'), await openPhone('Guest')];
  await setPosition(host, offsetCoordinate(ACE_GONDOLA_BOTTOM, 0, -320));
  await setPosition(guest, ACE_GONDOLA_BOTTOM);
  await startCall(host, guest);

  await openMap(host);

  await expect(host.findText(/Near Ace Gondola$/)).toBeVisible();
  await expect(host.page.getByRole('img', { name: '320 m north' })).toBeVisible();
  await expect(host.findText('© OpenStreetMap contributors')).toBeVisible();
  const getPinCenterX = async () => {
    const box = await findPin(host, 'Guest').boundingBox();
    return box ? Math.round(box.x + box.width / 2) : NaN;
  };
  await expect.poll(getPinCenterX).toBe(195);

  await host.page.mouse.move(60, 300);
  await host.page.mouse.down();
  await host.page.mouse.move(200, 300, { steps: 10 });
  await host.page.mouse.up();
  await expect.poll(getPinCenterX).toBeGreaterThan(280);

  await host.findButton('Show everyone').click();
  await expect.poll(getPinCenterX).toBe(195);
});

test('Delete my data removes the stored route', async ({ openPhone }) => {
  const host = await openPhone('Host');
  const code = await startCall(host);
  await expect.poll(() => listStoredTimesMs(host, code)).not.toEqual([]);

  await host.findButton('Hide call').click();
  await host.page.getByRole('tab', { name: 'Settings' }).click();
  await host.findButton('Delete my data').click();
  await host.findButton('Delete').click();

  await expect(host.findText('Your data was deleted')).toBeVisible();
  expect(await listStoredTimesMs(host, code)).toEqual([]);
});
