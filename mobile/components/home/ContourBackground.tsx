import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors } from '@/theme';

const VIEW_BOX = { width: 390, height: 600 };
const SUMMIT = { x: 205, y: 215 };
const CONTOUR_COUNT = 17;
const POINTS_PER_CONTOUR = 140;

/** A circle distorted by ridges that drift a little from each contour to the next. */
function buildContourPath(index: number): string {
  const baseRadius = 26 + 11 * index + 0.62 * index ** 2;
  const points = Array.from({ length: POINTS_PER_CONTOUR }, (_, pointIndex) => {
    const angle = (2 * Math.PI * pointIndex) / POINTS_PER_CONTOUR;
    const distortion =
      0.11 * Math.sin(2 * angle + 1) +
      0.08 * Math.sin(3 * angle + 0.09 * index) +
      0.045 * Math.sin(7 * angle - 0.16 * index) +
      0.014 * Math.sin(15 * angle + 0.35 * index);
    const radius = baseRadius * (1 + distortion);
    return `${(SUMMIT.x + radius * Math.cos(angle)).toFixed(1)} ${(SUMMIT.y + radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

const CONTOURS_PATH = Array.from({ length: CONTOUR_COUNT }, (_, index) => buildContourPath(index)).join('');

/** Decoration: the contour lines of an imaginary peak, fading towards the bottom. */
export function ContourBackground() {
  const gradientId = useId();

  return (
    <View aria-hidden style={{ width: '100%', aspectRatio: VIEW_BOX.width / VIEW_BOX.height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        <Defs>
          <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={VIEW_BOX.height}>
            <Stop offset={0.5} stopColor={colors.primary} stopOpacity={0.085} />
            <Stop offset={0.95} stopColor={colors.primary} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={CONTOURS_PATH} fill="none" stroke={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
