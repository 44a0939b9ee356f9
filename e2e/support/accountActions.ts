import type {Locator, Page} from '@playwright/test';

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', {name, exact: true});
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', {name, exact: true}).click();
}

export function selectOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', {name, exact: true}).click();
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Send code');
}

export async function fillIdentityStep(page: Page): Promise<void> {
  await getField(page, 'Name').fill('Sam Okafor');
  await getField(page, 'Birth year').fill('1988');
  await selectOption(page, 'Female');
}

export async function openSetting(page: Page, title: string): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, new RegExp(`^${title}`));
}
