import type { SystemServices } from '@/services/system';

import type { LastRoom } from './callState';
import { createPersistedStore } from './createPersistedStore';

const ROOM_LIFETIME_MS = 12 * 60 * 60 * 1000;

/** What calls remember across launches. */
export interface CallHistory {
  takeJoinSequence(): number;
  /** Returns null once the room has probably expired. */
  getLastRoom(): LastRoom | null;
  rememberRoom(code: string): void;
  forgetRoom(code: string): void;
}

export async function createCallHistory(services: SystemServices): Promise<CallHistory> {
  const { clock } = services;
  const store = await createPersistedStore(services, 'callHistory', {
    joinSequence: 0,
    lastRoom: null as LastRoom | null,
  });
  return {
    takeJoinSequence() {
      // The wall time keeps the sequence increasing when the last save was lost, as in a reinstall.
      const joinSequence = Math.max(store.getState().joinSequence + 1, Math.floor(clock.getWallTimeMs()));
      store.setState({ joinSequence });
      return joinSequence;
    },
    getLastRoom() {
      const { lastRoom } = store.getState();
      return lastRoom && clock.getWallTimeMs() - lastRoom.occupiedAtMs < ROOM_LIFETIME_MS ? lastRoom : null;
    },
    rememberRoom(code) {
      store.setState({ lastRoom: { code, occupiedAtMs: clock.getWallTimeMs() } });
    },
    forgetRoom(code) {
      if (store.getState().lastRoom?.code === code) store.setState({ lastRoom: null });
    },
  };
}
