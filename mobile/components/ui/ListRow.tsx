import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, spacing } from '@/theme';

import { useIsLargeText } from './contexts';
import { Icon, type IconName } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { Text } from './Text';

export interface ListRowProps extends Omit<SpringPressableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces the icon, for example with an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row shows. */
  trailing?: ReactNode;
  destructive?: boolean;
  divider?: boolean;
  /** Upper bound of the text size multiplier, for a row in a panel of limited height. */
  maxScale?: number;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor = 'primary',
  leading,
  trailing,
  destructive = false,
  divider = true,
  maxScale,
  style,
  ...pressableProps
}: ListRowProps) {
  // Large text needs the icon's width.
  const isLargeText = useIsLargeText();
  const isPressable = pressableProps.onPress !== undefined;
  const rowStyle = [styles.row, divider && styles.divider, style];
  const content = (
    <>
      {leading ?? (icon && !isLargeText && <Icon name={icon} color={destructive ? 'error' : iconColor} />)}
      <View style={styles.text}>
        <Text maxScale={maxScale} weight="semibold" color={destructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text maxScale={maxScale} variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (isPressable && <Icon name="chevron-forward" size={18} color="textSecondary" />)}
    </>
  );

  if (!isPressable) {
    return (
      <View style={rowStyle} testID={pressableProps.testID}>
        {content}
      </View>
    );
  }
  return (
    <SpringPressable pressedScale={0.985} style={rowStyle} {...pressableProps}>
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  text: { flex: 1, gap: 1 },
});
