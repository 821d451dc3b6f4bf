import { createFakeServices } from '../../../dev/fakes/services';
import { createApi, REQUEST_TIMEOUT_MS } from './client';
import { UNREACHABLE_CODE, unwrapResponse } from './errors';

async function createTestApi() {
  const services = await createFakeServices();
  const { network, clock } = services;
  let deviceCount = 0;
  network.handleRoute('POST /devices', () => {
    deviceCount += 1;
    return Response.json({ deviceId: `device${deviceCount}`, deviceToken: `token${deviceCount}` });
  });
  const api = createApi(services);
  const sendPurchase = () => unwrapResponse(api.deviceClient.POST('/purchases', { body: { receipt: 'receipt' } }));
  return { api, network, clock, sendPurchase };
}

test('a response whose body never arrives fails at the timeout', async () => {
  const { network, clock, sendPurchase } = await createTestApi();
  network.handleRoute('POST /purchases', () => new Response(new ReadableStream()));
  const handleError = jest.fn();

  sendPurchase().catch(handleError);
  await clock.advanceTime(REQUEST_TIMEOUT_MS);

  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: UNREACHABLE_CODE }));
});

test('the timeout aborts the request', async () => {
  const { network, clock, sendPurchase } = await createTestApi();
  const handleAbort = jest.fn();
  network.handleRoute('POST /purchases', ({ signal }) => {
    signal.addEventListener('abort', handleAbort);
    return new Promise(() => undefined);
  });

  sendPurchase().catch(() => undefined);
  await clock.advanceTime(REQUEST_TIMEOUT_MS);

  expect(handleAbort).toHaveBeenCalledTimes(1);
});

test('a refused device token is replaced, and the request is sent again with its body', async () => {
  const { network, sendPurchase } = await createTestApi();
  network.handleRoute('POST /purchases', async (request) =>
    request.headers.get('Authorization') === 'Bearer token2'
      ? Response.json(await request.json())
      : Response.json({ code: 'invalid_device_token' }, { status: 401 }),
  );

  expect(await sendPurchase()).toEqual({ receipt: 'receipt' });
});

test('a 401 with another code keeps the device identity', async () => {
  const { api, network, sendPurchase } = await createTestApi();
  network.handleRoute('POST /purchases', () => Response.json({ code: 'wrong_passcode' }, { status: 401 }));

  await expect(sendPurchase()).rejects.toMatchObject({ code: 'wrong_passcode' });

  expect(await api.getCredentials()).toMatchObject({ deviceId: 'device1' });
});
