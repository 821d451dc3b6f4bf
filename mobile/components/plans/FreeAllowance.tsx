import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ProgressBar, Stat, Text, TextScaleLimit, useIsCompactHeight, useIsLargeText } from '@/components/ui';
import { useAllowance } from '@/hooks/usePlans';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { AdOutcome } from '@/services/plans';
import { spacing } from '@/theme';

/** Today's free minutes with the watch-ad button. */
export function FreeAllowance({ onAdOutcome }: { onAdOutcome(outcome: AdOutcome): void }) {
  const { t } = useTranslation('plans');
  const { plans, services } = useRuntime();
  const isCompact = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  const { remainingMin, totalMin, remainingAdCount, isMetered } = useAllowance();
  const ad = useMutation({ mutationFn: plans.watchAd, onSuccess: (outcome) => onAdOutcome(outcome) });

  return (
    <View style={styles.allowance}>
      <Stat
        label={t('freeToday')}
        value={String(remainingMin)}
        unit={t('ofMinutesLeft', { count: totalMin })}
        color={remainingMin === 0 ? 'warning' : 'text'}
      />
      <ProgressBar value={remainingMin / totalMin} label={t('minutesLeft', { count: remainingMin })} />
      {!isMetered && (
        <Text color="textSecondary" maxScale={1.6}>
          {t('coveredByRoom')}
        </Text>
      )}
      {isMetered && remainingMin === 0 && (
        <Text color="textSecondary" maxScale={1.6}>
          {t('resetsAtMidnight')}
        </Text>
      )}
      {services.ads && (
        <TextScaleLimit maxScale={isCompact ? 1.25 : 1.5}>
          <Button
            variant="secondary"
            size={isCompact || isLargeText ? 'small' : 'regular'}
            icon={isLargeText ? undefined : 'play-circle-outline'}
            label={remainingAdCount > 0 ? t('watchAd', { count: remainingAdCount }) : t('noAdsLeft')}
            disabled={remainingAdCount === 0}
            loading={ad.isPending}
            onPress={() => ad.mutate()}
          />
        </TextScaleLimit>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  allowance: { gap: spacing.md },
});
