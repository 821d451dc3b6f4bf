import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CallMember } from '@/call/types';
import { Badge, Button, ListRow, Sheet, Text } from '@/components/ui';
import { useCallActions, useCallState } from '@/hooks/useCall';
import { useMemberStatus } from '@/hooks/useMemberStatus';
import { formatClockTime } from '@/lib/format';
import { spacing } from '@/theme';

import { MemberAvatar } from './MemberAvatar';

export function RemoveMemberAction({ member, onRemoved }: { member: CallMember; onRemoved: () => void }) {
  const { t } = useTranslation(['call', 'common']);
  const call = useCallActions();
  const isServerConnected = useCallState((state) => state.isServerConnected);
  const [isConfirming, setIsConfirming] = useState(false);

  function removeMember() {
    call.removeMember(member.id);
    onRemoved();
  }

  if (!isServerConnected) return <Text color="textSecondary">{t('remove.offline')}</Text>;
  if (!isConfirming) {
    return (
      <Button
        variant="secondary"
        icon="person-remove-outline"
        label={t('remove.action')}
        onPress={() => setIsConfirming(true)}
      />
    );
  }
  return (
    <>
      <Text role="alert">{t('remove.question', { name: member.displayName })}</Text>
      <Button variant="destructive" label={t('remove.confirm')} onPress={removeMember} />
      <Button variant="secondary" label={t('common:cancel')} onPress={() => setIsConfirming(false)} />
    </>
  );
}

export function MemberSheet({ member, onClose }: { member: CallMember; onClose: () => void }) {
  const { t } = useTranslation('call');
  const isOwnRoom = useCallState((state) => state.members.some(({ isSelf, isHost }) => isSelf && isHost));
  const { status, label, description, isPresent } = useMemberStatus(member);

  return (
    <Sheet visible title={member.displayName} onClose={onClose}>
      <ListRow
        leading={<MemberAvatar member={member} size={48} isInactive={!isPresent} />}
        title={label}
        subtitle={description}
        divider={false}
      />
      <View style={styles.badges}>
        {member.isHost && <Badge icon="star" tone="primary" label={t('status.host')} />}
        {member.isDirect && <Badge icon="wifi" tone="primary" label={t('signal.direct')} />}
        {member.recording && <Badge icon="videocam" tone="error" label={t('status.recording')} />}
        {status === 'outOfContact' && (
          <Badge
            icon="time-outline"
            label={t('status.lastSeen', { time: formatClockTime(new Date(member.lastSeen)) })}
          />
        )}
      </View>
      {isOwnRoom && !member.isSelf && <RemoveMemberAction member={member} onRemoved={onClose} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
