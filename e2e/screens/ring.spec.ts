import {pressButton, selectOption} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import {addSensor, pairRing, waitForRingSync} from '../support/ringActions';

test('pairing', async ({page, phone, signInNewRider, captureScreen}) => {
  await signInNewRider({}, {isRingInRange: false, bluetoothState: 'off'});
  await phone.setPermission('bluetooth', 'blocked');
  await pressButton(page, 'Devices');
  await captureScreen('devices-empty');
  await pressButton(page, 'Pair ring');
  await captureScreen('ring-permission-denied');
  await phone.updateSettings({isInBackground: true});
  await phone.setPermission('bluetooth', 'granted');
  await phone.updateSettings({isInBackground: false});
  await expect(page.getByText('Bluetooth is off')).toBeVisible();
  await captureScreen('ring-bluetooth-off');
  await phone.updateSettings({bluetoothState: 'on'});
  await expect(page.getByText('No ring found')).toBeVisible({timeout: 20_000});
  await captureScreen('ring-not-found');
  await phone.updateSettings({isRingInRange: true});
  await pressButton(page, 'Search again');
  await captureScreen('ring-found');
});

test('paired devices', async ({page, phone, signInNewRider, captureScreen}) => {
  await signInNewRider({}, {ringVariant: 'R02'});
  await pressButton(page, 'Devices');
  await pairRing(page);
  await pressButton(page, 'Add sensor');
  await captureScreen('sensors-found');
  await pressButton(page, 'Back');
  for (const name of ['HR Strap 4F21', 'Power 0832', 'Speed 19C4']) {
    await addSensor(page, name);
  }
  await waitForRingSync(page);
  await phone.ride(60);
  await captureScreen('devices', {fullContent: true});
  await pressButton(page, 'Back');
  await pressButton(page, 'Start ride');
  await expect(page.getByText('Sensors ready')).toBeVisible();
  await captureScreen('sensors-before-ride');
  await pressButton(page, /^Sensors ready/);
  await pressButton(page, /^Wheel size/);
  await captureScreen('sensors-wheel-size');
  await pressButton(page, 'Close');
  await phone.updateSettings({isRingInRange: false, areSensorsInRange: false});
  await captureScreen('devices-out-of-range', {fullContent: true});
  await phone.updateSettings({bluetoothState: 'off'});
  await captureScreen('devices-bluetooth-off');
  await pressButton(page, 'Unpair');
  await selectOption(page, 'Delete data');
  await captureScreen('ring-unpair');
});
