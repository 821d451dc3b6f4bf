import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, type IconName } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import type { AudioRoute } from '@/services/audio';
import { spacing, type Tone } from '@/theme';

import { StatusLabel } from './StatusLabel';
import { useCallLayout } from './useCallLayout';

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
  const { isDense } = useCallLayout();
  const Status = isDense ? StatusLabel : Badge;
  const hasRecorder = recorders.length > 0;

  return (
    <View style={[styles.badges, isDense ? styles.oneLine : styles.wrapped]}>
      <Status label={t(`signal.${signal}`)} {...SIGNAL_APPEARANCES[signal]} />
      {/* One line holds two labels, and a recording matters more than the route. */}
      {!(isDense && hasRecorder) && (
        <View style={styles.shrinkable}>
          <Status icon={ROUTE_ICONS[audioRoute.kind]} label={audioRoute.name ?? t(`route.${audioRoute.kind}`)} />
        </View>
      )}
      {hasRecorder && (
        <View style={styles.shrinkable}>
          <Status
            icon="videocam"
            tone="error"
            label={
              recorders.length === 1
                ? t('recordingByOne', { name: recorders[0].displayName })
                : t('recordingBySeveral', { memberCount: recorders.length })
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', justifyContent: 'center', paddingHorizontal: spacing.lg },
  oneLine: { gap: spacing.md },
  wrapped: { flexWrap: 'wrap', gap: spacing.sm, paddingVertical: spacing.xs },
  // A device's or a member's name can be wider than the line.
  shrinkable: { flexShrink: 1 },
});
