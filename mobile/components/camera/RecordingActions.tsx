import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Recording } from '@/camera/types';
import { Button, useIsLargeText, useToast } from '@/components/ui';
import { useRuntime } from '@/runtime/RuntimeContext';
import { spacing } from '@/theme';

/** Share, beside the step that the recording still lacks. */
export function RecordingActions({ recording }: { recording: Recording }) {
  const { t } = useTranslation(['camera', 'common']);
  const { camera, services } = useRuntime();
  const showToast = useToast();
  const isLargeText = useIsLargeText();
  const [isSaving, setIsSaving] = useState(false);

  function reportFailure(context: string, message: string, error: unknown) {
    services.logError(`${context} recording ${recording.id}`, error);
    showToast({ message, tone: 'error' });
  }

  function saveRecording() {
    setIsSaving(true);
    camera.library
      .saveToPhotoLibrary(recording.id)
      .then((isSaved) =>
        camera.notices.setState({ notice: { stopReason: 'user', outcome: isSaved ? 'savedToLibrary' : 'keptInApp' } }),
      )
      .catch((error: unknown) => reportFailure('saving', t('clip.saveFailed'), error))
      .finally(() => setIsSaving(false));
  }

  function shareRecording() {
    services
      .shareVideo(recording.uri)
      .catch((error: unknown) => reportFailure('sharing', t('common:error.title'), error));
  }

  const isReady = recording.status === 'ready';
  const isMixing = recording.status === 'mixing';
  return (
    <View style={[styles.actions, !isLargeText && styles.row]}>
      <Button
        icon="share-outline"
        label={t('clip.share')}
        variant={recording.savedToLibrary ? 'primary' : 'secondary'}
        disabled={isMixing}
        onPress={shareRecording}
        style={styles.button}
      />
      {isReady && !recording.savedToLibrary && (
        <Button label={t('clip.save')} loading={isSaving} onPress={saveRecording} style={styles.button} />
      )}
      {!isReady && (
        <Button
          label={t('clip.retryMix')}
          loading={isMixing}
          onPress={() => void camera.library.mixAndSave(recording.id)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
});
