import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import type { MapRendererProps } from '@/lib/map/scene';
import { useRuntime } from '@/runtime/RuntimeContext';

import { GridMap } from './GridMap';

/** Google Maps can stay blank without an error, as on a first launch with no signal. */
const NATIVE_LOAD_TIMEOUT_MS = 8000;

interface Props extends MapRendererProps {
  isNativeLoaded: boolean;
  onNativeLoadChange(isLoaded: boolean): void;
}

/** Shows the grid map until the native map has loaded, and for good when it is missing or fails. */
export function MapRenderer({ isNativeLoaded, onNativeLoadChange, ...rendererProps }: Props) {
  const { NativeMap, clock, logError } = useRuntime().services;
  const [hasNativeFailed, setHasNativeFailed] = useState(false);
  const isNativeLoading = NativeMap !== null && !isNativeLoaded && !hasNativeFailed;

  useEffect(() => {
    if (isNativeLoading) return clock.startInterval(() => setHasNativeFailed(true), NATIVE_LOAD_TIMEOUT_MS);
  }, [isNativeLoading, clock]);

  function handleNativeError(error: unknown) {
    logError('rendering the native map', error);
    setHasNativeFailed(true);
    onNativeLoadChange(false);
  }

  return (
    <>
      {NativeMap && !hasNativeFailed && (
        <ErrorBoundary fallback={null} onError={handleNativeError}>
          <NativeMap {...rendererProps} onLoad={() => onNativeLoadChange(true)} />
        </ErrorBoundary>
      )}
      {!isNativeLoaded && <GridMap {...rendererProps} />}
    </>
  );
}
