import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PowderAboutSheet } from '@/components/powder/PowderAboutSheet';
import { PowderEmptyState } from '@/components/powder/PowderEmptyState';
import { PowderNotice } from '@/components/powder/PowderNotice';
import { PowderOverlayMap } from '@/components/powder/PowderOverlayMap';
import { PowderPanel } from '@/components/powder/PowderPanel';
import { PowderResortChips } from '@/components/powder/PowderResortChips';
import { IconButton, ScreenHeader } from '@/components/ui';
import { usePowderView } from '@/hooks/usePowderView';
import { useSelectedResort } from '@/hooks/useSelectedResort';
import { DEFAULT_POWDER_WINDOW } from '@/lib/powder/estimate';
import { getPowderResortId } from '@/lib/powder/resorts';
import { applyOpacity, colors, spacing } from '@/theme';

const HEADER_FADE_COLORS = [
  colors.background,
  applyOpacity(colors.background, 0.8),
  applyOpacity(colors.background, 0),
] as const;

export function PowderMapScreen() {
  const { t } = useTranslation('powder');
  const topInset = Math.max(useSafeAreaInsets().top, spacing.sm);
  const selectedResort = useSelectedResort();
  const [resortId, setResortId] = useState(getPowderResortId(selectedResort.id));
  const [windowHours, setWindowHours] = useState(DEFAULT_POWDER_WINDOW);
  const [isAboutVisible, setIsAboutVisible] = useState(false);
  const [controlsHeight, setControlsHeight] = useState(0);
  const view = usePowderView(resortId, windowHours);

  return (
    <View style={styles.screen}>
      <View style={styles.mapArea}>
        <View
          style={[styles.controls, { marginTop: topInset }]}
          onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
        >
          <LinearGradient colors={HEADER_FADE_COLORS} style={[styles.fade, { top: -topInset }]} />
          <ScreenHeader
            title={t('title')}
            right={
              <IconButton
                icon="information-circle-outline"
                label={t('about.title')}
                onPress={() => setIsAboutVisible(true)}
              />
            }
          />
          <PowderResortChips value={resortId} onChange={setResortId} />
          <PowderNotice view={view} />
        </View>
        {view.layer || view.isLoading ? (
          <View style={StyleSheet.absoluteFill}>
            <PowderOverlayMap
              key={resortId}
              resortId={resortId}
              layer={view.layer}
              topInset={topInset + controlsHeight}
              accessibilityLabel={t('map', { resort: t(`resorts.${resortId}`), hours: windowHours })}
            />
          </View>
        ) : (
          <PowderEmptyState view={view} hours={windowHours} />
        )}
      </View>
      {(view.estimate || view.isLoading) && (
        <PowderPanel view={view} windowHours={windowHours} onWindowChange={setWindowHours} />
      )}
      <PowderAboutSheet visible={isAboutVisible} onClose={() => setIsAboutVisible(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  mapArea: { flex: 1 },
  controls: { zIndex: 1, gap: spacing.sm, paddingBottom: spacing.sm, pointerEvents: 'box-none' },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
