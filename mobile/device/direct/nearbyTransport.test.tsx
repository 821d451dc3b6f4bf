import '../../../dev/jest/libraryMocks/direct';

import { PermissionsAndroid, Platform } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';

import type { PeerEvent } from '@/services/direct';

import { createNearbyTransport } from './nearbyTransport';

const P2P_STAR = 2;

const native = NitroModules.createHybridObject('NearbyConnections') as unknown as Record<string, jest.Mock>;

function listNativeCalls(): string[] {
  return Object.entries(native)
    .filter(([, method]) => jest.isMockFunction(method))
    .flatMap(([name, method]) => method.mock.invocationCallOrder.map((order) => ({ name, order })))
    .sort((first, second) => first.order - second.order)
    .map(({ name }) => name);
}

function runOnAndroid(apiLevel: number): void {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

let restorePlatform: () => void;
beforeEach(() => {
  jest.clearAllMocks();
  const { OS } = Platform;
  restorePlatform = () => jest.replaceProperty(Platform, 'OS', OS);
});
afterEach(() => restorePlatform());

test('native callbacks become peer events', () => {
  const events: PeerEvent[] = [];
  createNearbyTransport().subscribeToEvents((event) => events.push(event));

  native.onPeerFound('17', 'hub name');
  native.onInvitationReceived('18', 'spoke name');
  native.onConnected('18', 'spoke name');
  native.onTextReceived('18', 'AAEC');
  native.onDisconnected('18');

  expect(events).toEqual([
    { type: 'found', peerId: '17', name: 'hub name' },
    { type: 'invited', peerId: '18', name: 'spoke name' },
    { type: 'connected', peerId: '18' },
    { type: 'text', peerId: '18', text: 'AAEC' },
    { type: 'disconnected', peerId: '18' },
  ]);
});

test('no event arrives after unsubscribing', () => {
  const listener = jest.fn();
  createNearbyTransport().subscribeToEvents(listener)();
  native.onConnected('18', 'spoke name');
  expect(listener).not.toHaveBeenCalled();
});

test('overlapping role changes run one after the other, each after a full stop', async () => {
  const transport = createNearbyTransport();

  await Promise.all([transport.startRole('hub', 'first'), transport.startRole('spoke', 'second')]);

  const fullStop = ['stopAdvertise', 'stopDiscovery', 'disconnect'];
  expect(listNativeCalls()).toEqual([...fullStop, 'startAdvertise', ...fullStop, 'startDiscovery']);
  expect(native.startDiscovery).toHaveBeenCalledWith('second', P2P_STAR);
});

test('a refused start rejects, and the next one still runs', async () => {
  const transport = createNearbyTransport();
  native.startAdvertise.mockRejectedValueOnce(new Error('8007: STATUS_RADIO_ERROR'));

  await expect(transport.startRole('hub', 'first')).rejects.toThrow('STATUS_RADIO_ERROR');
  await expect(transport.startRole('hub', 'second')).resolves.toBeUndefined();
});

test('an invitation is accepted or rejected', async () => {
  const transport = createNearbyTransport();
  await transport.answerInvitation('18', true);
  await transport.answerInvitation('19', false);
  expect([native.acceptConnection.mock.calls, native.rejectConnection.mock.calls]).toEqual([[['18']], [['19']]]);
});

test('iOS keeps browsing after a request', async () => {
  await createNearbyTransport().requestLink('17');
  expect(listNativeCalls()).toEqual(['requestConnection']);
});

test('Android stops scanning after a request', async () => {
  runOnAndroid(34);
  await createNearbyTransport().requestLink('17');
  expect(listNativeCalls()).toEqual(['requestConnection', 'stopDiscovery']);
});

test.each([
  [30, 2],
  [31, 5],
  [33, 6],
])('Android API level %i is asked for %i permissions, and a refusal is reported', async (apiLevel, expectedCount) => {
  runOnAndroid(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  const request = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({} as never);

  expect(await createNearbyTransport().requestPermission()).toBe('denied');
  expect(request.mock.calls[0][0]).toHaveLength(expectedCount);
});
