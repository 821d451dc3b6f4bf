import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Card, ListRow, useIsLargeText } from '@/components/ui';
import { useSettings } from '@/hooks/useSettings';
import { spacing } from '@/theme';

export function ProfileCard() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const displayName = useSettings((settings) => settings.displayName);
  const isLargeText = useIsLargeText();

  return (
    <Card style={styles.card}>
      <ListRow
        icon="person-add-outline"
        leading={displayName && !isLargeText ? <Avatar name={displayName} /> : undefined}
        title={displayName || t('profile.addName')}
        subtitle={t('profile.subtitle')}
        divider={false}
        onPress={() => navigation.navigate('DisplayName')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs },
});
