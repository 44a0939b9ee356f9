import {expect, type Page} from '@playwright/test';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {VIEWPORT} from './variant';

const FRAME_INTERVAL_MS = 250;
const MAX_FRAME_COUNT = 5;
const LOADING_MAP_SELECTOR =
  '[data-map-state]:not([data-map-state="idle"]):visible';

export interface CaptureOptions {
  /** Makes the phone tall enough to show everything that scrolls. */
  fullContent?: boolean;
}

function measureHiddenHeight(): number {
  const hiddenHeights = Array.from(document.querySelectorAll('div'))
    .filter(
      element =>
        /auto|scroll/.test(getComputedStyle(element).overflowY) &&
        element.closest('[aria-hidden="true"]') === null,
    )
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hiddenHeights);
}

/** Returns the first frame that equals its predecessor, or the last one of an endless animation. */
async function captureStableFrame(page: Page): Promise<Buffer> {
  await expect(page.locator(LOADING_MAP_SELECTOR)).toHaveCount(0);
  let frame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) {
      break;
    }
  }
  return frame;
}

export async function saveScreenshot(
  page: Page,
  filePath: string,
  {fullContent = false}: CaptureOptions = {},
): Promise<void> {
  let frame = await captureStableFrame(page);
  const hiddenHeight = fullContent
    ? await page.evaluate(measureHiddenHeight)
    : 0;
  if (hiddenHeight > 0) {
    await page.setViewportSize({
      ...VIEWPORT,
      height: VIEWPORT.height + hiddenHeight,
    });
    frame = await captureStableFrame(page);
    await page.setViewportSize(VIEWPORT);
  }
  await mkdir(path.dirname(filePath), {recursive: true});
  await writeFile(filePath, frame);
}
