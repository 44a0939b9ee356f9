import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {createErrorResponse, renderScreen} from '../../../dev/testing';
import {
  CORNER_POSITIONS,
  CORNER_ROUTE,
} from '../../recording/guidance/__tests__/testRoutes';
import {RoutesStack} from './RoutesStack';

const ROUTE = {
  ...CORNER_ROUTE,
  id: 'route-1',
  updatedAt: '2027-01-01T00:00:00Z',
  distanceM: 2000,
  durationS: 300,
  elevGainM: null,
  elevation: null,
  thumbnailPolyline: CORNER_ROUTE.polyline,
  waypoints: CORNER_POSITIONS,
};

function renderRoutes() {
  return renderScreen(RoutesStack, {
    routeNames: ['Recorder'],
    setUpApi(api) {
      api.on('GET', '/routes', () => ({items: [ROUTE], nextCursor: null}));
      api.on('GET', '/routes/{id}', () => ROUTE);
      api.on('POST', '/routes', () => ROUTE);
      api.on('DELETE', '/routes/{id}', () => undefined);
    },
  });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

async function planRoute() {
  await pressButton('Plan a route');
  for (const position of CORNER_POSITIONS) {
    fireEvent(await screen.findByTestId('map'), 'press', position);
  }
}

it('opens a listed route offline', async () => {
  const {api, platform} = await renderRoutes();
  await waitFor(() =>
    expect(api.getRequests('GET', '/routes/{id}')).toHaveLength(1),
  );
  await act(async () => platform.network.setOnline(false));

  await pressButton(/Corner/);

  expect(
    await screen.findByText('Turn right onto Main Street'),
  ).toBeOnTheScreen();
});

it('deletes a route after a confirmation', async () => {
  const {api} = await renderRoutes();
  await pressButton(/Corner/);
  await pressButton('Route options');
  await pressButton('Delete');

  await pressButton('Delete route');

  await waitFor(() =>
    expect(api.getRequests('DELETE', '/routes/{id}')).toHaveLength(1),
  );
});

it('says when a point is off the map', async () => {
  const {api} = await renderRoutes();
  api.on('POST', '/routes', () =>
    createErrorResponse(422, {code: 'waypoint_off_map'}),
  );

  await planRoute();

  expect(
    await screen.findByText(/That point is off the map/),
  ).toBeOnTheScreen();
});

it('asks before an unsaved plan is lost', async () => {
  await renderRoutes();
  await planRoute();

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});
