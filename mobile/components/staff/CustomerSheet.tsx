import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/call/MemberAvatar';
import { RemoveMemberAction } from '@/components/call/RemoveMemberAction';
import { MemberOffset } from '@/components/map/MemberOffset';
import { Button, Sheet, Text, useIsCompactHeight } from '@/components/ui';
import { useCustomerPhotos } from '@/hooks/useStaff';
import type { MemberLocation } from '@/location/memberLocations';
import { describeMemberLocation } from '@/location/memberText';
import { spacing } from '@/theme';

const PHOTO_SIZE = 220;
const COMPACT_PHOTO_SIZE = 132;
const INITIAL_SIZE = 96;

interface CustomerSheetProps {
  location: MemberLocation;
  onShowOnMap(): void;
  onClose(): void;
}

export function CustomerSheet({ location, onShowOnMap, onClose }: CustomerSheetProps) {
  const { t, i18n } = useTranslation('staff');
  const translateLocation = useTranslation('location').t;
  const photoSize = useIsCompactHeight() ? COMPACT_PHOTO_SIZE : PHOTO_SIZE;
  const { member, position, offset } = location;
  const photo = useCustomerPhotos()(member);

  return (
    <Sheet visible title={member.displayName} onClose={onClose}>
      <View style={styles.summary}>
        <MemberAvatar member={member} size={photo ? photoSize : INITIAL_SIZE} photo={photo} />
        {!photo && (
          <Text variant="caption" color="textSecondary" maxScale={1.4}>
            {t(member.photoUrl ? 'console.photoPending' : 'console.noPhoto')}
          </Text>
        )}
        {offset && <MemberOffset offset={offset} />}
        <Text color="textSecondary" align="center" maxScale={1.4}>
          {describeMemberLocation(translateLocation, i18n.language, location)}
        </Text>
      </View>
      {position && <Button icon="locate" label={t('console.showOnMap')} onPress={onShowOnMap} />}
      <RemoveMemberAction member={member} onRemoved={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
