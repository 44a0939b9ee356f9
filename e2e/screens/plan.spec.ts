import {pressButton} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import {holdRequests, waitForLoadError} from '../support/holdRequests';
import {
  openPlanTab,
  planWorkout,
  pressRow,
  REP_S,
  REST_S,
  WARMUP_S,
} from '../support/planActions';
import {finishRide, openRecorder} from '../support/recorder';
import {openRidesTab, uploadSteadyRide} from '../support/rides';
import {HAS_LONG_HISTORY} from '../support/variant';

const FULL = {fullContent: true};

test('calendar and sessions', async ({
  page,
  signInDemoRider,
  captureScreen,
}) => {
  test.slow();
  await signInDemoRider();
  await expect(page.getByRole('button', {name: /· \d+\sTSS/})).toBeVisible();
  await captureScreen('plan-today');
  await openPlanTab(page);
  await captureScreen('plan-week', FULL);
  await pressRow(page, /TSS(?!:)/);
  await captureScreen('plan-session', FULL);
  await pressButton(page, 'Session options');
  await captureScreen('plan-session-options');
  await pressButton(page, 'Edit');
  await pressRow(page, /between/);
  await captureScreen('plan-editor', FULL);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Previous week');
  await captureScreen('plan-past-week');
  await pressRow(page, /show month/);
  await captureScreen('plan-month', FULL);
});

test('interval report', async ({page, signInDemoRider, captureScreen}) => {
  test.skip(HAS_LONG_HISTORY, 'The long history has no structured ride');
  await signInDemoRider();
  await openPlanTab(page);
  await pressButton(page, 'Previous week');
  await pressRow(page, /show month/);
  await page
    .getByRole('radio', {name: /(×|sprints).*done/})
    .first()
    .click();
  await pressRow(page, /TSS · .*(km|mi)/);
  await page.getByLabel(/^Rep 1:/).scrollIntoViewIfNeeded();
  await captureScreen('plan-report-measured', FULL);
});

test('library and strength', async ({page, signInNewRider, captureScreen}) => {
  await signInNewRider();
  await openPlanTab(page);
  await expect(page.getByText(/Nothing planned yet/)).toBeVisible();
  await captureScreen('plan-empty');
  await pressButton(page, 'Add a session');
  await captureScreen('plan-add');
  await pressRow(page, /Custom strength/);
  await pressButton(page, 'Add exercise');
  await pressButton(page, 'Save');
  await captureScreen('plan-editor-errors', FULL);
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Library');
  await page.getByRole('checkbox', {name: 'Threshold'}).click();
  await captureScreen('plan-library');
  await pressRow(page, /4 × 8 min/);
  await captureScreen('plan-library-workout');
  await pressButton(page, 'Close');
  await page.getByRole('checkbox', {name: 'Strength'}).click();
  await pressRow(page, /Single-leg strength/);
  await pressButton(page, 'Add to plan');
  await pressRow(page, /Single-leg strength/);
  await page.getByRole('checkbox', {name: /elevated squat, set 3/}).click();
  await page.getByRole('checkbox', {name: 'Step-up, set 1'}).click();
  await captureScreen('plan-strength');
});

test('block and proposals', async ({
  page,
  createRider,
  openAppAs,
  captureScreen,
}) => {
  const rider = await createRider({usualWeeklyHours: 6});
  await planWorkout(rider.api, -1);
  await openAppAs(rider);
  await openPlanTab(page);
  await expect(page.getByRole('button', {name: 'Accept'})).toBeVisible();
  await captureScreen('plan-proposal');
  await pressButton(page, 'Decline');
  await pressButton(page, 'New block');
  await page.getByRole('switch', {name: 'I have an event'}).click();
  await pressButton(page, 'More hours a week');
  await pressButton(page, 'More hours a week');
  await captureScreen('plan-block-form', FULL);
  await pressButton(page, 'Preview');
  await expect(page.getByText('Week 1', {exact: true})).toBeVisible();
  await captureScreen('plan-block-preview', FULL);
  await pressButton(page, 'Add to my plan');
  await pressButton(page, 'Time off');
  await captureScreen('plan-time-off');
  await pressButton(page, 'Show the changes');
  await expect(
    page.getByText(/Proposed change|Nothing is planned/),
  ).toBeVisible();
  await captureScreen('plan-time-off-proposal');
});

test('unavailable plan', async ({
  page,
  phone,
  signInNewRider,
  captureScreen,
}) => {
  const failRequests = await holdRequests(page, /\/plan\/calendar/);
  await signInNewRider();
  await openPlanTab(page);
  await captureScreen('plan-loading');
  failRequests();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen('plan-error');
  await phone.setOnline(false);
  await captureScreen('plan-offline');
});

test('workout in the recorder', async ({
  page,
  phone,
  createRider,
  openAppAs,
  captureScreen,
}) => {
  const rider = await createRider();
  await planWorkout(rider.api);
  await openAppAs(rider, {timeMultiplier: 0, riderPowerW: 278});
  await expect(page.getByText('VO₂ max 4 × 5 min')).toBeVisible();
  await openRecorder(page, phone);
  await captureScreen('workout-ready');
  await pressButton(page, 'Start');
  await phone.ride(WARMUP_S + REP_S + REST_S + 108);
  await captureScreen('workout-rep');
  await phone.ride(REP_S - 108 + REST_S);
  await phone.updateSettings({riderPowerW: 215});
  await phone.ride(REP_S - 10);
  await captureScreen('workout-under-target');
  await finishRide(page);
  await expect(page.getByLabel(/^Rep 4:/)).toBeAttached();
  await captureScreen('workout-report', FULL);
});

test('refused edit', async ({page, signInNewRider, captureScreen}) => {
  await signInNewRider();
  await page.route(/\/[\w-]{36}$/, route =>
    route.fulfill({
      status: 422,
      json: {code: 'invalid', message: 'That day is too far ahead.'},
    }),
  );
  await openPlanTab(page);
  await pressButton(page, 'Library');
  await page.getByRole('checkbox', {name: 'Threshold'}).click();
  await pressRow(page, /4 × 8 min/);
  await pressButton(page, 'Add to plan');
  await expect(page.getByRole('button', {name: 'Undo change'})).toBeVisible();
  await captureScreen('plan-refused-edit', FULL);
});

test('wrong match', async ({page, createRider, openAppAs, captureScreen}) => {
  const rider = await createRider();
  await planWorkout(rider.api, -1);
  await uploadSteadyRide(rider.api, {
    title: 'Commute',
    daysAgo: 1,
    powerW: 140,
    durationS: 1200,
  });
  await openAppAs(rider);
  await openRidesTab(page);
  await pressRow(page, /Commute.*TSS/);
  await pressRow(page, /VO₂ max.*Done/);
  await captureScreen('plan-session-done', FULL);
  await pressButton(page, 'Not this ride');
  await captureScreen('plan-unlink');
  await pressButton(page, 'Unlink ride');
  await expect(page.getByText('Missed', {exact: true})).toBeVisible();
  await captureScreen('plan-session-missed');
});

test('unavailable library', async ({page, signInNewRider, captureScreen}) => {
  const failRequests = await holdRequests(page, /\/workouts$/);
  await signInNewRider();
  await openPlanTab(page);
  await pressButton(page, 'Library');
  await captureScreen('plan-library-loading');
  failRequests();
  await waitForLoadError(page);
  await captureScreen('plan-library-error');
});
