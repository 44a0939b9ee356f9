export type IntervalKind = 'warmup' | 'work' | 'recovery' | 'cooldown';

export interface Interval {
  durationS: number;
  targetPctFtp: number;
  kind: IntervalKind;
}

/** A copy of a session's intervals. It is logged with the ride, so it needs no connection. */
export interface RideWorkout {
  title: string;
  intervals: Interval[];
}
