import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ProgressBar, Stat, Text, useIsCompactHeight } from '@/components/ui';
import { useEntitlement } from '@/hooks/data/useEntitlement';
import { useAllowance } from '@/hooks/usePlans';
import { formatDayAndTime } from '@/lib/format';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { AdOutcome } from '@/services/plans';
import { spacing } from '@/theme';

/** The paid plan with its expiry, or today's free minutes with the watch-ad button. */
export function CurrentPlan({ onAdOutcome }: { onAdOutcome(outcome: AdOutcome): void }) {
  const { t, i18n } = useTranslation('plans');
  const { plans, services } = useRuntime();
  const plan = useEntitlement();
  const isCompact = useIsCompactHeight();
  const { remainingMin, totalMin, remainingAdCount, isMetered } = useAllowance();
  const ad = useMutation({ mutationFn: plans.watchAd, onSuccess: (outcome) => onAdOutcome(outcome) });

  if (plan) {
    return (
      <View style={styles.plan}>
        <Text variant="label">{t('yourPlan')}</Text>
        <Text variant="title">{t(`tier.${plan.tier}`)}</Text>
        <Text color="textSecondary">
          {t('planDetail', {
            count: plan.maxMembers,
            time: formatDayAndTime(Date.parse(plan.expiresAt), i18n.language),
          })}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.allowance}>
      <Stat label={t('freeToday')} value={String(remainingMin)} unit={t('ofMinutesLeft', { count: totalMin })} />
      <ProgressBar value={remainingMin / totalMin} label={t('minutesLeft', { count: remainingMin })} />
      {!isMetered && <Text color="textSecondary">{t('coveredByRoom')}</Text>}
      {isMetered && remainingMin === 0 && <Text color="textSecondary">{t('resetsAtMidnight')}</Text>}
      {services.ads && (
        <Button
          variant="secondary"
          size={isCompact ? 'small' : 'regular'}
          icon="play-circle-outline"
          label={remainingAdCount > 0 ? t('watchAd', { count: remainingAdCount }) : t('noAdsLeft')}
          disabled={remainingAdCount === 0}
          loading={ad.isPending}
          onPress={() => ad.mutate()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plan: { gap: spacing.xs },
  allowance: { gap: spacing.md },
});
