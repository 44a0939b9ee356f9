import type {TrackPoint} from './types';

export const MAX_GAP_MS = 30_000;
export const MAX_HOLD_MS = 5_000;

/** The known values of one field, in time order. */
export interface Series {
  timesMs: number[];
  values: number[];
}

export function extractSeries(
  points: readonly TrackPoint[],
  field: keyof TrackPoint,
): Series {
  const series: Series = {timesMs: [], values: []};
  for (const point of points) {
    const value = point[field];
    if (value !== null) {
      series.timesMs.push(point.timestampMs);
      series.values.push(value);
    }
  }
  return series;
}

/**
 * Samples `series` once a second from `startMs`. The result is NaN inside a gap over `maxGapMs`
 * and further than `maxHoldMs` outside the series.
 */
export function resample(
  {timesMs, values}: Series,
  startMs: number,
  sampleCount: number,
  {maxGapMs, maxHoldMs} = {maxGapMs: MAX_GAP_MS, maxHoldMs: MAX_HOLD_MS},
): Float64Array {
  const samples = new Float64Array(sampleCount).fill(NaN);
  const lastIndex = timesMs.length - 1;
  if (lastIndex < 0) {
    return samples;
  }
  let nextIndex = 0;
  for (let index = 0; index < sampleCount; index++) {
    const timeMs = startMs + index * 1000;
    while (nextIndex < lastIndex && timesMs[nextIndex]! < timeMs) {
      nextIndex++;
    }
    const nextTimeMs = timesMs[nextIndex]!;
    const nextValue = values[nextIndex]!;
    if (nextIndex === 0 || nextTimeMs <= timeMs) {
      if (Math.abs(nextTimeMs - timeMs) <= maxHoldMs) {
        samples[index] = nextValue;
      }
      continue;
    }
    const previousTimeMs = timesMs[nextIndex - 1]!;
    const gapMs = nextTimeMs - previousTimeMs;
    if (gapMs <= maxGapMs) {
      const fraction = (timeMs - previousTimeMs) / gapMs;
      samples[index] = blend(values[nextIndex - 1]!, nextValue, fraction);
    }
  }
  return samples;
}

/** Like `resample`, but across gaps of any length. */
export function interpolate(
  series: Series,
  startMs: number,
  sampleCount: number,
): Float64Array {
  return resample(series, startMs, sampleCount, {
    maxGapMs: Infinity,
    maxHoldMs: Infinity,
  });
}

export function blend(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Element `i` is the sum of the first `i` values. */
export function calculatePrefixSums(values: Float64Array): Float64Array {
  const sums = new Float64Array(values.length + 1);
  for (let index = 0; index < values.length; index++) {
    sums[index + 1] = sums[index]! + values[index]!;
  }
  return sums;
}

/** The centered moving average. The window is truncated at both ends. */
export function smooth(values: Float64Array, windowSize: number): Float64Array {
  const sums = calculatePrefixSums(values);
  const leadingCount = Math.floor(windowSize / 2);
  return values.map((_, index) => {
    const startIndex = Math.max(index - leadingCount, 0);
    const endIndex = Math.min(index - leadingCount + windowSize, values.length);
    return (sums[endIndex]! - sums[startIndex]!) / (endIndex - startIndex);
  });
}

export function fillMissing(
  values: Float64Array,
  fallback: Float64Array,
): Float64Array {
  return values.map((value, index) =>
    Number.isNaN(value) ? fallback[index]! : value,
  );
}

export function sumValues(values: Float64Array): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function clampMagnitude(value: number, limit: number): number {
  return Math.min(Math.max(value, -limit), limit);
}

/** Returns a function that adds a value and returns the mean of the last `windowSize` values. */
export function createTrailingAverage(
  windowSize: number,
): (value: number) => number {
  const values: number[] = [];
  let sum = 0;
  return value => {
    values.push(value);
    sum += value - (values.length > windowSize ? values.shift()! : 0);
    return sum / values.length;
  };
}
