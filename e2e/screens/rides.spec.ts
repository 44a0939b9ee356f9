import {pressButton} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import {holdRequests, waitForLoadError} from '../support/holdRequests';
import {openRidesTab, recordRide} from '../support/rides';

const RIDE_URL = /\/rides\/[\w-]{36}$/;
const RIDE_LIST_URL = /\/rides(\?.*)?$/;

test('ride list and summary', async ({
  page,
  signInDemoRider,
  captureScreen,
}) => {
  await signInDemoRider();
  await openRidesTab(page);
  const rideRow = page
    .getByRole('button', {name: /:\d\d.*TSS/})
    .filter({visible: true})
    .first();
  await expect(rideRow).toBeVisible();
  await captureScreen('rides-list');

  await rideRow.click();
  await expect(page.getByText('Power zones')).toBeVisible();
  await captureScreen('ride-summary', {fullContent: true});
  await page.getByLabel(/^Power · NP/).click();
  await captureScreen('ride-term');
  await pressButton(page, 'Close');
  await pressButton(page, 'Ride options');
  await captureScreen('ride-options');
  await pressButton(page, 'Rename');
  await captureScreen('ride-rename');
  await pressButton(page, 'Close');
  await pressButton(page, 'Ride options');
  await pressButton(page, 'Delete');
  await captureScreen('ride-delete');
});

test('second page of the ride list', async ({
  page,
  signInDemoRider,
  captureScreen,
}) => {
  await signInDemoRider();
  await openRidesTab(page);
  let hasLoadedNextPage = false;
  page.on('requestfinished', request => {
    hasLoadedNextPage ||= request.url().includes('cursor=');
  });
  await page.getByLabel('Search rides').hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 2000);
      return hasLoadedNextPage;
    })
    .toBe(true);
  await captureScreen('rides-list-paged');
});

test('unsynced ride', async ({page, phone, signInNewRider, captureScreen}) => {
  await signInNewRider();
  await openRidesTab(page);
  await expect(page.getByText('No rides yet')).toBeVisible();
  await captureScreen('rides-empty');

  await phone.setOnline(false);
  await recordRide(page, phone, 600, 900, 420);
  await captureScreen('ride-summary-offline', {fullContent: true});
  await pressButton(page, 'Back');
  await captureScreen('rides-pending');

  await page.route(RIDE_URL, route =>
    route.fulfill({status: 422, json: {code: 'invalid', message: 'Refused'}}),
  );
  await phone.setOnline(true);
  await expect(
    page.getByText('Sync failed').filter({visible: true}),
  ).toBeVisible();
  await captureScreen('rides-sync-failed');
});

test('failed analysis', async ({
  page,
  phone,
  signInNewRider,
  captureScreen,
}) => {
  await signInNewRider();
  await page.route(RIDE_URL, async route => {
    const ride = await (await route.fetch()).json();
    await route.fulfill({json: {...ride, analysisState: 'failed'}});
  });
  await recordRide(page, phone, 600);
  await expect(
    page.getByText('Not analysed').filter({visible: true}),
  ).toBeVisible();
  await captureScreen('ride-analysis-failed');
  await page.unrouteAll({behavior: 'ignoreErrors'});
});

test('ride list loading and error', async ({
  page,
  signInNewRider,
  captureScreen,
}) => {
  const failRequests = await holdRequests(page, RIDE_LIST_URL);
  await signInNewRider();
  await openRidesTab(page);
  await captureScreen('rides-loading');

  failRequests();
  await waitForLoadError(page);
  await captureScreen('rides-error');
});
