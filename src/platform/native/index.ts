import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type {PlatformServices} from '../services';
import {billing} from './billing';
import {bluetooth} from './bluetooth/transport';
import {CameraView} from './camera/CameraView';
import {haptics, speech} from './cues';
import {filePicker} from './filePicker';
import {files} from './files';
import {createForegroundService} from './foregroundService';
import {location} from './location';
import {nativeMapRenderer} from './map';
import {createNetworkStatus} from './network';
import {notifications} from './notifications';
import {permissions} from './permissions';
import {sharing, viewCapture} from './sharing';
import {secureStorage, storage} from './storage';
import {VideoView} from './VideoView';

export {registerBackgroundTasks} from './foregroundService';

export function createNativePlatform(): PlatformServices {
  return {
    billing,
    bluetooth,
    CameraView,
    clock: {getTimeMs: Date.now},
    filePicker,
    files,
    foregroundService: createForegroundService(),
    haptics,
    keepAwake: {activate: activateKeepAwake, deactivate: deactivateKeepAwake},
    location,
    map: nativeMapRenderer,
    network: createNetworkStatus(),
    notifications,
    permissions,
    secureStorage,
    sharing,
    speech,
    storage,
    VideoView,
    viewCapture,
  };
}
