import {expect, type Page} from '@playwright/test';
import {getField, pressButton} from './accountActions';

/** Goes from the Lights screen to the screen of the newly paired light. */
export async function pairLight(
  page: Page,
  advertisedName: 'VS1200S' | 'Flare RT',
): Promise<void> {
  await pressButton(page, 'Pair a light');
  await pressButton(page, `Connect ${advertisedName}`);
  await expect(page.getByRole('radiogroup', {name: 'Mode'})).toBeVisible();
}

export async function savePreset(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Save as preset');
  await getField(page, 'Name').fill(name);
  await pressButton(page, 'Save');
  await expect(
    page.getByRole('button', {name: `Delete ${name}`}),
  ).toBeVisible();
}

export async function goBack(page: Page, screenCount: number): Promise<void> {
  for (let index = 0; index < screenCount; index++) {
    await pressButton(page, 'Back');
  }
}

export function unlockDisplay(page: Page): Promise<void> {
  return page
    .getByRole('button', {name: 'Hold to unlock'})
    .click({delay: 1500});
}
