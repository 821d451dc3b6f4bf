import { hex } from '@scure/base';
import { format } from 'date-fns/format';

import { unwrapResponse } from '@/lib/api/errors';
import type { CoreRuntime } from '@/runtime/core';
import type { LocationFix } from '@/services/location';
import { createPersistedStore } from '@/stores/createPersistedStore';

const TOKEN_BYTE_COUNT = 16;
/** A less accurate fix cannot tell one lift from its neighbour. */
const MAX_ACCURACY_M = 50;
const MAX_FIX_AGE_MS = 5 * 60_000;
/** About 10 m and 10 s, so that a ping cannot be joined to a call's route by its values. */
const COORDINATE_DECIMAL_COUNT = 4;
const TIME_STEP_MS = 10_000;

export interface WaitPingSender {
  /** The caller checks the opt-in and the resort's radius. A ping that fails is not sent again. */
  sendPing(fix: LocationFix): Promise<void>;
  deleteToken(): void;
}

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}

export async function createWaitPingSender({ services, api }: CoreRuntime): Promise<WaitPingSender> {
  const noToken = { localDate: '', dailyToken: '' };
  const tokenStore = await createPersistedStore(services, 'waitToken', noToken);

  function getDailyToken(nowMs: number): string {
    const localDate = format(nowMs, 'yyyy-MM-dd');
    if (tokenStore.getState().localDate !== localDate) {
      tokenStore.setState({ localDate, dailyToken: hex.encode(services.getRandomBytes(TOKEN_BYTE_COUNT)) });
    }
    return tokenStore.getState().dailyToken;
  }

  return {
    deleteToken: () => tokenStore.setState(noToken),
    async sendPing(fix) {
      const nowMs = services.clock.getWallTimeMs();
      if (fix.accuracyM > MAX_ACCURACY_M || nowMs - fix.atMs > MAX_FIX_AGE_MS) return;
      const body = {
        dailyToken: getDailyToken(nowMs),
        lat: roundCoordinate(fix.lat),
        lng: roundCoordinate(fix.lng),
        at: new Date(Math.round(fix.atMs / TIME_STEP_MS) * TIME_STEP_MS).toISOString(),
      };
      await unwrapResponse(api.anonymousClient.POST('/wait', { body, credentials: 'omit' }));
    },
  };
}
