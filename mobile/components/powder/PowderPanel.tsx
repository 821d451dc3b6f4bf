import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { BottomPanel, SegmentedControl, Text, useIsCompactHeight } from '@/components/ui';
import type { PowderView } from '@/hooks/usePowderView';
import { POWDER_WINDOWS, type PowderWindow } from '@/lib/powder/estimate';
import { spacing } from '@/theme';

import { PowderLegend } from './PowderLegend';

interface PowderPanelProps {
  view: PowderView;
  windowHours: PowderWindow;
  onWindowChange(windowHours: PowderWindow): void;
}

export function PowderPanel({ view, windowHours, onWindowChange }: PowderPanelProps) {
  const { t } = useTranslation('powder');
  const isCompact = useIsCompactHeight();
  const { layer, isLoading, observedTime } = view;

  return (
    <BottomPanel style={styles.panel}>
      <SegmentedControl
        label={t('windowPicker')}
        options={POWDER_WINDOWS.map((hours) => ({ value: hours, label: t('window', { hours }) }))}
        value={windowHours}
        onChange={onWindowChange}
      />
      {(layer || isLoading) && (
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          indicatorStyle="white"
          contentContainerStyle={{ gap: isCompact ? spacing.sm : spacing.md }}
        >
          <PowderLegend />
          <Text variant={isCompact ? 'footnote' : 'caption'} color="textSecondary" maxScale={isCompact ? 1.3 : 1.5}>
            {observedTime
              ? t('disclaimerWithTime', { disclaimer: t('disclaimer'), time: observedTime })
              : t('disclaimer')}
          </Text>
        </ScrollView>
      )}
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '46%' },
});
