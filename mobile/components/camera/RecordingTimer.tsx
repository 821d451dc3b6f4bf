import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { formatDuration } from '@/lib/format';
import { useRuntime } from '@/runtime/RuntimeContext';
import { colors, radii, spacing } from '@/theme';

const REFRESH_INTERVAL_MS = 250;

/** Mount it while a recording runs. */
export function RecordingTimer() {
  const { t } = useTranslation('camera');
  const { camera, services } = useRuntime();
  const [time, setTime] = useState(() => formatDuration(0));

  useEffect(() => {
    const refreshTime = () => setTime(formatDuration(camera.recorder.getElapsedMs() / 1000));
    return services.clock.startInterval(refreshTime, REFRESH_INTERVAL_MS);
  }, [camera, services]);

  return (
    <View accessible role="timer" aria-label={t('recordingTime', { time })} style={styles.pill}>
      <Icon name="ellipse" size={12} />
      <Text variant="bodyLarge" weight="bold" numeric tabular maxScale={1.3}>
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.recording,
  },
});
