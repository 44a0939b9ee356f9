import {
  createRecorderHarness,
  flushPromises,
  START_MS,
  startRide,
} from './__tests__/recorderHarness';
import {readFinalPoints} from './pointLog';

const RESTART_MS = START_MS + 3_600_000;

beforeEach(() => jest.useFakeTimers({doNotFake: ['setImmediate']}));

type Harness = Awaited<ReturnType<typeof startRide>>;

/** Completes each second's writes before the next fix, as on a phone. */
async function rideWithWrites({ride}: Harness, durationS: number) {
  for (let second = 0; second < durationS; second++) {
    ride(1);
    await flushPromises();
  }
}

function restartApp({platform: {files}}: Harness, userId?: string) {
  return createRecorderHarness({files, userId, startMs: RESTART_MS});
}

describe('a killed app', () => {
  it('loses less than 5 s of the ride', async () => {
    const harness = await startRide();
    await rideWithWrites(harness, 62);

    const {getRide} = await restartApp(harness);

    expect(getRide().status).toBe('interrupted');
    expect(getRide().timerS).toBeGreaterThan(57);
  });

  it('treats the downtime as a pause when the ride resumes', async () => {
    const harness = await startRide();
    await rideWithWrites(harness, 60);

    const {recorder, ride, finishedRides} = await restartApp(harness);
    recorder.resume();
    ride(30);
    await recorder.save();

    expect(finishedRides[0]).toMatchObject({
      id: harness.getRide().id,
      pointCount: 90,
      metrics: {durationS: 90},
    });
  });

  it('does not use the GPS until the ride resumes', async () => {
    const harness = await startRide();
    await rideWithWrites(harness, 6);

    const {platform} = await restartApp(harness);

    expect(platform.location.hasWatchers()).toBe(false);
  });

  it('completes a save that had not reached the upload queue', async () => {
    const harness = await startRide({
      onRideFinished: () => new Promise(() => {}),
    });
    harness.ride(100);
    void harness.recorder.save();
    await flushPromises();

    const {recorder, finishedRides} = await restartApp(harness);

    expect(finishedRides).toMatchObject([{pointCount: 100}]);
    expect(recorder.getSnapshot().ride).toBeNull();
  });

  it.each(['save', 'discard'] as const)(
    'finds no ride after %s',
    async command => {
      const harness = await startRide();
      harness.ride(100);
      await harness.recorder[command]();

      const {recorder, finishedRides} = await restartApp(harness);

      expect(recorder.getSnapshot().ride).toBeNull();
      expect(finishedRides).toEqual([]);
    },
  );
});

describe('a full disk', () => {
  it('keeps recording and reports the error', async () => {
    const harness = await startRide();
    harness.platform.files.setStorageFull(true);

    await rideWithWrites(harness, 10);

    expect(harness.getRide()).toMatchObject({
      status: 'recording',
      hasStorageError: true,
    });
  });

  it('writes the missing points once there is space', async () => {
    const harness = await startRide();
    harness.platform.files.setStorageFull(true);
    await rideWithWrites(harness, 27);

    harness.platform.files.setStorageFull(false);
    await rideWithWrites(harness, 3);

    expect(harness.getRide().hasStorageError).toBe(false);
    expect((await restartApp(harness)).getRide().line.openChunk).toHaveLength(
      30,
    );
  });

  it('keeps the ride for another attempt when the save fails', async () => {
    const {recorder, platform, ride} = await startRide();
    platform.files.setStorageFull(true);
    ride(100);
    await recorder.save();
    expect(recorder.getSnapshot().saveState).toBe('failed');

    platform.files.setStorageFull(false);
    const rideId = await recorder.save();

    expect(await readFinalPoints(platform.files, rideId!)).toHaveLength(100);
  });
});

describe('ownership', () => {
  it('does not offer a ride to another user', async () => {
    const harness = await startRide();
    await rideWithWrites(harness, 6);

    const {recorder} = await restartApp(harness, 'user-2');

    expect(recorder.getSnapshot().ride).toBeNull();
  });

  it('keeps recording when the token expires', async () => {
    const {session, ride, getRide} = await startRide();

    await session.expireToken('token');
    await flushPromises();
    ride(10);

    expect(getRide()).toMatchObject({status: 'recording', timerS: 10});
  });

  it('hides the ride when another user signs in', async () => {
    const {recorder, session} = await startRide();
    await session.expireToken('token');

    await session.signIn({userId: 'user-2', token: 'token-2'});
    await flushPromises();

    expect(recorder.getSnapshot().ride).toBeNull();
  });

  it('offers the whole ride when its owner signs in again', async () => {
    const {session, ride, getRide} = await startRide();
    ride(62);
    await session.signOut();

    await session.signIn({userId: 'user-1', token: 'token-2'});
    await flushPromises();

    expect(getRide()).toMatchObject({status: 'interrupted', timerS: 62});
  });
});
