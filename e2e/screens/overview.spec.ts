import {pressButton} from '../support/accountActions';
import {askCoach, openCoachTab} from '../support/coachActions';
import {expect, test} from '../support/fixtures';
import {pressRow} from '../support/planActions';
import {startRide} from '../support/recorder';
import {openRidesTab} from '../support/rides';

test('the screens of the README', async ({
  page,
  phone,
  signInDemoRider,
  captureScreen,
}) => {
  test.slow();
  await signInDemoRider({timeMultiplier: 0, riderPowerW: 225});
  await expect(page.getByRole('button', {name: /^Fitness: /})).toBeAttached();
  await captureScreen('overview-1-today');
  await pressButton(page, 'Recovery & sleep');
  await expect(page.getByRole('slider', {name: /^Sleep stages/})).toBeVisible();
  await captureScreen('overview-4-recovery');
  await pressButton(page, 'Back');

  await openCoachTab(page);
  await askCoach(page, 'Find me a 40 km loop');
  await captureScreen('overview-5-coach');

  await openRidesTab(page);
  await pressRow(page, /:\d\d.*TSS/);
  await expect(page.getByText('Power zones')).toBeVisible();
  await captureScreen('overview-3-summary');
  await pressButton(page, 'Back');

  // Other tests share the demo rider, so this ride must not reach the server.
  await page.route(/\/rides\/[\w-]{36}/, route => route.abort());
  await page.getByRole('tab', {name: 'Today'}).click();
  await startRide(page, phone);
  await phone.ride(790);
  await captureScreen('overview-2-recorder');
});
