import path from 'node:path';
import {seedMeals} from '../../dev/seed/meals';
import {seedNights} from '../../dev/seed/nights';
import {seedTrainingBlock} from '../../dev/seed/plan';
import {seedRoutes} from '../../dev/seed/routes';
import {type BackendUrls, createServerEnv} from '../../dev/stack/backend';
import {PROJECT_DIRECTORY, SERVER_DIRECTORY} from '../../dev/stack/directories';
import {runPython} from '../../dev/stack/python';
import {type Account, signIn} from '../../dev/stack/signIn';
import type {TestBackend} from './testBackend';

const EMAIL = 'long-history@chainring.test';
const SCRIPT_PATH = path.join(PROJECT_DIRECTORY, 'dev/stack/long_history.py');

/** Writes 2,000 rides to the database; uploading them would take several minutes. */
export function createLongHistoryRider({options}: TestBackend): Promise<void> {
  return runPython([SCRIPT_PATH, EMAIL], {
    ...createServerEnv(options),
    PYTHONPATH: SERVER_DIRECTORY,
  });
}

/** Signs in as the rider of `createLongHistoryRider`, and adds the demo's other data. */
export async function signInLongHistoryRider(
  urls: BackendUrls,
): Promise<Account> {
  const account = await signIn(urls, EMAIL);
  for (const seedStep of [
    seedNights,
    seedTrainingBlock,
    seedRoutes,
    seedMeals,
  ]) {
    await seedStep(account);
  }
  return account;
}
