import {setImmediate as flushPromises} from 'node:timers/promises';
import {createFakeClock} from '../../../dev/fakes/clock';
import {
  createFakePlatform,
  type FakePlatform,
} from '../../../dev/fakes/createFakePlatform';
import {createFakeFileSystem} from '../../../dev/fakes/files';
import {createFakeNetwork} from '../../../dev/fakes/network';
import {createMemoryStorage} from '../../../dev/fakes/storage';
import {waitUntil} from '../../../dev/stack/waitUntil';
import {
  type AppServices,
  createAppServices,
} from '../../../src/core/createAppServices';
import type {Credentials} from '../../../src/services/session';
import type {UploadItem} from '../../../src/services/uploads/types';
import {type MountedDisk, mountDisk} from './disk';
import {startProxy, type TcpProxy} from './proxy';

const START_MS = Date.parse('2026-06-01T08:00:00Z');

interface RunningApp {
  disk: MountedDisk;
  platform: FakePlatform;
  services: AppServices;
}

/** The app's real services on fake hardware, with a proxy of their own to the API. */
export interface Phone {
  /** Replaced by `restart`. */
  app: RunningApp;
  proxy: TcpProxy;
  userId: string;
  getUploads(): UploadItem[];
  setOnline(isOnline: boolean): void;
  /** Kills the app and launches it again. */
  restart(): Promise<void>;
  /** Pulls to refresh until the upload queue is empty. Rejects if an item has failed. */
  sync(): Promise<void>;
  stop(): Promise<void>;
}

export async function startPhone(
  apiUrl: string,
  {userId, token}: Credentials,
): Promise<Phone> {
  const proxy = await startProxy(apiUrl);
  const disk = {files: createFakeFileSystem(), storage: createMemoryStorage()};
  const hardware = {
    clock: createFakeClock(START_MS),
    network: createFakeNetwork(),
    secureStorage: createMemoryStorage(),
  };

  async function launchApp(): Promise<RunningApp> {
    const mountedDisk = mountDisk(disk);
    const {files, storage} = mountedDisk;
    const platform = createFakePlatform({...hardware, files, storage});
    const services = createAppServices({platform, apiBaseUrl: proxy.url});
    await flushPromises();
    return {disk: mountedDisk, platform, services};
  }

  function killApp(): void {
    phone.app.disk.kill();
    phone.app.services.stop();
    proxy.closeConnections();
  }

  async function retryUploads(): Promise<boolean> {
    const failedItem = phone.getUploads().find(item => item.errorText);
    if (failedItem) {
      throw new Error(`${failedItem.label} failed: ${failedItem.errorText}`);
    }
    phone.app.services.uploadQueue.retryPending();
    return phone.getUploads().length === 0;
  }

  const phone: Phone = {
    app: await launchApp(),
    proxy,
    userId,
    getUploads: () => phone.app.services.store.getState().uploads.items,
    setOnline(isOnline) {
      proxy.setAvailable(isOnline);
      hardware.network.setOnline(isOnline);
    },
    async restart() {
      killApp();
      phone.app = await launchApp();
    },
    async sync() {
      await waitUntil('an empty upload queue', retryUploads);
    },
    async stop() {
      killApp();
      await proxy.stop();
    },
  };
  await phone.app.services.session.signIn({userId, token});
  return phone;
}
