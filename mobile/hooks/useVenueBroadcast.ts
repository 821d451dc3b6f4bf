import { useEffect, useState } from 'react';

import { useRuntime } from '@/runtime/RuntimeContext';
import type { Broadcast, Venue } from '@/staff/types';
import { watchBroadcasts } from '@/staff/watchBroadcasts';

interface VenueBroadcast {
  status: 'loading' | 'ready' | 'offline';
  broadcast?: Broadcast;
}

/** The venue's live broadcast, whoever started it and whichever resort this phone has selected. */
export function useVenueBroadcast({ id, resortId }: Venue): VenueBroadcast {
  const runtime = useRuntime();
  const [state, setState] = useState<VenueBroadcast>({ status: 'loading' });

  useEffect(
    () =>
      watchBroadcasts(runtime, resortId, {
        onChange: (broadcasts) =>
          setState({ status: 'ready', broadcast: broadcasts.find(({ venueId }) => venueId === id) }),
        onOffline: () => setState((current) => ({ ...current, status: 'offline' })),
      }),
    [runtime, id, resortId],
  );
  return state;
}
