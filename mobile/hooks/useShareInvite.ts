import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRoomCode } from '@/lib/format';
import { buildInviteLink } from '@/lib/roomCode';
import { useRuntime } from '@/runtime/RuntimeContext';

import { useSystemActions } from './useSystemActions';

/** Returns a function that opens the share sheet with a room's link and code. */
export function useShareInvite(): (code: string) => void {
  const { t } = useTranslation('start');
  const { apiUrl } = useRuntime().services.network;
  const { shareText } = useSystemActions();

  return useCallback(
    (code) => shareText(t('invite.message', { code: formatRoomCode(code), link: buildInviteLink(apiUrl, code) })),
    [apiUrl, shareText, t],
  );
}
