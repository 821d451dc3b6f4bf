import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { IconButton, ScreenHeader } from '@/components/ui';
import { getBounds } from '@/lib/geometry';
import { buildRouteLines } from '@/lib/map/routeLines';
import type { MapPin } from '@/lib/map/scene';
import type { MemberLocation } from '@/location/memberLocations';
import { useRuntime } from '@/runtime/RuntimeContext';
import { applyOpacity, spacing } from '@/theme';
import { mapColors } from '@/theme/map';

import { MapHint } from './MapHint';
import { SceneMap } from './SceneMap';

const HEADER_FADE_COLORS = [
  applyOpacity(mapColors.ground, 0.96),
  applyOpacity(mapColors.ground, 0.9),
  applyOpacity(mapColors.ground, 0),
] as const;
const HEADER_FADE_LOCATIONS = [0, 0.8, 1] as const;
const HEADER_FADE_HEIGHT = 64;

/** The member that the camera follows, or everyone. */
export function useMapFocus() {
  // `requestCount` makes a repeated request return the camera after the user has moved it.
  const [focus, setFocus] = useState<{ participantId?: string; requestCount: number }>({ requestCount: 0 });
  const focusOn = (participantId?: string) => setFocus({ participantId, requestCount: focus.requestCount + 1 });
  return { ...focus, focusOn };
}

interface MemberMapProps {
  title: string;
  locations: MemberLocation[];
  pins: MapPin[];
  focus: ReturnType<typeof useMapFocus>;
  onPinPress(participantId: string): void;
  /** The panel under the map. */
  children: ReactNode;
}

/** A full screen with the call's members and this phone's route on the map. */
export function MemberMap({ title, locations, pins, focus, onPinPress, children }: MemberMapProps) {
  const { t } = useTranslation('location');
  const headerTop = Math.max(useSafeAreaInsets().top, spacing.sm);
  const route = useStore(useRuntime().location.callLocation, (state) => state.route);
  const lines = useMemo(() => buildRouteLines(route), [route]);
  const [headerHeight, setHeaderHeight] = useState(0);
  const focusedPin = pins.find(({ id }) => id === focus.participantId);
  const framedCoordinates = (focusedPin ? [focusedPin] : pins).map(({ coordinate }) => coordinate);
  const ownLocation = locations.find(({ member }) => member.isSelf);

  return (
    <View style={styles.screen}>
      <SceneMap
        overlay={{ lines, pins }}
        focus={framedCoordinates.length > 0 ? getBounds(framedCoordinates) : null}
        focusKey={focus.requestCount}
        topInset={headerTop + headerHeight}
        accessibilityLabel={t('map.label')}
        onPinPress={onPinPress}
      />
      <LinearGradient
        colors={HEADER_FADE_COLORS}
        locations={HEADER_FADE_LOCATIONS}
        style={[styles.fade, { height: headerTop + HEADER_FADE_HEIGHT }]}
      />
      <View
        style={[styles.header, { top: headerTop }]}
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
      >
        <ScreenHeader
          title={title}
          right={
            <View style={styles.actions}>
              <IconButton
                icon="people"
                label={t('map.fitAll')}
                disabled={pins.length === 0}
                onPress={() => focus.focusOn()}
              />
              <IconButton
                icon="locate"
                label={t('map.recenter')}
                disabled={!ownLocation?.position}
                onPress={() => focus.focusOn(ownLocation?.member.participantId)}
              />
            </View>
          }
        />
        <MapHint ownFix={ownLocation?.position?.fix} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: mapColors.ground },
  fade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  header: { position: 'absolute', left: 0, right: 0, gap: spacing.xs, pointerEvents: 'box-none' },
  actions: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm },
});
