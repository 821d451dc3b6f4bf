import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CallAllowance } from '@/components/plans/CallAllowance';
import { IconButton, ScreenHeader, Text } from '@/components/ui';
import { formatRoomCode } from '@/lib/format';

import { CallTimer } from './CallTimer';
import { HeaderNotice } from './HeaderNotice';
import { useCallLayout } from './useCallLayout';
import { useCallNotice } from './useCallNotice';

function RoomSummary({ code }: { code: string }) {
  return (
    <>
      <Text role="heading" variant="subheadline" numeric tabular maxScale={1.1} style={styles.code}>
        {formatRoomCode(code)}
      </Text>
      <Text variant="caption" color="textSecondary" align="center" maxScale={1.1}>
        <Text variant="caption" color="textSecondary" maxScale={1.1} numeric tabular>
          <CallTimer />
        </Text>
        <CallAllowance />
      </Text>
    </>
  );
}

export function CallHeader({ code, onInvite }: { code: string; onInvite: () => void }) {
  const { t } = useTranslation('call');
  const { isNoticeInHeader } = useCallLayout();
  const notice = useCallNotice();

  return (
    <ScreenHeader
      backIcon="chevron-down"
      backLabel={t('minimize')}
      center={notice && isNoticeInHeader ? <HeaderNotice {...notice} /> : <RoomSummary code={code} />}
      right={<IconButton icon="qr-code-outline" label={t('invite.title')} onPress={onInvite} />}
    />
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2.5 },
});
