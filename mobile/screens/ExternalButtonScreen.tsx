import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonKindChoice } from '@/components/pocket/ButtonKindChoice';
import { PairedButton } from '@/components/pocket/PairedButton';
import { PairingActions } from '@/components/pocket/PairingActions';
import { PairingStep } from '@/components/pocket/PairingStep';
import { Screen, ScreenHeader } from '@/components/ui';
import { useExternalButton, useExternalButtonState } from '@/hooks/useExternalButton';

export function ExternalButtonScreen() {
  const { t } = useTranslation('pocket');
  const { setScreenOpen, cancelPairing } = useExternalButton();
  const button = useExternalButtonState((state) => state.button);
  const pairing = useExternalButtonState((state) => state.pairing);

  useFocusEffect(
    useCallback(() => {
      setScreenOpen(true);
      return () => setScreenOpen(false);
    }, [setScreenOpen]),
  );

  const header = <ScreenHeader title={t('title')} onBack={pairing ? cancelPairing : undefined} />;
  if (button || !pairing) {
    return <Screen header={header}>{button ? <PairedButton button={button} /> : <ButtonKindChoice />}</Screen>;
  }
  return (
    <Screen header={header} footer={<PairingActions pairing={pairing} />}>
      <PairingStep pairing={pairing} />
    </Screen>
  );
}
