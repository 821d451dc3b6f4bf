import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { BottomPanel, SegmentedControl, Text } from '@/components/ui';
import { POWDER_WINDOWS, type PowderWindow } from '@/lib/powder/estimate';
import { spacing } from '@/theme';

import { PowderLegend } from './PowderLegend';

interface PowderPanelProps {
  observedTime?: string;
  window: PowderWindow;
  onWindowChange(window: PowderWindow): void;
}

export function PowderPanel({ observedTime, window, onWindowChange }: PowderPanelProps) {
  const { t } = useTranslation('powder');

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
        <Text variant="caption" color="textSecondary" maxScale={1.5}>
          {observedTime ? `${t('disclaimer')} ${t('updated', { time: observedTime })}` : t('disclaimer')}
        </Text>
      </ScrollView>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '46%' },
  notes: { gap: spacing.md },
});
