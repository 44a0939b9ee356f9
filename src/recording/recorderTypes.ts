import type {PlatformServices} from '../platform/services';
import type {Unsubscribe} from '../platform/types';
import type {Session} from '../services/session';
import type {RideMarker, RideSnapshot} from './activeRide';
import type {FinishedRide} from './finishedRide';
import type {GpsSnapshot} from './gpsMonitor';
import type {RiderProfile} from './metrics/types';
import type {RideOptions} from './pointLog';
import type {RecordingState} from './recordingSlice';
import type {SensorReadings, SensorSource} from './sensorSource';

export interface RecorderSnapshot {
  /** Null until Start, and again once the ride is saved or discarded. */
  ride: RideSnapshot | null;
  gps: GpsSnapshot;
  sensors: SensorReadings;
  /** After `failed`, the stopped ride is kept and `save` can be called again. */
  saveState: 'idle' | 'saving' | 'failed';
  /** True when Android refused the foreground service, so locking the screen may stop the fixes. */
  hasForegroundServiceError: boolean;
}

/** A command that does not apply to the current status has no effect. */
export interface Recorder {
  /** Returns the same object until the next notification of the listeners. */
  getSnapshot(): RecorderSnapshot;
  /** Calls `listener` after every fix, sensor reading and command, and once a second. */
  subscribe(listener: () => void): Unsubscribe;
  /** Keeps `gps` and `sensors` current without a ride. A ride needs no such subscription. */
  monitorInputs(): Unsubscribe;
  /** Starts a ride for the signed-in user, unless that user has one already. */
  start(profile: RiderProfile, options?: RideOptions): Promise<void>;
  pause(): void;
  /** Also continues an interrupted ride. */
  resume(): void;
  /** Logs a lap or a workout step at the current time. */
  addMarker(marker: RideMarker): void;
  /**
   * Stops the ride and resolves to its id, or to null if it was not saved. `onSaved` runs before
   * the snapshot loses the ride, so that a screen can leave without rendering that state.
   */
  save(onSaved?: (rideId: string) => void): Promise<string | null>;
  discard(): Promise<void>;
  /** Ends the timer and all subscriptions. A ride's log stays on disk. */
  dispose(): void;
}

export interface RecorderDependencies {
  platform: Pick<
    PlatformServices,
    'clock' | 'files' | 'foregroundService' | 'location'
  >;
  session: Pick<Session, 'getState' | 'subscribe'>;
  store: {getState(): {recording: RecordingState}};
  sensors?: SensorSource;
  /** Must be idempotent per ride id, and resolve only once the ride is on disk. */
  onRideFinished(finishedRide: FinishedRide): Promise<void>;
}
