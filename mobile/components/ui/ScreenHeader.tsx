import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, touchTargets } from '@/theme';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  /** Replaces the title. */
  center?: ReactNode;
  right?: ReactNode;
  backIcon?: IconName;
  backLabel?: string;
  /** Defaults to going back. */
  onBack?: () => void;
  /** For a header drawn over a map or the camera. */
  overlay?: boolean;
}

export function ScreenHeader({
  title,
  center,
  right,
  backIcon = 'chevron-back',
  backLabel,
  onBack,
  overlay = false,
}: ScreenHeaderProps) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  // The title stays centred until a wide `right` would cover it, and then moves left.
  const [rightWidth, setRightWidth] = useState(0);

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={backIcon}
          label={backLabel ?? t('back')}
          variant={overlay ? 'overlay' : 'surface'}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      </View>
      <View style={styles.center}>
        {center ?? (
          <Text role="heading" variant="bodyLarge" weight="extrabold" align="center" maxScale={1.2} numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      <View style={[styles.side, styles.right, { minWidth: Math.max(rightWidth, touchTargets.minimum) }]}>
        <View style={styles.rightContent} onLayout={(event) => setRightWidth(event.nativeEvent.layout.width)}>
          {right}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
    pointerEvents: 'box-none',
  },
  side: { flexGrow: 1, flexShrink: 0, flexBasis: 0, minWidth: touchTargets.minimum, flexDirection: 'row' },
  center: { flexShrink: 1, alignItems: 'center' },
  rightContent: { flexDirection: 'row' },
  right: { justifyContent: 'flex-end' },
});
