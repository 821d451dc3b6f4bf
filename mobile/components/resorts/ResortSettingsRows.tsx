import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui';
import { useResortPreferences } from '@/hooks/useResortPreferences';
import { useRuntime } from '@/runtime/RuntimeContext';

import { AnnouncementsRow } from './AnnouncementsRow';
import { LocationSendingSheet } from './LocationSendingSheet';

export function ResortSettingsRows() {
  const { t } = useTranslation('resorts');
  const { resorts } = useRuntime();
  const { isLocationSendingOn } = useResortPreferences();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <SwitchRow
        icon="location-outline"
        title={t('sending.title')}
        subtitle={t('sending.detail')}
        value={isLocationSendingOn}
        onValueChange={(isOn) => (isOn ? setIsSheetVisible(true) : resorts.disableLocationSending())}
      />
      <AnnouncementsRow />
      <LocationSendingSheet
        withAnnouncements={false}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
