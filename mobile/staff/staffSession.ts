import type { StoreApi } from 'zustand';

import { hasErrorCode, UNREACHABLE_CODE } from '@/lib/api/errors';
import type { SystemServices } from '@/services/system';
import { createPersistedStore } from '@/stores/createPersistedStore';

interface SessionState<Session> {
  session: Session | null;
  /** The server refused the last session: it expired, or the operator ended it. */
  wasRefused: boolean;
}

type SessionRequest<Session, Result> = (headers: { Authorization: string }, session: Session) => Promise<Result>;

/** A guide's or an MC's session, kept in secure storage. */
export interface StaffSession<Session> {
  store: StoreApi<SessionState<Session>>;
  saveSession(session: Session): void;
  /** Runs `request` with the session's credential, and clears a session that the server refuses. */
  sendRequest<Result>(request: SessionRequest<Session, Result>): Promise<Result>;
  /** Clears the session at once. Without signal, the server's record of it is left to expire. */
  signOut(): void;
}

export async function createStaffSession<Session extends { token: string }>(
  { secureStorage, logError }: SystemServices,
  storageKey: string,
  deleteSession: SessionRequest<Session, unknown>,
): Promise<StaffSession<Session>> {
  const signedOutState: SessionState<Session> = { session: null, wasRefused: false };
  const store = await createPersistedStore({ storage: secureStorage, logError }, storageKey, signedOutState);

  async function sendRequest<Result>(request: SessionRequest<Session, Result>): Promise<Result> {
    const { session } = store.getState();
    if (!session) throw new Error(`${storageKey} is signed out`);
    try {
      return await request({ Authorization: `Bearer ${session.token}` }, session);
    } catch (error) {
      const isCurrent = store.getState().session?.token === session.token;
      if (isCurrent && hasErrorCode(error, 'invalid_session')) store.setState({ session: null, wasRefused: true });
      throw error;
    }
  }

  return {
    store,
    sendRequest,
    saveSession: (session) => store.setState({ session, wasRefused: false }),
    signOut() {
      sendRequest(deleteSession).catch((error: unknown) => {
        if (!hasErrorCode(error, UNREACHABLE_CODE)) logError(`deleting ${storageKey} on the server`, error);
      });
      store.setState(signedOutState);
    },
  };
}
