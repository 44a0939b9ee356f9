import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {scanForDevices, type ScanState} from '../../devices/scan';
import type {Advertisement, BluetoothState} from '../../platform/bluetooth';
import {usePlatform} from '../../platform/PlatformContext';

/** Null until it is known. On iOS, call it only once the Bluetooth permission is granted. */
export function useBluetoothState(): BluetoothState | null {
  const {bluetooth} = usePlatform();
  const [state, setState] = useState<BluetoothState | null>(null);
  useEffect(() => bluetooth.watchState(setState), [bluetooth]);
  return state;
}

/** Scans each time the screen gains focus. `isMatch` must keep its identity between renders. */
export function useDeviceScan(
  isMatch: (advertisement: Advertisement) => boolean,
): ScanState {
  const {bluetooth} = usePlatform();
  const [scan, setScan] = useState<ScanState>({
    status: 'scanning',
    devices: [],
  });
  useFocusEffect(
    useCallback(
      () => scanForDevices(bluetooth, isMatch, setScan),
      [bluetooth, isMatch],
    ),
  );
  return scan;
}
