import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useRuntime } from '@/runtime/RuntimeContext';

/** Returns the allowance in whole minutes, so that a screen renders once a minute at most. */
export function useAllowance() {
  return useStore(
    useRuntime().plans.allowance,
    useShallow(({ remainingS, totalS, ...flags }) => ({
      ...flags,
      remainingMin: Math.ceil(remainingS / 60),
      totalMin: totalS / 60,
    })),
  );
}

/** Counts the time that the calling component is mounted. */
export function useMeteredActivity(): void {
  const { meter } = useRuntime().plans;
  useEffect(() => meter.startActivity(), [meter]);
}
