export interface Speech {
  /** Queues `text` and lowers other audio while it is spoken. */
  speak(text: string): void;
  stop(): void;
}

export interface Haptics {
  vibrate(pattern: 'short' | 'double' | 'long'): void;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  timestampMs: number;
}

export interface Notifications {
  /** Replaces a scheduled notification that has the same `id`. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
}
