import {TRACKS} from '../../dev/rider';
import {seedRoutes} from '../../dev/seed/routes';
import {decodePolyline} from '../../src/utils/geo';
import {openSetting, pressButton} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import {holdRequests} from '../support/holdRequests';
import {
  changeRegions,
  openRoutes,
  planRoute,
  RHINE_DAM,
  SCHAAN,
  startGuidedRide,
  tapMap,
  VADUZ,
} from '../support/routes';

const STOPPED_CLOCK = {timeMultiplier: 0};

test('route planner', async ({page, phone, signInNewRider, captureScreen}) => {
  await signInNewRider({}, STOPPED_CLOCK);
  await openRoutes(page);
  await expect(page.getByText('No routes yet')).toBeVisible();
  await captureScreen('routes-empty');

  const chooserEvent = page.waitForEvent('filechooser');
  await pressButton(page, 'Import GPX');
  await (
    await chooserEvent
  ).setFiles({
    name: 'notes.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from('Not a route'),
  });
  await expect(page.getByRole('button', {name: 'Dismiss'})).toBeVisible();
  await captureScreen('routes-import-error');

  await pressButton(page, 'Plan a route');
  await expect(page.getByRole('button', {name: 'Start here'})).toBeVisible();
  await captureScreen('planner-empty');

  await pressButton(page, 'Start here');
  await tapMap(page, RHINE_DAM);
  await tapMap(page, {lat: 47.1465, lon: 9.5135});
  await expect(page.getByRole('button', {name: 'Save route'})).toBeEnabled();
  await captureScreen('planner-route');

  await tapMap(page, RHINE_DAM);
  await captureScreen('planner-point');

  await phone.setOnline(false);
  await tapMap(page, {lat: 47.132, lon: 9.514});
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen('planner-offline');
  await phone.setOnline(true);

  await pressButton(page, 'Suggest a loop');
  await captureScreen('planner-loop-form');
  await pressButton(page, 'Find a loop');
  await expect(page.getByRole('button', {name: 'Find a loop'})).toBeHidden();
  await expect(page.getByRole('button', {name: 'Save route'})).toBeEnabled();
  await captureScreen('planner-loop');

  await pressButton(page, 'Save route');
  await captureScreen('planner-save');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await captureScreen('planner-discard');
});

test('saved routes and guidance', async ({
  page,
  phone,
  signInNewRider,
  captureScreen,
}) => {
  const rider = await signInNewRider(
    {},
    {...STOPPED_CLOCK, track: TRACKS.mountain.positions},
  );
  await seedRoutes(rider);
  await openRoutes(page);
  await expect(page.getByText('Triesenberg climb')).toBeVisible();
  await captureScreen('routes-list');

  await pressButton(page, /Triesenberg climb/);
  await captureScreen('route-detail', {fullContent: true});
  await pressButton(page, 'Route options');
  await captureScreen('route-options');
  await pressButton(page, 'Delete');
  await captureScreen('route-delete');
  await pressButton(page, 'Close');

  await pressButton(page, 'Ride this route');
  await phone.ride(2);
  await captureScreen('guidance-ready');
  await pressButton(page, 'Back');
  await startGuidedRide(page, phone);
  await phone.ride(62);
  await captureScreen('guidance-turn');

  await phone.setOnline(false);
  const wrongWay = await planRoute(rider, [VADUZ, SCHAAN]);
  await phone.updateSettings({
    track: decodePolyline(wrongWay.polyline),
    riderDistanceM: 450,
  });
  await phone.ride(56);
  await expect(page.getByText('Off route')).toBeVisible();
  await captureScreen('guidance-off-route');
});

test('offline maps', async ({page, phone, signInNewRider, captureScreen}) => {
  const zurich = {lat: 47.37, lon: 8.54};
  await changeRegions(page, sample => [
    sample,
    {...sample, name: 'Rhine Valley', isBundled: false, id: 'rhine-valley'},
    {
      ...sample,
      id: 'switzerland',
      name: 'Switzerland',
      bounds: [5.9, 45.8, 10.5, 47.8],
      sizeBytes: 212_000_000,
      isBundled: false,
    },
  ]);
  await signInNewRider(
    {},
    {...STOPPED_CLOCK, track: [zurich, {...zurich, lat: 47.4}]},
  );
  await openSetting(page, 'Offline maps');
  await expect(page.getByText('Switzerland')).toBeVisible();
  await captureScreen('offline-maps');

  await phone.setOnline(false);
  await pressButton(page, 'Download Rhine Valley');
  await expect(page.getByText(/^Paused at/)).toBeVisible();
  await captureScreen('offline-maps-interrupted');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Start ride');
  await phone.ride(2);
  await expect(page.getByText(/Get the map of Switzerland/)).toBeVisible();
  await captureScreen('offline-maps-offer');
});

test('route list loading and error', async ({
  page,
  signInNewRider,
  captureScreen,
}) => {
  const failRequests = await holdRequests(page, /\/routes(\?.*)?$/);
  await signInNewRider();
  await openRoutes(page);
  await captureScreen('routes-loading');

  failRequests();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen('routes-error');
});
