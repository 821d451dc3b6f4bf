import { useEffect, useState } from 'react';

import { useCallState } from '@/hooks/useCall';
import { formatDuration } from '@/lib/format';
import { useRuntime } from '@/runtime/RuntimeContext';

/** The call's duration, for use inside a `Text`. It is a component so that nothing else renders each second. */
export function CallTimer() {
  const { clock } = useRuntime().services;
  const startedAtMs = useCallState((state) => state.startedAtMs);
  const [nowMs, setNowMs] = useState(() => clock.getWallTimeMs());

  useEffect(() => clock.startInterval(() => setNowMs(clock.getWallTimeMs()), 1000), [clock]);

  return formatDuration((nowMs - (startedAtMs ?? nowMs)) / 1000);
}
