import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Recording } from '@/camera/types';
import { ConfirmSheet, IconButton } from '@/components/ui';
import { useRuntime } from '@/runtime/RuntimeContext';

export function DeleteRecordingButton({ recording }: { recording: Recording }) {
  const { t } = useTranslation('camera');
  const { camera, services } = useRuntime();
  const [step, setStep] = useState<'closed' | 'confirming' | 'failed'>('closed');

  function deleteRecording() {
    try {
      camera.library.deleteRecording(recording.id);
    } catch (error) {
      services.logError(`deleting recording ${recording.id}`, error);
      setStep('failed');
    }
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('clip.deleteLabel')}
        disabled={recording.status === 'mixing'}
        onPress={() => setStep('confirming')}
      />
      <ConfirmSheet
        destructive
        visible={step !== 'closed'}
        title={t('clip.deleteTitle')}
        message={t(recording.savedToLibrary ? 'clip.deleteAppCopy' : 'clip.deleteOnlyCopy')}
        confirmLabel={t('clip.delete')}
        error={step === 'failed' ? t('clip.deleteFailed') : undefined}
        onConfirm={deleteRecording}
        onClose={() => setStep('closed')}
      />
    </>
  );
}
