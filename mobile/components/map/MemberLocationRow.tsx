import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/call/MemberAvatar';
import { ListRow } from '@/components/ui';
import type { MemberLocation } from '@/location/memberLocations';
import { describeMemberLocation } from '@/location/memberText';
import { spacing } from '@/theme';

import { MemberOffset } from './MemberOffset';

interface MemberLocationRowProps {
  location: MemberLocation;
  divider: boolean;
  onPress(): void;
}

export function MemberLocationRow({ location, divider, onPress }: MemberLocationRowProps) {
  const { t, i18n } = useTranslation('location');
  const { member, position, offset } = location;

  return (
    <ListRow
      title={member.displayName}
      subtitle={describeMemberLocation(t, i18n.language, location)}
      leading={<MemberAvatar member={member} size={38} isInactive={position?.isStale ?? false} />}
      trailing={offset ? <MemberOffset offset={offset} /> : <View />}
      divider={divider}
      maxScale={1.3}
      style={styles.row}
      onPress={position ? onPress : undefined}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
