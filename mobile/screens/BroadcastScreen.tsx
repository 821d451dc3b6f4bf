import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BroadcastCard } from '@/components/staff/BroadcastCard';
import { SingleBroadcast } from '@/components/staff/SingleBroadcast';
import { Banner, EmptyState, Screen, ScreenHeader, Skeleton } from '@/components/ui';
import { useRuntime } from '@/runtime/RuntimeContext';
import { radii } from '@/theme';

export function BroadcastScreen() {
  const { t } = useTranslation(['staff', 'common']);
  const navigation = useNavigation();
  const { broadcasts, isOffline } = useStore(useRuntime().staff.broadcastFeed);
  const offlineNotice = isOffline && (
    <Banner icon="cloud-offline" title={t('common:offline.title')} message={t('broadcast.offline')} />
  );

  if (broadcasts?.length === 1) return <SingleBroadcast broadcast={broadcasts[0]} notice={offlineNotice} />;
  return (
    <Screen header={<ScreenHeader title={t('broadcast.title')} />}>
      {broadcasts !== null && offlineNotice}
      {broadcasts === null && isOffline && (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title={t('common:offline.title')}
          message={t('broadcast.offlineEmpty')}
        />
      )}
      {broadcasts === null && !isOffline && <Skeleton height={160} radius={radii.card} />}
      {broadcasts?.map((broadcast) => (
        <BroadcastCard key={broadcast.id} broadcast={broadcast} />
      ))}
      {broadcasts?.length === 0 && (
        <EmptyState
          icon="megaphone-outline"
          title={t('broadcast.endedTitle')}
          message={t('broadcast.endedMessage')}
          action={{ label: t('broadcast.backToHome'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
