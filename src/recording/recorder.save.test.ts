import {startRide} from './__tests__/recorderHarness';
import {readFinalPoints} from './pointLog';
import {isShortRide} from './saveRide';

// No timer fires unless a test advances it, as in the background on Android.
beforeEach(() => jest.useFakeTimers({doNotFake: ['setImmediate']}));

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
