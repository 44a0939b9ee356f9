// What the rider reads during each fault that e2e/faults injects into the real server.
import {act, screen, waitFor} from '@testing-library/react-native';
import {createNights} from '../../dev/simulators/nights';
import {createRingSimulator} from '../../dev/simulators/ring/ringSimulator';
import {RING_VARIANTS} from '../../dev/simulators/ring/variants';
import {
  createErrorResponse,
  createFakePlatform,
  type FakeApi,
  renderScreen,
} from '../../dev/testing';
import type {TestApp} from '../../dev/testing/testApp';
import {readPhoneTimezone} from '../devices/ring/ringClock';
import {
  createStraightRoad,
  PROFILE,
} from '../recording/__tests__/recorderHarness';
import {finishRideOffline} from '../services/uploads/__tests__/finishRideOffline';
import {addRideServer} from '../services/uploads/__tests__/rideServer';
import {enqueueMeal} from '../services/uploads/mealItems';
import {RingNotice} from './Devices/RingNotice';
import {addFuelServer, createTestMeal} from './Fuel/__tests__/fuelFixtures';
import {FuelScreen} from './Fuel/FuelScreen';
import {HistoryScreen} from './History/HistoryScreen';
import {InterruptedRidePrompt} from './Recorder/InterruptedRidePrompt';
import {addPairedRing} from './Recovery/__tests__/recoveryFixtures';
import {RideSummaryScreen} from './RideSummary/RideSummaryScreen';
import {SyncQueueScreen} from './Settings/SyncQueueScreen';

function dropConnection(): never {
  throw new TypeError('Network request failed');
}

function getUserId({services}: TestApp) {
  return services.session.getState().userId!;
}

async function syncRide(app: TestApp) {
  await finishRideOffline(app);
  await act(async () => app.platform.network.setOnline(true));
}

/** Pairs a ring that is in range, which starts a sync. */
async function connectRing({platform, services}: TestApp) {
  const ring = createRingSimulator({
    variant: RING_VARIANTS.R09,
    clock: platform.clock,
    utcOffsetMs: readPhoneTimezone().utcOffsetMs,
  });
  ring.record(
    createNights(new Date(platform.clock.getTimeMs()), {nightCount: 2}),
  );
  platform.bluetooth.addPeripheral(ring);
  await act(async () =>
    addPairedRing(services, {bleId: ring.advertisement.bleId}),
  );
}

function renderSummary(setUpApi?: (api: FakeApi) => void) {
  return renderScreen(RideSummaryScreen, {
    params: {rideId: 'ride-1'},
    setUpApi(api) {
      addRideServer(api);
      setUpApi?.(api);
    },
  });
}

/** Stops `app`, and returns a platform with its stored data. */
async function killApp({platform, services}: TestApp) {
  services.stop();
  await screen.unmountAsync();
  const {files, network, secureStorage, storage} = platform;
  return createFakePlatform({files, network, secureStorage, storage});
}

describe.each([
  ['the API is killed', dropConnection, /^Can’t reach Chainring/],
  [
    'PostgreSQL or Redis is cut off',
    () => createErrorResponse(503, {code: 'unavailable'}),
    /^Chainring is having trouble/,
  ],
])('when %s in mid-sync', (_, respond, expectedText) => {
  it('the summary names the cause', async () => {
    await syncRide(
      await renderSummary(api => api.on('POST', '/rides/{id}/points', respond)),
    );

    expect(await screen.findByText(expectedText)).toHaveTextContent(
      /Your ride is safe on your phone/,
    );
  });

  it('the ring notice names the cause', async () => {
    const app = await renderScreen(RingNotice, {
      setUpApi: api => api.on('POST', '/ring-readings', respond),
    });

    await connectRing(app);

    expect(await screen.findByText(expectedText)).toHaveTextContent(
      /Ring data is safe on your phone/,
    );
  });

  it('the meal is marked as pending', async () => {
    const app = await renderScreen(FuelScreen, {setUpApi: addFuelServer});
    app.api.on('PUT', '/meals/{id}', respond);
    await screen.findByText('Meals');

    await act(() =>
      enqueueMeal(app.services.uploadQueue, getUserId(app), createTestMeal()),
    );

    expect(await screen.findByText(/Pending sync/)).toBeOnTheScreen();
  });

  it('the sync queue names the cause', async () => {
    await syncRide(
      await renderScreen(SyncQueueScreen, {
        setUpApi: api => api.on('PUT', '/rides/{id}', respond),
      }),
    );

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

it('says "Analysing" while a killed worker leaves the ride unanalysed', async () => {
  await syncRide(await renderSummary());

  expect(await screen.findByText('Analysing')).toBeOnTheScreen();
});

it('removes the cause once the retry after a lost response succeeds', async () => {
  const app = await renderSummary();
  const {fetch} = app.api;
  jest.spyOn(app.api, 'fetch').mockImplementation(async request => {
    await fetch(request);
    return dropConnection();
  });
  await syncRide(app);
  await screen.findByText(/^Can’t reach Chainring/);

  jest.mocked(app.api.fetch).mockRestore();
  await act(async () => app.services.uploadQueue.retryPending());

  await waitFor(() => expect(screen.queryByText(/^Can’t reach/)).toBeNull());
});

describe('after the app is killed', () => {
  it('offers the ride that was being recorded', async () => {
    const app = await renderScreen(InterruptedRidePrompt);
    await act(async () => {
      await app.services.recorder.start(PROFILE);
      createStraightRoad(app.platform).ride(90);
    });

    await renderScreen(InterruptedRidePrompt, {platform: await killApp(app)});

    expect(
      await screen.findByText('Your ride was interrupted'),
    ).toBeOnTheScreen();
  });

  it('lists the unsent ride once, as pending', async () => {
    const app = await renderScreen(SyncQueueScreen);
    await finishRideOffline(app);

    await renderScreen(HistoryScreen, {platform: await killApp(app)});

    expect(await screen.findAllByText('Pending sync')).toHaveLength(1);
  });
});

describe('with full storage', () => {
  it('says why a sent ride is still pending', async () => {
    const app = await renderSummary();
    await finishRideOffline(app);
    const {setItem} = app.platform.storage;
    jest
      .spyOn(app.platform.storage, 'setItem')
      .mockImplementation((key, value) =>
        key === 'uploads'
          ? Promise.reject(new Error('SQLITE_FULL'))
          : setItem(key, value),
      );

    await act(async () => app.platform.network.setOnline(true));

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  });

  it('says that the ring’s data was not saved', async () => {
    const app = await renderScreen(RingNotice);
    app.platform.files.setStorageFull(true);

    await connectRing(app);

    expect(
      await screen.findByText(/^Couldn’t save the ring’s data/),
    ).toBeOnTheScreen();
  });
});
