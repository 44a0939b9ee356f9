import {expect, test} from '../support/fixtures';
import {finishRide, openRecorder, startRide} from '../support/recorder';
import {pressButton} from '../support/accountActions';

const STOPPED_CLOCK = {timeMultiplier: 0};

test('recorder permissions', async ({
  page,
  phone,
  signInNewRider,
  captureScreen,
}) => {
  await signInNewRider({}, STOPPED_CLOCK);
  await phone.setPermission('location', 'blocked');
  await pressButton(page, 'Start ride');
  await expect(page.getByText('Location is blocked')).toBeVisible();
  await captureScreen('recorder-location-blocked');

  await pressButton(page, 'Back');
  await phone.setPermission('location', 'requestable');
  await phone.setPermission('backgroundLocation', 'requestable');
  await phone.updateSettings({isBatteryRestricted: true});
  await pressButton(page, 'Start ride');
  await expect(page.getByText('Put your ride on the map')).toBeVisible();
  await captureScreen('recorder-location-request');

  await pressButton(page, 'Back');
  await phone.setPermission('location', 'granted');
  await pressButton(page, 'Start ride');
  await expect(page.getByText('Keep recording in your pocket')).toBeVisible();
  await captureScreen('recorder-background-checklist');

  await pressButton(page, 'Not now');
  await expect(page.getByText('Finding your position')).toBeVisible();
  await captureScreen('recorder-searching');

  await phone.evaluate(({platform}) =>
    platform.location.emitError('servicesDisabled'),
  );
  await expect(page.getByText('Location is switched off')).toBeVisible();
  await captureScreen('recorder-location-off');
});

test('recorder before and just after Start', async ({
  page,
  phone,
  signInNewRider,
  captureScreen,
}) => {
  await signInNewRider({}, STOPPED_CLOCK);
  await openRecorder(page, phone);
  await captureScreen('recorder-ready');

  await pressButton(page, 'Start');
  await phone.ride(20);
  await finishRide(page);
  await expect(page.getByText('That was a short ride')).toBeVisible();
  await captureScreen('recorder-discard-offer');
});

test('recorder during a ride', async ({
  page,
  phone,
  signInNewRider,
  captureScreen,
}) => {
  await signInNewRider({}, STOPPED_CLOCK);
  await startRide(page, phone);
  await phone.ride(1488);
  await captureScreen('recorder-recording');

  await pressButton(page, 'Lap');
  await expect(page.getByText('Lap power')).toBeVisible();
  await captureScreen('recorder-lap');

  await phone.setGpsSignal('weak');
  await phone.ride(20);
  await expect(page.getByText('Weak GPS')).toBeVisible();
  await captureScreen('recorder-weak-gps');

  await phone.setGpsSignal('none');
  await phone.ride(20);
  await expect(page.getByText('No GPS', {exact: true})).toBeVisible();
  await captureScreen('recorder-tunnel');

  await phone.setGpsSignal('good');
  await phone.setRiderMoving(false);
  await phone.ride(30);
  await expect(page.getByRole('heading', {name: 'Auto-paused'})).toBeVisible();
  await captureScreen('recorder-auto-paused');

  await pressButton(page, 'Pause');
  await captureScreen('recorder-paused');
});

test('recorder with full storage', async ({
  page,
  phone,
  signInNewRider,
  captureScreen,
}) => {
  await signInNewRider({}, STOPPED_CLOCK);
  await startRide(page, phone);
  await phone.setStorageFull(true);
  await phone.ride(4000);
  await expect(page.getByText(/storage is full/)).toBeVisible();
  await captureScreen('recorder-storage-full');

  await finishRide(page);
  await expect(page.getByText(/couldn’t be saved/)).toBeVisible();
  await captureScreen('recorder-save-failed');
});

test('recorder outside its screen', async ({
  page,
  phone,
  signInNewRider,
  captureScreen,
}) => {
  await signInNewRider({}, STOPPED_CLOCK);
  await startRide(page, phone);
  await phone.ride(900);
  await pressButton(page, 'Back');
  await expect(
    page.getByRole('button', {name: /Recording, 15:00/}),
  ).toBeVisible();
  await captureScreen('recorder-active-bar');

  await phone.restartApp();
  await expect(page.getByText('Your ride was interrupted')).toBeVisible();
  await captureScreen('recorder-interrupted');
});
