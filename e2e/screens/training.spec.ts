import type {Locator} from '@playwright/test';
import {pressButton, selectOption} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import {holdRequests, waitForLoadError} from '../support/holdRequests';
import {openRidesTab, uploadSteadyRide} from '../support/rides';

async function touchChart(chart: Locator, fraction: number) {
  const {width, height} = (await chart.boundingBox())!;
  await chart.click({position: {x: width * fraction, y: height / 2}});
}

test('filters, records and heat map', async ({
  page,
  signInDemoRider,
  captureScreen,
}) => {
  await signInDemoRider();
  await openRidesTab(page);
  await pressButton(page, 'Filter rides');
  await page.getByRole('checkbox', {name: 'Last 90 days'}).click();
  await page.getByRole('checkbox', {name: /^(50–100 km|30–60 mi)$/}).click();
  await captureScreen('rides-filter');
  await pressButton(page, 'Show rides');
  await captureScreen('rides-filtered');
  await page.getByLabel('Search rides').fill('Stelvio');
  await expect(page.getByText('No rides match')).toBeVisible();
  await captureScreen('rides-no-match');

  await selectOption(page, 'Records');
  await expect(page.getByText('Longest ride')).toBeVisible();
  await captureScreen('records', {fullContent: true});
  await selectOption(page, 'Heat map');
  await expect(page.getByText('Times ridden')).toBeVisible();
  await captureScreen('heat-map');
});

test('ride analysis and trim', async ({
  page,
  signInDemoRider,
  captureScreen,
}) => {
  await signInDemoRider();
  await openRidesTab(page);
  await selectOption(page, 'Records');
  await pressButton(page, /^Most climbing/);
  await expect(page.getByText('Personal records')).toBeVisible();
  await captureScreen('ride-summary-records', {fullContent: true});

  await pressButton(page, 'Analysis');
  await captureScreen('ride-analysis');
  await touchChart(page.getByRole('slider', {name: /^Elevation chart/}), 0.55);
  await captureScreen('ride-analysis-cursor', {fullContent: true});

  await pressButton(page, 'Back');
  await pressButton(page, 'Ride options');
  await pressButton(page, /^Trim/);
  const endSlider = page.getByRole('slider', {name: 'End'});
  await touchChart(endSlider, 0.7);
  await captureScreen('ride-trim');
  await pressButton(page, 'Trim ride');
  await captureScreen('ride-trim-confirm');
});

test('fitness', async ({page, signInDemoRider, captureScreen}) => {
  await signInDemoRider();
  const loadCard = page.getByRole('button', {name: /^Fitness: /});
  await loadCard.scrollIntoViewIfNeeded();
  await captureScreen('today-load');
  await loadCard.click();
  await expect(page.getByText('Power curve')).toBeVisible();
  await captureScreen('fitness', {fullContent: true});
  await selectOption(page, 'All');
  await selectOption(page, 'Zone 2');
  await touchChart(page.getByRole('slider', {name: 'Form by day'}), 0.6);
  await captureScreen('fitness-all-time', {fullContent: true});
});

test('training without rides', async ({
  page,
  signInNewRider,
  captureScreen,
}) => {
  await signInNewRider();
  await openRidesTab(page);
  await selectOption(page, 'Records');
  await expect(page.getByText('No records yet')).toBeVisible();
  await captureScreen('records-empty');
  await selectOption(page, 'Heat map');
  await expect(page.getByText('Nothing on the map yet')).toBeVisible();
  await captureScreen('heat-map-empty');
  await pressButton(page, 'Fitness');
  await captureScreen('fitness-empty');
});

test('digging a hole, with a suggested FTP', async ({
  page,
  createRider,
  openAppAs,
  captureScreen,
}) => {
  const rider = await createRider({ftpW: 200});
  for (const daysAgo of [4, 3, 2, 1]) {
    await uploadSteadyRide(rider.api, {
      title: 'Training camp',
      daysAgo,
      powerW: 240,
      durationS: 4000,
    });
  }
  await openAppAs(rider);
  await pressButton(page, 'Fitness: Digging a hole');
  await expect(page.getByText('Suggested')).toBeVisible();
  await captureScreen('fitness-hole', {fullContent: true});
  await pressButton(page, 'Update FTP');
  await captureScreen('fitness-ftp-confirm');
});

test('unavailable training data', async ({
  page,
  phone,
  signInNewRider,
  captureScreen,
}) => {
  const failRequests = await holdRequests(
    page,
    /\/(training-load|records|heat-map)/,
  );
  await signInNewRider();
  await openRidesTab(page);
  await selectOption(page, 'Records');
  await captureScreen('records-loading');
  await pressButton(page, 'Fitness');
  await captureScreen('fitness-loading');

  failRequests();
  await waitForLoadError(page);
  await captureScreen('fitness-error');
  await pressButton(page, 'Back');
  await selectOption(page, 'Heat map');
  await waitForLoadError(page);
  await captureScreen('heat-map-error');
  await phone.setOnline(false);
  await captureScreen('heat-map-offline');
});

test('unavailable ride analysis', async ({
  page,
  createRider,
  openAppAs,
  captureScreen,
}) => {
  const rider = await createRider();
  await uploadSteadyRide(rider.api, {
    title: 'Tempo',
    daysAgo: 1,
    powerW: 200,
    durationS: 600,
  });
  const failRequests = await holdRequests(page, /\/streams/);
  await openAppAs(rider);
  await openRidesTab(page);
  await pressButton(page, /Tempo.*TSS/);
  await pressButton(page, 'Ride options');
  await pressButton(page, /^Trim/);
  await captureScreen('ride-trim-loading');

  failRequests();
  await waitForLoadError(page);
  await captureScreen('ride-trim-error');
});
