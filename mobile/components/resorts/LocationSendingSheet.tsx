import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Sheet, Text } from '@/components/ui';
import { useResortPreferences } from '@/hooks/useResortPreferences';
import { useSystemActions } from '@/hooks/useSystemActions';
import { useRuntime } from '@/runtime/RuntimeContext';

import { LocationSendingFacts } from './LocationSendingFacts';

interface LocationSendingSheetProps {
  visible: boolean;
  /** Agreeing also turns voice announcements on. */
  withAnnouncements: boolean;
  onClose: () => void;
}

export function LocationSendingSheet({ visible, withAnnouncements, onClose }: LocationSendingSheetProps) {
  const { t } = useTranslation(['resorts', 'common']);
  const { resorts } = useRuntime();
  const { canLocate } = useResortPreferences();
  const { openSystemSettings } = useSystemActions();
  const optIn = useMutation({
    mutationFn: () => resorts.enableLocationSending({ withAnnouncements }),
    onSuccess: (isEnabled) => isEnabled && onClose(),
  });

  function closeSheet() {
    optIn.reset();
    onClose();
  }

  const isPermissionRefused = optIn.data === false && !canLocate;
  return (
    <Sheet visible={visible} title={t('sending.sheetTitle')} onClose={closeSheet}>
      {isPermissionRefused ? (
        <>
          <Banner icon="location-outline" title={t('permission.title')} message={t('permission.sending')} />
          <Button label={t('common:openSettings')} onPress={openSystemSettings} />
        </>
      ) : (
        <>
          <Text color="textSecondary" maxScale={1.6}>
            {t(withAnnouncements ? 'sending.announcementsMessage' : 'sending.message')}
          </Text>
          <LocationSendingFacts />
          <Button label={t('sending.accept')} loading={optIn.isPending} onPress={() => optIn.mutate()} />
        </>
      )}
      <Button label={t('common:notNow')} variant="secondary" onPress={closeSheet} />
    </Sheet>
  );
}
