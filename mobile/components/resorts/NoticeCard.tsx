import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Icon, SpringPressable, Text } from '@/components/ui';
import { useListen } from '@/hooks/useListen';
import { useResortTime } from '@/hooks/useResortTime';
import { localizeName, type Resort } from '@/lib/resortCatalog';
import type { ResortNotice } from '@/resorts/resortQuery';
import { spacing } from '@/theme';

const COLLAPSED_LENGTH = 100;
const COLLAPSED_LINE_COUNT = 3;

export function NoticeCard({ resort, notice }: { resort: Resort; notice: ResortNotice }) {
  const { t, i18n } = useTranslation('resorts');
  const formatTime = useResortTime();
  const listen = useListen(`notice:${notice.id}`, notice.text);
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = notice.text.length > COLLAPSED_LENGTH;
  const area = resort.areas.length > 1 ? resort.areas.find(({ id }) => id === notice.areaId) : undefined;

  return (
    <Card style={styles.card}>
      {isLong ? (
        <SpringPressable aria-expanded={isExpanded} pressedScale={0.99} onPress={() => setIsExpanded(!isExpanded)}>
          <Text weight="semibold" numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
            {notice.text}
          </Text>
          <Text variant="caption" weight="bold" color="primary" style={styles.toggle}>
            {t(isExpanded ? 'notice.less' : 'notice.more')}
          </Text>
        </SpringPressable>
      ) : (
        <Text weight="semibold">{notice.text}</Text>
      )}
      <View style={styles.footer}>
        <Icon name="warning" size={16} color="warning" />
        <Text variant="caption" color="textSecondary" maxScale={1.5} style={styles.origin}>
          {area ? localizeName(area.name, i18n.language) : t('notice.label')} · {formatTime(notice.firstSeenAt)}
        </Text>
        <Badge tone="primary" icon={listen.icon} label={listen.label} onPress={listen.toggleSpeech} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: spacing.xxs },
  toggle: { marginTop: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  origin: { flex: 1 },
});
