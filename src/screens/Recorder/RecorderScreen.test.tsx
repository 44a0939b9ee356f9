import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';
import {createFakePlatform} from '../../../dev/fakes/createFakePlatform';
import {createTestUser, renderScreen} from '../../../dev/testing';
import {createStraightRoad} from '../../recording/__tests__/recorderHarness';
import {RecorderScreen} from './RecorderScreen';

async function renderRecorder({
  platform = createFakePlatform(),
  user = createTestUser({ftpW: 250, weightKg: 75, bikeKg: 9}),
} = {}) {
  const app = await renderScreen(RecorderScreen, {
    platform,
    user,
    routeNames: ['RideSummary'],
  });
  const road = createStraightRoad(platform);
  const ride = (...parameters: Parameters<typeof road.ride>) =>
    act(async () => road.ride(...parameters));
  return {...app, ride};
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', {name, disabled: false});
  await act(async () => fireEvent.press(button));
}

async function renderRide(options?: Parameters<typeof renderRecorder>[0]) {
  const app = await renderRecorder(options);
  await pressButton('Start without GPS');
  await screen.findByRole('button', {name: 'Pause'});
  return app;
}

function spyOnAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  return (state: AppStateStatus) =>
    act(async () => [...listeners].forEach(listener => listener(state)));
}

describe('permissions', () => {
  it('asks for location, then shows the recorder', async () => {
    const platform = createFakePlatform();
    platform.permissions.setStatus('location', 'requestable');
    await renderRecorder({platform});

    await pressButton('Allow location');

    expect(await screen.findByText('Finding your position')).toBeOnTheScreen();
  });

  it('links to the settings after a refusal', async () => {
    const platform = createFakePlatform();
    platform.permissions.setStatus('location', 'requestable');
    platform.permissions.setPromptResult('location', 'blocked');
    await renderRecorder({platform});

    await pressButton('Allow location');
    await pressButton('Open settings');

    expect(platform.eventLog.getTexts('settings')).toEqual(['app']);
  });

  it('checks a blocked permission again in the foreground', async () => {
    const setAppState = spyOnAppState();
    const platform = createFakePlatform();
    platform.permissions.setStatus('location', 'blocked');
    await renderRecorder({platform});
    await screen.findByText('Location is blocked');

    await setAppState('background');
    platform.permissions.setStatus('location', 'granted');
    await setAppState('active');

    expect(await screen.findByText('Finding your position')).toBeOnTheScreen();
  });

  it('lets the rider skip background location', async () => {
    const platform = createFakePlatform();
    platform.permissions.setStatus('backgroundLocation', 'requestable');
    await renderRecorder({platform});

    await pressButton('Not now');

    expect(await screen.findByText('Finding your position')).toBeOnTheScreen();
  });

  it('offers the battery settings when the app is restricted', async () => {
    const platform = createFakePlatform();
    platform.foregroundService.setBatteryRestricted(true);
    await renderRecorder({platform});

    await pressButton('Open battery settings');

    expect(platform.eventLog.getTexts('settings')).toEqual(['battery']);
  });

  it('says when location services are off', async () => {
    const {platform} = await renderRecorder();
    await screen.findByText('Finding your position');

    await act(async () => platform.location.emitError('servicesDisabled'));

    expect(screen.getByText('Location is switched off')).toBeOnTheScreen();
  });
});

describe('during a ride', () => {
  it('shows power, zone, speed and time', async () => {
    const {ride} = await renderRide();

    await ride(90);

    // 244.5 W at 10 m/s on the flat is 98% of FTP.
    expect(screen.getByLabelText('Estimated power: 245 W')).toBeOnTheScreen();
    expect(screen.getByText('Z4 Threshold')).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed: 36.0 km/h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time: 1:30')).toBeOnTheScreen();
  });

  it("uses the rider's units", async () => {
    const {ride} = await renderRide({
      user: createTestUser({units: 'imperial'}),
    });

    await ride(10);

    expect(screen.getByLabelText('Speed: 22.4 mph')).toBeOnTheScreen();
  });

  it('shows the figures of the lap that just ended', async () => {
    const {ride} = await renderRide();
    await ride(75);

    await pressButton('Lap');

    expect(screen.getByLabelText('Lap 1 time: 1:15')).toBeOnTheScreen();
  });

  it('shows the average power while paused', async () => {
    const {ride} = await renderRide();
    await ride(600);

    await pressButton('Pause');

    expect(
      screen.getByLabelText('Average estimated power: 244 W'),
    ).toBeOnTheScreen();
  });

  it('warns a rider who moves while paused', async () => {
    const {ride} = await renderRide();
    await pressButton('Pause');

    await ride(3);

    expect(screen.getByRole('alert')).toHaveTextContent(/the ride is paused/);
  });

  it('says when the storage is full', async () => {
    const {platform, ride} = await renderRide();
    platform.files.setStorageFull(true);

    await ride(5);

    expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);
  });

  it('keeps the screen awake only while it is shown', async () => {
    const {platform} = await renderRide();
    expect(platform.keepAwake.isActive()).toBe(true);

    await pressButton('Back');

    expect(platform.keepAwake.isActive()).toBe(false);
  });

  it('keeps recording after the rider leaves', async () => {
    const {services, ride} = await renderRide();

    await pressButton('Back');
    await ride(10);

    expect(services.recorder.getSnapshot().ride?.line.openChunk).toHaveLength(
      10,
    );
  });
});

describe('Finish', () => {
  it('opens the summary', async () => {
    const {services, navigation, ride} = await renderRide();
    await ride(90);
    const rideId = services.recorder.getSnapshot().ride?.id;

    await pressButton('Pause');
    await pressButton('Finish');

    await waitFor(() =>
      expect(navigation.getCurrentRoute()).toMatchObject({
        name: 'RideSummary',
        params: {rideId},
      }),
    );
  });

  it('offers to discard a short ride', async () => {
    const {services, ride} = await renderRide();
    await ride(20);

    await pressButton('Pause');
    await pressButton('Finish');
    await pressButton('Discard ride');

    expect(services.recorder.getSnapshot().ride).toBeNull();
  });

  it('offers a retry when the save fails', async () => {
    const {platform, navigation, ride} = await renderRide();
    await ride(90);
    platform.files.setStorageFull(true);
    await pressButton('Pause');
    await pressButton('Finish');

    platform.files.setStorageFull(false);
    await pressButton('Try saving again');

    await waitFor(() =>
      expect(navigation.getCurrentRoute()?.name).toBe('RideSummary'),
    );
  });
});
