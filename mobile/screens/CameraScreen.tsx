import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TalkControl } from '@/components/call/TalkControl';
import { Viewfinder } from '@/components/camera/Viewfinder';
import { ErrorState, PermissionState, Screen, ScreenHeader, Skeleton } from '@/components/ui';
import { useStopRecordingOnLeave } from '@/hooks/useCamera';
import { usePermission } from '@/hooks/usePermission';
import { useMeteredActivity } from '@/hooks/usePlans';
import { useSystemActions } from '@/hooks/useSystemActions';
import { useRuntime } from '@/runtime/RuntimeContext';
import { radii } from '@/theme';

export function CameraScreen() {
  const { t } = useTranslation('camera');
  const { logError } = useRuntime().services;
  const { openSystemSettings } = useSystemActions();
  const permission = usePermission('camera');
  const [isUnavailable, setIsUnavailable] = useState(false);
  useMeteredActivity();
  useStopRecordingOnLeave();

  const handleError = useCallback(
    (error: Error) => {
      logError('starting the camera', error);
      setIsUnavailable(true);
    },
    [logError],
  );

  if (permission === 'granted' && !isUnavailable) return <Viewfinder onError={handleError} />;
  return (
    <Screen header={<ScreenHeader title={t('title')} />} footer={<TalkControl variant="pill" />}>
      {permission === null && <Skeleton height={240} radius={radii.card} style={styles.skeleton} />}
      {permission === 'granted' && (
        <ErrorState
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          onRetry={() => setIsUnavailable(false)}
        />
      )}
      {permission !== null && permission !== 'granted' && (
        <PermissionState
          icon="videocam-off-outline"
          title={t('permission.title')}
          message={t('permission.message')}
          onOpenSettings={openSystemSettings}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1 },
});
