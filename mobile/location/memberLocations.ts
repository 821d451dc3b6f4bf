import type { CallMember } from '@/call/types';
import { getBearingDegrees, getDistanceM } from '@/lib/geometry';
import type { SkiMap } from '@/lib/map/skiMap';
import type { LocalizedName } from '@/lib/resortCatalog';
import type { LocationFix } from '@/services/location';

const STALE_PIN_AGE_MS = 2 * 60_000;

export interface MemberLocation {
  member: CallMember;
  /** Null until the member has shared a position. */
  position: {
    fix: LocationFix;
    ageMs: number;
    isStale: boolean;
    nearestLiftName: LocalizedName | null;
  } | null;
  /** From this phone to the member. Null for this phone, or while either position is unknown. */
  offset: { distanceM: number; bearingDegrees: number } | null;
}

export function listMemberLocations(
  members: readonly CallMember[],
  fixes: Record<string, LocationFix | undefined>,
  serverTimeMs: number,
  skiMap: SkiMap,
): MemberLocation[] {
  const ownFix = fixes[members.find((member) => member.isSelf)?.participantId ?? ''];
  return members.map((member) => {
    const fix = fixes[member.participantId];
    if (!fix) return { member, position: null, offset: null };
    const ageMs = Math.max(0, serverTimeMs - fix.atMs);
    return {
      member,
      position: { fix, ageMs, isStale: ageMs > STALE_PIN_AGE_MS, nearestLiftName: skiMap.findNearestLiftName(fix) },
      offset:
        ownFix && !member.isSelf
          ? { distanceM: getDistanceM(ownFix, fix), bearingDegrees: getBearingDegrees(ownFix, fix) }
          : null,
    };
  });
}
