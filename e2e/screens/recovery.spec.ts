import {pressButton, selectOption} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import {holdRequests} from '../support/holdRequests';
import {pairRing, uploadNights, waitForRingSync} from '../support/ringActions';

const FULL = {fullContent: true};

test('six weeks of nights', async ({
  page,
  createRider,
  openAppAs,
  captureScreen,
}) => {
  const rider = await createRider();
  await uploadNights(rider, {nightCount: 42});
  await openAppAs(rider);
  await expect(page.getByLabel(/^Readiness: \d+$/)).toBeVisible();
  await captureScreen('readiness-scored');
  await pressButton(page, 'Recovery & sleep');
  await expect(page.getByLabel(/^Sleep stages/)).toBeVisible();
  await captureScreen('recovery', FULL);
  await selectOption(page, '42 days');
  await pressButton(page, /^HRV: .* ms,(?! of)/);
  await captureScreen('recovery-trend');
  await pressButton(page, 'Close');
  await pressButton(page, /^Sleep goals/);
  await captureScreen('recovery-goals');
  await pressButton(page, 'Close');
  await pressButton(page, /^Choose a night/);
  await captureScreen('recovery-calendar');
});

test('a night that does not load', async ({
  page,
  phone,
  createRider,
  openAppAs,
  captureScreen,
}) => {
  const rider = await createRider();
  await uploadNights(rider, {nightCount: 2});
  const failRequests = await holdRequests(page, /\/recovery\/\d/);
  await openAppAs(rider);
  await pressButton(page, 'Recovery & sleep');
  await captureScreen('recovery-loading');
  failRequests();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen('recovery-error');
  await phone.setOnline(false);
  await captureScreen('recovery-offline');
});

test('a bad night', async ({page, createRider, openAppAs, captureScreen}) => {
  const rider = await createRider();
  await uploadNights(rider, {nightCount: 30, isLastNightBad: true});
  await openAppAs(rider);
  await expect(page.getByText('Take it easy today')).toBeVisible();
  await captureScreen('readiness-low');
  await pressButton(page, 'Recovery & sleep');
  await selectOption(page, '42 days');
  await captureScreen('recovery-low', FULL);
});

test('calibrating', async ({page, phone, signInNewRider, captureScreen}) => {
  await signInNewRider({}, {ringScenario: 'threeNights'});
  await expect(page.getByLabel('Readiness: Pair ring')).toBeVisible();
  await captureScreen('readiness-no-ring');
  await pairRing(page);
  await expect(page.getByLabel('Readiness: Calibrating 3/7')).toBeVisible();
  await phone.updateSettings({isRingInRange: false});
  await captureScreen('readiness-calibrating');
  await pressButton(page, 'Recovery & sleep');
  await expect(page.getByLabel(/^Sleep stages/)).toBeVisible();
  await captureScreen('recovery-calibrating', FULL);
});

test('a ring without HRV or temperature', async ({
  page,
  signInNewRider,
  captureScreen,
}) => {
  await signInNewRider({}, {ringVariant: 'R02'});
  await pairRing(page);
  await waitForRingSync(page);
  await captureScreen('readiness-partial');
  await pressButton(page, 'Recovery & sleep');
  await expect(page.getByLabel(/^Sleep stages/)).toBeVisible();
  await captureScreen('recovery-partial', FULL);
});

test('no data last night', async ({
  page,
  createRider,
  openAppAs,
  captureScreen,
}) => {
  const rider = await createRider();
  await uploadNights(rider, {nightCount: 10, daysAgo: 1});
  await openAppAs(rider, {ringScenario: 'noData'});
  await pairRing(page);
  await waitForRingSync(page);
  await captureScreen('readiness-no-night');
  await pressButton(page, 'Recovery & sleep');
  await expect(page.getByText('Sleep goals')).toBeVisible();
  await captureScreen('recovery-no-night', FULL);
});

test('a history that the ring does not answer', async ({
  page,
  signInNewRider,
  captureScreen,
}) => {
  await signInNewRider({}, {ringFault: 'silentHrv'});
  await pairRing(page);
  await expect(page.getByText('Syncing HRV…')).toBeVisible();
  await captureScreen('readiness-syncing');
  await expect(page.getByText(/^Couldn’t read HRV/)).toBeVisible({
    timeout: 30_000,
  });
  await captureScreen('readiness-sync-problem');
});
