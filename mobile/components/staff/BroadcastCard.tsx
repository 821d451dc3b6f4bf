import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, Text } from '@/components/ui';
import { useListen } from '@/hooks/useListen';
import { useResortTime } from '@/hooks/useResortTime';
import type { Broadcast } from '@/staff/types';
import { spacing } from '@/theme';

const MAX_HEADLINE_LENGTH = 80;

interface BroadcastProps {
  /** Without an `id` and times, it is an MC's preview. */
  broadcast: Pick<Broadcast, 'venueName' | 'text'> & Partial<Broadcast>;
  /** The broadcast is the screen's only content. */
  isProminent?: boolean;
}

export function BroadcastMessage({ broadcast: { venueName, text, startedAt, endsAt }, isProminent }: BroadcastProps) {
  const { t } = useTranslation('staff');
  const formatTime = useResortTime();
  const headlineVariant = isProminent ? 'title' : 'headline';

  return (
    <View style={styles.message}>
      <View style={styles.heading}>
        <Icon name="megaphone" size={20} color="transmitting" />
        <Text variant="label" color="transmitting" maxScale={1.5} style={styles.venue}>
          {startedAt ? t('broadcast.liveAt', { venue: venueName }) : venueName}
        </Text>
      </View>
      <Text variant={text.length > MAX_HEADLINE_LENGTH ? 'bodyLarge' : headlineVariant} maxScale={1.6}>
        {text}
      </Text>
      {startedAt && endsAt && (
        <Text variant={isProminent ? 'body' : 'caption'} color="textSecondary" maxScale={1.6}>
          {t('broadcast.times', { start: formatTime(startedAt), end: formatTime(endsAt) })}
        </Text>
      )}
    </View>
  );
}

export function ListenButton({ broadcast: { id = 'preview', text }, isProminent }: BroadcastProps) {
  const { icon, label, toggleSpeech } = useListen(`broadcast:${id}`, text);
  const appearance = isProminent ? {} : ({ variant: 'secondary', size: 'small' } as const);
  return <Button icon={icon} label={label} onPress={toggleSpeech} {...appearance} />;
}

export function BroadcastCard({ broadcast }: Pick<BroadcastProps, 'broadcast'>) {
  return (
    <Card tone="transmitting" style={styles.message}>
      <BroadcastMessage broadcast={broadcast} />
      <ListenButton broadcast={broadcast} />
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  venue: { flex: 1 },
});
