import {getField, openSetting, pressButton} from '../support/accountActions';
import {expect, test} from '../support/fixtures';

test('an export is built in the background and shared', async ({
  page,
  phone,
  signInNewRider,
}) => {
  await signInNewRider();
  await openSetting(page, 'Export your data');
  await pressButton(page, 'Create export');
  await pressButton(page, 'Save or share');

  await expect
    .poll(() =>
      phone.evaluate(({platform: {files, sharing}}) =>
        Promise.all(
          sharing.getSharedFiles().map(({path}) => files.readText(path)),
        ),
      ),
    )
    .toEqual([expect.stringContaining('data/users.json')]);
});

test('deleting the account revokes its token and leaves no trace on the phone', async ({
  page,
  signInNewRider,
}) => {
  const {api, userId} = await signInNewRider();
  await openSetting(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Yes, delete everything');

  await expect(getField(page, 'Email')).toBeVisible();
  await expect(api.GET('/users/me')).rejects.toMatchObject({status: 401});
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(userId);
});
