import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { colors, radii, springConfig, touchTargets } from '@/theme';

import { SpringPressable } from './SpringPressable';

const TRACK_WIDTH = 52;
const THUMB_SIZE = 26;
const THUMB_MARGIN = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_MARGIN;

export function SwitchTrack({ value }: { value: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, springConfig) }],
  }));

  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

interface SwitchProps {
  'aria-label': string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** For a row whose text is a button of its own. Otherwise use `SwitchRow`, which is easier to hit. */
export function Switch({ value, onValueChange, ...pressableProps }: SwitchProps) {
  return (
    <SpringPressable
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={styles.touchTarget}
      {...pressableProps}
    >
      <SwitchTrack value={value} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: touchTargets.minimum, justifyContent: 'center' },
  track: { width: TRACK_WIDTH, padding: THUMB_MARGIN, borderRadius: radii.pill, backgroundColor: colors.track },
  trackOn: { backgroundColor: colors.switchOn },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, backgroundColor: colors.text },
});
