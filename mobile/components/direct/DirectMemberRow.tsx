import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/call/MemberAvatar';
import { Badge, Button, ListRow, Text, useIsCompactHeight, useIsLargeText } from '@/components/ui';
import type { DirectMember } from '@/hooks/useDirectMode';
import { useRuntime } from '@/runtime/RuntimeContext';
import { spacing } from '@/theme';

const AVATAR_SIZE = 40;

const BADGES = {
  idle: null,
  unpaired: null,
  unsupported: { key: 'networkOnly', icon: 'cellular', tone: 'neutral' },
  otherPlatform: { key: 'networkOnly', icon: 'cellular', tone: 'neutral' },
  peerOff: { key: 'peerOff', icon: 'power', tone: 'neutral' },
  searching: { key: 'searching', icon: 'search', tone: 'primary' },
  awaitingPeer: { key: 'awaitingPeer', icon: 'time-outline', tone: 'warning' },
  linked: { key: 'linked', icon: 'checkmark', tone: 'success' },
} as const;

export function DirectMemberRow({ member, linkState, isPaired, pairingCode }: DirectMember) {
  const { t } = useTranslation('direct');
  const { controller } = useRuntime().direct;
  const isCompact = useIsCompactHeight();
  const isBadgeBelowName = useIsLargeText() || isCompact;
  const badgeStyle = BADGES[linkState];
  const badge = badgeStyle && (
    <Badge label={t(`badge.${badgeStyle.key}`)} icon={badgeStyle.icon} tone={badgeStyle.tone} />
  );

  function getSubtitle(): string {
    if (linkState === 'idle' || linkState === 'searching' || linkState === 'linked') {
      return t(isPaired ? 'member.paired' : 'member.notPaired');
    }
    return t(`member.${linkState}`);
  }

  return (
    <View>
      <ListRow
        leading={<MemberAvatar member={member} size={AVATAR_SIZE} />}
        title={member.displayName}
        subtitle={getSubtitle()}
        trailing={!isBadgeBelowName && badge}
        divider={false}
      />
      <View style={styles.details}>
        {(linkState === 'unpaired' || linkState === 'awaitingPeer') && (
          <Text variant="title" color="primary" numeric style={styles.code}>
            {pairingCode}
          </Text>
        )}
        {linkState === 'unpaired' && (
          <Button
            size="small"
            label={t('member.pair')}
            aria-label={t('member.pairWith', { name: member.displayName })}
            onPress={() => controller.pairWithMember(member.participantId)}
            style={styles.pairButton}
          />
        )}
        {isBadgeBelowName && badge}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginLeft: AVATAR_SIZE + spacing.md,
  },
  code: { letterSpacing: 4 },
  pairButton: { minWidth: 112 },
});
