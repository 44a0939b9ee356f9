import {expect, test} from '../support/fixtures';
import {holdRequests} from '../support/holdRequests';
import {planWorkout} from '../support/planActions';
import {uploadNights} from '../support/ringActions';

const FULL = {fullContent: true};

// Animated skeletons delay a capture until the held requests time out.
test.use({contextOptions: {reducedMotion: 'reduce'}});

test('a new rider', async ({page, signInNewRider, captureScreen}) => {
  await signInNewRider();
  await expect(page.getByText('No meals yet')).toBeVisible();
  await captureScreen('today-new', FULL);
});

test('a rider with history', async ({
  page,
  phone,
  signInDemoRider,
  captureScreen,
}) => {
  test.slow();
  await signInDemoRider();
  await expect(page.getByRole('button', {name: /^Fitness: /})).toBeAttached();
  await captureScreen('today', FULL);
  await phone.setOnline(false);
  await captureScreen('today-offline', FULL);
});

test('a hard session after a bad night', async ({
  page,
  createRider,
  openAppAs,
  captureScreen,
}) => {
  const rider = await createRider();
  await uploadNights(rider, {nightCount: 10, isLastNightBad: true});
  await planWorkout(rider.api);
  await openAppAs(rider);
  await expect(page.getByRole('button', {name: 'Review'})).toBeAttached();
  await captureScreen('today-suggestion', FULL);
});

test('cards that do not load', async ({
  page,
  phone,
  signInNewRider,
  captureScreen,
}) => {
  const failRequests = await holdRequests(
    page,
    /:\d+\/(readiness|plan|training-load|fuel-days)\b/,
  );
  await signInNewRider();
  await expect(page.getByRole('button', {name: 'Start ride'})).toBeVisible();
  await captureScreen('today-loading', FULL);
  failRequests();
  await expect(page.getByText('Your plan didn’t load')).toBeAttached();
  await captureScreen('today-error', FULL);
  await phone.setOnline(false);
  await captureScreen('today-offline-empty', FULL);
});

test('a profile that does not load', async ({
  page,
  signInNewRider,
  captureScreen,
}) => {
  const failRequests = await holdRequests(page, /\/users\/me$/);
  await signInNewRider();
  await captureScreen('launch-loading');
  failRequests();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen('launch-error');
});
