import {randomUUID} from 'node:crypto';
import type {Account} from '../../dev/stack/signIn';
import {waitUntil} from '../../dev/stack/waitUntil';
import {startTestBackend, type TestBackend} from '../support/testBackend';
import {
  createAccount,
  createOfflineData,
  fetchAccountData,
  NO_DATA,
} from './support/account';
import {emitFixes, logMeal, startRide, syncNight} from './support/actions';
import {type Phone, startPhone} from './support/phone';

let backend: TestBackend;
let account: Account;
let phone: Phone;

beforeAll(async () => {
  backend = await startTestBackend({skipsFoodTables: true});
});

afterAll(() => backend.stop());

beforeEach(async () => {
  account = await createAccount(backend);
  phone = await startPhone(backend.apiUrl, account);
});

afterEach(() => phone.stop());

const getRecorder = () => phone.app.services.recorder;

/**
 * Runs `action` and the sync, with a kill after `writeCount` writes. Like a rider, it repeats
 * an action that the app had not confirmed. Resolves with false if the sync ended first.
 */
async function runWithKill(writeCount: number, action: () => Promise<unknown>) {
  let isConfirmed = false;
  const kill = phone.app.disk.killInWrite(writeCount).then(() => true);
  const completion = action().then(async () => {
    isConfirmed = true;
    await phone.sync();
    return false;
  });
  const wasKilled = await Promise.race([kill, completion]);
  await phone.restart();
  if (!isConfirmed) {
    await action();
  }
  await phone.sync();
  return wasKilled;
}

describe('a kill in each write from saving to the end of the sync', () => {
  it('leaves each ride once', async () => {
    const rides = [];
    do {
      rides.push(await startRide(phone, 60));
    } while (await runWithKill(rides.length - 1, () => getRecorder().save()));

    expect(rides.length).toBeGreaterThan(5);
    expect(await fetchAccountData(account)).toEqual({...NO_DATA, rides});
  });

  it('leaves each meal once', async () => {
    const mealIds: string[] = [];
    const logLastMeal = () => logMeal(phone, mealIds.at(-1));
    do {
      mealIds.push(randomUUID());
    } while (await runWithKill(mealIds.length - 1, logLastMeal));

    expect(mealIds.length).toBeGreaterThan(2);
    expect((await fetchAccountData(account)).mealIds).toEqual(mealIds.sort());
  });

  it('leaves each night once', async () => {
    let nightCount = 0;
    const syncLastNight = () => syncNight(phone, nightCount);
    do {
      nightCount += 1;
    } while (await runWithKill(nightCount - 1, syncLastNight));

    expect(nightCount).toBeGreaterThan(3);
    const {nightDates} = await fetchAccountData(account);
    expect(nightDates).toHaveLength(nightCount);
  });
});

it('loses at most one log write to a kill while recording', async () => {
  const {id} = await startRide(phone, 60);
  const kill = phone.app.disk.killInWrite(0);
  await emitFixes(phone, 3);
  await kill;

  await phone.restart();
  expect(getRecorder().getSnapshot().ride?.status).toBe('interrupted');
  await getRecorder().save();
  await phone.sync();

  // The first half of three lines holds one whole point.
  const {rides} = await fetchAccountData(account);
  expect(rides).toEqual([{id, pointCount: 61}]);
});

describe('full storage', () => {
  const setStorageFull = (isFull: boolean) =>
    phone.app.platform.files.setStorageFull(isFull);

  it('is reported by the recorder, which keeps every point', async () => {
    const {id} = await startRide(phone, 30);
    setStorageFull(true);
    await emitFixes(phone, 30);
    await getRecorder().save();
    expect(getRecorder().getSnapshot()).toMatchObject({
      ride: {hasStorageError: true},
      saveState: 'failed',
    });

    setStorageFull(false);
    await getRecorder().save();
    await phone.sync();

    const {rides} = await fetchAccountData(account);
    expect(rides).toEqual([{id, pointCount: 60}]);
  });

  it('rejects a meal and a night instead of confirming them', async () => {
    setStorageFull(true);

    await expect(logMeal(phone)).rejects.toThrow('SQLITE_FULL');
    await expect(syncNight(phone, 1)).rejects.toThrow('ENOSPC');
  });

  it('doubles nothing when sent items cannot leave the queue', async () => {
    const expectedData = await createOfflineData(phone);
    setStorageFull(true);
    phone.setOnline(true);
    await waitUntil(
      'the last item',
      async () => (await fetchAccountData(account)).nightDates.length > 0,
    );

    setStorageFull(false);
    await phone.restart();
    await phone.sync();

    expect(await fetchAccountData(account)).toEqual(expectedData);
  });
});
