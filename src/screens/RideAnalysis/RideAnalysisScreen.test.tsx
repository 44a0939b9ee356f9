import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import type {ComponentType} from 'react';
import {createErrorResponse, renderScreen} from '../../../dev/testing';
import {RideMap} from '../../components/map';
import type {RideStreams} from '../../services/rides.api';
import {createRide} from '../../services/uploads/__tests__/rideFixtures';
import {RideAnalysisScreen} from './RideAnalysisScreen';
import {RideTrimScreen} from './RideTrimScreen';

const STREAMS: RideStreams = {
  timeS: [0, 1800, 3600],
  distanceM: [0, 14_400, 28_800],
  lat: [47.1, 47.2, 47.3],
  lon: [9.5, 9.6, 9.7],
  altM: [450, 570, 460],
  speedMs: [8, 8, 10],
  powerW: [190, 200, 210],
  hr: [null, null, null],
  cadence: [null, null, null],
};

function renderRideScreen(Screen: ComponentType) {
  return renderScreen(Screen, {
    params: {rideId: 'ride-1'},
    setUpApi(api) {
      api.on('GET', '/rides/{id}', () => createRide());
      api.on('GET', '/rides/{id}/streams', () => STREAMS);
    },
  });
}

async function touchEndOfElevationChart() {
  const chart = await screen.findByLabelText(/^Elevation chart/);
  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 300}}});
  fireEvent(chart, 'responderGrant', {nativeEvent: {locationX: 300}});
}

describe('analysis', () => {
  it('leaves out the charts of sensors that were absent', async () => {
    await renderRideScreen(RideAnalysisScreen);

    await screen.findByLabelText(/^Power chart/);
    expect(screen.queryByLabelText(/^Heart rate chart/)).toBeNull();
  });

  it('moves the cursor of every chart', async () => {
    await renderRideScreen(RideAnalysisScreen);

    await touchEndOfElevationChart();

    expect(screen.getByText('210 W')).toBeOnTheScreen();
    expect(screen.getByText('36.0 km/h')).toBeOnTheScreen();
  });

  it("marks the cursor's position on the map", async () => {
    await renderRideScreen(RideAnalysisScreen);

    await touchEndOfElevationChart();

    expect(screen.UNSAFE_getByType(RideMap).props.position).toEqual({
      lat: 47.3,
      lon: 9.7,
    });
  });
});

describe('trim', () => {
  async function trimStart() {
    fireEvent.press(
      await screen.findByRole('button', {name: 'Start 10 seconds later'}),
    );
    fireEvent.press(screen.getByRole('button', {name: 'Trim ride'}));
    fireEvent.press(await screen.findByRole('button', {name: 'Cut it off'}));
  }

  it('sends the kept range and goes back', async () => {
    const {api, navigation} = await renderRideScreen(RideTrimScreen);
    api.on('POST', '/rides/{id}/trim', () => createRide({durationS: 3590}));

    await trimStart();

    await waitFor(() =>
      expect(navigation.getCurrentRoute()?.name).toBe('Previous'),
    );
    expect(api.getRequests('POST', '/rides/{id}/trim')).toMatchObject([
      {body: {startS: 10, endS: 3600}},
    ]);
  });

  it('shows a failure and keeps the range', async () => {
    const {api} = await renderRideScreen(RideTrimScreen);
    api.on('POST', '/rides/{id}/trim', () =>
      createErrorResponse(500, {code: 'internal'}),
    );

    await trimStart();

    expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
    expect(screen.getByText('Cut off 0:10?')).toBeOnTheScreen();
  });
});
