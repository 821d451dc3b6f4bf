import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { StyleProp, TextStyle } from 'react-native';

import { type ColorName, colors } from '@/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the control or text beside it carries the label for screen readers. */
export function Icon({ name, size = 22, color = 'text', style }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
