import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

interface GlowProps {
  size: number;
  color: string;
}

/** A soft light centred on its parent, which may be smaller than `size`. */
export function Glow({ size, color }: GlowProps) {
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.glow, { marginLeft: -size / 2, marginTop: -size / 2, width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0.3} stopColor={color} stopOpacity={0.24} />
            <Stop offset={0.6} stopColor={color} stopOpacity={0.08} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
});
