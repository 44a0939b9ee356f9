import {setTimeout as sleep} from 'node:timers/promises';
import {createRandom} from '../../dev/rider/random';
import {enqueueMealDeletion} from '../../src/services/uploads/mealItems';
import {deleteRide} from '../../src/services/uploads/rideItems';
import {startTestBackend, type TestBackend} from '../support/testBackend';
import {
  type AccountData,
  createAccount,
  fetchAccountData,
} from './support/account';
import {logMeal, recordRide, syncNight} from './support/actions';
import {type Phone, startPhone} from './support/phone';

const SEEDS = Array.from({length: 200}, (_, seed) => seed);
const STEP_COUNT = 12;
/** Long enough for a few requests, so that the next step meets an upload in progress. */
const MAX_STEP_DELAY_MS = 40;
const LOST_RESPONSE_PROBABILITY = 0.15;

type Step = (phone: Phone, expected: AccountData) => Promise<unknown>;

const STEPS: Record<string, Step> = {
  recordRide: async (phone, {rides}) => rides.push(await recordRide(phone, 30)),
  logMeal: async (phone, {mealIds}) => mealIds.push(await logMeal(phone)),
  syncNewNight: async (phone, {nightDates}) =>
    nightDates.push(await syncNight(phone, nightDates.length + 1)),
  syncNightAgain: async (phone, {nightDates}) =>
    nightDates.length > 0 && syncNight(phone, nightDates.length),
  async deleteRide({app, userId}, {rides}) {
    for (const {id} of rides.splice(1, 1)) {
      await deleteRide(app.services.uploadQueue, {id, userId, title: 'Ride'});
    }
  },
  async deleteMeal({app, userId}, {mealIds}) {
    for (const id of mealIds.splice(1, 1)) {
      await enqueueMealDeletion(app.services.uploadQueue, userId, id);
    }
  },
  goOffline: async phone => phone.setOnline(false),
  goOnline: async phone => phone.setOnline(true),
  restart: phone => phone.restart(),
};

let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend({skipsFoodTables: true});
});

afterAll(() => backend.stop());

it.concurrent.each(SEEDS)('stores sequence %i exactly once', async seed => {
  const stepRandom = createRandom(seed);
  const responseRandom = createRandom(SEEDS.length + seed);
  const steps = Object.values(STEPS);
  const account = await createAccount(backend);
  const phone = await startPhone(backend.apiUrl, account);
  const expected: AccountData = {rides: [], mealIds: [], nightDates: []};
  phone.proxy.dropResponses(
    request =>
      /^(PUT|POST|DELETE) /.test(request) &&
      responseRandom.getUniform() < LOST_RESPONSE_PROBABILITY,
  );

  try {
    for (let index = 0; index < STEP_COUNT; index++) {
      const step = steps[Math.floor(stepRandom.getUniform() * steps.length)]!;
      await step(phone, expected);
      await sleep(stepRandom.getUniform() * MAX_STEP_DELAY_MS);
    }
    phone.setOnline(true);
    await phone.sync();
  } finally {
    await phone.stop();
  }

  expected.mealIds.sort();
  expect(await fetchAccountData(account)).toEqual(expected);
});
