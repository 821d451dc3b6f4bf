import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Card, ListRow } from '@/components/ui';
import { useSettings } from '@/hooks/useSettings';

export function ProfileCard() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const displayName = useSettings((settings) => settings.displayName);

  return (
    <Card style={styles.card}>
      <ListRow
        icon="person-add-outline"
        leading={displayName ? <Avatar name={displayName} /> : undefined}
        title={displayName || t('profile.addName')}
        subtitle={t('profile.subtitle')}
        divider={false}
        onPress={() => navigation.navigate('DisplayName')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
});
