import { createStore } from 'zustand';

import { unwrapResponse } from '@/lib/api/errors';
import type { CoreRuntime } from '@/runtime/core';
import type { BroadcastAlert } from '@/services/staff';

import { createStaffSession } from './staffSession';
import type { McSession, Venue } from './types';

const BROADCAST_PATH = '/venues/{id}/broadcast';

export type McClient = Awaited<ReturnType<typeof createMcClient>>;

type VenueRequestOptions = {
  headers: { Authorization: string };
  params: { path: { id: string } };
};

export async function createMcClient({ services, api: { anonymousClient, deviceClient } }: CoreRuntime) {
  const session = await createStaffSession<McSession>(services, 'mcSession', (headers, { venue }) =>
    unwrapResponse(anonymousClient.DELETE('/venues/{id}/session', { headers, params: { path: { id: venue.id } } })),
  );

  function changeBroadcast(request: (options: VenueRequestOptions) => Promise<BroadcastAlert>): Promise<void> {
    return session.sendRequest(async (headers, { venue }) => {
      const alert = await request({ headers, params: { path: { id: venue.id } } });
      services.notifier.sendNotification(venue.resortId, alert);
    });
  }

  return {
    ...session,
    /** Outlives the screen and the session, so that neither going back nor an expiry loses typed text. */
    draft: createStore(() => ({ text: '' })),
    async signIn(venue: Venue, passcode: string): Promise<void> {
      const { token } = await unwrapResponse(
        deviceClient.POST('/venues/{id}/session', { params: { path: { id: venue.id } }, body: { passcode } }),
      );
      session.saveSession({ token, venue });
    },
    startBroadcast: (text: string) =>
      changeBroadcast((options) =>
        unwrapResponse(anonymousClient.POST(BROADCAST_PATH, { ...options, body: { text } })),
      ),
    editBroadcast: (text: string) =>
      changeBroadcast((options) =>
        unwrapResponse(anonymousClient.PATCH(BROADCAST_PATH, { ...options, body: { text } })),
      ),
    stopBroadcast: () => changeBroadcast((options) => unwrapResponse(anonymousClient.DELETE(BROADCAST_PATH, options))),
  };
}
