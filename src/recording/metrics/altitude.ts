import {calculatePrefixSums, smooth} from './series';
import type {AltitudeSource} from './types';

export interface AltitudeSettings {
  ascentWindowS: number;
  ascentThresholdM: number;
  /** A larger drop from the peak ends a rise. */
  maxDipM: number;
  gradeWindowS: number;
  gradeDistanceM: number;
}

export const ALTITUDE_SETTINGS: Record<AltitudeSource, AltitudeSettings> = {
  gps: {
    ascentWindowS: 30,
    ascentThresholdM: 10,
    maxDipM: 10,
    gradeWindowS: 10,
    gradeDistanceM: 300,
  },
  barometric: {
    ascentWindowS: 10,
    ascentThresholdM: 2,
    maxDipM: 0.5,
    gradeWindowS: 5,
    gradeDistanceM: 50,
  },
};

/**
 * Returns a function from the next smoothed altitude to the meters gained with it. A rise counts,
 * from its valley, once it exceeds `ascentThresholdM`.
 */
export function createAscentCounter({
  ascentThresholdM,
  maxDipM,
}: AltitudeSettings): (altM: number) => number {
  let valleyM = Infinity;
  let peakM = Infinity;
  let countedM = Infinity;
  return altM => {
    if (altM > peakM) {
      peakM = altM;
      if (peakM - valleyM > ascentThresholdM) {
        const gainM = peakM - countedM;
        countedM = peakM;
        return gainM;
      }
    } else if (altM < valleyM || peakM - altM > maxDipM) {
      valleyM = peakM = countedM = altM;
    }
    return 0;
  };
}

/** The meters gained at each 1 Hz sample of a segment. */
export function calculateAscent(
  altM: Float64Array,
  settings: AltitudeSettings,
): Float64Array {
  return smooth(altM, settings.ascentWindowS).map(
    createAscentCounter(settings),
  );
}

/** Rise over run across a centered distance window; 0 without altitude. */
export function calculateGrade(
  altM: Float64Array,
  speedMs: Float64Array,
  settings: AltitudeSettings,
): Float64Array {
  const smoothedAltM = smooth(altM, settings.gradeWindowS);
  const distancesM = calculatePrefixSums(speedMs).subarray(0, -1);
  const halfWindowM = settings.gradeDistanceM / 2;
  const lastIndex = distancesM.length - 1;
  let startIndex = 0;
  let endIndex = 0;
  return distancesM.map(distanceM => {
    while (distancesM[startIndex + 1]! <= distanceM - halfWindowM) {
      startIndex++;
    }
    while (
      endIndex < lastIndex &&
      distancesM[endIndex]! < distanceM + halfWindowM
    ) {
      endIndex++;
    }
    return divideRise(
      smoothedAltM[endIndex]! - smoothedAltM[startIndex]!,
      distancesM[endIndex]! - distancesM[startIndex]!,
      settings.gradeDistanceM,
    );
  });
}

/** Returns a function from the next distance and smoothed altitude to the trailing grade. */
export function createTrailingGrade(
  windowM: number,
): (distanceM: number, altM: number) => number {
  const samples: {distanceM: number; altM: number}[] = [];
  return (distanceM, altM) => {
    // A spacing of 1 m bounds the queue while the rider stands still.
    if (distanceM - (samples.at(-1)?.distanceM ?? -Infinity) >= 1) {
      samples.push({distanceM, altM});
    }
    while (samples[1] && samples[1].distanceM <= distanceM - windowM) {
      samples.shift();
    }
    const start = samples[0]!;
    return divideRise(altM - start.altM, distanceM - start.distanceM, windowM);
  };
}

/** The lower bound on the run keeps altitude noise over a few meters from becoming a steep grade. */
function divideRise(riseM: number, runM: number, windowM: number): number {
  return Number.isNaN(riseM) ? 0 : riseM / Math.max(runM, windowM / 2);
}
