import {
  getField,
  openSetting,
  pressButton,
  requestCode,
  selectOption,
} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import {
  goBack,
  pairLight,
  savePreset,
  unlockDisplay,
} from '../support/lightActions';
import {startRide} from '../support/recorder';

test('acceptance check 11: a preset returns after a reinstall with another Bluetooth id', async ({
  page,
  phone,
  mailbox,
  signInNewRider,
}) => {
  const {api, user} = await signInNewRider();
  await openSetting(page, 'Lights');
  await pairLight(page, 'VS1200S');
  await selectOption(page, 'Flash');
  await pressButton(page, 'Brighter');
  await savePreset(page, 'Commute');

  // This page has the app's origin but does not run the app, which would write again.
  await page.goto('/health');
  await page.evaluate(() => {
    localStorage.clear();
    indexedDB.deleteDatabase('phone');
  });
  await phone.open();
  await phone.updateSettings({lightIdSuffix: '2'});
  await requestCode(page, user.email);
  await getField(page, 'Six-digit code').fill(
    await mailbox.waitForCode(user.email, 1),
  );
  await openSetting(page, 'Lights');
  await expect(page.getByText('Not paired with this phone')).toBeVisible();
  await pairLight(page, 'VS1200S');
  await pressButton(page, /^Commute/);

  await expect(page.getByText('Flash · 22% · on now')).toBeVisible();
  expect((await api.GET('/lights')).data?.items).toMatchObject([
    {
      bleId: 'front-light-2',
      presets: [{name: 'Commute', mode: 'flash', brightnessPct: 22}],
    },
  ]);
});

test('a paired light unlocks Ride Mode, whose display needs a long press', async ({
  page,
  phone,
  signInNewRider,
}) => {
  await signInNewRider();
  await openSetting(page, 'Lights');
  await pairLight(page, 'Flare RT');
  await goBack(page, 3);
  await startRide(page, phone);
  await pressButton(page, 'Ride Mode');
  await expect(page.getByLabel('Rear light: 75%')).toBeVisible();

  await pressButton(page, 'Hold to unlock');
  await expect(page.getByRole('button', {name: 'Pause'})).toBeHidden();
  await unlockDisplay(page);
  await pressButton(page, 'Pause');

  await expect(page.getByRole('heading', {name: 'Paused'})).toBeVisible();
});

test('a forgotten light can be paired again', async ({
  page,
  signInNewRider,
}) => {
  await signInNewRider();
  await openSetting(page, 'Lights');
  await pairLight(page, 'Flare RT');

  await pressButton(page, 'Forget this light');
  await pressButton(page, 'Forget light');
  await expect(page.getByText('Lights that follow your ride')).toBeVisible();

  await pairLight(page, 'Flare RT');
});
