import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { useRuntime } from '@/runtime/RuntimeContext';

const LEVEL_POLL_INTERVAL_MS = 60;

/** Writes the level to a shared value, so that the rings move without a React render. */
export function useMicrophoneLevel(isTransmitting: boolean): SharedValue<number> {
  const { call, services } = useRuntime();
  const isVisible = useIsFocused();
  const level = useSharedValue(0);

  useEffect(() => {
    if (!isTransmitting || !isVisible) return;
    const stopPolling = services.clock.startInterval(() => {
      if (!services.appState.isForeground()) return;
      level.set(withTiming(call.getMicrophoneLevel(), { duration: LEVEL_POLL_INTERVAL_MS }));
    }, LEVEL_POLL_INTERVAL_MS);
    return () => {
      stopPolling();
      level.set(withTiming(0));
    };
  }, [isTransmitting, isVisible, call, services, level]);

  return level;
}
