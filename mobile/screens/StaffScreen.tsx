import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FEATURE_APPEARANCES, type StaffRole } from '@/components/staff/featureAppearances';
import { Badge, Card, Icon, Screen, ScreenHeader, Text } from '@/components/ui';
import { useRuntime } from '@/runtime/RuntimeContext';
import { applyOpacity, getToneColor, radii, spacing } from '@/theme';

const ICON_CIRCLE_SIZE = 48;

interface FeatureCardProps {
  role: StaffRole;
  /** The company or venue that is signed in. */
  accountName?: string;
  onPress(): void;
}

function FeatureCard({ role, accountName, onPress }: FeatureCardProps) {
  const { t } = useTranslation('staff');
  const { icon, tone } = FEATURE_APPEARANCES[role];

  return (
    <Card style={styles.card} onPress={onPress}>
      <View style={styles.heading}>
        <View style={[styles.iconCircle, { backgroundColor: applyOpacity(getToneColor(tone), 0.14) }]}>
          <Icon name={icon} size={24} color={tone} />
        </View>
        <Text variant="subheadline" maxScale={1.3} style={styles.title}>
          {t(`${role}.title`)}
        </Text>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
      <Text color="textSecondary" maxScale={1.5}>
        {t(`${role}.description`)}
      </Text>
      {accountName ? (
        <Badge icon="checkmark-circle" tone="success" label={accountName} />
      ) : (
        <Badge icon="lock-closed" label={t(`${role}.requirement`)} />
      )}
    </Card>
  );
}

export function StaffScreen() {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const { guide, mc } = useRuntime().staff;
  const companyName = useStore(guide.store, (state) => state.session?.companyName);
  const venueName = useStore(mc.store, (state) => state.session?.venue.name);

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <FeatureCard role="guide" accountName={companyName} onPress={() => navigation.navigate('GuideMode')} />
      <FeatureCard role="mc" accountName={venueName} onPress={() => navigation.navigate('McBroadcast')} />
      <Text variant="caption" color="textSecondary" align="center" maxScale={1.5}>
        {t('notNeeded')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: spacing.md },
  heading: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  title: { flex: 1 },
});
