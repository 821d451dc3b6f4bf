import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { SpringPressable } from '@/components/ui';
import { colors, radii, springConfig } from '@/theme';

const BUTTON_SIZE = 88;
const DOT_SIZE = 68;
const STOP_SQUARE_SCALE = 0.52;

interface RecordButtonProps {
  isRecording: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function RecordButton({ isRecording, disabled, onPress }: RecordButtonProps) {
  const { t } = useTranslation('camera');
  const dotStyle = useAnimatedStyle(() => ({
    borderRadius: withSpring(isRecording ? DOT_SIZE / 5 : DOT_SIZE / 2, springConfig),
    transform: [{ scale: withSpring(isRecording ? STOP_SQUARE_SCALE : 1, springConfig) }],
  }));

  return (
    // The call plays a cue and a haptic when a recording starts or stops.
    <SpringPressable
      aria-label={t(isRecording ? 'stopRecording' : 'startRecording')}
      haptic={false}
      disabled={disabled}
      pressedScale={0.92}
      onPress={onPress}
      style={styles.ring}
    >
      <Animated.View style={[styles.dot, dotStyle]} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 5,
    borderColor: colors.text,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, backgroundColor: colors.recording },
});
