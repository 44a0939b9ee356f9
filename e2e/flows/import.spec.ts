import {pressButton} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import {
  chooseFiles,
  createGpx,
  createZip,
  openImportScreen,
} from '../support/imports';

const RIDE_GPX = createGpx('Malbun climb', '2025-06-14T08:00:00Z');

test.beforeEach(async ({page, signInNewRider}) => {
  await signInNewRider();
  await openImportScreen(page);
});

test('an archive gives a result per file, which opens its ride', async ({
  page,
}) => {
  await chooseFiles(page, {
    'export.zip': createZip({
      '1.gpx': RIDE_GPX,
      '2.GPX': RIDE_GPX,
      '3.gpx': createGpx('Run', '2025-06-15T08:00:00Z', {sport: 'running'}),
    }),
  });

  await pressButton(page, /1 ride added · 1 already here · 1 skipped/);
  await expect(page.getByText(/its sport is running/)).toBeVisible();
  await pressButton(page, /Added · 1\.gpx/);

  await expect(page.getByText('Power zones')).toBeVisible();
});

test('a file chosen offline imports after the screen is closed', async ({
  page,
  phone,
}) => {
  await phone.setOnline(false);
  await chooseFiles(page, {'malbun.gpx': RIDE_GPX});
  await expect(page.getByText('Uploads when you’re back online')).toBeVisible();
  await pressButton(page, 'Back');

  await phone.setOnline(true);

  await expect(page.getByRole('button', {name: /Malbun climb/})).toBeVisible();
});
