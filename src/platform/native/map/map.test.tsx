import {copyFileAssets} from '@dr.pogodin/react-native-fs';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {nativeMapRenderer} from '.';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  MainBundlePath: '/My Apps/Chainring.app',
  copyFileAssets: jest.fn(),
}));
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
}));

function renderMap(handlers) {
  render(
    <nativeMapRenderer.View
      mapStyle={{version: 8, sources: {}, layers: []}}
      camera={null}
      overlays={[]}
      isInteractive
      accessibilityLabel="Map"
      {...handlers}
    />,
  );
  return screen.getByLabelText('Map');
}

afterEach(() => jest.restoreAllMocks());

it('reads archives from a copy on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const {regionTilesUrl} = await nativeMapRenderer.loadAssets();

  expect(copyFileAssets).toHaveBeenCalledWith(
    'region.pmtiles',
    '/cache/region.pmtiles',
  );
  expect(regionTilesUrl).toBe('pmtiles://file:///cache/region.pmtiles');
});

it('reads archives from the bundle on iOS', async () => {
  const {worldTilesUrl} = await nativeMapRenderer.loadAssets();

  expect(worldTilesUrl).toBe(
    'pmtiles://file:///My%20Apps/Chainring.app/maps/world.pmtiles',
  );
});

it('reports a press as latitude and longitude', () => {
  const onPress = jest.fn();

  fireEvent(renderMap({onPress}), 'press', {nativeEvent: {lngLat: [9, 47]}});

  expect(onPress).toHaveBeenCalledWith({lat: 47, lon: 9});
});

it.each([
  {animated: false, expectedCount: 1},
  {animated: true, expectedCount: 0},
])(
  'reports $expectedCount user moves when animated is $animated',
  ({animated, expectedCount}) => {
    const onUserMove = jest.fn();

    fireEvent(renderMap({onUserMove}), 'regionWillChange', {
      nativeEvent: {userInteraction: true, animated},
    });

    expect(onUserMove).toHaveBeenCalledTimes(expectedCount);
  },
);
