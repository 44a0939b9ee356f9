import {
  fillIdentityStep,
  getField,
  pressButton,
  requestCode,
  selectOption,
} from '../support/accountActions';
import {createUniqueEmail, expect, test} from '../support/fixtures';

test('sign-in: email', async ({page, phone, captureScreen}) => {
  await phone.open();
  await getField(page, 'Email').waitFor();
  await captureScreen('sign-in');

  await requestCode(page, 'sam@');
  await page.getByText(/Enter an email address/).waitFor();
  await captureScreen('sign-in-invalid-email');

  await page.route('**/auth/code', () => undefined);
  await requestCode(page, createUniqueEmail());
  await captureScreen('sign-in-sending');

  await page.getByText(/took too long/).waitFor({timeout: 20_000});
  await captureScreen('sign-in-timeout');
});

test('sign-in: code', async ({page, phone, mailbox, captureScreen}) => {
  const email = createUniqueEmail();
  await phone.open();
  await requestCode(page, email);
  const wrongCode =
    (await mailbox.waitForCode(email)) === '481930' ? '481931' : '481930';
  const codeField = getField(page, 'Six-digit code');
  await codeField.fill('481');
  await captureScreen('sign-in-code');

  for (let attemptCount = 0; attemptCount < 4; attemptCount++) {
    await codeField.fill('4');
    await codeField.fill(wrongCode);
    await page.getByText(/That code is wrong/).waitFor();
  }
  await captureScreen('sign-in-wrong-code');

  await codeField.fill(wrongCode);
  await page.getByText(/Too many wrong codes/).waitFor();
  await captureScreen('sign-in-locked');
});

test('sign-in: expired session', async ({
  page,
  createRider,
  openAppAs,
  captureScreen,
}) => {
  const rider = await createRider();
  await rider.api.POST('/auth/logout');
  await openAppAs(rider);
  await page.getByText(/Your session has ended/).waitFor();
  await captureScreen('sign-in-expired');
});

test('onboarding', async ({page, phone, mailbox, captureScreen}) => {
  const email = createUniqueEmail();
  await phone.open();
  await requestCode(page, email);
  await getField(page, 'Six-digit code').fill(await mailbox.waitForCode(email));
  await pressButton(page, 'Continue');
  await captureScreen('onboarding-errors');

  await fillIdentityStep(page);
  await captureScreen('onboarding-identity');

  await pressButton(page, 'Continue');
  await getField(page, 'Weight').fill('64,5');
  await getField(page, 'Height').fill('171');
  await selectOption(page, 'Imperial');
  await captureScreen('onboarding-measurements');

  await pressButton(page, 'Continue');
  await captureScreen('onboarding-fitness');

  await pressButton(page, 'Continue');
  await captureScreen('onboarding-ring');
  await pressButton(page, 'Pair ring');
  await expect(page.getByRole('button', {name: /^Connect /})).toBeVisible();
  await captureScreen('onboarding-ring-found');

  await phone.setOnline(false);
  await pressButton(page, 'Finish');
  await page.getByText(/Can’t reach Chainring/).waitFor();
  await captureScreen('onboarding-offline');
});
