import {START_MS, startRide} from './__tests__/recorderHarness';
import {readFinalPoints} from './pointLog';

// No timer fires unless a test advances it, as in the background on Android.
beforeEach(() => jest.useFakeTimers({doNotFake: ['setImmediate']}));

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
