import {prepareDataForValidation} from 'formik';
import {array, mixed, type NumberSchema, object, string} from 'yup';
import {
  calculateWorkoutTss,
  flattenGroups,
  groupIntervals,
  type IntervalGroup,
  sumDurationS,
} from '../../../recording/workout/intervals';
import type {Interval, IntervalKind} from '../../../recording/workout/types';
import type {PlannedSession} from '../../../services/plan.api';
import type {Exercise} from '../../../services/workouts.api';
import {
  createNumberSchema,
  formatDecimalInput,
  parseDecimal,
} from '../../../utils/numberInput';

const MIN_INTERVAL_S = 5;
const MAX_DURATION_MIN = 24 * 60;
const MAX_INTERVAL_COUNT = 200;
const MAX_EASY_PCT_FTP = 75;
export const MAX_EXERCISE_COUNT = 30;

interface IntervalValues {
  minutes: string;
  seconds: string;
  pctFtp: string;
}

/** A single step has no `rest`. */
export interface StepValues {
  kind: IntervalKind;
  count: string;
  interval: IntervalValues;
  rest: IntervalValues | null;
}

export interface SessionValues {
  title: string;
  date: string;
  description: string;
  /** Used only without steps, like `tss`. */
  minutes: string;
  tss: string;
  steps: StepValues[];
  exercises: (Omit<Exercise, 'setCount'> & {setCount: string})[];
}

function createIntegerSchema(min: number, max: number, isOptional = false) {
  const message = `${min} to ${max}`;
  return createNumberSchema({min, max, message, isInteger: true, isOptional});
}

const intervalSchema = object({
  minutes: createIntegerSchema(0, MAX_DURATION_MIN, true),
  seconds: createIntegerSchema(0, 59, true).test(
    'duration',
    `At least ${MIN_INTERVAL_S} s`,
    (seconds = 0, {parent}) => parent.minutes > 0 || seconds >= MIN_INTERVAL_S,
  ),
  pctFtp: createNumberSchema({min: 20, max: 400, message: '20 to 400'}),
});

const stepSchema = object({
  count: createIntegerSchema(1, 50),
  interval: intervalSchema,
  rest: intervalSchema.nullable(),
});

function createIntervalValues(interval: Interval): IntervalValues {
  return {
    minutes: String(Math.floor(interval.durationS / 60)),
    seconds: String(interval.durationS % 60),
    pctFtp: formatDecimalInput(interval.targetPctFtp),
  };
}

export function createStepValues(group: IntervalGroup): StepValues {
  return {
    kind: group.interval.kind,
    count: String(group.count),
    interval: createIntervalValues(group.interval),
    rest: group.rest && createIntervalValues(group.rest),
  };
}

function parseInterval(values: IntervalValues, kind?: IntervalKind): Interval {
  const targetPctFtp = parseDecimal(values.pctFtp);
  return {
    durationS:
      (parseDecimal(values.minutes) || 0) * 60 +
      (parseDecimal(values.seconds) || 0),
    targetPctFtp,
    kind: kind ?? (targetPctFtp > MAX_EASY_PCT_FTP ? 'work' : 'recovery'),
  };
}

/** Returns null while one of the step's fields is invalid. */
export function parseStep(step: StepValues): IntervalGroup | null {
  // Formik validates an empty field as undefined.
  if (!stepSchema.isValidSync(prepareDataForValidation(step))) {
    return null;
  }
  return {
    count: parseDecimal(step.count),
    interval: parseInterval(step.interval, step.kind),
    rest: step.rest && parseInterval(step.rest),
  };
}

export function parseSteps(steps: StepValues[]): Interval[] {
  return flattenGroups(steps.map(parseStep).filter(group => group !== null));
}

export function isWithinLimits(intervals: Interval[]): boolean {
  return (
    intervals.length <= MAX_INTERVAL_COUNT &&
    sumDurationS(intervals) <= MAX_DURATION_MIN * 60
  );
}

export const LIMITS_TEXT = `A workout can have up to ${MAX_INTERVAL_COUNT} intervals and last up to 24 hours.`;

/** Skips the validation of a field that is hidden while the session has steps. */
function requireWithoutSteps(schema: NumberSchema) {
  return mixed().when('steps', ([steps]) => (steps.length ? mixed() : schema));
}

export const sessionSchema = object({
  title: string().trim().required('Give the session a name.'),
  minutes: requireWithoutSteps(
    createNumberSchema({
      min: 0,
      max: MAX_DURATION_MIN,
      message: 'Enter the minutes, up to 1,440.',
    }),
  ),
  tss: requireWithoutSteps(createIntegerSchema(0, 2000, true)),
  steps: array(stepSchema),
  exercises: array(
    object({
      name: string().trim().required('Name the exercise.'),
      setCount: createIntegerSchema(1, 10),
      amount: string().trim().required('For example, 10 reps'),
    }),
  ),
});

export function createSessionValues(session: PlannedSession): SessionValues {
  const isNew = session.title === '';
  const hasSteps = session.intervals.length > 0;
  return {
    title: session.title,
    date: session.date,
    description: session.description,
    minutes: isNew ? '' : formatDecimalInput(session.durationS / 60),
    tss: hasSteps ? '' : formatDecimalInput(session.targetTss, 0),
    steps: groupIntervals(session.intervals).map(createStepValues),
    exercises: session.exercises.map(exercise => ({
      ...exercise,
      setCount: String(exercise.setCount),
    })),
  };
}

export function calculateFigures(
  intervals: Interval[],
): Pick<PlannedSession, 'durationS' | 'targetTss' | 'intervals'> {
  return {
    intervals,
    durationS: sumDurationS(intervals),
    targetTss: calculateWorkoutTss(intervals),
  };
}

export function applySessionValues(
  session: PlannedSession,
  values: SessionValues,
): PlannedSession {
  const figures =
    values.steps.length > 0
      ? calculateFigures(parseSteps(values.steps))
      : {
          intervals: [],
          durationS: Math.round(parseDecimal(values.minutes) * 60),
          targetTss: parseDecimal(values.tss) || null,
        };
  return {
    ...session,
    ...figures,
    title: values.title.trim(),
    date: values.date,
    description: values.description.trim(),
    exercises: values.exercises.map(exercise => {
      const setCount = parseDecimal(exercise.setCount);
      const completedSetCount = Math.min(exercise.completedSetCount, setCount);
      return {...exercise, setCount, completedSetCount};
    }),
  };
}
