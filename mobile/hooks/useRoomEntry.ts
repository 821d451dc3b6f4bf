import { useEffect, useState } from 'react';

import type { CallError } from '@/call/types';
import { useRuntime } from '@/runtime/RuntimeContext';

type EntryState = { status: 'idle' | 'pending' | 'entered' } | { status: 'failed'; error: CallError };

/** Tracks one screen's attempts to create or join a room. Leaving the screen cancels a pending attempt. */
export function useRoomEntry() {
  const { call } = useRuntime();
  const [state, setState] = useState<EntryState>({ status: 'idle' });

  useEffect(() => call.store.getState().cancelJoin, [call]);

  /** `attempt` is the result of `createRoom` or `joinRoom`. */
  async function trackAttempt(attempt: Promise<boolean>): Promise<boolean> {
    setState({ status: 'pending' });
    const hasEntered = await attempt;
    const { error } = call.store.getState();
    if (hasEntered) setState({ status: 'entered' });
    else setState(error ? { status: 'failed', error } : { status: 'idle' });
    return hasEntered;
  }

  return {
    status: state.status,
    error: state.status === 'failed' ? state.error : null,
    trackAttempt,
    clearError: () => setState((current) => (current.status === 'failed' ? { status: 'idle' } : current)),
  };
}
