import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CallMember } from '@/call/types';
import { Icon, SpringPressable, Text } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { useMemberStatus } from '@/hooks/useMemberStatus';
import { colors, radii, spacing, touchTargets } from '@/theme';

function ActiveCallBar({ ownMember }: { ownMember: CallMember }) {
  const { t } = useTranslation('call');
  const navigation = useNavigation();
  const isReconnecting = useCallState((state) => state.connection === 'reconnecting');
  const { icon, label, isPresent } = useMemberStatus(ownMember);
  const statusLabel = isReconnecting ? t('notice.reconnecting') : label;

  return (
    <SpringPressable
      aria-label={`${t('returnToCall')}, ${statusLabel}`}
      pressedScale={0.98}
      onPress={() => navigation.navigate('Call')}
      style={[styles.bar, (isReconnecting || !isPresent) && styles.interrupted]}
    >
      <Icon name="chevron-up" size={20} color="onAccent" />
      <Text weight="bold" color="onAccent" maxScale={1.2} numberOfLines={1} style={styles.title}>
        {t('returnToCall')}
      </Text>
      <View style={styles.status}>
        <Icon name={isReconnecting ? 'sync' : icon} size={14} color="onAccent" />
        <Text variant="caption" weight="semibold" color="onAccent" maxScale={1.1}>
          {statusLabel}
        </Text>
      </View>
    </SpringPressable>
  );
}

export function ReturnToCallBar() {
  const ownMember = useCallState((state) =>
    state.phase === 'active' ? state.members.find((member) => member.isSelf) : undefined,
  );
  return ownMember ? <ActiveCallBar ownMember={ownMember} /> : null;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: touchTargets.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
  interrupted: { backgroundColor: colors.warning },
  title: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
