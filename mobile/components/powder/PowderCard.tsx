import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Skeleton, Stat, Text } from '@/components/ui';
import { usePowderView } from '@/hooks/usePowderView';
import { useSelectedResort } from '@/hooks/useSelectedResort';
import type { Size } from '@/lib/map/projection';
import { DEFAULT_POWDER_WINDOW } from '@/lib/powder/estimate';
import { getPowderResortId } from '@/lib/powder/resorts';
import { getResort } from '@/lib/resortCatalog';
import { spacing } from '@/theme';

import { PowderPreview } from './PowderPreview';

export function PowderCard() {
  const { t } = useTranslation('powder');
  const navigation = useNavigation();
  const resortId = getPowderResortId(useSelectedResort().id);
  const { estimate, layer, failure, isLoading, isStale, observedTime } = usePowderView(resortId, DEFAULT_POWDER_WINDOW);
  const [previewSize, setPreviewSize] = useState<Size | null>(null);
  const resort = t(`resorts.${resortId}`);

  function getCaption(): string {
    if (layer) return t(isStale ? 'card.deepestUntil' : 'card.deepest', { resort, time: observedTime });
    if (estimate) return t('card.noEstimate', { resort });
    return failure ? t(`card.${failure}`) : resort;
  }

  function renderHeadline() {
    if (layer) return <Stat value={String(layer.deepestSpot.snowCm)} unit={t('unit')} />;
    if (isLoading) return <Skeleton width={96} height={40} style={styles.skeleton} />;
    return <Text variant="subheadline">{t(estimate ? 'noEstimate.title' : 'card.tagline')}</Text>;
  }

  return (
    <Card onPress={() => navigation.navigate('PowderMap')} style={styles.card}>
      <View style={styles.text}>
        <View style={styles.labels}>
          <Text variant="label" maxScale={1.4}>
            {t('title')}
          </Text>
          {getResort(resortId).powderTrial && (
            <Text variant="label" color="warning" maxScale={1.4}>
              {t('trial')}
            </Text>
          )}
        </View>
        <View>
          {renderHeadline()}
          <Text variant="caption" color="textSecondary" maxScale={1.5}>
            {getCaption()}
          </Text>
        </View>
      </View>
      <View aria-hidden style={styles.preview} onLayout={({ nativeEvent }) => setPreviewSize(nativeEvent.layout)}>
        {layer && previewSize ? (
          <View style={StyleSheet.absoluteFill}>
            <PowderPreview layer={layer} width={previewSize.width} height={previewSize.height} />
          </View>
        ) : (
          <Icon name={failure && !estimate ? 'cloud-offline-outline' : 'snow-outline'} size={44} color="inactive" />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 120, flexDirection: 'row', overflow: 'hidden', padding: 0 },
  text: { flex: 1, justifyContent: 'space-between', padding: spacing.lg, paddingRight: 0 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  skeleton: { marginVertical: 6 },
  preview: { width: '44%', alignItems: 'center', justifyContent: 'center' },
});
