import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** The share of the free height that the disc takes; the rest is left for its rings. */
const DISC_HEIGHT_RATIO = 0.84;

interface OrbStageProps {
  minSize?: number;
  maxSize?: number;
  /** Renders the orb at the largest size that fits. */
  children: (size: number) => ReactNode;
}

/** Takes the free height of a screen and centres an orb in it. */
export function OrbStage({ minSize = 120, maxSize = 204, children }: OrbStageProps) {
  const [height, setHeight] = useState<number | null>(null);
  const size = Math.round(Math.min(maxSize, (height ?? Infinity) * DISC_HEIGHT_RATIO));

  return (
    <View
      style={[styles.stage, { minHeight: minSize / DISC_HEIGHT_RATIO }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another one can report an empty layout.
        if (layout.height > 0) setHeight(layout.height);
      }}
    >
      <View style={styles.center}>{children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1 },
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
