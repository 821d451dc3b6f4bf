import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/call/MemberAvatar';
import { Text } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { colors, radii, spacing } from '@/theme';

/** Names the friend who is talking. The talk control shows the user's own voice. */
export function TalkerPill() {
  const { t } = useTranslation('camera');
  const members = useCallState((state) => state.members);
  const talkingIds = useCallState((state) => state.talkingParticipantIds);
  const talkers = members.filter(({ isSelf, participantId }) => !isSelf && talkingIds.includes(participantId));

  if (talkers.length === 0) return null;
  const [{ displayName: name }, ...otherTalkers] = talkers;
  return (
    <View style={styles.pill}>
      <MemberAvatar member={talkers[0]} size={32} />
      <Text weight="semibold" maxScale={1.3} numberOfLines={2} style={styles.label}>
        {otherTalkers.length === 0
          ? t('talking', { name })
          : t('talkingWithOthers', { name, otherCount: otherTalkers.length })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  label: { flexShrink: 1 },
});
