import uuid from 'react-native-uuid';
import type {IconName, Tone} from '../../components';
import type {RideOptions} from '../../recording/pointLog';
import {getTargetW} from '../../recording/workout/intervals';
import type {PlanCalendar, PlannedSession} from '../../services/plan.api';
import type {Workout} from '../../services/workouts.api';
import {
  formatCount,
  formatDuration,
  formatIsoDate,
  formatNumber,
} from '../../utils/format';

export const SESSION_TYPES: Record<
  Workout['type'],
  {label: string; icon: IconName}
> = {
  ride: {label: 'Ride', icon: 'bike'},
  strength: {label: 'Strength', icon: 'dumbbell'},
  mobility: {label: 'Mobility', icon: 'yoga'},
};

export const SESSION_STATES: Record<
  PlannedSession['state'],
  {label: string; icon: IconName; tone: Tone}
> = {
  planned: {label: 'Planned', icon: 'clock-outline', tone: 'primary'},
  done: {label: 'Done', icon: 'check', tone: 'success'},
  missed: {label: 'Missed', icon: 'close', tone: 'error'},
  skipped: {label: 'Skipped', icon: 'minus', tone: 'neutral'},
};

/** "52 min · 68 TSS", and with `ftpW` also the reps' highest target. */
export function describeWorkout(
  workout: Workout,
  ftpW?: number | null,
): string {
  const {durationS, targetTss, exercises, intervals} = workout;
  const repTargetsW = intervals
    .filter(({kind}) => kind === 'work')
    .map(interval => getTargetW(interval, ftpW ?? 0));
  const parts = [
    durationS && formatDuration(durationS),
    targetTss && `${formatNumber(targetTss)} TSS`,
    exercises.length && formatCount(exercises.length, 'exercise'),
    ftpW && repTargetsW.length && `${Math.max(...repTargetsW)} W`,
  ];
  return parts.filter(Boolean).join(' · ') || SESSION_TYPES[workout.type].label;
}

/** The sessions still to do after `day`, earliest first. */
export function listUpcomingSessions(
  calendar: PlanCalendar,
  day: Date,
): PlannedSession[] {
  const firstDate = formatIsoDate(day);
  return calendar.sessions
    .filter(({state, date}) => state === 'planned' && date > firstDate)
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}

export function createSession(workout: Workout, date: string): PlannedSession {
  return {...workout, id: uuid.v4(), date, state: 'planned', rideId: null};
}

export function getRideOptions({
  id,
  title,
  intervals,
}: PlannedSession): RideOptions {
  return intervals.length > 0
    ? {workoutId: id, workout: {title, intervals}}
    : {};
}
