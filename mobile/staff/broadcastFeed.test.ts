import { createRuntime } from '@/runtime/createRuntime';

import { FakeClock } from '../../dev/fakes/FakeClock';
import { createFakeServices } from '../../dev/fakes/services';
import { BROADCAST_DURATION_MS, buildAlert } from '../../dev/fakes/testBroadcast';

const RESORT_ID = 'niseko-united';
const POLL_ROUTE = `GET /resorts/${RESORT_ID}/broadcasts`;

async function startPhone({ areAnnouncementsOn = false } = {}) {
  const clock = new FakeClock();
  const services = await createFakeServices({ clock });
  const runtime = await createRuntime(services);
  runtime.resorts.preferences.setState({ areAnnouncementsOn });
  const listTexts = () => runtime.staff.broadcastFeed.getState().broadcasts?.map(({ text }) => text);
  return { clock, services, notifier: services.notifier, runtime, listTexts };
}

it('follows the selected resort only', async () => {
  const { notifier, runtime, listTexts } = await startPhone();
  notifier.fireNotification(RESORT_ID, buildAlert('Hello'));
  expect(listTexts()).toEqual(['Hello']);

  runtime.resorts.selectResort('kiroro');

  expect(listTexts()).toBeUndefined();
  expect(notifier.listTopics()).toEqual(['kiroro']);
});

it('ends a broadcast on the server’s clock without another alert', async () => {
  const { clock, notifier, listTexts } = await startPhone();
  notifier.fireNotification(RESORT_ID, buildAlert('Hello', BROADCAST_DURATION_MS - 10_000));
  await clock.advanceTime(9000);
  expect(listTexts()).toEqual(['Hello']);

  await clock.advanceTime(2000);

  expect(listTexts()).toEqual([]);
});

it('ignores an alert older than the last one', async () => {
  const { notifier, listTexts } = await startPhone();
  notifier.fireNotification(RESORT_ID, buildAlert(null, 2000));

  notifier.fireNotification(RESORT_ID, buildAlert('Stopped', 1000));

  expect(listTexts()).toEqual([]);
});

it('polls every 30 s while the notifier is unreachable, and no longer', async () => {
  const { clock, services, notifier, listTexts } = await startPhone();
  let pollCount = 0;
  services.network.handleRoute(POLL_ROUTE, () => Response.json(buildAlert(`Poll ${++pollCount}`)));

  notifier.fireOutage();
  await clock.advanceTime(31_000);
  expect(listTexts()).toEqual(['Poll 2']);

  notifier.fireNotification(RESORT_ID, buildAlert('Alert', 1000));
  await clock.advanceTime(31_000);
  expect(pollCount).toBe(2);
});

it('speaks a broadcast once, through an edit and a relaunch', async () => {
  const { clock, services, notifier } = await startPhone({ areAnnouncementsOn: true });
  notifier.fireNotification(RESORT_ID, buildAlert('Lifts close at four'));
  await clock.advanceTime(10_000);

  await createRuntime(services);
  notifier.fireNotification(RESORT_ID, buildAlert('Lifts close at five', 1000));
  await clock.advanceTime(10_000);

  expect(services.speech.utterances.map(({ text }) => text)).toEqual([
    'Announcement from Main Stage. Lifts close at four',
  ]);
});

it.each([
  ['stopped', null, []],
  ['edited', 'Corrected', ['Announcement from Main Stage. Corrected']],
])('follows a broadcast that is %s while it waits to be spoken', async (_change, nextText, expectedTexts) => {
  const { clock, services, notifier, runtime } = await startPhone({ areAnnouncementsOn: true });
  void runtime.resorts.announceText('Earlier');
  notifier.fireNotification(RESORT_ID, buildAlert('Mistaken'));

  notifier.fireNotification(RESORT_ID, buildAlert(nextText, 1000));
  await clock.advanceTime(10_000);

  expect(services.speech.utterances.map(({ text }) => text)).toEqual(['Earlier', ...expectedTexts]);
});

it('speaks nothing with announcements off', async () => {
  const { clock, services, notifier } = await startPhone();

  notifier.fireNotification(RESORT_ID, buildAlert('Hello'));
  await clock.advanceTime(10_000);

  expect(services.speech.utterances).toEqual([]);
});

it.each([
  [false, []],
  [true, [RESORT_ID]],
])('in the background with announcements %s, listens to %j', async (areAnnouncementsOn, expectedTopics) => {
  const { services, notifier } = await startPhone({ areAnnouncementsOn });

  services.appState.setForeground(false);

  expect(notifier.listTopics()).toEqual(expectedTopics);
});
