import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CallActionButton } from '@/components/call/CallActionButton';
import { TalkControl } from '@/components/call/TalkControl';
import { Sheet } from '@/components/ui';
import { useResortStatus } from '@/hooks/data/useResortStatus';
import { useSelectedResort } from '@/hooks/useSelectedResort';

import { ResortDetails } from './ResortDetails';
import { ResortHeader } from './ResortHeader';

/** Mounted only while the sheet is open, so a call fetches nothing until it is asked to. */
function InfoContent() {
  const resort = useSelectedResort();
  const result = useResortStatus(resort.id, true);

  return (
    <>
      <ResortHeader placement="sheet" />
      <ResortDetails resort={resort} result={result} />
    </>
  );
}

export function InfoCallAction() {
  const { t } = useTranslation('resorts');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <CallActionButton icon="information-circle-outline" label={t('info')} onPress={() => setIsOpen(true)} />
      <Sheet
        visible={isOpen}
        title={t('infoTitle')}
        pinned={<TalkControl variant="pill" />}
        onClose={() => setIsOpen(false)}
      >
        <InfoContent />
      </Sheet>
    </>
  );
}
