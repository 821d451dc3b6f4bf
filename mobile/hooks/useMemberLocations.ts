import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getMemberColor, useCallState } from '@/hooks/useCall';
import type { MapPin } from '@/lib/map/scene';
import { listMemberLocations, type MemberLocation } from '@/location/memberLocations';
import { formatAge } from '@/location/memberText';
import { useRuntime } from '@/runtime/RuntimeContext';
import { colors } from '@/theme';

const AGE_REFRESH_INTERVAL_MS = 5000;

/** Every member of the call, in join order, with position, age and offset from this phone. */
export function useMemberLocations(): MemberLocation[] {
  const { call, location, services } = useRuntime();
  const members = useCallState((state) => state.members);
  const fixes = useStore(location.callLocation, (state) => state.fixes);
  const [serverTimeMs, setServerTimeMs] = useState(call.getServerTimeMs);

  useEffect(
    () => services.clock.startInterval(() => setServerTimeMs(call.getServerTimeMs()), AGE_REFRESH_INTERVAL_MS),
    [call, services],
  );

  return useMemo(
    () => listMemberLocations(members, fixes, serverTimeMs, location.skiMap),
    [members, fixes, serverTimeMs, location],
  );
}

/** One pin per located member, keyed by `participantId`. This phone's comes first, so it stays at the end of its route. */
export function useMemberPins(locations: readonly MemberLocation[]): MapPin[] {
  const { t } = useTranslation('location');
  const ownTitle = useTranslation('common').t('you');
  const talkingParticipantIds = useCallState((state) => state.talkingParticipantIds);

  return useMemo(() => {
    const members = locations.map(({ member }) => member);
    return [...locations]
      .sort((first, second) => Number(second.member.isSelf) - Number(first.member.isSelf))
      .flatMap(({ member, position }): MapPin[] => {
        if (!position) return [];
        const title = member.isSelf ? ownTitle : member.displayName;
        const isTalking = talkingParticipantIds.includes(member.participantId);
        const ringColor = member.isSelf ? colors.transmitting : colors.success;
        return [
          {
            id: member.participantId,
            coordinate: position.fix,
            avatarName: member.displayName,
            color: position.isStale ? colors.inactive : getMemberColor(members, member),
            ringColor: isTalking ? ringColor : undefined,
            title,
            detail: member.isSelf && !position.isStale ? undefined : formatAge(t, 'pinAge', position.ageMs),
            accessibilityLabel: [title, formatAge(t, 'age', position.ageMs), isTalking && t('member.talking')]
              .filter(Boolean)
              .join(', '),
          },
        ];
      });
  }, [locations, talkingParticipantIds, t, ownTitle]);
}
