import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, useIsLargeText } from '@/components/ui';
import { useResortTime } from '@/hooks/useResortTime';
import type { ResortReport } from '@/resorts/resortQuery';
import { describeSource, translateTerm } from '@/resorts/resortText';
import { type ColorName, colors, spacing } from '@/theme';

import { ConditionsLine } from './ConditionsLine';
import { formatMeasurement } from './formatMeasurement';

interface MeasurementProps {
  label: string;
  value: number | null;
  /** The same measurement at the base, where the source gives both. */
  baseValue?: number | null;
  unit: 'cm' | '°' | 'm/s';
  color?: ColorName;
}

function Measurement({ label, value, baseValue = null, unit, color }: MeasurementProps) {
  const { t } = useTranslation('resorts');
  const isLargeText = useIsLargeText();
  // A degree sign is part of the figure; other units are set smaller.
  const suffix = unit === '°' ? unit : '';

  return (
    <View accessible style={{ width: isLargeText ? '50%' : '25%' }}>
      <Text variant="footnote" color="textSecondary" maxScale={1.5}>
        {label}
      </Text>
      <Text variant="subheadline" color={value === null ? 'textSecondary' : color} numeric maxScale={1.5}>
        {formatMeasurement(value, suffix)}
        {value !== null && !suffix && (
          <Text variant="footnote" weight="semibold" color="textSecondary" numeric maxScale={1.5}>
            {` ${unit}`}
          </Text>
        )}
      </Text>
      {baseValue !== null && (
        <Text variant="footnote" color="textSecondary" maxScale={1.5}>
          {t('weather.base', { value: formatMeasurement(baseValue, suffix) })}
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
  ];

  return (
    <View style={styles.report}>
      <Text weight="semibold" maxScale={1.6}>
        {describeSource(report, i18n)}
      </Text>
      <ConditionsLine conditions={report.conditions} details={details} color={report.stale ? 'warning' : undefined} />
      <View style={styles.measurements}>
        <Measurement label={t('weather.newSnow')} value={report.snowCm} unit="cm" color="primary" />
        <Measurement label={t('weather.depth')} value={report.depthCm} baseValue={report.baseDepthCm} unit="cm" />
        <Measurement label={t('weather.temperature')} value={report.tempC} baseValue={report.baseTempC} unit="°" />
        <Measurement label={t('weather.wind')} value={report.windMps} unit="m/s" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  report: { gap: spacing.xxs, paddingVertical: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
  measurements: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginTop: spacing.sm },
});
