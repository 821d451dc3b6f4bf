import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Screen, ScreenHeader } from '@/components/ui';
import { useRecorderState } from '@/hooks/useCamera';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { CameraPreviewProps, Lens, VideoCamera } from '@/services/camera';
import { applyOpacity, colors, spacing } from '@/theme';

import { CameraControls } from './CameraControls';
import { CameraNotice } from './CameraNotice';
import { RecordingsButton } from './RecordingsButton';
import { RecordingTimer } from './RecordingTimer';

/** Darkens the ends of the picture, so that white labels stay readable over snow. */
const SHADE_COLORS = [
  applyOpacity(colors.background, 0.55),
  applyOpacity(colors.background, 0),
  applyOpacity(colors.background, 0),
  applyOpacity(colors.background, 0.68),
  applyOpacity(colors.background, 0.9),
] as const;
const SHADE_LOCATIONS = [0, 0.2, 0.6, 0.88, 1] as const;

interface PreviewProps extends Pick<CameraPreviewProps, 'lens' | 'onError'> {
  /** Receives null when the preview unmounts. */
  onCameraChange: (camera: VideoCamera | null) => void;
}

function Preview({ onCameraChange, ...previewProps }: PreviewProps) {
  const { CameraPreview } = useRuntime().services;
  useEffect(() => () => onCameraChange(null), [onCameraChange]);
  return <CameraPreview {...previewProps} onReady={onCameraChange} style={StyleSheet.absoluteFill} />;
}

export function Viewfinder({ onError }: { onError: (error: Error) => void }) {
  const { t } = useTranslation('camera');
  const isIdle = useRecorderState((state) => state.phase === 'idle');
  const isFocused = useIsFocused();
  const [lens, setLens] = useState<Lens>('back');
  const [camera, setCamera] = useState<VideoCamera | null>(null);

  return (
    <Screen
      scroll={false}
      background={
        <>
          {(isFocused || !isIdle) && (
            // iOS reports readiness once per view, so each lens gets a view of its own.
            <Preview key={lens} lens={lens} onCameraChange={setCamera} onError={onError} />
          )}
          <LinearGradient colors={SHADE_COLORS} locations={SHADE_LOCATIONS} style={StyleSheet.absoluteFill} />
        </>
      }
      header={
        <ScreenHeader
          overlay
          center={isIdle ? <View /> : <RecordingTimer />}
          right={
            isIdle && (
              <View style={styles.headerActions}>
                <RecordingsButton />
                <IconButton
                  variant="overlay"
                  icon="camera-reverse-outline"
                  label={t(`switchLens.${lens}`)}
                  onPress={() => setLens(lens === 'back' ? 'front' : 'back')}
                />
              </View>
            )
          }
        />
      }
      footer={<CameraControls camera={camera} />}
    >
      <CameraNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerActions: { flexDirection: 'row', gap: spacing.sm },
});
