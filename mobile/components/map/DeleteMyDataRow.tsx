import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListRow, useToast } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { hasErrorCode, UNREACHABLE_CODE } from '@/lib/api/errors';
import { useRuntime } from '@/runtime/RuntimeContext';

export function DeleteMyDataRow() {
  const { t } = useTranslation('location');
  const { deleteMyData } = useRuntime().location;
  const isInCall = useCallState((state) => state.phase !== 'idle');
  const showToast = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const deletion = useMutation({
    mutationFn: deleteMyData,
    onSuccess() {
      setIsSheetVisible(false);
      showToast({ message: t('deleteData.done'), icon: 'checkmark-circle', tone: 'success' });
    },
  });

  function openSheet() {
    deletion.reset();
    setIsSheetVisible(true);
  }

  const errorKey = hasErrorCode(deletion.error, UNREACHABLE_CODE) ? 'deleteData.offline' : 'deleteData.failed';
  return (
    <>
      <ListRow icon="trash-outline" title={t('deleteData.title')} destructive onPress={openSheet} />
      <ConfirmSheet
        visible={isSheetVisible}
        destructive
        title={t('deleteData.sheetTitle')}
        message={t('deleteData.explanation') + (isInCall ? `\n\n${t('deleteData.leavesCall')}` : '')}
        confirmLabel={t('deleteData.confirm')}
        loading={deletion.isPending}
        error={deletion.isError ? t(errorKey) : undefined}
        onConfirm={deletion.mutate}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
