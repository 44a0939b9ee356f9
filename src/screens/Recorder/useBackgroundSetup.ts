import {useEffect, useState} from 'react';
import useAppState from 'react-native-appstate-hook';
import {type Permission, usePermission} from '../../hooks/usePermission';
import {usePlatform} from '../../platform/PlatformContext';

export interface BackgroundSetup {
  backgroundLocation: Permission;
  notifications: Permission;
  /** Always false on iOS. */
  isBatteryRestricted: boolean;
  isComplete: boolean;
}

/** The system settings that recording with a locked screen depends on; null while they are checked. */
export function useBackgroundSetup(): BackgroundSetup | null {
  const {foregroundService} = usePlatform();
  const {appState} = useAppState();
  const backgroundLocation = usePermission('backgroundLocation');
  const notifications = usePermission('notifications');
  const [isBatteryRestricted, setIsBatteryRestricted] = useState<
    boolean | null
  >(null);

  useEffect(() => {
    void foregroundService.isBatteryRestricted().then(setIsBatteryRestricted);
  }, [appState, foregroundService]);

  if (
    backgroundLocation.status === null ||
    notifications.status === null ||
    isBatteryRestricted === null
  ) {
    return null;
  }
  return {
    backgroundLocation,
    notifications,
    isBatteryRestricted,
    isComplete:
      !isBatteryRestricted &&
      backgroundLocation.status === 'granted' &&
      notifications.status === 'granted',
  };
}
