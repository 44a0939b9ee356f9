import {pressButton} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import {holdRequests, waitForLoadError} from '../support/holdRequests';
import {
  chooseFiles,
  createGpx,
  createZip,
  openImportScreen,
} from '../support/imports';

const IMPORTS_URL = /\/rides\/imports(\/[\w-]+)?$/;

test('import', async ({page, phone, signInNewRider, captureScreen}) => {
  await signInNewRider();
  await openImportScreen(page);
  await expect(page.getByText('Bring your rides with you')).toBeVisible();
  await captureScreen('import-empty');

  const climb = createGpx('Malbun climb', '2025-06-14T08:00:00Z', {
    durationS: 4200,
  });
  await chooseFiles(page, {
    'export_48213377.zip': createZip({
      '11820045.gpx': climb,
      '11820046.gpx': climb,
      '11833190.gpx': createGpx('Run', '2025-06-15T08:00:00Z', {
        sport: 'running',
      }),
      '11841772.gpx': createGpx('Rhine dam tempo', '2025-06-17T16:00:00Z', {
        durationS: 2400,
      }),
      '11850931.gpx': climb.slice(0, 2000),
    }),
    'Sunday_Ride.gpx': createGpx('Sunday ride', '2025-06-22T08:00:00Z'),
    'notes.txt': 'Not a ride',
  });
  await expect(page.getByText(/not a FIT, GPX or TCX/)).toBeVisible();
  await pressButton(page, /^\W*export_48213377.zip\s*2 rides added/);
  await expect(page.getByText(/All done/)).toBeVisible();
  await captureScreen('import-results');
  await pressButton(page, 'Back');
  await pressButton(page, 'Where to get your rides');
  await captureScreen('import-guide');
  await pressButton(page, 'Close');

  // Fails the first upload, stalls the second, and shows the archive as still running.
  let uploadCount = 0;
  await page.route(IMPORTS_URL, async route => {
    if (route.request().method() === 'GET') {
      const json = await (await route.fetch()).json();
      Object.assign(json.items?.at(-1) ?? json, {
        state: 'pending',
        progress: 0.62,
      });
      await route.fulfill({json});
    } else if (uploadCount++ === 0) {
      await route.abort();
    }
  });
  await chooseFiles(page, {
    'Tour_de_Suisse_stage_7.fit': '-',
    'garmin.zip': '-',
  });
  await phone.evaluate(({services}) =>
    services.queryClient.invalidateQueries(),
  );
  await expect(page.getByText(/Importing/)).toBeVisible();
  await captureScreen('import-list', {fullContent: true});
  await pressButton(page, /export_48213377.zip/);
  await expect(page.getByText('Importing, 62%')).toBeVisible();
  await captureScreen('import-running');
  await page.unrouteAll({behavior: 'ignoreErrors'});
});

test('unavailable imports', async ({
  page,
  phone,
  signInNewRider,
  captureScreen,
}) => {
  const failRequests = await holdRequests(page, /\/rides\/imports/);
  await signInNewRider();
  await openImportScreen(page);
  await captureScreen('import-loading');

  failRequests();
  await waitForLoadError(page);
  await captureScreen('import-error');
  await phone.setOnline(false);
  await chooseFiles(page, {'Sunday_Ride.fit': '-'});
  await expect(page.getByText(/when you’re back online/)).toBeVisible();
  await captureScreen('import-offline');
});
