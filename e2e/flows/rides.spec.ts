import type {Page} from '@playwright/test';
import type {LocationFix} from '../../src/platform/location';
import {type ApiClient, getData} from '../../src/services/apiClient';
import {offsetPosition} from '../../src/utils/geo';
import {pressButton} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import {openRidesTab, recordRide} from '../support/rides';

// Solves v·(84·9.81·0.005 + 0.5·1.225·0.32·v²)/0.97 = 200 for a 75 kg rider on a 9 kg bike.
const SPEED_AT_200_W_MS = 9.264;
const RIDE_TITLE = /^(Morning|Afternoon|Evening|Night) ride$/;

function createLevelFixes(durationS: number): LocationFix[] {
  return Array.from({length: durationS}, (_, timeS) => ({
    ...offsetPosition({lat: 47.05, lon: 9.5}, 0, timeS * SPEED_AT_200_W_MS),
    timestampMs: timeS * 1000,
    accuracyM: 5,
    altM: 450,
    speedMs: SPEED_AT_200_W_MS,
    headingDeg: 0,
  }));
}

async function listServerRides(api: ApiClient) {
  return (await getData(api.GET('/rides'))).items;
}

async function waitForAnalysis(api: ApiClient) {
  await expect
    .poll(() => listServerRides(api))
    .toMatchObject([{analysisState: 'complete'}]);
  return (await listServerRides(api))[0]!;
}

async function openRideList(page: Page) {
  await pressButton(page, 'Back');
  await openRidesTab(page);
}

test('acceptance check 2: an hour at 200 W with FTP 250 gives NP 200, IF 0.80 and TSS 64', async ({
  page,
  phone,
  signInNewRider,
}) => {
  const {api} = await signInNewRider(
    {ftpW: 250, weightKg: 75, bikeKg: 9},
    {timeMultiplier: 0},
  );
  await expect(page.getByRole('button', {name: 'Start ride'})).toBeVisible();
  await phone.setOnline(false);
  await phone.replayFixes(createLevelFixes(3700));

  await recordRide(page, phone, 3600);

  await expect(page.getByLabel('Power · NP: 200 W')).toBeVisible();
  await expect(page.getByLabel('Intensity · IF: 0.80')).toBeVisible();
  await expect(page.getByLabel('Stress · TSS: 64')).toBeVisible();

  await phone.setOnline(true);

  const ride = await waitForAnalysis(api);
  expect(ride.npW).toBe(200);
  expect(ride.if).toBeCloseTo(0.8, 2);
  expect(ride.tss).toBeCloseTo(64, 0);
});

test('acceptance check 4: a ride finished offline is pending sync until the phone reconnects', async ({
  page,
  phone,
  signInNewRider,
}) => {
  const {api} = await signInNewRider();
  await expect(page.getByRole('button', {name: 'Start ride'})).toBeVisible();
  await phone.setOnline(false);
  await recordRide(page, phone, 300);
  await openRideList(page);
  const pendingLabel = page.getByText('Pending sync').filter({visible: true});
  await expect(pendingLabel).toBeVisible();
  expect(await listServerRides(api)).toEqual([]);

  await phone.setOnline(true);

  await expect(pendingLabel).toBeHidden();
  await expect(page.getByText(RIDE_TITLE).filter({visible: true})).toHaveCount(
    1,
  );
  await waitForAnalysis(api);
});

test('a ride renamed offline syncs after a restart', async ({
  page,
  phone,
  signInNewRider,
}) => {
  const {api} = await signInNewRider();
  await expect(page.getByRole('button', {name: 'Start ride'})).toBeVisible();
  await phone.setOnline(false);
  await recordRide(page, phone, 300);
  await pressButton(page, 'Ride options');
  await pressButton(page, 'Rename');
  await page.getByLabel('Ride name').fill('Über den Berg');
  await pressButton(page, 'Save');
  await expect(
    page.getByRole('heading', {name: 'Über den Berg'}),
  ).toBeVisible();

  await phone.restartApp();
  await phone.setOnline(true);

  await expect
    .poll(() => listServerRides(api))
    .toMatchObject([{title: 'Über den Berg'}]);
});

test('a rename on another device appears without a refresh', async ({
  page,
  phone,
  signInNewRider,
}) => {
  const {api} = await signInNewRider();
  await recordRide(page, phone, 300);
  const {id} = await waitForAnalysis(api);

  await api.PATCH('/rides/{id}', {
    params: {path: {id}},
    body: {title: 'Renamed elsewhere'},
  });

  await expect(
    page.getByRole('heading', {name: 'Renamed elsewhere'}),
  ).toBeVisible();
});
