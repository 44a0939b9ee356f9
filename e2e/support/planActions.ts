import type {Page} from '@playwright/test';
import {addDays} from 'date-fns';
import {randomUUID} from 'node:crypto';
import {flattenGroups} from '../../src/recording/workout/intervals';
import type {ApiClient} from '../../src/services/apiClient';
import {formatIsoDate} from '../../src/utils/format';

export const WARMUP_S = 60;
export const REP_S = 300;
export const REST_S = 60;

const FOUR_BY_FIVE = flattenGroups([
  {
    interval: {durationS: WARMUP_S, targetPctFtp: 55, kind: 'warmup'},
    count: 1,
    rest: null,
  },
  {
    interval: {durationS: REP_S, targetPctFtp: 110, kind: 'work'},
    count: 4,
    rest: {durationS: REST_S, targetPctFtp: 50, kind: 'recovery'},
  },
]);

/** Plans 4 × 5 min at 275 W for a new rider, by default for today, and returns its id. */
export async function planWorkout(
  api: ApiClient,
  dayOffset = 0,
): Promise<string> {
  const id = randomUUID();
  await api.PUT('/planned-sessions/{id}', {
    params: {path: {id}},
    body: {
      date: formatIsoDate(addDays(new Date(), dayOffset)),
      type: 'ride',
      title: 'VO₂ max 4 × 5 min',
      intervals: FOUR_BY_FIVE,
    },
  });
  return id;
}

export async function openPlanTab(page: Page): Promise<void> {
  await page.getByRole('tab', {name: 'Plan'}).click();
}

/** Presses the first visible row or card whose text matches. */
export async function pressRow(page: Page, name: RegExp): Promise<void> {
  await page
    .getByRole('button', {name})
    .filter({visible: true})
    .first()
    .click();
}
