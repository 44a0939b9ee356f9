import type {Advertisement, BleTransport} from '../platform/bluetooth';
import type {Unsubscribe} from '../platform/types';

export const SCAN_DURATION_MS = 15_000;

export interface ScanState {
  status: 'scanning' | 'finished' | 'failed';
  /** In the order of discovery, so that a row does not move under the rider's finger. */
  devices: Advertisement[];
}

/** Reports the matching devices until SCAN_DURATION_MS has passed or the scan fails. */
export function scanForDevices(
  bluetooth: BleTransport,
  isMatch: (advertisement: Advertisement) => boolean,
  onChange: (state: ScanState) => void,
): Unsubscribe {
  let devices: Advertisement[] = [];

  function stop(): void {
    clearTimeout(timer);
    stopScan();
  }

  function finish(status: ScanState['status']): void {
    stop();
    onChange({status, devices});
  }

  onChange({status: 'scanning', devices});
  const timer = setTimeout(() => finish('finished'), SCAN_DURATION_MS);
  const stopScan = bluetooth.scan(
    advertisement => {
      const isKnown = devices.some(({bleId}) => bleId === advertisement.bleId);
      if (!isKnown && isMatch(advertisement)) {
        devices = [...devices, advertisement];
        onChange({status: 'scanning', devices});
      }
    },
    () => finish('failed'),
  );
  return stop;
}
