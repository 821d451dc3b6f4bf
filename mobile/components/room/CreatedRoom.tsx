import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TalkControl } from '@/components/call/TalkControl';
import { OutOfMinutesBanner } from '@/components/plans/OutOfMinutesBanner';
import { RoomSizeHint } from '@/components/plans/RoomSizeHint';
import { ActionRow, Button, Glow, Screen, ScreenHeader, Text, useIsCompactHeight } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { useShareInvite } from '@/hooks/useShareInvite';
import { colors, spacing } from '@/theme';

import { RoomInvite } from './RoomInvite';

const GLOW_SIZE = 560;

function RoomActions({ code, hasGuest }: { code: string; hasGuest: boolean }) {
  const { t } = useTranslation('start');
  const navigation = useNavigation();
  const shareInvite = useShareInvite();
  const isCompact = useIsCompactHeight();
  const shareAction = { icon: 'share-outline', label: t('invite.share'), onPress: () => shareInvite(code) } as const;
  const callAction = { label: t('create.goToCall'), onPress: () => navigation.dispatch(StackActions.replace('Call')) };

  if (!hasGuest && !isCompact) {
    return (
      <>
        <Button variant="secondary" {...shareAction} />
        <Button {...callAction} />
      </>
    );
  }
  return (
    <>
      {/* A guest can already talk to the host, who must be able to answer. */}
      {hasGuest && <TalkControl variant="pill" />}
      <ActionRow secondaryAction={shareAction}>
        <Button variant={hasGuest ? 'tinted' : 'primary'} {...callAction} />
      </ActionRow>
    </>
  );
}

/** The screen that shows a new room's invite. */
export function CreatedRoom() {
  const { t } = useTranslation('start');
  const navigation = useNavigation();
  const room = useCallState((state) => state.room);
  const isOutOfMinutes = useCallState((state) => state.suspensions.includes('outOfMinutes'));
  const newestGuestName = useCallState((state) => state.members.filter((member) => !member.isSelf).at(-1)?.displayName);

  useEffect(() => {
    if (!room) navigation.dispatch(StackActions.popToTop());
  }, [room, navigation]);

  if (!room) return null;
  return (
    <Screen
      header={<ScreenHeader title={t('create.createdTitle')} />}
      background={
        <View style={styles.glowArea}>
          <Glow size={GLOW_SIZE} color={colors.primary} />
        </View>
      }
      footer={<RoomActions code={room.code} hasGuest={newestGuestName !== undefined} />}
    >
      {isOutOfMinutes && <OutOfMinutesBanner />}
      <RoomInvite code={room.code} />
      <View aria-live="polite" style={styles.hints}>
        {newestGuestName ? (
          <Text weight="bold" color="success" align="center" maxScale={1.4}>
            {t('create.guestJoined', { name: newestGuestName })}
          </Text>
        ) : (
          <Text color="textSecondary" align="center" maxScale={1.4}>
            {t('create.instruction')}
          </Text>
        )}
        <RoomSizeHint maxMembers={room.maxMembers} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  glowArea: { height: '60%' },
  hints: { alignItems: 'center', gap: spacing.xs },
});
