import {openSetting, pressButton} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import {goBack, pairLight, unlockDisplay} from '../support/lightActions';
import {planWorkout} from '../support/planActions';
import {startRide} from '../support/recorder';
import {RHINE_DAM, saveRoute, VADUZ} from '../support/routes';

test('unlock screen', async ({page, phone, signInNewRider, captureScreen}) => {
  await signInNewRider();
  await openSetting(page, 'Ride Mode');
  await captureScreen('ride-mode-unlock');
  for (const purchaseResult of [
    'cancelled',
    'failed',
    'unavailable',
  ] as const) {
    await phone.updateSettings({purchaseResult});
    await pressButton(page, 'Buy Ride Mode');
    await captureScreen(`ride-mode-purchase-${purchaseResult}`);
  }
  await goBack(page, 1);
  await pressButton(page, /^Ride Mode/);
  await phone.updateSettings({purchaseResult: 'purchased'});
  await pressButton(page, 'Buy Ride Mode');
  await captureScreen('ride-mode-purchased');
  await pressButton(page, 'Set it up');
  await captureScreen('ride-mode-settings', {fullContent: true});
});

test('display', async ({page, phone, signInNewRider, captureScreen}) => {
  await signInNewRider();
  await openSetting(page, 'Lights');
  await pairLight(page, 'VS1200S');
  await goBack(page, 3);
  await startRide(page, phone);
  await captureScreen('ride-mode-button');
  await pressButton(page, 'Ride Mode');
  await phone.ride(200);
  await captureScreen('ride-mode');
  await unlockDisplay(page);
  await pressButton(page, 'Pause');
  await captureScreen('ride-mode-paused');
});

test('display with cues', async ({
  page,
  phone,
  createRider,
  openAppAs,
  captureScreen,
}) => {
  const rider = await createRider();
  await planWorkout(rider.api);
  const route = await saveRoute(rider, 'To the Rhine', [VADUZ, RHINE_DAM]);
  await openAppAs(rider, {
    areLightBatteriesLow: true,
    track: [VADUZ, RHINE_DAM],
  });
  await openSetting(page, 'Lights');
  await pairLight(page, 'Flare RT');
  await goBack(page, 3);
  await startRide(page, phone);
  await pressButton(page, 'Ride Mode');
  await phone.evaluate(
    ({services}, value) => services.guidance.setRoute(value),
    route,
  );
  await phone.ride(10);
  await expect(page.getByTestId('turn-cue')).toBeVisible();
  await captureScreen('ride-mode-cues');
});
