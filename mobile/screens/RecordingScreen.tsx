import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Recording } from '@/camera/types';
import { DeleteRecordingButton } from '@/components/camera/DeleteRecordingButton';
import { PhotoLibraryBanner } from '@/components/camera/PhotoLibraryBanner';
import { RecordingActions } from '@/components/camera/RecordingActions';
import { RecordingPlayer } from '@/components/camera/RecordingPlayer';
import { Badge, Screen, ScreenHeader, Text } from '@/components/ui';
import { useIsPhotoLibraryRefused, useRecordings } from '@/hooks/useCamera';
import { useRecordingSummary } from '@/hooks/useRecordingSummary';
import type { CameraRouteParams } from '@/navigation/cameraRoutes';
import { spacing } from '@/theme';

export function RecordingScreen() {
  const navigation = useNavigation();
  const { recordingId } = useRoute<RouteProp<CameraRouteParams, 'Recording'>>().params;
  const recording = useRecordings().find(({ id }) => id === recordingId);
  const isDeleted = recording === undefined;

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return recording && <RecordingDetails recording={recording} />;
}

function RecordingDetails({ recording }: { recording: Recording }) {
  const { t } = useTranslation('camera');
  const { title, voices, status } = useRecordingSummary(recording);
  const isLibraryRefused = useIsPhotoLibraryRefused();
  const showsLibraryBanner = isLibraryRefused && recording.status === 'ready' && !recording.savedToLibrary;

  return (
    <Screen
      header={<ScreenHeader title={title} right={<DeleteRecordingButton recording={recording} />} />}
      footer={<RecordingActions recording={recording} />}
    >
      <RecordingPlayer recording={recording} />
      <View style={styles.badges}>
        {!showsLibraryBanner && <Badge {...status} />}
        <Badge icon={recording.includeVoices ? 'people' : 'person-outline'} label={voices} />
      </View>
      {recording.stopReason !== 'user' && (
        <Text color="textSecondary" maxScale={1.5}>
          {t(`stopReason.${recording.stopReason}`)}
        </Text>
      )}
      {recording.status === 'mixFailed' && (
        <Text color="textSecondary" maxScale={1.5}>
          {t('clip.mixFailedDetail')}
        </Text>
      )}
      {showsLibraryBanner && <PhotoLibraryBanner />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
