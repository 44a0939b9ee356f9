import {expect, type Page} from '@playwright/test';
import type {Phone} from './phone';
import {pressButton} from './accountActions';

/** Goes from Today to the recorder and waits for a good GPS signal. */
export async function openRecorder(page: Page, phone: Phone): Promise<void> {
  await pressButton(page, 'Start ride');
  await expect(page.getByRole('heading', {name: 'New ride'})).toBeVisible();
  await phone.ride(2);
  await expect(page.getByText('GPS is ready')).toBeVisible();
}

/** Goes from Today to a recording ride. */
export async function startRide(page: Page, phone: Phone): Promise<void> {
  await openRecorder(page, phone);
  await pressButton(page, 'Start');
  await expect(page.getByRole('heading', {name: 'Recording'})).toBeVisible();
}

export async function finishRide(page: Page): Promise<void> {
  await pressButton(page, 'Pause');
  await pressButton(page, 'Finish');
}
