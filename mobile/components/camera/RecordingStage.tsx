import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Recording } from '@/camera/types';
import { Text } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { useRuntime } from '@/runtime/RuntimeContext';
import { colors, radii, spacing } from '@/theme';

import { RecordingThumbnail } from './RecordingThumbnail';

/** Plays the recording, or shows its first frame with the reason why it cannot play now. */
export function RecordingStage({ recording }: { recording: Recording }) {
  const { t } = useTranslation('camera');
  const { VideoPlayer, logError } = useRuntime().services;
  const isInCall = useCallState((state) => state.phase !== 'idle');
  const [failedUri, setFailedUri] = useState<string | null>(null);

  function getObstacle(): string | null {
    if (recording.status === 'mixing') return t('recordings.status.mixing');
    if (isInCall) return t('clip.playAfterCall');
    return failedUri === recording.uri ? t('clip.playFailed') : null;
  }

  function handleError(error: Error) {
    logError(`playing recording ${recording.id}`, error);
    setFailedUri(recording.uri);
  }

  const obstacle = getObstacle();
  return (
    <View style={styles.stage}>
      {obstacle === null ? (
        <VideoPlayer uri={recording.uri} onError={handleError} style={StyleSheet.absoluteFill} />
      ) : (
        <>
          <RecordingThumbnail recording={recording} style={StyleSheet.absoluteFill} />
          <View style={styles.obstacle}>
            <Text weight="semibold" align="center" maxScale={1.4}>
              {obstacle}
            </Text>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  obstacle: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.scrim,
  },
});
