import { useStore } from 'zustand';

import { useExternalButton, useExternalButtonState } from '@/hooks/useExternalButton';
import { isListeningTo } from '@/pocket/externalButtonState';
import { useRuntime } from '@/runtime/RuntimeContext';

/** Mounted once at the root, so that a keyboard-style remote works on every screen. */
export function RemoteKeyListener() {
  const { call, services } = useRuntime();
  const { handleKeyEvent } = useExternalButton();
  const isInCall = useStore(call.store, (state) => state.phase !== 'idle');
  const isListening = useExternalButtonState((state) => isListeningTo('keyboard', state, isInCall));

  return isListening ? <services.KeyboardListener onKeyEvent={handleKeyEvent} /> : null;
}
