import {
  fillIdentityStep,
  getField,
  openSetting,
  pressButton,
  requestCode,
  selectOption,
} from '../support/accountActions';
import {createUniqueEmail, expect, test} from '../support/fixtures';

test('acceptance check 1: a new account sees "Pair ring" and an empty plan and meals', async ({
  page,
  phone,
  mailbox,
}) => {
  const email = createUniqueEmail();
  await phone.open();
  await requestCode(page, email);
  await getField(page, 'Six-digit code').fill(await mailbox.waitForCode(email));
  await fillIdentityStep(page);
  await pressButton(page, 'Continue');
  await getField(page, 'Weight').fill('64,5');
  await getField(page, 'Height').fill('171');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Finish');

  await expect(page.getByLabel(/Pair ring/).first()).toBeVisible();
  await expect(page.getByText('Nothing planned')).toBeVisible();
  await expect(page.getByText('No meals yet')).toBeVisible();
});

test('a weight of 233 lb is still 233 lb after saving', async ({
  page,
  signInNewRider,
}) => {
  await signInNewRider({units: 'imperial'});
  await openSetting(page, 'Profile');
  await getField(page, 'Weight').fill('233');
  await pressButton(page, 'Save');
  await pressButton(page, /^Profile/);

  await expect(getField(page, 'Weight')).toHaveValue('233');
});

test('an appearance chosen offline reaches the server after reconnecting', async ({
  page,
  phone,
  signInNewRider,
}) => {
  const {api} = await signInNewRider();
  await openSetting(page, 'Appearance');
  await phone.setOnline(false);
  await selectOption(page, 'Dark');
  await phone.setOnline(true);

  await expect
    .poll(async () => (await api.GET('/users/me')).data?.theme)
    .toBe('dark');
});

test('an offline sign-out revokes the token after reconnecting', async ({
  page,
  phone,
  signInNewRider,
}) => {
  const {api} = await signInNewRider();
  await openSetting(page, 'Sign out');
  await phone.setOnline(false);
  await pressButton(page, 'Yes, sign out');
  await getField(page, 'Email').waitFor();
  await phone.setOnline(true);

  await expect
    .poll(() => api.GET('/users/me').catch(error => error.status))
    .toBe(401);
});

test('sign-out is unavailable during a ride', async ({
  page,
  phone,
  signInNewRider,
}) => {
  await signInNewRider();
  await pressButton(page, 'Settings');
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

  await expect(
    page.getByText('Finish your ride before you sign out.'),
  ).toBeVisible();
});
