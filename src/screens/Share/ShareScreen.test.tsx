import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {
  createErrorResponse,
  emitServerEvent,
  renderScreen,
} from '../../../dev/testing';
import type {Ride} from '../../services/rides.api';
import type {Flyover} from '../../services/sharing.api';
import {
  createRecord,
  createRide,
} from '../../services/uploads/__tests__/rideFixtures';
import {encodePolyline} from '../../utils/geo';
import {ShareScreen} from './ShareScreen';

const POLYLINE = encodePolyline([
  {lat: 47.1, lon: 9.5},
  {lat: 47.13, lon: 9.5},
]);
const PENDING: Flyover = {
  state: 'pending',
  progress: 0,
  mediaId: null,
  title: 'Morning ride',
  units: 'metric',
  areEndsHidden: true,
};
const COMPLETE: Flyover = {
  ...PENDING,
  state: 'complete',
  progress: 1,
  mediaId: 'media-1',
};

interface Setup {
  ride?: Partial<Ride>;
  flyover?: Flyover;
  hasZone?: boolean;
}

async function renderShareScreen({ride, flyover, hasZone = true}: Setup = {}) {
  const app = await renderScreen(ShareScreen, {
    params: {rideId: 'ride-1'},
    setUpApi(api) {
      api.on('GET', '/rides/{id}', () =>
        createRide({polylines: [POLYLINE], ...ride}),
      );
      api.on('GET', '/records', () => ({
        items: [createRecord()],
        nextCursor: null,
      }));
      api.on('PUT', '/rides/{id}/flyover', () => PENDING);
      if (hasZone) {
        api.on('GET', '/users/me/hidden-zone', () => ({
          eastM: 0,
          northM: 200,
          radiusM: 500,
        }));
      }
      if (flyover) {
        api.on('GET', '/rides/{id}/flyover', () => flyover);
      }
    },
  });
  const {files} = app.platform;
  const download = jest
    .spyOn(files, 'download')
    .mockImplementation(async ({path}) => {
      await files.writeText(path, 'frames');
      return {status: 200};
    });
  return {
    ...app,
    download,
    card: within(await screen.findByTestId('ride-card')),
  };
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

async function openFlyover(setup?: Setup) {
  const app = await renderShareScreen(setup);
  await screen.findByLabelText('Route');
  fireEvent.press(screen.getByRole('radio', {name: 'Flyover'}));
  return app;
}

describe('card', () => {
  it('adds a chosen figure', async () => {
    const {card} = await renderShareScreen();

    fireEvent.press(screen.getByText('Avg speed'));

    expect(card.getByText('28.8 km/h')).toBeOnTheScreen();
  });

  it('shows a record that the ride holds', async () => {
    const {card} = await renderShareScreen();

    expect(await card.findByText('20 min power 200 W')).toBeOnTheScreen();
  });

  it('hides the whole route while the hidden zone is unknown', async () => {
    const {card} = await renderShareScreen({hasZone: false});

    await screen.findByText(/^The whole route is hidden until/);
    expect(card.queryByLabelText('Route')).toBeNull();
  });

  it('is shared offline and queued behind its ride', async () => {
    const {platform, services} = await renderShareScreen();
    await act(async () => platform.network.setOnline(false));

    await pressButton('Share card');

    await waitFor(() =>
      expect(services.store.getState().uploads.items).toMatchObject([
        {kind: 'media', groupId: 'ride-1', payload: {rideId: 'ride-1'}},
      ]),
    );
    expect(platform.sharing.getSharedFiles()).toMatchObject([
      {mimeType: 'image/png'},
    ]);
  });

  it('reports a failed capture', async () => {
    const {platform} = await renderShareScreen();
    jest
      .spyOn(platform.viewCapture, 'captureView')
      .mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Share card');

    expect(
      await screen.findByText(/^The card couldn’t be saved/),
    ).toBeOnTheScreen();
  });
});

describe('flyover', () => {
  it.each([{polylines: []}, {isVirtual: true}])(
    'is not offered for the indoor ride %j',
    async ride => {
      await renderShareScreen({ride});

      expect(screen.queryByRole('radio', {name: 'Flyover'})).toBeNull();
    },
  );

  it('is requested with hidden ends by default', async () => {
    const {api} = await openFlyover();

    await pressButton('Create flyover');

    await screen.findByText('Getting ready');
    expect(api.getRequests('PUT', '/rides/{id}/flyover')).toMatchObject([
      {body: {areEndsHidden: true, units: 'metric'}},
    ]);
  });

  it('shows the progress that the socket announces', async () => {
    const {api} = await openFlyover({flyover: PENDING});
    await screen.findByText('Getting ready');

    api.on('GET', '/rides/{id}/flyover', () => ({...PENDING, progress: 0.4}));
    await act(async () =>
      emitServerEvent('invalidate', {resources: ['flyovers']}),
    );

    expect(await screen.findByText('Filming · 40%')).toBeOnTheScreen();
  });

  it('is retried after a failure', async () => {
    await openFlyover({flyover: {...PENDING, state: 'failed'}});

    await pressButton('Retry');

    expect(await screen.findByText('Getting ready')).toBeOnTheScreen();
  });

  it('says why a request was refused', async () => {
    const {api} = await openFlyover();
    api.on('PUT', '/rides/{id}/flyover', () =>
      createErrorResponse(409, {code: 'route_too_short'}),
    );

    await pressButton('Create flyover');

    expect(
      await screen.findByText(/^Too little of this ride/),
    ).toBeOnTheScreen();
  });

  it('is shared as a file', async () => {
    const {platform} = await openFlyover({flyover: COMPLETE});
    await screen.findByTestId('video');

    await pressButton('Share flyover');

    await waitFor(() =>
      expect(platform.sharing.getSharedFiles()).toMatchObject([
        {mimeType: 'video/mp4'},
      ]),
    );
  });

  it('is downloaded again after a playback error', async () => {
    const {download} = await openFlyover({flyover: COMPLETE});
    fireEvent(await screen.findByTestId('video'), 'error');

    await pressButton('Retry');

    await screen.findByTestId('video');
    expect(download).toHaveBeenCalledTimes(2);
  });

  it('is not offered with visible ends while the switch hides them', async () => {
    await openFlyover({flyover: {...COMPLETE, areEndsHidden: false}});

    await screen.findByRole('button', {name: 'Create flyover'});
    expect(screen.queryByTestId('video')).toBeNull();
  });
});
