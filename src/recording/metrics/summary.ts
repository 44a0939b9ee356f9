import {calculateNormalizedPowerW, calculateTrainingStress} from './power';
import {sumValues} from './series';
import type {RideStreams} from './streams';
import type {LapMetrics, RideEvent, RideMetrics, RiderProfile} from './types';
import {
  getHrZoneIndex,
  getPowerZoneIndex,
  HR_ZONE_NAMES,
  POWER_ZONE_NAMES,
} from './zones';

export function summarizeRide(
  streams: RideStreams,
  events: readonly RideEvent[],
  {ftpW, maxHr, weightKg}: RiderProfile,
): RideMetrics {
  const {durationS, distanceM, elevGainM, avgSpeedMs, avgPowerW, avgHr} =
    summarizeRange(streams, 0, streams.timeMs.length);
  const npW = calculateNormalizedPowerW(streams.powerW);
  const zoneSecondsPower = countZoneSeconds(
    streams.powerW,
    POWER_ZONE_NAMES.length,
    powerW => getPowerZoneIndex(powerW, ftpW),
  );
  return {
    durationS,
    distanceM,
    elevGainM,
    avgSpeedMs,
    maxSpeedMs: findMaximum(streams.speedMs),
    avgPowerW,
    maxPowerW: findMaximum(streams.powerW),
    npW,
    if: npW / ftpW,
    tss: calculateTrainingStress(durationS, npW, ftpW),
    workKj: sumValues(streams.powerW) / 1000,
    wattsPerKg: avgPowerW / weightKg,
    avgHr,
    maxHr: avgHr === null ? null : findMaximum(streams.hr),
    avgCadence: averagePositive(streams.cadence),
    zoneSecondsPower,
    zoneSecondsHr: countZoneSeconds(streams.hr, HR_ZONE_NAMES.length, hr =>
      getHrZoneIndex(hr, maxHr),
    ),
    z2Min: Math.round(zoneSecondsPower[1]! / 60),
    laps: summarizeLaps(streams, events),
  };
}

/** The totals between two timer offsets, `endS` excluded. */
function summarizeRange(
  streams: RideStreams,
  startS: number,
  endS: number,
): LapMetrics {
  const durationS = endS - startS;
  const distanceM = sumValues(streams.speedMs.subarray(startS, endS));
  const workJ = sumValues(streams.powerW.subarray(startS, endS));
  return {
    startS,
    durationS,
    distanceM,
    elevGainM: sumValues(streams.ascentM.subarray(startS, endS)),
    avgSpeedMs: distanceM / Math.max(durationS, 1),
    avgPowerW: workJ / Math.max(durationS, 1),
    avgHr: averagePositive(streams.hr.subarray(startS, endS)),
  };
}

function summarizeLaps(
  streams: RideStreams,
  events: readonly RideEvent[],
): LapMetrics[] {
  const lapTimesMs = events
    .filter(({type}) => type === 'lap')
    .map(({timestampMs}) => timestampMs)
    .sort((first, second) => first - second);
  if (lapTimesMs.length === 0) {
    return [];
  }
  const laps: LapMetrics[] = [];
  let endS = 0;
  for (const lapEndMs of [...lapTimesMs, Infinity]) {
    const startS = endS;
    while (endS < streams.timeMs.length && streams.timeMs[endS]! < lapEndMs) {
      endS++;
    }
    if (endS > startS) {
      laps.push(summarizeRange(streams, startS, endS));
    }
  }
  return laps;
}

function countZoneSeconds(
  values: Float64Array,
  zoneCount: number,
  getZoneIndex: (value: number) => number | null,
): number[] {
  const zoneSeconds = new Array<number>(zoneCount).fill(0);
  values.forEach(value => {
    const zoneIndex = getZoneIndex(value);
    if (zoneIndex !== null) {
      zoneSeconds[zoneIndex]!++;
    }
  });
  return zoneSeconds;
}

/** Skips NaN; 0 for an empty array. */
function findMaximum(values: Float64Array): number {
  return values.reduce(
    (maximum, value) => (value > maximum ? value : maximum),
    0,
  );
}

function averagePositive(values: Float64Array): number | null {
  const positiveValues = values.filter(value => value > 0);
  return positiveValues.length > 0
    ? sumValues(positiveValues) / positiveValues.length
    : null;
}
