import type {Page} from '@playwright/test';
import {pressButton} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import type {Phone} from '../support/phone';
import {
  openPlanTab,
  planWorkout,
  REP_S,
  REST_S,
  TARGET_W,
  WARMUP_S,
} from '../support/planActions';
import {finishRide, startRide} from '../support/recorder';

const EASY_W = 130;
const FADED_W = 200;

async function rideAt(phone: Phone, riderPowerW: number, durationS: number) {
  await phone.updateSettings({riderPowerW});
  await phone.ride(durationS);
}

/** Rides a rest and a rep for each power. */
async function rideReps(phone: Phone, powersW: number[]) {
  for (const powerW of powersW) {
    await rideAt(phone, EASY_W, REST_S);
    await rideAt(phone, powerW, REP_S);
  }
}

async function expectOutcomes(page: Page, outcomes: string[]) {
  await expect(page.getByLabel(/^Rep \d: /)).toHaveText(
    outcomes.map(outcome => new RegExp(outcome)),
  );
}

test.beforeEach(async ({page, phone, createRider, openAppAs}) => {
  const rider = await createRider();
  await planWorkout(rider.api);
  await openAppAs(rider, {timeMultiplier: 0});
  await expect(page.getByText('VO₂ max 4 × 5 min')).toBeVisible();
  await startRide(page, phone);
  await rideAt(phone, EASY_W, WARMUP_S);
});

test('acceptance check 9: a completed 4 × 5 min workout lists 4 reps with hit or miss', async ({
  page,
  phone,
}) => {
  await rideAt(phone, TARGET_W, REP_S);
  await rideReps(phone, [TARGET_W, TARGET_W, FADED_W]);
  await finishRide(page);

  await expectOutcomes(page, ['Hit', 'Hit', 'Hit', 'Missed']);
});

test('acceptance check 9: a pause in the middle of a rep does not shift the reps', async ({
  page,
  phone,
}) => {
  await rideAt(phone, TARGET_W, 120);
  await pressButton(page, 'Pause');
  await phone.ride(200);
  await expect(page.getByLabel('Time left: 3:00')).toBeVisible();
  await pressButton(page, 'Resume');
  await phone.ride(REP_S - 120);
  await rideReps(phone, [FADED_W, TARGET_W, TARGET_W]);
  await finishRide(page);

  await expectOutcomes(page, ['Hit', 'Missed', 'Hit', 'Hit']);
});

test('a workout that is cut short offline completes its session once synced', async ({
  page,
  phone,
}) => {
  await phone.setOnline(false);
  await rideAt(phone, TARGET_W, 100);
  await pressButton(page, 'Skip step');
  await rideReps(phone, [TARGET_W]);
  await finishRide(page);
  await phone.setOnline(true);

  await expectOutcomes(page, ['Cut short', 'Hit', 'Not ridden', 'Not ridden']);
  await pressButton(page, 'Back');
  await openPlanTab(page);
  await expect(page.getByLabel('Sessions: 1 / 1')).toBeVisible();
});
