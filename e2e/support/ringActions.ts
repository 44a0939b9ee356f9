import {expect, type Page} from '@playwright/test';
import {uploadNights as uploadSimulatedNights} from '../../dev/seed/nights';
import {createNights, type NightOptions} from '../../dev/simulators/nights';
import type {Account} from '../../dev/stack/signIn';
import {pressButton} from './accountActions';

/**
 * Gives the rider nights up to this morning through the API, without a ring.
 * `{nightCount: 7, isLastNightBad: true}` gives today a readiness near 30.
 */
export function uploadNights(
  {api}: Account,
  options: NightOptions,
): Promise<void> {
  return uploadSimulatedNights(api, createNights(new Date(), options));
}

/** Pairs the simulated ring from a screen with a "Pair ring" button, and returns to that screen. */
export async function pairRing(page: Page): Promise<void> {
  await pressButton(page, 'Pair ring');
  await pressButton(page, /^Connect /);
  await expect(page.getByText('Ring paired')).toBeVisible();
}

/** Waits until a sync of the paired ring has ended and its data has been uploaded. */
export async function waitForRingSync(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const {devices, store} = window.phone.services;
    const {devices: pairings, uploads} = store.getState();
    return (
      Object.values(pairings.byUserId).some(({ring}) => ring?.lastSyncMs) &&
      devices.ring.getState().syncProgress === null &&
      (uploads.items.length === 0 || !window.phone.platform.network.isOnline())
    );
  });
}

/** Adds a simulated sensor from the Devices screen. */
export async function addSensor(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Add sensor');
  await pressButton(page, `Connect ${name}`);
  await expect(
    page.getByRole('button', {name: new RegExp(`${name}.*Connected`)}),
  ).toBeVisible();
}
