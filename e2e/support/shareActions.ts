import type {Page} from '@playwright/test';
import {pressButton} from './accountActions';
import type {Phone} from './phone';
import {openRidesTab} from './rides';

/** Rendering shares the machine with the other tests. */
export const RENDERING_TIMEOUT_MS = 120_000;

export async function openShareScreen(
  page: Page,
  rideTitle: string,
): Promise<void> {
  await openRidesTab(page);
  await page
    .getByText(rideTitle, {exact: true})
    .filter({visible: true})
    .first()
    .click();
  await pressButton(page, 'Share ride');
}

export function selectOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', {name, exact: true}).click();
}

export function listSharedFileNames(phone: Phone): Promise<string[]> {
  return phone.evaluate(({platform}) =>
    platform.sharing.getSharedFiles().map(({name}) => name),
  );
}
