import type {PlatformServices} from '../platform/services';
import type {SensorSource} from '../recording/sensorSource';
import type {Session} from '../services/session';
import {createPairings, type DevicesStore} from './pairings';
import {createRingManager} from './ring/ringManager';
import type {RingManager, RingManagerDependencies} from './ring/ringTypes';
import {startSyncReminder} from './ring/syncReminder';
import {createSensorManager, type SensorManager} from './sensors/sensorManager';

export interface Devices {
  ring: RingManager;
  sensors: SensorManager;
  /** For the recorder. While it has a subscriber, the sensors connect and the ring streams. */
  rideSensors: SensorSource;
  stop(): void;
}

interface DevicesDependencies extends Pick<
  RingManagerDependencies,
  'appFocus' | 'getTimezone' | 'uploads'
> {
  platform: PlatformServices;
  session: Pick<Session, 'getState' | 'subscribe'>;
  store: DevicesStore;
}

export function createDevices({
  platform,
  session,
  store,
  ...ringDependencies
}: DevicesDependencies): Devices {
  const pairings = createPairings(store, session);
  const ring = createRingManager({platform, pairings, ...ringDependencies});
  const sensors = createSensorManager({platform, pairings});
  const stopReminder = startSyncReminder(platform, pairings);

  return {
    ring,
    sensors,
    rideSensors: {
      getReadings() {
        const readings = sensors.getReadings();
        return {...readings, hr: readings.hr ?? ring.getHeartRate()};
      },
      subscribe(listener) {
        const unsubscribeSensors = sensors.monitorReadings(listener);
        const unsubscribeRing = ring.monitorHeartRate(listener);
        return () => {
          unsubscribeSensors();
          unsubscribeRing();
        };
      },
    },
    stop() {
      stopReminder();
      sensors.stop();
      ring.stop();
    },
  };
}
