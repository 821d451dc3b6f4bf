import { ApiError } from '@/lib/api/errors';

import type { CallError } from './types';

const TOO_MANY_REQUESTS_STATUS = 429;

/** Maps a failed device registration or room creation to what the user is told. */
export function toCallError(error: unknown): CallError {
  const isRateLimited = error instanceof ApiError && error.status === TOO_MANY_REQUESTS_STATUS;
  return { reason: isRateLimited ? 'rate_limited' : 'unreachable' };
}
