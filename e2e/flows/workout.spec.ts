import type {Page} from '@playwright/test';
import {offsetPosition} from '../../src/utils/geo';
import {pressButton} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import type {Phone} from '../support/phone';
import {
  openPlanTab,
  planWorkout,
  REP_S,
  REST_S,
  WARMUP_S,
} from '../support/planActions';
import {finishRide, startRide} from '../support/recorder';

// On a level road, these speeds take a new rider 130, 200 and 275 W.
const EASY_SPEED_MS = 7.8;
const FADED_SPEED_MS = 9.26;
const TARGET_SPEED_MS = 10.45;

/** Continues north from the latest fix, with exact fixes on a level road. */
async function rideAt(phone: Phone, speedMs: number, durationS: number) {
  const start = await phone.evaluate(
    ({services}) => services.recorder.getSnapshot().gps.lastFix!,
  );
  await phone.replayFixes(
    Array.from({length: durationS}, (_, index) => ({
      ...start,
      ...offsetPosition(start, 0, (index + 1) * speedMs),
      timestampMs: index * 1000,
      speedMs,
    })),
  );
  await phone.ride(durationS);
}

/** Rides a rest and a rep for each speed. */
async function rideReps(phone: Phone, speedsMs: number[]) {
  for (const speedMs of speedsMs) {
    await rideAt(phone, EASY_SPEED_MS, REST_S);
    await rideAt(phone, speedMs, REP_S);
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
  await rideAt(phone, EASY_SPEED_MS, WARMUP_S);
});

test('acceptance check 9: a completed 4 × 5 min workout lists 4 reps with hit or miss', async ({
  page,
  phone,
}) => {
  await rideAt(phone, TARGET_SPEED_MS, REP_S);
  await rideReps(phone, [TARGET_SPEED_MS, TARGET_SPEED_MS, FADED_SPEED_MS]);
  await finishRide(page);

  await expectOutcomes(page, ['Hit', 'Hit', 'Hit', 'Missed']);
});

test('acceptance check 9: a pause in the middle of a rep does not shift the reps', async ({
  page,
  phone,
}) => {
  await rideAt(phone, TARGET_SPEED_MS, 120);
  await pressButton(page, 'Pause');
  await rideAt(phone, EASY_SPEED_MS, 200);
  await expect(page.getByLabel('Time left: 3:00')).toBeVisible();
  await pressButton(page, 'Resume');
  await rideAt(phone, TARGET_SPEED_MS, REP_S - 120);
  await rideReps(phone, [FADED_SPEED_MS, TARGET_SPEED_MS, TARGET_SPEED_MS]);
  await finishRide(page);

  await expectOutcomes(page, ['Hit', 'Missed', 'Hit', 'Hit']);
});

test('a workout that is cut short offline completes its session once synced', async ({
  page,
  phone,
}) => {
  await phone.setOnline(false);
  await rideAt(phone, TARGET_SPEED_MS, 100);
  await pressButton(page, 'Skip step');
  await rideReps(phone, [TARGET_SPEED_MS]);
  await finishRide(page);
  await phone.setOnline(true);

  await expectOutcomes(page, ['Cut short', 'Hit', 'Not ridden', 'Not ridden']);
  await pressButton(page, 'Back');
  await openPlanTab(page);
  await expect(page.getByLabel('Sessions: 1 / 1')).toBeVisible();
});
