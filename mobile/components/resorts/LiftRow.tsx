import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, type IconName, Text, useIsLargeText } from '@/components/ui';
import { LONG_WAIT_MIN } from '@/resorts/resortChanges';
import type { Lift, LiftStatus } from '@/resorts/resortQuery';
import { colors, spacing, type Tone } from '@/theme';

const STATUS_STYLES: Record<LiftStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: 'checkmark', tone: 'success' },
  hold: { icon: 'pause', tone: 'warning' },
  closed: { icon: 'close', tone: 'error' },
  unknown: { icon: 'help', tone: 'neutral' },
};

function WaitTime({ waitMin }: { waitMin: number }) {
  const { t } = useTranslation('resorts');

  return (
    <Text variant="caption" color="textSecondary" maxScale={1.5}>
      <Text
        variant="bodyLarge"
        weight="bold"
        numeric
        maxScale={1.5}
        color={waitMin >= LONG_WAIT_MIN ? 'warning' : 'text'}
      >
        {waitMin}
      </Text>{' '}
      {t('lift.minutes')}
    </Text>
  );
}

export function LiftRow({ name, lift }: { name: string; lift: Lift }) {
  const { t } = useTranslation('resorts');
  const isLargeText = useIsLargeText();
  const { icon, tone } = STATUS_STYLES[lift.status];
  const statusLabel = t(`lift.${lift.status}`);
  const waitLabel = lift.waitMin !== null && t('lift.wait', { waitMin: lift.waitMin });
  const details = [lift.hours, lift.note].filter(Boolean);

  return (
    <View
      accessible
      role="listitem"
      aria-label={[name, statusLabel, waitLabel, ...details].filter(Boolean).join(', ')}
      style={[styles.row, !isLargeText && styles.inline]}
    >
      <View style={!isLargeText && styles.text}>
        <Text weight="semibold" maxScale={1.5}>
          {name}
        </Text>
        {details.length > 0 && (
          <Text variant="caption" color="textSecondary" maxScale={1.5}>
            {details.join(' · ')}
          </Text>
        )}
      </View>
      <View style={[styles.state, isLargeText && styles.stackedState]}>
        {lift.waitMin !== null && <WaitTime waitMin={lift.waitMin} />}
        <Badge icon={icon} tone={lift.stale ? 'neutral' : tone} label={statusLabel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  inline: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  state: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // Under the name, the status comes first so that the badges line up.
  stackedState: { flexDirection: 'row-reverse', justifyContent: 'flex-end' },
});
