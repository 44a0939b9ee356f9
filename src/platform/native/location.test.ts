import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {location} from './location';

jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: {
    watchPosition: jest.fn(),
    clearWatch: jest.fn(),
    getCurrentPosition: jest.fn(),
  },
  PositionError: {PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2},
}));
jest.useFakeTimers();

const COORDS = {
  latitude: 47.14,
  longitude: 9.52,
  accuracy: 4,
  altitude: 455,
  altitudeAccuracy: 3,
  speed: 8,
  heading: 90,
};
let unsubscribe = () => {};

function startWatch(os: 'ios' | 'android') {
  Platform.OS = os;
  const onFix = jest.fn();
  const onError = jest.fn();
  unsubscribe = location.watchPosition(onFix, onError);
  const [onPosition, emitError, options] = jest.mocked(
    Geolocation.watchPosition,
  ).mock.calls[0];
  const emitPosition = (coords = {}) =>
    onPosition({timestamp: 1000.4, coords: {...COORDS, ...coords}});
  return {onFix, onError, emitPosition, emitError, options};
}

afterEach(() => {
  unsubscribe();
  jest.clearAllMocks();
});

it('requests a fix every second at any distance', () => {
  expect(startWatch('android').options).toMatchObject({
    interval: 1000,
    fastestInterval: 1000,
    distanceFilter: 0,
  });
});

it('converts a position to a fix', () => {
  const {onFix, emitPosition} = startWatch('ios');

  emitPosition();

  expect(onFix).toHaveBeenCalledWith({
    timestampMs: 1000,
    lat: 47.14,
    lon: 9.52,
    accuracyM: 4,
    altM: 455,
    speedMs: 8,
    headingDeg: 90,
  });
});

it.each([
  ['ios', {speed: -1}, {speedMs: null}],
  ['ios', {heading: -1}, {headingDeg: null}],
  ['ios', {altitudeAccuracy: -1}, {altM: null}],
  ['android', {altitude: 0}, {altM: null}],
  ['android', {speed: 0}, {speedMs: 0}],
] as const)('on %s converts %j to %j', (os, coords, expected) => {
  const {onFix, emitPosition} = startWatch(os);

  emitPosition(coords);

  expect(onFix).toHaveBeenCalledWith(expect.objectContaining(expected));
});

it('drops a position with negative accuracy', () => {
  const {onFix, emitPosition} = startWatch('ios');

  emitPosition({accuracy: -1});

  expect(onFix).not.toHaveBeenCalled();
});

it.each([
  ['ios', 1, 'Location permission denied', 'permissionDenied'],
  ['ios', 2, 'Location service is turned off', 'servicesDisabled'],
  ['ios', 2, 'Unable to retrieve location', 'unavailable'],
  ['android', 2, 'No location provider available.', 'servicesDisabled'],
] as const)('on %s maps error %i "%s" to %s', (os, code, message, expected) => {
  const {onError, emitError} = startWatch(os);

  emitError({code, message});

  expect(onError).toHaveBeenCalledWith(expected);
});

it('restarts the watch 5 s after an error on Android', () => {
  startWatch('android').emitError({code: 2, message: ''});

  jest.advanceTimersByTime(5000);

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});

it('cancels a pending restart on unsubscribe', () => {
  startWatch('android').emitError({code: 2, message: ''});

  unsubscribe();
  jest.advanceTimersByTime(5000);

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

it('resolves the current position to null after a timeout', async () => {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation((_, onError) => onError({code: 3, message: ''}));

  expect(await location.getCurrentPosition()).toBeNull();
});
