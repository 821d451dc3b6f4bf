import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Card, Icon, type IconName, Text, useIsCompactHeight, useIsLargeText } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { getToneColorName, spacing, type Tone } from '@/theme';

import { useCallLayout } from './useCallLayout';

interface Notice {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
}

function useCallNotice(): Notice | null {
  const { t } = useTranslation('call');
  const isReconnecting = useCallState((state) => state.connection === 'reconnecting');
  const hasDirectMember = useCallState((state) => state.members.some((member) => member.isDirect));
  const isOnHold = useCallState((state) => state.suspensions.includes('interruption'));
  const isListenOnly = useCallState((state) => state.isListenOnly);
  const muteAllNotice = useCallState((state) => (state.muteState === 'muted' ? state.muteAllNotice : null));

  if (isReconnecting) {
    const message = hasDirectMember ? t('notice.reconnectingDirectDetail') : t('notice.reconnectingDetail');
    return { icon: 'sync', tone: 'warning', title: t('notice.reconnecting'), message };
  }
  if (isOnHold) return { icon: 'pause', tone: 'warning', title: t('status.onHold'), message: t('notice.onHoldDetail') };
  if (isListenOnly) {
    return { icon: 'ear', tone: 'warning', title: t('notice.listenOnly'), message: t('notice.listenOnlyDetail') };
  }
  if (!muteAllNotice) return null;
  const { isSelf, displayName } = muteAllNotice;
  const title = isSelf ? t('notice.mutedAllBySelf') : t('notice.mutedAll', { name: displayName });
  return { icon: 'volume-mute', tone: 'neutral', title };
}

function SlimBanner({ icon, tone, title, message }: Notice) {
  const { maxTextScale } = useCallLayout();
  const isCompact = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  const colorName = getToneColorName(tone);
  const hasRoomForMessage = !(isCompact && isLargeText);

  return (
    <Card tone={tone} role="status" style={styles.slimBanner}>
      <Icon name={icon} size={14} color={colorName} />
      <View aria-live="polite" style={styles.text}>
        <Text variant="caption" weight="bold" color={tone === 'neutral' ? 'text' : colorName} maxScale={maxTextScale}>
          {title}
        </Text>
        {message && hasRoomForMessage && (
          <Text variant="footnote" color="textSecondary" maxScale={maxTextScale}>
            {message}
          </Text>
        )}
      </View>
    </Card>
  );
}

/** The most important reason why friends cannot hear the user, if there is one. */
export function CallNotice() {
  const notice = useCallNotice();
  const { isDense } = useCallLayout();

  if (!notice) return null;
  return isDense ? <SlimBanner {...notice} /> : <Banner {...notice} />;
}

const styles = StyleSheet.create({
  slimBanner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  text: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
