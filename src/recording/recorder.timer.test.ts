import {
  createRecorderHarness,
  PROFILE,
  START_MS,
  startRide,
} from './__tests__/recorderHarness';

// No timer fires unless a test advances it, as in the background on Android.
beforeEach(() => jest.useFakeTimers({doNotFake: ['setImmediate']}));

describe('timer', () => {
  it('follows the clock, not the number of timer ticks', async () => {
    const {platform, getRide} = await startRide();

    platform.clock.advance(300_000);
    jest.advanceTimersByTime(1000);

    expect(getRide().timerS).toBe(300);
  });

  it('excludes the time and distance of a pause', async () => {
    const {recorder, ride, finishedRides} = await startRide();
    ride(100);
    recorder.pause();
    ride(600);
    recorder.resume();
    ride(100);

    await recorder.save();

    expect(finishedRides[0]!.metrics.durationS).toBe(200);
    expect(finishedRides[0]!.metrics.distanceM / 1000).toBeCloseTo(2, 1);
  });

  it('leaves a gap in the line at a pause', async () => {
    const {recorder, ride, getRide} = await startRide();
    ride(10);
    recorder.pause();
    ride(60);
    recorder.resume();
    ride(5);

    expect(getRide().line.recentChunks[0]).toHaveLength(10);
    expect(getRide().line.openChunk).toHaveLength(5);
  });

  it('keeps events in order when the clock is set back', async () => {
    const {recorder, ride, platform, getRide} = await startRide();
    ride(10);

    platform.clock.advance(-60_000);
    recorder.pause();

    expect(getRide().timerS).toBe(10);
  });

  it('starts one ride when start is called twice', async () => {
    const {recorder, getRide} = await startRide();
    const {id} = getRide();

    await recorder.start(PROFILE);

    expect(getRide().id).toBe(id);
  });
});

describe('auto-pause', () => {
  it('pauses after 5 s below 1 m/s', async () => {
    const {ride, getRide} = await startRide();
    ride(10, 3);

    ride(5, 0.5);
    expect(getRide().status).toBe('recording');
    ride(1, 0.5);
    expect(getRide().status).toBe('autoPaused');
  });

  it('resumes on the second moving fix', async () => {
    const {ride, getRide} = await startRide();
    ride(10, 0);

    ride(1, 2);
    expect(getRide().status).toBe('autoPaused');
    ride(1, 2);
    expect(getRide().status).toBe('recording');
  });

  it('uses positions when fixes have no speed', async () => {
    const {ride, getRide} = await startRide();

    ride(10, 0, {speedMs: null});

    expect(getRide().status).toBe('autoPaused');
  });

  it('does not end a manual pause', async () => {
    const {recorder, ride, getRide} = await startRide();
    recorder.pause();

    ride(10);

    expect(getRide().status).toBe('paused');
  });

  it('is off when the preference is off', async () => {
    const {ride, getRide} = await startRide({isAutoPauseEnabled: false});

    ride(30, 0);

    expect(getRide().status).toBe('recording');
  });

  it('is off during a workout', async () => {
    const {recorder, ride, getRide} = await createRecorderHarness();
    await recorder.start(PROFILE, {workoutId: 'workout-1'});

    ride(30, 0);

    expect(getRide().status).toBe('recording');
  });

  it('is off while a sensor reports pedalling', async () => {
    const {ride, emitReadings, getRide} = await startRide();
    emitReadings({cadence: 90});

    ride(30, 0);

    expect(getRide().status).toBe('recording');
  });
});

describe('markers', () => {
  it('closes the current lap', async () => {
    const {recorder, ride, getRide} = await startRide();
    ride(60);
    recorder.addMarker({type: 'lap'});
    ride(15);

    expect(getRide()).toMatchObject({
      previousLap: {number: 1, durationS: 60},
      currentLap: {number: 2, durationS: 15},
    });
  });

  it('saves a workout step between the opening and closing events', async () => {
    const {recorder, ride, finishedRides} = await startRide();
    ride(10);
    recorder.addMarker({type: 'step', stepIndex: 1});
    ride(10);

    await recorder.save();

    expect(finishedRides[0]!.events).toEqual([
      {type: 'resume', timestampMs: START_MS},
      {type: 'step', stepIndex: 1, timestampMs: START_MS + 10_000},
      {type: 'pause', timestampMs: START_MS + 20_000},
    ]);
  });
});
