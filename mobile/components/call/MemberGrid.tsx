import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, SpringPressable, Text, useFontScale, useIsCompactHeight } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { colors, radii, spacing } from '@/theme';

import { MemberSheet } from './MemberSheet';
import { MemberTile, TILE_MAX_TEXT_SCALE, type TileSize } from './MemberTile';

const MIN_TILE_WIDTH = 70;
const MAX_TILE_WIDTH = 100;

/** Spreads the tiles evenly over the fewest rows, so that 5 on a narrow phone are 3 and 2, not 4 and 1. */
function useTileSize(tileCount: number): TileSize {
  const gridWidth = useWindowDimensions().width - 2 * spacing.screen;
  const textScale = Math.min(useFontScale(), TILE_MAX_TEXT_SCALE);
  const isCompact = useIsCompactHeight();
  const rowCount = Math.ceil(tileCount / Math.floor(gridWidth / (MIN_TILE_WIDTH * textScale)));
  const columnCount = Math.ceil(tileCount / rowCount);

  return {
    width: Math.floor(Math.min(gridWidth / columnCount, rowCount === 1 ? MAX_TILE_WIDTH * textScale : Infinity)),
    avatarSize: rowCount > 1 || isCompact ? 44 : 54,
  };
}

function InviteTile({ width, avatarSize, onPress }: TileSize & { onPress: () => void }) {
  const { t } = useTranslation('call');

  return (
    <SpringPressable onPress={onPress} style={[styles.inviteTile, { width }]}>
      <View style={[styles.inviteCircle, { width: avatarSize, height: avatarSize }]}>
        <Icon name="add" size={26} color="primary" />
      </View>
      <Text weight="semibold" color="primary" maxScale={TILE_MAX_TEXT_SCALE}>
        {t('invite.add')}
      </Text>
    </SpringPressable>
  );
}

export function MemberGrid({ onInvite }: { onInvite: () => void }) {
  const members = useCallState((state) => state.members);
  const [selectedParticipantId, setSelectedParticipantId] = useState<string | null>(null);
  const selectedMember = members.find(({ participantId }) => participantId === selectedParticipantId);
  const selfFirstMembers = [...members].sort((first, second) => Number(second.isSelf) - Number(first.isSelf));
  const isAlone = members.length <= 1;
  const tileSize = useTileSize(isAlone ? 2 : members.length);

  return (
    <View style={styles.grid}>
      {selfFirstMembers.map((member) => (
        <MemberTile
          key={member.participantId}
          member={member}
          onPress={() => setSelectedParticipantId(member.participantId)}
          {...tileSize}
        />
      ))}
      {isAlone && <InviteTile onPress={onInvite} {...tileSize} />}
      {selectedMember && <MemberSheet member={selectedMember} onClose={() => setSelectedParticipantId(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.md,
    paddingTop: spacing.sm,
  },
  inviteTile: { alignItems: 'center', gap: spacing.sm },
  inviteCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
});
