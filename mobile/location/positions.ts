import type { Position } from '@/call/protocol/messages';
import type { LocationFix } from '@/services/location';

export function toPosition({ lat, lng, accuracyM, atMs }: LocationFix): Position {
  return { lat, lng, accuracyM, at: new Date(atMs).toISOString() };
}

export function toFix({ lat, lng, accuracyM, at }: Position): LocationFix {
  return { lat, lng, accuracyM, atMs: Date.parse(at) };
}
