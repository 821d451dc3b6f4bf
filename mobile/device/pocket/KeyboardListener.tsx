import { useKeyEventListener } from 'expo-key-event';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import type { KeyboardListenerProps } from '@/services/pocket';

export function KeyboardListener({ onKeyEvent }: KeyboardListenerProps) {
  const { startListening, stopListening } = useKeyEventListener(
    ({ key, eventType, repeat }) => onKeyEvent({ code: key, type: repeat ? 'repeat' : eventType }),
    // `captureModifiers` also supplies `repeat`.
    { listenToRelease: true, captureModifiers: true, preventReload: true },
  );

  // The library's hidden view receives keys only while it has the focus, which a text field takes.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      stopListening();
      startListening();
    });
    return () => subscription.remove();
  }, [startListening, stopListening]);

  return null;
}
