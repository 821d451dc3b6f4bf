import { unwrapResponse } from '@/lib/api/errors';
import type { CoreRuntime } from '@/runtime/core';

import { createStaffSession } from './staffSession';
import type { GuideAccount } from './types';

export type GuideClient = Awaited<ReturnType<typeof createGuideClient>>;

export async function createGuideClient({ services, api: { anonymousClient, deviceClient } }: CoreRuntime) {
  const session = await createStaffSession<GuideAccount>(services, 'guideSession', (headers) =>
    unwrapResponse(anonymousClient.DELETE('/guide/session', { headers })),
  );

  return {
    ...session,
    async signIn(signInToken: string): Promise<void> {
      session.saveSession(await unwrapResponse(deviceClient.POST('/guide/session', { body: { signInToken } })));
    },
    /** Rejects, and signs out, when the guide has been revoked. */
    fetchProfile: () =>
      session.sendRequest((headers) => unwrapResponse(anonymousClient.GET('/guide/session', { headers }))),
    createRoom: () =>
      session.sendRequest((headers) => unwrapResponse(anonymousClient.POST('/guide/rooms', { headers }))),
  };
}
