import type {Clock} from '../platform/clock';
import type {FileSystem} from '../platform/files';
import type {LocationFix} from '../platform/location';
import {createMotionDetector, type Motion} from './autoPause';
import type {RideEvent} from './metrics/types';
import {
  createLogWriter,
  type LogEntry,
  type RideHeader,
  type RideLog,
} from './pointLog';
import {
  createRideProgress,
  type RideFigures,
  type RideProgress,
} from './rideProgress';
import {hasReading, isPedalling, type SensorReadings} from './sensorSource';

const FLUSH_INTERVAL_MS = 3000;
/** Without a fix for this long, sensor readings become points of their own. */
const FIX_TIMEOUT_MS = 2000;
/** Just under a second, so that timer jitter skips no sample. */
const MIN_SENSOR_INTERVAL_MS = 900;

export type RideStatus =
  | 'recording'
  | 'paused'
  | 'autoPaused'
  /** Read from disk after the app was killed; the rider has yet to resume or save it. */
  | 'interrupted'
  | 'stopped';

export interface RideSnapshot extends RideHeader, RideFigures {
  status: RideStatus;
  /** True while writes fail and the newest points exist only in memory. */
  hasStorageError: boolean;
}

type WithoutTimestamp<Event> = Event extends unknown
  ? Omit<Event, 'timestampMs'>
  : never;

/** An event that does not affect the timer. The recorder adds the timestamp. */
export type RideMarker =
  | {type: 'lap'}
  | WithoutTimestamp<Exclude<RideEvent, {type: 'pause' | 'resume' | 'lap'}>>;

export interface ActiveRide {
  header: RideHeader;
  progress: RideProgress;
  getStatus(): RideStatus;
  getSnapshot(): RideSnapshot;
  addFix(fix: LocationFix, isJump: boolean): void;
  /** Samples the sensors and writes the log when either is due. */
  update(): void;
  pause(): void;
  resume(): void;
  addMarker(marker: RideMarker): void;
  stop(): void;
  /** Never rejects; a failure sets `hasStorageError`. */
  flush(): Promise<void>;
}

export interface ActiveRideDependencies {
  clock: Clock;
  files: FileSystem;
  getReadings(): SensorReadings;
  isAutoPauseEnabled(): boolean;
  onStorageErrorChange(): void;
}

/** Continues `log`, which has no entries for a new ride. The timer is stopped until `resume`. */
export function createActiveRide(
  {header, entries, nextSequence}: RideLog,
  dependencies: ActiveRideDependencies,
): ActiveRide {
  const {clock, files, getReadings} = dependencies;
  const progress = createRideProgress(header.profile);
  const writer = createLogWriter(files, header, nextSequence);
  const motionDetector = createMotionDetector();
  let status: RideStatus =
    entries.at(-1)?.kind === 'stop' ? 'stopped' : 'interrupted';
  let hasStorageError = false;
  let flushTimeMs = clock.getTimeMs();
  let fixTimeMs = -Infinity;
  let sensorTimeMs = -Infinity;
  let resumeTimeMs = header.startMs;

  function append(entry: LogEntry) {
    progress.apply(entry);
    writer.append(entry);
  }

  async function flush() {
    flushTimeMs = clock.getTimeMs();
    const hasFailed = await writer.flush().then(
      () => false,
      () => true,
    );
    if (hasFailed !== hasStorageError) {
      hasStorageError = hasFailed;
      dependencies.onStorageErrorChange();
    }
  }

  function appendEvent(event: WithoutTimestamp<RideEvent>, timeMs: number) {
    // Events stay in time order when the system clock is set back.
    const timestampMs = Math.max(timeMs, progress.getLatestTimeMs());
    append({kind: 'event', event: {...event, timestampMs}});
    void flush();
  }

  function setStatus(nextStatus: RideStatus, timeMs: number) {
    status = nextStatus;
    const shouldRun = status === 'recording';
    if (shouldRun !== progress.isTimerRunning()) {
      appendEvent({type: shouldRun ? 'resume' : 'pause'}, timeMs);
      resumeTimeMs = timeMs;
    }
  }

  function applyAutoPause(
    timestampMs: number,
    fix: LocationFix | null,
    readings: SensorReadings,
  ) {
    let motion: Motion = 'undecided';
    if (
      !dependencies.isAutoPauseEnabled() ||
      header.options.workoutId !== undefined ||
      isPedalling(readings)
    ) {
      motionDetector.reset();
      motion = 'moving';
    } else if (readings.wheelSpeedMs !== null) {
      motion = motionDetector.addSpeed(timestampMs, readings.wheelSpeedMs);
    } else if (fix !== null) {
      motion = motionDetector.addFix(fix);
    }
    if (motion !== 'undecided') {
      setStatus(motion === 'moving' ? 'recording' : 'autoPaused', timestampMs);
    }
  }

  function addSample(timestampMs: number, fix: LocationFix | null) {
    const readings = getReadings();
    const lastPoint = progress.getPoints().at(-1);
    const isInOrder =
      timestampMs >= resumeTimeMs &&
      timestampMs > (lastPoint?.timestampMs ?? -Infinity);
    if (!isInOrder || (status !== 'recording' && status !== 'autoPaused')) {
      return;
    }
    applyAutoPause(timestampMs, fix, readings);
    if (status === 'recording') {
      append({
        kind: 'point',
        point: {
          timestampMs,
          lat: fix?.lat ?? null,
          lon: fix?.lon ?? null,
          altM: fix?.altM ?? null,
          speedMs: readings.wheelSpeedMs ?? fix?.speedMs ?? null,
          hr: readings.hr,
          cadence: readings.cadence,
          powerW: readings.powerW,
        },
      });
    }
  }

  entries.forEach(entry => progress.apply(entry));
  // The time between the last logged entry and now was not recorded, so it is a pause.
  setStatus(status, progress.getLatestTimeMs());

  return {
    header,
    progress,
    getStatus: () => status,
    getSnapshot: () => ({
      ...header,
      ...progress.getFigures(clock.getTimeMs()),
      status,
      hasStorageError,
    }),
    addFix(fix, isJump) {
      fixTimeMs = clock.getTimeMs();
      if (isJump && status === 'recording') {
        append({kind: 'positionJump'});
      }
      addSample(fix.timestampMs, fix);
    },
    update() {
      const timeMs = clock.getTimeMs();
      if (
        timeMs - fixTimeMs >= FIX_TIMEOUT_MS &&
        timeMs - sensorTimeMs >= MIN_SENSOR_INTERVAL_MS &&
        hasReading(getReadings())
      ) {
        sensorTimeMs = timeMs;
        addSample(timeMs, null);
      }
      if (Math.abs(timeMs - flushTimeMs) >= FLUSH_INTERVAL_MS) {
        void flush();
      }
    },
    pause() {
      if (status === 'recording' || status === 'autoPaused') {
        setStatus('paused', clock.getTimeMs());
      }
    },
    resume() {
      if (status !== 'stopped') {
        motionDetector.reset();
        setStatus('recording', clock.getTimeMs());
      }
    },
    addMarker(marker) {
      if (status !== 'stopped') {
        appendEvent(marker, clock.getTimeMs());
      }
    },
    stop() {
      if (status !== 'stopped') {
        setStatus('stopped', clock.getTimeMs());
        append({kind: 'stop'});
      }
    },
    flush,
  };
}
