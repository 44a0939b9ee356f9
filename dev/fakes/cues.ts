import type {
  Haptics,
  LocalNotification,
  Notifications,
  Speech,
} from '../../src/platform/cues';
import type {EventLog} from './eventLog';

export interface FakeNotifications extends Notifications {
  getScheduled(): LocalNotification[];
}

export function createFakeSpeech(eventLog: EventLog): Speech {
  return {
    speak: text => eventLog.append('speech', text),
    // Logged speech is instantaneous, so nothing is ever queued.
    stop() {},
  };
}

export function createFakeHaptics(eventLog: EventLog): Haptics {
  return {vibrate: pattern => eventLog.append('vibration', pattern)};
}

export function createFakeNotifications(eventLog: EventLog): FakeNotifications {
  const scheduled = new Map<string, LocalNotification>();
  return {
    async schedule(notification) {
      scheduled.set(notification.id, notification);
      eventLog.append(
        'notification',
        `${notification.title}: ${notification.body}`,
      );
    },
    cancel: async id => void scheduled.delete(id),
    getScheduled: () => [...scheduled.values()],
  };
}
