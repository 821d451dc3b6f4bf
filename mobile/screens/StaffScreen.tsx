import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Badge, Card, Icon, type IconName, Screen, ScreenHeader, Text } from '@/components/ui';
import { useRuntime } from '@/runtime/RuntimeContext';
import { type ColorName, spacing } from '@/theme';

interface FeatureCardProps {
  role: 'guide' | 'mc';
  icon: IconName;
  iconColor: ColorName;
  /** The company or venue that is signed in. */
  accountName?: string;
  onPress(): void;
}

function FeatureCard({ role, icon, iconColor, accountName, onPress }: FeatureCardProps) {
  const { t } = useTranslation('staff');

  return (
    <Card style={styles.card} onPress={onPress}>
      <View style={styles.heading}>
        <Icon name={icon} size={28} color={iconColor} />
        <Text variant="subheadline" maxScale={1.5} style={styles.title}>
          {t(`${role}.title`)}
        </Text>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
      <Text color="textSecondary">{t(`${role}.description`)}</Text>
      {accountName && <Badge icon="checkmark-circle" tone="success" label={accountName} />}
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
      <FeatureCard
        role="guide"
        icon="people"
        iconColor="primary"
        accountName={companyName}
        onPress={() => navigation.navigate('GuideMode')}
      />
      <FeatureCard
        role="mc"
        icon="megaphone"
        iconColor="transmitting"
        accountName={venueName}
        onPress={() => navigation.navigate('McBroadcast')}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('notNeeded')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: spacing.md, padding: spacing.screen },
  heading: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
