import {seedLights} from '../../dev/seed/lights';
import {
  openSetting,
  pressButton,
  selectOption,
} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import {holdRequests} from '../support/holdRequests';
import {goBack, pairLight} from '../support/lightActions';

test.use({contextOptions: {reducedMotion: 'reduce'}});

test('lights', async ({page, phone, signInNewRider, captureScreen}) => {
  const rider = await signInNewRider();
  await openSetting(page, 'Lights');
  await expect(page.getByText('Lights that follow your ride')).toBeVisible();
  await captureScreen('lights-empty');
  await seedLights(rider);
  await pressButton(page, /Front light/);
  await captureScreen('light-not-paired');
  await pressButton(page, 'Pair again');
  await captureScreen('lights-found');
  await pressButton(page, 'Connect VS1200S');
  await pressButton(page, /^Rhine dam at night/);
  await captureScreen('light-front', {fullContent: true});
  await pressButton(page, 'Save as preset');
  await captureScreen('light-new-preset');
  await pressButton(page, 'Close');
  await pressButton(page, /^By day/);
  await captureScreen('light-day-preset');
  await pressButton(page, 'Close');
  await goBack(page, 1);
  await pairLight(page, 'Flare RT');
  await captureScreen('light-rear-off');
  await phone.updateSettings({areLightBatteriesLow: true});
  await selectOption(page, 'Day flash');
  await captureScreen('light-rear');
  await goBack(page, 1);
  await captureScreen('lights', {fullContent: true});
  await phone.updateSettings({bluetoothState: 'off'});
  await captureScreen('lights-bluetooth-off', {fullContent: true});
});

test('lights that do not load', async ({
  page,
  signInNewRider,
  captureScreen,
}) => {
  const failRequests = await holdRequests(page, /:\d+\/lights$/);
  await signInNewRider();
  await openSetting(page, 'Lights');
  await captureScreen('lights-loading');
  failRequests();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen('lights-error');
});
