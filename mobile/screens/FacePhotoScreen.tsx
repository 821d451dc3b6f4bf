import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFaceCamera } from '@/components/staff/useFaceCamera';
import {
  ActionRow,
  Button,
  ErrorState,
  FieldError,
  PermissionState,
  Screen,
  ScreenHeader,
  Text,
  TextScaleLimit,
  useToast,
} from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { usePermission } from '@/hooks/usePermission';
import { useStaffErrorText } from '@/hooks/useStaff';
import { useSystemActions } from '@/hooks/useSystemActions';
import { useRuntime } from '@/runtime/RuntimeContext';
import { colors, radii, spacing } from '@/theme';

const FRAME_WIDTH_RATIO = 0.76;
const FRAME_HEIGHT_RATIO = 0.34;

export function FacePhotoScreen() {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const showToast = useToast();
  const { services, staff } = useRuntime();
  const { openSystemSettings } = useSystemActions();
  const { width, height } = useWindowDimensions();
  const company = useCallState((state) => state.room?.guideCompany?.name ?? '');
  const permission = usePermission('camera');
  const { isReady, isTaking, hasFailed, photo, takePhoto, restartCamera, cameraProps } = useFaceCamera();
  const upload = useMutation({ mutationFn: staff.facePhoto.sharePhoto, gcTime: 0 });
  const errorText = useStaffErrorText(upload.error);
  const header = <ScreenHeader title={t('photo.title')} />;

  function sharePhoto(jpeg: Uint8Array): void {
    upload.mutate(jpeg, {
      onSuccess() {
        showToast({ message: t('photo.sent'), icon: 'checkmark-circle', tone: 'success' });
        navigation.goBack();
      },
    });
  }

  function retakePhoto(): void {
    upload.reset();
    restartCamera();
  }

  if (permission === 'denied' || permission === 'blocked') {
    return (
      <Screen header={header}>
        <PermissionState
          icon="camera-outline"
          title={t('photo.deniedTitle')}
          message={t('photo.deniedMessage')}
          onOpenSettings={openSystemSettings}
        />
      </Screen>
    );
  }
  if (hasFailed) {
    return (
      <Screen header={header}>
        <ErrorState title={t('photo.failedTitle')} message={t('photo.failedMessage')} onRetry={restartCamera} />
      </Screen>
    );
  }

  const footer = photo ? (
    <TextScaleLimit maxScale={1.4}>
      {errorText && <FieldError message={errorText} />}
      <ActionRow
        secondaryAction={{
          icon: 'refresh',
          label: t('photo.retake'),
          disabled: upload.isPending,
          onPress: retakePhoto,
        }}
      >
        <Button label={t('photo.share')} loading={upload.isPending} onPress={() => sharePhoto(photo.jpeg)} />
      </ActionRow>
    </TextScaleLimit>
  ) : (
    <Button icon="camera" label={t('photo.take')} disabled={!isReady} loading={isTaking} onPress={takePhoto} />
  );
  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      <View style={[styles.ring, { width: Math.min(width * FRAME_WIDTH_RATIO, height * FRAME_HEIGHT_RATIO) }]}>
        <View style={styles.frame}>
          {permission === 'granted' && <services.FaceCamera {...cameraProps} style={StyleSheet.absoluteFill} />}
          {photo && (
            <Image
              source={{ uri: photo.uri }}
              accessibilityLabel={t('photo.title')}
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      </View>
      <Text
        weight={photo ? 'semibold' : undefined}
        color={photo ? 'text' : 'textSecondary'}
        align="center"
        maxScale={1.4}
        style={styles.caption}
      >
        {photo ? t('photo.consent', { company }) : t('photo.instruction')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  caption: { maxWidth: 320 },
  ring: { aspectRatio: 1, padding: spacing.xs, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.primary },
  frame: { flex: 1, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
});
