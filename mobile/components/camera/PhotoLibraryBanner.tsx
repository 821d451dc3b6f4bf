import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useSystemActions } from '@/hooks/useSystemActions';

export function PhotoLibraryBanner() {
  const { t } = useTranslation(['camera', 'common']);
  const { openSystemSettings } = useSystemActions();

  return (
    <Banner
      icon="images-outline"
      title={t('recordings.libraryOff.title')}
      message={t('recordings.libraryOff.message')}
      action={{ label: t('common:openSettings'), onPress: openSystemSettings }}
    />
  );
}
