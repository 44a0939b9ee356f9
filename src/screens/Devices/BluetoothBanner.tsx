import type {ReactElement} from 'react';
import {Banner} from '../../components';
import type {LinkStatus} from '../../devices/link';
import {usePermission} from '../../hooks/usePermission';

/** Says how to fix a phone that cannot reach any device. */
export function BluetoothBanner({
  linkStatus,
}: {
  linkStatus: LinkStatus | null | undefined;
}): ReactElement | null {
  const permission = usePermission('bluetooth');
  if (linkStatus === 'bluetoothOff') {
    return (
      <Banner
        tone="warning"
        icon="bluetooth-off"
        message="Bluetooth is off. Switch it on and your devices reconnect by themselves."
      />
    );
  }
  if (linkStatus === 'permissionDenied') {
    return (
      <Banner
        tone="warning"
        icon="bluetooth-off"
        message="Chainring isn’t allowed to use Bluetooth."
        action={{label: 'Allow', onPress: permission.request}}
      />
    );
  }
  return null;
}
