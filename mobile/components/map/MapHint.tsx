import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { OutOfMinutesBanner } from '@/components/plans/OutOfMinutesBanner';
import { Banner, useIsCompactHeight, useIsLargeText } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { useSystemActions } from '@/hooks/useSystemActions';
import { MAX_ROUTE_ACCURACY_M } from '@/location/callLocation';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { LocationFix } from '@/services/location';
import { colors, radii, spacing } from '@/theme';

const HINT_STYLES = {
  reconnecting: { icon: 'sync', tone: 'warning' },
  notShared: { icon: 'location-outline', tone: 'primary' },
  switchedOff: { icon: 'location-outline', tone: 'warning' },
  searching: { icon: 'locate', tone: 'neutral' },
  approximate: { icon: 'locate', tone: 'neutral' },
} as const;

type HintName = keyof typeof HINT_STYLES;
type BannerAction = ComponentProps<typeof Banner>['action'];

/** The Plans prompt, or else the most important reason why the map is incomplete, if there is one. */
export function MapHint({ ownFix }: { ownFix: LocationFix | undefined }) {
  const { t } = useTranslation(['location', 'common']);
  const { hub } = useRuntime().location;
  const { permissions, isEnabled } = useStore(hub.status);
  const isReconnecting = useCallState((state) => state.connection === 'reconnecting');
  const isOutOfMinutes = useCallState((state) => state.suspensions.includes('outOfMinutes'));
  const { openSystemSettings } = useSystemActions();
  const isCompact = useIsCompactHeight();
  const isLargeText = useIsLargeText();

  function getHintName(): HintName | null {
    if (isReconnecting) return 'reconnecting';
    if (!isEnabled) return 'switchedOff';
    if (permissions.foreground !== 'granted') return 'notShared';
    if (!ownFix) return 'searching';
    return ownFix.accuracyM > MAX_ROUTE_ACCURACY_M ? 'approximate' : null;
  }

  if (isOutOfMinutes) {
    return (
      <View style={styles.backing}>
        <OutOfMinutesBanner />
      </View>
    );
  }
  const hintName = getHintName();
  if (!hintName) return null;
  const requestPermission = () => void hub.requestPermission('foreground');
  const actions: Partial<Record<HintName, BannerAction>> = {
    notShared:
      permissions.foreground === 'blocked'
        ? { label: t('common:openSettings'), onPress: openSystemSettings }
        : { label: t('hint.allow'), onPress: requestPermission },
    // Android's quick settings switch location on without an app event; a request reads the status again.
    switchedOff: { label: t('common:retry'), onPress: requestPermission },
  };
  const action = actions[hintName];
  // Two lines at most where the map is short: the action says what to do by itself.
  const isMessageHidden = action !== undefined && (isCompact || isLargeText);

  return (
    <View style={styles.backing}>
      <Banner
        {...HINT_STYLES[hintName]}
        title={t(`hint.${hintName}.title`)}
        message={isMessageHidden ? undefined : t(`hint.${hintName}.message`)}
        action={action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A banner is translucent, and runs must not show through its text.
  backing: { marginHorizontal: spacing.screen, borderRadius: radii.card, backgroundColor: colors.background },
});
