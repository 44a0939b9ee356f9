import type {Advertisement, BleConnection} from '../../platform/bluetooth';
import type {PlatformServices} from '../../platform/services';
import type {Unsubscribe} from '../../platform/types';
import type {SensorReadings} from '../../recording/sensorSource';
import {createEmitter} from '../../utils/emitter';
import {BATTERY_LEVEL, parseBatteryLevel} from '../gatt';
import {
  inspectDevice,
  type Link,
  type LinkStatus,
  openLink,
  UnsupportedDeviceError,
} from '../link';
import {createObservable, type Observable} from '../observable';
import type {Pairings} from '../pairings';
import {getConnectedProfiles, MEASUREMENT_ADDRESSES} from './measurements';
import {
  createProfileDecoder,
  mergeReadings,
  type ProfileDecoder,
} from './profileDecoder';

export interface SensorStatus {
  linkStatus: LinkStatus;
  batteryPercent: number | null;
}

/** Its state holds the status of each sensor by `bleId`, while readings are monitored. */
export interface SensorManager extends Observable<
  Partial<Record<string, SensorStatus>>
> {
  /** Rejects if the sensor is unreachable, or with UnsupportedDeviceError. */
  pair(advertisement: Advertisement): Promise<void>;
  forget(bleId: string): void;
  setWheelCircumferenceMm(circumferenceMm: number): void;
  /** Keeps the sensors connected while there is a listener, and calls it after each notification. */
  monitorReadings(listener: () => void): Unsubscribe;
  /** Merges every sensor's readings; of two with the same field, the one paired first wins. */
  getReadings(): SensorReadings;
  getSensorReadings(bleId: string): SensorReadings;
  stop(): void;
}

interface SensorManagerDependencies {
  platform: Pick<PlatformServices, 'bluetooth' | 'clock' | 'permissions'>;
  pairings: Pairings;
}

export function createSensorManager({
  platform,
  pairings,
}: SensorManagerDependencies): SensorManager {
  const statuses = createObservable<Partial<Record<string, SensorStatus>>>({});
  const readingEmitter = createEmitter();
  const links = new Map<string, Link>();
  const decodersByBleId = new Map<string, ProfileDecoder[]>();

  function updateStatus(bleId: string, changes: Partial<SensorStatus>): void {
    const previous = statuses.getState()[bleId];
    statuses.update({
      [bleId]: {
        linkStatus: 'connecting',
        batteryPercent: null,
        ...previous,
        ...changes,
      },
    });
  }

  function subscribeToSensor(bleId: string, connection: BleConnection): void {
    const getCircumferenceM = () =>
      pairings.getDevices().wheelCircumferenceMm / 1000;
    const decoders = getConnectedProfiles(connection).map(profile => {
      const decoder = createProfileDecoder(profile, getCircumferenceM);
      const unsubscribeValues = connection.subscribe(
        MEASUREMENT_ADDRESSES[profile],
        bytes => {
          decoder.addNotification(bytes, platform.clock.getTimeMs());
          readingEmitter.emit();
        },
      );
      const unsubscribeDisconnect = connection.onDisconnect(() => {
        unsubscribeValues();
        unsubscribeDisconnect();
      });
      return decoder;
    });
    decodersByBleId.set(bleId, decoders);
    if (connection.hasCharacteristic(BATTERY_LEVEL)) {
      connection.read(BATTERY_LEVEL).then(
        bytes =>
          updateStatus(bleId, {batteryPercent: parseBatteryLevel(bytes)}),
        () => updateStatus(bleId, {batteryPercent: null}),
      );
    }
  }

  function updateLinks(): void {
    const sensors = readingEmitter.hasListeners()
      ? pairings.getDevices().sensors
      : [];
    for (const [bleId, link] of links) {
      if (!sensors.some(sensor => sensor.bleId === bleId)) {
        link.close();
        links.delete(bleId);
        decodersByBleId.delete(bleId);
        statuses.update({[bleId]: undefined});
      }
    }
    for (const {bleId} of sensors.filter(each => !links.has(each.bleId))) {
      const link = openLink({
        platform,
        bleId,
        onConnect: connection => subscribeToSensor(bleId, connection),
        onStatusChange: linkStatus => updateStatus(bleId, {linkStatus}),
      });
      links.set(bleId, link);
    }
  }

  function getSensorReadings(bleId: string): SensorReadings {
    const timeMs = platform.clock.getTimeMs();
    const decoders = decodersByBleId.get(bleId) ?? [];
    return mergeReadings(decoders.map(decoder => decoder.getReadings(timeMs)));
  }

  function listOtherSensors(bleId: string) {
    return pairings.getDevices().sensors.filter(each => each.bleId !== bleId);
  }

  const unsubscribePairings = pairings.subscribe(updateLinks);

  return {
    getState: statuses.getState,
    subscribe: statuses.subscribe,
    async pair({bleId, name}) {
      const profiles = await inspectDevice(
        platform.bluetooth,
        bleId,
        getConnectedProfiles,
      );
      if (profiles.length === 0) {
        throw new UnsupportedDeviceError('Sensor has no supported measurement');
      }
      const sensor = {bleId, name: name ?? 'Sensor', profiles};
      pairings.change({sensors: [...listOtherSensors(bleId), sensor]});
    },
    forget: bleId => pairings.change({sensors: listOtherSensors(bleId)}),
    setWheelCircumferenceMm: wheelCircumferenceMm =>
      pairings.change({wheelCircumferenceMm}),
    monitorReadings(listener) {
      const unsubscribe = readingEmitter.subscribe(listener);
      links.forEach(link => link.reconnect());
      updateLinks();
      return () => {
        unsubscribe();
        updateLinks();
      };
    },
    getReadings: () =>
      mergeReadings(
        pairings
          .getDevices()
          .sensors.map(({bleId}) => getSensorReadings(bleId)),
      ),
    getSensorReadings,
    stop() {
      unsubscribePairings();
      readingEmitter.removeListeners();
      updateLinks();
    },
  };
}
