import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {CHICKEN_AND_RICE, PORRIDGE, UNKNOWN_BARCODE} from '../../dev/seed/menu';
import {getData, type Schemas} from '../../src/services/apiClient';
import {formatIsoDate} from '../../src/utils/format';
import {getField, pressButton, selectOption} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import {
  getVisibleText,
  logMeal,
  openFuelTab,
  scanBarcode,
  showBowlToCamera,
} from '../support/fuel';
import {holdRequests, waitForLoadError} from '../support/holdRequests';

async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await expect(getVisibleText(page, text)).toBeVisible();
}

async function setAnalysis(
  page: Page,
  fields: Partial<Schemas['Analysis']>,
): Promise<void> {
  const json: Schemas['Analysis'] = {
    kind: 'unknown',
    confidence: 'low',
    items: [],
    unmatched: [],
    suggestions: [],
    barcode: null,
    label: null,
    ...fields,
  };
  await page.route('**/meals/analyze', route => route.fulfill({json}));
}

test('fuel history', async ({page, signInDemoRider, captureScreen}) => {
  await signInDemoRider();
  await openFuelTab(page);
  await pressButton(page, 'Previous day');
  await waitForText(page, 'Log again');
  await captureScreen('fuel-yesterday', {fullContent: true});
  await pressButton(page, /choose a date/);
  await captureScreen('fuel-date');
  await pressButton(page, 'Close');
  await pressButton(page, /^Week view/);
  await waitForText(page, 'Daily average');
  await captureScreen('fuel-week', {fullContent: true});
  await pressButton(page, /kcal\s.*(of riding|Rest day)/);

  await pressButton(page, 'Search');
  await waitForText(page, 'Usual meals');
  await captureScreen('fuel-search-recent');
  await selectOption(page, 'Saved meals');
  await pressButton(page, 'Add Pre-ride porridge');
  await captureScreen('fuel-search-saved');
  await selectOption(page, 'My foods');
  await captureScreen('fuel-search-own-empty');
  await pressButton(page, 'Back');
  await captureScreen('fuel-discard');
});

test('fuel day', async ({page, signInNewRider, captureScreen}) => {
  const rider = await signInNewRider();
  await waitForText(page, 'No meals yet');
  await captureScreen('fuel-today-empty', {fullContent: true});
  await pressButton(page, /^No meals yet/);
  await waitForText(page, 'Nothing logged');
  await captureScreen('fuel-empty');
  await pressButton(page, /^Week view/);
  await waitForText(page, 'Daily average');
  await captureScreen('fuel-week-empty');
  await pressButton(page, 'Back');

  await rider.api.PUT('/planned-sessions/{id}', {
    params: {path: {id: randomUUID()}},
    body: {
      date: formatIsoDate(new Date()),
      type: 'ride',
      title: 'Endurance',
      intervals: [{durationS: 7200, targetPctFtp: 65}],
    },
  });
  await logMeal(rider, PORRIDGE);
  await logMeal(rider, CHICKEN_AND_RICE);
  await waitForText(page, /Chicken breast/);
  await captureScreen('fuel-day', {fullContent: true});
  await pressButton(page, 'Why this target?');
  await captureScreen('fuel-target');
});

test('meal editing', async ({
  page,
  phone,
  createRider,
  openAppAs,
  captureScreen,
}) => {
  const rider = await createRider();
  await logMeal(rider, PORRIDGE);
  await openAppAs(rider);
  await openFuelTab(page);
  await pressButton(page, /Milk \d\d:\d\d/);
  await captureScreen('fuel-edit');
  await pressButton(page, /^Today \d/);
  await captureScreen('fuel-time');
  await pressButton(page, 'Done');
  await getField(page, 'Amount of Oats').fill('99');
  await pressButton(page, 'Save meal');
  await captureScreen('fuel-edit-invalid');
  await getField(page, 'Amount of Oats').fill('1,5');
  await pressButton(page, 'Add to saved meals');
  await captureScreen('fuel-save-meal');
  await pressButton(page, 'Close');

  await phone.setOnline(false);
  await pressButton(page, 'Save meal');
  await waitForText(page, /Pending sync/);
  await captureScreen('fuel-offline');
  await page.route(/\/meals\/[\w-]{36}$/, route =>
    route.fulfill({status: 422, json: {code: 'invalid', message: 'Refused'}}),
  );
  await phone.setOnline(true);
  await waitForText(page, /^Sync failed/);
  await captureScreen('fuel-sync-failed', {fullContent: true});
  await page.getByRole('tab', {name: 'Today'}).click();
  await captureScreen('fuel-today', {fullContent: true});
});

