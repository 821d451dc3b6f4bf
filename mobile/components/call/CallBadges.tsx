import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, type IconName } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import type { AudioRoute } from '@/services/audio';
import { spacing, type Tone } from '@/theme';

const SIGNAL_APPEARANCES = {
  good: { icon: 'cellular', tone: 'success' },
  fair: { icon: 'cellular', tone: 'warning' },
  poor: { icon: 'cellular-outline', tone: 'error' },
  reconnecting: { icon: 'cloud-offline', tone: 'error' },
  direct: { icon: 'wifi', tone: 'primary' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

const ROUTE_ICONS: Record<AudioRoute['kind'], IconName> = {
  speaker: 'volume-medium',
  earphones: 'headset',
  external: 'car',
};

export function CallBadges() {
  const { t } = useTranslation('call');
  const signal = useCallState((state) => (state.connection === 'connected' ? state.quality : state.connection));
  const audioRoute = useCallState((state) => state.audioRoute);
  const recorders = useCallState((state) => state.members).filter((member) => member.recording && !member.isSelf);
  const [firstRecorder] = recorders;

  return (
    <View style={styles.badges}>
      <Badge label={t(`signal.${signal}`)} {...SIGNAL_APPEARANCES[signal]} />
      <Badge icon={ROUTE_ICONS[audioRoute.kind]} label={audioRoute.name ?? t(`route.${audioRoute.kind}`)} />
      {firstRecorder && (
        <Badge
          icon="videocam"
          tone="error"
          label={
            recorders.length === 1
              ? t('recordingByOne', { name: firstRecorder.displayName })
              : t('recordingBySeveral', { memberCount: recorders.length })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
