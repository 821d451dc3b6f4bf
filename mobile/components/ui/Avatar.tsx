import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { getInitial } from '@/lib/format';
import { applyOpacity, colors, radii } from '@/theme';

import { Text } from './Text';

const RING_OFFSET = 6;

export interface AvatarProps {
  name: string;
  size?: number;
  color?: string;
  /** Draws a glowing ring outside the avatar's bounds. */
  ringColor?: string;
  photo?: ImageProps['source'];
}

/** Decorative: the name must also be present as text or in the parent's label. */
export function Avatar({ name, size = 44, color = colors.primary, ringColor, photo }: AvatarProps) {
  return (
    <View aria-hidden testID="avatar" style={[styles.avatar, { width: size, height: size, backgroundColor: color }]}>
      {ringColor && (
        <View
          style={[styles.ring, { borderColor: ringColor, boxShadow: `0 0 16px ${applyOpacity(ringColor, 0.55)}` }]}
        />
      )}
      <Text weight="extrabold" color="onAccent" style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}>
        {getInitial(name)}
      </Text>
      {photo ? <Image source={photo} accessibilityLabel="" cachePolicy="memory" style={styles.photo} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  ring: { position: 'absolute', inset: -RING_OFFSET, borderWidth: 3, borderRadius: radii.pill },
  photo: { position: 'absolute', inset: 0, borderRadius: radii.pill },
});
