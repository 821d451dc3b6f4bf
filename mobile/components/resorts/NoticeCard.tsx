import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Icon, SpringPressable, Text, useIsLargeText } from '@/components/ui';
import { useListen } from '@/hooks/useListen';
import { useResortTime } from '@/hooks/useResortTime';
import { localizeName, type Resort } from '@/lib/resortCatalog';
import type { ResortNotice } from '@/resorts/resortQuery';
import { spacing } from '@/theme';

const COLLAPSED_LENGTH = 80;
const COLLAPSED_LINE_COUNT = 3;

export function NoticeCard({ resort, notice }: { resort: Resort; notice: ResortNotice }) {
  const { t, i18n } = useTranslation('resorts');
  const formatTime = useResortTime();
  const isLargeText = useIsLargeText();
  const listen = useListen(`notice:${notice.id}`, notice.text);
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = notice.text.length > COLLAPSED_LENGTH;
  const area = resort.areas.length > 1 ? resort.areas.find(({ id }) => id === notice.areaId) : undefined;

  const content = (
    <>
      <Text weight="semibold" numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {notice.text}
      </Text>
      <Text variant="caption" color="textSecondary">
        {area ? localizeName(area.name, i18n.language) : t('notice.label')} · {formatTime(notice.firstSeenAt)}
      </Text>
    </>
  );

  return (
    <Card style={[styles.card, isLargeText || isExpanded ? styles.stacked : styles.inline]}>
      {!isLargeText && !isExpanded && <Icon name="warning" size={20} color="warning" />}
      <View style={styles.body}>
        {isLong ? (
          <SpringPressable aria-expanded={isExpanded} pressedScale={0.99} onPress={() => setIsExpanded(!isExpanded)}>
            {content}
            <Text variant="caption" weight="bold" color="primary">
              {t(isExpanded ? 'notice.less' : 'notice.more')}
            </Text>
          </SpringPressable>
        ) : (
          content
        )}
      </View>
      <Badge tone="primary" icon={listen.icon} label={listen.label} onPress={listen.toggleSpeech} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { columnGap: spacing.md, paddingVertical: spacing.md },
  inline: { flexDirection: 'row', alignItems: 'center' },
  stacked: { alignItems: 'flex-start' },
  body: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
