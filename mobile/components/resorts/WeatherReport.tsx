import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, useIsLargeText } from '@/components/ui';
import { useResortTime } from '@/hooks/useResortTime';
import type { ResortReport } from '@/resorts/resortQuery';
import { describeSource, translateTerm } from '@/resorts/resortText';
import { colors, spacing } from '@/theme';

import { formatMeasurement } from './formatMeasurement';

interface MeasurementProps {
  label: string;
  value: number | null;
  /** The same measurement at the base, where the source gives both. */
  baseValue?: number | null;
  unit: string;
}

function Measurement({ label, value, baseValue = null, unit }: MeasurementProps) {
  const { t } = useTranslation('resorts');
  const isLargeText = useIsLargeText();

  return (
    <View accessible style={{ width: isLargeText ? '50%' : '25%' }}>
      <Text variant="footnote" color="textSecondary">
        {label}
      </Text>
      <Text variant="bodyLarge" weight="bold" maxScale={1.6}>
        {formatMeasurement(value, unit)}
      </Text>
      {baseValue !== null && (
        <Text variant="footnote" color="textSecondary">
          {t('weather.base', { value: formatMeasurement(baseValue, unit === '°' ? unit : '') })}
        </Text>
      )}
    </View>
  );
}

export function WeatherReport({ report }: { report: ResortReport }) {
  const { t, i18n } = useTranslation('resorts');
  const formatTime = useResortTime();
  const time = report.updatedAt && formatTime(report.updatedAt);
  const details = [
    report.source?.isStation && t('weather.stationDetail'),
    translateTerm(report.conditions, i18n),
    translateTerm(report.snowQuality, i18n),
    report.stale ? t('stale', { time }) : time,
  ].filter(Boolean);

  return (
    <View style={styles.report}>
      <Text weight="semibold">{describeSource(report, i18n)}</Text>
      <Text variant="caption" color={report.stale ? 'warning' : 'textSecondary'}>
        {details.join(' · ')}
      </Text>
      <View style={styles.measurements}>
        <Measurement label={t('weather.newSnow')} value={report.snowCm} unit=" cm" />
        <Measurement label={t('weather.depth')} value={report.depthCm} baseValue={report.baseDepthCm} unit=" cm" />
        <Measurement label={t('weather.temperature')} value={report.tempC} baseValue={report.baseTempC} unit="°" />
        <Measurement label={t('weather.wind')} value={report.windMps} unit=" m/s" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  report: { paddingVertical: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
  measurements: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginTop: spacing.sm },
});
