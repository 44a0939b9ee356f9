import {addDays, getISODay} from 'date-fns';
import {
  flattenGroups,
  sumDurationS,
} from '../../src/recording/workout/intervals';
import type {Interval} from '../../src/recording/workout/types';
import {
  type ApiClient,
  getData,
  type Schemas,
} from '../../src/services/apiClient';
import {selectWorkoutInput} from '../../src/services/uploads/sessionUploads';
import {formatIsoDate} from '../../src/utils/format';
import {TRACKS} from '../rider';
import type {Account} from '../stack/signIn';
import {type ScheduledRide, scheduleRides} from './rideSchedule';
import {createSeedId} from './seedId';

const HISTORY_DAY_COUNT = 42;
const WARM_UP_S = 600;
const COOL_DOWN_S = 300;
const EASY_PCT_FTP = 55;
const DURATION_STEP_S = 300;
const TYPICAL_SPEEDS_MS = {valley: 8.5, hills: 7.4, mountain: 5};
/** By ISO weekday. */
const ROUTINE_KEYS: Record<number, string> = {1: 'strength-3', 5: 'mobility-2'};
const MISSED_ROUTINE_INTERVAL_DAYS = 5;
const WEEKEND = [5, 6];

type SessionInput = Schemas['PlannedSessionInput'];

export function getSessionSeedId(userId: string, ride: ScheduledRide): string {
  return createSeedId(userId, `session:${ride.seed}`);
}

function getDate(dayOffset: number): string {
  return formatIsoDate(addDays(new Date(), dayOffset));
}

async function listSessions(api: ApiClient, from: string, to: string) {
  const call = api.GET('/planned-sessions', {params: {query: {from, to}}});
  return (await getData(call)).items;
}

async function loadLibrary(api: ApiClient) {
  const {items} = await getData(api.GET('/workouts'));
  return (key: string) =>
    selectWorkoutInput(
      items.find(item => item.workout.workoutKey === key)!.workout,
    );
}

function describeRide(ride: ScheduledRide): SessionInput {
  const intervals: Interval[] = [
    {durationS: WARM_UP_S, targetPctFtp: EASY_PCT_FTP, kind: 'warmup'},
  ];
  if (ride.intervals) {
    const {count, workS, restS, intensity} = ride.intervals;
    const targetPctFtp = Math.round(intensity * 100);
    const interval: Interval = {durationS: workS, targetPctFtp, kind: 'work'};
    const rest: Interval = {
      durationS: restS,
      targetPctFtp: EASY_PCT_FTP,
      kind: 'recovery',
    };
    intervals.push(...flattenGroups([{interval, count, rest}]));
  }
  const rideS =
    (ride.lapCount * TRACKS[ride.track].lengthM) /
    TYPICAL_SPEEDS_MS[ride.track];
  const steadyS = rideS - sumDurationS(intervals) - COOL_DOWN_S;
  intervals.push(
    {
      durationS:
        Math.max(1, Math.round(steadyS / DURATION_STEP_S)) * DURATION_STEP_S,
      targetPctFtp: Math.round(ride.intensity * 100),
      kind: 'recovery',
    },
    {durationS: COOL_DOWN_S, targetPctFtp: EASY_PCT_FTP, kind: 'cooldown'},
  );
  const steadyTitle = ride.intensity < 0.6 ? 'Recovery spin' : 'Endurance';
  const title = ride.intervals ? ride.title : steadyTitle;
  return {type: 'ride', date: formatIsoDate(ride.start), title, intervals};
}

/** Plans the past days that have no session. Runs before the rides that complete them. */
export async function seedPastSessions({api, userId}: Account): Promise<void> {
  const firstDate = getDate(-HISTORY_DAY_COUNT);
  const existing = await listSessions(api, firstDate, getDate(-1));
  const plannedDates = new Set(existing.map(({date}) => date));
  const getWorkout = await loadLibrary(api);

  async function addSession(id: string, body: SessionInput) {
    if (body.date >= firstDate && !plannedDates.has(body.date)) {
      await api.PUT('/planned-sessions/{id}', {params: {path: {id}}, body});
    }
  }

  for (const ride of scheduleRides(new Date())) {
    await addSession(getSessionSeedId(userId, ride), describeRide(ride));
  }
  for (let dayCount = 1; dayCount <= HISTORY_DAY_COUNT; dayCount++) {
    const date = getDate(-dayCount);
    const key = ROUTINE_KEYS[getISODay(addDays(new Date(), -dayCount))];
    if (key !== undefined) {
      const workout = getWorkout(key);
      const isMissed = dayCount % MISSED_ROUTINE_INTERVAL_DAYS === 0;
      await addSession(createSeedId(userId, `routine:${date}`), {
        ...workout,
        date,
        state: isMissed ? 'planned' : 'done',
        exercises: workout.exercises?.map(exercise => ({
          ...exercise,
          completedSetCount: isMissed ? 0 : exercise.setCount,
        })),
      });
    }
  }
}

/** Builds a block with a ride today, unless the coming two weeks have sessions. */
export async function seedTrainingBlock({api, userId}: Account): Promise<void> {
  const today = getDate(0);
  if ((await listSessions(api, today, getDate(14))).length > 0) {
    return;
  }
  const weekday = getISODay(new Date()) - 1;
  const getWorkout = await loadLibrary(api);
  // The block replaces this session if it starts today.
  await api.PUT('/planned-sessions/{id}', {
    params: {path: {id: createSeedId(userId, `session:${today}`)}},
    body: {...getWorkout('vo2max-4'), date: today},
  });
  await api.POST('/plan/blocks', {
    body: {
      goal: 'climbing',
      weekdays: [...new Set([weekday, (weekday + 2) % 7, ...WEEKEND])],
      weeklyHours: 7,
      weekCount: 8,
    },
  });
}
