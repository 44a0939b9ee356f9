import type {Page} from '@playwright/test';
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
