import {Platform} from 'react-native';
import notifee from 'react-native-notify-kit';
import {
  createForegroundService,
  registerBackgroundTasks,
} from './foregroundService';
import {permissions} from './permissions';

jest.mock('./permissions', () => ({permissions: {getStatus: jest.fn()}}));
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const NOTIFICATION = {title: 'Recording', body: '12.6 km'};
// Values of android.content.pm.ServiceInfo.FOREGROUND_SERVICE_TYPE_*.
const LOCATION_TYPE = 8;
const CONNECTED_DEVICE_TYPE = 16;

function grantPermissions(names: string[]) {
  jest
    .mocked(permissions.getStatus)
    .mockImplementation(async name =>
      names.includes(name) ? 'granted' : 'requestable',
    );
}

function getDisplayedNotification() {
  return jest.mocked(notifee.displayNotification).mock.calls[0][0];
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
  grantPermissions(['location']);
});

it.each([
  [['location'], [LOCATION_TYPE]],
  [
    ['location', 'bluetooth'],
    [LOCATION_TYPE, CONNECTED_DEVICE_TYPE],
  ],
])('with permissions %j uses service types %j', async (names, expected) => {
  grantPermissions(names);

  await createForegroundService().start(NOTIFICATION);

  expect(getDisplayedNotification().android?.foregroundServiceTypes).toEqual(
    expected,
  );
});

it('rejects a start without any permission', async () => {
  grantPermissions([]);

  await expect(createForegroundService().start(NOTIFICATION)).rejects.toThrow(
    'requires the location or bluetooth permission',
  );
});

it('escapes HTML in the notification', async () => {
  await createForegroundService().start({title: 'Up & <b>', body: ''});

  expect(getDisplayedNotification().title).toBe('Up &amp; &lt;b>');
});

it('stops a service whose start is still pending', async () => {
  const service = createForegroundService();

  await Promise.all([service.start(NOTIFICATION), service.stop()]);

  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

it('ends the headless task when the service stops', async () => {
  registerBackgroundTasks();
  const [runTask] = jest.mocked(notifee.registerForegroundService).mock
    .calls[0];
  const service = createForegroundService();
  await service.start(NOTIFICATION);
  const task = runTask(NOTIFICATION);

  await service.stop();

  await expect(task).resolves.toBeUndefined();
});

it('ignores a stop without a start', async () => {
  await createForegroundService().stop();

  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
});

it('shows no notification on iOS', async () => {
  Platform.OS = 'ios';

  await createForegroundService().start(NOTIFICATION);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
