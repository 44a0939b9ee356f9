import {createUniqueEmail, expect, test} from '../support/fixtures';

test('the control panel shows the code that the app requested', async ({
  page,
  mailbox,
}) => {
  const email = createUniqueEmail();
  const app = page.frameLocator('iframe');
  await page.setViewportSize({width: 1300, height: 920});
  await page.goto('/');

  await app.getByRole('textbox', {name: 'Email'}).fill(email);
  await app.getByRole('button', {name: 'Send code'}).click();

  await expect(page.getByRole('region', {name: 'Mailbox'})).toContainText(
    await mailbox.waitForCode(email),
  );
});

test('a request fails while the phone is offline', async ({phone}) => {
  await phone.open({isOnline: false});

  await expect(phone.evaluate(() => fetch('/health'))).rejects.toThrow(
    'Network request failed',
  );
});

test('a file survives a restart of the app', async ({phone}) => {
  await phone.open();
  await phone.evaluate(({platform}) =>
    platform.files.appendText('/documents/note.txt', 'kept'),
  );

  await phone.restartApp();

  expect(
    await phone.evaluate(({platform}) =>
      platform.files.readText('/documents/note.txt'),
    ),
  ).toBe('kept');
});
