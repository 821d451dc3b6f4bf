import type { BroadcastAlert } from '@/services/staff';

const START_TIME_MS = Date.parse('2027-01-15T07:00:00Z');
export const BROADCAST_DURATION_MS = 30 * 60_000;
export const TEST_VENUE = { id: 'venue', resortId: 'niseko-united', name: 'Main Stage' } as const;

/** The alert that the server sends `elapsedMs` after a broadcast started; with a null `text`, it has been stopped. */
export function buildAlert(text: string | null, elapsedMs = 0): BroadcastAlert {
  const formatTime = (offsetMs: number) => new Date(START_TIME_MS + offsetMs).toISOString();
  const broadcast = {
    id: 'broadcast',
    venueId: TEST_VENUE.id,
    venueName: TEST_VENUE.name,
    live: true,
    startedAt: formatTime(0),
    endsAt: formatTime(BROADCAST_DURATION_MS),
  };
  return { broadcasts: text === null ? [] : [{ ...broadcast, text }], serverTime: formatTime(elapsedMs) };
}
