import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';

/** The most important reason why friends cannot hear the user, if there is one. */
export function CallNotice() {
  const { t } = useTranslation('call');
  const isReconnecting = useCallState((state) => state.connection === 'reconnecting');
  const hasDirectMember = useCallState((state) => state.members.some((member) => member.isDirect));
  const isOnHold = useCallState((state) => state.suspensions.includes('interruption'));
  const isListenOnly = useCallState((state) => state.isListenOnly);
  const muteAllNotice = useCallState((state) => (state.muteState === 'muted' ? state.muteAllNotice : null));

  if (isReconnecting) {
    const message = hasDirectMember ? t('notice.reconnectingDirectDetail') : t('notice.reconnectingDetail');
    return <Banner icon="sync" title={t('notice.reconnecting')} message={message} />;
  }
  if (isOnHold) return <Banner icon="pause" title={t('status.onHold')} message={t('notice.onHoldDetail')} />;
  if (isListenOnly) {
    return <Banner icon="ear" title={t('notice.listenOnly')} message={t('notice.listenOnlyDetail')} />;
  }
  if (!muteAllNotice) return null;
  return (
    <Banner
      icon="volume-mute"
      tone="neutral"
      title={
        muteAllNotice.isSelf ? t('notice.mutedAllBySelf') : t('notice.mutedAll', { name: muteAllNotice.displayName })
      }
    />
  );
}
