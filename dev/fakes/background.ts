import type {ForegroundService, KeepAwake} from '../../src/platform/background';
import type {EventLog} from './eventLog';

export interface FakeKeepAwake extends KeepAwake {
  isActive(): boolean;
}

export interface FakeForegroundService extends ForegroundService {
  /** Returns null while the service is stopped. */
  getNotification(): {title: string; body: string} | null;
  setBatteryRestricted(isRestricted: boolean): void;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  let isActive = false;
  return {
    activate() {
      isActive = true;
    },
    deactivate() {
      isActive = false;
    },
    isActive: () => isActive,
  };
}

export function createFakeForegroundService(
  eventLog: EventLog,
): FakeForegroundService {
  let notification: {title: string; body: string} | null = null;
  let isBatteryRestricted = false;

  return {
    async start(nextNotification) {
      if (notification === null) {
        eventLog.append('foregroundService', 'started');
      }
      notification = nextNotification;
    },
    async stop() {
      if (notification !== null) {
        eventLog.append('foregroundService', 'stopped');
      }
      notification = null;
    },
    isBatteryRestricted: async () => isBatteryRestricted,
    openBatterySettings: async () => eventLog.append('settings', 'battery'),
    getNotification: () => notification,
    setBatteryRestricted(isRestricted) {
      isBatteryRestricted = isRestricted;
    },
  };
}
