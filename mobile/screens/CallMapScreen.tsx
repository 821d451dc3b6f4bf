import { useTranslation } from 'react-i18next';

import { MemberMap, useMapFocus } from '@/components/map/MemberMap';
import { MemberPanel } from '@/components/map/MemberPanel';
import { useMemberLocations, useMemberPins } from '@/hooks/useMemberLocations';
import { useMeteredActivity } from '@/hooks/usePlans';

export function CallMapScreen() {
  useMeteredActivity();
  const { t } = useTranslation('location');
  const locations = useMemberLocations();
  const pins = useMemberPins(locations);
  const focus = useMapFocus();

  return (
    <MemberMap title={t('map.title')} locations={locations} pins={pins} focus={focus} onPinPress={focus.focusOn}>
      <MemberPanel locations={locations.filter(({ member }) => !member.isSelf)} onMemberPress={focus.focusOn} />
    </MemberMap>
  );
}
