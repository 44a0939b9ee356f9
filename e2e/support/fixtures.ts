import {test as base, expect} from '@playwright/test';
import {randomBytes} from 'node:crypto';
import path from 'node:path';
import {fetchMessages, type MailMessage} from '../../dev/mailbox/client';
import {MAILBOX_PATH} from '../../dev/preview/paths';
import type {SimulatorSettings} from '../../dev/preview/phone/settings';
import {seedDemoAccount} from '../../dev/seed';
import {DEMO_EMAIL} from '../../dev/seed/demoAccount';
import type {BackendUrls} from '../../dev/stack/backend';
import {PROJECT_DIRECTORY} from '../../dev/stack/directories';
import {type Account, signIn, waitForSignInCode} from '../../dev/stack/signIn';
import {getData, type Schemas} from '../../src/services/apiClient';
import {type CaptureOptions, saveScreenshot} from './captureScreen';
import {signInLongHistoryRider} from './longHistory';
import {Phone} from './phone';
import {findScreenProblems} from './screenProblems';
import {HAS_LONG_HISTORY, UNITS, VARIANT_SUFFIX} from './variant';

type Profile = Schemas['UserUpdate'];

export interface Rider extends Account {
  user: Schemas['User'];
}

interface Fixtures {
  phone: Phone;
  mailbox: {
    getMessages(email: string): Promise<MailMessage[]>;
    /** Pass `previousCount` to skip the messages that `email` already has. */
    waitForCode(email: string, previousCount?: number): Promise<string>;
  };
  /** Creates an onboarded rider without rides, and leaves the app closed. */
  createRider(profile?: Profile): Promise<Rider>;
  /** Opens the app, signed in as `account`. */
  openAppAs(
    account: Account,
    settings?: Partial<SimulatorSettings>,
  ): Promise<void>;
  signInNewRider(
    profile?: Profile,
    settings?: Partial<SimulatorSettings>,
  ): Promise<Rider>;
  /** The tests of one worker share this rider, so they must not depend on changes to it. */
  signInDemoRider(settings?: Partial<SimulatorSettings>): Promise<Rider>;
  /** Writes `screenshots/<name>-<project>.png`, and fails the test for a problem of accessibility or layout. */
  captureScreen(name: string, options?: CaptureOptions): Promise<void>;
}

interface WorkerFixtures {
  urls: BackendUrls;
  getDemoAccount(): Promise<Account>;
}

const NEW_RIDER_PROFILE: Profile = {
  displayName: 'Alex Rider',
  weightKg: 75,
  heightCm: 180,
  birthYear: 1990,
  sex: 'male',
  ftpW: 250,
  maxHr: 185,
  timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export function createUniqueEmail(): string {
  return `rider-${randomBytes(4).toString('hex')}@chainring.test`;
}

async function updateProfile(
  account: Account,
  profile?: Profile,
): Promise<Rider> {
  const body: Profile = {units: UNITS, ...profile};
  return {
    ...account,
    user: await getData(account.api.PATCH('/users/me', {body})),
  };
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  urls: [
    // Playwright reads a fixture's dependencies from this destructuring pattern.
    async ({}, provide) => {
      const apiUrl = new URL(process.env.PREVIEW_URL!).origin;
      await provide({apiUrl, mailboxUrl: apiUrl + MAILBOX_PATH});
    },
    {scope: 'worker'},
  ],
  getDemoAccount: [
    async ({urls}, provide, {parallelIndex}) => {
      // A new code invalidates the previous one, so workers cannot share an address.
      const email =
        parallelIndex === 0 ? DEMO_EMAIL : `${parallelIndex}.${DEMO_EMAIL}`;
      let seeding: Promise<Account> | undefined;
      await provide(
        () =>
          (seeding ??= HAS_LONG_HISTORY
            ? signInLongHistoryRider(urls)
            : seedDemoAccount(urls, email)),
      );
    },
    {scope: 'worker'},
  ],

  baseURL: ({urls}, provide) => provide(urls.apiUrl),
  page: async ({page}, provide) => {
    const pageErrors: string[] = [];
    page.on('pageerror', error =>
      pageErrors.push(error.stack ?? error.message),
    );
    await provide(page);
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
  phone: ({page}, provide) => provide(new Phone(page)),
  mailbox: ({urls: {mailboxUrl}}, provide) =>
    provide({
      getMessages: email => fetchMessages(mailboxUrl, email),
      waitForCode: (email, previousCount) =>
        waitForSignInCode(mailboxUrl, email, previousCount),
    }),
  createRider: ({urls}, provide) =>
    provide(async profile =>
      updateProfile(await signIn(urls, createUniqueEmail()), {
        ...NEW_RIDER_PROFILE,
        ...profile,
      }),
    ),
  openAppAs: ({phone}, provide) =>
    provide(async ({userId, token}, settings) => {
      await phone.open(settings);
      await phone.evaluate(
        ({services}, credentials) => services.session.signIn(credentials),
        {userId, token},
      );
    }),
  signInNewRider: ({createRider, openAppAs}, provide) =>
    provide(async (profile, settings) => {
      const rider = await createRider(profile);
      await openAppAs(rider, settings);
      return rider;
    }),
  signInDemoRider: ({getDemoAccount, openAppAs}, provide) =>
    provide(async settings => {
      const rider = await updateProfile(await getDemoAccount());
      await openAppAs(rider, settings);
      return rider;
    }),
  captureScreen: ({page, phone}, provide, {project}) =>
    provide(async (name, options) => {
      const filename = `${name}-${project.name}${VARIANT_SUFFIX}.png`;
      const {timeMultiplier} = await phone.evaluate(({simulator}) =>
        simulator.getSettings(),
      );
      // A map that follows the rider never finishes drawing while time runs.
      await phone.updateSettings({timeMultiplier: 0});
      await saveScreenshot(
        page,
        path.join(PROJECT_DIRECTORY, 'screenshots', filename),
        options,
      );
      expect.soft(await findScreenProblems(page), filename).toEqual([]);
      await phone.updateSettings({timeMultiplier});
    }),
});

export {expect};
