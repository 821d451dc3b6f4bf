import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberMap, useMapFocus } from '@/components/map/MemberMap';
import { CustomerSheet } from '@/components/staff/CustomerSheet';
import { RosterPanel } from '@/components/staff/RosterPanel';
import { useIsCompactHeight, useIsLargeText } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { useMemberLocations, useMemberPins } from '@/hooks/useMemberLocations';
import { useCustomerPhotos } from '@/hooks/useStaff';

/** With more pins than this, only the followed customer and those out of contact keep their captions. */
const MAX_CAPTIONED_PIN_COUNT = 5;

export function GuideConsoleScreen() {
  const { t } = useTranslation('staff');
  const code = useCallState((state) => state.room?.code);
  const locations = useMemberLocations();
  const getPhoto = useCustomerPhotos();
  const focus = useMapFocus();
  const isCompact = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  const [selectedId, setSelectedId] = useState<string>();
  const findCustomer = (participantId?: string) =>
    locations.find(({ member }) => !member.isSelf && member.participantId === participantId);
  const memberPins = useMemberPins(locations);
  const pins = memberPins.map((pin) => {
    const customer = findCustomer(pin.id)?.member;
    if (!customer) return pin;
    const needsCaption = customer.connection !== 'connected' || pin.id === focus.participantId;
    const isCaptionHidden = memberPins.length > MAX_CAPTIONED_PIN_COUNT && !needsCaption;
    return { ...pin, photo: getPhoto(customer), isCaptionHidden };
  });
  // An earlier pin keeps its position, and the wide ones are the hardest to move.
  pins.sort((first, second) => Number(first.isCaptionHidden ?? false) - Number(second.isCaptionHidden ?? false));
  const selected = findCustomer(selectedId);

  if (!code) return null;
  return (
    <MemberMap
      title={t(isCompact || isLargeText ? 'console.shortTitle' : 'console.title')}
      locations={locations}
      pins={pins}
      focus={focus}
      onPinPress={setSelectedId}
    >
      <RosterPanel code={code} locations={locations} onCustomerPress={setSelectedId} />
      {selected && (
        <CustomerSheet
          location={selected}
          onShowOnMap={() => {
            focus.focusOn(selectedId);
            setSelectedId(undefined);
          }}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </MemberMap>
  );
}
