import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFontScale } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { spacing } from '@/theme';

import { MemberSheet } from './MemberSheet';
import { InviteTile, MemberTile } from './MemberTile';
import { useCallLayout } from './useCallLayout';

const GRID_MARGIN = spacing.sm;
/** At a text scale of 1. */
const TILE_WIDTHS = { denseMinimum: 50, minimum: 68, maximum: 100 } as const;

function useTileLayout(tileCount: number) {
  const { isDense, maxTextScale } = useCallLayout();
  const gridWidth = useWindowDimensions().width - 2 * GRID_MARGIN;
  const textScale = Math.min(useFontScale(), maxTextScale);
  const minWidth = (isDense ? TILE_WIDTHS.denseMinimum : TILE_WIDTHS.minimum) * textScale;
  const maxColumnCount = Math.floor(gridWidth / minWidth);

  if (tileCount <= maxColumnCount) {
    const width = Math.floor(Math.min(gridWidth / tileCount, TILE_WIDTHS.maximum * textScale));
    return { size: isDense ? 'small' : 'regular', width } as const;
  }
  // A dense layout has one row, where half a tile at the edge shows that it scrolls. Other rows are of equal length.
  const rowCount = Math.ceil(tileCount / maxColumnCount);
  const columnCount = isDense ? Math.min(maxColumnCount, 5) - 0.6 : Math.ceil(tileCount / rowCount);
  return { size: 'small', width: Math.floor(gridWidth / columnCount) } as const;
}

export function MemberGrid({ onInvite }: { onInvite: () => void }) {
  const { isDense } = useCallLayout();
  const members = useCallState((state) => state.members);
  const [selectedParticipantId, setSelectedParticipantId] = useState<string | null>(null);
  const selectedMember = members.find(({ participantId }) => participantId === selectedParticipantId);
  const selfFirstMembers = [...members].sort((first, second) => Number(second.isSelf) - Number(first.isSelf));
  const isAlone = members.length <= 1;
  const tileLayout = useTileLayout(isAlone ? 2 : members.length);

  const tiles = (
    <>
      {selfFirstMembers.map((member) => (
        <MemberTile
          key={member.participantId}
          member={member}
          onPress={() => setSelectedParticipantId(member.participantId)}
          {...tileLayout}
        />
      ))}
      {isAlone && <InviteTile onPress={onInvite} {...tileLayout} />}
    </>
  );

  return (
    <View style={styles.fullWidth}>
      {isDense ? (
        <ScrollView horizontal alwaysBounceHorizontal={false} indicatorStyle="white" contentContainerStyle={styles.row}>
          {tiles}
        </ScrollView>
      ) : (
        <View style={[styles.row, styles.wrapped]}>{tiles}</View>
      )}
      {selectedMember && <MemberSheet member={selectedMember} onClose={() => setSelectedParticipantId(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.screen },
  // The top padding holds the talking ring.
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: GRID_MARGIN,
    paddingTop: spacing.sm,
  },
  wrapped: { flexWrap: 'wrap', rowGap: spacing.md },
});
