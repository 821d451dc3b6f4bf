import { useTranslation } from 'react-i18next';

import { MemberLocationRow } from '@/components/map/MemberLocationRow';
import { useCustomerPhotos } from '@/hooks/useStaff';
import type { MemberLocation } from '@/location/memberLocations';
import { formatAge } from '@/location/memberText';
import { useRuntime } from '@/runtime/RuntimeContext';

const PHOTO_SIZE = 48;

export function CustomerRow({ location, onPress }: { location: MemberLocation; onPress(): void }) {
  const { t } = useTranslation('staff');
  const translateLocation = useTranslation('location').t;
  const { call } = useRuntime();
  const getPhoto = useCustomerPhotos();
  const { member } = location;
  const lastContact = formatAge(translateLocation, 'age', call.getServerTimeMs() - Date.parse(member.lastSeen));

  return (
    <MemberLocationRow
      location={location}
      subtitle={member.connection === 'connected' ? undefined : t('console.lastContact', { age: lastContact })}
      avatar={{ size: PHOTO_SIZE, photo: getPhoto(member) }}
      divider
      onPress={onPress}
    />
  );
}
