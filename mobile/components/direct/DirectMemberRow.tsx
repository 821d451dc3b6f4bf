import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MemberAvatar } from '@/components/call/MemberAvatar';
import { Badge, Button, ListRow, useIsLargeText } from '@/components/ui';
import type { DirectMember } from '@/hooks/useDirectMode';
import { useRuntime } from '@/runtime/RuntimeContext';
import { spacing } from '@/theme';

const AVATAR_SIZE = 40;
/** On a narrower phone the control moves under the name. */
const MIN_SINGLE_ROW_WIDTH = 360;

const BADGES = {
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
  const { width } = useWindowDimensions();
  const isStacked = useIsLargeText() || width < MIN_SINGLE_ROW_WIDTH;

  function getSubtitle(): string {
    if (linkState === 'idle' || linkState === 'searching' || linkState === 'linked') {
      return t(isPaired ? 'member.paired' : 'member.notPaired');
    }
    return t(`member.${linkState}`, { code: pairingCode });
  }

  function renderControl() {
    if (linkState === 'idle') return null;
    if (linkState !== 'unpaired') {
      const { key, icon, tone } = BADGES[linkState];
      return <Badge label={t(`badge.${key}`)} icon={icon} tone={tone} />;
    }
    return (
      <Button
        size="small"
        label={t('member.pair')}
        aria-label={t('member.pairWith', { name: member.displayName })}
        onPress={() => controller.pairWithMember(member.participantId)}
      />
    );
  }

  return (
    <View testID={`directMember-${member.displayName}`}>
      <ListRow
        leading={<MemberAvatar member={member} size={AVATAR_SIZE} />}
        title={member.displayName}
        subtitle={getSubtitle()}
        trailing={isStacked ? null : renderControl()}
        divider={false}
      />
      {isStacked && <View style={styles.stackedControl}>{renderControl()}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  stackedControl: { alignItems: 'flex-start', marginLeft: AVATAR_SIZE + spacing.md },
});
