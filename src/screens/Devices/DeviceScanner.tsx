import {type ReactElement, useState} from 'react';
import {Notice} from '../../components';
import {usePermission} from '../../hooks/usePermission';
import {ScanResults, type ScanResultsProps} from './ScanResults';
import {useBluetoothState} from './useDeviceScan';

type DeviceScannerProps = Omit<ScanResultsProps, 'onScanAgain'>;

function PermittedScanner(props: DeviceScannerProps): ReactElement | null {
  const state = useBluetoothState();
  const [scanCount, setScanCount] = useState(0);
  switch (state) {
    case null:
      return null;
    case 'on':
      return (
        <ScanResults
          {...props}
          key={scanCount}
          onScanAgain={() => setScanCount(scanCount + 1)}
        />
      );
    case 'unsupported':
      return (
        <Notice
          icon="bluetooth-off"
          tone="neutral"
          title="No Bluetooth on this phone"
          message="Rides, plans and meals work without it."
        />
      );
    default:
      return (
        <Notice
          icon="bluetooth-off"
          tone="warning"
          title="Bluetooth is off"
          message="Switch it on in your phone’s settings. The search starts as soon as you do."
        />
      );
  }
}

/** The content of a card that asks for Bluetooth, lists nearby devices and connects to one. */
export function DeviceScanner(props: DeviceScannerProps): ReactElement | null {
  const {status, request} = usePermission('bluetooth');
  switch (status) {
    case null:
      return null;
    case 'granted':
      return <PermittedScanner {...props} />;
    case 'requestable':
      return (
        <Notice
          icon="bluetooth"
          title="Chainring needs Bluetooth"
          message={`It’s used only to find your ${props.noun} and stay connected.`}
          action={{label: 'Allow Bluetooth', onPress: request}}
        />
      );
    case 'blocked':
      return (
        <Notice
          icon="bluetooth-off"
          tone="warning"
          title="Bluetooth is blocked"
          message="In Settings, allow Bluetooth or nearby devices for Chainring, then come back."
          action={{label: 'Open settings', onPress: request}}
        />
      );
  }
}
