import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/call/MemberAvatar';
import { type AvatarProps, ListRow } from '@/components/ui';
import type { MemberLocation } from '@/location/memberLocations';
import { describeMemberLocation } from '@/location/memberText';
import { spacing } from '@/theme';

import { MemberOffset } from './MemberOffset';

interface MemberLocationRowProps {
  location: MemberLocation;
  divider: boolean;
  /** Replaces the description of the location. */
  subtitle?: string;
  avatar?: Pick<AvatarProps, 'size' | 'photo'>;
  onPress?(): void;
}

export function MemberLocationRow({ location, divider, subtitle, avatar, onPress }: MemberLocationRowProps) {
  const { t, i18n } = useTranslation('location');
  const { member, position, offset } = location;

  return (
    <ListRow
      title={member.displayName}
      subtitle={subtitle ?? describeMemberLocation(t, i18n.language, location)}
      leading={<MemberAvatar member={member} size={38} isInactive={position?.isStale ?? false} {...avatar} />}
      trailing={offset ? <MemberOffset offset={offset} /> : <View />}
      divider={divider}
      maxScale={1.3}
      style={styles.row}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
