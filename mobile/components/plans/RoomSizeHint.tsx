import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SpringPressable, Text } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { spacing, touchTargets } from '@/theme';

export function RoomSizeHint({ maxMembers }: { maxMembers: number }) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const isFreeRoom = useCallState(({ room }) => room?.planTier === 'free' && !room.guideCompany);

  if (!isFreeRoom) {
    return (
      <Text color="textSecondary" align="center" maxScale={1.4}>
        {t('roomSize.paid', { count: maxMembers })}
      </Text>
    );
  }
  return (
    <SpringPressable onPress={() => navigation.navigate('Plans')} style={styles.link}>
      <Text color="textSecondary" align="center" maxScale={1.4}>
        {t('roomSize.free')}
      </Text>
      <Text weight="semibold" color="primary" maxScale={1.4}>
        {t('seePlans')}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: touchTargets.minimum,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
