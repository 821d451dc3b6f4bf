import { useTranslation } from 'react-i18next';

import { MEMBER_ROW_MAX_TEXT_SCALE } from '@/components/call/MemberRow';
import { TalkControl } from '@/components/call/TalkControl';
import { ListRow } from '@/components/ui';
import type { MemberLocation } from '@/location/memberLocations';

import { MapPanel } from './MapPanel';
import { MemberLocationRow } from './MemberLocationRow';

const MAX_LIST_HEIGHT_RATIO = 0.255;

interface MemberPanelProps {
  /** The other members. */
  locations: MemberLocation[];
  onMemberPress(participantId: string): void;
}

export function MemberPanel({ locations, onMemberPress }: MemberPanelProps) {
  const { t } = useTranslation('location');

  return (
    <MapPanel
      summary={locations.length === 0 ? t('alone.title') : t('map.memberCount', { count: locations.length })}
      maxListHeightRatio={MAX_LIST_HEIGHT_RATIO}
      footer={<TalkControl variant="pill" />}
    >
      {locations.length === 0 && (
        <ListRow
          icon="people-outline"
          title={t('alone.title')}
          subtitle={t('alone.message')}
          maxScale={MEMBER_ROW_MAX_TEXT_SCALE}
          divider={false}
        />
      )}
      {locations.map((location, index) => (
        <MemberLocationRow
          key={location.member.participantId}
          location={location}
          divider={index < locations.length - 1}
          onPress={location.position ? () => onMemberPress(location.member.participantId) : undefined}
        />
      ))}
    </MapPanel>
  );
}
