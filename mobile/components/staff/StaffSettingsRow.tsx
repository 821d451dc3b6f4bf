import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';

export function StaffSettingsRow() {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();

  return (
    <ListRow
      icon="id-card-outline"
      title={t('title')}
      subtitle={t('summary')}
      onPress={() => navigation.navigate('Staff')}
    />
  );
}
