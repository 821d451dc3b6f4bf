import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, ErrorState, Section, Text } from '@/components/ui';
import type { ResortStatusResult } from '@/hooks/data/useResortStatus';
import { useResortTime } from '@/hooks/useResortTime';
import { useSystemActions } from '@/hooks/useSystemActions';
import type { Resort } from '@/lib/resortCatalog';
import { areAllLiftsStale, countOpenLifts } from '@/resorts/resortText';
import { spacing } from '@/theme';

import { AnnouncementsRow } from './AnnouncementsRow';
import { AreaLifts } from './AreaLifts';
import { NoticeCard } from './NoticeCard';
import { ResortFooter } from './ResortFooter';
import { ResortSkeleton } from './ResortSkeleton';
import { ResortSummary } from './ResortSummary';
import { WeatherReport } from './WeatherReport';

/** Everything under the resort's name, on the Resorts tab and in a call's Info sheet. */
export function ResortDetails({ resort, result }: { resort: Resort; result: ResortStatusResult }) {
  const { t } = useTranslation(['resorts', 'common']);
  const formatTime = useResortTime();
  const { openUrl } = useSystemActions();
  const { status, failure, refreshStatus } = result;

  if (!status) {
    return failure ? <ErrorState offline={failure === 'offline'} onRetry={refreshStatus} /> : <ResortSkeleton />;
  }
  const isStale = areAllLiftsStale(status.lifts);
  const time = status.updatedAt && formatTime(status.updatedAt);

  return (
    <>
      <Text
        variant="caption"
        color={failure || isStale ? 'warning' : 'textSecondary'}
        maxScale={1.4}
        style={styles.updated}
      >
        {time ? t(isStale ? 'updatedStale' : 'updated', { time }) : t('notUpdated')}
      </Text>
      {failure && (
        <Banner
          icon={failure === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
          title={t(`failure.${failure}`)}
          action={{ label: t('common:retry'), onPress: () => void refreshStatus() }}
        />
      )}
      <ResortSummary resort={resort} status={status} />
      {status.notices.map((notice) => (
        <NoticeCard key={notice.id} resort={resort} notice={notice} />
      ))}
      {countOpenLifts(status.lifts) === null && (
        <Banner
          tone="neutral"
          icon="help-circle-outline"
          title={t('lift.noStatusTitle')}
          message={t('lift.noStatusMessage')}
          action={{ label: t('footer.statusPage'), onPress: () => openUrl(resort.statusPageUrl) }}
        />
      )}
      <AnnouncementsRow maxScale={1.6} />
      {resort.areas.map((area) => (
        <AreaLifts key={area.id} area={area} resortLifts={status.lifts} />
      ))}
      <Section title={t('weather.title')}>
        {status.sourceReports.length === 0 && <Text color="textSecondary">{t('weather.empty')}</Text>}
        {status.sourceReports.map((report) => (
          <WeatherReport key={report.source?.name} report={report} />
        ))}
      </Section>
      <ResortFooter resort={resort} />
    </>
  );
}

const styles = StyleSheet.create({
  updated: { marginTop: -spacing.sm },
});
