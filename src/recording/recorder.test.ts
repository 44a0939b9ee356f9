import {
  createRecorderHarness,
  flushPromises,
  PROFILE,
  START_MS,
  startRide,
} from './__tests__/recorderHarness';
import {readFinalPoints} from './pointLog';
import {isShortRide} from './saveRide';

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

describe('GPS', () => {
  it('counts the time and distance of a tunnel', async () => {
    const {ride, travelWithoutFixes, getRide} = await startRide();
    ride(60);
    travelWithoutFixes(120);
    ride(60);

    expect(getRide().timerS).toBe(240);
    expect(getRide().distanceM / 1000).toBeCloseTo(2.4, 1);
  });

  it('reports no speed or power while the signal is lost', async () => {
    const {recorder, ride, travelWithoutFixes} = await startRide();
    ride(60);

    travelWithoutFixes(6);
    jest.advanceTimersByTime(1000);

    expect(recorder.getSnapshot()).toMatchObject({
      gps: {signal: 'lost'},
      ride: {status: 'recording', speedMs: null, powerW: null},
    });
  });

  it('reports a weak signal above 20 m of accuracy', async () => {
    const {recorder, ride} = await startRide();

    ride(1, 10, {accuracyM: 21});

    expect(recorder.getSnapshot().gps.signal).toBe('weak');
  });

  it('does not record a position spike', async () => {
    const {recorder, ride, finishedRides} = await startRide();
    ride(10);
    ride(1, 10, {lat: 48});
    ride(10);

    await recorder.save();

    expect(finishedRides[0]!.pointCount).toBe(20);
  });

  it('does not record a cached fix from before the start', async () => {
    const {recorder, ride, getRide} = await startRide();

    ride(1, 10, {timestampMs: START_MS - 600_000});

    expect(getRide().line.openChunk).toEqual([]);
    expect(recorder.getSnapshot().gps.signal).toBe('searching');
  });

  it('stops watching once the ride is saved', async () => {
    const {recorder, platform} = await startRide();

    await recorder.save();

    expect(platform.location.hasWatchers()).toBe(false);
  });
});

describe('sensors', () => {
  it('records an indoor ride from a power meter without fixes', async () => {
    const {recorder, platform, emitReadings, finishedRides} = await startRide();
    for (let second = 0; second < 3600; second++) {
      emitReadings({powerW: 200});
      platform.clock.advance(1000);
    }

    await recorder.save();

    // One hour at 80% of FTP: TSS = 100 × 0.8².
    expect(finishedRides[0]!.powerSource).toBe('measured');
    expect(finishedRides[0]!.metrics.tss).toBeCloseTo(64, 0);
  });

  it('adds the current readings to each fix', async () => {
    const {recorder, platform, ride, emitReadings} = await startRide();
    ride(1);
    emitReadings({hr: 150, cadence: 88, wheelSpeedMs: 9.5});
    ride(1);

    const points = await readFinalPoints(
      platform.files,
      (await recorder.save())!,
    );

    expect(points).toHaveLength(2);
    expect(points[1]).toMatchObject({hr: 150, cadence: 88, speedMs: 9.5});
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

describe('foreground service', () => {
  it('keeps running during a pause', async () => {
    const {recorder, platform} = await startRide();

    recorder.pause();
    await flushPromises();

    expect(platform.foregroundService.getNotification()?.title).toBe(
      'Ride paused',
    );
  });

  it('stops when the ride is discarded', async () => {
    const {recorder, platform} = await startRide();

    await recorder.discard();
    await flushPromises();

    expect(platform.foregroundService.getNotification()).toBeNull();
  });

  it('reports a refusal and keeps recording', async () => {
    const {recorder, platform} = await createRecorderHarness();
    jest
      .spyOn(platform.foregroundService, 'start')
      .mockRejectedValue(new Error());

    await recorder.start(PROFILE);
    await flushPromises();

    expect(recorder.getSnapshot()).toMatchObject({
      hasForegroundServiceError: true,
      ride: {status: 'recording'},
    });
  });
});

describe('stop', () => {
  it('writes the estimated power into the final points', async () => {
    const {recorder, platform, ride} = await startRide();
    ride(120);

    const points = await readFinalPoints(
      platform.files,
      (await recorder.save())!,
    );

    // 10 × (84 × 9.81 × 0.005 + 0.5 × 1.225 × 0.32 × 10²) / 0.97 = 244.5 W
    expect(points[60]!.powerW).toBe(245);
  });

  it('names the ride after its local start time', async () => {
    const {recorder, finishedRides} = await startRide();

    await recorder.save();

    expect(finishedRides[0]!.title).toBe('Morning ride');
  });

  it('hands the ride over once when save is called twice', async () => {
    const {recorder, finishedRides} = await startRide();

    await Promise.all([recorder.save(), recorder.save()]);

    expect(finishedRides).toHaveLength(1);
  });

  it.each([
    {durationS: 59, speedMs: 10, expected: true},
    {durationS: 80, speedMs: 1.1, expected: true},
    {durationS: 60, speedMs: 10, expected: false},
  ])(
    'isShortRide is $expected after $durationS s at $speedMs m/s',
    async ({durationS, speedMs, expected}) => {
      const {ride, getRide} = await startRide();

      ride(durationS, speedMs);

      expect(isShortRide(getRide())).toBe(expected);
    },
  );
});
