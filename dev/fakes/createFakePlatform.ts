import type {PlatformServices} from '../../src/platform/services';
import {
  createFakeForegroundService,
  createFakeKeepAwake,
  type FakeForegroundService,
  type FakeKeepAwake,
} from './background';
import {createFakeBilling, type FakeBilling} from './billing';
import {createFakeBluetooth, type FakeBluetooth} from './bluetooth';
import {createFakeCamera, type FakeCamera} from './camera';
import {createFakeClock, type FakeClock} from './clock';
import {
  createFakeHaptics,
  createFakeNotifications,
  createFakeSpeech,
  type FakeNotifications,
} from './cues';
import {createEventLog, type EventLog} from './eventLog';
import {createFakeFilePicker, type FakeFilePicker} from './filePicker';
import {createFakeFileSystem, type FakeFileSystem} from './files';
import {createFakeLocation, type FakeLocationProvider} from './location';
import {createFakeNetwork, type FakeNetwork} from './network';
import {createFakePermissions, type FakePermissions} from './permissions';
import {
  createFakeSharing,
  createFakeViewCapture,
  type FakeSharing,
} from './sharing';
import {createMemoryStorage} from './storage';
import {fakeMapRenderer, FakeVideoView} from './views';

/** `PlatformServices` with the controls of each fake. */
export interface FakePlatform extends PlatformServices {
  billing: FakeBilling;
  bluetooth: FakeBluetooth;
  camera: FakeCamera;
  clock: FakeClock;
  eventLog: EventLog;
  filePicker: FakeFilePicker;
  files: FakeFileSystem;
  foregroundService: FakeForegroundService;
  keepAwake: FakeKeepAwake;
  location: FakeLocationProvider;
  network: FakeNetwork;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  sharing: FakeSharing;
}

/**
 * Creates an online phone with every permission granted and a stopped clock.
 * Passing another platform's `files`, `storage` and `secureStorage` simulates a restart.
 */
export function createFakePlatform(
  overrides: Partial<FakePlatform> = {},
): FakePlatform {
  const eventLog = createEventLog();
  const files = overrides.files ?? createFakeFileSystem();
  const camera = createFakeCamera(files);
  return {
    billing: createFakeBilling(),
    bluetooth: createFakeBluetooth(),
    camera,
    CameraView: camera.View,
    clock: createFakeClock(),
    eventLog,
    filePicker: createFakeFilePicker(files),
    files,
    foregroundService: createFakeForegroundService(eventLog),
    haptics: createFakeHaptics(eventLog),
    keepAwake: createFakeKeepAwake(),
    location: createFakeLocation(),
    map: fakeMapRenderer,
    network: createFakeNetwork(),
    notifications: createFakeNotifications(eventLog),
    permissions: createFakePermissions(eventLog),
    secureStorage: createMemoryStorage(),
    sharing: createFakeSharing(eventLog),
    speech: createFakeSpeech(eventLog),
    storage: createMemoryStorage(),
    VideoView: FakeVideoView,
    viewCapture: createFakeViewCapture(files),
    ...overrides,
  };
}
