import type {PlatformServices} from '../../platform/services';
import type {Unsubscribe} from '../../platform/types';
import {formatCount} from '../../utils/format';
import type {Recorder} from '../recorderTypes';
import {
  getWorkoutProgress,
  type TargetStatus,
  type WorkoutProgress,
  type WorkoutStep,
} from './workoutProgress';

const WARNING_S = 10;
const MIN_WARNED_STEP_S = 30;
const MIN_HALFWAY_REP_S = 240;
const OFF_TARGET_DELAY_S = 30;

function describeStep({name, durationS, targetW}: WorkoutStep): string {
  const minutes = Math.floor(durationS / 60);
  const seconds = durationS % 60;
  const duration = [
    minutes > 0 && formatCount(minutes, 'minute'),
    seconds > 0 && formatCount(seconds, 'second'),
  ];
  return `${name}. ${duration.filter(Boolean).join(' ')} at ${targetW} watts.`;
}

/** Returns a function that gives each cue within `step` once, when it is due. */
function createStepCues(step: WorkoutStep, initialElapsedS: number) {
  let previousElapsedS = initialElapsedS;
  let run = {status: null as TargetStatus | null, startS: initialElapsedS};
  let hasCorrected = false;

  return ({elapsedS, nextStep, targetStatus}: WorkoutProgress) => {
    const sinceS = previousElapsedS;
    const hasPassed = (timeS: number) => sinceS < timeS && timeS <= elapsedS;
    previousElapsedS = elapsedS;
    if (targetStatus !== run.status) {
      run = {status: targetStatus, startS: elapsedS};
    }

    if (
      nextStep?.kind === 'work' &&
      step.durationS >= MIN_WARNED_STEP_S &&
      hasPassed(step.durationS - WARNING_S)
    ) {
      return `${nextStep.targetW} watts in ${WARNING_S} seconds.`;
    }
    if (step.kind !== 'work') {
      return null;
    }
    if (step.durationS >= MIN_HALFWAY_REP_S && hasPassed(step.durationS / 2)) {
      return 'Halfway.';
    }
    const isOffTarget = targetStatus === 'under' || targetStatus === 'over';
    if (
      isOffTarget &&
      !hasCorrected &&
      elapsedS - run.startS >= OFF_TARGET_DELAY_S
    ) {
      hasCorrected = true;
      return targetStatus === 'under'
        ? `Under target. Aim for ${step.targetW} watts.`
        : `Over target. Ease to ${step.targetW} watts.`;
    }
    return null;
  };
}

/** Follows the recorder and not a screen, so the cues continue while the phone is locked. */
export function startWorkoutCues(
  recorder: Pick<Recorder, 'getSnapshot' | 'subscribe'>,
  {speech, haptics}: Pick<PlatformServices, 'speech' | 'haptics'>,
): Unsubscribe {
  let announcedKey: string | null = null;
  let getDueCue: ReturnType<typeof createStepCues> | null = null;

  function announceStep({step, elapsedS}: WorkoutProgress): void {
    getDueCue = step && createStepCues(step, elapsedS);
    if (step === null) {
      speech.speak('Workout complete. Well done.');
      haptics.vibrate('long');
    } else {
      const remainingS = Math.ceil(step.durationS - elapsedS);
      const isResumed = elapsedS > WARNING_S;
      speech.speak(
        describeStep(isResumed ? {...step, durationS: remainingS} : step),
      );
      haptics.vibrate(step.kind === 'work' ? 'double' : 'short');
    }
  }

  return recorder.subscribe(() => {
    const {ride} = recorder.getSnapshot();
    const progress = ride?.status === 'recording' && getWorkoutProgress(ride);
    if (!ride || !progress) {
      return;
    }
    const key = `${ride.id}:${progress.step?.index}`;
    if (key !== announcedKey) {
      announcedKey = key;
      announceStep(progress);
      return;
    }
    const cue = getDueCue?.(progress);
    if (cue) {
      speech.speak(cue);
    }
  });
}
