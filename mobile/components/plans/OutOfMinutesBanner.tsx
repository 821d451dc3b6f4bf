import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';

/** The Plans prompt over the map and the camera, where a sheet would hide the picture. */
export function OutOfMinutesBanner() {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();

  return (
    <Banner
      icon="hourglass"
      title={t('outOfMinutes.title')}
      action={{ label: t('seePlans'), onPress: () => navigation.navigate('Plans') }}
    />
  );
}
