import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section, Text } from '@/components/ui';
import { useResortTime } from '@/hooks/useResortTime';
import { localizeName, type ResortArea } from '@/lib/resortCatalog';
import type { Lift } from '@/resorts/resortQuery';
import { areAllLiftsStale, countOpenLifts } from '@/resorts/resortText';

import { LiftRow } from './LiftRow';

/** Shows those of `resortLifts` that belong to `area`. */
export function AreaLifts({ area, resortLifts }: { area: ResortArea; resortLifts: Lift[] }) {
  const { t, i18n } = useTranslation('resorts');
  const formatTime = useResortTime();
  const rows = area.lifts.flatMap(({ id, name }) =>
    resortLifts.filter((lift) => lift.id === id).map((lift) => ({ lift, name: localizeName(name, i18n.language) })),
  );
  const lifts = rows.map(({ lift }) => lift);
  const counts = countOpenLifts(lifts);
  // When the whole resort is stale, its "Updated" line says so once.
  const staleTime = !areAllLiftsStale(resortLifts) && lifts.find(({ stale }) => stale)?.updatedAt;

  return (
    <Section title={localizeName(area.name, i18n.language)} detail={counts ? t('lift.openCount', counts) : undefined}>
      {staleTime && (
        <Text variant="caption" color="warning">
          {t('stale', { time: formatTime(staleTime) })}
        </Text>
      )}
      <View role="list">
        {rows.map(({ lift, name }) => (
          <LiftRow key={lift.id} name={name} lift={lift} />
        ))}
      </View>
    </Section>
  );
}
