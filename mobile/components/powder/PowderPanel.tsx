import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { BottomPanel, SegmentedControl, Text } from '@/components/ui';
import type { PowderView } from '@/hooks/usePowderView';
import { POWDER_WINDOWS, type PowderWindow } from '@/lib/powder/estimate';
import { spacing } from '@/theme';

import { PowderLegend } from './PowderLegend';

interface PowderPanelProps {
  view: PowderView;
  window: PowderWindow;
  onWindowChange(window: PowderWindow): void;
}

export function PowderPanel({ view: { estimate, layer, observedTime }, window, onWindowChange }: PowderPanelProps) {
  const { t } = useTranslation('powder');
  const missingHourCount = layer ? (estimate?.missingHourCount ?? 0) : 0;
  const sentences = [
    t('disclaimer'),
    observedTime && t('updated', { time: observedTime }),
    missingHourCount > 0 && t('missingHours', { count: missingHourCount }),
  ];

  return (
    <BottomPanel style={styles.panel}>
      <SegmentedControl
        label={t('windowPicker')}
        options={POWDER_WINDOWS.map((hours) => ({ value: hours, label: t('window', { hours }) }))}
        value={window}
        onChange={onWindowChange}
      />
      <ScrollView tabIndex={0} alwaysBounceVertical={false} indicatorStyle="white" contentContainerStyle={styles.notes}>
        <PowderLegend />
        <Text variant="caption" color="textSecondary">
          {sentences.filter(Boolean).join(' ')}
        </Text>
      </ScrollView>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '42%' },
  notes: { gap: spacing.md },
});
