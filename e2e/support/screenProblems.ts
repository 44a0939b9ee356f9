import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {sizes} from '../../src/theme/tokens';

/** The rules that apply to a phone: contrast, names and roles, but not landmarks or keyboard focus. */
const AXE_RULES = [
  'aria-allowed-attr',
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-roles',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
  'role-img-alt',
];
const CONTROL_SELECTOR = [
  'button',
  'checkbox',
  'link',
  'radio',
  'slider',
  'switch',
  'tab',
]
  .map(role => `[role="${role}"]`)
  .join();
/** react-native-web gives every `Text` and `TextInput` a direction. */
const TEXT_SELECTOR = '[dir="auto"]:not(input, textarea)';

/** Runs in the page. Only the top sheet, or else the current screen, is measured. */
function findLayoutProblems({
  controlSelector,
  textSelector,
  minTargetSize,
}: {
  controlSelector: string;
  textSelector: string;
  minTargetSize: number;
}): string[] {
  const root =
    [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
  const elements = [
    ...root.querySelectorAll<HTMLElement>(`${controlSelector},${textSelector}`),
  ].filter(
    element =>
      element.checkVisibility({opacityProperty: true}) &&
      element.closest('[aria-hidden="true"]') === null,
  );

  return elements.flatMap(element => {
    const {left, right, width, height} = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent;
    if (element.matches(controlSelector)) {
      return Math.round(Math.min(width, height)) < minTargetSize
        ? [`target of ${Math.round(width)}x${Math.round(height)}: ${name}`]
        : [];
    }
    // These cut off the user's own long titles on purpose.
    if (
      element.matches('[data-testid="screen-title"], [style*="line-clamp"]')
    ) {
      return [];
    }
    if (element.scrollWidth > element.clientWidth + 1) {
      return [`clipped text: ${name}`];
    }
    let parent = element.parentElement;
    while (parent && !/auto|scroll/.test(getComputedStyle(parent).overflowX)) {
      const box = parent.getBoundingClientRect();
      // A negative margin may leave an ancestor that draws nothing.
      const isBoundary =
        parent === element.parentElement ||
        getComputedStyle(parent).backgroundColor !== 'rgba(0, 0, 0, 0)';
      if (isBoundary && (left < box.left - 1 || right > box.right + 1)) {
        return [`overflowing text: ${name}`];
      }
      parent = parent.parentElement;
    }
    const brokenWord = [...element.childNodes]
      .filter(node => node instanceof Text)
      .flatMap(node =>
        [
          ...node.data.matchAll(/(?<![\w.])[\p{L}\d]{2,20}(?![\w]|\.\w)/gu),
        ].filter(({0: word, index}) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return range.getClientRects().length > 1;
        }),
      )
      .at(0);
    return brokenWord ? [`line break inside "${brokenWord[0]}": ${name}`] : [];
  });
}

/**
 * Runs in the page. Behind a scroll view, axe samples only the view's centre, which is
 * below the gradient. True for white text inside the opaque part of a `GradientBackdrop`,
 * whose contrast `colors.test.ts` checks.
 */
function isWhiteOnGradient(selector: string): boolean {
  const element = document.querySelector(selector);
  if (!element || getComputedStyle(element).color !== 'rgb(255, 255, 255)') {
    return false;
  }
  const {bottom} = element.getBoundingClientRect();
  let page = element.parentElement;
  while (
    page &&
    getComputedStyle(page).backgroundColor === 'rgba(0, 0, 0, 0)'
  ) {
    const ground = page.querySelector(
      ':scope > [data-testid="opaque-gradient"]',
    );
    if (ground) {
      return bottom <= ground.getBoundingClientRect().bottom;
    }
    page = page.parentElement;
  }
  return false;
}

/** Describes each axe violation, small control, and clipped, overflowing or broken text. */
export async function findScreenProblems(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({runOnly: AXE_RULES, resultTypes: ['violations']})
    .analyze();
  const layoutProblems = await page.evaluate(findLayoutProblems, {
    controlSelector: CONTROL_SELECTOR,
    textSelector: TEXT_SELECTOR,
    minTargetSize: sizes.touchTarget,
  });
  const axeProblems: string[] = [];
  for (const {id, nodes} of violations) {
    for (const {any, html, target} of nodes) {
      const top = await page.evaluate(
        selector =>
          document.querySelector(selector)?.getBoundingClientRect().top ?? 0,
        String(target[0]),
      );
      // Text that has scrolled off the top has left the gradient behind.
      if (
        id !== 'color-contrast' ||
        (top >= 0 &&
          !(await page.evaluate(isWhiteOnGradient, String(target[0]))))
      ) {
        const element = html.replace(/ (class|style)="[^"]*"/g, '');
        axeProblems.push(`${id}: ${any[0]?.message ?? ''} ${element}`);
      }
    }
  }
  return [...new Set([...axeProblems, ...layoutProblems])];
}
