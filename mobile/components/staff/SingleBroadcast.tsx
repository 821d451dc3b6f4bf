import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Screen, ScreenHeader, Text, useIsCompactHeight } from '@/components/ui';
import { useListen } from '@/hooks/useListen';
import { useResortTime } from '@/hooks/useResortTime';
import type { Broadcast } from '@/staff/types';
import { spacing } from '@/theme';

import { FEATURE_APPEARANCES } from './featureAppearances';
import { isHeadlineLength } from './isHeadlineLength';
import { StaffOrb } from './StaffOrb';

/** The Broadcast screen while exactly one broadcast is live. */
export function SingleBroadcast({ broadcast, notice }: { broadcast: Broadcast; notice: ReactNode }) {
  const { t } = useTranslation('staff');
  const formatTime = useResortTime();
  const { id, venueName, text, startedAt, endsAt } = broadcast;
  const listen = useListen(`broadcast:${id}`, text);
  const headlineVariant = useIsCompactHeight() ? 'headline' : 'title';

  return (
    <Screen
      header={<ScreenHeader title={t('broadcast.title')} />}
      footer={<Button icon={listen.icon} label={listen.label} onPress={listen.toggleSpeech} />}
    >
      {notice}
      <StaffOrb {...FEATURE_APPEARANCES.mc} />
      <View style={styles.message}>
        <Text variant="label" color="transmitting" maxScale={1.4}>
          {t('broadcast.liveAt', { venue: venueName })}
        </Text>
        <Text variant={isHeadlineLength(text) ? headlineVariant : 'bodyLarge'}>{text}</Text>
        <Text color="textSecondary" maxScale={1.4}>
          {t('broadcast.times', { start: formatTime(startedAt), end: formatTime(endsAt) })}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.sm, paddingBottom: spacing.xl },
});
