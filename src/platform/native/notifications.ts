import {Platform} from 'react-native';
import notifee, {AlarmType, TriggerType} from 'react-native-notify-kit';
import type {Notifications} from '../cues';

export const ANDROID_NOTIFICATION_OPTIONS = {
  smallIcon: 'ic_notification',
  pressAction: {id: 'default'},
};

/** The library rejects a trigger that is not in the future. */
const MIN_TRIGGER_DELAY_MS = 2000;

/** On Android the library parses the title and the body as HTML. */
export function escapeNotificationText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

export const notifications: Notifications = {
  async schedule({id, title, body, timestampMs}) {
    const channelId = await notifee.createChannel({
      id: 'reminders',
      name: 'Reminders',
    });
    await notifee.createTriggerNotification(
      {
        id,
        title: escapeNotificationText(title),
        body: escapeNotificationText(body),
        android: {...ANDROID_NOTIFICATION_OPTIONS, channelId},
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(timestampMs, Date.now() + MIN_TRIGGER_DELAY_MS),
        // An inexact alarm needs no special permission.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    );
  },
  cancel: id => notifee.cancelNotification(id),
};
