import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CallMember } from '@/call/types';
import { Badge, ListRow, Sheet } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { useMemberStatus } from '@/hooks/useMemberStatus';
import { formatClockTime } from '@/lib/format';
import { spacing } from '@/theme';

import { MemberAvatar } from './MemberAvatar';
import { RemoveMemberAction } from './RemoveMemberAction';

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
        maxScale={1.4}
        style={styles.status}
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
  status: { paddingVertical: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
