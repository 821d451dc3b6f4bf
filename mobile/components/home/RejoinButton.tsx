import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeCallError } from '@/components/room/describeCallError';
import { Button, useIsSpaceLimited, useToast } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { useSettings } from '@/hooks/useSettings';
import { formatRoomCode } from '@/lib/format';
import { useRuntime } from '@/runtime/RuntimeContext';

export function RejoinButton() {
  const { t } = useTranslation('start');
  const navigation = useNavigation();
  const { call } = useRuntime();
  const showToast = useToast();
  const isSpaceLimited = useIsSpaceLimited();
  const displayName = useSettings((settings) => settings.displayName);
  const code = useCallState((state) => (state.phase === 'active' ? undefined : state.lastRoom?.code));
  const [isPending, setIsPending] = useState(false);

  async function rejoinRoom(roomCode: string) {
    setIsPending(true);
    const hasJoined = await call.store.getState().joinRoom(roomCode, displayName);
    setIsPending(false);
    const { error } = call.store.getState();
    if (hasJoined) {
      navigation.navigate('Call');
    } else if (error) {
      const { message, hint } = describeCallError(error, t);
      showToast({
        tone: 'error',
        message: error.reason === 'room_not_found' ? t('home.roomClosed') : `${message}\n${hint}`,
      });
    }
  }

  if (!code) return null;
  return (
    <Button
      variant="tinted"
      size={isSpaceLimited ? 'small' : 'regular'}
      icon="return-up-back"
      label={t('home.rejoin', { code: formatRoomCode(code) })}
      loading={isPending}
      onPress={() => rejoinRoom(code)}
    />
  );
}
