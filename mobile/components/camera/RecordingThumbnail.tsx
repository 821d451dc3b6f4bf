import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Recording } from '@/camera/types';
import { Icon, Text } from '@/components/ui';
import { formatDuration } from '@/lib/format';
import { useRuntime } from '@/runtime/RuntimeContext';
import { colors, radii } from '@/theme';

/** The first frame with the duration in its corner. */
export function RecordingThumbnail({ recording, style }: { recording: Recording; style: StyleProp<ViewStyle> }) {
  const uri = useRuntime().camera.library.getThumbnailUri(recording.id);

  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image source={uri} accessibilityLabel="" contentFit="cover" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="film-outline" size={28} color="textSecondary" />
      )}
      {recording.durationS > 0 && (
        <View style={styles.duration}>
          <Text variant="caption" weight="bold" numeric maxScale={1.2}>
            {formatDuration(recording.durationS)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.surfaceRaised },
  duration: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    paddingHorizontal: 6,
    borderRadius: radii.small,
    backgroundColor: colors.scrim,
  },
});
