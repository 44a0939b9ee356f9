import {PORRIDGE, UNKNOWN_BARCODE} from '../../dev/seed/menu';
import {getData} from '../../src/services/apiClient';
import {getField, pressButton} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import {
  getVisibleText,
  logMeal,
  openFuelTab,
  scanBarcode,
  showBowlToCamera,
} from '../support/fuel';

const OATS = {
  name: 'Oats',
  grams: 100,
  kcal: 380,
  carbG: 68,
  proteinG: 13,
  fatG: 7,
};

test('acceptance check 7: 100 g shows as 3.5 oz with the totals unchanged', async ({
  page,
  createRider,
  openAppAs,
}) => {
  const rider = await createRider();
  await logMeal(rider, [OATS]);
  await openAppAs(rider);
  await openFuelTab(page);
  await pressButton(page, /Oats \d\d:\d\d/);
  await expect(getField(page, 'Amount of Oats')).toHaveValue('100');

  await page.getByRole('checkbox', {name: 'oz'}).click();

  await expect(getField(page, 'Amount of Oats')).toHaveValue('3.5');
  await expect(page.getByLabel('kcal: 380')).toBeVisible();
  await expect(page.getByLabel('Carbs: 68 g')).toBeVisible();
});

test('acceptance check 8: an unknown barcode asks for a label photo or a description', async ({
  page,
  phone,
  signInNewRider,
}) => {
  await signInNewRider();
  await openFuelTab(page);
  await pressButton(page, 'Scan barcode');

  await scanBarcode(page, phone, UNKNOWN_BARCODE);

  await expect(
    page.getByRole('button', {name: 'Photograph the label'}),
  ).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Describe the food'}),
  ).toBeVisible();
});

test('acceptance check 10: with the camera denied, Fuel shows only Describe and Search', async ({
  page,
  phone,
  signInNewRider,
}) => {
  await signInNewRider();
  await phone.setPermission('camera', 'blocked');

  await openFuelTab(page);

  await expect(page.getByText('Camera access is off.')).toBeVisible();
  await expect(
    page.getByRole('button', {
      name: /^(Snap a photo|Scan barcode|Describe|Search)$/,
    }),
  ).toHaveText([/Describe/, /Search/]);
});

test('a described food is saved under its unknown barcode', async ({
  page,
  phone,
  signInNewRider,
}) => {
  await signInNewRider();
  await openFuelTab(page);
  await pressButton(page, 'Scan barcode');
  await scanBarcode(page, phone, UNKNOWN_BARCODE);
  await pressButton(page, 'Describe the food');
  await getField(page, 'What is it, and how big is a serving?').fill(
    '40 g dates',
  );
  await pressButton(page, 'Find foods');
  await getField(page, 'Name').fill('Date bar');
  await pressButton(page, 'Save');
  await pressButton(page, 'Save meal');
  await expect(page.getByText('Meal logged')).toBeVisible();

  await pressButton(page, 'Scan barcode');
  await scanBarcode(page, phone, UNKNOWN_BARCODE);

  await expect(getField(page, 'Amount of Date bar')).toHaveValue('1');
});

test('a usual meal takes three taps from Today', async ({
  page,
  createRider,
  openAppAs,
}) => {
  const rider = await createRider();
  await logMeal(rider, PORRIDGE, new Date(Date.now() - 2 * 86_400_000));
  await openAppAs(rider);

  await pressButton(page, 'Log meal');
  await pressButton(page, /^Oats, Banana, Milk/);
  await pressButton(page, 'Save meal');

  // 81 g × 3.79 + 118 g × 0.89 + 244 g × 0.5
  await expect(getVisibleText(page, /^534 of /)).toBeVisible();
});

test('a meal with a photo that is logged offline survives a restart and syncs', async ({
  page,
  phone,
  createRider,
  openAppAs,
}) => {
  const rider = await createRider();
  await logMeal(rider, [OATS]);
  await openAppAs(rider);
  await openFuelTab(page);
  await expect(page.getByText('Log again')).toBeVisible();
  await showBowlToCamera(phone);
  await phone.setOnline(false);

  await pressButton(page, 'Snap a photo');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Search for it');
  await pressButton(page, /^Oats 100 g/);
  await pressButton(page, 'Save meal');
  await expect(page.getByLabel('Eaten: 760')).toBeVisible();
  await phone.restartApp();
  await phone.setOnline(true);

  await expect
    .poll(async () =>
      (await getData(rider.api.GET('/meals'))).items
        .map(meal => meal.photoRef !== null)
        .sort(),
    )
    .toEqual([false, true]);
});
