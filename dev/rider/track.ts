import type {LatLon} from '../../src/platform/map';
import {
  calculateBearingDeg,
  calculateCumulativeDistancesM,
  decodePolyline,
  findSegmentIndex,
  interpolatePosition,
} from '../../src/utils/geo';
import trackData from './tracks.json';

const DEFAULT_ALTITUDE_M = 455;
const CLOSED_TRACK_TOLERANCE_DEG = 1e-4;
/** The share of each altitude change that follows a cosine ramp; the rest is linear. */
const RAMP_WEIGHT = 0.4;

export interface Track {
  positions: LatLon[];
  distancesM: number[];
  lengthM: number;
  /** A closed track repeats; an open one ends at its last position. */
  isClosed: boolean;
  /** `[distanceM, altM]` control points in ascending order of distance. */
  altitudeProfile: number[][];
}

export interface TrackPosition extends LatLon {
  altM: number;
  headingDeg: number;
}

export function createTrack(
  positions: LatLon[],
  altitudeProfile: number[][] = [[0, DEFAULT_ALTITUDE_M]],
): Track {
  const [first, last] = [positions[0], positions.at(-1)];
  if (first === undefined || last === undefined || positions.length < 2) {
    throw new Error(`A track needs 2 positions, got ${positions.length}`);
  }
  const distancesM = calculateCumulativeDistancesM(positions);
  return {
    positions,
    distancesM,
    lengthM: distancesM.at(-1) ?? 0,
    isClosed:
      Math.hypot(first.lat - last.lat, first.lon - last.lon) <
      CLOSED_TRACK_TOLERANCE_DEG,
    altitudeProfile,
  };
}

function loadTrack(name: keyof typeof trackData): Track {
  const {polyline, altitudeProfile} = trackData[name];
  return createTrack(decodePolyline(polyline), altitudeProfile);
}

/**
 * Loops from Vaduz on OpenStreetMap roads (ODbL). Altitudes are synthetic:
 * interpolated between the approximate heights of the villages on the way.
 */
export const TRACKS = {
  /** Flat, along the Rhine. */
  valley: loadTrack('valley'),
  /** One 150 m hill, at Schellenberg. */
  hills: loadTrack('hills'),
  /** One 400 m climb, to Triesenberg. */
  mountain: loadTrack('mountain'),
};

export function getTrackPosition(
  track: Track,
  totalDistanceM: number,
): TrackPosition {
  const distanceM = track.isClosed
    ? totalDistanceM % track.lengthM
    : Math.min(totalDistanceM, track.lengthM);
  const index = findSegmentIndex(track.distancesM, distanceM);
  const [from, to] = track.positions.slice(index, index + 2) as [
    LatLon,
    LatLon,
  ];
  const [fromM = 0, toM = 0] = track.distancesM.slice(index, index + 2);
  return {
    ...interpolatePosition(from, to, (distanceM - fromM) / (toM - fromM || 1)),
    altM: interpolateAltitudeM(track.altitudeProfile, distanceM),
    headingDeg: calculateBearingDeg(from, to),
  };
}

function interpolateAltitudeM(profile: number[][], distanceM: number): number {
  const index = profile.findLastIndex(([startM = 0]) => startM <= distanceM);
  const [fromM = 0, fromAltM = 0] = profile[index] ?? [];
  const [toM = Infinity, toAltM = fromAltM] = profile[index + 1] ?? [];
  const fraction = (distanceM - fromM) / (toM - fromM);
  const ramp = (1 - Math.cos(Math.PI * fraction)) / 2;
  const weight = RAMP_WEIGHT * ramp + (1 - RAMP_WEIGHT) * fraction;
  return fromAltM + (toAltM - fromAltM) * weight;
}
