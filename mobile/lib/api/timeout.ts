import type { Clock } from '@/services/system';

/**
 * Aborts `sendRequest` and rejects after `timeoutMs`. Aborting alone is not enough: on Android, reading a body that
 * was cut off or aborted never settles.
 */
export function runWithTimeout<Result>(
  clock: Clock,
  timeoutMs: number,
  sendRequest: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.startInterval(() => {
      cancelTimeout();
      controller.abort();
      reject(new Error(`no complete response within ${timeoutMs} ms`));
    }, timeoutMs);
    sendRequest(controller.signal).finally(cancelTimeout).then(resolve, reject);
  });
}
