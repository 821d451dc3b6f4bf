import { useTranslation } from 'react-i18next';

import { EmptyState, type EmptyStateProps } from './EmptyState';

interface PermissionStateProps extends Omit<EmptyStateProps, 'action' | 'tone'> {
  onOpenSettings: () => void;
}

export function PermissionState({ onOpenSettings, ...stateProps }: PermissionStateProps) {
  const { t } = useTranslation('common');
  return <EmptyState tone="warning" action={{ label: t('openSettings'), onPress: onOpenSettings }} {...stateProps} />;
}
