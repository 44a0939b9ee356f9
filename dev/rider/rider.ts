import type {LocationFix} from '../../src/platform/location';
import {offsetPosition} from '../../src/utils/geo';
import {createCorrelatedNoise, createRandom} from './random';
import {getTrackPosition, type Track} from './track';

const GRAVITY_MS2 = 9.81;
const AIR_DENSITY_KG_M3 = 1.225;
const CDA_M2 = 0.32;
const CRR = 0.005;
const DRIVETRAIN_EFFICIENCY = 0.97;
const GRADE_DISTANCE_M = 20;
const MIN_PEDALLING_SPEED_MS = 2;
const MAX_SPEED_MS = 16;
const MIN_CORNER_SPEED_MS = 5;
const MAX_ACCELERATION_MS2 = 1;
const MAX_BRAKING_MS2 = 2;
const CORNER_LOOKAHEAD_S = 3;
/** Riders push harder uphill and ease off downhill: +4% of power for each 1% of grade. */
const POWER_GAIN_PER_GRADE = 4;
const MAX_CLIMB_POWER_FACTOR = 1.25;

export interface RiderOptions {
  track: Track;
  seed?: number;
  /** Rider plus bike. */
  massKg?: number;
  startDistanceM?: number;
  /** Scales every GPS error; 0 gives exact fixes. */
  noiseScale?: number;
}

export interface RiderSample {
  /** What the phone reports, with GPS noise. */
  fix: LocationFix;
  /** The true values, for simulated sensors and for tests. */
  distanceM: number;
  speedMs: number;
  powerW: number;
}

export interface Rider {
  /** Advances by one second. A `targetPowerW` of 0 brakes to a standstill. */
  step(timestampMs: number, targetPowerW: number): RiderSample;
}

export function createRider({
  track,
  seed = 1,
  massKg = 84,
  startDistanceM = 0,
  noiseScale = 1,
}: RiderOptions): Rider {
  const random = createRandom(seed);
  const getEffortNoise = createCorrelatedNoise(random, 0.08, 20);
  const getEastErrorM = createCorrelatedNoise(random, 2.5 * noiseScale, 30);
  const getNorthErrorM = createCorrelatedNoise(random, 2.5 * noiseScale, 30);
  const getAltitudeErrorM = createCorrelatedNoise(random, 2 * noiseScale, 180);
  const getSpeedErrorMs = createCorrelatedNoise(random, 0.15 * noiseScale, 2);
  let distanceM = startDistanceM;
  let speedMs = 0;

  function step(timestampMs: number, targetPowerW: number): RiderSample {
    const grade = getGrade(track, distanceM);
    const isFinished = !track.isClosed && distanceM >= track.lengthM;
    const speedLimitMs =
      targetPowerW === 0 || isFinished
        ? 0
        : getSpeedLimitMs(track, distanceM, speedMs);
    const gradeFactor = Math.min(
      MAX_CLIMB_POWER_FACTOR,
      Math.max(0, 1 + POWER_GAIN_PER_GRADE * grade),
    );
    const powerW =
      speedMs >= speedLimitMs
        ? 0
        : targetPowerW * gradeFactor * (1 + getEffortNoise());
    const freeSpeedMs =
      speedMs + getAccelerationMs2(powerW, speedMs, grade, massKg);
    const brakedSpeedMs = Math.max(speedLimitMs, speedMs - MAX_BRAKING_MS2);
    speedMs = Math.max(0, Math.min(freeSpeedMs, brakedSpeedMs));
    distanceM += speedMs;

    const position = getTrackPosition(track, distanceM);
    const [eastErrorM, northErrorM] = [getEastErrorM(), getNorthErrorM()];
    const fix: LocationFix = {
      timestampMs,
      ...offsetPosition(position, eastErrorM, northErrorM),
      accuracyM: 4 + Math.hypot(eastErrorM, northErrorM),
      altM: position.altM + getAltitudeErrorM(),
      speedMs: Math.max(0, speedMs + getSpeedErrorMs()),
      headingDeg: speedMs > 0 ? position.headingDeg : null,
    };
    return {fix, distanceM, speedMs, powerW};
  }

  return {step};
}

export interface RideOptions extends RiderOptions {
  startMs: number;
  durationS: number;
  /** Power on the flat: a constant, or a function of the elapsed time. */
  targetPowerW?: number | ((elapsedS: number) => number);
}

/** Returns one sample a second. The same options give the same ride. */
export function simulateRide({
  startMs,
  durationS,
  targetPowerW = 180,
  ...riderOptions
}: RideOptions): RiderSample[] {
  const rider = createRider(riderOptions);
  return Array.from({length: durationS}, (_, elapsedS) =>
    rider.step(
      startMs + elapsedS * 1000,
      typeof targetPowerW === 'number' ? targetPowerW : targetPowerW(elapsedS),
    ),
  );
}

function getGrade(track: Track, distanceM: number): number {
  const riseM =
    getTrackPosition(track, distanceM + GRADE_DISTANCE_M).altM -
    getTrackPosition(track, distanceM).altM;
  return riseM / GRADE_DISTANCE_M;
}

/** Falls linearly from `MAX_SPEED_MS` on a straight to `MIN_CORNER_SPEED_MS` at 90°. */
function getSpeedLimitMs(
  track: Track,
  distanceM: number,
  speedMs: number,
): number {
  const headingChangeDeg =
    getTrackPosition(track, distanceM + speedMs * CORNER_LOOKAHEAD_S)
      .headingDeg - getTrackPosition(track, distanceM).headingDeg;
  const turnDeg = Math.abs(((headingChangeDeg + 540) % 360) - 180);
  const sharpness = Math.min(1, turnDeg / 90);
  return MAX_SPEED_MS - (MAX_SPEED_MS - MIN_CORNER_SPEED_MS) * sharpness;
}

function getAccelerationMs2(
  powerW: number,
  speedMs: number,
  grade: number,
  massKg: number,
): number {
  const driveForceN =
    (powerW * DRIVETRAIN_EFFICIENCY) /
    Math.max(speedMs, MIN_PEDALLING_SPEED_MS);
  const resistanceN =
    massKg * GRAVITY_MS2 * (CRR + grade) +
    0.5 * AIR_DENSITY_KG_M3 * CDA_M2 * speedMs ** 2;
  return Math.min(MAX_ACCELERATION_MS2, (driveForceN - resistanceN) / massKg);
}
