import {openSetting, pressButton} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import {goBack} from '../support/lightActions';

test('export and deletion', async ({page, signInNewRider, captureScreen}) => {
  await signInNewRider();
  await openSetting(page, 'Delete account');
  await captureScreen('delete-account');
  await pressButton(page, 'Delete my account');
  await captureScreen('delete-account-confirm');
  await pressButton(page, 'Keep my account');
  await pressButton(page, /^Export your data first/);
  await captureScreen('export');
  await pressButton(page, 'Create export');
  await expect(page.getByText('Your export is ready')).toBeVisible();
  await captureScreen('export-ready');
  await page.route('**/exports', route =>
    route.fulfill({json: {items: [{state: 'pending', progress: 0.4}]}}),
  );
  await pressButton(page, 'Create a new export');
  await captureScreen('export-pending');
  await page.route('**/exports', route =>
    route.fulfill({json: {items: [{state: 'failed'}]}}),
  );
  await expect(page.getByText('The export didn’t finish')).toBeVisible();
  await captureScreen('export-failed');
});

test('data settings', async ({page, phone, signInNewRider, captureScreen}) => {
  const {userId} = await signInNewRider();
  await pressButton(page, 'Settings');
  await captureScreen('settings-complete', {fullContent: true});
  await pressButton(page, 'What we collect');
  await captureScreen('collected-data', {fullContent: true});
  await goBack(page, 1);
  await pressButton(page, 'Licences');
  await captureScreen('licences');
  await goBack(page, 1);
  await pressButton(page, /^Sync queue/);
  await captureScreen('sync-queue-empty');
  await phone.setOnline(false);
  await phone.evaluate(async ({services: {store, uploadQueue}}, id) => {
    for (const label of ['Ride: Morning ride', 'Meal: Porridge']) {
      await uploadQueue.enqueue({
        id: label,
        userId: id,
        kind: 'sample',
        groupId: label,
        label,
        payload: null,
      });
    }
    store.dispatch({
      type: 'uploads/uploadStatusChanged',
      payload: {
        id: 'Meal: Porridge',
        status: 'failed',
        errorText: 'That’s too large to upload.',
      },
    });
  }, userId);
  await captureScreen('sync-queue');
});
