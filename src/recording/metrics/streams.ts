import {calculateOffsetM} from '../../utils/geo';
import {calculateAscent, calculateGrade} from './altitude';
import type {AltitudeSettings} from './altitude';
import {estimatePowerStream} from './power';
import type {Segment} from './segments';
import {
  extractSeries,
  fillMissing,
  interpolate,
  resample,
  smooth,
} from './series';
import type {Series} from './series';
import type {RiderProfile, TrackPoint} from './types';

export const POSITION_WINDOW_S = 5;

/** One sample per second of timer time. Only `hr` and `cadence` can hold NaN. */
export interface RideStreams {
  timeMs: Float64Array;
  speedMs: Float64Array;
  ascentM: Float64Array;
  hr: Float64Array;
  cadence: Float64Array;
  powerW: Float64Array;
}

export interface SegmentCalculation {
  streams: RideStreams;
  /** Integer watts for each of the segment's points. */
  pointPowerW: number[];
  measuredPowerS: number;
}

export function calculateSegment(
  segment: Segment,
  profile: RiderProfile,
  settings: AltitudeSettings,
): SegmentCalculation {
  const {points, startMs, sampleCount} = segment;
  const resampleField = (field: keyof TrackPoint) =>
    resample(extractSeries(points, field), startMs, sampleCount);

  const speedMs = calculateSpeed(segment, resampleField('speedMs'));
  const altM = interpolate(extractSeries(points, 'altM'), startMs, sampleCount);
  const estimatedPowerW = estimatePowerStream(
    speedMs,
    calculateGrade(altM, speedMs, settings),
    profile,
  );
  const measuredPowerW = resampleField('powerW');
  const bestPowerW = fillMissing(measuredPowerW, estimatedPowerW);
  const pointPowerW = points.map(({timestampMs, powerW}) => {
    const index = Math.round((timestampMs - startMs) / 1000);
    return Math.round(powerW ?? bestPowerW[Math.min(index, sampleCount - 1)]!);
  });
  // The server sees only the uploaded integers, so the totals start from them here too.
  const uploadedPowerW = resample(
    {timesMs: points.map(point => point.timestampMs), values: pointPowerW},
    startMs,
    sampleCount,
  );

  return {
    streams: {
      timeMs: speedMs.map((_, index) => startMs + index * 1000),
      speedMs,
      ascentM: calculateAscent(altM, settings),
      hr: resampleField('hr'),
      cadence: resampleField('cadence'),
      powerW: fillMissing(uploadedPowerW, estimatedPowerW),
    },
    pointPowerW,
    measuredPowerS: measuredPowerW.filter(value => !Number.isNaN(value)).length,
  };
}

export function concatenateStreams(parts: readonly RideStreams[]): RideStreams {
  const sampleCount = parts.reduce((sum, part) => sum + part.timeMs.length, 0);

  function concatenateField(field: keyof RideStreams): Float64Array {
    const values = new Float64Array(sampleCount);
    let offset = 0;
    for (const part of parts) {
      values.set(part[field], offset);
      offset += part[field].length;
    }
    return values;
  }

  return {
    timeMs: concatenateField('timeMs'),
    speedMs: concatenateField('speedMs'),
    ascentM: concatenateField('ascentM'),
    hr: concatenateField('hr'),
    cadence: concatenateField('cadence'),
    powerW: concatenateField('powerW'),
  };
}

function calculateSpeed(
  segment: Segment,
  reportedSpeedMs: Float64Array,
): Float64Array {
  return reportedSpeedMs.includes(NaN)
    ? fillMissing(reportedSpeedMs, deriveSpeed(segment))
    : reportedSpeedMs;
}

/**
 * Joins fixes with straight lines, which also bridges tunnels. The step vectors are averaged before
 * their length is taken, so that position noise cancels.
 */
function deriveSpeed({points, startMs, sampleCount}: Segment): Float64Array {
  // One extra position closes the step of the last sample.
  const positionCount = sampleCount + 1;
  const lats = interpolate(
    extractSeries(points, 'lat'),
    startMs,
    positionCount,
  );
  const lons = interpolate(
    unwrapLongitudes(extractSeries(points, 'lon')),
    startMs,
    positionCount,
  );
  const eastStepsM = new Float64Array(sampleCount);
  const northStepsM = new Float64Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    const {eastM, northM} = calculateOffsetM(
      {lat: lats[index]!, lon: lons[index]!},
      {lat: lats[index + 1]!, lon: lons[index + 1]!},
    );
    eastStepsM[index] = eastM;
    northStepsM[index] = northM;
  }
  const northSpeedsMs = smooth(northStepsM, POSITION_WINDOW_S);
  return smooth(eastStepsM, POSITION_WINDOW_S).map(
    (eastSpeedMs, index) => Math.hypot(eastSpeedMs, northSpeedsMs[index]!) || 0,
  );
}

/** Removes the 360° step at the antimeridian. */
function unwrapLongitudes({timesMs, values}: Series): Series {
  return {
    timesMs,
    values: values.map(lon => lon - 360 * Math.round((lon - values[0]!) / 360)),
  };
}
