import {
  calculateNormalizedPowerW,
  calculateTrainingStress,
} from '../metrics/power';
import type {Interval} from './types';

const MIN_ENDURANCE_PCT_FTP = 56;
const KIND_NAMES = {
  warmup: 'Warm-up',
  work: 'Work',
  recovery: 'Recovery',
  cooldown: 'Cool-down',
};

/** `interval` ridden `count` times, with `rest` between two of them. */
export interface IntervalGroup {
  interval: Interval;
  count: number;
  rest: Interval | null;
}

export function getTargetW({targetPctFtp}: Interval, ftpW: number): number {
  return Math.round((targetPctFtp * ftpW) / 100);
}

export function getIntervalName({kind, targetPctFtp}: Interval): string {
  return kind === 'recovery' && targetPctFtp >= MIN_ENDURANCE_PCT_FTP
    ? 'Endurance'
    : KIND_NAMES[kind];
}

export function sumDurationS(intervals: readonly Interval[]): number {
  return intervals.reduce((totalS, {durationS}) => totalS + durationS, 0);
}

/** The TSS of a ride that holds every target exactly. */
export function calculateWorkoutTss(intervals: readonly Interval[]): number {
  const pctFtp = new Float64Array(sumDurationS(intervals));
  let startS = 0;
  for (const {durationS, targetPctFtp} of intervals) {
    pctFtp.fill(targetPctFtp, startS, startS + durationS);
    startS += durationS;
  }
  return calculateTrainingStress(
    pctFtp.length,
    calculateNormalizedPowerW(pctFtp),
    100,
  );
}

function isSameInterval(first?: Interval, second?: Interval): boolean {
  return (
    first?.durationS === second?.durationS &&
    first?.targetPctFtp === second?.targetPctFtp &&
    first?.kind === second?.kind
  );
}

/** Finds the repeats in a flat list. `flattenGroups` is its inverse. */
export function groupIntervals(
  intervals: readonly Interval[],
): IntervalGroup[] {
  const groups: IntervalGroup[] = [];
  for (let index = 0; index < intervals.length; index++) {
    const interval = intervals[index]!;
    const rest = intervals[index + 1];
    let count = 1;
    while (
      interval.kind === 'work' &&
      isSameInterval(intervals[index + 1], rest) &&
      isSameInterval(intervals[index + 2], interval)
    ) {
      count += 1;
      index += 2;
    }
    groups.push({interval, count, rest: count > 1 && rest ? rest : null});
  }
  return groups;
}

export function flattenGroups(groups: readonly IntervalGroup[]): Interval[] {
  return groups.flatMap(({interval, count, rest}) =>
    Array.from({length: count}, (_, index) =>
      index > 0 && rest ? [rest, interval] : [interval],
    ).flat(),
  );
}
