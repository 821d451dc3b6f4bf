import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmSheet, SwitchRow } from '@/components/ui';
import { useSystemActions } from '@/hooks/useSystemActions';
import { useRuntime } from '@/runtime/RuntimeContext';

type SheetStep = 'closed' | 'explaining' | 'requesting' | 'refused';

/** The "Always" setting. It explains itself before the system prompt, which iOS shows only once. */
export function LocationSettingsRow() {
  const { t } = useTranslation(['location', 'common']);
  const { always, hub } = useRuntime().location;
  const { isAlwaysOn } = useStore(always.store);
  const { openSystemSettings } = useSystemActions();
  const [step, setStep] = useState<SheetStep>('closed');
  if (isAlwaysOn && step !== 'closed') setStep('closed');

  async function enableAlways() {
    setStep('requesting');
    setStep((await always.enableAlways()) ? 'closed' : 'refused');
  }

  function changeSetting(isOn: boolean) {
    if (!isOn) always.disableAlways();
    else if (hub.status.getState().permissions.background === 'granted') void always.enableAlways();
    else setStep('explaining');
  }

  function cancelRequest() {
    always.disableAlways();
    setStep('closed');
  }

  const isRefused = step === 'refused';
  return (
    <>
      <SwitchRow
        icon="moon-outline"
        title={t('always.title')}
        subtitle={t('always.subtitle')}
        value={isAlwaysOn}
        onValueChange={changeSetting}
      />
      <ConfirmSheet
        visible={step !== 'closed'}
        title={t('always.sheetTitle')}
        message={t(isRefused ? 'always.refused' : 'always.explanation')}
        confirmLabel={isRefused ? t('common:openSettings') : t('always.continue')}
        cancelLabel={t('common:notNow')}
        loading={step === 'requesting'}
        onConfirm={isRefused ? openSystemSettings : () => void enableAlways()}
        onClose={cancelRequest}
      />
    </>
  );
}
