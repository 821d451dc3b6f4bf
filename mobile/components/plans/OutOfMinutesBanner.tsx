import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';

import { useOutOfMinutesLabel } from './useOutOfMinutesLabel';

/** The Plans prompt over the map and the camera, where a sheet would hide the picture. */
export function OutOfMinutesBanner() {
  const { t } = useTranslation('plans');
  const actionLabel = useOutOfMinutesLabel();
  const navigation = useNavigation();

  return (
    <Banner
      icon="hourglass"
      title={t('outOfMinutes.title')}
      action={{ label: actionLabel, onPress: () => navigation.navigate('Plans') }}
    />
  );
}
