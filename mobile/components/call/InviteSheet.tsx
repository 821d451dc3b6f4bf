import { useTranslation } from 'react-i18next';

import { RoomInvite } from '@/components/room/RoomInvite';
import { Button, Sheet } from '@/components/ui';
import { useShareInvite } from '@/hooks/useShareInvite';

interface InviteSheetProps {
  code: string;
  visible: boolean;
  onClose: () => void;
}

export function InviteSheet({ code, visible, onClose }: InviteSheetProps) {
  const { t } = useTranslation(['call', 'start']);
  const shareInvite = useShareInvite();

  return (
    <Sheet visible={visible} title={t('invite.title')} onClose={onClose}>
      <RoomInvite code={code} />
      <Button icon="share-outline" label={t('start:invite.share')} onPress={() => shareInvite(code)} />
    </Sheet>
  );
}
