import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useExternalButtonState, useFormatButtonName } from '@/hooks/useExternalButton';

export function ExternalButtonRow() {
  const { t } = useTranslation('pocket');
  const navigation = useNavigation();
  const formatButtonName = useFormatButtonName();
  const button = useExternalButtonState((state) => state.button);
  const connection = useExternalButtonState((state) => state.connection ?? 'ready');

  return (
    <ListRow
      icon="radio-button-on"
      title={t('title')}
      subtitle={button ? `${formatButtonName(button)} · ${t(`connection.${connection}`)}` : t('notPaired')}
      onPress={() => navigation.navigate('ExternalButton')}
    />
  );
}
