import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { TalkControl } from '@/components/call/TalkControl';
import { PhotoLibraryBanner } from '@/components/camera/PhotoLibraryBanner';
import { RecordingRow } from '@/components/camera/RecordingRow';
import { EmptyState, Screen, ScreenHeader, useBottomInset } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { useIsPhotoLibraryRefused, useRecordings } from '@/hooks/useCamera';
import { spacing } from '@/theme';

export function RecordingsScreen() {
  const { t } = useTranslation('camera');
  const recordings = useRecordings();
  const isLibraryRefused = useIsPhotoLibraryRefused();
  const isInCall = useCallState((state) => state.phase === 'active');
  const bottomInset = useBottomInset();
  const hasUnsavedRecording = recordings.some(({ savedToLibrary }) => !savedToLibrary);

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title={t('recordings.title')} />}
      footer={isInCall && <TalkControl variant="pill" />}
      contentStyle={styles.screen}
    >
      <FlatList
        data={recordings}
        renderItem={({ item }) => <RecordingRow recording={item} />}
        indicatorStyle="white"
        contentContainerStyle={[styles.list, { paddingBottom: isInCall ? spacing.sm : bottomInset }]}
        ListHeaderComponent={isLibraryRefused && hasUnsavedRecording ? PhotoLibraryBanner : null}
        ListEmptyComponent={
          <EmptyState
            icon="videocam-outline"
            title={t('recordings.empty.title')}
            message={t(isInCall ? 'recordings.empty.messageInCall' : 'recordings.empty.message')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { paddingHorizontal: 0, paddingBottom: 0 },
  list: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen },
});
