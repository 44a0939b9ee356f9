import {getData} from '../../src/services/apiClient';
import {pressButton} from '../support/accountActions';
import {openCoachTab, typeMessage} from '../support/coachActions';
import {expect, test} from '../support/fixtures';
import {openPlanTab, planWorkout} from '../support/planActions';
import {openRidesTab, uploadSteadyRide} from '../support/rides';
import {uploadNights} from '../support/ringActions';

test('acceptance check 6: low readiness proposes recovery, and Accept applies it', async ({
  page,
  createRider,
  openAppAs,
}) => {
  const rider = await createRider();
  await uploadNights(rider, {nightCount: 7, isLastNightBad: true});
  const params = {path: {id: await planWorkout(rider.api)}};
  const getSession = () =>
    getData(rider.api.GET('/planned-sessions/{id}', {params}));
  await openAppAs(rider);

  await pressButton(page, 'Open coach');
  await expect(
    page.getByText(/^Recovery spin/).filter({visible: true}),
  ).toBeVisible();
  expect((await getSession()).purpose).toBe('vo2max');
  await pressButton(page, 'Accept');

  await expect(page.getByText('Accepted')).toBeVisible();
  expect((await getSession()).purpose).toBe('recovery');
});

test('Retry after a lost reply stores the message once', async ({
  page,
  signInNewRider,
}) => {
  const {api} = await signInNewRider();
  await openCoachTab(page);
  await expect(page.getByText('Daily briefing')).toBeVisible();
  await page.route(
    '**/coach/messages',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await typeMessage(page, 'What is my FTP?');

  await pressButton(page, 'Retry');

  await expect(page.getByText('Your FTP is 250 W')).toBeVisible();
  const {items} = await getData(api.GET('/coach/messages'));
  expect(items.filter(({role}) => role === 'user')).toHaveLength(1);
});

test('Adapt plan and the debrief lead to the coach', async ({
  page,
  createRider,
  openAppAs,
}) => {
  const rider = await createRider();
  await uploadSteadyRide(rider.api, {
    title: 'Lake loop',
    daysAgo: 1,
    powerW: 180,
    durationS: 600,
  });
  await openAppAs(rider);

  await openPlanTab(page);
  await pressButton(page, 'Adapt plan');
  await expect(page.getByText(/nothing to adapt yet/)).toBeVisible();

  await openRidesTab(page);
  await pressButton(page, /Lake loop/);
  await pressButton(page, 'Debrief with the coach');
  await expect(page.getByText(/“Lake loop” yesterday/)).toBeVisible();
});
