import {expect, type Page} from '@playwright/test';

export async function openCoachTab(page: Page): Promise<void> {
  await page.getByRole('tab', {name: 'Coach'}).click();
}

export async function typeMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', {name: 'Message'}).fill(text);
  await page.getByRole('button', {name: 'Send', exact: true}).click();
}

/** Sends `text` and waits for the reply. */
export async function askCoach(page: Page, text: string): Promise<void> {
  const response = page.waitForResponse(
    each =>
      each.request().method() === 'POST' &&
      each.url().endsWith('/coach/messages'),
  );
  await typeMessage(page, text);
  await response;
  await expect(page.getByLabel('The coach is typing')).toBeHidden();
}
