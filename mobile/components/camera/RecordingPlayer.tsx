import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Recording } from '@/camera/types';
import { useCallState } from '@/hooks/useCall';
import { useRuntime } from '@/runtime/RuntimeContext';
import { colors, radii, spacing } from '@/theme';

import { OverlayLabel } from './OverlayLabel';
import { RecordingThumbnail } from './RecordingThumbnail';

/** Plays the recording, or shows its first frame with the reason why it cannot play now. */
export function RecordingPlayer({ recording }: { recording: Recording }) {
  const { t } = useTranslation('camera');
  const { VideoPlayer, logError } = useRuntime().services;
  const isInCall = useCallState((state) => state.phase !== 'idle');
  const [failedUri, setFailedUri] = useState<string | null>(null);

  function getUnavailableReason(): string | null {
    if (recording.status === 'mixing') return t('recordings.status.mixing');
    if (isInCall) return t('clip.playAfterCall');
    return failedUri === recording.uri ? t('clip.playFailed') : null;
  }

  function handleError(error: Error) {
    logError(`playing recording ${recording.id}`, error);
    setFailedUri(recording.uri);
  }

  const unavailableReason = getUnavailableReason();
  return (
    <View style={styles.frame}>
      {unavailableReason === null ? (
        <VideoPlayer uri={recording.uri} onError={handleError} style={StyleSheet.absoluteFill} />
      ) : (
        <>
          <RecordingThumbnail recording={recording} style={StyleSheet.absoluteFill} />
          <OverlayLabel text={unavailableReason} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 160,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
