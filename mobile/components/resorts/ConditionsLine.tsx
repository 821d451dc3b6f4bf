import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text } from '@/components/ui';
import type { ColorName } from '@/theme';

const ICONS_BY_CONDITIONS: Partial<Record<string, IconName>> = {
  clear: 'sunny',
  cloudy: 'cloud',
  fog: 'cloud',
  snow: 'snow',
  blizzard: 'snow',
  sleet: 'rainy',
  rain: 'rainy',
};

interface ConditionsLineProps {
  /** A term that the server recognised selects an icon; any other has none. */
  conditions: string;
  /** Empty entries are left out. */
  details: (string | false | null | undefined)[];
  color?: ColorName;
}

export function ConditionsLine({ conditions, details, color = 'textSecondary' }: ConditionsLineProps) {
  const icon = ICONS_BY_CONDITIONS[conditions];

  return (
    <View style={styles.line}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" color={color} maxScale={1.4} style={styles.text}>
        {details.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
