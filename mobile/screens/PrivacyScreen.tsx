import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeleteMyDataRow } from '@/components/map/DeleteMyDataRow';
import { Icon, type IconName, Screen, ScreenHeader, Text, useIsLargeText } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

const DATA_KINDS = [
  { kind: 'voice', icon: 'mic-outline' },
  { kind: 'name', icon: 'person-outline' },
  { kind: 'position', icon: 'location-outline' },
  { kind: 'route', icon: 'analytics-outline' },
  { kind: 'waitPing', icon: 'time-outline' },
  { kind: 'video', icon: 'videocam-outline' },
  { kind: 'directKey', icon: 'key-outline' },
  { kind: 'photo', icon: 'happy-outline' },
  { kind: 'purchase', icon: 'card-outline' },
] as const satisfies { kind: string; icon: IconName }[];

function Fact({ label, value }: { label: string; value: string }) {
  const isLargeText = useIsLargeText();

  return (
    <View accessible style={!isLargeText && styles.factRow}>
      <Text variant="caption" color="textSecondary" style={!isLargeText && styles.factLabel}>
        {label}
      </Text>
      <Text variant="caption" weight="semibold" style={!isLargeText && styles.flexible}>
        {value}
      </Text>
    </View>
  );
}

function DataEntry({ kind, icon }: (typeof DATA_KINDS)[number]) {
  const { t } = useTranslation('settings');

  return (
    <View style={styles.entry}>
      <View style={styles.entryHeading}>
        <Icon name={icon} color="primary" />
        <Text role="heading" variant="bodyLarge" weight="bold" maxScale={1.7} style={styles.flexible}>
          {t(`privacy.data.${kind}.title`)}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {t(`privacy.data.${kind}.note`)}
      </Text>
      <View style={styles.facts}>
        <Fact label={t('privacy.seenBy')} value={t(`privacy.data.${kind}.seenBy`)} />
        <Fact label={t('privacy.deleted')} value={t(`privacy.data.${kind}.deleted`)} />
      </View>
    </View>
  );
}

export function PrivacyScreen() {
  const { t } = useTranslation('settings');

  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      <Text role="heading" variant="headline">
        {t('privacy.headline')}
      </Text>
      <Text color="textSecondary">{t('privacy.introduction')}</Text>
      <View>
        {DATA_KINDS.map((entry) => (
          <DataEntry key={entry.kind} {...entry} />
        ))}
        <DeleteMyDataRow />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  entryHeading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  facts: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.small, backgroundColor: colors.surface },
  factRow: { flexDirection: 'row', gap: spacing.sm },
  factLabel: { width: 68 },
  flexible: { flex: 1 },
});
