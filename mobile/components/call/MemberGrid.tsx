import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFontScale, useIsCompactHeight } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { spacing } from '@/theme';

import { MemberSheet } from './MemberSheet';
import { InviteTile, MemberTile } from './MemberTile';
import { ScrollingMemberRow } from './ScrollingMemberRow';
import { useCallLayout } from './useCallLayout';

const GRID_MARGIN = spacing.sm;
/** At a text scale of 1. */
const TILE_WIDTHS = { minSmall: 50, minRegular: 68, max: 100 } as const;
export const MAX_TILE_COUNT_IN_ONE_ROW = 5;
const WRAPPED_COLUMN_COUNT = 4;
/** The part of a tile that shows at the edge of a row that scrolls. */
const PARTIAL_TILE_RATIO = 0.4;

function useTileLayout(tileCount: number) {
  const { isDense, maxTextScale } = useCallLayout();
  const isCompact = useIsCompactHeight();
  const gridWidth = useWindowDimensions().width - 2 * GRID_MARGIN;
  const textScale = Math.min(useFontScale(), maxTextScale);
  const fittingTileCount = Math.min(
    MAX_TILE_COUNT_IN_ONE_ROW,
    Math.floor(gridWidth / (TILE_WIDTHS.minSmall * textScale)),
  );

  if (tileCount > fittingTileCount) {
    const columnCount = isDense ? fittingTileCount - 1 + PARTIAL_TILE_RATIO : WRAPPED_COLUMN_COUNT;
    return { size: 'small', width: Math.floor(gridWidth / columnCount) } as const;
  }
  const width = Math.floor(Math.min(gridWidth / tileCount, TILE_WIDTHS.max * textScale));
  return { size: isCompact || width < TILE_WIDTHS.minRegular * textScale ? 'small' : 'regular', width } as const;
}

/** The members in rows, or in one row that scrolls sideways when the layout is dense. */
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
        <ScrollingMemberRow members={selfFirstMembers} tileWidth={tileLayout.width} contentStyle={styles.row}>
          {tiles}
        </ScrollingMemberRow>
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
