import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CallActionButton } from '@/components/call/CallActionButton';

export function CameraCallAction() {
  const { t } = useTranslation('camera');
  const navigation = useNavigation();
  return <CallActionButton icon="videocam-outline" label={t('title')} onPress={() => navigation.navigate('Camera')} />;
}
