import {type ReactElement, useSyncExternalStore} from 'react';
import {ScreenLayout} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';
import {LightsLinkCard} from '../Lights/LightsLinkCard';
import {BluetoothBanner} from './BluetoothBanner';
import {RingCard} from './RingCard';
import {SensorsCard} from './SensorsCard';
import type {DevicesScreenProps} from './types';
import {useRingStatus} from './useDevices';

export function DevicesScreen({
  navigation,
}: DevicesScreenProps<'DevicesHome'>): ReactElement {
  const {ring, sensors} = useAppServices().devices;
  const {linkStatus} = useRingStatus();
  const sensorStatuses = useSyncExternalStore(
    sensors.subscribe,
    sensors.getState,
  );
  const sensorStatus = Object.values(sensorStatuses).find(Boolean);
  return (
    <ScreenLayout title="Devices" onRefresh={ring.sync}>
      <BluetoothBanner linkStatus={linkStatus ?? sensorStatus?.linkStatus} />
      <RingCard onPair={() => navigation.navigate('PairRing')} />
      <SensorsCard onAdd={() => navigation.navigate('AddSensor')} />
      <LightsLinkCard />
    </ScreenLayout>
  );
}
