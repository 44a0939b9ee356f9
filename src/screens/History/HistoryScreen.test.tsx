import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createErrorResponse, renderScreen} from '../../../dev/testing';
import type {FakeApi} from '../../../dev/testing/fakeApi';
import {finishRideOffline} from '../../services/uploads/__tests__/finishRideOffline';
import {
  createRecord,
  createRide,
} from '../../services/uploads/__tests__/rideFixtures';
import {addRideServer} from '../../services/uploads/__tests__/rideServer';
import {HistoryScreen} from './HistoryScreen';

function renderHistory(setUpApi?: (api: FakeApi) => void) {
  return renderScreen(HistoryScreen, {routeNames: ['RideSummary'], setUpApi});
}

function addOneRide(api: FakeApi) {
  api.on('GET', '/rides', () => ({items: [createRide()], nextCursor: null}));
}

it('offers to start a ride when there is none', async () => {
  await renderHistory();

  expect(
    await screen.findByRole('button', {name: 'Start ride'}),
  ).toBeOnTheScreen();
});

it('opens the summary of a pressed ride', async () => {
  const {navigation} = await renderHistory(addOneRide);

  fireEvent.press(await screen.findByText('Morning ride'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'RideSummary',
    params: {rideId: 'ride-1'},
  });
});

it('loads the next page at the end of the list', async () => {
  await renderHistory(api =>
    api.on('GET', '/rides', ({query}) =>
      query.cursor === 'page-2'
        ? {
            items: [createRide({id: 'ride-2', title: 'Older ride'})],
            nextCursor: null,
          }
        : {items: [createRide()], nextCursor: 'page-2'},
    ),
  );

  fireEvent(await screen.findByText('Morning ride'), 'endReached');

  expect(await screen.findByText('Older ride')).toBeOnTheScreen();
});

it('keeps cached rides when a refetch fails offline', async () => {
  const {platform, services} = await renderHistory(addOneRide);
  await screen.findByText('Morning ride');

  await act(async () => {
    platform.network.setOnline(false);
    await services.queryClient.refetchQueries();
  });

  expect(screen.getByText('Morning ride')).toBeOnTheScreen();
});

it('recovers from an error on Retry', async () => {
  const {api} = await renderHistory(fakeApi =>
    fakeApi.on('GET', '/rides', () =>
      createErrorResponse(500, {code: 'internal'}),
    ),
  );
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  addOneRide(api);

  fireEvent.press(retryButton);

  expect(await screen.findByText('Morning ride')).toBeOnTheScreen();
});

it('syncs a refused ride on Retry', async () => {
  const app = await renderHistory(api =>
    api.on('PUT', '/rides/{id}', () =>
      createErrorResponse(422, {code: 'invalid'}),
    ),
  );
  await finishRideOffline(app);
  await act(async () => app.platform.network.setOnline(true));
  await screen.findByText('Sync failed');
  const storedRides = addRideServer(app.api);

  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

  await waitFor(() =>
    expect(storedRides.get('ride-1')?.ride.state).toBe('saved'),
  );
});

it("adds up a week's rides", async () => {
  await renderHistory(api =>
    api.on('GET', '/rides', () => ({
      items: [createRide(), createRide({id: 'ride-2'})],
      nextCursor: null,
    })),
  );

  expect(
    await screen.findByText('58 km · 2h · 240 m up · 128 TSS'),
  ).toBeOnTheScreen();
});

it('searches on the server', async () => {
  const {services} = await renderHistory(api =>
    api.on('GET', '/rides', ({query}) => ({
      items: [
        createRide({title: query.q === 'col' ? 'Col du Test' : 'Morning ride'}),
      ],
      nextCursor: null,
    })),
  );
  await screen.findByText('Morning ride');

  fireEvent.changeText(screen.getByLabelText('Search rides'), 'col');

  expect(await screen.findByText('Col du Test')).toBeOnTheScreen();
  // The filtered list's garbage collection timer would keep Jest running.
  await screen.unmountAsync();
  services.queryClient.clear();
});

it('links a record to its ride', async () => {
  const {navigation} = await renderHistory(api =>
    api.on('GET', '/records', () => ({
      items: [createRecord()],
      nextCursor: null,
    })),
  );
  fireEvent.press(screen.getByRole('radio', {name: 'Records'}));

  fireEvent.press(
    await screen.findByRole('button', {
      name: /^20 min power: 200 W · estimated/,
    }),
  );

  expect(navigation.getCurrentRoute()?.params).toEqual({rideId: 'ride-1'});
});

it('filters by a chosen first day', async () => {
  const {api, services} = await renderHistory(addOneRide);
  const year = new Date().getFullYear() - 1;
  fireEvent.press(await screen.findByRole('button', {name: 'Filter rides'}));
  fireEvent.press(await screen.findByRole('checkbox', {name: String(year)}));
  fireEvent.press(screen.getByText('From'));

  fireEvent.press(await screen.findByLabelText(`20 January ${year}`));

  await waitFor(() =>
    expect(api.getRequests('GET', '/rides').at(-1)?.query).toMatchObject({
      from: `${year}-01-20`,
      to: `${year}-12-31`,
    }),
  );
  // A filtered list's garbage-collection timer would keep Jest running.
  await screen.unmountAsync();
  services.queryClient.clear();
});
