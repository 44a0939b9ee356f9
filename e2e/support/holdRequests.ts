import {expect, type Page} from '@playwright/test';

/** Leaves the requests to `url` pending. The returned function fails them, and later ones, with HTTP 500. */
export async function holdRequests(
  page: Page,
  url: RegExp,
): Promise<() => void> {
  let failRequests = (): void => {};
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  await page.route(url, async route => {
    await failure;
    await route.fulfill({
      status: 500,
      json: {code: 'internal', message: 'Failed'},
    });
  });
  return failRequests;
}

export async function waitForLoadError(page: Page): Promise<void> {
  await expect(
    page.getByText('That didn’t load').filter({visible: true}),
  ).toBeVisible();
}
