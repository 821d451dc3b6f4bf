import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { listCompatiblePeers } from '@/call/direct/savedRoom';
import { Banner, Card, ListRow, useToast } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { useSystemActions } from '@/hooks/useSystemActions';
import { formatRoomCode } from '@/lib/format';
import { useRuntime } from '@/runtime/RuntimeContext';

/** Offered when there is no signal and someone in the last room can link with this phone. */
export function DirectResumeCard() {
  const { t } = useTranslation(['direct', 'common']);
  const navigation = useNavigation();
  const showToast = useToast();
  const { openSystemSettings } = useSystemActions();
  const { direct, services } = useRuntime();
  const saved = useStore(direct.lastRoom, (state) => state.saved);
  const { isOffline, problem } = useStore(direct.live);
  const lastRoomCode = useCallState((state) => (state.phase === 'active' ? undefined : state.lastRoom?.code));
  const [isResuming, setIsResuming] = useState(false);

  const hasPeers = saved !== null && listCompatiblePeers(saved, services.platform).length > 0;
  if (!isOffline || !hasPeers || saved.room.code !== lastRoomCode) return null;

  async function resumeRoom(): Promise<void> {
    setIsResuming(true);
    const hasResumed = await direct.controller.resumeLastRoom();
    setIsResuming(false);
    if (hasResumed) navigation.navigate('Call');
    else if (!direct.live.getState().problem) showToast({ message: t('resume.failed'), tone: 'error' });
  }

  return (
    <>
      <Card tone="primary" style={styles.card}>
        <ListRow
          icon="wifi"
          title={t('resume.title')}
          subtitle={t('resume.subtitle', { code: formatRoomCode(saved.room.code) })}
          disabled={isResuming}
          divider={false}
          maxScale={1.3}
          onPress={() => void resumeRoom()}
        />
      </Card>
      {problem === 'permission' && (
        <Banner
          icon="alert-circle-outline"
          title={t('problem.permission.title')}
          action={{ label: t('common:openSettings'), onPress: openSystemSettings }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
