import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MEMBER_ROW_MAX_TEXT_SCALE } from '@/components/call/MemberRow';
import { Icon, Text } from '@/components/ui';
import { formatDistance } from '@/lib/formatDistance';
import { getCompassPoint } from '@/lib/geometry';
import type { MemberLocation } from '@/location/memberLocations';
import { spacing } from '@/theme';

/** Closer than this, the error of two fixes makes a direction meaningless. */
const MIN_DIRECTION_DISTANCE_M = 15;
/** The `navigate` icon points north-east. */
const ICON_BEARING_DEGREES = 45;

/** Distance and direction to a member. The arrow is relative to north, like the map. */
export function MemberOffset({ offset }: { offset: NonNullable<MemberLocation['offset']> }) {
  const { t } = useTranslation('location');
  const { distanceM, bearingDegrees } = offset;
  const compassPoint = getCompassPoint(bearingDegrees);

  if (distanceM < MIN_DIRECTION_DISTANCE_M) {
    return (
      <Text weight="bold" color="success" maxScale={MEMBER_ROW_MAX_TEXT_SCALE}>
        {t('member.nearby')}
      </Text>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDistance(distanceM)} ${t(`direction.${compassPoint}`)}`}
      style={styles.offset}
    >
      <Text weight="bold" maxScale={MEMBER_ROW_MAX_TEXT_SCALE} numeric>
        {formatDistance(distanceM)}
      </Text>
      <Text
        variant="caption"
        weight="semibold"
        color="textSecondary"
        maxScale={1.1}
        align="center"
        style={styles.compassPoint}
      >
        {t(`compass.${compassPoint}`)}
      </Text>
      <Icon
        name="navigate"
        size={18}
        color="primary"
        style={{ transform: [{ rotate: `${bearingDegrees - ICON_BEARING_DEGREES}deg` }] }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offset: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // Keeps the distances of a list in one column.
  compassPoint: { minWidth: 28 },
});
