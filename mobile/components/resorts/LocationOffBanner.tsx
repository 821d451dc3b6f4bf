import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useSystemActions } from '@/hooks/useSystemActions';

export function LocationOffBanner({ purpose }: { purpose: 'sending' | 'picker' }) {
  const { t } = useTranslation(['resorts', 'common']);
  const { openSystemSettings } = useSystemActions();

  return (
    <Banner
      icon="location-outline"
      title={t('permission.title')}
      message={t(`permission.${purpose}`)}
      action={{ label: t('common:openSettings'), onPress: openSystemSettings }}
    />
  );
}
