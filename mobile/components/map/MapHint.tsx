import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui';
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

/** The most important reason why the map is incomplete, if there is one. */
export function MapHint({ ownFix }: { ownFix: LocationFix | undefined }) {
  const { t } = useTranslation(['location', 'common']);
  const { hub } = useRuntime().location;
  const { permissions, isEnabled } = useStore(hub.status);
  const isReconnecting = useCallState((state) => state.connection === 'reconnecting');
  const { openSystemSettings } = useSystemActions();

  function getHintName(): keyof typeof HINT_STYLES | null {
    if (isReconnecting) return 'reconnecting';
    if (!isEnabled) return 'switchedOff';
    if (permissions.foreground !== 'granted') return 'notShared';
    if (!ownFix) return 'searching';
    return ownFix.accuracyM > MAX_ROUTE_ACCURACY_M ? 'approximate' : null;
  }

  const hintName = getHintName();
  if (!hintName) return null;
  const permissionAction =
    permissions.foreground === 'blocked'
      ? { label: t('common:openSettings'), onPress: openSystemSettings }
      : { label: t('hint.allow'), onPress: () => void hub.requestPermission('foreground') };

  return (
    <View style={styles.backing}>
      <Banner
        {...HINT_STYLES[hintName]}
        title={t(`hint.${hintName}.title`)}
        message={t(`hint.${hintName}.message`)}
        action={hintName === 'notShared' ? permissionAction : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A banner is translucent, and runs must not show through its text.
  backing: { marginHorizontal: spacing.screen, borderRadius: radii.card, backgroundColor: colors.background },
});
