import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InviteSheet } from '@/components/call/InviteSheet';
import { TalkControl } from '@/components/call/TalkControl';
import { MapPanel } from '@/components/map/MapPanel';
import { Button, IconButton, ListRow, Section, useIsCompactHeight, useIsLargeText, useToast } from '@/components/ui';
import { useCallActions, useCallState } from '@/hooks/useCall';
import { formatRoomCode } from '@/lib/format';
import type { MemberLocation } from '@/location/memberLocations';
import { groupCustomers } from '@/staff/roster';
import { spacing, touchTargets } from '@/theme';

import { CustomerRow } from './CustomerRow';
import { SignedOutNotice } from './SignedOutNotice';

interface RosterPanelProps {
  code: string;
  locations: MemberLocation[];
  onCustomerPress(participantId: string): void;
}

export function RosterPanel({ code, locations, onCustomerPress }: RosterPanelProps) {
  const { t } = useTranslation(['staff', 'call']);
  const call = useCallActions();
  const showToast = useToast();
  const isCompact = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  const hasFreeSlot = useCallState(({ room, members }) => members.length < (room?.maxMembers ?? 0));
  const [isInviteVisible, setIsInviteVisible] = useState(false);
  const roster = groupCustomers(locations);
  const customerCount = roster.outOfContact.length + roster.inContact.length;

  function muteAll(): void {
    call.muteAll();
    showToast({ message: t('call:notice.mutedAllBySelf'), icon: 'volume-mute' });
  }

  const muteAllProps = { label: t('call:talk.muteAll'), onPress: muteAll };
  return (
    <MapPanel
      summary={
        roster.outOfContact.length > 0
          ? t('console.outOfContactCount', { count: roster.outOfContact.length })
          : t('console.customerCount', { count: customerCount })
      }
      maxListHeightRatio={isCompact ? 0.3 : 0.36}
      footer={
        <View style={styles.controls}>
          {isCompact || isLargeText ? (
            <IconButton icon="volume-mute-outline" size={touchTargets.callControl} {...muteAllProps} />
          ) : (
            <Button variant="secondary" style={styles.muteAll} {...muteAllProps} />
          )}
          <View style={styles.talk}>
            <TalkControl variant="pill" />
          </View>
          <InviteSheet code={code} visible={isInviteVisible} onClose={() => setIsInviteVisible(false)} />
        </View>
      }
    >
      <SignedOutNotice />
      {(['outOfContact', 'inContact'] as const).map(
        (group) =>
          roster[group].length > 0 && (
            <Section
              key={group}
              title={t(`console.${group}`)}
              detail={String(roster[group].length)}
              style={styles.section}
            >
              {roster[group].map((location) => (
                <CustomerRow
                  key={location.member.participantId}
                  location={location}
                  onPress={() => onCustomerPress(location.member.participantId)}
                />
              ))}
            </Section>
          ),
      )}
      {customerCount === 0 && (
        <ListRow
          icon="people-outline"
          title={t('console.emptyTitle')}
          subtitle={t('console.emptyMessage', { code: formatRoomCode(code) })}
          maxScale={1.3}
          divider={false}
        />
      )}
      {hasFreeSlot && (
        <Button
          variant="tinted"
          size="small"
          icon="qr-code-outline"
          label={t('console.invite')}
          style={styles.section}
          onPress={() => setIsInviteVisible(true)}
        />
      )}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 0, marginBottom: spacing.md },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  muteAll: { minHeight: touchTargets.callControl },
  talk: { flex: 1 },
});
