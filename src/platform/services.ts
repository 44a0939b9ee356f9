import type {ForegroundService, KeepAwake} from './background';
import type {Billing} from './billing';
import type {BleTransport} from './bluetooth';
import type {CameraView} from './camera';
import type {Clock} from './clock';
import type {Haptics, Notifications, Speech} from './cues';
import type {FilePicker, FileSystem} from './files';
import type {LocationProvider} from './location';
import type {MapRenderer} from './map';
import type {NetworkStatus} from './network';
import type {Permissions} from './permissions';
import type {Sharing, VideoView, ViewCapture} from './sharing';
import type {KeyValueStorage} from './storage';

/** Every phone capability. `index.js` passes native adapters; `dev/` passes fakes. */
export interface PlatformServices {
  billing: Billing;
  bluetooth: BleTransport;
  CameraView: CameraView;
  clock: Clock;
  filePicker: FilePicker;
  files: FileSystem;
  foregroundService: ForegroundService;
  haptics: Haptics;
  keepAwake: KeepAwake;
  location: LocationProvider;
  map: MapRenderer;
  network: NetworkStatus;
  notifications: Notifications;
  permissions: Permissions;
  secureStorage: KeyValueStorage;
  sharing: Sharing;
  speech: Speech;
  storage: KeyValueStorage;
  VideoView: VideoView;
  viewCapture: ViewCapture;
}
