import {calculatePrefixSums, clampMagnitude, smooth, sumValues} from './series';
import type {RiderProfile} from './types';

export const SPEED_WINDOW_S = 10;

const GRAVITY_MS2 = 9.80665;
const AIR_DENSITY_KG_M3 = 1.225;
const DRIVETRAIN_EFFICIENCY = 0.97;
const MIN_SPEED_MS = 1;
const MAX_GRADE = 0.2;
const MAX_ACCELERATION_MS2 = 1;
const NORMALIZED_POWER_WINDOW_S = 30;

/** The watts needed in still air. `grade` is rise over run. */
export function estimatePowerW(
  speedMs: number,
  grade: number,
  accelerationMs2: number,
  {weightKg, bikeKg, cda, crr}: RiderProfile,
): number {
  if (speedMs < MIN_SPEED_MS) {
    return 0;
  }
  const angle = Math.atan(clampMagnitude(grade, MAX_GRADE));
  const massKg = weightKg + bikeKg;
  const forceN =
    massKg * GRAVITY_MS2 * (crr * Math.cos(angle) + Math.sin(angle)) +
    0.5 * AIR_DENSITY_KG_M3 * cda * speedMs * speedMs +
    massKg * clampMagnitude(accelerationMs2, MAX_ACCELERATION_MS2);
  return Math.max((speedMs * forceN) / DRIVETRAIN_EFFICIENCY, 0);
}

/** Estimates the power of each 1 Hz sample of a segment, with centered windows. */
export function estimatePowerStream(
  speedMs: Float64Array,
  grade: Float64Array,
  profile: RiderProfile,
): Float64Array {
  const smoothedSpeedsMs = smooth(speedMs, SPEED_WINDOW_S);
  return smoothedSpeedsMs.map((smoothedSpeedMs, index) => {
    const previousIndex = Math.max(index - 1, 0);
    const nextIndex = Math.min(index + 1, speedMs.length - 1);
    const accelerationMs2 =
      (smoothedSpeedsMs[nextIndex]! - smoothedSpeedsMs[previousIndex]!) /
      Math.max(nextIndex - previousIndex, 1);
    return estimatePowerW(
      smoothedSpeedMs,
      grade[index]!,
      accelerationMs2,
      profile,
    );
  });
}

export function calculateNormalizedPowerW(powerW: Float64Array): number {
  if (powerW.length < NORMALIZED_POWER_WINDOW_S) {
    return sumValues(powerW) / Math.max(powerW.length, 1);
  }
  const sums = calculatePrefixSums(powerW);
  const fourthPowers = sums
    .subarray(NORMALIZED_POWER_WINDOW_S)
    .map(
      (sum, index) => ((sum - sums[index]!) / NORMALIZED_POWER_WINDOW_S) ** 4,
    );
  return (sumValues(fourthPowers) / fourthPowers.length) ** 0.25;
}

export function calculateTrainingStress(
  durationS: number,
  npW: number,
  ftpW: number,
): number {
  return (durationS / 3600) * (npW / ftpW) ** 2 * 100;
}
