import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  createErrorResponse,
  createTestUser,
  emitServerEvent,
  renderScreen,
} from '../../../dev/testing';
import type {Ride} from '../../services/rides.api';
import {
  createRecord,
  createRide,
  createUnanalysedRide,
} from '../../services/uploads/__tests__/rideFixtures';
import {finishRideOffline} from '../../services/uploads/__tests__/finishRideOffline';
import {addRideServer} from '../../services/uploads/__tests__/rideServer';
import {RideSummaryScreen} from './RideSummaryScreen';

async function renderSummary(ride: Ride | Response, user = createTestUser()) {
  const app = await renderScreen(RideSummaryScreen, {
    user,
    params: {rideId: 'ride-1'},
    setUpApi: api => api.on('GET', '/rides/{id}', () => ride),
  });
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  // The fake server has no streams, so the Analysis card ends with its skeleton.
  await waitFor(() => expect(screen.queryByText('Analysis')).toBeNull());
  return app;
}

async function renderUnsyncedSummary() {
  const app = await renderScreen(RideSummaryScreen, {
    params: {rideId: 'ride-1'},
    setUpApi: addRideServer,
  });
  await finishRideOffline(app);
  return app;
}

async function openMenuItem(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', {name: 'Ride options'}));
  fireEvent.press(await screen.findByRole('button', {name}));
}

it.each([
  'Distance: 28.8 km',
  'Time: 1:00:00',
  'Power · NP: 200 W',
  'Intensity · IF: 0.80',
  'Stress · TSS: 64',
  'Per kilo: 2.5 W/kg',
  'Z3 Tempo: 1:00:00, 100%',
])('shows %s', async label => {
  await renderSummary(createRide());

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

it('follows imperial units', async () => {
  await renderSummary(createRide(), createTestUser({units: 'imperial'}));

  expect(await screen.findByLabelText('Distance: 17.9 mi')).toBeOnTheScreen();
});

it('explains a term on press', async () => {
  await renderSummary(createRide());

  fireEvent.press(await screen.findByLabelText('Stress · TSS: 64'));

  expect(
    await screen.findByText('Training stress score (TSS)'),
  ).toBeOnTheScreen();
});

it('lists the laps', async () => {
  const lap = {
    startS: 0,
    durationS: 600,
    distanceM: 5000,
    elevGainM: 0,
    avgSpeedMs: 10,
    avgPowerW: 210,
    avgHr: null,
  };
  await renderSummary(createRide({laps: [lap]}));

  expect(
    await screen.findByLabelText('Lap 1: 10:00, 5.0 km, 36.0 km/h, 210 W'),
  ).toBeOnTheScreen();
});

it("shows the phone's figures while offline", async () => {
  await renderUnsyncedSummary();

  expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stress · TSS: 64')).toBeOnTheScreen();
});

it("keeps the phone's figures until the analysis completes", async () => {
  const {api, platform} = await renderUnsyncedSummary();
  await act(async () => platform.network.setOnline(true));
  await waitFor(() => expect(screen.queryByText('Pending sync')).toBeNull());
  expect(screen.getByLabelText('Stress · TSS: 64')).toBeOnTheScreen();

  api.on('GET', '/rides/{id}', () => createRide({tss: 65}));
  await act(async () => emitServerEvent('invalidate', {resources: ['rides']}));

  expect(await screen.findByLabelText('Stress · TSS: 65')).toBeOnTheScreen();
});

it('renames a ride while offline', async () => {
  await renderUnsyncedSummary();
  await openMenuItem('Rename');

  fireEvent.changeText(screen.getByLabelText('Ride name'), ' Hill loop ');
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(
    await screen.findByRole('heading', {name: 'Hill loop'}),
  ).toBeOnTheScreen();
});

it('refuses an empty name', async () => {
  await renderSummary(createRide());
  await openMenuItem('Rename');

  fireEvent.changeText(screen.getByLabelText('Ride name'), '  ');
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(await screen.findByText('Give your ride a name.')).toBeOnTheScreen();
});

it('deletes a ride after confirmation', async () => {
  const {api} = await renderSummary(createRide());
  await openMenuItem('Delete');
  expect(api.getRequests('DELETE', '/rides/{id}')).toHaveLength(0);

  fireEvent.press(screen.getByRole('button', {name: 'Delete ride'}));

  await waitFor(() =>
    expect(api.getRequests('DELETE', '/rides/{id}')).toHaveLength(1),
  );
});

it('restarts a failed analysis on Retry', async () => {
  const {api} = await renderSummary(
    createUnanalysedRide({analysisState: 'failed'}),
  );
  api.on('PUT', '/rides/{id}', () => createUnanalysedRide());
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  api.on('GET', '/rides/{id}', () => createUnanalysedRide());

  fireEvent.press(retryButton);

  expect(await screen.findByText('Analysing')).toBeOnTheScreen();
  expect(api.getRequests('PUT', '/rides/{id}')).toHaveLength(1);
});

it('says so when the ride was deleted elsewhere', async () => {
  await renderSummary(createErrorResponse(404, {code: 'not_found'}));

  expect(await screen.findByText('This ride was deleted')).toBeOnTheScreen();
});

it('shows a record once the server announces it', async () => {
  const {api} = await renderSummary(createRide());
  await screen.findByText('Power zones');
  api.on('GET', '/records', () => ({
    items: [createRecord()],
    nextCursor: null,
  }));

  await act(async () =>
    emitServerEvent('invalidate', {resources: ['training']}),
  );

  expect(await screen.findByText('20 min power')).toBeOnTheScreen();
});

it('syncs an effort rating that was given offline', async () => {
  const {api, platform} = await renderUnsyncedSummary();
  fireEvent.press(
    await screen.findByRole('radio', {name: '7 of 10 · Very hard'}),
  );
  await screen.findByRole('radio', {checked: true});

  await act(async () => platform.network.setOnline(true));

  await waitFor(() =>
    expect(api.getRequests('PATCH', '/rides/{id}')).toMatchObject([
      {body: {effort: 7}},
    ]),
  );
});

it('shares the exported GPX file', async () => {
  const {api, platform} = await renderSummary(createRide());
  api.on('GET', '/rides/{id}/gpx', () => new Response('<gpx/>'));
  const shareFile = jest.spyOn(platform.sharing, 'shareFile');

  await openMenuItem(/^Export GPX/);

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  const [file] = shareFile.mock.calls[0];
  expect(file.name).toBe('ride-2025-06-04.gpx');
  expect(await platform.files.readText(file.path)).toBe('<gpx/>');
});
