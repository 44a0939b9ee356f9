import {Platform} from 'react-native';
import * as systemPermissions from 'react-native-permissions';
import {permissions} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const library = jest.mocked(systemPermissions);
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

function setAndroidApiLevel(apiLevel: number) {
  Platform.OS = 'android';
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

it.each([
  ['location', 34, [FINE_LOCATION, COARSE_LOCATION]],
  ['backgroundLocation', 28, [FINE_LOCATION, COARSE_LOCATION]],
  ['backgroundLocation', 29, ['android.permission.ACCESS_BACKGROUND_LOCATION']],
  ['bluetooth', 30, [FINE_LOCATION, COARSE_LOCATION]],
  [
    'bluetooth',
    31,
    [
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ],
  ],
] as const)('requests %s on API level %i', async (name, apiLevel, expected) => {
  setAndroidApiLevel(apiLevel);

  await permissions.request(name);

  expect(library.requestMultiple).toHaveBeenLastCalledWith(expected);
});

it.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('maps fine location %s to %s', async (status, expected) => {
  setAndroidApiLevel(34);
  library.requestMultiple.mockResolvedValueOnce({
    [FINE_LOCATION]: status,
    [COARSE_LOCATION]: 'granted',
  });

  expect(await permissions.request('location')).toBe(expected);
});

it.each([
  [32, 'blocked'],
  [33, 'requestable'],
])(
  'maps denied notifications on API level %i to %s',
  async (apiLevel, expected) => {
    setAndroidApiLevel(apiLevel);
    library.checkNotifications.mockResolvedValueOnce({
      status: 'denied',
      settings: {},
    });

    expect(await permissions.getStatus('notifications')).toBe(expected);
  },
);

it('reports approximate location on iOS as requestable', async () => {
  Platform.OS = 'ios';
  library.checkLocationAccuracy.mockResolvedValueOnce('reduced');

  expect(await permissions.getStatus('location')).toBe('requestable');
});

it('reports refused precise location on iOS as blocked', async () => {
  Platform.OS = 'ios';
  library.checkLocationAccuracy.mockResolvedValueOnce('reduced');
  library.requestLocationAccuracy.mockResolvedValueOnce('reduced');

  expect(await permissions.request('location')).toBe('blocked');
});
