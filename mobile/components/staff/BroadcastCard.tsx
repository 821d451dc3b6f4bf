import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, Text } from '@/components/ui';
import { useListen } from '@/hooks/useListen';
import { useResortTime } from '@/hooks/useResortTime';
import type { Broadcast } from '@/staff/types';
import { spacing } from '@/theme';

const MAX_HEADLINE_LENGTH = 80;

/** Without an `id` and times, the broadcast is an MC's preview. */
export function BroadcastCard({
  broadcast,
}: {
  broadcast: Pick<Broadcast, 'venueName' | 'text'> & Partial<Broadcast>;
}) {
  const { t } = useTranslation('staff');
  const { id = 'preview', venueName, text, startedAt, endsAt } = broadcast;
  const formatTime = useResortTime();
  const listen = useListen(`broadcast:${id}`, text);

  return (
    <Card tone="transmitting" style={styles.card}>
      <View style={styles.heading}>
        <Icon name="megaphone" size={20} color="transmitting" />
        <Text variant="label" color="transmitting" style={styles.venue}>
          {startedAt ? t('broadcast.liveAt', { venue: venueName }) : venueName}
        </Text>
      </View>
      <Text variant={text.length > MAX_HEADLINE_LENGTH ? 'bodyLarge' : 'headline'} maxScale={1.6}>
        {text}
      </Text>
      {startedAt && endsAt && (
        <Text variant="caption" color="textSecondary">
          {t('broadcast.times', { start: formatTime(startedAt), end: formatTime(endsAt) })}
        </Text>
      )}
      <Button variant="secondary" icon={listen.icon} label={listen.label} onPress={listen.toggleSpeech} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.screen },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  venue: { flex: 1 },
});
