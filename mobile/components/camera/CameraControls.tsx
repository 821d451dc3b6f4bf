import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CallActionButton } from '@/components/call/CallActionButton';
import { TalkControl } from '@/components/call/TalkControl';
import { useCallState } from '@/hooks/useCall';
import { useRecorderState } from '@/hooks/useCamera';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { VideoCamera } from '@/services/camera';
import { spacing } from '@/theme';

import { OverlayLabel } from './OverlayLabel';
import { RecordButton } from './RecordButton';
import { TalkerPill } from './TalkerPill';

/** `camera` is null until the preview runs. */
export function CameraControls({ camera }: { camera: VideoCamera | null }) {
  const { t } = useTranslation('camera');
  const { recorder } = useRuntime().camera;
  const phase = useRecorderState((state) => state.phase);
  const includeVoices = useRecorderState((state) => state.includeVoices);
  const hasCallAudio = useCallState((state) => state.phase === 'active' && state.suspensions.length === 0);
  const isMuted = useCallState((state) => state.muteState === 'muted' && !state.isListenOnly);
  const voicesState = t(includeVoices ? 'voices.on' : 'voices.off');

  function toggleRecording() {
    if (phase === 'recording') recorder.stopRecording('user');
    else if (camera) recorder.startRecording(camera);
  }

  return (
    <>
      <TalkerPill />
      {isMuted && hasCallAudio && <OverlayLabel text={t('ownVoiceRecorded')} />}
      <View style={styles.row}>
        <View style={styles.side}>
          <CallActionButton
            overlay
            role="switch"
            aria-label={t('voices.label', { state: voicesState })}
            aria-checked={includeVoices}
            icon={includeVoices ? 'people' : 'person-outline'}
            tone={includeVoices ? 'primary' : 'neutral'}
            label={voicesState}
            onPress={() => recorder.setIncludeVoices(!includeVoices)}
          />
        </View>
        <RecordButton
          isRecording={phase !== 'idle'}
          disabled={phase === 'stopping' || (phase === 'idle' && (!camera || !hasCallAudio))}
          onPress={toggleRecording}
        />
        <View style={styles.side}>
          <TalkControl variant="round" />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs, marginHorizontal: -spacing.md },
  side: { flex: 1, alignItems: 'center', paddingTop: spacing.md },
});
