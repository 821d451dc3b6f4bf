import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Icon, SpringPressable, Text, TextScaleLimit } from '@/components/ui';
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
          <Text weight="semibold" maxScale={1.6} numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
            {notice.text}
          </Text>
          <Text variant="caption" weight="bold" color="primary" maxScale={1.6} style={styles.toggle}>
            {t(isExpanded ? 'notice.less' : 'notice.more')}
          </Text>
        </SpringPressable>
      ) : (
        <Text weight="semibold" maxScale={1.6}>
          {notice.text}
        </Text>
      )}
      <TextScaleLimit maxScale={1.15}>
        <View style={styles.footer}>
          <Icon name="warning" size={16} color="warning" />
          <View style={styles.origin}>
            <Text variant="caption" weight="semibold" color="textSecondary">
              {area ? localizeName(area.name, i18n.language) : t('notice.label')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatTime(notice.firstSeenAt)}
            </Text>
          </View>
          <Badge tone="primary" icon={listen.icon} label={listen.label} onPress={listen.toggleSpeech} />
        </View>
      </TextScaleLimit>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: spacing.xs },
  toggle: { marginTop: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xxs },
  origin: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
