import type {LatLon} from '../../platform/map';
import {ALTITUDE_SETTINGS} from './altitude';
import {hasPosition} from './fixFilter';
import {splitSegments} from './segments';
import {calculateSegment, concatenateStreams} from './streams';
import {summarizeRide} from './summary';
import type {
  AltitudeSource,
  PowerSource,
  RideEvent,
  RideMetrics,
  RiderProfile,
  TrackPoint,
} from './types';

export interface RideInput {
  /** In time order. */
  points: readonly TrackPoint[];
  events: readonly RideEvent[];
  profile: RiderProfile;
  altitudeSource: AltitudeSource;
}

export interface RideCalculation {
  metrics: RideMetrics;
  /** The `powerW` to upload with each input point: the meter's, or else an estimate. */
  pointPowerW: Uint16Array;
  /** `measured` when a meter covers more than half of the timer time. */
  powerSource: PowerSource;
  /** The map line, split at pauses and GPS discontinuities. */
  routeSegments: LatLon[][];
}

/** The final calculation. contracts/ride-metrics.json pins it to the server's implementation. */
export function calculateRide({
  points,
  events,
  profile,
  altitudeSource,
}: RideInput): RideCalculation {
  const segments = splitSegments(points, events);
  const pointPowerW = new Uint16Array(points.map(point => point.powerW ?? 0));
  let measuredPowerS = 0;
  const segmentStreams = segments.map(segment => {
    const result = calculateSegment(
      segment,
      profile,
      ALTITUDE_SETTINGS[altitudeSource],
    );
    pointPowerW.set(result.pointPowerW, segment.firstPointIndex);
    measuredPowerS += result.measuredPowerS;
    return result.streams;
  });
  const metrics = summarizeRide(
    concatenateStreams(segmentStreams),
    events,
    profile,
  );

  return {
    metrics,
    pointPowerW,
    powerSource:
      measuredPowerS > metrics.durationS / 2 ? 'measured' : 'estimated',
    routeSegments: segments
      .map(segment =>
        segment.points.filter(hasPosition).map(({lat, lon}) => ({lat, lon})),
      )
      .filter(positions => positions.length > 0),
  };
}
