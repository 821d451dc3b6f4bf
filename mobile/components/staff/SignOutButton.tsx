import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, IconButton } from '@/components/ui';

export function SignOutButton({ message, onSignOut }: { message: string; onSignOut(): void }) {
  const { t } = useTranslation('staff');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton icon="log-out-outline" label={t('signOut.action')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        visible={isConfirming}
        title={t('signOut.question')}
        message={message}
        confirmLabel={t('signOut.confirm')}
        destructive
        onConfirm={onSignOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
