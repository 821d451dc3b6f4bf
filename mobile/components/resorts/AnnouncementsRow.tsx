import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui';
import { useAllowance } from '@/hooks/usePlans';
import { useResortPreferences } from '@/hooks/useResortPreferences';
import { useRuntime } from '@/runtime/RuntimeContext';

import { LocationOffBanner } from './LocationOffBanner';
import { LocationSendingSheet } from './LocationSendingSheet';

export function AnnouncementsRow() {
  const { t } = useTranslation('resorts');
  const { resorts } = useRuntime();
  const { isLocationSendingOn, areAnnouncementsOn, canLocate } = useResortPreferences();
  const { isExhausted } = useAllowance();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <SwitchRow
        icon="megaphone-outline"
        title={t('announcements.title')}
        subtitle={t(areAnnouncementsOn && isExhausted ? 'announcements.exhausted' : 'announcements.detail')}
        value={areAnnouncementsOn}
        onValueChange={(isOn) => (isLocationSendingOn ? resorts.setAnnouncements(isOn) : setIsAsking(true))}
      />
      {isLocationSendingOn && !canLocate && <LocationOffBanner purpose="sending" />}
      <LocationSendingSheet withAnnouncements visible={isAsking} onClose={() => setIsAsking(false)} />
    </>
  );
}
