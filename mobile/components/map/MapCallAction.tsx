import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { CallActionButton } from '@/components/call/CallActionButton';
import { useRuntime } from '@/runtime/RuntimeContext';

export function MapCallAction() {
  const { t } = useTranslation('location');
  const navigation = useNavigation();
  const { hub } = useRuntime().location;

  // Asked on the first call, not when the map opens: the friend who gets lost may never have opened it.
  useEffect(() => {
    if (hub.status.getState().permissions.foreground === 'undetermined') void hub.requestPermission('foreground');
  }, [hub]);

  return <CallActionButton icon="map-outline" label={t('map.title')} onPress={() => navigation.navigate('CallMap')} />;
}
