import type {BleConnection} from '../../platform/bluetooth';
import type {PlatformServices} from '../../platform/services';
import {createTaskQueue} from '../../utils/taskQueue';
import {type LinkStatus, openLink} from '../link';
import {LIGHT_MODELS} from './lightModels';
import type {LightPairing} from './lightsSlice';
import type {LightDriver, LightReadings, LightSetting} from './lightTypes';

export interface LightStatus extends LightReadings {
  linkStatus: LinkStatus;
}

export interface LightSession {
  /** A choice of the rider. It rejects while the light is not connected. */
  apply(setting: LightSetting | 'off'): Promise<void>;
  /** Applies `setting` now and after each reconnection. Null ends that and leaves the beam as it is. */
  setRideSetting(setting: LightSetting | null): void;
  refresh(): void;
  /** Disconnects once the queued commands have run. */
  close(): Promise<void>;
}

interface SessionOptions {
  platform: Pick<PlatformServices, 'bluetooth' | 'permissions'>;
  pairing: LightPairing;
  rideSetting: LightSetting | null;
  onPairingChange(changes: Partial<LightPairing>): void;
  onStatusChange(changes: Partial<LightStatus>): void;
}

/** Keeps one light connected, and runs its commands in order. */
export function openLightSession({
  platform,
  pairing,
  rideSetting: initialRideSetting,
  onPairingChange,
  onStatusChange,
}: SessionOptions): LightSession {
  let {isOff, isSleepSuspended} = pairing;
  let rideSetting: LightSetting | 'off' | null = initialRideSetting;
  let active: {connection: BleConnection; driver: LightDriver} | null = null;
  const enqueueTask = createTaskQueue();

  function handleReadings(changes: Partial<LightReadings>): void {
    if (
      changes.setting !== undefined &&
      isOff !== (changes.setting === 'off')
    ) {
      isOff = !isOff;
      onPairingChange({isOff});
    }
    onStatusChange(changes);
  }

  function enqueue(
    command: (driver: LightDriver) => Promise<void>,
  ): Promise<void> {
    return enqueueTask(async () => {
      if (active === null) {
        throw new Error(`Light ${pairing.lightId} is not connected`);
      }
      const {connection, driver} = active;
      try {
        await command(driver);
      } catch (error) {
        // The link reconnects, reads the light again and restores the ride's setting.
        await connection.disconnect();
        throw error;
      }
    });
  }

  function enqueueUnattended(
    command: (driver: LightDriver) => Promise<void>,
  ): void {
    enqueue(command).catch(() => undefined);
  }

  /** A light that sleeps when it stands still would go dark at a red light. */
  async function updateSleep({sleep}: LightDriver): Promise<void> {
    if (rideSetting !== null && sleep?.isEnabled()) {
      isSleepSuspended = true;
      onPairingChange({isSleepSuspended});
      await sleep.setEnabled(false);
    } else if (rideSetting === null && isSleepSuspended) {
      await sleep?.setEnabled(true);
      isSleepSuspended = false;
      onPairingChange({isSleepSuspended});
    }
  }

  async function followRide(driver: LightDriver): Promise<void> {
    if (rideSetting !== null && rideSetting !== 'off') {
      await driver.apply(rideSetting);
    }
    await updateSleep(driver);
  }

  const link = openLink({
    platform,
    bleId: pairing.bleId,
    async onConnect(connection) {
      const driver = await LIGHT_MODELS[pairing.model].connect(connection, {
        wasOff: isOff,
        onChange: handleReadings,
      });
      active = {connection, driver};
      await enqueue(followRide);
    },
    onStatusChange(linkStatus) {
      if (linkStatus !== 'connected') {
        active = null;
      }
      onStatusChange({linkStatus});
    },
  });

  return {
    apply(setting) {
      if (rideSetting !== null) {
        rideSetting = setting;
      }
      return enqueue(driver => driver.apply(setting));
    },
    setRideSetting(setting) {
      rideSetting = setting;
      link.reconnect();
      enqueueUnattended(followRide);
    },
    refresh: () => enqueueUnattended(driver => driver.refresh()),
    close: () => enqueueTask(async () => link.close()),
  };
}
