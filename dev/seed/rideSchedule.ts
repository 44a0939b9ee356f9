import {
  addDays,
  differenceInCalendarDays,
  differenceInCalendarWeeks,
  set,
} from 'date-fns';
import {createRandom, type TRACKS} from '../rider';

const HISTORY_DAY_COUNT = 14 * 7;
/** A Monday. Counting from a fixed day keeps each date's ride the same in every run. */
const REFERENCE_DATE = new Date(2024, 0, 1);
const SKIP_PROBABILITY = 0.12;
const WARM_UP_S = 600;
const EASY_INTENSITY = 0.55;

/** Repeats `workS` at `intensity`, a fraction of FTP, with `restS` easy in between. */
interface Intervals {
  count: number;
  workS: number;
  restS: number;
  intensity: number;
}

interface RideTemplate {
  titles: string[];
  track: keyof typeof TRACKS;
  lapCount: number;
  startHour: number;
  intensity: number;
  intervals?: Intervals;
}

export interface ScheduledRide extends Omit<
  RideTemplate,
  'titles' | 'startHour'
> {
  title: string;
  start: Date;
  seed: number;
}

const RECOVERY: RideTemplate = {
  titles: ['Easy spin along the Rhine', 'Coffee ride', 'Recovery spin'],
  track: 'valley',
  lapCount: 1,
  startHour: 12,
  intensity: 0.52,
};
const ENDURANCE: RideTemplate = {
  titles: ['Schellenberg loop', 'Morning ride', 'Steady through the Unterland'],
  track: 'hills',
  lapCount: 1,
  startHour: 8,
  intensity: 0.68,
};
const LONG_RIDE: RideTemplate = {
  titles: [
    'Saturday club ride',
    'Long ride with Jonas',
    'Two laps of Schellenberg',
  ],
  track: 'hills',
  lapCount: 2,
  startHour: 9,
  intensity: 0.7,
};
const SWEET_SPOT: RideTemplate = {
  titles: ['Sweet spot 3 × 12 min'],
  track: 'valley',
  lapCount: 2,
  startHour: 17,
  intensity: 0.64,
  intervals: {count: 3, workS: 720, restS: 300, intensity: 0.9},
};
const VO2_MAX: RideTemplate = {
  titles: ['VO₂ max 3 × 5 min'],
  track: 'valley',
  lapCount: 1,
  startHour: 17,
  intensity: 0.62,
  intervals: {count: 3, workS: 300, restS: 240, intensity: 1.15},
};
const SPRINTS: RideTemplate = {
  titles: ['Village sign sprints'],
  track: 'valley',
  lapCount: 1,
  startHour: 17,
  intensity: 0.64,
  intervals: {count: 6, workS: 15, restS: 285, intensity: 2.7},
};
const FTP_TEST: RideTemplate = {
  titles: ['20-minute test'],
  track: 'valley',
  lapCount: 1,
  startHour: 10,
  intensity: 0.55,
  intervals: {count: 1, workS: 1200, restS: 300, intensity: 1.05},
};
const CLIMB: RideTemplate = {
  titles: ['Triesenberg twice', 'Climbing day'],
  track: 'mountain',
  lapCount: 2,
  startHour: 10,
  intensity: 0.72,
};

/** Three building weeks and an easy one, each from Monday to Sunday. */
const TRAINING_BLOCK = [
  [null, SWEET_SPOT, null, ENDURANCE, null, LONG_RIDE, RECOVERY],
  [null, VO2_MAX, null, ENDURANCE, null, LONG_RIDE, CLIMB],
  [null, SWEET_SPOT, RECOVERY, SPRINTS, null, LONG_RIDE, CLIMB],
  [null, RECOVERY, null, SPRINTS, null, FTP_TEST, ENDURANCE],
];

function scheduleRide(date: Date): ScheduledRide[] {
  const dayIndex = differenceInCalendarDays(date, REFERENCE_DATE);
  const weekIndex = differenceInCalendarWeeks(date, REFERENCE_DATE, {
    weekStartsOn: 1,
  });
  const template =
    TRAINING_BLOCK[weekIndex % TRAINING_BLOCK.length]?.[dayIndex % 7];
  const random = createRandom(dayIndex);
  if (!template || random.getUniform() < SKIP_PROBABILITY) {
    return [];
  }
  const {titles, startHour, ...ride} = template;
  const minutes = Math.floor(random.getUniform() * 60);
  return [
    {
      ...ride,
      title: titles[weekIndex % titles.length]!,
      start: set(date, {
        hours: startHour,
        minutes,
        seconds: 0,
        milliseconds: 0,
      }),
      intensity: ride.intensity + 0.02 * random.getGaussian(),
      seed: dayIndex,
    },
  ];
}

/** Returns the rides of the 14 weeks before `today`, oldest first. */
export function scheduleRides(today: Date): ScheduledRide[] {
  return Array.from({length: HISTORY_DAY_COUNT}, (_, index) =>
    addDays(today, index - HISTORY_DAY_COUNT),
  ).flatMap(scheduleRide);
}

/** Returns the target as a fraction of FTP. */
export function getIntensity(
  {intensity, intervals}: ScheduledRide,
  elapsedS: number,
): number {
  if (elapsedS < WARM_UP_S) {
    return Math.min(intensity, EASY_INTENSITY);
  }
  if (intervals === undefined) {
    return intensity;
  }
  const periodS = intervals.workS + intervals.restS;
  const intervalsElapsedS = elapsedS - WARM_UP_S;
  if (intervalsElapsedS >= intervals.count * periodS) {
    return intensity;
  }
  return intervalsElapsedS % periodS < intervals.workS
    ? intervals.intensity
    : EASY_INTENSITY;
}
