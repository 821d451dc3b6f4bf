import { type Coordinate, getBoundsAround, getDistanceM, offsetCoordinate } from '@/lib/geometry';

import { holdTalk, joinRoom, releaseTalk, startCall } from '../support/call';
import { expect, test } from '../support/fixtures';
import { findPin, openMap, setPosition } from '../support/location';
import type { Phone } from '../support/Phone';
import { grantPlan } from '../support/plans';
import { captureScreen } from '../support/screenshots';
import { buildMember, buildOwnMember, showCallState } from './callStates';

/** Runs, and all of Hakuba, appear only after `npm run build:map`. */
const NISEKO = { lat: 42.8648, lng: 140.6905 };
const HAKUBA = { lat: 36.7025, lng: 137.828 };
const TOKYO = { lat: 35.6812, lng: 139.7671 };

interface Placement {
  eastM: number;
  northM: number;
  ageS?: number;
}

/** The longest run near `center` as far as its vertex nearest to `center`, or a straight line without tiles. */
async function findRoutePath({ page }: Phone, center: Coordinate): Promise<Coordinate[]> {
  const features = await page.evaluate(
    (bounds) => window.yamabiko.runtime.location.skiMap.findFeatures(bounds),
    getBoundsAround(center, 40),
  );
  const paths = features
    .filter(({ kind }) => kind === 'run')
    .map(({ path }) => {
      const distancesM = path.map((vertex) => getDistanceM(vertex, center));
      return path.slice(0, distancesM.indexOf(Math.min(...distancesM)) + 1);
    });
  const fallbackPath = [offsetCoordinate(center, -500, 400), offsetCoordinate(center, -150, 200), center];
  return [fallbackPath, ...paths].sort((first, second) => second.length - first.length)[0];
}

/** Sets what `host` knows of everyone's position, since a real route or an old pin takes minutes to arise. */
async function stageMap(host: Phone, center: Coordinate, placements: Placement[]): Promise<void> {
  const path = await findRoutePath(host, center);
  const positions = [
    { ...path[path.length - 1], ageS: 0 },
    ...placements.map(({ eastM, northM, ageS = 0 }) => ({ ...offsetCoordinate(center, eastM, northM), ageS })),
  ];
  await host.page.evaluate(
    (staged) => {
      const { call, location } = window.yamabiko.runtime;
      const toFix = ({ lat, lng }: Coordinate, ageS: number) => ({
        lat,
        lng,
        accuracyM: 8,
        atMs: call.getServerTimeMs() - ageS * 1000,
      });
      const { members } = call.store.getState();
      location.callLocation.setState({
        route: staged.path.map((vertex, index) => toFix(vertex, (staged.path.length - index) * 10)),
        fixes: Object.fromEntries(
          staged.positions.map((position, index) => [members[index].participantId, toFix(position, position.ageS)]),
        ),
      });
    },
    { path, positions },
  );
}

test('Call Map', async ({ openPhone }) => {
  const host = await openPhone('Host');
  const guests = [await openPhone('Skier'), await openPhone('Rider'), await openPhone('Backcountry Explorer')];
  for (const phone of [host, ...guests]) await setPosition(phone, null);
  await grantPlan(host, 'month5');
  await startCall(host, ...guests);
  await openMap(host);

  await holdTalk(guests[0]);
  await guests[0].setSpeaking(true);
  await stageMap(host, NISEKO, [
    { eastM: -850, northM: 350 },
    { eastM: 480, northM: 260, ageS: 250 },
    { eastM: -1100, northM: 1150, ageS: 45 },
  ]);
  await expect(findPin(host, 'Rider')).toBeVisible();
  await captureScreen(host, 'map-niseko');
  await releaseTalk(guests[0]);

  await stageMap(host, HAKUBA, [
    { eastM: -900, northM: -250 },
    { eastM: 650, northM: 300 },
    { eastM: -200, northM: 750, ageS: 400 },
  ]);
  await captureScreen(host, 'map-hakuba');

  await stageMap(host, TOKYO, [
    { eastM: 4, northM: 2 },
    { eastM: -20, northM: 15 },
    { eastM: 30, northM: -40 },
  ]);
  await captureScreen(host, 'map-grid-overlapping-pins');

  await stageMap(host, NISEKO, [{ eastM: -400, northM: 300, ageS: 310 }]);
  await host.setSignal(false);
  await expect(host.findText('Reconnecting…')).toBeVisible();
  await host.findButton('Hide the member list').click();
  await captureScreen(host, 'map-reconnecting-collapsed');
});

test('Call Map without a position', async ({ openPhone }) => {
  const [host, guest] = [await openPhone('Host'), await openPhone('Skier')];
  await setPosition(host, null);
  await setPosition(guest, NISEKO);
  const code = await startCall(host);
  await openMap(host);
  await captureScreen(host, 'map-searching-alone');

  await joinRoom(guest, code);
  await host.page.evaluate(() => window.yamabiko.location.setPermissions({ foreground: 'blocked' }));
  await expect(findPin(host, 'Skier')).toBeVisible();
  await captureScreen(host, 'map-permission-denied');

  await host.page.evaluate(() => window.yamabiko.location.setPermissions({ foreground: 'granted' }));
  await host.page.evaluate(() => window.yamabiko.location.setSwitchedOn(false));
  await expect(host.findButton(/Try again/)).toBeVisible();
  await captureScreen(host, 'map-location-off');

  await host.page.evaluate((position) => window.yamabiko.location.setPosition(position, 900), NISEKO);
  await host.page.evaluate(() => window.yamabiko.location.setSwitchedOn(true));
  await expect(host.findText('Your location is rough')).toBeVisible();
  await captureScreen(host, 'map-approximate');
});

test('Call Map with twelve members', async ({ openPhone }) => {
  const host = await openPhone('Host');
  const guests = Array.from({ length: 11 }, (_, index) => buildMember(`Skier ${index + 1}`));
  await setPosition(host, null);
  await showCallState(host, { members: [buildOwnMember({ muteState: 'ptt' }), ...guests] });
  await openMap(host);

  await stageMap(
    host,
    NISEKO,
    guests.map((_, index) => ({ eastM: -70 * index, northM: 90 * (index % 4), ageS: 20 * index })),
  );
  await captureScreen(host, 'map-twelve-members');
});

test('Location settings', async ({ openPhone }) => {
  const phone = await openPhone('Host');
  await phone.page.evaluate(() => window.yamabiko.location.setPromptAnswer('blocked'));
  await phone.page.getByRole('tab', { name: 'Settings' }).click();

  await phone.page.getByRole('switch', { name: /Keep sharing with screen off/ }).click();
  await expect(phone.findButton('Continue')).toBeVisible();
  await captureScreen(phone, 'settings-always');
  await phone.findButton('Continue').click();
  await expect(phone.findButton('Open Settings')).toBeVisible();
  await captureScreen(phone, 'settings-always-refused');
  await phone.findButton('Not now').click();

  await phone.setSignal(false);
  await phone.findButton('Delete my data').click();
  await phone.findButton('Delete').click();
  await expect(phone.findText(/Try again when you have signal/)).toBeVisible();
  await captureScreen(phone, 'settings-delete-data-offline');
});
