import type { JoinPayload, MemberStatus, Position } from '@/call/protocol/messages';

import { createVoiceBody, FIRST_JOIN_SEQUENCE } from './realtime/ContractClient';
import { setUpContractServer, startFakeServer, startGoServer } from './realtime/contractServers';

/** Of a device's second join. */
const joinSequence = FIRST_JOIN_SEQUENCE + 1;
const STATUS: MemberStatus = {
  onHold: false,
  outOfMinutes: false,
  listenOnly: false,
  directMode: false,
  requestedProfile: 'good',
};

describe.each([
  ['FakeRealtimeServer', startFakeServer],
  ['the Go server', startGoServer],
])('%s', (_name, startServer) => {
  const { grantPlan, sendRequest, openClient, requestJoin, joinRoom, startPair } = setUpContractServer(startServer);

  test('a join lists the members in order, with defaults, and describes the room', async () => {
    const { code, guest } = await startPair();

    const defaults = { connection: 'connected', muteState: 'ptt', pttHeld: false, recording: false, status: STATUS };
    expect(guest.accepted).toMatchObject({
      members: [
        { displayName: 'Host', isHost: true, ...defaults },
        { displayName: 'Guest', isHost: false, ...defaults },
      ],
      room: { code, planTier: 'free', maxMembers: 2, metered: true, directMode: false, directKey: { version: 1 } },
      positions: [],
    });
  });

  test.each<[string, string | null, Partial<JoinPayload>]>([
    ['room_full', null, {}],
    ['room_not_found', 'ZZZZZZ', {}],
    ['unauthenticated', null, { deviceToken: 'forged' }],
    ['invalid_display_name', null, { displayName: 'x'.repeat(21) }],
  ])('a join is rejected with %s', async (reason, otherCode, fields) => {
    const { code } = await startPair();

    const third = await requestJoin(otherCode ?? code, fields);

    expect(await third.takeFinalRejection()).toEqual([reason, 4000]);
  });

  test('a frame before the join is rejected', async () => {
    const client = await openClient((await startPair()).code);
    await client.takeEvent('open');

    client.sendVoice(1);

    expect(await client.takeFinalRejection()).toEqual(['join_required', 4000]);
  });

  test('a newer join of a device replaces its socket and keeps its id', async () => {
    const { code, guest } = await startPair();

    const rejoined = await joinRoom(code, { joinSequence }, guest.credentials);

    expect(rejoined.member.id).toBe(guest.member.id);
    expect((await guest.takeEvent('close')).code).toBe(4001);
  });

  test('an older join of a device is rejected', async () => {
    const { code, guest } = await startPair({ joinSequence });

    const delayed = await requestJoin(code, { joinSequence: joinSequence - 1 }, guest.credentials);

    expect(await delayed.takeFinalRejection()).toEqual(['stale_join', 4000]);
  });

  test('a closed socket shows as reconnecting and releases push-to-talk', async () => {
    const { host, guest } = await startPair({ pttHeld: true });

    guest.socket.close();

    expect((await host.takeEvent('memberUpdated')).payload).toMatchObject({
      connection: 'reconnecting',
      pttHeld: false,
    });
  });

  test('a leave unlists the member, who keeps the participant id on return', async () => {
    const { code, host, guest } = await startPair();
    const { id: memberId, participantId } = guest.member;

    guest.sendMessage({ type: 'leave', payload: {} });

    expect((await host.takeEvent('memberRemoved')).payload).toEqual({ memberId, participantId, reason: 'left' });
    expect((await guest.takeEvent('close')).code).toBe(1000);
    expect((await joinRoom(code, { joinSequence }, guest.credentials)).member.participantId).toBe(participantId);
  });

  test('only voice sent while push-to-talk is held is relayed, unchanged', async () => {
    const { host, guest } = await startPair();

    guest.sendVoice(1);
    guest.sendMessage({ type: 'ptt', payload: { held: true } });
    guest.sendVoice(2);

    const relayed = await host.takeEvent('relayedVoice');
    expect([relayed.voiceId, ...relayed.body]).toEqual([guest.member.voiceId, ...createVoiceBody(2)]);
  });

  test('push-to-talk is reported to the others but not echoed', async () => {
    const { host, guest } = await startPair();

    guest.sendMessage({ type: 'ptt', payload: { held: true } });
    expect((await host.takeEvent('memberUpdated')).payload.pttHeld).toBe(true);

    await guest.waitUntilHandled();
    expect(guest.events).toEqual([]);
  });

  test('a member on hold receives no voice', async () => {
    const { host, guest } = await startPair({ status: { ...STATUS, onHold: true } });
    host.sendMessage({ type: 'mute', payload: { state: 'open' } });
    host.sendVoice(1);
    await host.waitUntilHandled();

    guest.sendMessage({ type: 'status', payload: STATUS });
    await guest.waitUntilHandled();
    host.sendVoice(2);

    expect([...(await guest.takeEvent('relayedVoice')).body]).toEqual([...createVoiceBody(2)]);
  });

  test('acknowledgements and pongs count dropped voice too', async () => {
    const { guest } = await startPair();

    [1, 2, 3].forEach((sequence) => guest.sendVoice(sequence, sequence === 3));

    await guest.takeEvent('ack', ({ voiceCount }) => voiceCount === 3);
    const pong = await guest.waitUntilHandled();
    expect(pong).toMatchObject({ pingId: 7, voiceCount: 3 });
    expect(pong.serverTimeMs).toBeGreaterThanOrEqual(guest.accepted.serverTimeMs);
  });

  test('an All names its sender and mutes the open members', async () => {
    const { host, guest } = await startPair({ muteState: 'open' });

    host.sendMessage({ type: 'muteAll', payload: { id: 'all-1' } });

    expect((await guest.takeEvent('muteAll')).payload).toEqual({
      id: 'all-1',
      memberId: host.member.id,
      displayName: 'Host',
    });
    expect((await host.takeEvent('memberUpdated')).payload).toMatchObject({ displayName: 'Guest', muteState: 'muted' });
  });

  test.each([
    ['', 'muted'],
    ['all-1', 'open'],
    [undefined, 'open'],
  ])('after an All, an open join with lastMuteAllId %p is %s', async (lastMuteAllId, expected) => {
    const { code, host, guest } = await startPair();
    host.sendMessage({ type: 'muteAll', payload: { id: 'all-1' } });
    await host.takeEvent('muteAll');

    const rejoined = await joinRoom(code, { joinSequence, muteState: 'open', lastMuteAllId }, guest.credentials);

    expect([rejoined.member.muteState, rejoined.accepted.lastMuteAll?.id]).toEqual([expected, 'all-1']);
  });

  test('a position is relayed, acknowledged and shown at the next join', async () => {
    const { code, host, guest, createPosition } = await startPair();
    const position = createPosition(1000);

    guest.sendMessage({ type: 'loc', payload: position });

    const { payload: relayed } = await host.takeEvent('loc');
    expect({ ...relayed, at: new Date(relayed.at).toISOString() }).toEqual({ memberId: guest.member.id, ...position });
    expect((await guest.takeEvent('locAck')).payload).toEqual({ atMs: [Date.parse(position.at)] });
    expect((await joinRoom(code, { joinSequence }, host.credentials)).accepted.positions).toEqual([relayed]);
  });

  test('of a backlog every point is acknowledged, and each accurate, possible one is stored once', async () => {
    const { code, guest, createPosition } = await startPair();
    const storable = createPosition(3000);
    const points = [storable, storable, createPosition(2000, { accuracyM: 500 }), createPosition(1000, { lat: 91 })];

    guest.sendMessage({ type: 'locBatch', payload: { points } });

    const pendingTimesMs = new Set(points.map(({ at }) => Date.parse(at)));
    while (pendingTimesMs.size > 0)
      (await guest.takeEvent('locAck')).payload.atMs.forEach((atMs) => pendingTimesMs.delete(atMs));
    const route = await sendRequest<{ points: Position[] }>(
      'GET',
      `/rooms/${code}/route`,
      guest.credentials.deviceToken,
    );
    expect(route.points.map(({ at }) => Date.parse(at))).toEqual([Date.parse(storable.at)]);
    expect((await guest.takeEvent('requestRejected')).payload.reason).toBe('invalid_location');
  });

  test('a backlog that directly precedes a leave is stored', async () => {
    const { code, guest, createPosition } = await startPair();

    guest.sendMessage({ type: 'locBatch', payload: { points: [createPosition(2000), createPosition(1000)] } });
    guest.sendMessage({ type: 'leave', payload: {} });
    await guest.takeEvent('close');

    // No acknowledgement can follow the close, so the route is polled until the commit.
    let route = { points: [] as Position[] };
    while (route.points.length === 0) {
      route = await sendRequest('GET', `/rooms/${code}/route`, guest.credentials.deviceToken);
    }
    expect(route.points).toHaveLength(2);
  });

  test('a backlog for a room that the device never joined is acknowledged and discarded', async () => {
    const { guest, createPosition } = await startPair();
    const { code: otherCode } = await startPair();

    guest.sendMessage({ type: 'locBatch', payload: { code: otherCode, points: [createPosition(1000)] } });

    await guest.takeEvent('locAck');
    const route = await sendRequest('GET', `/rooms/${otherCode}/route`, guest.credentials.deviceToken);
    expect(route).toEqual({ points: [] });
  });

  test('a recording is announced to its sender too, once, and ends when the recorder leaves', async () => {
    const { host, guest } = await startPair();

    for (let index = 0; index < 2; index++) guest.sendMessage({ type: 'rec', payload: { type: 'start' } });
    expect((await guest.takeEvent('rec')).payload).toEqual({ memberId: guest.member.id, type: 'start' });
    guest.sendMessage({ type: 'leave', payload: {} });

    expect([(await host.takeEvent('rec')).payload.type, (await host.takeEvent('rec')).payload.type]).toEqual([
      'start',
      'stop',
    ]);
  });

  test('a removal closes the socket, bars the device and rotates the room key', async () => {
    const { code, host, guest } = await startPair();

    host.sendMessage({ type: 'removeMember', payload: { memberId: guest.member.id } });

    expect((await guest.takeEvent('close')).code).toBe(4002);
    expect((await host.takeEvent('roomUpdated')).payload.directKey.version).toBe(2);
    const barred = await requestJoin(code, { joinSequence }, guest.credentials);
    expect(await barred.takeFinalRejection()).toEqual(['removed_from_room', 4000]);
  });

  test('only the host can remove a member', async () => {
    const { host, guest } = await startPair();

    guest.sendMessage({ type: 'removeMember', payload: { memberId: host.member.id } });

    expect((await guest.takeEvent('requestRejected')).payload.reason).toBe('not_host');
  });

  test("the host's new plan raises the cap and stops the metering", async () => {
    const { host, guest } = await startPair();

    await grantPlan(host.credentials.deviceId);

    expect((await guest.takeEvent('roomUpdated')).payload).toMatchObject({
      planTier: 'month5',
      maxMembers: 5,
      metered: false,
    });
  });

  test('a status is relayed, and Direct Mode on one phone shows on the room', async () => {
    const { host, guest } = await startPair();
    const status: MemberStatus = {
      ...STATUS,
      directMode: true,
      directIdentity: { platform: 'ios', publicKey: 'AAAA' },
    };

    guest.sendMessage({ type: 'status', payload: status });

    expect((await host.takeEvent('memberUpdated')).payload.status).toEqual(status);
    expect((await host.takeEvent('roomUpdated')).payload.directMode).toBe(true);
  });

  test.each(['{', '{"type":"unknown","payload":{}}', Uint8Array.of(4, 0)])(
    'the frame %p is refused on an open socket',
    async (data) => {
      const { guest } = await startPair();

      guest.socket.send(data);

      expect((await guest.takeEvent('requestRejected')).payload.reason).toBe('invalid_message');
      await guest.waitUntilHandled();
    },
  );

  test('an oversized frame closes the socket', async () => {
    const { guest } = await startPair();

    guest.socket.send('x'.repeat(5000));

    expect(await guest.takeFinalRejection()).toEqual(['message_too_large', 1009]);
  });
});
