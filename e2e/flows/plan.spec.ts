import {getData} from '../../src/services/apiClient';
import {pressButton} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import {openPlanTab, planWorkout, pressRow} from '../support/planActions';
import {openRecorder} from '../support/recorder';
import {saveRoute, SCHAAN, startGuidedRide, VADUZ} from '../support/routes';

test('a previewed block fills the calendar once it is added', async ({
  page,
  signInNewRider,
}) => {
  await signInNewRider();
  await openPlanTab(page);
  await pressButton(page, 'Build my plan');
  await pressButton(page, 'Preview');
  await expect(page.getByText(/Your fitness rises from 0/)).toBeVisible();
  await pressButton(page, 'Add to my plan');

  await pressButton(page, 'Next week');
  await expect(
    page.getByRole('radio', {name: /Sweet spot.*planned/}),
  ).toBeVisible();
});

test('an edit made offline reaches the server after a restart', async ({
  page,
  phone,
  createRider,
  openAppAs,
}) => {
  const rider = await createRider();
  const params = {path: {id: await planWorkout(rider.api)}};
  await openAppAs(rider);
  await pressRow(page, /VO₂ max/);
  await phone.setOnline(false);
  await pressButton(page, 'Session options');
  await pressButton(page, 'Skip');
  await expect(page.getByText('Skipped').filter({visible: true})).toBeVisible();

  await phone.restartApp();
  await phone.setOnline(true);

  await expect
    .poll(() => getData(rider.api.GET('/planned-sessions/{id}', {params})))
    .toMatchObject({state: 'skipped'});
});

test('accepting a proposal moves a missed session to today', async ({
  page,
  createRider,
  openAppAs,
}) => {
  const rider = await createRider();
  await planWorkout(rider.api, -1);
  await openAppAs(rider);
  await openPlanTab(page);

  await pressButton(page, 'Accept');

  await expect(page.getByRole('button', {name: 'Start workout'})).toBeVisible();
});

test('a workout and a route are followed together', async ({
  page,
  phone,
  createRider,
  openAppAs,
}) => {
  const rider = await createRider();
  await planWorkout(rider.api);
  await saveRoute(rider, 'To Schaan', [VADUZ, SCHAAN]);
  await openAppAs(rider, {timeMultiplier: 0});
  await expect(page.getByText('VO₂ max 4 × 5 min')).toBeVisible();
  await openRecorder(page, phone);
  await pressRow(page, /Follow a route/);
  await pressRow(page, /To Schaan/);

  await startGuidedRide(page, phone);

  await expect(page.getByText('Warm-up · 138 W')).toBeVisible();
});
