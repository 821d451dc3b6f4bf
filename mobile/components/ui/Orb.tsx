import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { applyOpacity, getToneColor, radii, spacing, type Tone } from '@/theme';

import { Glow } from './Glow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const RING_SPACING_RATIO = 0.06;
const RING_GROWTH_AT_FULL_LEVEL = 0.06;
const GLOW_SIZE_RATIO = 2.2;
/** A small orb sits in a tight space, whose edge would cut through a wide glow. */
const SMALL_GLOW_SIZE_RATIO = 1.6;
const SMALL_ORB_MAX_SIZE = 176;
/** The longest label fits an orb of this size at a text scale of 1. */
const UNSCALED_LABEL_ORB_SIZE = 124;

interface RingProps {
  /** 1 is the innermost ring. */
  position: number;
  orbSize: number;
  color: string;
  level?: SharedValue<number>;
}

function Ring({ position, orbSize, color, level }: RingProps) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + (level?.get() ?? 0) * RING_GROWTH_AT_FULL_LEVEL * position }],
  }));
  const inset = -orbSize * RING_SPACING_RATIO * position;

  return (
    <Animated.View style={[styles.ring, { inset, borderColor: applyOpacity(color, 0.55 / position) }, animatedStyle]} />
  );
}

export interface OrbProps {
  size: number;
  icon: IconName;
  label?: string;
  tone?: Tone;
  ringCount?: number;
  /** From 0 to 1; moves the rings without a React render. */
  level?: SharedValue<number>;
}

/** The glowing disc at the focus of a screen. Wrap it in a `SpringPressable` to make it a control. */
export function Orb({ size, icon, label, tone = 'primary', ringCount = 2, level }: OrbProps) {
  const gradientId = useId();
  const color = getToneColor(tone);
  const isSmall = size < SMALL_ORB_MAX_SIZE;

  return (
    <View style={[styles.orb, { width: size, height: size }]}>
      <Glow size={size * (isSmall ? SMALL_GLOW_SIZE_RATIO : GLOW_SIZE_RATIO)} color={color} />
      {Array.from({ length: ringCount }, (_, index) => (
        <Ring key={index} position={index + 1} orbSize={size} color={color} level={level} />
      ))}
      <View aria-hidden style={[styles.disc, { borderColor: applyOpacity(color, 0.75) }]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Defs>
            <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={50} cy={10} fx={50} fy={10} r={90}>
              <Stop offset={0} stopColor={color} stopOpacity={0.78} />
              <Stop offset={0.55} stopColor={color} stopOpacity={0.26} />
              <Stop offset={1} stopColor={color} stopOpacity={0.16} />
            </RadialGradient>
          </Defs>
          <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Icon name={icon} size={Math.round(size * (label ? 0.26 : 0.3))} />
      {label && (
        <Text
          variant={isSmall ? 'body' : 'subheadline'}
          weight="extrabold"
          align="center"
          maxScale={isSmall ? Math.max(1, size / UNSCALED_LABEL_ORB_SIZE) : 1.2}
          selectable={false}
          style={{ maxWidth: size * 0.84 }}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  orb: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  ring: { position: 'absolute', borderWidth: 1, borderRadius: radii.pill, pointerEvents: 'none' },
  disc: { position: 'absolute', inset: 0, overflow: 'hidden', borderWidth: 1, borderRadius: radii.pill },
});
