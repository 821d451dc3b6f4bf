import type { MemberLocation } from '@/location/memberLocations';

import { FAKE_JPEG } from '../../dev/fakes/staff';
import { startTestCall } from '../../dev/fakes/testCall';
import { encodeJpegUri } from './customerPhotos';
import { groupCustomers } from './roster';

const PHOTO_URL = '/photos/1';
const ACCOUNT = {
  id: 'guide',
  token: 'session-token',
  email: 'guide@example.test',
  companyId: 'company',
  companyName: 'Tours',
  maxMembers: 12,
};

/** Returns once the customer's photo is announced to the guide, whose download gets `respond`'s response. */
async function startTour(respond: (request: Request) => Response = () => new Response(FAKE_JPEG)) {
  const { clock, server, phones, code } = await startTestCall([{ name: 'Guide' }, { name: 'Customer' }]);
  const [guide, customer] = phones;
  const { staff } = guide.runtime;
  guide.services.network.handleRoute(`GET ${PHOTO_URL}`, respond);
  staff.guide.saveSession(ACCOUNT);
  const room = server.getRoom(code);
  room.updateMember([...room.participants.values()][1], { photoUrl: PHOTO_URL });
  await clock.advanceTime(500);
  return { clock, guide, customer, staff };
}

it('downloads a shared photo with the guide’s session', async () => {
  const { staff } = await startTour(({ headers }) =>
    headers.get('Authorization') === 'Bearer session-token' ? new Response(FAKE_JPEG) : Response.error(),
  );

  expect(staff.customerPhotos.getState()).toEqual({ [PHOTO_URL]: encodeJpegUri(FAKE_JPEG) });
});

it.each([
  ['received no response', Response.error()],
  ['did not find a listed photo', Response.json({ code: 'photo_not_found', message: '' }, { status: 404 })],
])('retries a download that %s', async (_failure, failedResponse) => {
  const responses = [failedResponse, new Response(FAKE_JPEG)];
  const { clock, staff } = await startTour(() => responses.shift() as Response);
  expect(staff.customerPhotos.getState()).toEqual({});

  await clock.advanceTime(10_000);

  expect(staff.customerPhotos.getState()).toHaveProperty([PHOTO_URL]);
});

it('retries a download whose body never ends', async () => {
  const responses = [new Response(new ReadableStream()), new Response(FAKE_JPEG)];
  const { clock, staff } = await startTour(() => responses.shift() as Response);

  await clock.advanceTime(41_000);

  expect(staff.customerPhotos.getState()).toHaveProperty([PHOTO_URL]);
});

it('drops the photo of a customer who leaves', async () => {
  const { clock, customer, staff } = await startTour();

  customer.call.leaveCall();
  await clock.advanceTime(500);

  expect(staff.customerPhotos.getState()).toEqual({});
});

it('clears the token and the photos at sign-out, without signal too', async () => {
  const { clock, guide, staff } = await startTour();
  expect(await guide.services.secureStorage.getItem('guideSession')).toContain('session-token');
  guide.services.network.setSignal(false);

  staff.guide.signOut();
  await clock.advanceTime(0);

  expect(await guide.services.secureStorage.getItem('guideSession')).not.toContain('session-token');
  expect(staff.customerPhotos.getState()).toEqual({});
});

it('lists customers out of contact apart, longest silence first', () => {
  const locations = [
    { displayName: 'Guide', connection: 'connected', isSelf: true },
    { displayName: 'Present', connection: 'connected' },
    { displayName: 'Recent', connection: 'reconnecting', lastSeen: '2027-01-15T01:09:00Z' },
    { displayName: 'Missing', connection: 'outOfContact', lastSeen: '2027-01-15T01:00:00Z' },
  ].map((member) => ({ member }) as MemberLocation);

  expect(groupCustomers(locations)).toEqual({ outOfContact: [locations[3], locations[2]], inContact: [locations[1]] });
});
