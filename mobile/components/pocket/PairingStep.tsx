import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Orb, OrbStage, type IconName } from '@/components/ui';
import { useExternalButton } from '@/hooks/useExternalButton';
import type { Pairing } from '@/pocket/externalButtonState';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { Tone } from '@/theme';

import { DeviceList } from './DeviceList';
import { StepHeading } from './StepHeading';

function Prompt({ icon, tone, ...heading }: { icon: IconName; tone?: Tone; title: string; message: string }) {
  return (
    <>
      <OrbStage maxSize={150}>{(size) => <Orb size={size} icon={icon} tone={tone} />}</OrbStage>
      <StepHeading {...heading} />
    </>
  );
}

export function PairingStep({ pairing }: { pairing: Pairing }) {
  const { t } = useTranslation('pocket');

  switch (pairing.step) {
    case 'unavailable':
      return (
        <EmptyState
          icon="bluetooth"
          tone="warning"
          title={t(`bluetooth.${pairing.problem}.title`)}
          message={t(`bluetooth.${pairing.problem}.message`)}
        />
      );
    case 'scanning':
    case 'scanned':
      if (pairing.step === 'scanned' && pairing.devices.length === 0) {
        return <EmptyState icon="search" title={t('scan.emptyTitle')} message={t('scan.emptyMessage')} />;
      }
      return <DeviceList devices={pairing.devices} isScanning={pairing.step === 'scanning'} />;
    case 'connecting':
    case 'confirming':
      return (
        <Prompt
          icon={pairing.step === 'connecting' ? 'bluetooth' : 'radio-button-on'}
          tone={pairing.step === 'connecting' ? 'neutral' : 'primary'}
          title={t(`${pairing.step}.title`)}
          message={t(`${pairing.step}.message`, { name: pairing.device.name })}
        />
      );
    case 'teaching':
      return <Prompt icon="play-skip-forward" title={t('teaching.title')} message={t('teaching.message')} />;
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="warning"
          title={t(`failure.${pairing.failure}.title`)}
          message={t(`failure.${pairing.failure}.message`)}
        />
      );
  }
}

export function PairingActions({ pairing }: { pairing: Pairing }) {
  const { t } = useTranslation(['pocket', 'common']);
  const { permissions } = useRuntime().services;
  const { startScan, startTeaching, cancelPairing } = useExternalButton();
  const problem = pairing.step === 'unavailable' ? pairing.problem : null;
  const failure = pairing.step === 'failed' ? pairing.failure : null;

  function renderNextAction() {
    if (problem === 'denied') {
      return <Button label={t('common:openSettings')} onPress={() => void permissions.openSystemSettings()} />;
    }
    if (problem === 'unsupported') return <Button label={t('intro.remoteTitle')} onPress={startTeaching} />;
    if (failure === 'noKey') return <Button label={t('common:retry')} onPress={startTeaching} />;
    if (failure || pairing.step === 'scanned')
      return <Button label={t('scan.again')} onPress={() => void startScan()} />;
    return null;
  }

  return (
    <>
      {renderNextAction()}
      <Button label={t('common:cancel')} variant="secondary" onPress={cancelPairing} />
    </>
  );
}
