import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '@/components/ui';
import { useRuntime } from '@/runtime/RuntimeContext';

import { LocationOffBanner } from './LocationOffBanner';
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
  const optIn = useMutation({
    mutationFn: () => resorts.enableLocationSending({ withAnnouncements }),
    onSuccess: (isEnabled) => isEnabled && onClose(),
  });

  function closeSheet() {
    optIn.reset();
    onClose();
  }

  return (
    <Sheet visible={visible} title={t('sending.title')} onClose={closeSheet}>
      <Text color="textSecondary">{t(withAnnouncements ? 'sending.announcementsMessage' : 'sending.message')}</Text>
      <LocationSendingFacts />
      {optIn.data === false && <LocationOffBanner purpose="sending" />}
      <Button label={t('sending.accept')} loading={optIn.isPending} onPress={() => optIn.mutate()} />
      <Button label={t('common:notNow')} variant="secondary" onPress={closeSheet} />
    </Sheet>
  );
}
