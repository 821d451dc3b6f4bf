import { type ReactNode, use } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { springConfig } from '@/theme';

import { PressFeedbackContext } from './contexts';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const DISABLED_OPACITY = 0.45;
const PRESSED_OPACITY_DROP = 0.15;

export interface SpringPressableProps extends Omit<PressableProps, 'style' | 'children'> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
  /** Turn off where the action plays a haptic of its own. */
  haptic?: boolean;
}

export function SpringPressable({
  pressedScale = 0.96,
  haptic = true,
  role = 'button',
  disabled,
  style,
  onPress,
  onPressIn,
  onPressOut,
  ...pressableProps
}: SpringPressableProps) {
  const playPressFeedback = use(PressFeedbackContext);
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - PRESSED_OPACITY_DROP * pressProgress.get(),
    transform: [{ scale: 1 - (1 - pressedScale) * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      style={[style, animatedStyle]}
      onPress={(event) => {
        if (haptic) playPressFeedback?.();
        onPress?.(event);
      }}
      onPressIn={(event) => {
        pressProgress.set(withSpring(1, springConfig));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withSpring(0, springConfig));
        onPressOut?.(event);
      }}
      {...pressableProps}
    />
  );
}
