import createClient, { type Client } from 'openapi-fetch';

import type { CoreServices } from '@/services';

import { unwrapResponse } from './errors';
import type { paths } from './schema.gen';
import { runWithTimeout } from './timeout';

const CREDENTIALS_KEY = 'deviceCredentials';
export const REQUEST_TIMEOUT_MS = 15_000;

export interface DeviceCredentials {
  deviceId: string;
  deviceToken: string;
}

/** Pass each request to `unwrapResponse` for its body or an `ApiError`. Response bodies are read as text. */
export interface Api {
  /** Sends no credential unless the request sets its own header. */
  anonymousClient: Client<paths>;
  /** Sends the device token. */
  deviceClient: Client<paths>;
  /** Registers this install on first use. */
  getCredentials(): Promise<DeviceCredentials>;
  /** Forgets credentials that the server refused or deleted; the next use registers again. */
  clearCredentials(): Promise<void>;
}

export function createApi({ network, secureStorage, clock }: CoreServices): Api {
  let pendingCredentials: Promise<DeviceCredentials> | undefined;

  /** Expo's `fetch` resolves at the headers, so the body is read here, where the timeout covers it. */
  async function fetchWholeResponse(request: Request): Promise<Response> {
    const response = await network.fetch(request);
    const body = await response.text();
    return new Response(body || null, { status: response.status, headers: response.headers });
  }

  function fetchWithTimeout(request: Request): Promise<Response> {
    return runWithTimeout(clock, REQUEST_TIMEOUT_MS, (signal) => fetchWholeResponse(new Request(request, { signal })));
  }

  async function fetchWithDeviceToken(request: Request): Promise<Response> {
    const { deviceToken } = await getCredentials();
    request.headers.set('Authorization', `Bearer ${deviceToken}`);
    return fetchWithTimeout(request);
  }

  /** A refused token, as after a change of the server's secret, is replaced once. */
  async function fetchAsDevice(request: Request): Promise<Response> {
    const response = await fetchWithDeviceToken(request.clone());
    if (!(await isTokenRefusal(response))) return response;
    await clearCredentials();
    return fetchWithDeviceToken(request);
  }

  const anonymousClient = createClient<paths>({ baseUrl: network.apiUrl, fetch: fetchWithTimeout });
  const deviceClient = createClient<paths>({ baseUrl: network.apiUrl, fetch: fetchAsDevice });

  async function loadOrRegisterDevice(): Promise<DeviceCredentials> {
    const savedJson = await secureStorage.getItem(CREDENTIALS_KEY);
    if (savedJson !== null) return JSON.parse(savedJson) as DeviceCredentials;
    const credentials = await unwrapResponse(anonymousClient.POST('/devices'));
    await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    return credentials;
  }

  function getCredentials(): Promise<DeviceCredentials> {
    pendingCredentials ??= loadOrRegisterDevice().catch((error: unknown) => {
      pendingCredentials = undefined;
      throw error;
    });
    return pendingCredentials;
  }

  async function clearCredentials(): Promise<void> {
    await secureStorage.removeItem(CREDENTIALS_KEY);
    pendingCredentials = undefined;
  }

  return { anonymousClient, deviceClient, getCredentials, clearCredentials };
}

/** A wrong passcode or sign-in token is also a 401, under another code, and must not cost the device its identity. */
async function isTokenRefusal(response: Response): Promise<boolean> {
  if (response.status !== 401) return false;
  const { code } = (await response.clone().json()) as { code?: string };
  return code === 'invalid_device_token';
}
