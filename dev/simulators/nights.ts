import {addDays, differenceInCalendarDays, set, startOfDay} from 'date-fns';
import type {Measurement} from '../../src/devices/ring/commands';
import {MINUTE_MS} from '../../src/devices/ring/ringClock';
import type {SleepSegment} from '../../src/devices/ring/sleepHistory';
import {createRandom, type Random} from '../rider';
import {scheduleRides} from '../seed/rideSchedule';

const REFERENCE_DATE = new Date(2024, 0, 1);
const RESTED_HRV_MS = 46;
const RESTED_HR_BPM = 48;
const SAMPLE_INTERVALS_MINUTES = {hr: 5, temp: 30, hrv: 60, spo2: 60};

export interface SimulatedReading {
  timeMs: number;
  kind: Measurement;
  value: number;
}

export interface SimulatedNight {
  startMs: number;
  endMs: number;
  segments: SleepSegment[];
  readings: SimulatedReading[];
}

export interface NightOptions {
  nightCount: number;
  /** Makes last night short and restless, for a readiness near 30. It needs 7 nights. */
  isLastNightBad?: boolean;
  /** Ends the nights this many days before today. */
  daysAgo?: number;
}

interface NightProfile {
  hrvMs: number;
  restingHr: number;
  tempC: number;
  segments: SleepSegment[];
}

function convertCycles(cycles: number[][]): SleepSegment[] {
  const stages = ['awake', 'light', 'deep', 'light', 'rem', 'light'] as const;
  return cycles
    .flatMap(cycle =>
      stages.map((stage, index) => ({stage, minutes: cycle[index] ?? 0})),
    )
    .filter(({minutes}) => minutes > 0);
}

/** Minutes awake, light, deep, light, REM and light. Deep sleep comes early and REM late. */
const TYPICAL_CYCLES = [
  [11, 19, 36, 16, 9],
  [0, 26, 25, 19, 17],
  [4, 33, 14, 21, 22],
  [0, 38, 7, 18, 24],
  [6, 47, 0, 0, 24, 28],
  [5],
];

/** A sleep score of 34. */
const RESTLESS_CYCLES = [
  [34, 28, 24, 18, 6],
  [17, 41, 16, 22, 12],
  [26, 58, 0, 0, 14],
  [15, 31, 0, 0, 8, 22],
  [8],
];

/** From 0 after a rest day to about 1 after the demo rider's hardest rides. */
function getStrain(date: Date): number {
  const ride = scheduleRides(date).at(-1);
  if (!ride || differenceInCalendarDays(date, ride.start) !== 1) {
    return 0;
  }
  return (
    (ride.intensity - 0.45) * 1.7 * ride.lapCount + (ride.intervals ? 0.3 : 0)
  );
}

function getSeed(date: Date): number {
  return 5000 + 2 * differenceInCalendarDays(date, REFERENCE_DATE);
}

function createProfile(date: Date): NightProfile {
  const random = createRandom(getSeed(date));
  const strain = getStrain(date);
  const lengthFactor = 1 + 0.06 * random.getGaussian();
  const cycles = TYPICAL_CYCLES.map(cycle =>
    cycle.map(minutes =>
      Math.round(minutes * lengthFactor * (0.75 + 0.5 * random.getUniform())),
    ),
  );
  return {
    hrvMs: RESTED_HRV_MS * (1 - 0.14 * strain + 0.04 * random.getGaussian()),
    restingHr: RESTED_HR_BPM + 3 * strain + 0.5 * random.getGaussian(),
    tempC: 36.5 + 0.15 * strain + 0.08 * random.getGaussian(),
    segments: convertCycles(cycles),
  };
}

function createReadings(
  profile: NightProfile,
  startMs: number,
  endMs: number,
  random: Random,
): SimulatedReading[] {
  const getNoise = (deviation: number) => deviation * random.getGaussian();
  const getValue: Record<Measurement, (progress: number) => number> = {
    // Heart rate falls to its lowest point about 60% into the night.
    hr: progress =>
      Math.round(
        profile.restingHr + 32 * (progress - 0.6) ** 2 + getNoise(0.9),
      ),
    hrv: () => Math.round(profile.hrvMs + getNoise(1.5)),
    spo2: () => Math.min(99, Math.round(97 + getNoise(0.9))),
    temp: () => Math.round(10 * (profile.tempC + getNoise(0.08))) / 10,
  };
  return (['hr', 'hrv', 'spo2', 'temp'] as const).flatMap(kind => {
    const stepMs = SAMPLE_INTERVALS_MINUTES[kind] * MINUTE_MS;
    const readings: SimulatedReading[] = [];
    const firstMs = Math.ceil(startMs / stepMs) * stepMs;
    for (let timeMs = firstMs; timeMs <= endMs; timeMs += stepMs) {
      const progress = (timeMs - startMs) / (endMs - startMs);
      readings.push({timeMs, kind, value: getValue[kind](progress)});
    }
    return readings;
  });
}

/** Puts HRV and resting heart rate 1.65 minimum deviations from a baseline that includes them. */
function createBadProfile(earlierProfiles: NightProfile[]): NightProfile {
  const baseline = earlierProfiles.slice(-29);
  const getMean = (key: 'hrvMs' | 'restingHr') =>
    baseline.reduce((sum, profile) => sum + profile[key], 0) / baseline.length;
  const deviationCount = (1.65 * (baseline.length + 1)) / baseline.length;
  return {
    hrvMs: getMean('hrvMs') * Math.exp(-0.12 * deviationCount),
    restingHr: getMean('restingHr') + 2 * deviationCount,
    tempC: 37.1,
    segments: convertCycles(RESTLESS_CYCLES),
  };
}

function createNight(
  date: Date,
  now: Date,
  profile: NightProfile,
): SimulatedNight {
  const random = createRandom(getSeed(date) + 1);
  const wakeMinute = 25 + Math.floor(50 * random.getUniform());
  // Before the usual wake time, the rider got up early, so that last night is always complete.
  const endMs = Math.min(
    set(date, {hours: 6, minutes: wakeMinute}).getTime(),
    set(now, {seconds: 0, milliseconds: 0}).getTime(),
  );
  const minutes = profile.segments.reduce((sum, each) => sum + each.minutes, 0);
  const startMs = endMs - minutes * MINUTE_MS;
  return {
    startMs,
    endMs,
    segments: profile.segments,
    readings: createReadings(profile, startMs, endMs, random),
  };
}

/** Returns synthetic nights, oldest first. A date's night is the same in every run. */
export function createNights(
  now: Date,
  {nightCount, isLastNightBad = false, daysAgo = 0}: NightOptions,
): SimulatedNight[] {
  const dates = Array.from({length: nightCount}, (_, index) =>
    addDays(startOfDay(now), index + 1 - nightCount - daysAgo),
  );
  return dates.map((date, index) => {
    const profile =
      isLastNightBad && index === nightCount - 1
        ? createBadProfile(dates.slice(0, -1).map(createProfile))
        : createProfile(date);
    return createNight(date, now, profile);
  });
}
