import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, type IconName, Text } from '@/components/ui';
import { formatDayAndTime } from '@/lib/format';
import type { PaidPlan } from '@/plans/entitlement';
import { spacing } from '@/theme';

function PlanFact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={20} color="success" />
      <Text maxScale={1.5} style={styles.factText}>
        {text}
      </Text>
    </View>
  );
}

export function PaidPlanCard({ tier, maxMembers, expiresAt }: PaidPlan) {
  const { t, i18n } = useTranslation('plans');

  return (
    <Card tone="success" style={styles.card}>
      <View>
        <Text variant="label" color="success" maxScale={1.5}>
          {t('yourPlan')}
        </Text>
        <Text role="heading" variant="title" maxScale={1.1}>
          {t(`tier.${tier}`)}
        </Text>
      </View>
      <PlanFact icon="infinite" text={t('noTimeLimit')} />
      <PlanFact icon="people-outline" text={t('planSize', { count: maxMembers })} />
      <PlanFact icon="calendar-outline" text={t('planExpiry', { time: formatDayAndTime(expiresAt, i18n.language) })} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.screen },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  factText: { flex: 1 },
});
