import type {BackendUrls} from '../stack/backend';
import {type Account, signIn} from '../stack/signIn';
import {DEMO_EMAIL} from './demoAccount';
import {seedLights} from './lights';
import {seedMeals} from './meals';
import {seedNights} from './nights';
import {seedPastSessions, seedTrainingBlock} from './plan';
import {seedProfile} from './profile';
import {seedRides} from './rides';
import {seedRoutes} from './routes';

/** Each step uses only the public API, and adds only what the account lacks. */
const SEED_STEPS = [
  seedProfile,
  seedPastSessions,
  seedRides,
  seedNights,
  seedTrainingBlock,
  seedRoutes,
  seedLights,
  seedMeals,
];

export async function seedDemoAccount(
  urls: BackendUrls,
  email = DEMO_EMAIL,
): Promise<Account> {
  const account = await signIn(urls, email);
  for (const seedStep of SEED_STEPS) {
    await seedStep(account);
  }
  return account;
}
