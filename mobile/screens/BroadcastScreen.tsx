import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BroadcastCard } from '@/components/staff/BroadcastCard';
import { Banner, EmptyState, Screen, ScreenHeader, Skeleton } from '@/components/ui';
import { useRuntime } from '@/runtime/RuntimeContext';

export function BroadcastScreen() {
  const { t } = useTranslation(['staff', 'common']);
  const navigation = useNavigation();
  const { broadcasts, isOffline } = useStore(useRuntime().staff.broadcastFeed);

  return (
    <Screen header={<ScreenHeader title={t('broadcast.title')} />}>
      {isOffline && <Banner icon="cloud-offline" title={t('common:offline.title')} message={t('broadcast.offline')} />}
      {broadcasts === null && !isOffline && <Skeleton height={200} />}
      {broadcasts?.map((broadcast) => (
        <BroadcastCard key={broadcast.id} broadcast={broadcast} />
      ))}
      {broadcasts?.length === 0 && (
        <EmptyState
          icon="megaphone-outline"
          title={t('broadcast.endedTitle')}
          message={t('broadcast.endedMessage')}
          action={{ label: t('common:crash.action'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
