import {createLiveMetrics} from './metrics';
import type {
  PowerSource,
  RideEvent,
  RiderProfile,
  TrackPoint,
} from './metrics/types';
import type {LogEntry} from './pointLog';
import {
  breakTrackLine,
  EMPTY_TRACK_LINE,
  extendTrackLine,
  type TrackLine,
} from './trackLine';

/** A live value older than this is unknown, as in a tunnel. */
const STALE_VALUE_MS = 5000;
const NO_POWER = {sumW: 0, count: 0};

export interface LiveLap {
  /** Starts at 1. */
  number: number;
  durationS: number;
  distanceM: number;
  avgPowerW: number | null;
}

export interface RideFigures {
  /** Excludes pauses. Not rounded. */
  timerS: number;
  distanceM: number;
  elevGainM: number;
  altM: number | null;
  /** Null while paused or without a recent sample, like `powerW`. */
  speedMs: number | null;
  powerW: number | null;
  /** Mean of the live power values; null before the first one. */
  avgPowerW: number | null;
  powerSource: PowerSource;
  currentLap: LiveLap;
  previousLap: LiveLap | null;
  line: TrackLine;
  events: readonly RideEvent[];
}

/** The state that follows from a ride's log entries, whether they are new or read from disk. */
export interface RideProgress {
  apply(entry: LogEntry): void;
  getFigures(timeMs: number): RideFigures;
  getPoints(): readonly TrackPoint[];
  getEvents(): readonly RideEvent[];
  isTimerRunning(): boolean;
  /** The timestamp of the latest point or event. */
  getLatestTimeMs(): number;
}

export function createRideProgress(profile: RiderProfile): RideProgress {
  const liveMetrics = createLiveMetrics(profile);
  const points: TrackPoint[] = [];
  let events: readonly RideEvent[] = [];
  let line = EMPTY_TRACK_LINE;
  let completedTimerMs = 0;
  let resumeTimeMs: number | null = null;
  let latestTimeMs = 0;
  let speedTimeMs = -Infinity;
  let powerTimeMs = -Infinity;
  let power = NO_POWER;
  let lapStart = {number: 1, timerS: 0, distanceM: 0, power};
  let previousLap: LiveLap | null = null;

  function getTimerS(timeMs: number): number {
    const runningMs = Math.max(0, timeMs - (resumeTimeMs ?? timeMs));
    return (completedTimerMs + runningMs) / 1000;
  }

  function getAvgPowerW(startPower: typeof power): number | null {
    const count = power.count - startPower.count;
    return count > 0 ? (power.sumW - startPower.sumW) / count : null;
  }

  function getLap(timerS: number, distanceM: number): LiveLap {
    return {
      number: lapStart.number,
      durationS: timerS - lapStart.timerS,
      distanceM: distanceM - lapStart.distanceM,
      avgPowerW: getAvgPowerW(lapStart.power),
    };
  }

  function startSegment() {
    liveMetrics.startSegment();
    line = breakTrackLine(line);
  }

  function addPoint(point: TrackPoint) {
    const {timestampMs, lat, lon} = point;
    points.push(point);
    liveMetrics.addPoint(point);
    latestTimeMs = Math.max(latestTimeMs, timestampMs);
    if (lat !== null && lon !== null) {
      line = extendTrackLine(line, {lat, lon});
    }
    if (lat !== null || point.speedMs !== null) {
      speedTimeMs = timestampMs;
    }
    if (speedTimeMs === timestampMs || point.powerW !== null) {
      powerTimeMs = timestampMs;
      const {powerW} = liveMetrics.getSnapshot();
      power = {sumW: power.sumW + powerW, count: power.count + 1};
    }
  }

  function addEvent(event: RideEvent) {
    const timerS = getTimerS(event.timestampMs);
    events = [...events, event];
    latestTimeMs = Math.max(latestTimeMs, event.timestampMs);
    if (event.type === 'resume') {
      resumeTimeMs = event.timestampMs;
      startSegment();
    } else if (event.type === 'pause') {
      completedTimerMs = Math.round(timerS * 1000);
      resumeTimeMs = null;
      speedTimeMs = -Infinity;
      powerTimeMs = -Infinity;
    } else if (event.type === 'lap') {
      const {distanceM} = liveMetrics.getSnapshot();
      previousLap = getLap(timerS, distanceM);
      lapStart = {number: lapStart.number + 1, timerS, distanceM, power};
    }
  }

  return {
    apply(entry) {
      if (entry.kind === 'point') {
        addPoint(entry.point);
      } else if (entry.kind === 'event') {
        addEvent(entry.event);
      } else if (entry.kind === 'positionJump') {
        startSegment();
      }
    },
    getFigures(timeMs) {
      const live = liveMetrics.getSnapshot();
      const timerS = getTimerS(timeMs);
      return {
        timerS,
        distanceM: live.distanceM,
        elevGainM: live.elevGainM,
        altM: live.altM,
        speedMs: timeMs - speedTimeMs > STALE_VALUE_MS ? null : live.speedMs,
        powerW: timeMs - powerTimeMs > STALE_VALUE_MS ? null : live.powerW,
        avgPowerW: getAvgPowerW(NO_POWER),
        powerSource: live.powerSource,
        currentLap: getLap(timerS, live.distanceM),
        previousLap,
        line,
        events,
      };
    },
    getPoints: () => points,
    getEvents: () => events,
    isTimerRunning: () => resumeTimeMs !== null,
    getLatestTimeMs: () => latestTimeMs,
  };
}
