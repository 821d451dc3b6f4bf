import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Stat, Text, useIsCompactHeight } from '@/components/ui';
import { useListen } from '@/hooks/useListen';
import { useResortTime } from '@/hooks/useResortTime';
import type { Resort } from '@/lib/resortCatalog';
import type { ResortStatus } from '@/resorts/resortQuery';
import { areAllLiftsStale, countOpenLifts, describeResort, describeSource, translateTerm } from '@/resorts/resortText';
import { spacing, touchTargets } from '@/theme';

import { formatMeasurement } from './formatMeasurement';

export function ResortSummary({ resort, status }: { resort: Resort; status: ResortStatus }) {
  const { t, i18n } = useTranslation('resorts');
  const formatTime = useResortTime();
  const listen = useListen(`summary:${resort.id}`, describeResort(resort, status, i18n));
  const isCompact = useIsCompactHeight();
  const secondaryVariant = isCompact ? 'headline' : 'title';
  const gapStyle = { columnGap: isCompact ? spacing.md : spacing.xl };
  const { report, lifts } = status;
  const counts = countOpenLifts(lifts);
  const time = report.updatedAt && formatTime(report.updatedAt);
  const attribution = [
    translateTerm(report.conditions, i18n),
    describeSource(report, i18n),
    report.stale && !areAllLiftsStale(lifts) ? t('stale', { time }) : time,
  ].filter(Boolean);

  return (
    <View>
      <View style={styles.row}>
        <View style={[styles.figures, gapStyle]}>
          <Stat
            label={t('summary.newSnow')}
            value={formatMeasurement(report.snowCm)}
            {...(report.snowCm === null ? { color: 'textSecondary' } : { color: 'primary', unit: 'cm' })}
          />
          <View style={[styles.secondaryFigures, gapStyle]}>
            <Stat
              variant={secondaryVariant}
              label={t('summary.temperature')}
              value={formatMeasurement(report.tempC, '°')}
            />
            <Stat
              variant={secondaryVariant}
              label={t('summary.open')}
              value={formatMeasurement(counts?.openCount ?? null)}
              unit={`/${counts?.liftCount ?? lifts.length}`}
            />
          </View>
        </View>
        <IconButton
          variant="tinted"
          size={touchTargets.primary}
          icon={listen.icon}
          label={listen.isSpeaking ? listen.label : t('summary.listen')}
          onPress={listen.toggleSpeech}
        />
      </View>
      {attribution.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {attribution.join(' · ')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  secondaryFigures: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingBottom: spacing.xxs,
  },
});
