import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { isMediaKey, type ExternalButton, type ExternalButtonState } from '@/pocket/externalButtonState';
import { useRuntime } from '@/runtime/RuntimeContext';

export function useExternalButton() {
  return useRuntime().pocket.externalButton;
}

export function useExternalButtonState<Value>(selector: (state: ExternalButtonState) => Value): Value {
  return useStore(useExternalButton().store, selector);
}

/** Returns a function that names a button for display: "PTT-Z", "Play/pause key", or "A key" for `KeyA`. */
export function useFormatButtonName(): (button: ExternalButton) => string {
  const { t } = useTranslation('pocket');
  return ({ kind, name }) => {
    if (kind === 'smart') return name;
    if (isMediaKey(name)) return t(`keys.${name}`);
    return t('keys.other', { key: name.replace(/^(Key|Digit)/, '').replace(/([a-z])([A-Z])/g, '$1 $2') });
  };
}
