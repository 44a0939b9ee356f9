import {getField, openSetting, pressButton} from '../support/accountActions';
import {test} from '../support/fixtures';

const TILE_TITLES = ['Profile', 'Bike', 'Recording', 'Units', 'Appearance'];

test('settings', async ({page, signInNewRider, captureScreen}) => {
  await signInNewRider();
  await pressButton(page, 'Settings');
  await captureScreen('settings', {fullContent: true});

  for (const title of TILE_TITLES) {
    await pressButton(page, new RegExp(`^${title}:`));
    await captureScreen(`settings-${title.toLowerCase()}`, {fullContent: true});
    await pressButton(page, 'Back');
  }

  await pressButton(page, 'Sign out');
  await captureScreen('settings-sign-out');
});

test('settings: unsaved edits', async ({
  page,
  phone,
  signInNewRider,
  captureScreen,
}) => {
  await signInNewRider();
  await openSetting(page, 'Profile');
  await getField(page, 'Weight').fill('7,5');
  await pressButton(page, 'Save');
  await captureScreen('settings-profile-invalid');

  await phone.setOnline(false);
  await getField(page, 'Weight').fill('74,5');
  await pressButton(page, 'Save');
  await page.getByText(/^Not saved/).waitFor();
  await captureScreen('settings-profile-offline');

  await pressButton(page, 'Back');
  await captureScreen('settings-discard');
});

test('settings: FTP and zones', async ({
  page,
  createRider,
  openAppAs,
  captureScreen,
}) => {
  const rider = await createRider();
  for (const [date, ftpW] of [
    ['2025-03-10', 221],
    ['2025-09-22', 238],
  ] as const) {
    await rider.api.PUT('/users/me/ftp-history/{date}', {
      params: {path: {date}},
      body: {ftpW},
    });
  }
  await openAppAs(rider);
  await openSetting(page, 'FTP and zones');
  await page.getByText('FTP history').waitFor();
  await captureScreen('settings-zones', {fullContent: true});

  await pressButton(page, 'Update FTP');
  await captureScreen('settings-ftp-new');

  await pressButton(page, 'Back');
  await pressButton(page, /^238 W/);
  await captureScreen('settings-ftp-edit');

  await pressButton(page, 'Delete this FTP');
  await captureScreen('settings-ftp-delete');
});

test('settings: weight', async ({
  page,
  createRider,
  openAppAs,
  captureScreen,
}) => {
  const rider = await createRider();
  for (const [date, weightKg] of [
    ['2025-03-10', 76.4],
    ['2025-09-22', 77.1],
  ] as const) {
    await rider.api.PUT('/users/me/weight-history/{date}', {
      params: {path: {date}},
      body: {weightKg},
    });
  }
  await openAppAs(rider);
  await openSetting(page, 'Weight: Log');
  await page.getByText('Weight history').waitFor();
  await captureScreen('settings-weight', {fullContent: true});

  await pressButton(page, 'Update weight');
  await getField(page, 'Weight').fill('120');
  await pressButton(page, /^Applies from/);
  await pressButton(page, 'Previous month');
  await captureScreen('settings-weight-date');

  await page.getByRole('radio', {name: /^15 /}).click();
  await pressButton(page, 'Save');
  await page.getByRole('button', {name: /^120\.0 /}).waitFor();
  await captureScreen('settings-weight-saved');
});

test('settings: FTP history offline', async ({
  page,
  phone,
  signInNewRider,
  captureScreen,
}) => {
  await signInNewRider();
  await pressButton(page, 'Settings');
  await phone.setOnline(false);
  await pressButton(page, /^FTP and zones/);
  await captureScreen('settings-zones-offline', {fullContent: true});
});

test('settings: sign-out with an unsynced ride', async ({
  page,
  phone,
  signInNewRider,
  captureScreen,
}) => {
  await signInNewRider({
    displayName: 'Maximiliane Featherstonehaugh-Cholmondeley',
  });
  await pressButton(page, 'Settings');
  await phone.setOnline(false);
  await phone.evaluate(({services}) =>
    services.recorder.start({
      weightKg: 75,
      bikeKg: 9,
      cda: 0.32,
      crr: 0.005,
      ftpW: 250,
      maxHr: 185,
    }),
  );
  await phone.ride(120);
  await captureScreen('settings-during-ride', {fullContent: true});

  await phone.evaluate(({services}) => services.recorder.save());
  await pressButton(page, 'Sign out');
  await page.getByText(/1 ride waiting to sync/).waitFor();
  await captureScreen('settings-sign-out-unsynced');
});
