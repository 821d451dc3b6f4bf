import type { JoinPayload, Position } from '@/call/protocol/messages';
import type { DeviceCredentials } from '@/lib/api/client';

import { startTestServer } from '../../../scripts/lib/devServer';
import { FakeClock } from '../FakeClock';
import type { ServerEndpoint } from '../FakeNetwork';
import { FakeRealtimeServer } from '../FakeRealtimeServer';
import { createNodeEndpoint } from '../nodeEndpoint';
import { ContractClient } from './ContractClient';

/** Includes compiling the server with an empty build cache. */
const SERVER_START_TIMEOUT_MS = 600_000;

interface ServerUnderTest {
  endpoint: ServerEndpoint;
  grantPlan(deviceId: string): Promise<unknown>;
  stopServer(): Promise<void>;
}

export async function startFakeServer(): Promise<ServerUnderTest> {
  const endpoint = new FakeRealtimeServer(new FakeClock(Date.now()));
  return { endpoint, grantPlan: async (id) => endpoint.setPlanTier(id, 'month5'), stopServer: async () => {} };
}

export async function startGoServer(): Promise<ServerUnderTest> {
  const { apiUrl, stopServer } = await startTestServer();
  const grantPlan = (deviceId: string) =>
    fetch(`${apiUrl}/dev/entitlements`, { method: 'POST', body: JSON.stringify({ deviceId, tier: 'month5' }) });
  return { endpoint: createNodeEndpoint(apiUrl), grantPlan, stopServer };
}

/** Runs a server for the enclosing `describe` block, and returns helpers that use it. */
export function setUpContractServer(startServer: () => Promise<ServerUnderTest>) {
  let server: ServerUnderTest;
  let clients: ContractClient[] = [];

  beforeAll(async () => void (server = await startServer()), SERVER_START_TIMEOUT_MS);
  afterAll(() => server.stopServer());
  afterEach(() => {
    clients.forEach(({ socket }) => socket.close());
    clients = [];
  });

  async function sendRequest<Body>(method: string, path: string, deviceToken = ''): Promise<Body> {
    const { endpoint } = server;
    const headers = { Authorization: `Bearer ${deviceToken}` };
    return (await endpoint.fetch(new Request(endpoint.apiUrl + path, { method, headers }))).json();
  }

  const registerDevice = () => sendRequest<DeviceCredentials>('POST', '/devices');

  async function openClient(code: string, credentials?: DeviceCredentials) {
    const client = new ContractClient(server.endpoint, code, credentials ?? (await registerDevice()));
    clients.push(client);
    return client;
  }

  async function requestJoin(code: string, fields: Partial<JoinPayload> = {}, credentials?: DeviceCredentials) {
    const client = await openClient(code, credentials);
    await client.sendJoin(fields);
    return client;
  }

  async function joinRoom(code: string, fields: Partial<JoinPayload> = {}, credentials?: DeviceCredentials) {
    const client = await requestJoin(code, fields, credentials);
    const { payload: accepted } = await client.takeEvent('joinAccepted');
    return Object.assign(client, { accepted, member: accepted.members.find(({ id }) => id === accepted.memberId)! });
  }

  async function startPair(guestFields: Partial<JoinPayload> = {}) {
    const credentials = await registerDevice();
    const { code } = await sendRequest<{ code: string }>('POST', '/rooms', credentials.deviceToken);
    const host = await joinRoom(code, { displayName: 'Host' }, credentials);
    const guest = await joinRoom(code, { displayName: 'Guest', ...guestFields });
    await host.takeEvent('memberUpdated', ({ payload }) => payload.id === guest.member.id);
    const createPosition = (ageMs: number, fields: Partial<Position> = {}): Position => {
      const at = new Date(host.accepted.serverTimeMs - ageMs).toISOString();
      return { lat: 42.86, lng: 140.7, accuracyM: 5, at, ...fields };
    };
    return { code, host, guest, createPosition };
  }

  const grantPlan = (deviceId: string) => server.grantPlan(deviceId);
  return { grantPlan, sendRequest, openClient, requestJoin, joinRoom, startPair };
}
