import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui';
import { useAllowance } from '@/hooks/usePlans';
import { useResortPreferences } from '@/hooks/useResortPreferences';
import { useRuntime } from '@/runtime/RuntimeContext';

import { LocationOffBanner } from './LocationOffBanner';
import { LocationSendingSheet } from './LocationSendingSheet';

export function AnnouncementsRow({ maxScale }: { maxScale?: number }) {
  const { t } = useTranslation('resorts');
  const { resorts } = useRuntime();
  const { isLocationSendingOn, areAnnouncementsOn, canLocate } = useResortPreferences();
  const { isExhausted } = useAllowance();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <SwitchRow
        icon="megaphone-outline"
        title={t('announcements.title')}
        subtitle={t(areAnnouncementsOn && isExhausted ? 'announcements.exhausted' : 'announcements.detail')}
        maxScale={maxScale}
        value={areAnnouncementsOn}
        onValueChange={(isOn) => (isLocationSendingOn ? resorts.setAnnouncements(isOn) : setIsSheetVisible(true))}
      />
      {isLocationSendingOn && !canLocate && <LocationOffBanner purpose="sending" />}
      <LocationSendingSheet withAnnouncements visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
