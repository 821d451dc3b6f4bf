import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Skeleton, Stat, Text, useIsCompactHeight, useIsLargeText } from '@/components/ui';
import { usePowderView } from '@/hooks/usePowderView';
import { useSelectedResort } from '@/hooks/useSelectedResort';
import { DEFAULT_POWDER_WINDOW } from '@/lib/powder/estimate';
import { getPowderResortId } from '@/lib/powder/resorts';
import { getResort } from '@/lib/resortCatalog';
import { spacing } from '@/theme';

import { PowderPreview } from './PowderPreview';

export function PowderCard() {
  const { t } = useTranslation('powder');
  const navigation = useNavigation();
  const isCompact = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  const resortId = getPowderResortId(useSelectedResort().id);
  const { estimate, layer, failure, isLoading, isStale, observedTime } = usePowderView(resortId, DEFAULT_POWDER_WINDOW);
  const resort = t(`resorts.${resortId}`);

  function getCaption(): string {
    if (layer) return t(isStale ? 'card.deepestUntil' : 'card.deepest', { resort, time: observedTime });
    if (estimate) return t('card.noEstimate', { resort });
    return failure ? t(`card.${failure}`) : resort;
  }

  function renderHeadline() {
    if (layer) return <Stat value={String(layer.deepestSpot.snowCm)} unit={t('unit')} />;
    if (isLoading) return <Skeleton width={96} height={40} style={styles.skeleton} />;
    return (
      <Text variant="subheadline" maxScale={1.3}>
        {t(estimate ? 'noEstimate.title' : 'card.tagline')}
      </Text>
    );
  }

  return (
    <Card onPress={() => navigation.navigate('PowderMap')} style={styles.card}>
      <View style={styles.text}>
        <View style={styles.labels}>
          <Text variant="label" maxScale={1.2}>
            {t('title')}
          </Text>
          {getResort(resortId).powderTrial && (
            <Text variant="label" color="warning" maxScale={1.2}>
              {t('trial')}
            </Text>
          )}
        </View>
        <View>
          {renderHeadline()}
          <Text variant="caption" color="textSecondary" maxScale={1.3}>
            {getCaption()}
          </Text>
        </View>
      </View>
      {layer ? (
        <PowderPreview resortId={resortId} layer={layer} style={{ width: isCompact || isLargeText ? '32%' : '44%' }} />
      ) : (
        <View style={styles.icon}>
          <Icon name={failure && !estimate ? 'cloud-offline-outline' : 'snow-outline'} size={32} color="primary" />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 120, flexDirection: 'row', overflow: 'hidden', padding: 0 },
  text: { flex: 1, justifyContent: 'space-between', padding: spacing.lg, paddingRight: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  skeleton: { marginVertical: 6 },
  icon: { justifyContent: 'center', paddingRight: spacing.lg },
});
