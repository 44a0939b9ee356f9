import {useCallback, useEffect, useState} from 'react';
import useAppState from 'react-native-appstate-hook';
import type {PermissionName, PermissionStatus} from '../platform/permissions';
import {usePlatform} from '../platform/PlatformContext';

export interface Permission {
  /** Null until the first check completes. */
  status: PermissionStatus | null;
  /** Shows the system prompt, or opens the system settings when the permission is blocked. */
  request(): Promise<void>;
}

/** Checks the permission again when the rider returns from the system settings. */
export function usePermission(name: PermissionName): Permission {
  const {permissions} = usePlatform();
  const {appState} = useAppState();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    void permissions.getStatus(name).then(checkedStatus =>
      // Android reports `blocked` only from a request; a later check says `requestable`.
      setStatus(previousStatus =>
        previousStatus === 'blocked' && checkedStatus === 'requestable'
          ? previousStatus
          : checkedStatus,
      ),
    );
  }, [appState, name, permissions]);

  const request = useCallback(async () => {
    if (status === 'blocked') {
      await permissions.openSettings();
    } else {
      setStatus(await permissions.request(name));
    }
  }, [name, permissions, status]);

  return {status, request};
}
