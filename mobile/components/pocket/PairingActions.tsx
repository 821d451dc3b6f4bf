import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useExternalButton } from '@/hooks/useExternalButton';
import { useSystemActions } from '@/hooks/useSystemActions';
import type { Pairing } from '@/pocket/externalButtonState';

export function PairingActions({ pairing }: { pairing: Pairing }) {
  const { t } = useTranslation(['pocket', 'common']);
  const { openSystemSettings } = useSystemActions();
  const { startScan, startTeaching, cancelPairing } = useExternalButton();
  const problem = pairing.step === 'unavailable' ? pairing.problem : null;
  const failure = pairing.step === 'failed' ? pairing.failure : null;

  function renderNextAction() {
    if (problem === 'denied') return <Button label={t('common:openSettings')} onPress={openSystemSettings} />;
    if (problem === 'unsupported') return <Button label={t('intro.remoteTitle')} onPress={startTeaching} />;
    if (failure === 'noKey') return <Button label={t('common:retry')} onPress={startTeaching} />;
    if (pairing.step === 'scanned' && pairing.devices.length > 0) {
      return <Button label={t('scan.again')} variant="secondary" onPress={() => void startScan()} />;
    }
    if (failure || pairing.step === 'scanned') {
      return <Button label={t('scan.again')} onPress={() => void startScan()} />;
    }
    return null;
  }

  const nextAction = renderNextAction();
  return (
    <>
      {nextAction}
      <Button label={t('common:cancel')} variant={nextAction ? 'plain' : 'secondary'} onPress={cancelPairing} />
    </>
  );
}
