import type { Clock } from '@/services/system';

export const systemClock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
  startInterval(callback, intervalMs) {
    const interval = setInterval(callback, intervalMs);
    return () => clearInterval(interval);
  },
};
