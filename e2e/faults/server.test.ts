import {randomUUID} from 'node:crypto';
import type {Account} from '../../dev/stack/signIn';
import {waitUntil} from '../../dev/stack/waitUntil';
import {getData} from '../../src/services/apiClient';
import {
  createAccount,
  createOfflineData,
  fetchAccountData,
} from './support/account';
import {recordRide} from './support/actions';
import {type Phone, startPhone} from './support/phone';
import {type Stack, startStack} from './support/stack';

/** The second batch of points. The first one is an INSERT. */
const POINT_WRITE = /UPDATE ride_tracks/;
const ANALYSIS_WRITE = /INSERT INTO best_efforts/;
const TASK_MESSAGE = /LPUSH/;

let stack: Stack;
let account: Account;
let phone: Phone;

beforeAll(async () => {
  stack = await startStack();
});

afterAll(() => stack.stop());

beforeEach(async () => {
  // psycopg sends the text of a frequent statement only on a new connection.
  stack.postgres.closeConnections();
  account = await createAccount(stack);
  phone = await startPhone(stack.apiUrl, account);
});

afterEach(async () => {
  stack.postgres.setAvailable(true);
  stack.redis.setAvailable(true);
  await phone.stop();
});

async function syncUntil(heldRequest: Promise<void>) {
  const expectedData = await createOfflineData(phone);
  phone.setOnline(true);
  await heldRequest;
  return expectedData;
}

function waitUntilAllPending() {
  return waitUntil('three pending uploads', async () => {
    const items = phone.getUploads();
    return items.filter(item => item.status === 'pending').length === 3;
  });
}

/** Each change names another resource, so a late event of one is never taken for the other's. */
const CHANGES = {
  user: () =>
    account.api.PATCH('/users/me', {body: {displayName: randomUUID()}}),
  recovery: () =>
    account.api.PATCH('/sleep-settings', {body: {needMinutes: 450}}),
};

/** Repeats a change from another device until the phone invalidates the resource. */
function waitForLiveUpdate(resource: keyof typeof CHANGES) {
  const {queryClient} = phone.app.services;
  const queryKey = [resource, 'probe'];
  queryClient.setQueryData(queryKey, true);
  return waitUntil(`an invalidation of ${resource}`, async () => {
    await CHANGES[resource]();
    return queryClient.getQueryState(queryKey)?.isInvalidated;
  });
}

it('completes a sync unaided after the API is killed in a write', async () => {
  const expectedData = await syncUntil(stack.postgres.holdRequest(POINT_WRITE));

  await stack.killApi();
  await waitUntilAllPending();
  await waitUntil('the retries', async () => phone.getUploads().length === 0);

  expect(await fetchAccountData(account)).toEqual(expectedData);
});

it('analyses a ride whose worker was killed in the analysis', async () => {
  const expectedData = await syncUntil(
    stack.postgres.holdRequest(ANALYSIS_WRITE),
  );

  await stack.killWorker();
  await phone.sync();
  await stack.requeueLostAnalyses();

  expect(await fetchAccountData(account)).toEqual(expectedData);
});

it('keeps uploads pending while PostgreSQL is cut off', async () => {
  const expectedData = await syncUntil(stack.postgres.holdRequest(POINT_WRITE));

  stack.postgres.setAvailable(false);
  await waitUntilAllPending();
  stack.postgres.setAvailable(true);
  await phone.sync();

  expect(await fetchAccountData(account)).toEqual(expectedData);
});

it('analyses a ride whose analysis lost PostgreSQL', async () => {
  const expectedData = await syncUntil(
    stack.postgres.holdRequest(ANALYSIS_WRITE),
  );

  stack.postgres.closeConnections();
  await phone.sync();
  await stack.requeueLostAnalyses();

  expect(await fetchAccountData(account)).toEqual(expectedData);
});

it('analyses a ride whose task was lost with Redis', async () => {
  const expectedData = await syncUntil(stack.redis.holdRequest(TASK_MESSAGE));

  stack.redis.setAvailable(false);
  await waitUntil('the saved ride', async () =>
    phone.getUploads().every(item => item.kind !== 'ride'),
  );
  stack.redis.setAvailable(true);
  await phone.sync();
  await stack.requeueLostAnalyses();

  expect(await fetchAccountData(account)).toEqual(expectedData);
});

it('stores everything once when every first response is lost', async () => {
  const expectedData = await createOfflineData(phone);
  const seenRequests = new Set<string>();
  phone.proxy.dropResponses(request => {
    const key = /^(PUT|POST) .*content-length: \d+/is.exec(request)?.[0];
    const isFirst = key !== undefined && !seenRequests.has(key);
    seenRequests.add(key ?? '');
    return isFirst;
  });

  phone.setOnline(true);
  await phone.sync();

  expect(await fetchAccountData(account)).toEqual(expectedData);
});

it.each([
  ['postgres', {database: 'unavailable', redis: 'ok'}],
  ['redis', {database: 'ok', redis: 'unavailable'}],
] as const)('names %s in /health while it is cut off', async (name, body) => {
  stack[name].setAvailable(false);

  const response = await fetch(`${stack.apiUrl}/health`);

  expect(response.status).toBe(503);
  expect(await response.json()).toMatchObject(body);
});

it('resumes live updates after Redis was cut off', async () => {
  await waitForLiveUpdate('user');

  stack.redis.closeConnections();

  await expect(waitForLiveUpdate('recovery')).resolves.toBe(true);
});

it('resumes live updates after a connection attempt without PostgreSQL', async () => {
  await waitForLiveUpdate('user');
  stack.postgres.closeConnections();
  const tokenLookup = stack.postgres.holdRequest(/FROM sessions/);
  await phone.restart();
  await tokenLookup;

  stack.postgres.closeConnections();

  await expect(waitForLiveUpdate('recovery')).resolves.toBe(true);
});

it('serves one account from two API processes and two workers', async () => {
  const secondPhone = await startPhone(await stack.addProcesses(), account);
  const phones = [phone, secondPhone];
  secondPhone.app.platform.clock.advance(3_600_000);
  const expectedRides = [];
  for (const each of phones) {
    each.setOnline(false);
    for (let index = 0; index < 5; index++) {
      expectedRides.push(await recordRide(each, 120));
    }
  }
  secondPhone.proxy.setAvailable(true);
  await waitUntil('the second API', () =>
    secondPhone.app.services.api.GET('/health').catch(() => false),
  );

  phones.forEach(each => each.setOnline(true));
  await Promise.all(phones.map(each => each.sync())).finally(secondPhone.stop);

  expect((await fetchAccountData(account)).rides).toEqual(expectedRides);
  const {rideCount} = await getData(account.api.GET('/heat-map'));
  expect(rideCount).toBe(10);
});
