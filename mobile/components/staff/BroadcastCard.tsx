import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Icon, Text } from '@/components/ui';
import { useListen } from '@/hooks/useListen';
import { useResortTime } from '@/hooks/useResortTime';
import type { Broadcast } from '@/staff/types';
import { spacing } from '@/theme';

import { isHeadlineLength } from './isHeadlineLength';

interface BroadcastCardProps {
  /** Without an `id` and `endsAt`, it is an MC's preview. */
  broadcast: Pick<Broadcast, 'venueName' | 'text'> & Partial<Broadcast>;
}

export function BroadcastCard({ broadcast: { id = 'preview', venueName, text, endsAt } }: BroadcastCardProps) {
  const { t } = useTranslation('staff');
  const formatTime = useResortTime();
  const listen = useListen(`broadcast:${id}`, text);

  return (
    <Card tone="transmitting" style={styles.card}>
      <View style={styles.row}>
        <Icon name="megaphone" size={18} color="transmitting" />
        <Text variant="label" color="transmitting" maxScale={1.3} style={styles.label}>
          {endsAt ? t('broadcast.liveAt', { venue: venueName }) : venueName}
        </Text>
      </View>
      <Text variant={isHeadlineLength(text) ? 'subheadline' : 'bodyLarge'} maxScale={1.5} style={styles.text}>
        {text}
      </Text>
      <View style={styles.row}>
        <Text variant="caption" color="textSecondary" maxScale={1.3} style={styles.label}>
          {endsAt ? t('broadcast.endsAt', { time: formatTime(endsAt) }) : t('broadcast.notSent')}
        </Text>
        <Badge tone="primary" icon={listen.icon} label={listen.label} onPress={listen.toggleSpeech} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  text: { marginTop: spacing.sm },
});
