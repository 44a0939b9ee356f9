import fc from 'fast-check';
import {calculateWorkoutTss, flattenGroups, groupIntervals} from './intervals';
import type {Interval} from './types';

const WORK: Interval = {durationS: 300, targetPctFtp: 110, kind: 'work'};
const REST: Interval = {durationS: 60, targetPctFtp: 50, kind: 'recovery'};
const WARMUP: Interval = {durationS: 600, targetPctFtp: 55, kind: 'warmup'};

it('gives an hour at 80% of FTP a TSS of 64', () => {
  const hour = {...WORK, durationS: 3600, targetPctFtp: 80};
  expect(calculateWorkoutTss([hour])).toBeCloseTo(64);
});

it('groups equal reps and the rests between them', () => {
  expect(groupIntervals([WARMUP, WORK, REST, WORK, REST, WORK])).toEqual([
    {interval: WARMUP, count: 1, rest: null},
    {interval: WORK, count: 3, rest: REST},
  ]);
});

it('restores any list of intervals from its groups', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(WORK, REST, WARMUP)), intervals => {
      expect(flattenGroups(groupIntervals(intervals))).toEqual(intervals);
    }),
    {seed: 1},
  );
});
