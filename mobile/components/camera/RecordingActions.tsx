import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Recording } from '@/camera/types';
import { ActionRow, Button, useToast } from '@/components/ui';
import { useRuntime } from '@/runtime/RuntimeContext';

/** Share, beside the step that the recording still lacks. */
export function RecordingActions({ recording }: { recording: Recording }) {
  const { t } = useTranslation(['camera', 'common']);
  const { camera, services } = useRuntime();
  const showToast = useToast();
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

  const isMixing = recording.status === 'mixing';
  const shareAction = {
    icon: 'share-outline',
    label: t('clip.share'),
    disabled: isMixing,
    onPress: shareRecording,
  } as const;

  if (recording.status === 'ready' && recording.savedToLibrary) return <Button {...shareAction} />;
  return (
    <ActionRow secondaryAction={shareAction}>
      {recording.status === 'ready' ? (
        <Button label={t('clip.save')} loading={isSaving} onPress={saveRecording} />
      ) : (
        <Button
          label={t('clip.retryMix')}
          loading={isMixing}
          onPress={() => void camera.library.mixAndSave(recording.id)}
        />
      )}
    </ActionRow>
  );
}
