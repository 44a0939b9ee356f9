import {getData} from '../../src/services/apiClient';
import {pressButton, selectOption} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import {openRidesTab, uploadSteadyRide} from '../support/rides';

const STEADY_RIDE = {title: 'Steady', daysAgo: 2, powerW: 220, durationS: 1500};

test('acceptance check 12: deleting the ride that holds the 20 min record recomputes it', async ({
  page,
  createRider,
  openAppAs,
}) => {
  const rider = await createRider();
  await uploadSteadyRide(rider.api, STEADY_RIDE);
  await uploadSteadyRide(rider.api, {
    title: 'Time trial',
    daysAgo: 1,
    powerW: 280,
    durationS: 1500,
  });
  await openAppAs(rider);
  await openRidesTab(page);
  await selectOption(page, 'Records');
  await pressButton(page, /^20 min power: 280 W · measured, .*Time trial/);

  await pressButton(page, 'Ride options');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete ride');

  await expect(
    page.getByRole('button', {
      name: /^20 min power: 220 W · measured, .*Steady/,
    }),
  ).toBeVisible();
});

test('trimming a ride recomputes its summary', async ({
  page,
  createRider,
  openAppAs,
}) => {
  const rider = await createRider();
  await uploadSteadyRide(rider.api, STEADY_RIDE);
  await openAppAs(rider);
  await openRidesTab(page);
  await pressButton(page, /^Steady/);
  await pressButton(page, 'Ride options');
  await pressButton(page, /^Trim/);

  await pressButton(page, 'Start 10 seconds later');
  await pressButton(page, 'End 10 seconds earlier');
  await pressButton(page, 'Trim ride');
  await pressButton(page, 'Cut it off');

  await expect(page.getByRole('button', {name: 'Ride options'})).toBeVisible();
  await expect(page.getByRole('group', {name: 'Time: 24:40'})).toBeVisible();
});

test('a confirmed suggestion becomes the FTP', async ({
  page,
  createRider,
  openAppAs,
}) => {
  const rider = await createRider({ftpW: 180});
  await uploadSteadyRide(rider.api, STEADY_RIDE);
  await openAppAs(rider);
  await pressButton(page, /^Fitness: /);

  await pressButton(page, 'Update FTP');
  // 95% of 220 W.
  await pressButton(page, 'Use 209 W');

  await expect(page.getByRole('button', {name: 'Update FTP'})).toBeHidden();
  await expect
    .poll(() => getData(rider.api.GET('/users/me')))
    .toMatchObject({ftpW: 209});
});
