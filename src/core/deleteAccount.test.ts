import {createIgpsportSimulator} from '../../dev/simulators/lights/igpsportSimulator';
import {createTestApp} from '../../dev/testing';
import {changeDevices} from '../devices/devicesSlice';
import {FRONT_LIGHT} from '../devices/lights/__tests__/testLights';
import {finishRideOffline} from '../services/uploads/__tests__/finishRideOffline';
import {deleteAccount} from './deleteAccount';
import {changePreferences} from './preferencesSlice';

/** A phone with pairings, an unsynced ride and a cached file. It is offline. */
async function createUsedPhone() {
  const app = await createTestApp();
  const {platform, services} = app;
  const userId = services.session.getState().userId!;
  platform.bluetooth.addPeripheral(createIgpsportSimulator());
  await services.lights.pair(FRONT_LIGHT, async () => undefined);
  services.store.dispatch(
    changeDevices({userId, changes: {wheelCircumferenceMm: 2000}}),
  );
  services.store.dispatch(
    changePreferences({userId, changes: {theme: 'dark'}}),
  );
  await platform.files.writeText(
    `${platform.files.cacheDirectory}/ride.gpx`,
    '<gpx/>',
  );
  await finishRideOffline(app);
  return {...app, userId};
}

async function deleteUsedAccount() {
  const app = await createUsedPhone();
  app.api.on('DELETE', '/users/me', () => undefined);
  app.api.on('PUT', '/rides/{id}', () => new Response(null, {status: 503}));
  app.platform.network.setOnline(true);
  await deleteAccount(app.services);
  return app;
}

it('removes the user from every slice', async () => {
  const {services, userId} = await deleteUsedAccount();

  expect(JSON.stringify(services.store.getState())).not.toContain(userId);
});

it('removes ride logs and cached files', async () => {
  const {files} = (await deleteUsedAccount()).platform;

  expect([
    ...(await files.listDirectory(`${files.documentDirectory}/rides/finished`)),
    ...(await files.listDirectory(files.cacheDirectory)),
  ]).toEqual([]);
});

it('keeps the unsynced ride when the server cannot be reached', async () => {
  const {services} = await createUsedPhone();

  await expect(deleteAccount(services)).rejects.toMatchObject({
    code: 'network_error',
  });

  expect(services.store.getState().uploads.items).not.toEqual([]);
});
