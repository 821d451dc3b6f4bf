import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Stat, TextScaleLimit, useIsCompactHeight, useIsLargeText } from '@/components/ui';
import { useListen } from '@/hooks/useListen';
import { useResortTime } from '@/hooks/useResortTime';
import type { Resort } from '@/lib/resortCatalog';
import type { ResortStatus } from '@/resorts/resortQuery';
import { areAllLiftsStale, countOpenLifts, describeResort, describeSource, translateTerm } from '@/resorts/resortText';
import { spacing, touchTargets } from '@/theme';

import { ConditionsLine } from './ConditionsLine';
import { formatMeasurement } from './formatMeasurement';

interface ResortSummaryProps {
  resort: Resort;
  status: ResortStatus;
}

function SummaryFigures({ status: { report, lifts } }: { status: ResortStatus }) {
  const { t } = useTranslation('resorts');
  const secondaryVariant = useIsCompactHeight() ? 'headline' : 'title';
  const counts = countOpenLifts(lifts);

  return (
    <TextScaleLimit maxScale={1.3}>
      <View style={styles.figures}>
        <Stat
          label={t('summary.newSnow')}
          value={formatMeasurement(report.snowCm)}
          unit="cm"
          color={report.snowCm === null ? 'textSecondary' : 'primary'}
        />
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
    </TextScaleLimit>
  );
}

function ListenToSummaryButton({ resort, status }: ResortSummaryProps) {
  const { t, i18n } = useTranslation('resorts');
  const listen = useListen(`summary:${resort.id}`, describeResort(resort, status, i18n));

  return (
    <IconButton
      variant="tinted"
      size={useIsCompactHeight() ? touchTargets.minimum : touchTargets.primary}
      icon={listen.icon}
      label={listen.isSpeaking ? listen.label : t('summary.listen')}
      onPress={listen.toggleSpeech}
    />
  );
}

export function ResortSummary({ resort, status }: ResortSummaryProps) {
  const { t, i18n } = useTranslation('resorts');
  const formatTime = useResortTime();
  // Large figures need the whole width, so the button moves to the line below.
  const isLargeText = useIsLargeText();
  const { report, lifts } = status;
  const time = report.updatedAt && formatTime(report.updatedAt);
  const details = [
    translateTerm(report.conditions, i18n),
    describeSource(report, i18n),
    report.stale && !areAllLiftsStale(lifts) ? t('stale', { time }) : time,
  ];
  const listenButton = <ListenToSummaryButton resort={resort} status={status} />;

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <SummaryFigures status={status} />
        {!isLargeText && listenButton}
      </View>
      <View style={styles.row}>
        <ConditionsLine conditions={report.conditions} details={details} />
        {isLargeText && listenButton}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs, marginVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  figures: {
    flex: 1,
    paddingRight: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
