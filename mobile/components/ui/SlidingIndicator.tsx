import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { radii, springConfig } from '@/theme';

interface SlidingIndicatorProps {
  index: number;
  count: number;
  color: string;
}

/** The pill behind the selected one of `count` equally wide siblings. */
export function SlidingIndicator({ index, count, color }: SlidingIndicatorProps) {
  const [trackWidth, setTrackWidth] = useState(0);
  const width = trackWidth / count;
  const position = useDerivedValue(() => withSpring(index, springConfig));
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: position.get() * width }] }));

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}>
      <Animated.View style={[styles.pill, { width: `${100 / count}%`, backgroundColor: color }, animatedStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { height: '100%', borderRadius: radii.pill },
});
