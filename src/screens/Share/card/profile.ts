import type {LatLon} from '../../../platform/map';
import {calculateCumulativeDistancesM} from '../../../utils/geo';
import {type PositionFilter, splitVisibleRuns} from '../hiddenZone';
import type {Point} from '../routePath';

/** Less relief than this is drawn lower, so that a flat ride looks flat. */
const FULL_RELIEF_M = 150;
const POINT_COUNT = 100;

export interface Sample {
  lat: number | null;
  lon: number | null;
  altM: number | null;
  powerW: number | null;
}

/** Averages `points`, in ascending order of x, into at most POINT_COUNT with x from 0 to 1. */
function reducePoints(points: Point[]): Point[] {
  const lastX = points.at(-1)?.x;
  if (!lastX) {
    return [];
  }
  const buckets = new Map<number, {sum: number; count: number}>();
  for (const {x, y} of points) {
    const index = Math.round((x / lastX) * POINT_COUNT);
    const {sum = 0, count = 0} = buckets.get(index) ?? {};
    buckets.set(index, {sum: sum + y, count: count + 1});
  }
  return [...buckets].map(([index, {sum, count}]) => ({
    x: index / POINT_COUNT,
    y: sum / count,
  }));
}

/** Altitude over the visible distance, both from 0 to 1. Hidden parts take no width. */
export function createElevationProfile(
  samples: Sample[],
  isVisible: PositionFilter,
): Point[] {
  const positions = samples.flatMap(
    ({lat, lon, altM}): (LatLon & {altM: number})[] =>
      lat === null || lon === null || altM === null ? [] : [{lat, lon, altM}],
  );
  let runStartM = 0;
  const points = reducePoints(
    splitVisibleRuns(positions, isVisible).flatMap(run => {
      const distancesM = calculateCumulativeDistancesM(run).map(
        distanceM => runStartM + distanceM,
      );
      runStartM = distancesM.at(-1) ?? runStartM;
      return run.map(({altM}, index) => ({x: distancesM[index] ?? 0, y: altM}));
    }),
  );
  const altitudesM = points.map(({y}) => y);
  const minAltM = Math.min(...altitudesM);
  const reliefM = Math.max(Math.max(...altitudesM) - minAltM, FULL_RELIEF_M);
  return points.map(({x, y}) => ({x, y: (y - minAltM) / reliefM}));
}

/** Power over time, both from 0 to 1. */
export function createPowerProfile(samples: Sample[]): Point[] {
  const points = reducePoints(
    samples.map(({powerW}, index) => ({x: index, y: powerW ?? 0})),
  );
  const maxPowerW = Math.max(0, ...points.map(({y}) => y));
  return maxPowerW > 0 ? points.map(({x, y}) => ({x, y: y / maxPowerW})) : [];
}
