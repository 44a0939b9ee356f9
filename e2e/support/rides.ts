import type {Page} from '@playwright/test';
import {subDays} from 'date-fns';
import {randomUUID} from 'node:crypto';
import {type ApiClient, getData} from '../../src/services/apiClient';
import {offsetPosition} from '../../src/utils/geo';
import {pressButton} from './accountActions';
import {expect} from './fixtures';
import type {Phone} from './phone';

/** Records a ride from Today, with a lap for each duration, and ends on its summary. */
export async function recordRide(
  page: Page,
  phone: Phone,
  ...lapDurationsS: number[]
): Promise<void> {
  await pressButton(page, 'Start ride');
  // Start appears with the first fix.
  await expect
    .poll(async () => {
      await phone.ride(1);
      return page.getByRole('button', {name: 'Start', exact: true}).isVisible();
    })
    .toBe(true);
  await pressButton(page, 'Start');
  await expect(page.getByRole('button', {name: 'Pause'})).toBeVisible();
  for (const [index, durationS] of lapDurationsS.entries()) {
    if (index > 0) {
      await pressButton(page, 'Lap');
    }
    await phone.ride(durationS);
  }
  await pressButton(page, 'Pause');
  await pressButton(page, 'Finish');
  await expect(page.getByRole('button', {name: 'Ride options'})).toBeVisible();
}

export async function openRidesTab(page: Page): Promise<void> {
  await page.getByRole('tab', {name: 'Rides'}).click();
}

/** Uploads a level ride at 8 m/s with a power meter, and returns its id once it is analysed. */
export async function uploadSteadyRide(
  api: ApiClient,
  {
    title,
    daysAgo,
    powerW,
    durationS,
  }: {title: string; daysAgo: number; powerW: number; durationS: number},
): Promise<string> {
  const speedMs = 8;
  const start = subDays(new Date(), daysAgo);
  const params = {path: {id: randomUUID()}};
  const body = {
    title,
    start: start.toISOString(),
    powerSource: 'measured',
  } as const;
  const points = Array.from({length: durationS + 1}, (_, timeS) => ({
    ...offsetPosition({lat: 47.05, lon: 9.5}, 0, timeS * speedMs),
    ts: new Date(start.getTime() + timeS * 1000).toISOString(),
    altM: 450,
    speedMs,
    powerW,
  }));
  await api.PUT('/rides/{id}', {params, body: {...body, state: 'recording'}});
  await api.POST('/rides/{id}/points', {params, body: {points}});
  await api.PUT('/rides/{id}', {params, body: {...body, state: 'saved'}});
  await expect
    .poll(() => getData(api.GET('/rides/{id}', {params})))
    .toMatchObject({analysisState: 'complete'});
  return params.path.id;
}
