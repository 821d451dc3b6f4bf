import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InviteSheet } from '@/components/call/InviteSheet';
import { TalkControl } from '@/components/call/TalkControl';
import { MapPanel } from '@/components/map/MapPanel';
import { ActionRow, Button, ListRow, Section, TextScaleLimit, useIsCompactHeight, useToast } from '@/components/ui';
import { useCallActions, useCallState } from '@/hooks/useCall';
import { formatRoomCode } from '@/lib/format';
import type { MemberLocation } from '@/location/memberLocations';
import { groupCustomers } from '@/staff/roster';
import { spacing, touchTargets } from '@/theme';

import { CustomerRow } from './CustomerRow';
import { SignedOutNotice } from './SignedOutNotice';

const MAX_TEXT_SCALE = 1.3;

interface CustomerGroupProps {
  title: string;
  locations: MemberLocation[];
  onPress(participantId: string): void;
}

function CustomerGroup({ title, locations, onPress }: CustomerGroupProps) {
  if (locations.length === 0) return null;
  return (
    <TextScaleLimit maxScale={MAX_TEXT_SCALE}>
      <Section title={title} detail={String(locations.length)} style={styles.section}>
        {locations.map((location) => (
          <CustomerRow
            key={location.member.participantId}
            location={location}
            onPress={() => onPress(location.member.participantId)}
          />
        ))}
      </Section>
    </TextScaleLimit>
  );
}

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
  const hasFreeSlot = useCallState(({ room, members }) => members.length < (room?.maxMembers ?? 0));
  const [isInviteVisible, setIsInviteVisible] = useState(false);
  const roster = groupCustomers(locations);
  const customerCount = roster.outOfContact.length + roster.inContact.length;

  function muteAll(): void {
    call.muteAll();
    showToast({ message: t('call:notice.mutedAllBySelf'), icon: 'volume-mute' });
  }

  return (
    <MapPanel
      summary={
        roster.outOfContact.length > 0
          ? t('console.outOfContactCount', { count: roster.outOfContact.length })
          : t('console.customerCount', { count: customerCount })
      }
      maxListHeightRatio={isCompact ? 0.3 : 0.36}
      footer={
        <ActionRow
          secondaryAction={{ icon: 'volume-mute-outline', label: t('call:talk.muteAll'), onPress: muteAll }}
          height={touchTargets.callControl}
        >
          <TalkControl variant="pill" />
          <InviteSheet code={code} visible={isInviteVisible} onClose={() => setIsInviteVisible(false)} />
        </ActionRow>
      }
    >
      <SignedOutNotice />
      <CustomerGroup title={t('console.outOfContact')} locations={roster.outOfContact} onPress={onCustomerPress} />
      <CustomerGroup title={t('console.inContact')} locations={roster.inContact} onPress={onCustomerPress} />
      {customerCount === 0 && (
        <ListRow
          icon="people-outline"
          title={t('console.emptyTitle')}
          subtitle={t('console.emptyMessage', { code: formatRoomCode(code) })}
          maxScale={MAX_TEXT_SCALE}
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
});
