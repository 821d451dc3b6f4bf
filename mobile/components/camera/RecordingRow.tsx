import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Recording } from '@/camera/types';
import { Card, Icon, Text } from '@/components/ui';
import { useRecordingSummary } from '@/hooks/useRecordingSummary';
import { getToneColorName, radii, spacing } from '@/theme';

import { RecordingThumbnail } from './RecordingThumbnail';

export function RecordingRow({ recording }: { recording: Recording }) {
  const navigation = useNavigation();
  const { title, voices, status } = useRecordingSummary(recording);
  const statusColor = getToneColorName(status.tone);

  return (
    <Card style={styles.row} onPress={() => navigation.navigate('Recording', { recordingId: recording.id })}>
      <RecordingThumbnail recording={recording} style={styles.thumbnail} />
      <View style={styles.text}>
        <Text variant="bodyLarge" weight="bold" maxScale={1.25}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" maxScale={1.3}>
          {voices}
        </Text>
        <View style={styles.status}>
          <Icon name={status.icon} size={15} color={statusColor} />
          <Text variant="caption" weight="semibold" color={statusColor} maxScale={1.3} style={styles.statusLabel}>
            {status.label}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm, paddingRight: spacing.md },
  thumbnail: { width: 76, minHeight: 92, alignSelf: 'stretch', borderRadius: radii.small },
  text: { flex: 1, gap: spacing.xxs },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: spacing.xs },
  statusLabel: { flexShrink: 1 },
});
