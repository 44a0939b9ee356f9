import {
  createRecorderHarness,
  flushPromises,
  PROFILE,
  START_MS,
} from '../__tests__/recorderHarness';
import type {Interval} from './types';
import {startWorkoutCues} from './workoutCues';
import {getWorkoutProgress} from './workoutProgress';

const REP: Interval = {durationS: 300, targetPctFtp: 110, kind: 'work'};
const REST: Interval = {durationS: 90, targetPctFtp: 50, kind: 'recovery'};
const WARMUP: Interval = {durationS: 60, targetPctFtp: 60, kind: 'warmup'};

async function startWorkout() {
  const harness = await createRecorderHarness();
  const speak = jest.fn();
  const vibrate = jest.fn();
  startWorkoutCues(harness.recorder, {
    speech: {speak, stop: jest.fn()},
    haptics: {vibrate},
  });
  await harness.recorder.start(PROFILE, {
    workoutId: 'workout-1',
    workout: {title: '2 × 5', intervals: [WARMUP, REP, REST, REP]},
  });
  return {
    ...harness,
    getProgress: () => getWorkoutProgress(harness.getRide()),
    getSpokenTexts: () => speak.mock.calls.flat(),
    getVibrations: () => vibrate.mock.calls.flat(),
  };
}

beforeEach(() => {
  jest.useFakeTimers({doNotFake: ['setImmediate']});
});
afterEach(() => {
  jest.useRealTimers();
});

describe('progress', () => {
  it('gives the target, the time left and the next step', async () => {
    const {ride, getProgress} = await startWorkout();
    ride(100);
    expect(getProgress()).toMatchObject({
      step: {name: 'Rep 1 of 2', targetW: 275},
      remainingS: 260,
      nextStep: {name: 'Recovery', targetW: 125},
    });
  });

  it('stands still during a pause', async () => {
    const {ride, recorder, getProgress} = await startWorkout();
    ride(100);
    recorder.pause();
    ride(500);
    recorder.resume();
    ride(10);
    expect(getProgress()?.remainingS).toBe(250);
  });

  it('counts from a skip that was made during a pause', async () => {
    const {ride, recorder, getProgress} = await startWorkout();
    ride(100);
    recorder.pause();
    ride(20);
    recorder.addMarker({type: 'step', stepIndex: 2});
    ride(20);
    recorder.resume();
    ride(10);
    expect(getProgress()).toMatchObject({step: {index: 2}, remainingS: 80});
  });

  it('continues after the app is killed', async () => {
    const {ride, recorder, platform} = await startWorkout();
    ride(20);
    recorder.addMarker({type: 'step', stepIndex: 1});
    ride(30);
    recorder.addMarker({type: 'lap'});
    await flushPromises();

    const restarted = await createRecorderHarness({
      files: platform.files,
      startMs: START_MS + 600_000,
    });
    restarted.recorder.resume();
    restarted.ride(10);

    expect(getWorkoutProgress(restarted.getRide())).toMatchObject({
      step: {index: 1},
      remainingS: 260,
    });
  });

  it.each([
    [260, 'under'],
    [288, 'on'],
    [290, 'over'],
  ])('rates a measured %i W as %s a 275 W target', async (powerW, status) => {
    const {ride, emitReadings, getProgress} = await startWorkout();
    emitReadings({powerW});
    ride(100);
    expect(getProgress()?.targetStatus).toBe(status);
  });
});

describe('cues', () => {
  it('speaks each step, its approach and the end, without timers', async () => {
    const {ride, emitReadings, getSpokenTexts} = await startWorkout();
    emitReadings({powerW: 275});
    ride(760);
    expect(getSpokenTexts()).toEqual([
      'Warm-up. 1 minute at 150 watts.',
      '275 watts in 10 seconds.',
      'Rep 1 of 2. 5 minutes at 275 watts.',
      'Halfway.',
      'Recovery. 1 minute 30 seconds at 125 watts.',
      '275 watts in 10 seconds.',
      'Rep 2 of 2. 5 minutes at 275 watts.',
      'Halfway.',
      'Workout complete. Well done.',
    ]);
  });

  it('vibrates differently for an easy step, a rep and the end', async () => {
    const {ride, getVibrations} = await startWorkout();
    ride(760);
    expect(getVibrations()).toEqual([
      'short',
      'double',
      'short',
      'double',
      'long',
    ]);
  });

  it('corrects a rider who stays under target once in a rep', async () => {
    const {ride, emitReadings, getSpokenTexts} = await startWorkout();
    emitReadings({powerW: 200});
    ride(350);
    expect(getSpokenTexts().filter(text => text.includes('target'))).toEqual([
      'Under target. Aim for 275 watts.',
    ]);
  });
});
