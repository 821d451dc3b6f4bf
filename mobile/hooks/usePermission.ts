import { useEffect, useState } from 'react';

import { useRuntime } from '@/runtime/RuntimeContext';
import type { PermissionKind, PermissionStatus } from '@/services/system';

/**
 * Asks for the permission on mount if the user has never answered, and reads it again on return
 * from the system settings. Returns null until the first answer.
 */
export function usePermission(kind: PermissionKind): PermissionStatus | null {
  const { permissions, appState, logError } = useRuntime().services;
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    function refreshStatus() {
      permissions
        .getPermission(kind)
        .then((current) => (current === 'undetermined' ? permissions.requestPermission(kind) : current))
        .then(setStatus, (error: unknown) => {
          logError(`reading the ${kind} permission`, error);
          setStatus('blocked');
        });
    }
    refreshStatus();
    return appState.subscribeToForeground((isForeground) => {
      if (isForeground) refreshStatus();
    });
  }, [kind, permissions, appState, logError]);

  return status;
}
