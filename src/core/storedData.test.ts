/**
 * storedDataV1.json is the storage of a phone that was killed offline, in a ride, with version 1
 * of each format. Never edit it: a new format needs a migration, and a fixture of its own.
 */
import {waitFor} from '@testing-library/react-native';
import {createFakePlatform} from '../../dev/fakes/createFakePlatform';
import type {FakeApi} from '../../dev/testing/fakeApi';
import {createTestApp} from '../../dev/testing/testApp';
import {selectUserDevices} from '../devices/devicesSlice';
import {createRide} from '../services/uploads/__tests__/rideFixtures';
import {userKeys} from '../services/users.api';
import storedData from './__tests__/storedDataV1.json';

async function launchStoredApp() {
  const platform = createFakePlatform();
  for (const name of ['storage', 'secureStorage'] as const) {
    for (const [key, value] of Object.entries(storedData[name])) {
      await platform[name].setItem(key, value);
    }
  }
  for (const [path, text] of Object.entries(storedData.files)) {
    await platform.files.writeText(path, text);
  }
  platform.network.setOnline(false);
  return createTestApp({platform, user: null});
}

function acceptUploads(api: FakeApi) {
  const bodies: unknown[] = [];
  const storeBody = ({body}: {body: unknown}) => void bodies.push(body);
  api.on('PUT', '/rides/{id}', ({body}) =>
    createRide({state: body.state, pointCount: 0}),
  );
  api.on('POST', '/rides/{id}/points', storeBody);
  api.on('PUT', '/meals/{id}', storeBody);
  api.on('POST', '/ring-readings', storeBody);
  api.on('PUT', '/sleep-sessions/{id}', storeBody);
  return bodies;
}

it('restores the session and the cached profile', async () => {
  const {services} = await launchStoredApp();

  expect(services.session.getState().token).toBe('test-token');
  expect(services.queryClient.getQueryData(userKeys.profile)).toMatchObject({
    id: services.session.getState().userId,
  });
});

it('restores the preferences and the pairings', async () => {
  const {services} = await launchStoredApp();
  await waitFor(() =>
    expect(services.persistor.getState().bootstrapped).toBe(true),
  );

  const state = services.store.getState();
  const {userId} = services.session.getState();
  expect(state.recording.isAutoPauseEnabled).toBe(false);
  expect(selectUserDevices(state, userId).sensors).toMatchObject([
    {name: 'Chest strap'},
  ]);
});

it('restores the interrupted ride', async () => {
  const {services} = await launchStoredApp();

  await waitFor(() =>
    expect(services.recorder.getSnapshot().ride).toMatchObject({
      status: 'interrupted',
      timerS: 6,
    }),
  );
});

it('sends the queued ride, meal and night', async () => {
  const {api, platform} = await launchStoredApp();
  const bodies = acceptUploads(api);

  platform.network.setOnline(true);

  await waitFor(() =>
    expect(bodies).toMatchObject([
      {points: [{speedMs: 10}, {speedMs: 10}, {speedMs: 10}]},
      {items: [{name: 'Oats', kcal: 380}]},
      {items: [{kind: 'hrv', value: 45}]},
      {segments: [{stage: 'light', minutes: 420}]},
    ]),
  );
});
