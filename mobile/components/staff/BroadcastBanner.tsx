import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card, Icon, Text, useIsCompactHeight } from '@/components/ui';
import { useRuntime } from '@/runtime/RuntimeContext';
import { spacing } from '@/theme';

/** The newest live broadcast of the selected resort. */
export function BroadcastBanner() {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const isCompact = useIsCompactHeight();
  const [newest, ...others] = useStore(useRuntime().staff.broadcastFeed, (state) => state.broadcasts) ?? [];

  if (!newest) return null;
  return (
    <Card tone="transmitting" style={styles.banner} onPress={() => navigation.navigate('Broadcast')}>
      <Icon name="megaphone" size={20} color="transmitting" />
      <View aria-live="polite" style={styles.text}>
        <Text variant="label" color="transmitting" maxScale={1.2} numberOfLines={1}>
          {t('broadcast.liveAt', { venue: newest.venueName })}
        </Text>
        <Text weight="semibold" maxScale={1.3} numberOfLines={isCompact ? 1 : 2}>
          {newest.text}
        </Text>
      </View>
      {others.length > 0 && (
        <Text variant="caption" weight="bold" color="transmitting" maxScale={1.3}>
          +{others.length}
        </Text>
      )}
      {!isCompact && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
