import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, Section, Skeleton } from '@/components/ui';
import { useExternalButton } from '@/hooks/useExternalButton';
import { advertisesButtonService } from '@/pocket/buttonProfiles';
import type { BluetoothDevice } from '@/services/pocket';
import { radii, spacing } from '@/theme';

import { StepHeading } from './StepHeading';

const SKELETON_WIDTHS = [160, 120, 140];

export function DeviceList({ devices, isScanning }: { devices: BluetoothDevice[]; isScanning: boolean }) {
  const { t } = useTranslation('pocket');
  const { selectDevice } = useExternalButton();
  const skeletonWidths = isScanning
    ? SKELETON_WIDTHS.slice(0, Math.max(1, SKELETON_WIDTHS.length - devices.length))
    : [];

  return (
    <>
      <StepHeading title={t('scan.title')} message={t('scan.hint')} />
      <Section title={t('scan.nearby')} detail={isScanning ? t('scan.searching') : undefined}>
        {devices.map((device) => {
          const isLikelyButton = advertisesButtonService(device);
          return (
            <ListRow
              key={device.id}
              icon={isLikelyButton ? 'radio-button-on' : 'bluetooth'}
              iconColor={isLikelyButton ? 'primary' : 'textSecondary'}
              title={device.name}
              subtitle={isLikelyButton ? t('scan.likelyButton') : undefined}
              onPress={() => void selectDevice(device)}
            />
          );
        })}
        {skeletonWidths.map((width) => (
          <View key={width} style={styles.skeletonRow}>
            <Skeleton width={22} height={22} radius={radii.pill} />
            <Skeleton width={width} height={16} />
          </View>
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  skeletonRow: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
