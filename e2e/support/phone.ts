import type {Page} from '@playwright/test';
import {PHONE_PATH} from '../../dev/preview/paths';
import type {PhoneHandle} from '../../dev/preview/phone/phoneHandle';
import {
  type GpsSignal,
  SETTINGS_STORAGE_KEY,
  type SimulatorSettings,
} from '../../dev/preview/phone/settings';
import type {LocationFix} from '../../src/platform/location';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/platform/permissions';
import {TEXT_SCALE} from './variant';

const INITIAL_SETTINGS: Partial<SimulatorSettings> = {
  permissions: {
    location: 'granted',
    backgroundLocation: 'granted',
    notifications: 'granted',
    bluetooth: 'granted',
    camera: 'granted',
  },
  textScale: TEXT_SCALE,
};

/** Controls the simulated phone in `page`. Settings survive `restartApp`. */
export class Phone {
  constructor(private readonly page: Page) {}

  /** Starts the app. The defaults: online, every permission granted, the rider moving in real time. */
  async open(settings: Partial<SimulatorSettings> = {}): Promise<void> {
    await this.page.addInitScript(
      ({key, json}) =>
        localStorage.setItem(key, localStorage.getItem(key) ?? json),
      {
        key: SETTINGS_STORAGE_KEY,
        json: JSON.stringify({...INITIAL_SETTINGS, ...settings}),
      },
    );
    await this.page.goto(PHONE_PATH);
    await this.waitForApp();
  }

  /** Kills the app without warning and starts it again. */
  async restartApp(): Promise<void> {
    await this.page.reload();
    await this.waitForApp();
  }

  /** Runs `callback` in the page with the fakes, the app's services and the simulator. */
  async evaluate<Result, Argument = undefined>(
    callback: (
      phone: PhoneHandle,
      argument: Argument,
    ) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const handle = await this.page.evaluateHandle(() => window.phone);
    // Playwright's parameter type unwraps handles, which a generic `Argument` cannot express.
    return handle.evaluate<Result, unknown>(
      callback as (phone: PhoneHandle, argument: unknown) => Result,
      argument,
    );
  }

  updateSettings(changes: Partial<SimulatorSettings>): Promise<void> {
    return this.evaluate(
      ({simulator}, value) => simulator.updateSettings(value),
      changes,
    );
  }

  /** Fast-forwards the clock and the rider by `durationS`, with one fix a second. */
  ride(durationS: number): Promise<void> {
    return this.evaluate(
      ({simulator}, value) => simulator.fastForward(value),
      durationS,
    );
  }

  /** Delivers `fixes` instead of the rider's as time passes; follow it with `ride`. */
  replayFixes(fixes: LocationFix[]): Promise<void> {
    return this.evaluate(
      ({simulator}, value) => simulator.replayFixes(value),
      fixes,
    );
  }

  setPermission(name: PermissionName, status: PermissionStatus): Promise<void> {
    return this.evaluate(
      ({simulator}, value) => simulator.setPermission(value.name, value.status),
      {name, status},
    );
  }

  setBackground(isInBackground: boolean): Promise<void> {
    return this.updateSettings({isInBackground});
  }

  setGpsSignal(gpsSignal: GpsSignal): Promise<void> {
    return this.updateSettings({gpsSignal});
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.updateSettings({isOnline});
  }

  setRiderMoving(isRiderMoving: boolean): Promise<void> {
    return this.updateSettings({isRiderMoving});
  }

  setStorageFull(isStorageFull: boolean): Promise<void> {
    return this.updateSettings({isStorageFull});
  }

  private async waitForApp(): Promise<void> {
    await this.page.waitForFunction(
      () =>
        'phone' in window &&
        window.phone.services.session.getState().status !== 'loading',
      undefined,
      {timeout: 60_000},
    );
  }
}
