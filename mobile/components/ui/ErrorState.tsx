import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
  offline?: boolean;
  title?: string;
  message?: string;
}

export function ErrorState({ onRetry, offline = false, title, message }: ErrorStateProps) {
  const { t } = useTranslation('common');
  const cause = offline ? 'offline' : 'error';

  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={offline ? 'warning' : 'error'}
      title={title ?? t(`${cause}.title`)}
      message={message ?? t(`${cause}.message`)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
