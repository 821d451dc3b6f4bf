import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BroadcastCard, BroadcastMessage, ListenButton } from '@/components/staff/BroadcastCard';
import { Banner, EmptyState, Glow, Screen, ScreenHeader, Skeleton } from '@/components/ui';
import { useRuntime } from '@/runtime/RuntimeContext';
import { colors } from '@/theme';

const GLOW_SIZE = 560;

export function BroadcastScreen() {
  const { t } = useTranslation(['staff', 'common']);
  const navigation = useNavigation();
  const { broadcasts, isOffline } = useStore(useRuntime().staff.broadcastFeed);
  const onlyBroadcast = broadcasts?.length === 1 ? broadcasts[0] : undefined;

  return (
    <Screen
      header={<ScreenHeader title={t('broadcast.title')} />}
      background={onlyBroadcast && <Glow size={GLOW_SIZE} color={colors.transmitting} />}
      footer={onlyBroadcast && <ListenButton broadcast={onlyBroadcast} isProminent />}
    >
      {isOffline && <Banner icon="cloud-offline" title={t('common:offline.title')} message={t('broadcast.offline')} />}
      {broadcasts === null && !isOffline && <Skeleton height={200} />}
      {onlyBroadcast && (
        <View style={styles.message}>
          <BroadcastMessage broadcast={onlyBroadcast} isProminent />
        </View>
      )}
      {!onlyBroadcast && broadcasts?.map((broadcast) => <BroadcastCard key={broadcast.id} broadcast={broadcast} />)}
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

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: 'center' },
});
