import {calculateOffsetM} from '../../utils/geo';
import {
  ALTITUDE_SETTINGS,
  createAscentCounter,
  createTrailingGrade,
} from './altitude';
import {hasPosition} from './fixFilter';
import {estimatePowerW, SPEED_WINDOW_S} from './power';
import {blend, createTrailingAverage, MAX_GAP_MS, MAX_HOLD_MS} from './series';
import {POSITION_WINDOW_S} from './streams';
import type {PowerSource, RiderProfile, TrackPoint} from './types';
import {getPowerZoneIndex} from './zones';

const LIVE_GRADE_DISTANCE_M = 100;

export interface LiveSnapshot {
  distanceM: number;
  elevGainM: number;
  speedMs: number;
  /** Smoothed; null until a fix has an altitude. */
  altM: number | null;
  powerW: number;
  powerSource: PowerSource;
  powerZoneIndex: number;
}

export interface LiveMetrics {
  /** Takes accepted fixes and sensor-only points, in time order. */
  addPoint(point: TrackPoint): void;
  /** Keeps the next point from being joined to the last one, as after a pause. */
  startSegment(): void;
  getSnapshot(): LiveSnapshot;
}

/** Running values on trailing windows. The cost of a point does not grow with the ride. */
export function createLiveMetrics(profile: RiderProfile): LiveMetrics {
  let segment = createSegmentState();
  let distanceM = 0;
  let elevGainM = 0;
  let smoothedAltM: number | null = null;

  function addSample(speedMs: number, altM: number | null): void {
    distanceM += speedMs;
    if (altM !== null) {
      elevGainM += segment.countAscent(segment.averageAscentAltitude(altM));
      smoothedAltM = segment.averageGradeAltitude(altM);
      segment.grade = segment.updateGrade(distanceM, smoothedAltM);
    }
    const averageSpeedMs = segment.averageSpeed(speedMs);
    const accelerationMs2 =
      averageSpeedMs - (segment.averageSpeedMs ?? averageSpeedMs);
    segment.speedMs = speedMs;
    segment.averageSpeedMs = averageSpeedMs;
    segment.estimatedPowerW = estimatePowerW(
      averageSpeedMs,
      segment.grade,
      accelerationMs2,
      profile,
    );
  }

  /** Adds a sample for each whole second of the segment between the two points. */
  function addStep(from: TrackPoint, to: TrackPoint): void {
    const gapMs = to.timestampMs - from.timestampMs;
    const {eastM, northM} =
      hasPosition(from) && hasPosition(to)
        ? calculateOffsetM(from, to)
        : {eastM: 0, northM: 0};
    while (segment.sampleTimeMs + 1000 <= to.timestampMs) {
      segment.sampleTimeMs += 1000;
      const fraction = (segment.sampleTimeMs - from.timestampMs) / gapMs;
      const derivedSpeedMs = Math.hypot(
        segment.averageEastSpeed((eastM * 1000) / gapMs),
        segment.averageNorthSpeed((northM * 1000) / gapMs),
      );
      const reportedSpeedMs =
        gapMs <= MAX_GAP_MS
          ? blendKnown(from.speedMs, to.speedMs, fraction)
          : null;
      addSample(
        reportedSpeedMs ?? derivedSpeedMs,
        blendKnown(from.altM, to.altM, fraction) ?? to.altM ?? from.altM,
      );
    }
  }

  return {
    addPoint(point) {
      if (point.powerW !== null) {
        segment.powerPoint = point;
      } else if (
        point.timestampMs - (segment.powerPoint?.timestampMs ?? 0) >
        MAX_HOLD_MS
      ) {
        segment.powerPoint = null;
      }
      if (point.speedMs === null && !hasPosition(point)) {
        return;
      }
      if (segment.motionPoint) {
        addStep(segment.motionPoint, point);
      } else {
        segment.sampleTimeMs = point.timestampMs;
      }
      segment.motionPoint = point;
    },

    startSegment() {
      segment = createSegmentState();
    },

    getSnapshot() {
      const powerW = segment.powerPoint?.powerW ?? segment.estimatedPowerW;
      return {
        distanceM,
        elevGainM,
        speedMs: segment.motionPoint?.speedMs ?? segment.speedMs,
        altM: smoothedAltM,
        powerW,
        powerSource: segment.powerPoint ? 'measured' : 'estimated',
        powerZoneIndex: getPowerZoneIndex(powerW, profile.ftpW),
      };
    },
  };
}

function createSegmentState() {
  const settings = ALTITUDE_SETTINGS.gps;
  return {
    /** The last point with a position or a speed. */
    motionPoint: null as TrackPoint | null,
    /** The last point with a meter reading, until it expires. */
    powerPoint: null as TrackPoint | null,
    sampleTimeMs: 0,
    speedMs: 0,
    averageSpeedMs: null as number | null,
    grade: 0,
    estimatedPowerW: 0,
    averageSpeed: createTrailingAverage(SPEED_WINDOW_S),
    averageEastSpeed: createTrailingAverage(POSITION_WINDOW_S),
    averageNorthSpeed: createTrailingAverage(POSITION_WINDOW_S),
    averageAscentAltitude: createTrailingAverage(settings.ascentWindowS),
    averageGradeAltitude: createTrailingAverage(settings.gradeWindowS),
    countAscent: createAscentCounter(settings),
    updateGrade: createTrailingGrade(LIVE_GRADE_DISTANCE_M),
  };
}

function blendKnown(
  from: number | null,
  to: number | null,
  fraction: number,
): number | null {
  return from === null || to === null ? null : blend(from, to, fraction);
}
