import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { MapHint } from '@/components/map/MapHint';
import { MemberPanel } from '@/components/map/MemberPanel';
import { SceneMap } from '@/components/map/SceneMap';
import { IconButton, ScreenHeader } from '@/components/ui';
import { useMemberLocations, useMemberPins } from '@/hooks/useMemberLocations';
import { useMeteredActivity } from '@/hooks/usePlans';
import { getBounds } from '@/lib/geometry';
import { buildRouteLines } from '@/lib/map/routeLines';
import { useRuntime } from '@/runtime/RuntimeContext';
import { applyOpacity, spacing } from '@/theme';
import { mapColors } from '@/theme/map';

const HEADER_FADE_COLORS = [
  applyOpacity(mapColors.ground, 0.96),
  applyOpacity(mapColors.ground, 0.8),
  applyOpacity(mapColors.ground, 0),
] as const;
const HEADER_FADE_HEIGHT = 68;

export function CallMapScreen() {
  useMeteredActivity();
  const { t } = useTranslation('location');
  const paddingTop = Math.max(useSafeAreaInsets().top, spacing.sm);
  const route = useStore(useRuntime().location.callLocation, (state) => state.route);
  const locations = useMemberLocations();
  const pins = useMemberPins(locations);
  const lines = useMemo(() => buildRouteLines(route), [route]);
  const [headerHeight, setHeaderHeight] = useState(paddingTop);

  // `requestCount` makes a repeated request return the camera after the user has moved it.
  const [focus, setFocus] = useState<{ participantId?: string; requestCount: number }>({ requestCount: 0 });
  const focusOn = (participantId?: string) => setFocus({ participantId, requestCount: focus.requestCount + 1 });
  const focusedPin = pins.find(({ id }) => id === focus.participantId);
  const framedCoordinates = (focusedPin ? [focusedPin] : pins).map(({ coordinate }) => coordinate);
  const ownLocation = locations.find(({ member }) => member.isSelf);

  return (
    <View style={styles.screen}>
      <SceneMap
        overlay={{ lines, pins }}
        focus={framedCoordinates.length > 0 ? getBounds(framedCoordinates) : null}
        focusKey={focus.requestCount}
        insets={{ top: headerHeight }}
        accessibilityLabel={t('map.label')}
        onPinPress={focusOn}
      />
      <LinearGradient colors={HEADER_FADE_COLORS} style={[styles.fade, { height: paddingTop + HEADER_FADE_HEIGHT }]} />
      <View
        style={[styles.header, { paddingTop }]}
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
      >
        <ScreenHeader
          title={t('map.title')}
          right={
            <View style={styles.actions}>
              <IconButton
                icon="people"
                label={t('map.fitAll')}
                disabled={pins.length === 0}
                onPress={() => focusOn()}
              />
              <IconButton
                icon="locate"
                label={t('map.recenter')}
                disabled={!ownLocation?.position}
                onPress={() => focusOn(ownLocation?.member.participantId)}
              />
            </View>
          }
        />
        <MapHint ownFix={ownLocation?.position?.fix} />
      </View>
      <MemberPanel locations={locations.filter(({ member }) => !member.isSelf)} onMemberPress={focusOn} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: mapColors.ground },
  fade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  header: { position: 'absolute', top: 0, left: 0, right: 0, gap: spacing.xs, pointerEvents: 'box-none' },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
