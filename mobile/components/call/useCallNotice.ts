import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import type { Tone } from '@/theme';

export interface Notice {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
}

/** The most important reason why friends cannot hear the user, if there is one. */
export function useCallNotice(): Notice | null {
  const { t } = useTranslation('call');
  const isReconnecting = useCallState((state) => state.connection === 'reconnecting');
  const hasDirectMember = useCallState((state) => state.members.some((member) => member.isDirect));
  const isOnHold = useCallState((state) => state.suspensions.includes('interruption'));
  const isListenOnly = useCallState((state) => state.isListenOnly);
  const muteAllNotice = useCallState((state) => (state.muteState === 'muted' ? state.muteAllNotice : null));

  if (isReconnecting) {
    const message = hasDirectMember ? t('notice.reconnectingDirectDetail') : t('notice.reconnectingDetail');
    return { icon: 'sync', tone: 'warning', title: t('notice.reconnecting'), message };
  }
  if (isOnHold) return { icon: 'pause', tone: 'warning', title: t('status.onHold'), message: t('notice.onHoldDetail') };
  if (isListenOnly) {
    return { icon: 'ear', tone: 'warning', title: t('notice.listenOnly'), message: t('notice.listenOnlyDetail') };
  }
  if (!muteAllNotice) return null;
  const { isSelf, displayName } = muteAllNotice;
  const title = isSelf ? t('notice.mutedAllBySelf') : t('notice.mutedAll', { name: displayName });
  return { icon: 'volume-mute', tone: 'neutral', title };
}
