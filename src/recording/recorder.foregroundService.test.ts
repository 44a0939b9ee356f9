import {
  createRecorderHarness,
  flushPromises,
  PROFILE,
  startRide,
} from './__tests__/recorderHarness';

// No timer fires unless a test advances it, as in the background on Android.
beforeEach(() => jest.useFakeTimers({doNotFake: ['setImmediate']}));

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
