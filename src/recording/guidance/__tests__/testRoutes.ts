import {createTrack, simulateRide} from '../../../../dev/rider';
import {encodePolyline, offsetPosition} from '../../../utils/geo';

const ORIGIN = {lat: 47, lon: 9};

/** Each corner is `[eastM, northM]`. */
export function createPositions(...corners) {
  return corners.map(([eastM, northM]) =>
    offsetPosition(ORIGIN, eastM, northM),
  );
}

export function createFix(eastM, northM, values = {}) {
  return {
    ...offsetPosition(ORIGIN, eastM, northM),
    timestampMs: 0,
    accuracyM: 5,
    altM: null,
    speedMs: 8,
    headingDeg: 0,
    ...values,
  };
}

/** Noisy samples, one a second, up to the end of `positions`. */
export function ridePositions(positions, seed = 1) {
  const track = createTrack(positions);
  const durationS = Math.ceil(track.lengthM / 4);
  return simulateRide({
    track,
    seed,
    startMs: 0,
    durationS,
    noiseScale: 1.5,
  }).filter(({distanceM}) => distanceM <= track.lengthM);
}

/** 1 km north, then right and 1 km east. */
export const CORNER_POSITIONS = createPositions(
  [0, 0],
  [0, 1000],
  [1000, 1000],
);
export const CORNER_ROUTE = {
  name: 'Corner',
  preference: 'road',
  polyline: encodePolyline(CORNER_POSITIONS),
  turns: [
    {distanceM: 0, maneuver: 'depart', instruction: 'Head north'},
    {
      distanceM: 1000,
      maneuver: 'right',
      instruction: 'Turn right onto Main Street',
    },
    {distanceM: 2000, maneuver: 'arrive', instruction: 'Arrive at the finish'},
  ],
};
