import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/call/MemberAvatar';
import { MemberRow } from '@/components/call/MemberRow';
import { StatusLabel } from '@/components/call/StatusLabel';
import { Button, Card, Text } from '@/components/ui';
import type { DirectMember } from '@/hooks/useDirectMode';
import { useRuntime } from '@/runtime/RuntimeContext';
import { spacing } from '@/theme';

const LINK_APPEARANCES = {
  idle: null,
  unpaired: null,
  unsupported: { key: 'networkOnly', icon: 'cellular', tone: 'neutral' },
  otherPlatform: { key: 'networkOnly', icon: 'cellular', tone: 'neutral' },
  peerOff: { key: 'peerOff', icon: 'power', tone: 'neutral' },
  searching: { key: 'searching', icon: 'search', tone: 'primary' },
  awaitingPeer: { key: 'awaitingPeer', icon: 'time-outline', tone: 'warning' },
  linked: { key: 'linked', icon: 'checkmark-circle', tone: 'success' },
} as const;

export function DirectMemberRow({ member, linkState, isPaired, pairingCode }: DirectMember) {
  const { t } = useTranslation('direct');
  const { controller } = useRuntime().direct;
  const appearance = LINK_APPEARANCES[linkState];

  function getSubtitle(): string {
    if (linkState === 'idle' || linkState === 'searching' || linkState === 'linked') {
      return t(isPaired ? 'member.paired' : 'member.notPaired');
    }
    return t(`member.${linkState}`);
  }

  return (
    <View>
      <MemberRow
        avatar={<MemberAvatar member={member} size={40} />}
        name={member.displayName}
        subtitle={getSubtitle()}
        trailing={
          appearance && (
            <StatusLabel label={t(`link.${appearance.key}`)} icon={appearance.icon} tone={appearance.tone} />
          )
        }
      />
      {(linkState === 'unpaired' || linkState === 'awaitingPeer') && (
        <Card tone="primary" style={styles.pairing}>
          <Text variant="title" color="primary" align="center" maxScale={1} numeric style={styles.code}>
            {pairingCode}
          </Text>
          {linkState === 'unpaired' && (
            <Button
              label={t('member.pair')}
              aria-label={t('member.pairWith', { name: member.displayName })}
              onPress={() => controller.pairWithMember(member.participantId)}
              style={styles.pairButton}
            />
          )}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pairing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  code: { flexGrow: 1, letterSpacing: 4 },
  pairButton: { flexGrow: 1, minWidth: 112 },
});
