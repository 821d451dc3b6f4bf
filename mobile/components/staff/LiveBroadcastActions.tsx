import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ActionRow, Button, FieldError } from '@/components/ui';
import { useStaffErrorText } from '@/hooks/useStaff';
import { useRuntime } from '@/runtime/RuntimeContext';

export function LiveBroadcastActions({ onEdit }: { onEdit(): void }) {
  const { t } = useTranslation('staff');
  const { mc } = useRuntime().staff;
  const stopRequest = useMutation({ mutationFn: mc.stopBroadcast });
  const errorText = useStaffErrorText(stopRequest.error);

  return (
    <>
      {errorText && <FieldError message={errorText} />}
      <ActionRow secondaryAction={{ icon: 'create-outline', label: t('mc.edit'), onPress: onEdit }}>
        <Button
          variant="destructive"
          label={t('mc.stop')}
          loading={stopRequest.isPending}
          onPress={() => stopRequest.mutate()}
        />
      </ActionRow>
    </>
  );
}