test('fuel search and describe', async ({
  page,
  phone,
  signInNewRider,
  captureScreen,
}) => {
  await signInNewRider();
  await pressButton(page, 'Log meal');
  await waitForText(page, 'Your usuals will be here');
  await captureScreen('fuel-search-empty');
  await selectOption(page, 'Saved meals');
  await waitForText(page, 'No saved meals');
  await captureScreen('fuel-search-saved-empty');
  await getField(page, 'Search foods').fill('qqqzzz');
  await waitForText(page, 'No foods found');
  await captureScreen('fuel-search-none');
  await getField(page, 'Search foods').fill('rice');
  await waitForText(page, /g\scarbs/);
  await captureScreen('fuel-search-results');
  await phone.setOnline(false);
  await captureScreen('fuel-search-offline');
  await pressButton(page, 'Clear search');

  await pressButton(page, 'Describe');
  await captureScreen('fuel-describe');
  await getField(page, 'What did you eat?').fill(
    '2 eggs, a slice of toast with butter, a zorblax and a large latte',
  );
  await pressButton(page, 'Find foods');
  await waitForText(page, 'Retry');
  await captureScreen('fuel-describe-error');
  await phone.setOnline(true);
  await pressButton(page, 'Retry');
  await waitForText(page, 'Meal review');
  await captureScreen('fuel-review', {fullContent: true});
});

test('fuel barcode', async ({page, phone, signInNewRider, captureScreen}) => {
  await signInNewRider();
  await showBowlToCamera(phone);
  await openFuelTab(page);
  await pressButton(page, 'Scan barcode');
  await captureScreen('fuel-scan');
  await pressButton(page, 'Type the digits');
  await getField(page, 'Barcode').fill('2000000000001');
  await pressButton(page, 'Look up');
  await waitForText(page, /valid barcode/);
  await captureScreen('fuel-scan-digits');
  await pressButton(page, 'Close');
  await scanBarcode(page, phone, UNKNOWN_BARCODE);
  await waitForText(page, 'Photograph the label');
  await captureScreen('fuel-scan-unknown');

  await setAnalysis(page, {
    kind: 'label',
    label: {
      basis: 'serving',
      servingGrams: 45,
      kcal: 180,
      carbG: 30,
      proteinG: null,
      fatG: 5,
      isConsistent: false,
    },
  });
  await pressButton(page, 'Photograph the label');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Save');
  await captureScreen('fuel-food-form', {fullContent: true});
  await getField(page, 'Name').fill('Oat bar');
  await getField(page, 'Protein').fill('3,5');
  await pressButton(page, 'Save');
  await pressButton(page, 'Search');
  await selectOption(page, 'My foods');
  await captureScreen('fuel-search-own');
  await pressButton(page, 'Edit Oat bar');
  await pressButton(page, 'Delete food');
  await captureScreen('fuel-food-delete');
  await pressButton(page, 'Delete');
  await waitForText(page, 'No foods of your own');
});

test('fuel photo', async ({page, phone, signInNewRider, captureScreen}) => {
  const {api} = await signInNewRider();
  await showBowlToCamera(phone);
  await openFuelTab(page);
  await pressButton(page, 'Snap a photo');
  await captureScreen('fuel-photo');
  await phone.evaluate(({platform}) => platform.camera.emitError());
  await captureScreen('fuel-camera-error');
  await pressButton(page, 'Retry');
  const failRequests = await holdRequests(page, /\/meals\/analyze/);
  await pressButton(page, 'Take photo');
  await waitForText(page, 'Looking at your photo');
  await captureScreen('fuel-photo-pending');
  failRequests();
  await waitForText(page, 'Retry');
  await captureScreen('fuel-photo-error');

  const {items} = await getData(
    api.GET('/food/search', {params: {query: {q: 'porridge', limit: 2}}}),
  );
  await setAnalysis(page, {kind: 'plate', suggestions: items});
  await pressButton(page, 'Retry');
  await waitForText(page, 'Is it one of these?');
  await captureScreen('fuel-photo-unsure', {fullContent: true});
  await page
    .getByRole('button', {name: /g\scarbs$/})
    .first()
    .click();
  await captureScreen('fuel-review-photo');
});

test('fuel error and denied camera', async ({
  page,
  phone,
  signInNewRider,
  captureScreen,
}) => {
  const failRequests = await holdRequests(page, /\/fuel-days/);
  await signInNewRider();
  await phone.setPermission('camera', 'blocked');
  await openFuelTab(page);
  await captureScreen('fuel-loading');
  failRequests();
  await waitForLoadError(page);
  await captureScreen('fuel-error');
  await phone.setOnline(false);
  await captureScreen('fuel-offline-uncached');
});
