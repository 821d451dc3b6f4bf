import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { EmptyState, type IconName, Orb, OrbStage, useIsCompactHeight } from '@/components/ui';
import type { Pairing } from '@/pocket/externalButtonState';
import type { Tone } from '@/theme';

import { DeviceList } from './DeviceList';
import { StepHeading } from './StepHeading';

const PULSE_DURATION_MS = 900;

/** A step that waits for the button; the rings pulse meanwhile. */
function WaitingStep({ icon, tone, ...heading }: { icon: IconName; tone?: Tone; title: string; message: string }) {
  const isCompact = useIsCompactHeight();
  const ringLevel = useSharedValue(0);

  useEffect(() => {
    ringLevel.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true));
  }, [ringLevel]);

  return (
    <>
      <OrbStage minSize={72} maxSize={isCompact ? 132 : 180}>
        {(size) => <Orb size={size} icon={icon} tone={tone} level={ringLevel} />}
      </OrbStage>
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
        <WaitingStep
          icon={pairing.step === 'connecting' ? 'bluetooth' : 'radio-button-on'}
          tone={pairing.step === 'connecting' ? 'neutral' : 'primary'}
          title={t(`${pairing.step}.title`)}
          message={t(`${pairing.step}.message`, { name: pairing.device.name })}
        />
      );
    case 'teaching':
      return <WaitingStep icon="play-skip-forward" title={t('teaching.title')} message={t('teaching.message')} />;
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
