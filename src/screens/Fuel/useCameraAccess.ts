import {useState} from 'react';
import {usePermission} from '../../hooks/usePermission';
import {usePlatform} from '../../platform/PlatformContext';

interface CameraAccess {
  /** Null until the permission has been checked. */
  isDenied: boolean | null;
  /** Shows the system prompt if needed. Resolves with true when the camera may be used. */
  request(): Promise<boolean>;
}

export function useCameraAccess(): CameraAccess {
  const {permissions} = usePlatform();
  const {status} = usePermission('camera');
  // On Android, a permission that was refused still reads as `requestable`.
  const [isRefused, setIsRefused] = useState(false);

  return {
    isDenied:
      status === null
        ? null
        : status === 'blocked' || (isRefused && status !== 'granted'),
    async request() {
      const isGranted =
        status === 'granted' ||
        (await permissions.request('camera')) === 'granted';
      setIsRefused(!isGranted);
      return isGranted;
    },
  };
}
