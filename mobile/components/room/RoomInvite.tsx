import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Skeleton, Text, useIsCompactHeight } from '@/components/ui';
import { formatRoomCode } from '@/lib/format';
import { buildInviteLink } from '@/lib/roomCode';
import { useRuntime } from '@/runtime/RuntimeContext';
import { colors, spacing } from '@/theme';

const MAX_CARD_SIZE = 270;
/** The height that the header, the code and the buttons need on the same screen. */
const RESERVED_HEIGHT = 410;
const CARD_RADIUS_RATIO = 0.12;
/** The rest of the card is the quiet zone that scanners need. */
const QR_SIZE_RATIO = 0.8;

function useCardFrame() {
  const size = Math.min(MAX_CARD_SIZE, useWindowDimensions().height - RESERVED_HEIGHT);
  const marginTop = useIsCompactHeight() ? 0 : spacing.lg;
  return { width: size, height: size, borderRadius: size * CARD_RADIUS_RATIO, marginTop, marginBottom: spacing.lg };
}

export function RoomInvite({ code }: { code: string }) {
  const { t } = useTranslation('start');
  const { apiUrl } = useRuntime().services.network;
  const frame = useCardFrame();

  return (
    <View style={styles.invite}>
      <View accessible role="img" aria-label={t('invite.qrLabel')} style={[styles.card, frame]}>
        <QRCode value={buildInviteLink(apiUrl, code)} size={frame.width * QR_SIZE_RATIO} color={colors.background} />
      </View>
      <Text variant="label" maxScale={1.5}>
        {t('code.label')}
      </Text>
      <Text testID="room-code" variant="display" numeric tabular selectable maxScale={1} style={styles.code}>
        {formatRoomCode(code)}
      </Text>
    </View>
  );
}

export function RoomInviteSkeleton() {
  const { t } = useTranslation('start');
  const frame = useCardFrame();

  return (
    <View style={styles.invite}>
      <Skeleton height={frame.height} style={frame} />
      <Text role="status" variant="label" maxScale={1.5}>
        {t('create.inProgress')}
      </Text>
      <Skeleton width={240} height={48} style={styles.codeSkeleton} />
      <Skeleton width={200} height={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  invite: { alignItems: 'center', gap: spacing.xs },
  card: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.text },
  codeSkeleton: { marginTop: spacing.xs, marginBottom: spacing.md },
  code: { letterSpacing: 4 },
});
