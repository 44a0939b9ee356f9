import type {Locator, Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import type {Account} from '../../dev/stack/signIn';
import type {MealItem} from '../../src/services/mealCache';
import {expect} from './fixtures';
import type {Phone} from './phone';

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({visible: true}).first();
}

export async function openFuelTab(page: Page): Promise<void> {
  await page.getByRole('tab', {name: 'Fuel'}).click();
}

export async function logMeal(
  {api}: Account,
  items: MealItem[],
  time = new Date(),
): Promise<void> {
  await api.PUT('/meals/{id}', {
    params: {path: {id: randomUUID()}},
    body: {ts: time.toISOString(), source: 'search', items},
  });
}

export async function scanBarcode(
  page: Page,
  phone: Phone,
  digits: string,
): Promise<void> {
  await expect(
    page.getByText('Hold the barcode inside the frame'),
  ).toBeVisible();
  await phone.evaluate(
    ({platform}, value) => platform.camera.emitBarcode(value),
    digits,
  );
}

/** Puts a drawing of a bowl in front of the camera. */
export async function showBowlToCamera(phone: Phone): Promise<void> {
  await phone.evaluate(async ({platform}) => {
    const canvas = new OffscreenCanvas(480, 640);
    const context = canvas.getContext('2d')!;
    const discs = [
      ['#8A6A4A', 600],
      ['#F4F1EA', 200],
      ['#E2C892', 160],
      ['#A8324A', 36],
    ] as const;
    for (const [color, radius] of discs) {
      context.fillStyle = color;
      context.beginPath();
      context.arc(240, 320, radius, 0, 2 * Math.PI);
      context.fill();
    }
    const blob = await canvas.convertToBlob({type: 'image/jpeg'});
    platform.camera.setImage({
      name: 'bowl.jpg',
      mimeType: blob.type,
      bytes: new Uint8Array(await blob.arrayBuffer()),
    });
  });
}
