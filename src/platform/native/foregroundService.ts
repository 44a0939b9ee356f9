import {Platform} from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from 'react-native-notify-kit';
import {createTaskQueue} from '../../utils/taskQueue';
import type {ForegroundService} from '../background';
import {
  ANDROID_NOTIFICATION_OPTIONS,
  escapeNotificationText,
} from './notifications';
import {permissions} from './permissions';

const NOTIFICATION_ID = 'recording';

/** While the service's headless task is pending, React Native runs timers in the background. */
let finishHeadlessTask: (() => void) | undefined;

/** Must run at startup, outside React: Android can start these tasks without an activity. */
export function registerBackgroundTasks(): void {
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishHeadlessTask = resolve;
      }),
  );
  // A press only opens the app, but the library requires a handler.
  notifee.onBackgroundEvent(async () => {});
}

/** Android 14 terminates an app that starts a service type without its runtime permission. */
async function getServiceTypes(): Promise<AndroidForegroundServiceType[]> {
  const types = [];
  if ((await permissions.getStatus('location')) === 'granted') {
    types.push(AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION);
  }
  if ((await permissions.getStatus('bluetooth')) === 'granted') {
    types.push(
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
    );
  }
  if (types.length === 0) {
    throw new Error(
      'The foreground service requires the location or bluetooth permission',
    );
  }
  return types;
}

export function createForegroundService(): ForegroundService {
  let isRunning = false;
  const enqueueTask = createTaskQueue();

  /** Keeps calls in order, so that a slow `start` cannot outlast the following `stop`. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    return Platform.OS === 'android'
      ? enqueueTask(operation)
      : Promise.resolve();
  }

  return {
    start: ({title, body}) =>
      enqueueOperation(async () => {
        const foregroundServiceTypes = await getServiceTypes();
        const channelId = await notifee.createChannel({
          id: NOTIFICATION_ID,
          name: 'Ride recording',
          importance: AndroidImportance.LOW,
        });
        await notifee.displayNotification({
          id: NOTIFICATION_ID,
          title: escapeNotificationText(title),
          body: escapeNotificationText(body),
          android: {
            ...ANDROID_NOTIFICATION_OPTIONS,
            channelId,
            asForegroundService: true,
            foregroundServiceTypes,
            onlyAlertOnce: true,
          },
        });
        isRunning = true;
      }),
    stop: () =>
      enqueueOperation(async () => {
        // Stopping a service that is not running makes the library start it first.
        if (isRunning) {
          await notifee.stopForegroundService();
          // Stopping the service does not end its task.
          finishHeadlessTask?.();
          isRunning = false;
        }
      }),
    isBatteryRestricted: () => notifee.isBatteryOptimizationEnabled(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  };
}
