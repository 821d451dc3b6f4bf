import { type RouteProp, StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeCallError } from '@/components/room/describeCallError';
import { InviteScanner } from '@/components/room/InviteScanner';
import { RoomCodeField } from '@/components/room/RoomCodeField';
import { Banner, Button, FieldError, Screen, ScreenHeader, SegmentedControl, TextField } from '@/components/ui';
import { useCallActions, useCallState } from '@/hooks/useCall';
import { useDisplayNameField } from '@/hooks/useDisplayNameField';
import { useRoomEntry } from '@/hooks/useRoomEntry';
import { isRoomCode, ROOM_CODE_LENGTH } from '@/lib/roomCode';
import type { RootRouteParams } from '@/navigation/routes';
import { spacing } from '@/theme';

export function JoinRoomScreen() {
  const { t } = useTranslation('start');
  const call = useCallActions();
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<RootRouteParams, 'JoinRoom'>>();
  const { fieldProps, submitName } = useDisplayNameField();
  const { status, error, trackAttempt, clearError } = useRoomEntry();
  const isInCall = useCallState((state) => state.phase === 'active');
  const [wasInCall] = useState(isInCall);
  const [method, setMethod] = useState<'type' | 'scan'>('type');
  const [code, setCode] = useState(params?.code ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);

  async function joinRoom(roomCode: string) {
    if (status === 'pending') return;
    setIsSubmitted(true);
    const displayName = submitName();
    if (displayName === null || !isRoomCode(roomCode)) return;
    if (await trackAttempt(call.joinRoom(roomCode, displayName))) navigation.dispatch(StackActions.replace('Call'));
  }

  function changeCode(nextCode: string) {
    setCode(nextCode);
    setIsSubmitted(false);
    clearError();
  }

  function joinScannedRoom(scannedCode: string) {
    changeCode(scannedCode);
    setMethod('type');
    void joinRoom(scannedCode);
  }

  function getFailure() {
    if (error) return describeCallError(error, t);
    if (!isSubmitted || isRoomCode(code)) return null;
    if (code.length < ROOM_CODE_LENGTH) return { message: t('code.incomplete', { length: ROOM_CODE_LENGTH }) };
    return describeCallError({ reason: 'room_not_found' }, t);
  }

  const failure = getFailure();
  return (
    <Screen header={<ScreenHeader title={t('join.title')} />} contentStyle={styles.content}>
      <SegmentedControl
        label={t('join.method')}
        options={[
          { value: 'type', label: t('join.type') },
          { value: 'scan', label: t('join.scan') },
        ]}
        value={method}
        onChange={setMethod}
      />
      {wasInCall && isInCall && <Banner icon="call" title={t('join.leavesCall')} />}
      {method === 'scan' ? (
        <InviteScanner onCode={joinScannedRoom} />
      ) : (
        <>
          <View style={styles.code}>
            <RoomCodeField
              code={code}
              isInvalid={failure !== null && (error === null || error.reason === 'room_not_found')}
              autoFocus={code === ''}
              onChange={changeCode}
              onSubmit={() => joinRoom(code)}
            />
            {failure && <FieldError {...failure} />}
          </View>
          <TextField
            {...fieldProps}
            autoFocus={code !== '' && !fieldProps.value}
            returnKeyType="join"
            onSubmitEditing={() => joinRoom(code)}
          />
          <Button label={t('join.submit')} loading={status === 'pending'} onPress={() => joinRoom(code)} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  code: { gap: spacing.md },
});
