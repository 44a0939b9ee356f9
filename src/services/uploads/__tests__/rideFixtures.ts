import type {FinishedRide} from '../../../recording/finishedRide';
import type {TrackPoint} from '../../../recording/metrics/types';
import type {Ride} from '../../rideCache';
import type {PersonalRecord} from '../../training.api';
import {convertFinishedRide} from '../rideItems';

const START_MS = Date.parse('2025-06-04T10:00:00Z');

export function createPoints(pointCount: number): TrackPoint[] {
  return Array.from({length: pointCount}, (_, index) => ({
    timestampMs: START_MS + index * 1000,
    lat: 47.14,
    lon: 9.52,
    altM: 450,
    speedMs: 8,
    hr: null,
    cadence: null,
    powerW: 200,
  }));
}

/** One hour at 200 W, by an 80 kg rider with an FTP of 250 W. */
export function createFinishedRide(
  overrides: Partial<FinishedRide> = {},
): FinishedRide {
  return {
    id: 'ride-1',
    userId: 'anna',
    title: 'Morning ride',
    startMs: START_MS,
    workoutId: null,
    profile: {
      weightKg: 80,
      bikeKg: 9,
      cda: 0.32,
      crr: 0.005,
      ftpW: 250,
      maxHr: 190,
    },
    events: [{type: 'resume', timestampMs: START_MS}],
    pointCount: 3,
    powerSource: 'estimated',
    altitudeSource: 'gps',
    polylines: ['_p~iF~ps|U_ulLnnqC'],
    metrics: {
      durationS: 3600,
      distanceM: 28_800,
      elevGainM: 120,
      avgSpeedMs: 8,
      maxSpeedMs: 10,
      avgPowerW: 200,
      maxPowerW: 200,
      npW: 200,
      if: 0.8,
      tss: 64,
      workKj: 720,
      wattsPerKg: 2.5,
      avgHr: null,
      maxHr: null,
      avgCadence: null,
      zoneSecondsPower: [0, 0, 3600, 0, 0, 0, 0],
      zoneSecondsHr: [0, 0, 0, 0, 0],
      z2Min: 0,
      laps: [],
    },
    ...overrides,
  };
}

/** `createFinishedRide` as the server returns it after its analysis. */
export function createRide(overrides: Partial<Ride> = {}): Ride {
  return {
    ...convertFinishedRide(createFinishedRide()),
    analysisState: 'complete',
    ...overrides,
  };
}

export function createUnanalysedRide(overrides: Partial<Ride> = {}): Ride {
  const figureNames = Object.keys(createFinishedRide().metrics);
  return createRide({
    ...Object.fromEntries(figureNames.map(name => [name, null])),
    analysisState: 'pending',
    laps: [],
    polylines: [],
    thumbnailPolylines: [],
    ...overrides,
  });
}

/** The 20 minute record, held by `createRide`. */
export function createRecord(): PersonalRecord {
  return {
    kind: 'power20m',
    value: 200,
    source: 'estimated',
    rideId: 'ride-1',
    rideTitle: 'Morning ride',
    date: '2025-06-04',
    runnersUp: [],
  };
}
