import fc from 'fast-check';
import {rideKeys, type RidePages} from '../rideCache';
import {createPoints} from './__tests__/rideFixtures';
import {createRideHarness, type Fault} from './__tests__/rideHarness';
import {
  deleteRide,
  mergeRideList,
  selectQueuedRides,
  updateRide,
} from './rideItems';
import {BATCH_POINT_COUNT} from './rideUploads';

const SEED_COUNT = 200;
const USER_IDS = ['anna', 'ben'];

const faultsArbitrary = fc.array(
  fc.constantFrom<Fault>(
    'none',
    'none',
    'none',
    'lostRequest',
    'lostResponse',
    'lostResponse',
    401,
    422,
    429,
    503,
  ),
  {maxLength: 25, size: 'max'},
);
const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(
      'finishRide',
      'finishRide',
      'rename',
      'delete',
      'offline',
      'online',
      'online',
      'signOut',
      'signIn',
      'signIn',
      'restart',
    ),
    choice: fc.nat(5),
    delayMs: fc.constantFrom(0, 50, 150, 250, 3_000),
  }),
  {minLength: 5, maxLength: 20, size: 'max'},
);

type Step =
  typeof stepsArbitrary extends fc.Arbitrary<(infer Item)[]> ? Item : never;
type Harness = ReturnType<typeof createRideHarness>;

interface ExpectedRide {
  id: string;
  userId: string;
  title: string;
  pointCount: number;
}

async function runStep(
  test: Harness,
  expectedRides: ExpectedRide[],
  {action, choice}: Step,
  stepIndex: number,
) {
  const {userId} = test.session.getState();
  const ownRides = expectedRides.filter(ride => ride.userId === userId);
  const chosenRide = ownRides[choice % ownRides.length];
  if (action === 'finishRide' && userId !== null) {
    const id = `ride-${stepIndex}`;
    const pointCount = choice === 0 ? BATCH_POINT_COUNT + 1 : choice;
    await test.finishRide({id, userId, points: createPoints(pointCount)});
    expectedRides.push({id, userId, title: 'Morning ride', pointCount});
  } else if (action === 'rename' && chosenRide) {
    chosenRide.title = `Title ${stepIndex}`;
    await updateRide(test.getQueue(), chosenRide, {title: chosenRide.title});
  } else if (action === 'delete' && chosenRide) {
    expectedRides.splice(expectedRides.indexOf(chosenRide), 1);
    await deleteRide(test.getQueue(), chosenRide);
  } else if (action === 'offline' || action === 'online') {
    test.setOnline(action === 'online');
  } else if (action === 'signOut') {
    test.signOut();
  } else if (action === 'signIn') {
    test.signIn(USER_IDS[choice % USER_IDS.length]);
  } else if (action === 'restart') {
    test.restart();
  }
}

/** Restores the network, and lets each user sign in and press Retry. */
async function syncEverything(test: Harness) {
  test.clearFaults();
  test.setOnline(true);
  await jest.advanceTimersByTimeAsync(1_000);
  for (const userId of USER_IDS) {
    test.signIn(userId);
    test.getItems().forEach(item => test.getQueue().retryGroup(item.groupId));
    await jest.advanceTimersByTimeAsync(60_000);
  }
}

function getListedRides(test: Harness) {
  const pages =
    test.queryClient.getQueryData<RidePages>(rideKeys.list({}))?.pages ?? [];
  const items = test.getItems();
  return mergeRideList(
    [...pages.flatMap(page => page.items), ...selectQueuedRides(items)],
    items,
  );
}

function sortById<Item extends {id: string}>(items: Item[]) {
  return [...items].sort((first, second) => first.id.localeCompare(second.id));
}

beforeEach(() => jest.useFakeTimers());

it(`loses, doubles and misassigns nothing in ${SEED_COUNT} seeded fault sequences`, async () => {
  const property = fc.asyncProperty(
    faultsArbitrary,
    stepsArbitrary,
    async (faults, steps) => {
      const test = createRideHarness(faults);
      const expectedRides: ExpectedRide[] = [];
      try {
        for (const [stepIndex, step] of steps.entries()) {
          await runStep(test, expectedRides, step, stepIndex);
          await jest.advanceTimersByTimeAsync(step.delayMs);
          const listedRides = getListedRides(test);
          for (const {id, title} of expectedRides) {
            expect(listedRides.filter(ride => ride.id === id)).toMatchObject([
              {title, tss: 64},
            ]);
          }
        }
        await syncEverything(test);
      } finally {
        test.stop();
        jest.clearAllTimers();
      }

      const serverRides = [...test.storedRides.values()].map(
        ({ride, userId, timestamps}) => ({
          id: ride.id,
          userId,
          title: ride.title,
          pointCount: ride.state === 'saved' ? timestamps.size : null,
        }),
      );
      expect(sortById(serverRides)).toEqual(sortById(expectedRides));
      expect(test.getItems()).toEqual([]);
      expect(await test.listLogs()).toEqual([]);
    },
  );

  for (let seed = 1; seed <= SEED_COUNT; seed++) {
    await fc.assert(property, {seed, numRuns: 1, unbiased: true});
  }
}, 120_000);
