import {formatIsoDate} from '../../src/utils/format';
import {pressButton, selectOption} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import {pairRing, uploadNights, waitForRingSync} from '../support/ringActions';

test('acceptance check 5: a ring with 7 nights gives readiness and sleep stages', async ({
  page,
  signInNewRider,
}) => {
  await signInNewRider({}, {ringScenario: 'sevenNights'});

  await pairRing(page);

  await pressButton(page, /^Readiness: \d+$/);
  await expect(page.getByRole('slider', {name: /^Sleep stages/})).toBeVisible();
  for (const stage of ['Awake', 'REM', 'Light', 'Deep']) {
    await expect(page.getByLabel(new RegExp(`^${stage}: [1-9]`))).toBeVisible();
  }
});

test('nights synced offline survive a restart and upload later', async ({
  page,
  phone,
  signInNewRider,
}) => {
  await signInNewRider({}, {ringScenario: 'threeNights'});
  await expect(page.getByLabel('Readiness: Pair ring')).toBeVisible();
  await phone.setOnline(false);
  await pairRing(page);
  await waitForRingSync(page);
  await phone.updateSettings({isRingInRange: false});

  await phone.restartApp();
  await phone.setOnline(true);

  await expect(page.getByLabel('Readiness: Calibrating 3/7')).toBeVisible();
});

test('unpairing can delete the ring data', async ({
  page,
  createRider,
  openAppAs,
}) => {
  const rider = await createRider();
  await uploadNights(rider, {nightCount: 7, isLastNightBad: true});
  await openAppAs(rider, {ringScenario: 'noData', ringVariant: 'R02'});
  await expect(page.getByText('Take it easy today')).toBeVisible();
  await pressButton(page, 'Devices');
  await pairRing(page);

  await pressButton(page, 'Unpair');
  await selectOption(page, 'Delete data');
  await pressButton(page, 'Unpair and delete data');

  const params = {path: {date: formatIsoDate(new Date())}};
  await expect
    .poll(
      async () =>
        (await rider.api.GET('/readiness/{date}', {params})).data?.state,
    )
    .toBe('no_nights');
});
